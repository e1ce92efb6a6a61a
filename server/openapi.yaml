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
  /auth/code:
    post:
      operationId: requestSignInCode
      tags: [auth]
      summary: Send a sign-in code by SMS
      description: >-
        429 with `Retry-After` and one of `code_resend_too_soon`, `code_phone_quota_exceeded`, `code_ip_quota_exceeded`, `code_global_quota_exceeded`; 503 `sms_unavailable`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SignInCodeRequest'}
      responses:
        '200':
          description: The code was sent.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CodeDelivery'}
        default: {$ref: '#/components/responses/Error'}
  /auth/verify:
    post:
      operationId: verifySignInCode
      tags: [auth]
      summary: Exchange a code for a session
      description: >-
        Creates the account on first use and cancels a pending deletion. A wrong, expired or voided code is 422 on `code`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SignInRequest'}
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SignInResult'}
        default: {$ref: '#/components/responses/Error'}
  /auth/logout:
    post:
      operationId: signOut
      x-allow-suspended: true
      tags: [auth]
      summary: End the current session
      responses:
        '204':
          description: The session has ended.
        default: {$ref: '#/components/responses/Error'}
  /terms:
    get:
      operationId: getTerms
      tags: [account]
      summary: Read the user agreement and the privacy policy in both languages
      security: []
      responses:
        '200':
          description: The current texts.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Terms'}
        default: {$ref: '#/components/responses/Error'}
  /me:
    get:
      operationId: getAccount
      tags: [account]
      summary: Read the signed-in account
      responses:
        '200':
          description: The account.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Account'}
        default: {$ref: '#/components/responses/Error'}
  /me/terms-acceptance:
    post:
      operationId: acceptTerms
      x-allow-suspended: true
      tags: [account]
      summary: Accept the terms version on screen
      description: >-
        Any version other than the current one is 409 `terms_version_stale`.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/TermsAcceptanceRequest'}
      responses:
        '200':
          description: The account.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Account'}
        default: {$ref: '#/components/responses/Error'}
  /me/profile:
    put:
      operationId: updateProfile
      tags: [account]
      summary: Submit a nickname and avatar for review
      description: >-
        The account keeps its previous nickname and avatar until approval. Submitting the approved values withdraws the change.
      x-terms-required: true
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ProfileRequest'}
      responses:
        '200':
          description: The account.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Account'}
        default: {$ref: '#/components/responses/Error'}
  /me/profile-change:
    delete:
      operationId: withdrawProfileChange
      x-allow-suspended: true
      tags: [account]
      summary: Withdraw a pending profile change or dismiss a rejected one
      responses:
        '200':
          description: The account.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Account'}
        default: {$ref: '#/components/responses/Error'}
  /me/blocks:
    get:
      operationId: listBlockedUsers
      tags: [account]
      summary: List blocked users, newest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/BlockedUserPage'}
        default: {$ref: '#/components/responses/Error'}
  /me/blocks/{userId}:
    put:
      operationId: blockUser
      x-allow-suspended: true
      tags: [account]
      summary: Block a user
      parameters:
        - {name: userId, in: path, required: true, schema: {type: string, format: uuid}}
      responses:
        '204':
          description: The user is blocked.
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: unblockUser
      x-allow-suspended: true
      tags: [account]
      summary: Unblock a user
      parameters:
        - {name: userId, in: path, required: true, schema: {type: string, format: uuid}}
      responses:
        '204':
          description: The user is not blocked.
        default: {$ref: '#/components/responses/Error'}
  /me/other-sessions:
    delete:
      operationId: signOutOtherDevices
      x-allow-suspended: true
      tags: [account]
      summary: End every session except the current one
      responses:
        '200':
          description: The number of sessions ended.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SignOutResult'}
        default: {$ref: '#/components/responses/Error'}
  /me/phone-change/codes:
    post:
      operationId: requestPhoneChangeCodes
      tags: [account]
      summary: Send one code to the current and one to the new phone number
      description: >-
        The limits of `POST /auth/code` apply to each number.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PhoneChangeCodeRequest'}
      responses:
        '200':
          description: Both codes were sent.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CodeDelivery'}
        default: {$ref: '#/components/responses/Error'}
  /me/phone-change:
    post:
      operationId: changePhone
      tags: [account]
      summary: Move the account to a new phone number and end its other sessions
      description: >-
        A refused code is 422 on its own field and consumes neither code. A number that has an account is 409 `phone_in_use`.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PhoneChangeRequest'}
      responses:
        '200':
          description: The account.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Account'}
        default: {$ref: '#/components/responses/Error'}
  /me/export:
    get:
      operationId: exportAccountData
      tags: [account]
      summary: Export everything stored about the account
      responses:
        '200':
          description: The export.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AccountExport'}
        default: {$ref: '#/components/responses/Error'}
  /me/deletion-preview:
    get:
      operationId: getDeletionPreview
      tags: [account]
      summary: List what a deletion request would affect
      responses:
        '200':
          description: The consequences.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/DeletionPreview'}
        default: {$ref: '#/components/responses/Error'}
  /me/deletion-request:
    post:
      operationId: requestAccountDeletion
      x-allow-suspended: true
      tags: [account]
      summary: Hide the account, end its sessions and schedule the purge
      description: The last moderator gets 409 `last_moderator`.
      responses:
        '200':
          description: The request took effect.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/DeletionSchedule'}
        default: {$ref: '#/components/responses/Error'}
  /addresses:
    get:
      operationId: listAddresses
      tags: [addresses]
      summary: List the user's addresses, most recently saved first
      responses:
        '200':
          description: All addresses; nextCursor is always null
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AddressList'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createAddress
      tags: [addresses]
      summary: Add a delivery address
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/AddressInput'}
      responses:
        '201':
          description: The created address
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Address'}
        default: {$ref: '#/components/responses/Error'}
  /addresses/{id}:
    put:
      operationId: updateAddress
      tags: [addresses]
      summary: Replace an address
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/AddressInput'}
      responses:
        '200':
          description: The updated address
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Address'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteAddress
      tags: [addresses]
      summary: Delete an address; existing orders keep their snapshot
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: Deleted
        default: {$ref: '#/components/responses/Error'}
  /me/ai-consent:
    post:
      operationId: grantAiConsent
      tags: [assistant]
      summary: Consent to sending text and audio to the configured provider
      responses:
        '200':
          description: The account.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Account'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: withdrawAiConsent
      x-allow-suspended: true
      tags: [assistant]
      summary: Withdraw the AI consent
      responses:
        '200':
          description: The account.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Account'}
        default: {$ref: '#/components/responses/Error'}
  /ai/status:
    get:
      operationId: getAiStatus
      tags: [assistant]
      summary: Read the provider, the consent and today's remaining requests
      description: >-
        503 `ai_not_configured` on a server without a provider.
      responses:
        '200':
          description: The status.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AiStatus'}
        default: {$ref: '#/components/responses/Error'}
  /ai/chat:
    post:
      operationId: sendAiChat
      tags: [assistant]
      summary: Ask the assistant
      description: >-
        403 `ai_consent_required`; 429 `ai_quota_exceeded`; 503 `ai_provider_busy`, `ai_provider_timeout` or `ai_provider_failed`, which cost no quota.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/AiTextRequest'}
      responses:
        '200':
          description: The reply.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AiChatReply'}
        default: {$ref: '#/components/responses/Error'}
  /ai/polish:
    post:
      operationId: polishText
      tags: [assistant]
      summary: Rewrite a description, keeping its language and numbers
      description: >-
        Shares the quota and the errors of `POST /ai/chat`.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/AiTextRequest'}
      responses:
        '200':
          description: The generated text.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AiText'}
        default: {$ref: '#/components/responses/Error'}
  /ai/transcribe:
    post:
      operationId: transcribeAudio
      tags: [assistant]
      summary: Transcribe a recording of at most 60 seconds and 2 MB
      description: >-
        Accepts M4A (AAC), WAV, MP3, Ogg and WebM. A recording without speech is 422 on `file`.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: {type: string, format: binary}
      responses:
        '200':
          description: The generated text.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AiText'}
        default: {$ref: '#/components/responses/Error'}
  /ai/messages:
    get:
      operationId: listAiMessages
      tags: [assistant]
      summary: List the chat history, newest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AiMessagePage'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: clearAiMessages
      x-allow-suspended: true
      tags: [assistant]
      summary: Clear the chat history without resetting the quota
      responses:
        '204':
          description: The history is empty.
        default: {$ref: '#/components/responses/Error'}
  /courier-points:
    get:
      operationId: listCourierPoints
      tags: [couriers]
      summary: List the whole directory, by name in pinyin order
      security: [{}, {bearerAuth: []}]
      responses:
        '200':
          description: Every point; nextCursor is always null
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CourierPointList'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createCourierPoint
      tags: [couriers]
      summary: Add a point
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CourierPointInput'}
      responses:
        '201':
          description: The point
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CourierPoint'}
        default: {$ref: '#/components/responses/Error'}
  /courier-points/{id}:
    put:
      operationId: updateCourierPoint
      tags: [couriers]
      summary: Edit a point
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CourierPointInput'}
      responses:
        '200':
          description: The point
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CourierPoint'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteCourierPoint
      tags: [couriers]
      summary: Delete a point
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: Deleted
        default: {$ref: '#/components/responses/Error'}
  /courier-points/import-template:
    get:
      operationId: getCourierImportTemplate
      tags: [couriers]
      summary: Get a CSV template in the language of the request
      x-role: moderator
      responses:
        '200':
          description: UTF-8 with a byte order mark
          content:
            text/csv:
              schema: {type: string}
        default: {$ref: '#/components/responses/Error'}
  /courier-points/import-preview:
    post:
      operationId: previewCourierImport
      tags: [couriers]
      summary: Report what an import would change, and its row errors
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/CourierImportDatum'
        - $ref: '#/components/parameters/CourierImportEncoding'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: {$ref: '#/components/schemas/CourierImportFile'}
      responses:
        '200':
          description: The report; nothing is saved
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CourierImportReport'}
        default: {$ref: '#/components/responses/Error'}
  /courier-points/import:
    post:
      operationId: importCourierPoints
      tags: [couriers]
      summary: Import a CSV file, all rows or none
      description: A row with the name and address of an existing point updates that point. Any row error is 422.
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/CourierImportDatum'
        - $ref: '#/components/parameters/CourierImportEncoding'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: {$ref: '#/components/schemas/CourierImportFile'}
      responses:
        '200':
          description: The report of the saved import
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CourierImportReport'}
        default: {$ref: '#/components/responses/Error'}
  /listings:
    get:
      operationId: listListings
      tags: [listings]
      summary: List or search public listings, newest first
      security: [{}, {bearerAuth: []}]
      parameters:
        - name: q
          in: query
          description: >-
            Up to 100 characters. Every whitespace-separated term must be a substring of the title, the description or a product name, ignoring case, character width and whitespace.
          schema: {type: string}
        - {name: category, in: query, schema: {$ref: '#/components/schemas/ListingCategory'}}
        - {name: ownerId, in: query, schema: {type: string, format: uuid}}
        - {name: areaName, in: query, schema: {type: string, maxLength: 100}}
        - name: priceUnit
          in: query
          description: Required with minPriceFen or maxPriceFen, because prices in different units do not compare.
          schema: {$ref: '#/components/schemas/PriceUnit'}
        - {name: minPriceFen, in: query, schema: {$ref: '#/components/schemas/Fen'}}
        - {name: maxPriceFen, in: query, schema: {$ref: '#/components/schemas/Fen'}}
        - {name: maxAgeDays, in: query, schema: {type: integer, minimum: 1, maximum: 3650}}
        - {name: propertyDeal, in: query, schema: {$ref: '#/components/schemas/PropertyDeal'}}
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of listings.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ListingPage'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createListing
      tags: [listings]
      summary: Submit a listing for review
      x-terms-required: true
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ListingInput'}
      responses:
        '201':
          description: The pending listing.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Listing'}
        default: {$ref: '#/components/responses/Error'}
  /listings/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getListing
      tags: [listings]
      summary: Get a public listing, or the caller's own in any state
      description: Rate limited per client, because the response carries the contact phone.
      security: [{}, {bearerAuth: []}]
      responses:
        '200':
          description: The listing.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Listing'}
        default: {$ref: '#/components/responses/Error'}
    put:
      operationId: updateListing
      tags: [listings]
      summary: Replace the caller's listing and return it to review
      x-terms-required: true
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ListingUpdate'}
      responses:
        '200':
          description: The pending listing.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Listing'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteListing
      tags: [listings]
      summary: Delete the caller's listing and its products
      x-allow-suspended: true
      responses:
        '204': {description: Deleted.}
        default: {$ref: '#/components/responses/Error'}
  /listings/{id}/close:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: closeListing
      tags: [listings]
      summary: Close the caller's approved listing
      x-allow-suspended: true
      responses:
        '200':
          description: The closed listing.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Listing'}
        default: {$ref: '#/components/responses/Error'}
  /listings/{id}/renew:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: renewListing
      tags: [listings]
      summary: Republish the caller's closed listing without review
      x-terms-required: true
      responses:
        '200':
          description: The approved listing.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Listing'}
        default: {$ref: '#/components/responses/Error'}
  /me/listings:
    get:
      operationId: listMyListings
      tags: [listings]
      summary: List the caller's listings in every state, most recently submitted first
      parameters:
        - name: status
          in: query
          description: Taken-down listings count as closed.
          schema: {$ref: '#/components/schemas/ContentStatus'}
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of listings, with the totals of every status.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/MyListingPage'}
        default: {$ref: '#/components/responses/Error'}
  /me/favorites:
    get:
      operationId: listFavorites
      tags: [favorites]
      summary: List the caller's saved listings, most recently saved first
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of favorites.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/FavoritePage'}
        default: {$ref: '#/components/responses/Error'}
  /me/favorites/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: addFavorite
      tags: [favorites]
      summary: Save the public listing with this ID; repeating it succeeds
      responses:
        '204': {description: Saved.}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: removeFavorite
      tags: [favorites]
      summary: Remove the listing with this ID from the favorites; repeating it succeeds
      x-allow-suspended: true
      responses:
        '204': {description: Removed.}
        default: {$ref: '#/components/responses/Error'}
  /media:
    post:
      operationId: uploadMedia
      tags: [media]
      summary: Upload a JPEG, PNG or WebP image of at most 5 MB
      description: >-
        A refused image is 422 on `file`; 429 `upload_quota_exceeded` after the daily quota.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: {type: string, format: binary}
      responses:
        '201':
          description: The stored image.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/UploadedMedia'}
        default: {$ref: '#/components/responses/Error'}
  /media/{id}:
    get:
      operationId: getMedia
      tags: [media]
      summary: Download an image that the caller may see
      security: [{}, {bearerAuth: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
        - {name: size, in: query, schema: {$ref: '#/components/schemas/MediaSize'}}
      responses:
        '200':
          description: The image; without `size`, at full size.
          headers:
            Cache-Control:
              required: true
              schema: {type: string}
          content:
            image/jpeg:
              schema: {type: string, format: binary}
        default: {$ref: '#/components/responses/Error'}
  /moderation/queue:
    get:
      operationId: getModerationQueue
      tags: [moderation]
      summary: List pending content, oldest first
      x-role: moderator
      parameters:
        - name: targetType
          in: query
          schema: {$ref: '#/components/schemas/ReviewTargetType'}
        - name: ownerId
          in: query
          description: Keeps the content of this user. The counts are not filtered.
          schema: {type: string, format: uuid}
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of the queue with the current counts
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ModerationQueuePage'}
        default: {$ref: '#/components/responses/Error'}
  /moderation/counts:
    get:
      operationId: getModerationCounts
      tags: [moderation]
      summary: Count pending content and reported targets
      x-role: moderator
      responses:
        '200':
          description: The current counts
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ModerationCounts'}
        default: {$ref: '#/components/responses/Error'}
  /moderation/decisions:
    post:
      operationId: createModerationDecision
      tags: [moderation]
      summary: Approve or reject one version of pending content
      description: Answers 409 when `contentVersion` is not the current version or the content is no longer pending.
      x-role: moderator
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ModerationDecisionRequest'}
      responses:
        '200':
          description: The decided content
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ModerationTarget'}
        default: {$ref: '#/components/responses/Error'}
  /moderation/comment-approvals:
    post:
      operationId: approveComments
      tags: [moderation]
      summary: Approve several comments
      x-role: moderator
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CommentApprovalRequest'}
      responses:
        '200':
          description: The approved and the skipped comments
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CommentApprovalResult'}
        default: {$ref: '#/components/responses/Error'}
  /moderation/takedowns:
    get:
      operationId: listTakedowns
      tags: [moderation]
      summary: List content and stores that are taken down, newest first
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of targets
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ModerationTargetPage'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createTakedown
      tags: [moderation]
      summary: Hide published content or a store
      x-role: moderator
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/TakedownRequest'}
      responses:
        '200':
          description: The hidden target
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ModerationTarget'}
        default: {$ref: '#/components/responses/Error'}
  /moderation/takedowns/{targetType}/{id}:
    delete:
      operationId: deleteTakedown
      tags: [moderation]
      summary: Restore content or a store
      x-role: moderator
      parameters:
        - name: targetType
          in: path
          required: true
          schema: {$ref: '#/components/schemas/TakedownTargetType'}
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The restored target
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ModerationTarget'}
        default: {$ref: '#/components/responses/Error'}
  /moderation/reports:
    get:
      operationId: listReportGroups
      tags: [moderation]
      summary: List open reports grouped by target, oldest first
      x-role: moderator
      parameters:
        - name: ownerId
          in: query
          description: Keeps the reports about this user and their content.
          schema: {type: string, format: uuid}
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of groups
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ReportGroupPage'}
        default: {$ref: '#/components/responses/Error'}
  /moderation/report-resolutions:
    post:
      operationId: resolveReports
      tags: [moderation]
      summary: Resolve every open report of one target
      x-role: moderator
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ReportResolutionRequest'}
      responses:
        '204':
          description: The reports are resolved
        default: {$ref: '#/components/responses/Error'}
  /moderation/users:
    get:
      operationId: searchUsers
      tags: [moderation]
      summary: Find users by phone number, nickname or role
      x-role: moderator
      parameters:
        - name: q
          in: query
          description: Part of a phone number or of a nickname.
          schema: {type: string, maxLength: 40}
        - name: role
          in: query
          schema: {$ref: '#/components/schemas/Role'}
        - name: suspended
          in: query
          schema: {type: boolean}
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of users, newest first
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ManagedUserPage'}
        default: {$ref: '#/components/responses/Error'}
  /moderation/users/{id}:
    get:
      operationId: getManagedUser
      tags: [moderation]
      summary: Get a user with their moderation record
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The user
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ManagedUser'}
        default: {$ref: '#/components/responses/Error'}
  /moderation/users/{id}/content:
    get:
      operationId: listUserContent
      tags: [moderation]
      summary: List a user's content and store in every state, newest first
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of targets
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ModerationTargetPage'}
        default: {$ref: '#/components/responses/Error'}
  /moderation/users/{id}/roles/{role}:
    put:
      operationId: grantRole
      tags: [moderation]
      summary: Grant a role
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: role
          in: path
          required: true
          schema: {$ref: '#/components/schemas/Role'}
      responses:
        '200':
          description: The user
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ManagedUser'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: revokeRole
      tags: [moderation]
      summary: Revoke a role
      description: Answers 409 for the last moderator.
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: role
          in: path
          required: true
          schema: {$ref: '#/components/schemas/Role'}
      responses:
        '200':
          description: The user
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ManagedUser'}
        default: {$ref: '#/components/responses/Error'}
  /moderation/users/{id}/suspension:
    put:
      operationId: suspendUser
      tags: [moderation]
      summary: Suspend a user and hide their content
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ModerationReasonRequest'}
      responses:
        '200':
          description: The user
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ManagedUser'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: liftSuspension
      tags: [moderation]
      summary: Lift a suspension
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The user
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ManagedUser'}
        default: {$ref: '#/components/responses/Error'}
  /moderation/users/{id}/profile-reset:
    post:
      operationId: resetProfile
      tags: [moderation]
      summary: Replace a nickname and avatar with the defaults
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ModerationReasonRequest'}
      responses:
        '200':
          description: The user
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ManagedUser'}
        default: {$ref: '#/components/responses/Error'}
  /moderation/keywords:
    get:
      operationId: listRiskKeywords
      tags: [moderation]
      summary: List every risk keyword, newest first
      x-role: moderator
      responses:
        '200':
          description: The keywords
          content:
            application/json:
              schema: {$ref: '#/components/schemas/RiskKeywordList'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createRiskKeyword
      tags: [moderation]
      summary: Add a risk keyword
      x-role: moderator
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/RiskKeywordRequest'}
      responses:
        '201':
          description: The keyword
          content:
            application/json:
              schema: {$ref: '#/components/schemas/RiskKeyword'}
        default: {$ref: '#/components/responses/Error'}
  /moderation/keywords/{id}:
    delete:
      operationId: deleteRiskKeyword
      tags: [moderation]
      summary: Remove a risk keyword
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: The keyword is removed
        default: {$ref: '#/components/responses/Error'}
  /moderation/audit-log:
    get:
      operationId: listAuditEntries
      tags: [moderation]
      summary: List moderator actions, newest first
      x-role: moderator
      parameters:
        - name: subjectId
          in: query
          description: Keeps the actions that concern this user.
          schema: {type: string, format: uuid}
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of entries
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AuditEntryPage'}
        default: {$ref: '#/components/responses/Error'}
  /reports:
    post:
      operationId: createReport
      tags: [reports]
      summary: Report content, a store or a user
      description: Answers 409 when the caller has already reported the target.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ReportRequest'}
      responses:
        '201':
          description: The report
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Report'}
        default: {$ref: '#/components/responses/Error'}
  /news:
    get:
      operationId: listNewsPosts
      tags: [news]
      summary: List public posts, most recently published first
      security: [{}, {bearerAuth: []}]
      x-terms-required: true
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of posts
          content:
            application/json:
              schema: {$ref: '#/components/schemas/NewsPostPage'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createNewsPost
      tags: [news]
      summary: Submit a post for review
      x-terms-required: true
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/NewsPostInput'}
      responses:
        '201':
          description: The pending post
          content:
            application/json:
              schema: {$ref: '#/components/schemas/NewsPost'}
        default: {$ref: '#/components/responses/Error'}
  /news/{id}:
    get:
      operationId: getNewsPost
      tags: [news]
      summary: Get a public post, or an own post in any state
      security: [{}, {bearerAuth: []}]
      x-terms-required: true
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The post
          content:
            application/json:
              schema: {$ref: '#/components/schemas/NewsPost'}
        default: {$ref: '#/components/responses/Error'}
    put:
      operationId: updateNewsPost
      tags: [news]
      summary: Edit an own post, which returns it to review
      x-terms-required: true
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/NewsPostUpdate'}
      responses:
        '200':
          description: The pending post
          content:
            application/json:
              schema: {$ref: '#/components/schemas/NewsPost'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteNewsPost
      tags: [news]
      summary: Delete an own post with its comments and likes
      x-allow-suspended: true
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: Deleted
        default: {$ref: '#/components/responses/Error'}
  /news/{id}/like:
    post:
      operationId: toggleNewsLike
      tags: [news]
      summary: Add the like of the caller to a public post, or remove it
      x-terms-required: true
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '200':
          description: The state after the toggle
          content:
            application/json:
              schema: {$ref: '#/components/schemas/LikeState'}
        default: {$ref: '#/components/responses/Error'}
  /news/{id}/comments:
    get:
      operationId: listComments
      tags: [news]
      summary: List public comments and own comments in any state, newest first
      security: [{}, {bearerAuth: []}]
      x-terms-required: true
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of comments
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CommentPage'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createComment
      tags: [news]
      summary: Submit a comment on a public post for review
      x-terms-required: true
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CommentInput'}
      responses:
        '201':
          description: The pending comment
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Comment'}
        default: {$ref: '#/components/responses/Error'}
  /comments/{id}:
    put:
      operationId: updateComment
      tags: [news]
      summary: Edit an own comment, which returns it to review
      x-terms-required: true
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CommentUpdate'}
      responses:
        '200':
          description: The pending comment
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Comment'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteComment
      tags: [news]
      summary: Delete an own comment
      x-allow-suspended: true
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: Deleted
        default: {$ref: '#/components/responses/Error'}
  /me/news:
    get:
      operationId: listMyNewsPosts
      tags: [news]
      summary: List own posts in any state, newest first
      description: Needs no terms acceptance, so that an author can always find and delete a post.
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of posts
          content:
            application/json:
              schema: {$ref: '#/components/schemas/NewsPostPage'}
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
  /orders/quote:
    post:
      operationId: quoteOrder
      tags: [orders]
      summary: Price a cart and list what prevents ordering it
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/OrderInput'}
      responses:
        '200':
          description: The current prices
          content:
            application/json:
              schema: {$ref: '#/components/schemas/OrderQuote'}
        default: {$ref: '#/components/responses/Error'}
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
              schema: {$ref: '#/components/schemas/OrderPage'}
        default: {$ref: '#/components/responses/Error'}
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
            schema: {$ref: '#/components/schemas/OrderInput'}
      responses:
        '201':
          description: The placed order
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Order'}
        default: {$ref: '#/components/responses/Error'}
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
              schema: {$ref: '#/components/schemas/Order'}
        default: {$ref: '#/components/responses/Error'}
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
            schema: {$ref: '#/components/schemas/OrderStatusInput'}
      responses:
        '200':
          description: The updated order
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Order'}
        default: {$ref: '#/components/responses/Error'}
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
              schema: {$ref: '#/components/schemas/Order'}
        default: {$ref: '#/components/responses/Error'}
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
              schema: {$ref: '#/components/schemas/Order'}
        default: {$ref: '#/components/responses/Error'}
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
              schema: {$ref: '#/components/schemas/OrderPayment'}
        default: {$ref: '#/components/responses/Error'}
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
              schema: {$ref: '#/components/schemas/Order'}
        default: {$ref: '#/components/responses/Error'}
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
              schema: {$ref: '#/components/schemas/Order'}
        default: {$ref: '#/components/responses/Error'}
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
            schema: {$ref: '#/components/schemas/AfterSaleInput'}
      responses:
        '201':
          description: The order with its case
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Order'}
        default: {$ref: '#/components/responses/Error'}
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
            schema: {$ref: '#/components/schemas/AfterSaleDecisionInput'}
      responses:
        '200':
          description: The updated order
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Order'}
        default: {$ref: '#/components/responses/Error'}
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
              schema: {$ref: '#/components/schemas/Order'}
        default: {$ref: '#/components/responses/Error'}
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
          schema: {$ref: '#/components/schemas/MerchantOrderFilter'}
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of orders
          content:
            application/json:
              schema: {$ref: '#/components/schemas/OrderPage'}
        default: {$ref: '#/components/responses/Error'}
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
              schema: {$ref: '#/components/schemas/MerchantSummary'}
        default: {$ref: '#/components/responses/Error'}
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
          schema: {$ref: '#/components/schemas/RiderOrderFilter'}
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of orders
          content:
            application/json:
              schema: {$ref: '#/components/schemas/OrderPage'}
        default: {$ref: '#/components/responses/Error'}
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
              schema: {$ref: '#/components/schemas/RiderSummary'}
        default: {$ref: '#/components/responses/Error'}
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
              schema: {$ref: '#/components/schemas/OrderPage'}
        default: {$ref: '#/components/responses/Error'}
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
              schema: {$ref: '#/components/schemas/Order'}
        default: {$ref: '#/components/responses/Error'}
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
            schema: {$ref: '#/components/schemas/RefundSettlementInput'}
      responses:
        '200':
          description: The updated order
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Order'}
        default: {$ref: '#/components/responses/Error'}
  /payments/callback:
    post:
      operationId: receivePaymentCallback
      tags: [payments]
      summary: Receive a payment or refund result from the gateway
      description: Authenticated by its Standard Webhooks signature, which covers the raw body. docs/payments.md defines the body.
      security: []
      parameters:
        - {name: webhook-id, in: header, schema: {type: string}}
        - {name: webhook-timestamp, in: header, schema: {type: string}}
        - {name: webhook-signature, in: header, schema: {type: string}}
      requestBody:
        required: true
        content:
          '*/*': {}
      responses:
        '204':
          description: The result is stored, or was stored before
        default: {$ref: '#/components/responses/Error'}
  /listings/{id}/products:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listEntryProducts
      tags: [products]
      summary: List the approved products of an industry entry, newest first
      security: [{}, {bearerAuth: []}]
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of products.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ProductPage'}
        default: {$ref: '#/components/responses/Error'}
  /products:
    post:
      operationId: createProduct
      tags: [products]
      summary: Submit a product of the caller's industry entry for review
      x-role: productManager
      x-terms-required: true
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ProductInput'}
      responses:
        '201':
          description: The pending product.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Product'}
        default: {$ref: '#/components/responses/Error'}
  /products/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getProduct
      tags: [products]
      summary: Get a public product, or the caller's own in any state
      security: [{}, {bearerAuth: []}]
      responses:
        '200':
          description: The product.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Product'}
        default: {$ref: '#/components/responses/Error'}
    put:
      operationId: updateProduct
      tags: [products]
      summary: Replace the caller's product and return it to review
      x-role: productManager
      x-terms-required: true
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ProductUpdate'}
      responses:
        '200':
          description: The pending product.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Product'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteProduct
      tags: [products]
      summary: Delete the caller's product
      x-role: productManager
      responses:
        '204': {description: Deleted.}
        default: {$ref: '#/components/responses/Error'}
  /products/{id}/close:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: closeProduct
      tags: [products]
      summary: Close the caller's approved product
      x-role: productManager
      responses:
        '200':
          description: The closed product.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Product'}
        default: {$ref: '#/components/responses/Error'}
  /products/{id}/reopen:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: reopenProduct
      tags: [products]
      summary: Republish the caller's closed product without review
      x-role: productManager
      x-terms-required: true
      responses:
        '200':
          description: The approved product.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Product'}
        default: {$ref: '#/components/responses/Error'}
  /me/products:
    get:
      operationId: listMyProducts
      tags: [products]
      summary: List the caller's products in every state, most recently submitted first
      x-role: productManager
      parameters:
        - name: status
          in: query
          description: Taken-down products count as closed.
          schema: {$ref: '#/components/schemas/ContentStatus'}
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of products, with the totals of every status.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/MyProductPage'}
        default: {$ref: '#/components/responses/Error'}
  /me/industry-entries:
    get:
      operationId: listMyIndustryEntries
      tags: [products]
      summary: List the caller's industry entries that can take products, newest first
      x-role: productManager
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of entries.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/IndustryEntryPage'}
        default: {$ref: '#/components/responses/Error'}
  /stores:
    get:
      operationId: listStores
      tags: [stores]
      summary: List public stores, open ones first
      security: [{}, {bearerAuth: []}]
      parameters:
        - name: q
          in: query
          description: Space-separated terms. Each must occur in the store name or in a dish name.
          schema: {type: string, maxLength: 50}
        - name: filter
          in: query
          schema: {$ref: '#/components/schemas/StoreFilter'}
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of stores
          content:
            application/json:
              schema: {$ref: '#/components/schemas/StorePage'}
        default: {$ref: '#/components/responses/Error'}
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
            schema: {$ref: '#/components/schemas/StoreInput'}
      responses:
        '201':
          description: The created store
          content:
            application/json:
              schema: {$ref: '#/components/schemas/StoreDetail'}
        default: {$ref: '#/components/responses/Error'}
  /stores/{id}:
    get:
      operationId: getStore
      tags: [stores]
      summary: Get a store with its menu
      security: [{}, {bearerAuth: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The store
          content:
            application/json:
              schema: {$ref: '#/components/schemas/StoreDetail'}
        default: {$ref: '#/components/responses/Error'}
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
            schema: {$ref: '#/components/schemas/StoreInput'}
      responses:
        '200':
          description: The updated store
          content:
            application/json:
              schema: {$ref: '#/components/schemas/StoreDetail'}
        default: {$ref: '#/components/responses/Error'}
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
            schema: {$ref: '#/components/schemas/StoreOpenInput'}
      responses:
        '200':
          description: The updated store
          content:
            application/json:
              schema: {$ref: '#/components/schemas/StoreDetail'}
        default: {$ref: '#/components/responses/Error'}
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
            schema: {$ref: '#/components/schemas/MenuItemInput'}
      responses:
        '201':
          description: The created item
          content:
            application/json:
              schema: {$ref: '#/components/schemas/MenuItem'}
        default: {$ref: '#/components/responses/Error'}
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
            schema: {$ref: '#/components/schemas/MenuItemInput'}
      responses:
        '200':
          description: The updated item
          content:
            application/json:
              schema: {$ref: '#/components/schemas/MenuItem'}
        default: {$ref: '#/components/responses/Error'}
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
        default: {$ref: '#/components/responses/Error'}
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
            schema: {$ref: '#/components/schemas/MenuItemAvailabilityInput'}
      responses:
        '200':
          description: The updated item
          content:
            application/json:
              schema: {$ref: '#/components/schemas/MenuItem'}
        default: {$ref: '#/components/responses/Error'}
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
              schema: {$ref: '#/components/schemas/MyStore'}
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
    CourierImportDatum:
      name: datum
      in: query
      description: The coordinate system of the file. The default is wgs84.
      schema: {$ref: '#/components/schemas/CourierFileDatum'}
    CourierImportEncoding:
      name: encoding
      in: query
      description: The character encoding of the file. The default is utf8.
      schema: {$ref: '#/components/schemas/CourierFileEncoding'}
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
    SignInCodeRequest:
      type: object
      required: [phone]
      properties:
        phone: {type: string, maxLength: 40}
    CodeDelivery:
      type: object
      required: [resendAfterSeconds, expiresInSeconds]
      properties:
        resendAfterSeconds: {type: integer}
        expiresInSeconds: {type: integer}
    SignInRequest:
      type: object
      required: [phone, code]
      properties:
        phone: {type: string, maxLength: 40}
        code: {type: string, maxLength: 20}
    SignInResult:
      type: object
      required: [token, user, restored]
      properties:
        token: {type: string}
        user: {$ref: '#/components/schemas/Account'}
        restored: {type: boolean, description: True when this sign-in cancelled a deletion request.}
    Account:
      type: object
      required: [id, phone, nickname, roles, blockedUserIds, createdAt]
      properties:
        id: {type: string, format: uuid}
        phone: {type: string}
        nickname: {type: string}
        avatarUrl: {type: string}
        roles:
          type: array
          items: {$ref: '#/components/schemas/Role'}
        termsAcceptedAt: {type: string, format: date-time}
        termsVersion: {type: string, description: The version last accepted; it may be older than the current one.}
        aiConsentAt: {type: string, format: date-time}
        suspendedAt: {type: string, format: date-time}
        suspensionReason: {type: string}
        blockedUserIds:
          type: array
          items: {type: string, format: uuid}
        profileChange: {$ref: '#/components/schemas/ProfileChange'}
        createdAt: {type: string, format: date-time}
    ProfileChange:
      type: object
      description: A nickname and avatar that are pending or were rejected.
      required: [id, nickname, status, contentVersion, submittedAt]
      properties:
        id: {type: string, format: uuid}
        nickname: {type: string}
        avatarUrl: {type: string}
        status: {$ref: '#/components/schemas/ContentStatus'}
        rejectReason: {type: string}
        contentVersion: {type: integer}
        submittedAt: {type: string, format: date-time}
    ProfileRequest:
      type: object
      required: [nickname]
      properties:
        nickname: {type: string, description: 2 to 20 characters.}
        avatarUrl: {type: string, description: Omit for no avatar.}
    TermsAcceptanceRequest:
      type: object
      required: [termsVersion]
      properties:
        termsVersion: {type: string, maxLength: 40}
    Terms:
      type: object
      required: [version, effectiveDate, translations]
      properties:
        version: {type: string}
        effectiveDate: {type: string, example: '2027-01-10'}
        translations:
          type: object
          required: [zh-CN, en]
          properties:
            zh-CN: {$ref: '#/components/schemas/TermsTranslation'}
            en: {$ref: '#/components/schemas/TermsTranslation'}
    TermsTranslation:
      type: object
      required: [changeSummary, agreement, privacyPolicy]
      properties:
        changeSummary: {type: string}
        agreement: {$ref: '#/components/schemas/LegalDocument'}
        privacyPolicy: {$ref: '#/components/schemas/LegalDocument'}
    LegalDocument:
      type: object
      required: [title, sections]
      properties:
        title: {type: string}
        sections:
          type: array
          items: {$ref: '#/components/schemas/LegalSection'}
    LegalSection:
      type: object
      required: [heading, paragraphs]
      properties:
        heading: {type: string}
        paragraphs:
          type: array
          items: {type: string}
    BlockedUser:
      type: object
      required: [user, blockedAt]
      properties:
        user: {$ref: '#/components/schemas/PublicUser'}
        blockedAt: {type: string, format: date-time}
    BlockedUserPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/BlockedUser'}
        nextCursor: {type: string, nullable: true}
    SignOutResult:
      type: object
      required: [endedSessionCount]
      properties:
        endedSessionCount: {type: integer}
    PhoneChangeCodeRequest:
      type: object
      required: [newPhone]
      properties:
        newPhone: {type: string, maxLength: 40}
    PhoneChangeRequest:
      type: object
      required: [newPhone, currentPhoneCode, newPhoneCode]
      properties:
        newPhone: {type: string, maxLength: 40}
        currentPhoneCode: {type: string, maxLength: 20}
        newPhoneCode: {type: string, maxLength: 20}
    AccountExport:
      type: object
      required: [exportedAt, sections]
      properties:
        exportedAt: {type: string, format: date-time}
        sections:
          type: object
          description: Rows by section name, such as `account`, `listings` and `orders`.
          additionalProperties:
            type: array
            items: {type: object, additionalProperties: true}
    DeletionPreview:
      type: object
      required: [gracePeriodDays, openOrders]
      properties:
        gracePeriodDays: {type: integer}
        openOrders:
          type: array
          items: {$ref: '#/components/schemas/DeletionOpenOrder'}
    DeletionOpenOrder:
      type: object
      required: [id, storeName, totalFen, party, effect, createdAt]
      properties:
        id: {type: string, format: uuid}
        storeName: {type: string}
        totalFen: {$ref: '#/components/schemas/Fen'}
        party: {$ref: '#/components/schemas/DeletionOrderParty'}
        effect: {$ref: '#/components/schemas/DeletionOrderEffect'}
        createdAt: {type: string, format: date-time}
    DeletionOrderParty:
      type: string
      description: The account's part in the order.
      enum: [customer, merchant, rider]
    DeletionOrderEffect:
      type: string
      description: >-
        `cancel` cancels the order and refunds any payment, `returnToStore` unassigns the rider, and `proceed` leaves an order that the store has already accepted.
      enum: [cancel, returnToStore, proceed]
    DeletionSchedule:
      type: object
      required: [purgeAt]
      properties:
        purgeAt: {type: string, format: date-time}
    AddressInput:
      type: object
      required: [contactName, phone, detail]
      properties:
        contactName: {type: string, description: 1 to 20 characters}
        phone: {type: string, description: Mobile number}
        detail: {type: string, description: 2 to 100 characters}
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
    Address:
      type: object
      required: [id, userId, contactName, phone, detail]
      properties:
        id: {type: string, format: uuid}
        userId: {type: string, format: uuid}
        contactName: {type: string}
        phone: {type: string}
        detail: {type: string}
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
    AddressList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Address'}
        nextCursor: {type: string, nullable: true}
    AiStatus:
      type: object
      required: [providerName, hasConsent, supportsVoice, dailyLimit, remainingRequests, remainingTranscriptions, resetsAt]
      properties:
        providerName: {type: string}
        hasConsent: {type: boolean, description: False when the consent was given for another provider.}
        supportsVoice: {type: boolean}
        dailyLimit: {type: integer}
        remainingRequests: {type: integer}
        remainingTranscriptions: {type: integer}
        resetsAt: {type: string, format: date-time}
    AiTextRequest:
      type: object
      required: [text]
      properties:
        text: {type: string, description: 1 to 1000 characters.}
    AiText:
      type: object
      required: [text]
      properties:
        text: {type: string}
    AiChatReply:
      type: object
      required: [text, messages]
      properties:
        text: {type: string}
        messages:
          type: array
          description: The two rows added to the history, newest first.
          items: {$ref: '#/components/schemas/AiMessage'}
    AiMessageRole:
      type: string
      enum: [user, assistant]
    AiMessage:
      type: object
      required: [id, role, text, createdAt]
      properties:
        id: {type: string, format: uuid}
        role: {$ref: '#/components/schemas/AiMessageRole'}
        text: {type: string}
        createdAt: {type: string, format: date-time}
    AiMessagePage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/AiMessage'}
        nextCursor: {type: string, nullable: true}
    CourierPointType:
      type: string
      enum: [express, freight, pickup]
    CourierFileDatum:
      type: string
      enum: [wgs84, gcj02, bd09]
    CourierFileEncoding:
      type: string
      enum: [utf8, gb18030]
    CourierPoint:
      type: object
      required: [id, name, type, hoursText, phone, addressText, lat, lng]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
        type: {$ref: '#/components/schemas/CourierPointType'}
        hoursText: {type: string, description: Empty when unknown.}
        phone: {type: string, description: Empty when unknown.}
        addressText: {type: string}
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
    CourierPointList:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/CourierPoint'}}
        nextCursor: {type: string, nullable: true}
    CourierPointInput:
      type: object
      required: [name, type, addressText, lat, lng]
      properties:
        name: {type: string, description: 1 to 40 code points after trimming.}
        type: {$ref: '#/components/schemas/CourierPointType'}
        hoursText: {type: string, description: At most 60 code points after trimming.}
        phone: {type: string, description: 'A mobile, landline or service number, or empty.'}
        addressText: {type: string, description: 1 to 120 code points after trimming.}
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
    CourierImportFile:
      type: object
      required: [file]
      properties:
        file: {type: string, format: binary, description: 'CSV of at most 5,000 rows and 4 MB.'}
    CourierImportAction:
      type: string
      enum: [create, update, unchanged]
    CourierImportRow:
      type: object
      required: [rowNumber, action, point]
      properties:
        rowNumber: {type: integer, description: The row number that a spreadsheet shows.}
        action: {$ref: '#/components/schemas/CourierImportAction'}
        point: {$ref: '#/components/schemas/CourierPointInput'}
    CourierImportRowError:
      type: object
      required: [rowNumber, message]
      properties:
        rowNumber: {type: integer}
        message: {type: string}
    CourierImportReport:
      type: object
      required: [createCount, updateCount, unchangedCount, invalidCount, rows, errors]
      properties:
        createCount: {type: integer}
        updateCount: {type: integer}
        unchangedCount: {type: integer, description: Rows equal to an existing point or to an earlier row.}
        invalidCount: {type: integer}
        rows:
          type: array
          description: The first 20 valid rows, with WGS-84 coordinates.
          items: {$ref: '#/components/schemas/CourierImportRow'}
        errors:
          type: array
          description: The first 100 errors.
          items: {$ref: '#/components/schemas/CourierImportRowError'}
    ListingCategory:
      type: string
      enum: [hire, seekJob, sell, wantBuy, propertyOffer, propertyWant, service, cooperation, processing, surplus, kidswear]
    PriceUnit:
      type: string
      enum: [total, hour, day, month, year, piece]
    PropertyDeal:
      type: string
      enum: [rent, sale]
    ListingInput:
      type: object
      required: [category, title, description, contactPhone]
      properties:
        category: {$ref: '#/components/schemas/ListingCategory'}
        title: {type: string, description: 4 to 40 characters after trimming.}
        description: {type: string, description: 10 to 2000 characters after trimming.}
        contactPhone: {type: string, description: A mainland mobile number.}
        priceFen: {$ref: '#/components/schemas/Fen'}
        priceMaxFen: {$ref: '#/components/schemas/Fen'}
        priceUnit: {$ref: '#/components/schemas/PriceUnit'}
        propertyDeal: {$ref: '#/components/schemas/PropertyDeal'}
        imageUrls: {$ref: '#/components/schemas/ImageUrls'}
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
        areaName: {type: string, description: One of the areas in GET /config.}
      description: >-
        priceMaxFen needs priceFen and is not below it. priceUnit defaults to total and is dropped without a price. propertyDeal belongs to the two property categories and defaults to rent for propertyOffer. The first image is the cover.
    ListingUpdate:
      allOf:
        - $ref: '#/components/schemas/ListingInput'
        - type: object
          required: [contentVersion]
          properties:
            contentVersion: {type: integer, minimum: 1, maximum: 2147483647, description: The version that was edited.}
    Listing:
      type: object
      required:
        - id
        - ownerId
        - owner
        - category
        - title
        - description
        - contactPhone
        - isPhoneMasked
        - imageUrls
        - status
        - contentVersion
        - isFavorite
        - productCount
        - submittedAt
        - createdAt
        - updatedAt
      properties:
        id: {type: string, format: uuid}
        ownerId: {type: string, format: uuid}
        owner: {$ref: '#/components/schemas/PublicUser'}
        category: {$ref: '#/components/schemas/ListingCategory'}
        title: {type: string}
        description: {type: string}
        contactPhone: {type: string}
        isPhoneMasked: {type: boolean, description: True when a guest views a seekJob listing.}
        priceFen: {$ref: '#/components/schemas/Fen'}
        priceMaxFen: {$ref: '#/components/schemas/Fen'}
        priceUnit: {$ref: '#/components/schemas/PriceUnit'}
        propertyDeal: {$ref: '#/components/schemas/PropertyDeal'}
        imageUrls: {$ref: '#/components/schemas/ImageUrls'}
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
        areaName: {type: string}
        status: {$ref: '#/components/schemas/ContentStatus'}
        rejectReason: {type: string}
        contentVersion: {type: integer}
        isFavorite: {type: boolean}
        productCount: {type: integer, description: The number of approved products of an industry entry.}
        submittedAt: {type: string, format: date-time}
        publishedAt: {type: string, format: date-time, description: 'The first approval, or the last renewal that moved it up.'}
        expiresAt: {type: string, format: date-time}
        takenDownAt: {type: string, format: date-time}
        createdAt: {type: string, format: date-time}
        updatedAt: {type: string, format: date-time}
    ListingSummary:
      type: object
      description: What a card shows. It never carries the contact phone.
      required: [id, ownerId, category, title, excerpt, publishedAt]
      properties:
        id: {type: string, format: uuid}
        ownerId: {type: string, format: uuid}
        category: {$ref: '#/components/schemas/ListingCategory'}
        title: {type: string}
        excerpt: {type: string, description: 'One line of the description; in a search, the part that matches.'}
        coverUrl: {type: string, description: The first image.}
        priceFen: {$ref: '#/components/schemas/Fen'}
        priceMaxFen: {$ref: '#/components/schemas/Fen'}
        priceUnit: {$ref: '#/components/schemas/PriceUnit'}
        propertyDeal: {$ref: '#/components/schemas/PropertyDeal'}
        areaName: {type: string}
        publishedAt: {type: string, format: date-time}
    ListingPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/ListingSummary'}}
        nextCursor: {type: string, nullable: true}
    StatusCounts:
      type: object
      required: [pending, approved, rejected, closed]
      properties:
        pending: {type: integer}
        approved: {type: integer}
        rejected: {type: integer}
        closed: {type: integer}
    MyListingPage:
      type: object
      required: [items, nextCursor, counts]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Listing'}}
        nextCursor: {type: string, nullable: true}
        counts: {$ref: '#/components/schemas/StatusCounts'}
    Favorite:
      type: object
      description: listing is absent when the saved listing is no longer available.
      required: [listingId, savedAt]
      properties:
        listingId: {type: string, format: uuid}
        savedAt: {type: string, format: date-time}
        listing: {$ref: '#/components/schemas/ListingSummary'}
        closedTitle: {type: string, description: The title of a saved listing that has closed or expired.}
    FavoritePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Favorite'}}
        nextCursor: {type: string, nullable: true}
    MediaSize:
      type: string
      enum: [thumbnail]
    UploadedMedia:
      type: object
      required: [url, width, height]
      properties:
        url: {type: string, description: 'The path `/media/{id}`, relative to the API.'}
        width: {type: integer}
        height: {type: integer}
    ModerationTargetType:
      type: string
      enum: [listing, news, comment, product, profile, store, user]
    ReviewTargetType:
      type: string
      description: Content that is reviewed before publication.
      enum: [listing, news, comment, product, profile]
    TakedownTargetType:
      type: string
      enum: [listing, news, comment, product, store]
    ReportTargetType:
      type: string
      enum: [listing, news, comment, product, store, user]
    ContentSnapshot:
      type: object
      description: The published fields of any target, in one shape.
      required: [imageUrls]
      properties:
        title: {type: string, description: 'A title, product name, store name or nickname.'}
        text: {type: string}
        imageUrls: {type: array, items: {type: string}}
        category: {$ref: '#/components/schemas/ListingCategory'}
        propertyDeal: {$ref: '#/components/schemas/PropertyDeal'}
        priceFen: {$ref: '#/components/schemas/Fen'}
        priceMaxFen: {$ref: '#/components/schemas/Fen'}
        priceUnit: {$ref: '#/components/schemas/PriceUnit'}
        contactPhone: {type: string}
        areaName: {type: string, description: 'The area of a listing or the address of a store.'}
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
    ModerationTarget:
      type: object
      required: [targetType, targetId, ownerId, status, contentVersion, content, submittedAt]
      properties:
        targetType: {$ref: '#/components/schemas/ModerationTargetType'}
        targetId: {type: string, format: uuid}
        ownerId: {type: string, format: uuid}
        status: {$ref: '#/components/schemas/ContentStatus'}
        contentVersion: {type: integer}
        content: {$ref: '#/components/schemas/ContentSnapshot'}
        submittedAt: {type: string, format: date-time}
        publishedAt: {type: string, format: date-time}
        takenDownAt: {type: string, format: date-time}
    ModerationTargetPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/ModerationTarget'}}
        nextCursor: {type: string, nullable: true}
    ModerationRecord:
      type: object
      description: The decisions on the content of one user.
      required: [approvedCount, rejectedCount, takedownCount]
      properties:
        approvedCount: {type: integer}
        rejectedCount: {type: integer}
        takedownCount: {type: integer, description: 'Takedowns that were not reversed.'}
    ManagedUser:
      type: object
      description: A user as moderators see them.
      required: [id, nickname, phone, roles, createdAt, record]
      properties:
        id: {type: string, format: uuid}
        nickname: {type: string}
        avatarUrl: {type: string}
        phone: {type: string}
        roles: {type: array, items: {$ref: '#/components/schemas/Role'}}
        createdAt: {type: string, format: date-time}
        suspendedAt: {type: string, format: date-time}
        deletionRequestedAt: {type: string, format: date-time}
        record: {$ref: '#/components/schemas/ModerationRecord'}
    ManagedUserPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/ManagedUser'}}
        nextCursor: {type: string, nullable: true}
    RiskFlags:
      type: object
      required: [keywordMatches, hasDuplicateText, hasSharedPhone]
      properties:
        keywordMatches: {type: array, description: 'The passages that match a risk keyword, as the author wrote them.', items: {type: string}}
        hasDuplicateText: {type: boolean}
        hasSharedPhone: {type: boolean}
    ModerationQueueItem:
      type: object
      description: A pending version. `approvedContent` is the last approved version, if there is one.
      required: [targetType, targetId, contentVersion, submittedAt, content, author, flags, canDecide]
      properties:
        targetType: {$ref: '#/components/schemas/ReviewTargetType'}
        targetId: {type: string, format: uuid}
        contentVersion: {type: integer}
        submittedAt: {type: string, format: date-time}
        content: {$ref: '#/components/schemas/ContentSnapshot'}
        approvedContent: {$ref: '#/components/schemas/ContentSnapshot'}
        parentExcerpt: {type: string, description: 'The post of a comment or the industry entry of a product.'}
        author: {$ref: '#/components/schemas/ManagedUser'}
        flags: {$ref: '#/components/schemas/RiskFlags'}
        canDecide: {type: boolean, description: 'False for the content of the caller while another moderator exists.'}
    ModerationCounts:
      type: object
      description: Pending content per type, and targets with an open report.
      required: [listing, news, comment, product, profile, reportedTargets]
      properties:
        listing: {type: integer}
        news: {type: integer}
        comment: {type: integer}
        product: {type: integer}
        profile: {type: integer}
        reportedTargets: {type: integer}
    ModerationQueuePage:
      type: object
      required: [items, nextCursor, counts]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/ModerationQueueItem'}}
        nextCursor: {type: string, nullable: true}
        counts: {$ref: '#/components/schemas/ModerationCounts'}
    ModerationDecision:
      type: string
      enum: [approve, reject]
    ModerationDecisionRequest:
      type: object
      required: [targetType, targetId, contentVersion, decision]
      properties:
        targetType: {$ref: '#/components/schemas/ReviewTargetType'}
        targetId: {type: string, format: uuid}
        contentVersion: {type: integer}
        decision: {$ref: '#/components/schemas/ModerationDecision'}
        reason: {type: string, description: '1 to 200 characters; required for a rejection.'}
    CommentVersion:
      type: object
      required: [targetId, contentVersion]
      properties:
        targetId: {type: string, format: uuid}
        contentVersion: {type: integer}
    CommentApprovalRequest:
      type: object
      required: [items]
      properties:
        items: {type: array, minItems: 1, maxItems: 50, items: {$ref: '#/components/schemas/CommentVersion'}}
    CommentApprovalResult:
      type: object
      description: A comment is skipped when a single decision on it would be refused.
      required: [approvedIds, skippedIds]
      properties:
        approvedIds: {type: array, items: {type: string, format: uuid}}
        skippedIds: {type: array, items: {type: string, format: uuid}}
    ModerationReasonRequest:
      type: object
      required: [reason]
      properties:
        reason: {type: string, description: '1 to 200 characters.'}
    TakedownRequest:
      type: object
      required: [targetType, targetId, reason]
      properties:
        targetType: {$ref: '#/components/schemas/TakedownTargetType'}
        targetId: {type: string, format: uuid}
        reason: {type: string, description: '1 to 200 characters.'}
    ReportRequest:
      type: object
      required: [targetType, targetId, reason]
      properties:
        targetType: {$ref: '#/components/schemas/ReportTargetType'}
        targetId: {type: string, format: uuid}
        reason: {type: string, description: '1 to 200 characters.'}
    ReportState:
      type: string
      enum: [open, resolved]
    Report:
      type: object
      required: [id, reporterId, targetType, targetId, reason, state, createdAt]
      properties:
        id: {type: string, format: uuid}
        reporterId: {type: string, format: uuid}
        targetType: {$ref: '#/components/schemas/ReportTargetType'}
        targetId: {type: string, format: uuid}
        reason: {type: string}
        state: {$ref: '#/components/schemas/ReportState'}
        createdAt: {type: string, format: date-time}
    ReportSummary:
      type: object
      required: [id, reporterNickname, reason, createdAt]
      properties:
        id: {type: string, format: uuid}
        reporterNickname: {type: string, description: Empty in a report about the caller.}
        reason: {type: string}
        createdAt: {type: string, format: date-time}
    ReportGroup:
      type: object
      description: The open reports of one target. `reportedContent` is the snapshot of the oldest; `currentContent` is absent once the target is deleted.
      required: [targetType, targetId, reportCount, firstReportedAt, reports, canDecide]
      properties:
        targetType: {$ref: '#/components/schemas/ReportTargetType'}
        targetId: {type: string, format: uuid}
        reportCount: {type: integer}
        firstReportedAt: {type: string, format: date-time}
        reports: {type: array, description: 'The 20 oldest open reports.', items: {$ref: '#/components/schemas/ReportSummary'}}
        reportedContent: {$ref: '#/components/schemas/ContentSnapshot'}
        currentContent: {$ref: '#/components/schemas/ContentSnapshot'}
        owner: {$ref: '#/components/schemas/ManagedUser'}
        canDecide: {type: boolean}
    ReportGroupPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/ReportGroup'}}
        nextCursor: {type: string, nullable: true}
    ReportResolution:
      type: string
      description: The value `takeDown` applies to content and stores, `resetProfile` to users, and `suspend` to the owner of any target.
      enum: [dismiss, takeDown, resetProfile, suspend]
    ReportResolutionRequest:
      type: object
      required: [targetType, targetId, resolution]
      properties:
        targetType: {$ref: '#/components/schemas/ReportTargetType'}
        targetId: {type: string, format: uuid}
        resolution: {$ref: '#/components/schemas/ReportResolution'}
        reason: {type: string, description: '1 to 200 characters; required except for a dismissal.'}
        reportCount: {type: integer, description: 'The number of reports that the moderator saw; any other number is 409.'}
    RiskKeywordRequest:
      type: object
      required: [keyword]
      properties:
        keyword: {type: string, description: '2 to 20 characters.'}
    RiskKeyword:
      type: object
      required: [id, keyword]
      properties:
        id: {type: string, format: uuid}
        keyword: {type: string}
    RiskKeywordList:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/RiskKeyword'}}
    AuditAction:
      type: string
      enum:
        - approve
        - reject
        - takeDown
        - restore
        - dismissReports
        - suspend
        - liftSuspension
        - resetProfile
        - grantRole
        - revokeRole
        - addKeyword
        - removeKeyword
        - cancelOrder
        - dismissOrderCase
        - approveAfterSale
        - denyAfterSale
        - settleRefund
        - createCourierPoint
        - updateCourierPoint
        - deleteCourierPoint
        - importCourierPoints
    AuditEntry:
      type: object
      description: The `moderator` is absent for the command line and for a purged account.
      required: [id, action, summary, createdAt]
      properties:
        id: {type: string, format: uuid}
        action: {$ref: '#/components/schemas/AuditAction'}
        moderator: {$ref: '#/components/schemas/PublicUser'}
        subject: {$ref: '#/components/schemas/PublicUser'}
        targetType: {type: string}
        targetId: {type: string, format: uuid}
        summary: {type: string, description: 'An excerpt of the target, a role or a keyword.'}
        reason: {type: string}
        createdAt: {type: string, format: date-time}
    AuditEntryPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/AuditEntry'}}
        nextCursor: {type: string, nullable: true}
    NewsPost:
      type: object
      required: [id, authorId, author, text, imageUrls, likeCount, liked, commentCount, status, contentVersion, takenDown, createdAt]
      properties:
        id: {type: string, format: uuid}
        authorId: {type: string, format: uuid}
        author: {$ref: '#/components/schemas/PublicUser'}
        text: {type: string}
        imageUrls: {$ref: '#/components/schemas/ImageUrls'}
        likeCount: {type: integer}
        liked: {type: boolean, description: Whether the caller likes the post.}
        commentCount: {type: integer, description: The approved comments that the caller can see.}
        status: {$ref: '#/components/schemas/ContentStatus'}
        contentVersion: {type: integer}
        rejectReason: {type: string}
        takenDown: {type: boolean}
        createdAt: {type: string, format: date-time}
        publishedAt: {type: string, format: date-time, description: The first approval.}
    NewsPostPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/NewsPost'}}
        nextCursor: {type: string, nullable: true}
    NewsPostInput:
      type: object
      required: [text]
      properties:
        text: {type: string, description: 1 to 2000 code points after trimming.}
        imageUrls: {$ref: '#/components/schemas/ImageUrls'}
    NewsPostUpdate:
      type: object
      required: [text, contentVersion]
      properties:
        text: {type: string, description: 1 to 2000 code points after trimming.}
        imageUrls: {$ref: '#/components/schemas/ImageUrls'}
        contentVersion: {type: integer, format: int32, description: The version that the edit is based on.}
    LikeState:
      type: object
      required: [liked, likeCount]
      properties:
        liked: {type: boolean}
        likeCount: {type: integer}
    Comment:
      type: object
      required: [id, postId, authorId, author, text, status, contentVersion, takenDown, createdAt]
      properties:
        id: {type: string, format: uuid}
        postId: {type: string, format: uuid}
        authorId: {type: string, format: uuid}
        author: {$ref: '#/components/schemas/PublicUser'}
        text: {type: string}
        status: {$ref: '#/components/schemas/ContentStatus'}
        contentVersion: {type: integer}
        rejectReason: {type: string}
        takenDown: {type: boolean}
        createdAt: {type: string, format: date-time}
    CommentPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Comment'}}
        nextCursor: {type: string, nullable: true}
    CommentInput:
      type: object
      required: [text]
      properties:
        text: {type: string, description: 1 to 500 code points after trimming.}
    CommentUpdate:
      type: object
      required: [text, contentVersion]
      properties:
        text: {type: string, description: 1 to 500 code points after trimming.}
        contentVersion: {type: integer, format: int32, description: The version that the edit is based on.}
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
        itemId: {type: string, format: uuid}
        qty: {type: integer, description: 1 to 99}
    OrderInput:
      type: object
      required: [storeId, items, mode, payMethod]
      properties:
        storeId: {type: string, format: uuid}
        items:
          type: array
          description: 1 to 50 lines; lines with the same itemId are merged
          items: {$ref: '#/components/schemas/OrderItemInput'}
        mode: {$ref: '#/components/schemas/OrderMode'}
        addressId: {type: string, format: uuid, description: Required to place a delivery order; ignored for pickup}
        payMethod: {$ref: '#/components/schemas/PayMethod'}
        expectedTotalFen: {$ref: '#/components/schemas/Fen'}
        note: {type: string, description: At most 100 characters}
    OrderItem:
      type: object
      required: [itemId, name, priceFen, qty]
      properties:
        itemId: {type: string, format: uuid}
        name: {type: string}
        priceFen: {$ref: '#/components/schemas/Fen'}
        qty: {type: integer}
    UnavailableOrderItem:
      type: object
      required: [itemId]
      properties:
        itemId: {type: string, format: uuid}
        name: {type: string, description: Omitted if the item was deleted from the menu}
    OrderBlockerCode:
      type: string
      enum: [store_closed, item_unavailable, mode_unsupported, below_minimum, address_required, outside_delivery_radius, online_payment_unavailable]
    OrderBlocker:
      type: object
      required: [code, message]
      properties:
        code: {$ref: '#/components/schemas/OrderBlockerCode'}
        message: {type: string, description: User text in the request's language}
    OrderQuote:
      type: object
      required: [items, unavailableItems, itemsFen, packagingFen, deliveryFen, totalFen, minOrderFen, blockers]
      properties:
        items:
          type: array
          description: The available items at their current prices; only these are counted
          items: {$ref: '#/components/schemas/OrderItem'}
        unavailableItems:
          type: array
          items: {$ref: '#/components/schemas/UnavailableOrderItem'}
        itemsFen: {$ref: '#/components/schemas/Fen'}
        packagingFen: {$ref: '#/components/schemas/Fen'}
        deliveryFen: {$ref: '#/components/schemas/Fen'}
        totalFen: {$ref: '#/components/schemas/Fen'}
        minOrderFen: {$ref: '#/components/schemas/Fen'}
        blockers:
          type: array
          description: Why the order cannot be placed, most important first; empty if it can
          items: {$ref: '#/components/schemas/OrderBlocker'}
    OrderStatusInput:
      type: object
      required: [status]
      properties:
        status: {$ref: '#/components/schemas/OrderStatus'}
        reason: {type: string, description: At most 200 characters; required when the store or a moderator cancels}
    OrderStore:
      type: object
      description: The name is a snapshot; the other fields are current, and omitted once the store is deleted
      required: [name]
      properties:
        name: {type: string}
        imageUrl: {type: string}
        phone: {type: string}
        addressText: {type: string}
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
    OrderContact:
      type: object
      required: [name]
      properties:
        name: {type: string}
        phone: {type: string}
    OrderAddress:
      type: object
      required: [contactName, phone, detail]
      properties:
        contactName: {type: string}
        phone: {type: string}
        detail: {type: string}
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
    OrderStatusTimes:
      type: object
      required: [pending]
      properties:
        pending: {type: string, format: date-time}
        accepted: {type: string, format: date-time}
        ready: {type: string, format: date-time}
        delivering: {type: string, format: date-time}
        completed: {type: string, format: date-time}
        cancelled: {type: string, format: date-time}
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
        id: {type: string, format: uuid}
        amountFen: {$ref: '#/components/schemas/Fen'}
        cause: {$ref: '#/components/schemas/RefundCause'}
        state: {$ref: '#/components/schemas/RefundState'}
        failing: {type: boolean, description: The refund is pending and has been passed to the moderators}
        lastError: {type: string, description: Moderators only}
        createdAt: {type: string, format: date-time}
        completedAt: {type: string, format: date-time}
    RefundSettlementInput:
      type: object
      required: [reason]
      properties:
        reason: {type: string, description: How the customer was paid; 1 to 200 characters}
    AfterSaleState:
      type: string
      enum: [open, approved, denied, escalated]
    AfterSaleInput:
      type: object
      required: [reason]
      properties:
        reason: {type: string, description: 2 to 500 characters}
        imageUrls:
          type: array
          description: At most 6
          items: {type: string}
    AfterSaleDecision:
      type: string
      enum: [approve, deny]
    AfterSaleDecisionInput:
      type: object
      required: [decision]
      properties:
        decision: {$ref: '#/components/schemas/AfterSaleDecision'}
        refundFen: {$ref: '#/components/schemas/Fen'}
        reason: {type: string, description: At most 200 characters; required to deny}
      description: An approval without refundFen refunds the order's total.
    AfterSale:
      type: object
      required: [id, orderId, reason, imageUrls, state, createdAt, responseDeadline]
      properties:
        id: {type: string, format: uuid}
        orderId: {type: string, format: uuid}
        reason: {type: string}
        imageUrls:
          type: array
          items: {type: string}
        state: {$ref: '#/components/schemas/AfterSaleState'}
        refundFen: {$ref: '#/components/schemas/Fen'}
        storeReason: {type: string}
        moderatorReason: {type: string}
        createdAt: {type: string, format: date-time}
        responseDeadline: {type: string, format: date-time, description: From this time an open case can be escalated}
        escalatedAt: {type: string, format: date-time, description: 'If set, an approved or denied state is the final decision of a moderator'}
        decidedAt: {type: string, format: date-time}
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
        id: {type: string, format: uuid}
        userId: {type: string, format: uuid}
        storeId: {type: string, format: uuid, description: Omitted once the store is deleted}
        store: {$ref: '#/components/schemas/OrderStore'}
        items:
          type: array
          items: {$ref: '#/components/schemas/OrderItem'}
        mode: {$ref: '#/components/schemas/OrderMode'}
        customer: {$ref: '#/components/schemas/OrderContact'}
        addressSnapshot: {$ref: '#/components/schemas/OrderAddress'}
        distanceMeters: {type: integer, description: 'From store to address, rounded to 100; omitted if either has no pin'}
        note: {type: string}
        itemsFen: {$ref: '#/components/schemas/Fen'}
        packagingFen: {$ref: '#/components/schemas/Fen'}
        deliveryFen: {$ref: '#/components/schemas/Fen'}
        totalFen: {$ref: '#/components/schemas/Fen'}
        refundedFen: {$ref: '#/components/schemas/Fen'}
        payMethod: {$ref: '#/components/schemas/PayMethod'}
        payState: {$ref: '#/components/schemas/PayState'}
        paymentFailed: {type: boolean, description: The order awaits payment and the last attempt failed}
        status: {$ref: '#/components/schemas/OrderStatus'}
        pickupNumber: {type: integer, description: Counts from 1 for each store and day}
        riderId: {type: string, format: uuid, description: The store and the assigned rider only}
        rider: {$ref: '#/components/schemas/OrderContact'}
        selfDelivered: {type: boolean, description: The store delivers without a rider}
        cancelCause: {$ref: '#/components/schemas/OrderCancelCause'}
        cancelReason: {type: string}
        createdAt: {type: string, format: date-time}
        statusTimes: {$ref: '#/components/schemas/OrderStatusTimes'}
        paymentDeadline: {type: string, format: date-time, description: Set while the order awaits online payment}
        acceptanceDeadline: {type: string, format: date-time, description: Set while the order awaits the store}
        escalatableAt: {type: string, format: date-time, description: Set while the order is open and not escalated}
        escalatedAt: {type: string, format: date-time, description: Set while a moderator has the open order}
        afterSaleDeadline: {type: string, format: date-time, description: Set once the order is completed}
        afterSale: {$ref: '#/components/schemas/AfterSale'}
        refunds:
          type: array
          items: {$ref: '#/components/schemas/Refund'}
        actions:
          type: array
          description: What the viewer may do now. A viewer who is several parties gets the actions of each.
          items: {$ref: '#/components/schemas/OrderAction'}
    OrderPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Order'}
        nextCursor: {type: string, nullable: true}
    OrderPayment:
      type: object
      required: [id, paymentUrl]
      properties:
        id: {type: string, format: uuid}
        paymentUrl: {type: string, description: An absolute URL for the system to open}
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
        name: {type: string, description: The rider's name for the store; the store's name for the rider}
        orderCount: {type: integer}
        amountFen: {type: integer, format: int64}
    MerchantSummary:
      type: object
      description: pendingCount and openAfterSaleCount are current; the rest covers today in the town's time zone
      required: [pendingCount, openAfterSaleCount, completedCount, cancelledCount, salesFen, onlineFen, storeCashFen, refundFen, riderCash]
      properties:
        pendingCount: {type: integer}
        openAfterSaleCount: {type: integer}
        completedCount: {type: integer}
        cancelledCount: {type: integer}
        salesFen: {type: integer, format: int64, description: onlineFen + storeCashFen + the sum of riderCash}
        onlineFen: {type: integer, format: int64}
        storeCashFen: {type: integer, format: int64}
        refundFen: {type: integer, format: int64, description: After-sales refunds approved today}
        riderCash:
          type: array
          items: {$ref: '#/components/schemas/CashTotal'}
    RiderSummary:
      type: object
      required: [completedCount, deliveryFen, storeCash]
      properties:
        completedCount: {type: integer}
        deliveryFen: {type: integer, format: int64, description: The delivery fees of today's completed orders}
        storeCash:
          type: array
          items: {$ref: '#/components/schemas/CashTotal'}
    ProductInput:
      type: object
      description: priceMaxFen needs priceMinFen and is not below it. The first image is the cover.
      required: [listingId, name]
      properties:
        listingId: {type: string, format: uuid, description: A kidswear or processing listing of the caller.}
        name: {type: string, description: 2 to 40 characters after trimming.}
        description: {type: string, description: Up to 2000 characters after trimming.}
        imageUrls: {$ref: '#/components/schemas/ImageUrls'}
        priceMinFen: {$ref: '#/components/schemas/Fen'}
        priceMaxFen: {$ref: '#/components/schemas/Fen'}
    ProductUpdate:
      allOf:
        - $ref: '#/components/schemas/ProductInput'
        - type: object
          required: [contentVersion]
          properties:
            contentVersion: {type: integer, minimum: 1, maximum: 2147483647, description: The version that was edited.}
    IndustryEntry:
      type: object
      description: The storefront of a kidswear or processing listing.
      required: [id, title, isPublic]
      properties:
        id: {type: string, format: uuid}
        title: {type: string}
        coverUrl: {type: string}
        isPublic: {type: boolean, description: 'False while the entry, and with it every product, is hidden.'}
    IndustryEntryPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/IndustryEntry'}}
        nextCursor: {type: string, nullable: true}
    Product:
      type: object
      required: [id, ownerId, owner, listingId, entry, name, description, imageUrls, status, contentVersion, submittedAt, createdAt]
      properties:
        id: {type: string, format: uuid}
        ownerId: {type: string, format: uuid}
        owner: {$ref: '#/components/schemas/PublicUser'}
        listingId: {type: string, format: uuid}
        entry: {$ref: '#/components/schemas/IndustryEntry'}
        name: {type: string}
        description: {type: string}
        imageUrls: {$ref: '#/components/schemas/ImageUrls'}
        priceMinFen: {$ref: '#/components/schemas/Fen'}
        priceMaxFen: {$ref: '#/components/schemas/Fen'}
        status: {$ref: '#/components/schemas/ContentStatus'}
        rejectReason: {type: string}
        contentVersion: {type: integer}
        submittedAt: {type: string, format: date-time}
        takenDownAt: {type: string, format: date-time}
        createdAt: {type: string, format: date-time}
    ProductSummary:
      type: object
      required: [id, name]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
        coverUrl: {type: string}
        priceMinFen: {$ref: '#/components/schemas/Fen'}
        priceMaxFen: {$ref: '#/components/schemas/Fen'}
    ProductPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/ProductSummary'}}
        nextCursor: {type: string, nullable: true}
    MyProductPage:
      type: object
      required: [items, nextCursor, counts]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Product'}}
        nextCursor: {type: string, nullable: true}
        counts: {$ref: '#/components/schemas/StatusCounts'}
    StoreFilter:
      type: string
      enum: [open, delivery, pickup]
    StoreInput:
      type: object
      description: At least one of supportsDelivery and supportsPickup must be true. An omitted optional field is cleared.
      required: [name, hoursText, supportsDelivery, supportsPickup, deliveryFeeFen, packagingFeeFen, minOrderFen]
      properties:
        name: {type: string, description: 2 to 30 characters}
        imageUrl: {type: string}
        licenseImageUrl: {type: string}
        hoursText: {type: string, description: 1 to 40 characters}
        phone: {type: string, description: Mobile or landline number}
        addressText: {type: string, description: At most 100 characters}
        open: {type: boolean, description: 'If omitted, a new store is closed and an existing store keeps its state'}
        supportsDelivery: {type: boolean}
        supportsPickup: {type: boolean}
        deliveryFeeFen: {$ref: '#/components/schemas/Fen'}
        packagingFeeFen: {$ref: '#/components/schemas/Fen'}
        minOrderFen: {$ref: '#/components/schemas/Fen'}
        deliveryRadiusMeters: {type: integer, description: '100 to 50,000; requires lat and lng'}
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
    StoreOpenInput:
      type: object
      required: [open]
      properties:
        open: {type: boolean}
    Store:
      type: object
      required: [id, ownerId, name, hoursText, open, supportsDelivery, supportsPickup, deliveryFeeFen, packagingFeeFen, minOrderFen]
      properties:
        id: {type: string, format: uuid}
        ownerId: {type: string, format: uuid}
        name: {type: string}
        imageUrl: {type: string}
        hoursText: {type: string}
        open: {type: boolean}
        supportsDelivery: {type: boolean}
        supportsPickup: {type: boolean}
        deliveryFeeFen: {$ref: '#/components/schemas/Fen'}
        packagingFeeFen: {$ref: '#/components/schemas/Fen'}
        minOrderFen: {$ref: '#/components/schemas/Fen'}
        lat: {$ref: '#/components/schemas/Latitude'}
        lng: {$ref: '#/components/schemas/Longitude'}
        matchedItemNames:
          type: array
          description: In search results, up to three dish names that contain a search term
          items: {type: string}
    StorePage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Store'}
        nextCursor: {type: string, nullable: true}
    StoreDetail:
      allOf:
        - $ref: '#/components/schemas/Store'
        - type: object
          required: [owner, items]
          properties:
            owner: {$ref: '#/components/schemas/PublicUser'}
            phone: {type: string}
            addressText: {type: string}
            licenseImageUrl: {type: string}
            deliveryRadiusMeters: {type: integer}
            takenDownAt: {type: string, format: date-time, description: Only the owner and moderators see a store that has it}
            items:
              type: array
              description: The whole menu, set meals first, then in order of creation
              items: {$ref: '#/components/schemas/MenuItem'}
    MyStore:
      type: object
      properties:
        store: {$ref: '#/components/schemas/StoreDetail'}
    MenuItemInput:
      type: object
      required: [name, priceFen]
      properties:
        name: {type: string, description: 1 to 30 characters}
        description: {type: string, description: At most 100 characters}
        priceFen: {$ref: '#/components/schemas/Fen'}
        isSetMeal: {type: boolean}
        imageUrl: {type: string}
        available: {type: boolean, description: 'If omitted, a new item is available and an existing item keeps its state'}
    MenuItemAvailabilityInput:
      type: object
      required: [available]
      properties:
        available: {type: boolean}
    MenuItem:
      type: object
      required: [id, storeId, name, priceFen, isSetMeal, available]
      properties:
        id: {type: string, format: uuid}
        storeId: {type: string, format: uuid}
        name: {type: string}
        description: {type: string}
        priceFen: {$ref: '#/components/schemas/Fen'}
        isSetMeal: {type: boolean}
        imageUrl: {type: string}
        available: {type: boolean}
