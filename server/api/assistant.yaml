paths:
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
components:
  schemas:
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
