# Code generated from api/*.yaml by `npm run generate`. DO NOT EDIT.
openapi: 3.0.3
info:
  title: Zhenhao API
  version: 1.0.0
  description: >-
    Operations require a session unless their `security` says otherwise: `[{}, {bearerAuth: []}]` also admits guests, and `[]` ignores the token. `x-role` requires a role. `x-terms-required` requires the current terms, accepted by the account or named by a guest's `X-Terms-Version` header. A suspended account may call only GET operations and those marked `x-allow-suspended`. Error messages follow `Accept-Language`. Coordinates are WGS-84 and amounts are fen.
security:
  - bearerAuth: []
paths:
  /healthz:
    get:
      operationId: getHealth
      tags: [system]
      summary: Report that the process is alive; also the app's connectivity probe
      security: []
      responses:
        '204': {description: Alive}
        default: {$ref: '#/components/responses/Error'}
  /readyz:
    get:
      operationId: getReadiness
      tags: [system]
      summary: Report whether the instance can reach PostgreSQL
      security: []
      responses:
        '200':
          description: Ready
          content:
            application/json:
              schema:
                type: object
                required: [ready]
                properties:
                  ready: {type: boolean}
        default: {$ref: '#/components/responses/Error'}
  /config:
    get:
      operationId: getConfig
      tags: [system]
      summary: Get the town's settings and the optional features that are configured
      security: []
      responses:
        '200':
          description: The public configuration
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AppConfig'}
        default: {$ref: '#/components/responses/Error'}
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
              schema: {$ref: '#/components/schemas/NotificationPage'}
        default: {$ref: '#/components/responses/Error'}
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
                  count: {type: integer}
        default: {$ref: '#/components/responses/Error'}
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
                ids: {type: array, maxItems: 100, items: {type: string, format: uuid}}
      responses:
        '204': {description: Marked}
        default: {$ref: '#/components/responses/Error'}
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
                token: {type: string, minLength: 1, maxLength: 500}
                platform: {$ref: '#/components/schemas/DevicePlatform'}
      responses:
        '204': {description: Registered}
        default: {$ref: '#/components/responses/Error'}
components:
  securitySchemes:
    bearerAuth: {type: http, scheme: bearer, bearerFormat: JWT}
  parameters:
    Id:
      name: id
      in: path
      required: true
      schema: {type: string, format: uuid}
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: {type: string, maxLength: 100}
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      description: Repeating a request with the same key returns the first result; a different body is 409 with `resourceId`.
      schema: {type: string, minLength: 1, maxLength: 100}
  responses:
    Error:
      description: A refusal or failure. Status 429 also sets `Retry-After`.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Error'}
  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code: {type: string, description: Stable technical identifier.}
        message: {type: string, description: Text for the user.}
        fields:
          type: object
          description: The message for each invalid field, by dotted path.
          additionalProperties: {type: string}
        retryAfterSeconds: {type: integer}
        resourceId: {type: string, format: uuid, description: The existing resource that a conflict refers to.}
    Role:
      type: string
      enum: [resident, merchant, rider, productManager, moderator]
    ContentStatus:
      type: string
      enum: [pending, approved, rejected, closed]
    PublicUser:
      type: object
      required: [id, nickname]
      properties:
        id: {type: string, format: uuid}
        nickname: {type: string}
        avatarUrl: {type: string}
    ImageUrls:
      type: array
      maxItems: 9
      items: {type: string, maxLength: 100}
    Fen: {type: integer, format: int64, minimum: 0, maximum: 100000000000}
    Latitude: {type: number, format: double, minimum: -90, maximum: 90}
    Longitude: {type: number, format: double, minimum: -180, maximum: 180}
    AppConfig:
      type: object
      required: [termsVersion, town, map, operator, features]
      properties:
        termsVersion: {type: string}
        town: {$ref: '#/components/schemas/TownConfig'}
        map: {$ref: '#/components/schemas/MapConfig'}
        operator: {$ref: '#/components/schemas/OperatorConfig'}
        features: {$ref: '#/components/schemas/FeatureConfig'}
    TownConfig:
      type: object
      required: [name, lat, lng, areas, timeZone]
      properties:
        name: {type: string}
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
        areas: {type: array, items: {type: string}}
        timeZone: {type: string}
    MapDatum:
      type: string
      enum: [wgs84, gcj02]
    MapConfig:
      type: object
      required: [datum]
      properties:
        styleUrl: {type: string, description: MapLibre style for Android.}
        datum: {$ref: '#/components/schemas/MapDatum'}
    OperatorConfig:
      type: object
      required: [name, contact]
      properties:
        name: {type: string}
        contact: {type: string}
        icpNumber: {type: string}
    FeatureConfig:
      type: object
      required: [onlinePayment, assistant, transcription, push]
      properties:
        onlinePayment: {type: boolean}
        assistant: {type: boolean}
        transcription: {type: boolean}
        push: {type: boolean}
    DevicePlatform:
      type: string
      enum: [ios, android]
    NotificationTargetType:
      type: string
      enum: [listing, news, comment, product, profile, user, store, menuItem, order, afterSale, report]
    Notification:
      type: object
      required: [id, title, body, targetType, targetId, read, createdAt]
      properties:
        id: {type: string, format: uuid}
        title: {type: string}
        body: {type: string}
        targetType: {$ref: '#/components/schemas/NotificationTargetType'}
        targetId: {type: string, format: uuid}
        read: {type: boolean}
        createdAt: {type: string, format: date-time}
    NotificationPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Notification'}}
        nextCursor: {type: string, nullable: true}
