paths:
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
components:
  schemas:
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
        `cancel` cancels the order and refunds any payment, `returnToStore` unassigns the rider, and
        `proceed` leaves an order that the store has already accepted.
      enum: [cancel, returnToStore, proceed]
    DeletionSchedule:
      type: object
      required: [purgeAt]
      properties:
        purgeAt: {type: string, format: date-time}
