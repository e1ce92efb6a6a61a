paths:
  /orders/quote:
    post:
      operationId: quoteOrder
      tags: [orders]
      summary: Price a cart and list what prevents ordering it
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OrderInput' }
      responses:
        '200':
          description: The current prices
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OrderQuote' }
        default: { $ref: '#/components/responses/Error' }
  /orders:
    get:
      operationId: listMyOrders
      tags: [orders]
      summary: List the customer's orders, newest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of orders
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OrderPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createOrder
      tags: [orders]
      summary: Place an order
      description: Answers 409 store_closed, item_unavailable or total_changed when the quote is out of date.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OrderInput' }
      responses:
        '201':
          description: The placed order
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Order' }
        default: { $ref: '#/components/responses/Error' }
  /orders/{id}:
    get:
      operationId: getOrder
      tags: [orders]
      summary: Get an order as the viewer may see it
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The order
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Order' }
        default: { $ref: '#/components/responses/Error' }
  /orders/{id}/status:
    patch:
      operationId: updateOrderStatus
      tags: [orders]
      summary: Move an order to another status
      x-allow-suspended: true
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OrderStatusInput' }
      responses:
        '200':
          description: The updated order
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Order' }
        default: { $ref: '#/components/responses/Error' }
  /orders/{id}/claim:
    post:
      operationId: claimOrder
      tags: [orders]
      summary: Assign a delivery order to the calling rider
      x-role: rider
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The updated order
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Order' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteOrderClaim
      tags: [orders]
      summary: Remove the rider before pickup, as that rider or as the store
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The updated order
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Order' }
        default: { $ref: '#/components/responses/Error' }
  /orders/{id}/payments:
    post:
      operationId: createOrderPayment
      tags: [payments]
      summary: Start or resume the online payment of an order
      x-allow-suspended: true
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '201':
          description: The payment page to open
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OrderPayment' }
        default: { $ref: '#/components/responses/Error' }
  /orders/{id}/escalation:
    post:
      operationId: escalateOrder
      tags: [orderCases]
      summary: Send an overdue order to a moderator
      x-allow-suspended: true
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The updated order
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Order' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: dismissOrderEscalation
      tags: [orderCases]
      summary: Close an escalation without cancelling the order
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The updated order
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Order' }
        default: { $ref: '#/components/responses/Error' }
  /orders/{id}/after-sale:
    post:
      operationId: createAfterSale
      tags: [afterSales]
      summary: Open the order's only after-sales case
      x-allow-suspended: true
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AfterSaleInput' }
      responses:
        '201':
          description: The order with its case
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Order' }
        default: { $ref: '#/components/responses/Error' }
  /orders/{id}/after-sale/decision:
    post:
      operationId: decideAfterSale
      tags: [afterSales]
      summary: Approve or deny a case, as the store or, once escalated, as a moderator
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AfterSaleDecisionInput' }
      responses:
        '200':
          description: The updated order
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Order' }
        default: { $ref: '#/components/responses/Error' }
  /orders/{id}/after-sale/escalation:
    post:
      operationId: escalateAfterSale
      tags: [afterSales]
      summary: Send a denied or unanswered case to a moderator
      x-allow-suspended: true
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The updated order
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Order' }
        default: { $ref: '#/components/responses/Error' }
  /merchant/orders:
    get:
      operationId: listMerchantOrders
      tags: [consoles]
      summary: List the orders of the merchant's store
      x-role: merchant
      parameters:
        - name: filter
          in: query
          required: true
          schema: { $ref: '#/components/schemas/MerchantOrderFilter' }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of orders
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OrderPage' }
        default: { $ref: '#/components/responses/Error' }
  /merchant/summary:
    get:
      operationId: getMerchantSummary
      tags: [consoles]
      summary: Get the store's waiting work and today's totals
      x-role: merchant
      responses:
        '200':
          description: The summary
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MerchantSummary' }
        default: { $ref: '#/components/responses/Error' }
  /rider/orders:
    get:
      operationId: listRiderOrders
      tags: [consoles]
      summary: List orders that the rider can claim or has claimed
      x-role: rider
      parameters:
        - name: filter
          in: query
          required: true
          schema: { $ref: '#/components/schemas/RiderOrderFilter' }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of orders
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OrderPage' }
        default: { $ref: '#/components/responses/Error' }
  /rider/summary:
    get:
      operationId: getRiderSummary
      tags: [consoles]
      summary: Get the rider's totals for today
      x-role: rider
      responses:
        '200':
          description: The summary
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RiderSummary' }
        default: { $ref: '#/components/responses/Error' }
  /moderation/order-cases:
    get:
      operationId: listOrderCases
      tags: [orderCases]
      summary: List orders with an escalation, an escalated after-sales case or a failing refund, oldest first
      x-role: moderator
      responses:
        '200':
          description: All cases; nextCursor is always null
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OrderPage' }
        default: { $ref: '#/components/responses/Error' }
  /moderation/refunds/{id}/retry:
    post:
      operationId: retryRefund
      tags: [orderCases]
      summary: Send a failing refund to the gateway again
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The updated order
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Order' }
        default: { $ref: '#/components/responses/Error' }
  /moderation/refunds/{id}/settlement:
    post:
      operationId: settleRefund
      tags: [orderCases]
      summary: Record that a failing refund was paid outside the gateway
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefundSettlementInput' }
      responses:
        '200':
          description: The updated order
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Order' }
        default: { $ref: '#/components/responses/Error' }
  /payments/callback:
    post:
      operationId: receivePaymentCallback
      tags: [payments]
      summary: Receive a payment or refund result from the gateway
      description: Authenticated by its Standard Webhooks signature, which covers the raw body. docs/payments.md defines the body.
      security: []
      parameters:
        - { name: webhook-id, in: header, schema: { type: string } }
        - { name: webhook-timestamp, in: header, schema: { type: string } }
        - { name: webhook-signature, in: header, schema: { type: string } }
      requestBody:
        required: true
        content:
          '*/*': {}
      responses:
        '204':
          description: The result is stored, or was stored before
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    OrderMode:
      type: string
      enum: [delivery, pickup]
    PayMethod:
      type: string
      description: onPickup means paying at handover, in both modes
      enum: [online, onPickup]
    PayState:
      type: string
      enum: [unpaid, paid, refunded]
    OrderStatus:
      type: string
      enum: [pending, accepted, ready, delivering, completed, cancelled]
    OrderAction:
      type: string
      description: |
        Customer: pay, cancel, escalate, requestAfterSale, escalateAfterSale.
        Store: accept, reject, markReady, selfDeliver, complete, cancelAsStore, unassignRider, decideAfterSale.
        Rider: claim, release, pickUp, deliver.
        Moderator: cancelAsModerator, dismissEscalation, arbitrateAfterSale, resolveRefund.
      enum:
        - pay
        - cancel
        - escalate
        - requestAfterSale
        - escalateAfterSale
        - accept
        - reject
        - markReady
        - selfDeliver
        - complete
        - cancelAsStore
        - unassignRider
        - decideAfterSale
        - claim
        - release
        - pickUp
        - deliver
        - cancelAsModerator
        - dismissEscalation
        - arbitrateAfterSale
        - resolveRefund
    OrderCancelCause:
      type: string
      enum: [customer, store, moderator, paymentTimeout, acceptanceTimeout, accountDeleted]
    OrderItemInput:
      type: object
      required: [itemId, qty]
      properties:
        itemId: { type: string, format: uuid }
        qty: { type: integer, description: 1 to 99 }
    OrderInput:
      type: object
      required: [storeId, items, mode, payMethod]
      properties:
        storeId: { type: string, format: uuid }
        items:
          type: array
          description: 1 to 50 lines; lines with the same itemId are merged
          items: { $ref: '#/components/schemas/OrderItemInput' }
        mode: { $ref: '#/components/schemas/OrderMode' }
        addressId: { type: string, format: uuid, description: Required to place a delivery order; ignored for pickup }
        payMethod: { $ref: '#/components/schemas/PayMethod' }
        expectedTotalFen: { $ref: '#/components/schemas/Fen' }
        note: { type: string, description: At most 100 characters }
    OrderItem:
      type: object
      required: [itemId, name, priceFen, qty]
      properties:
        itemId: { type: string, format: uuid }
        name: { type: string }
        priceFen: { $ref: '#/components/schemas/Fen' }
        qty: { type: integer }
    UnavailableOrderItem:
      type: object
      required: [itemId]
      properties:
        itemId: { type: string, format: uuid }
        name: { type: string, description: Omitted if the item was deleted from the menu }
    OrderBlockerCode:
      type: string
      enum: [store_closed, item_unavailable, mode_unsupported, below_minimum, address_required, outside_delivery_radius, online_payment_unavailable]
    OrderBlocker:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/OrderBlockerCode' }
        message: { type: string, description: User text in the request's language }
    OrderQuote:
      type: object
      required: [items, unavailableItems, itemsFen, packagingFen, deliveryFen, totalFen, minOrderFen, blockers]
      properties:
        items:
          type: array
          description: The available items at their current prices; only these are counted
          items: { $ref: '#/components/schemas/OrderItem' }
        unavailableItems:
          type: array
          items: { $ref: '#/components/schemas/UnavailableOrderItem' }
        itemsFen: { $ref: '#/components/schemas/Fen' }
        packagingFen: { $ref: '#/components/schemas/Fen' }
        deliveryFen: { $ref: '#/components/schemas/Fen' }
        totalFen: { $ref: '#/components/schemas/Fen' }
        minOrderFen: { $ref: '#/components/schemas/Fen' }
        blockers:
          type: array
          description: Why the order cannot be placed, most important first; empty if it can
          items: { $ref: '#/components/schemas/OrderBlocker' }
    OrderStatusInput:
      type: object
      required: [status]
      properties:
        status: { $ref: '#/components/schemas/OrderStatus' }
        reason: { type: string, description: At most 200 characters; required when the store or a moderator cancels }
    OrderStore:
      type: object
      description: The name is a snapshot; the other fields are current, and omitted once the store is deleted
      required: [name]
      properties:
        name: { type: string }
        imageUrl: { type: string }
        phone: { type: string }
        addressText: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
    OrderContact:
      type: object
      required: [name]
      properties:
        name: { type: string }
        phone: { type: string }
    OrderAddress:
      type: object
      required: [contactName, phone, detail]
      properties:
        contactName: { type: string }
        phone: { type: string }
        detail: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
    OrderStatusTimes:
      type: object
      required: [pending]
      properties:
        pending: { type: string, format: date-time }
        accepted: { type: string, format: date-time }
        ready: { type: string, format: date-time }
        delivering: { type: string, format: date-time }
        completed: { type: string, format: date-time }
        cancelled: { type: string, format: date-time }
    RefundCause:
      type: string
      enum: [cancellation, afterSale, duplicatePayment]
    RefundState:
      type: string
      enum: [pending, succeeded, settledInPerson]
    Refund:
      type: object
      required: [id, amountFen, cause, state, failing, createdAt]
      properties:
        id: { type: string, format: uuid }
        amountFen: { $ref: '#/components/schemas/Fen' }
        cause: { $ref: '#/components/schemas/RefundCause' }
        state: { $ref: '#/components/schemas/RefundState' }
        failing: { type: boolean, description: The refund is pending and has been passed to the moderators }
        lastError: { type: string, description: Moderators only }
        createdAt: { type: string, format: date-time }
        completedAt: { type: string, format: date-time }
    RefundSettlementInput:
      type: object
      required: [reason]
      properties:
        reason: { type: string, description: How the customer was paid; 1 to 200 characters }
    AfterSaleState:
      type: string
      enum: [open, approved, denied, escalated]
    AfterSaleInput:
      type: object
      required: [reason]
      properties:
        reason: { type: string, description: 2 to 500 characters }
        imageUrls:
          type: array
          description: At most 6
          items: { type: string }
    AfterSaleDecision:
      type: string
      enum: [approve, deny]
    AfterSaleDecisionInput:
      type: object
      required: [decision]
      properties:
        decision: { $ref: '#/components/schemas/AfterSaleDecision' }
        refundFen: { $ref: '#/components/schemas/Fen' }
        reason: { type: string, description: At most 200 characters; required to deny }
      description: An approval without refundFen refunds the order's total.
    AfterSale:
      type: object
      required: [id, orderId, reason, imageUrls, state, createdAt, responseDeadline]
      properties:
        id: { type: string, format: uuid }
        orderId: { type: string, format: uuid }
        reason: { type: string }
        imageUrls:
          type: array
          items: { type: string }
        state: { $ref: '#/components/schemas/AfterSaleState' }
        refundFen: { $ref: '#/components/schemas/Fen' }
        storeReason: { type: string }
        moderatorReason: { type: string }
        createdAt: { type: string, format: date-time }
        responseDeadline: { type: string, format: date-time, description: From this time an open case can be escalated }
        escalatedAt: { type: string, format: date-time, description: 'If set, an approved or denied state is the final decision of a moderator' }
        decidedAt: { type: string, format: date-time }
    Order:
      type: object
      description: |
        customer, addressSnapshot and note are shown to the customer and, while the order is open, to the store and the assigned rider.
        rider.name is masked except for the store and that rider; only the store gets rider.phone, while the order is open.
      required:
        - id
        - store
        - items
        - mode
        - itemsFen
        - packagingFen
        - deliveryFen
        - totalFen
        - refundedFen
        - payMethod
        - payState
        - paymentFailed
        - status
        - pickupNumber
        - selfDelivered
        - createdAt
        - statusTimes
        - refunds
        - actions
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        storeId: { type: string, format: uuid, description: Omitted once the store is deleted }
        store: { $ref: '#/components/schemas/OrderStore' }
        items:
          type: array
          items: { $ref: '#/components/schemas/OrderItem' }
        mode: { $ref: '#/components/schemas/OrderMode' }
        customer: { $ref: '#/components/schemas/OrderContact' }
        addressSnapshot: { $ref: '#/components/schemas/OrderAddress' }
        distanceMeters: { type: integer, description: 'From store to address, rounded to 100; omitted if either has no pin' }
        note: { type: string }
        itemsFen: { $ref: '#/components/schemas/Fen' }
        packagingFen: { $ref: '#/components/schemas/Fen' }
        deliveryFen: { $ref: '#/components/schemas/Fen' }
        totalFen: { $ref: '#/components/schemas/Fen' }
        refundedFen: { $ref: '#/components/schemas/Fen' }
        payMethod: { $ref: '#/components/schemas/PayMethod' }
        payState: { $ref: '#/components/schemas/PayState' }
        paymentFailed: { type: boolean, description: The order awaits payment and the last attempt failed }
        status: { $ref: '#/components/schemas/OrderStatus' }
        pickupNumber: { type: integer, description: Counts from 1 for each store and day }
        riderId: { type: string, format: uuid, description: The store and the assigned rider only }
        rider: { $ref: '#/components/schemas/OrderContact' }
        selfDelivered: { type: boolean, description: The store delivers without a rider }
        cancelCause: { $ref: '#/components/schemas/OrderCancelCause' }
        cancelReason: { type: string }
        createdAt: { type: string, format: date-time }
        statusTimes: { $ref: '#/components/schemas/OrderStatusTimes' }
        paymentDeadline: { type: string, format: date-time, description: Set while the order awaits online payment }
        acceptanceDeadline: { type: string, format: date-time, description: Set while the order awaits the store }
        escalatableAt: { type: string, format: date-time, description: Set while the order is open and not escalated }
        escalatedAt: { type: string, format: date-time, description: Set while a moderator has the open order }
        afterSaleDeadline: { type: string, format: date-time, description: Set once the order is completed }
        afterSale: { $ref: '#/components/schemas/AfterSale' }
        refunds:
          type: array
          items: { $ref: '#/components/schemas/Refund' }
        actions:
          type: array
          description: What the viewer may do now. A viewer who is several parties gets the actions of each.
          items: { $ref: '#/components/schemas/OrderAction' }
    OrderPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Order' }
        nextCursor: { type: string, nullable: true }
    OrderPayment:
      type: object
      required: [id, paymentUrl]
      properties:
        id: { type: string, format: uuid }
        paymentUrl: { type: string, description: An absolute URL for the system to open }
    MerchantOrderFilter:
      type: string
      description: open and openAfterSale return all matches oldest first; finished is paginated, newest first
      enum: [open, openAfterSale, finished]
    RiderOrderFilter:
      type: string
      description: available and assigned return all matches oldest first; finished is paginated, newest first
      enum: [available, assigned, finished]
    CashTotal:
      type: object
      description: What one rider collected at handover for one store today
      required: [name, orderCount, amountFen]
      properties:
        name: { type: string, description: The rider's name for the store; the store's name for the rider }
        orderCount: { type: integer }
        amountFen: { type: integer, format: int64 }
    MerchantSummary:
      type: object
      description: pendingCount and openAfterSaleCount are current; the rest covers today in the town's time zone
      required: [pendingCount, openAfterSaleCount, completedCount, cancelledCount, salesFen, onlineFen, storeCashFen, refundFen, riderCash]
      properties:
        pendingCount: { type: integer }
        openAfterSaleCount: { type: integer }
        completedCount: { type: integer }
        cancelledCount: { type: integer }
        salesFen: { type: integer, format: int64, description: onlineFen + storeCashFen + the sum of riderCash }
        onlineFen: { type: integer, format: int64 }
        storeCashFen: { type: integer, format: int64 }
        refundFen: { type: integer, format: int64, description: After-sales refunds approved today }
        riderCash:
          type: array
          items: { $ref: '#/components/schemas/CashTotal' }
    RiderSummary:
      type: object
      required: [completedCount, deliveryFen, storeCash]
      properties:
        completedCount: { type: integer }
        deliveryFen: { type: integer, format: int64, description: The delivery fees of today's completed orders }
        storeCash:
          type: array
          items: { $ref: '#/components/schemas/CashTotal' }
