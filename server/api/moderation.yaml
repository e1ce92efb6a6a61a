paths:
  /moderation/queue:
    get:
      operationId: getModerationQueue
      tags: [moderation]
      summary: List pending content, oldest first
      x-role: moderator
      parameters:
        - name: targetType
          in: query
          schema: { $ref: '#/components/schemas/ReviewTargetType' }
        - name: ownerId
          in: query
          description: Keeps the content of this user. The counts are not filtered.
          schema: { type: string, format: uuid }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of the queue with the current counts
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ModerationQueuePage' }
        default: { $ref: '#/components/responses/Error' }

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
              schema: { $ref: '#/components/schemas/ModerationCounts' }
        default: { $ref: '#/components/responses/Error' }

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
            schema: { $ref: '#/components/schemas/ModerationDecisionRequest' }
      responses:
        '200':
          description: The decided content
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ModerationTarget' }
        default: { $ref: '#/components/responses/Error' }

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
            schema: { $ref: '#/components/schemas/CommentApprovalRequest' }
      responses:
        '200':
          description: The approved and the skipped comments
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CommentApprovalResult' }
        default: { $ref: '#/components/responses/Error' }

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
              schema: { $ref: '#/components/schemas/ModerationTargetPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createTakedown
      tags: [moderation]
      summary: Hide published content or a store
      x-role: moderator
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TakedownRequest' }
      responses:
        '200':
          description: The hidden target
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ModerationTarget' }
        default: { $ref: '#/components/responses/Error' }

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
          schema: { $ref: '#/components/schemas/TakedownTargetType' }
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The restored target
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ModerationTarget' }
        default: { $ref: '#/components/responses/Error' }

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
          schema: { type: string, format: uuid }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of groups
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReportGroupPage' }
        default: { $ref: '#/components/responses/Error' }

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
            schema: { $ref: '#/components/schemas/ReportResolutionRequest' }
      responses:
        '204':
          description: The reports are resolved
        default: { $ref: '#/components/responses/Error' }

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
          schema: { type: string, maxLength: 40 }
        - name: role
          in: query
          schema: { $ref: '#/components/schemas/Role' }
        - name: suspended
          in: query
          schema: { type: boolean }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of users, newest first
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ManagedUserPage' }
        default: { $ref: '#/components/responses/Error' }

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
              schema: { $ref: '#/components/schemas/ManagedUser' }
        default: { $ref: '#/components/responses/Error' }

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
              schema: { $ref: '#/components/schemas/ModerationTargetPage' }
        default: { $ref: '#/components/responses/Error' }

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
          schema: { $ref: '#/components/schemas/Role' }
      responses:
        '200':
          description: The user
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ManagedUser' }
        default: { $ref: '#/components/responses/Error' }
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
          schema: { $ref: '#/components/schemas/Role' }
      responses:
        '200':
          description: The user
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ManagedUser' }
        default: { $ref: '#/components/responses/Error' }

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
            schema: { $ref: '#/components/schemas/ModerationReasonRequest' }
      responses:
        '200':
          description: The user
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ManagedUser' }
        default: { $ref: '#/components/responses/Error' }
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
              schema: { $ref: '#/components/schemas/ManagedUser' }
        default: { $ref: '#/components/responses/Error' }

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
            schema: { $ref: '#/components/schemas/ModerationReasonRequest' }
      responses:
        '200':
          description: The user
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ManagedUser' }
        default: { $ref: '#/components/responses/Error' }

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
              schema: { $ref: '#/components/schemas/RiskKeywordList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createRiskKeyword
      tags: [moderation]
      summary: Add a risk keyword
      x-role: moderator
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RiskKeywordRequest' }
      responses:
        '201':
          description: The keyword
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RiskKeyword' }
        default: { $ref: '#/components/responses/Error' }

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
        default: { $ref: '#/components/responses/Error' }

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
          schema: { type: string, format: uuid }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of entries
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuditEntryPage' }
        default: { $ref: '#/components/responses/Error' }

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
            schema: { $ref: '#/components/schemas/ReportRequest' }
      responses:
        '201':
          description: The report
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Report' }
        default: { $ref: '#/components/responses/Error' }

components:
  schemas:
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
        title: { type: string, description: 'A title, product name, store name or nickname.' }
        text: { type: string }
        imageUrls: { type: array, items: { type: string } }
        category: { $ref: '#/components/schemas/ListingCategory' }
        propertyDeal: { $ref: '#/components/schemas/PropertyDeal' }
        priceFen: { $ref: '#/components/schemas/Fen' }
        priceMaxFen: { $ref: '#/components/schemas/Fen' }
        priceUnit: { $ref: '#/components/schemas/PriceUnit' }
        contactPhone: { type: string }
        areaName: { type: string, description: 'The area of a listing or the address of a store.' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }

    ModerationTarget:
      type: object
      required: [targetType, targetId, ownerId, status, contentVersion, content, submittedAt]
      properties:
        targetType: { $ref: '#/components/schemas/ModerationTargetType' }
        targetId: { type: string, format: uuid }
        ownerId: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/ContentStatus' }
        contentVersion: { type: integer }
        content: { $ref: '#/components/schemas/ContentSnapshot' }
        submittedAt: { type: string, format: date-time }
        publishedAt: { type: string, format: date-time }
        takenDownAt: { type: string, format: date-time }

    ModerationTargetPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ModerationTarget' } }
        nextCursor: { type: string, nullable: true }

    ModerationRecord:
      type: object
      description: The decisions on the content of one user.
      required: [approvedCount, rejectedCount, takedownCount]
      properties:
        approvedCount: { type: integer }
        rejectedCount: { type: integer }
        takedownCount: { type: integer, description: 'Takedowns that were not reversed.' }

    ManagedUser:
      type: object
      description: A user as moderators see them.
      required: [id, nickname, phone, roles, createdAt, record]
      properties:
        id: { type: string, format: uuid }
        nickname: { type: string }
        avatarUrl: { type: string }
        phone: { type: string }
        roles: { type: array, items: { $ref: '#/components/schemas/Role' } }
        createdAt: { type: string, format: date-time }
        suspendedAt: { type: string, format: date-time }
        deletionRequestedAt: { type: string, format: date-time }
        record: { $ref: '#/components/schemas/ModerationRecord' }

    ManagedUserPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ManagedUser' } }
        nextCursor: { type: string, nullable: true }

    RiskFlags:
      type: object
      required: [keywordMatches, hasDuplicateText, hasSharedPhone]
      properties:
        keywordMatches: { type: array, description: 'The passages that match a risk keyword, as the author wrote them.', items: { type: string } }
        hasDuplicateText: { type: boolean }
        hasSharedPhone: { type: boolean }

    ModerationQueueItem:
      type: object
      description: A pending version. `approvedContent` is the last approved version, if there is one.
      required: [targetType, targetId, contentVersion, submittedAt, content, author, flags, canDecide]
      properties:
        targetType: { $ref: '#/components/schemas/ReviewTargetType' }
        targetId: { type: string, format: uuid }
        contentVersion: { type: integer }
        submittedAt: { type: string, format: date-time }
        content: { $ref: '#/components/schemas/ContentSnapshot' }
        approvedContent: { $ref: '#/components/schemas/ContentSnapshot' }
        parentExcerpt: { type: string, description: 'The post of a comment or the industry entry of a product.' }
        author: { $ref: '#/components/schemas/ManagedUser' }
        flags: { $ref: '#/components/schemas/RiskFlags' }
        canDecide: { type: boolean, description: 'False for the content of the caller while another moderator exists.' }

    ModerationCounts:
      type: object
      description: Pending content per type, and targets with an open report.
      required: [listing, news, comment, product, profile, reportedTargets]
      properties:
        listing: { type: integer }
        news: { type: integer }
        comment: { type: integer }
        product: { type: integer }
        profile: { type: integer }
        reportedTargets: { type: integer }

    ModerationQueuePage:
      type: object
      required: [items, nextCursor, counts]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ModerationQueueItem' } }
        nextCursor: { type: string, nullable: true }
        counts: { $ref: '#/components/schemas/ModerationCounts' }

    ModerationDecision:
      type: string
      enum: [approve, reject]

    ModerationDecisionRequest:
      type: object
      required: [targetType, targetId, contentVersion, decision]
      properties:
        targetType: { $ref: '#/components/schemas/ReviewTargetType' }
        targetId: { type: string, format: uuid }
        contentVersion: { type: integer }
        decision: { $ref: '#/components/schemas/ModerationDecision' }
        reason: { type: string, description: '1 to 200 characters; required for a rejection.' }

    CommentVersion:
      type: object
      required: [targetId, contentVersion]
      properties:
        targetId: { type: string, format: uuid }
        contentVersion: { type: integer }

    CommentApprovalRequest:
      type: object
      required: [items]
      properties:
        items: { type: array, minItems: 1, maxItems: 50, items: { $ref: '#/components/schemas/CommentVersion' } }

    CommentApprovalResult:
      type: object
      description: A comment is skipped when a single decision on it would be refused.
      required: [approvedIds, skippedIds]
      properties:
        approvedIds: { type: array, items: { type: string, format: uuid } }
        skippedIds: { type: array, items: { type: string, format: uuid } }

    ModerationReasonRequest:
      type: object
      required: [reason]
      properties:
        reason: { type: string, description: '1 to 200 characters.' }

    TakedownRequest:
      type: object
      required: [targetType, targetId, reason]
      properties:
        targetType: { $ref: '#/components/schemas/TakedownTargetType' }
        targetId: { type: string, format: uuid }
        reason: { type: string, description: '1 to 200 characters.' }

    ReportRequest:
      type: object
      required: [targetType, targetId, reason]
      properties:
        targetType: { $ref: '#/components/schemas/ReportTargetType' }
        targetId: { type: string, format: uuid }
        reason: { type: string, description: '1 to 200 characters.' }

    ReportState:
      type: string
      enum: [open, resolved]

    Report:
      type: object
      required: [id, reporterId, targetType, targetId, reason, state, createdAt]
      properties:
        id: { type: string, format: uuid }
        reporterId: { type: string, format: uuid }
        targetType: { $ref: '#/components/schemas/ReportTargetType' }
        targetId: { type: string, format: uuid }
        reason: { type: string }
        state: { $ref: '#/components/schemas/ReportState' }
        createdAt: { type: string, format: date-time }

    ReportSummary:
      type: object
      required: [id, reporterNickname, reason, createdAt]
      properties:
        id: { type: string, format: uuid }
        reporterNickname: { type: string, description: Empty in a report about the caller. }
        reason: { type: string }
        createdAt: { type: string, format: date-time }

    ReportGroup:
      type: object
      description: The open reports of one target. `reportedContent` is the snapshot of the oldest; `currentContent` is absent once the target is deleted.
      required: [targetType, targetId, reportCount, firstReportedAt, reports, canDecide]
      properties:
        targetType: { $ref: '#/components/schemas/ReportTargetType' }
        targetId: { type: string, format: uuid }
        reportCount: { type: integer }
        firstReportedAt: { type: string, format: date-time }
        reports: { type: array, description: 'The 20 oldest open reports.', items: { $ref: '#/components/schemas/ReportSummary' } }
        reportedContent: { $ref: '#/components/schemas/ContentSnapshot' }
        currentContent: { $ref: '#/components/schemas/ContentSnapshot' }
        owner: { $ref: '#/components/schemas/ManagedUser' }
        canDecide: { type: boolean }

    ReportGroupPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ReportGroup' } }
        nextCursor: { type: string, nullable: true }

    ReportResolution:
      type: string
      description: The value `takeDown` applies to content and stores, `resetProfile` to users, and `suspend` to the owner of any target.
      enum: [dismiss, takeDown, resetProfile, suspend]

    ReportResolutionRequest:
      type: object
      required: [targetType, targetId, resolution]
      properties:
        targetType: { $ref: '#/components/schemas/ReportTargetType' }
        targetId: { type: string, format: uuid }
        resolution: { $ref: '#/components/schemas/ReportResolution' }
        reason: { type: string, description: '1 to 200 characters; required except for a dismissal.' }
        reportCount: { type: integer, description: 'The number of reports that the moderator saw; any other number is 409.' }

    RiskKeywordRequest:
      type: object
      required: [keyword]
      properties:
        keyword: { type: string, description: '2 to 20 characters.' }

    RiskKeyword:
      type: object
      required: [id, keyword]
      properties:
        id: { type: string, format: uuid }
        keyword: { type: string }

    RiskKeywordList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/RiskKeyword' } }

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
        id: { type: string, format: uuid }
        action: { $ref: '#/components/schemas/AuditAction' }
        moderator: { $ref: '#/components/schemas/PublicUser' }
        subject: { $ref: '#/components/schemas/PublicUser' }
        targetType: { type: string }
        targetId: { type: string, format: uuid }
        summary: { type: string, description: 'An excerpt of the target, a role or a keyword.' }
        reason: { type: string }
        createdAt: { type: string, format: date-time }

    AuditEntryPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AuditEntry' } }
        nextCursor: { type: string, nullable: true }
