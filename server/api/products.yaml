paths:
  /listings/{id}/products:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listEntryProducts
      tags: [products]
      summary: List the approved products of an industry entry, newest first
      security: [{}, { bearerAuth: [] }]
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of products.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ProductPage' }
        default: { $ref: '#/components/responses/Error' }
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
            schema: { $ref: '#/components/schemas/ProductInput' }
      responses:
        '201':
          description: The pending product.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Product' }
        default: { $ref: '#/components/responses/Error' }
  /products/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getProduct
      tags: [products]
      summary: Get a public product, or the caller's own in any state
      security: [{}, { bearerAuth: [] }]
      responses:
        '200':
          description: The product.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Product' }
        default: { $ref: '#/components/responses/Error' }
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
            schema: { $ref: '#/components/schemas/ProductUpdate' }
      responses:
        '200':
          description: The pending product.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Product' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteProduct
      tags: [products]
      summary: Delete the caller's product
      x-role: productManager
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Error' }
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
              schema: { $ref: '#/components/schemas/Product' }
        default: { $ref: '#/components/responses/Error' }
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
              schema: { $ref: '#/components/schemas/Product' }
        default: { $ref: '#/components/responses/Error' }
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
          schema: { $ref: '#/components/schemas/ContentStatus' }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of products, with the totals of every status.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MyProductPage' }
        default: { $ref: '#/components/responses/Error' }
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
              schema: { $ref: '#/components/schemas/IndustryEntryPage' }
        default: { $ref: '#/components/responses/Error' }

components:
  schemas:
    ProductInput:
      type: object
      description: priceMaxFen needs priceMinFen and is not below it. The first image is the cover.
      required: [listingId, name]
      properties:
        listingId: { type: string, format: uuid, description: A kidswear or processing listing of the caller. }
        name: { type: string, description: 2 to 40 characters after trimming. }
        description: { type: string, description: Up to 2000 characters after trimming. }
        imageUrls: { $ref: '#/components/schemas/ImageUrls' }
        priceMinFen: { $ref: '#/components/schemas/Fen' }
        priceMaxFen: { $ref: '#/components/schemas/Fen' }
    ProductUpdate:
      allOf:
        - $ref: '#/components/schemas/ProductInput'
        - type: object
          required: [contentVersion]
          properties:
            contentVersion: { type: integer, minimum: 1, maximum: 2147483647, description: The version that was edited. }
    IndustryEntry:
      type: object
      description: The storefront of a kidswear or processing listing.
      required: [id, title, isPublic]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        coverUrl: { type: string }
        isPublic: { type: boolean, description: 'False while the entry, and with it every product, is hidden.' }
    IndustryEntryPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/IndustryEntry' } }
        nextCursor: { type: string, nullable: true }
    Product:
      type: object
      required: [id, ownerId, owner, listingId, entry, name, description, imageUrls, status, contentVersion, submittedAt, createdAt]
      properties:
        id: { type: string, format: uuid }
        ownerId: { type: string, format: uuid }
        owner: { $ref: '#/components/schemas/PublicUser' }
        listingId: { type: string, format: uuid }
        entry: { $ref: '#/components/schemas/IndustryEntry' }
        name: { type: string }
        description: { type: string }
        imageUrls: { $ref: '#/components/schemas/ImageUrls' }
        priceMinFen: { $ref: '#/components/schemas/Fen' }
        priceMaxFen: { $ref: '#/components/schemas/Fen' }
        status: { $ref: '#/components/schemas/ContentStatus' }
        rejectReason: { type: string }
        contentVersion: { type: integer }
        submittedAt: { type: string, format: date-time }
        takenDownAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }
    ProductSummary:
      type: object
      required: [id, name]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        coverUrl: { type: string }
        priceMinFen: { $ref: '#/components/schemas/Fen' }
        priceMaxFen: { $ref: '#/components/schemas/Fen' }
    ProductPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ProductSummary' } }
        nextCursor: { type: string, nullable: true }
    MyProductPage:
      type: object
      required: [items, nextCursor, counts]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Product' } }
        nextCursor: { type: string, nullable: true }
        counts: { $ref: '#/components/schemas/StatusCounts' }
