paths:
  /me/notifications:
    get:
      operationId: listNotifications
      tags: [notifications]
      summary: List the inbox, newest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationPage' }
        default: { $ref: '#/components/responses/Error' }
  /me/notifications/unread-count:
    get:
      operationId: getUnreadNotificationCount
      tags: [notifications]
      summary: Count the unread inbox entries
      responses:
        '200':
          description: The count
          content:
            application/json:
              schema:
                type: object
                required: [count]
                properties:
                  count: { type: integer }
        default: { $ref: '#/components/responses/Error' }
  /me/notifications/read:
    post:
      operationId: markNotificationsRead
      tags: [notifications]
      summary: Mark the listed entries as read, or all of them when `ids` is absent
      x-allow-suspended: true
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                ids: { type: array, maxItems: 100, items: { type: string, format: uuid } }
      responses:
        '204': { description: Marked }
        default: { $ref: '#/components/responses/Error' }
  /me/push-token:
    put:
      operationId: registerPushToken
      tags: [notifications]
      summary: Bind this installation's push token to the session
      x-allow-suspended: true
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [token, platform]
              properties:
                token: { type: string, minLength: 1, maxLength: 500 }
                platform: { $ref: '#/components/schemas/DevicePlatform' }
      responses:
        '204': { description: Registered }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    DevicePlatform:
      type: string
      enum: [ios, android]
    NotificationTargetType:
      type: string
      enum: [listing, news, comment, product, profile, user, store, menuItem, order, merchantOrder, riderOrder, afterSale, report]
    Notification:
      type: object
      required: [id, title, body, targetType, targetId, read, createdAt]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        body: { type: string }
        targetType: { $ref: '#/components/schemas/NotificationTargetType' }
        targetId: { type: string, format: uuid }
        read: { type: boolean }
        createdAt: { type: string, format: date-time }
    NotificationPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Notification' } }
        nextCursor: { type: string, nullable: true }
