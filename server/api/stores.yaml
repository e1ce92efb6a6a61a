paths:
  /stores:
    get:
      operationId: listStores
      tags: [stores]
      summary: List public stores, open ones first
      security: [{}, { bearerAuth: [] }]
      parameters:
        - name: q
          in: query
          description: Space-separated terms. Each must occur in the store name or in a dish name.
          schema: { type: string, maxLength: 50 }
        - name: filter
          in: query
          schema: { $ref: '#/components/schemas/StoreFilter' }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of stores
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StorePage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createStore
      tags: [stores]
      summary: Create the merchant's only store
      x-role: merchant
      x-terms-required: true
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StoreInput' }
      responses:
        '201':
          description: The created store
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StoreDetail' }
        default: { $ref: '#/components/responses/Error' }
  /stores/{id}:
    get:
      operationId: getStore
      tags: [stores]
      summary: Get a store with its menu
      security: [{}, { bearerAuth: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The store
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StoreDetail' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateStore
      tags: [stores]
      summary: Replace the settings of the merchant's store
      x-role: merchant
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StoreInput' }
      responses:
        '200':
          description: The updated store
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StoreDetail' }
        default: { $ref: '#/components/responses/Error' }
  /stores/{id}/open:
    put:
      operationId: setStoreOpen
      tags: [stores]
      summary: Open or close the merchant's store
      x-role: merchant
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StoreOpenInput' }
      responses:
        '200':
          description: The updated store
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StoreDetail' }
        default: { $ref: '#/components/responses/Error' }
  /stores/{id}/items:
    post:
      operationId: createMenuItem
      tags: [stores]
      summary: Add an item to the merchant's menu
      x-role: merchant
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MenuItemInput' }
      responses:
        '201':
          description: The created item
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MenuItem' }
        default: { $ref: '#/components/responses/Error' }
  /menu-items/{id}:
    put:
      operationId: updateMenuItem
      tags: [stores]
      summary: Replace a menu item
      x-role: merchant
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MenuItemInput' }
      responses:
        '200':
          description: The updated item
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MenuItem' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteMenuItem
      tags: [stores]
      summary: Delete a menu item; existing orders keep their snapshot
      x-role: merchant
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: Deleted
        default: { $ref: '#/components/responses/Error' }
  /menu-items/{id}/availability:
    put:
      operationId: setMenuItemAvailability
      tags: [stores]
      summary: Mark a menu item as sold out or available
      x-role: merchant
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MenuItemAvailabilityInput' }
      responses:
        '200':
          description: The updated item
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MenuItem' }
        default: { $ref: '#/components/responses/Error' }
  /me/store:
    get:
      operationId: getMyStore
      tags: [stores]
      summary: Get the merchant's own store
      x-role: merchant
      responses:
        '200':
          description: The store, omitted if the merchant has not created one
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MyStore' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    StoreFilter:
      type: string
      enum: [open, delivery, pickup]
    StoreInput:
      type: object
      description: At least one of supportsDelivery and supportsPickup must be true. An omitted optional field is cleared.
      required: [name, hoursText, supportsDelivery, supportsPickup, deliveryFeeFen, packagingFeeFen, minOrderFen]
      properties:
        name: { type: string, description: 2 to 30 characters }
        imageUrl: { type: string }
        licenseImageUrl: { type: string }
        hoursText: { type: string, description: 1 to 40 characters }
        phone: { type: string, description: Mobile or landline number }
        addressText: { type: string, description: At most 100 characters }
        open: { type: boolean, description: 'If omitted, a new store is closed and an existing store keeps its state' }
        supportsDelivery: { type: boolean }
        supportsPickup: { type: boolean }
        deliveryFeeFen: { $ref: '#/components/schemas/Fen' }
        packagingFeeFen: { $ref: '#/components/schemas/Fen' }
        minOrderFen: { $ref: '#/components/schemas/Fen' }
        deliveryRadiusMeters: { type: integer, description: '100 to 50,000; requires lat and lng' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
    StoreOpenInput:
      type: object
      required: [open]
      properties:
        open: { type: boolean }
    Store:
      type: object
      required:
        [id, ownerId, name, hoursText, open, supportsDelivery, supportsPickup, deliveryFeeFen, packagingFeeFen, minOrderFen]
      properties:
        id: { type: string, format: uuid }
        ownerId: { type: string, format: uuid }
        name: { type: string }
        imageUrl: { type: string }
        hoursText: { type: string }
        open: { type: boolean }
        supportsDelivery: { type: boolean }
        supportsPickup: { type: boolean }
        deliveryFeeFen: { $ref: '#/components/schemas/Fen' }
        packagingFeeFen: { $ref: '#/components/schemas/Fen' }
        minOrderFen: { $ref: '#/components/schemas/Fen' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        matchedItemNames:
          type: array
          description: In search results, up to three dish names that contain a search term
          items: { type: string }
    StorePage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Store' }
        nextCursor: { type: string, nullable: true }
    StoreDetail:
      allOf:
        - $ref: '#/components/schemas/Store'
        - type: object
          required: [owner, items]
          properties:
            owner: { $ref: '#/components/schemas/PublicUser' }
            phone: { type: string }
            addressText: { type: string }
            licenseImageUrl: { type: string }
            deliveryRadiusMeters: { type: integer }
            takenDownAt: { type: string, format: date-time, description: Only the owner and moderators see a store that has it }
            items:
              type: array
              description: The whole menu, set meals first, then in order of creation
              items: { $ref: '#/components/schemas/MenuItem' }
    MyStore:
      type: object
      properties:
        store: { $ref: '#/components/schemas/StoreDetail' }
    MenuItemInput:
      type: object
      required: [name, priceFen]
      properties:
        name: { type: string, description: 1 to 30 characters }
        description: { type: string, description: At most 100 characters }
        priceFen: { $ref: '#/components/schemas/Fen' }
        isSetMeal: { type: boolean }
        imageUrl: { type: string }
        available: { type: boolean, description: 'If omitted, a new item is available and an existing item keeps its state' }
    MenuItemAvailabilityInput:
      type: object
      required: [available]
      properties:
        available: { type: boolean }
    MenuItem:
      type: object
      required: [id, storeId, name, priceFen, isSetMeal, available]
      properties:
        id: { type: string, format: uuid }
        storeId: { type: string, format: uuid }
        name: { type: string }
        description: { type: string }
        priceFen: { $ref: '#/components/schemas/Fen' }
        isSetMeal: { type: boolean }
        imageUrl: { type: string }
        available: { type: boolean }
