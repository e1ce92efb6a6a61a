paths:
  /news:
    get:
      operationId: listNewsPosts
      tags: [news]
      summary: List public posts, most recently published first
      security: [{}, { bearerAuth: [] }]
      x-terms-required: true
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of posts
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NewsPostPage' }
        default: { $ref: '#/components/responses/Error' }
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
            schema: { $ref: '#/components/schemas/NewsPostInput' }
      responses:
        '201':
          description: The pending post
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NewsPost' }
        default: { $ref: '#/components/responses/Error' }
  /news/{id}:
    get:
      operationId: getNewsPost
      tags: [news]
      summary: Get a public post, or an own post in any state
      security: [{}, { bearerAuth: [] }]
      x-terms-required: true
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The post
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NewsPost' }
        default: { $ref: '#/components/responses/Error' }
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
            schema: { $ref: '#/components/schemas/NewsPostUpdate' }
      responses:
        '200':
          description: The pending post
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NewsPost' }
        default: { $ref: '#/components/responses/Error' }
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
        default: { $ref: '#/components/responses/Error' }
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
              schema: { $ref: '#/components/schemas/LikeState' }
        default: { $ref: '#/components/responses/Error' }
  /news/{id}/comments:
    get:
      operationId: listComments
      tags: [news]
      summary: List public comments and own comments in any state, newest first
      security: [{}, { bearerAuth: [] }]
      x-terms-required: true
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of comments
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CommentPage' }
        default: { $ref: '#/components/responses/Error' }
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
            schema: { $ref: '#/components/schemas/CommentInput' }
      responses:
        '201':
          description: The pending comment
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Comment' }
        default: { $ref: '#/components/responses/Error' }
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
            schema: { $ref: '#/components/schemas/CommentUpdate' }
      responses:
        '200':
          description: The pending comment
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Comment' }
        default: { $ref: '#/components/responses/Error' }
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
        default: { $ref: '#/components/responses/Error' }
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
              schema: { $ref: '#/components/schemas/NewsPostPage' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    NewsPost:
      type: object
      required:
        [id, authorId, author, text, imageUrls, likeCount, liked, commentCount, status, contentVersion, takenDown, createdAt]
      properties:
        id: { type: string, format: uuid }
        authorId: { type: string, format: uuid }
        author: { $ref: '#/components/schemas/PublicUser' }
        text: { type: string }
        imageUrls: { $ref: '#/components/schemas/ImageUrls' }
        likeCount: { type: integer }
        liked: { type: boolean, description: Whether the caller likes the post. }
        commentCount: { type: integer, description: The approved comments that the caller can see. }
        status: { $ref: '#/components/schemas/ContentStatus' }
        contentVersion: { type: integer }
        rejectReason: { type: string }
        takenDown: { type: boolean }
        createdAt: { type: string, format: date-time }
        publishedAt: { type: string, format: date-time, description: The first approval. }
    NewsPostPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/NewsPost' } }
        nextCursor: { type: string, nullable: true }
    NewsPostInput:
      type: object
      required: [text]
      properties:
        text: { type: string, description: 1 to 2000 code points after trimming. }
        imageUrls: { $ref: '#/components/schemas/ImageUrls' }
    NewsPostUpdate:
      type: object
      required: [text, contentVersion]
      properties:
        text: { type: string, description: 1 to 2000 code points after trimming. }
        imageUrls: { $ref: '#/components/schemas/ImageUrls' }
        contentVersion: { type: integer, format: int32, description: The version that the edit is based on. }
    LikeState:
      type: object
      required: [liked, likeCount]
      properties:
        liked: { type: boolean }
        likeCount: { type: integer }
    Comment:
      type: object
      required: [id, postId, authorId, author, text, status, contentVersion, takenDown, createdAt]
      properties:
        id: { type: string, format: uuid }
        postId: { type: string, format: uuid }
        authorId: { type: string, format: uuid }
        author: { $ref: '#/components/schemas/PublicUser' }
        text: { type: string }
        status: { $ref: '#/components/schemas/ContentStatus' }
        contentVersion: { type: integer }
        rejectReason: { type: string }
        takenDown: { type: boolean }
        createdAt: { type: string, format: date-time }
    CommentPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Comment' } }
        nextCursor: { type: string, nullable: true }
    CommentInput:
      type: object
      required: [text]
      properties:
        text: { type: string, description: 1 to 500 code points after trimming. }
    CommentUpdate:
      type: object
      required: [text, contentVersion]
      properties:
        text: { type: string, description: 1 to 500 code points after trimming. }
        contentVersion: { type: integer, format: int32, description: The version that the edit is based on. }
