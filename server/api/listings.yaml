paths:
  /listings:
    get:
      operationId: listListings
      tags: [listings]
      summary: List or search public listings, newest first
      security: [{}, { bearerAuth: [] }]
      parameters:
        - name: q
          in: query
          description: >-
            Up to 100 characters. Every whitespace-separated term must be a substring of the title, the
            description or a product name, ignoring case, character width and whitespace.
          schema: { type: string }
        - { name: category, in: query, schema: { $ref: '#/components/schemas/ListingCategory' } }
        - { name: ownerId, in: query, schema: { type: string, format: uuid } }
        - { name: areaName, in: query, schema: { type: string, maxLength: 100 } }
        - name: priceUnit
          in: query
          description: Required with minPriceFen or maxPriceFen, because prices in different units do not compare.
          schema: { $ref: '#/components/schemas/PriceUnit' }
        - { name: minPriceFen, in: query, schema: { $ref: '#/components/schemas/Fen' } }
        - { name: maxPriceFen, in: query, schema: { $ref: '#/components/schemas/Fen' } }
        - { name: maxAgeDays, in: query, schema: { type: integer, minimum: 1, maximum: 3650 } }
        - { name: propertyDeal, in: query, schema: { $ref: '#/components/schemas/PropertyDeal' } }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of listings.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ListingPage' }
        default: { $ref: '#/components/responses/Error' }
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
            schema: { $ref: '#/components/schemas/ListingInput' }
      responses:
        '201':
          description: The pending listing.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Listing' }
        default: { $ref: '#/components/responses/Error' }
  /listings/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getListing
      tags: [listings]
      summary: Get a public listing, or the caller's own in any state
      description: Rate limited per client, because the response carries the contact phone.
      security: [{}, { bearerAuth: [] }]
      responses:
        '200':
          description: The listing.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Listing' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateListing
      tags: [listings]
      summary: Replace the caller's listing and return it to review
      x-terms-required: true
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ListingUpdate' }
      responses:
        '200':
          description: The pending listing.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Listing' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteListing
      tags: [listings]
      summary: Delete the caller's listing and its products
      x-allow-suspended: true
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Error' }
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
              schema: { $ref: '#/components/schemas/Listing' }
        default: { $ref: '#/components/responses/Error' }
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
              schema: { $ref: '#/components/schemas/Listing' }
        default: { $ref: '#/components/responses/Error' }
  /me/listings:
    get:
      operationId: listMyListings
      tags: [listings]
      summary: List the caller's listings in every state, most recently submitted first
      parameters:
        - name: status
          in: query
          description: Taken-down listings count as closed.
          schema: { $ref: '#/components/schemas/ContentStatus' }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of listings, with the totals of every status.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MyListingPage' }
        default: { $ref: '#/components/responses/Error' }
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
              schema: { $ref: '#/components/schemas/FavoritePage' }
        default: { $ref: '#/components/responses/Error' }
  /me/favorites/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: addFavorite
      tags: [favorites]
      summary: Save the public listing with this ID; repeating it succeeds
      responses:
        '204': { description: Saved. }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: removeFavorite
      tags: [favorites]
      summary: Remove the listing with this ID from the favorites; repeating it succeeds
      x-allow-suspended: true
      responses:
        '204': { description: Removed. }
        default: { $ref: '#/components/responses/Error' }

components:
  schemas:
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
        category: { $ref: '#/components/schemas/ListingCategory' }
        title: { type: string, description: 4 to 40 characters after trimming. }
        description: { type: string, description: 10 to 2000 characters after trimming. }
        contactPhone: { type: string, description: A mainland mobile number. }
        priceFen: { $ref: '#/components/schemas/Fen' }
        priceMaxFen: { $ref: '#/components/schemas/Fen' }
        priceUnit: { $ref: '#/components/schemas/PriceUnit' }
        propertyDeal: { $ref: '#/components/schemas/PropertyDeal' }
        imageUrls: { $ref: '#/components/schemas/ImageUrls' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        areaName: { type: string, description: One of the areas in GET /config. }
      description: >-
        priceMaxFen needs priceFen and is not below it. priceUnit defaults to total and is dropped without a price.
        propertyDeal belongs to the two property categories and defaults to rent for propertyOffer.
        The first image is the cover.
    ListingUpdate:
      allOf:
        - $ref: '#/components/schemas/ListingInput'
        - type: object
          required: [contentVersion]
          properties:
            contentVersion: { type: integer, minimum: 1, maximum: 2147483647, description: The version that was edited. }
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
        id: { type: string, format: uuid }
        ownerId: { type: string, format: uuid }
        owner: { $ref: '#/components/schemas/PublicUser' }
        category: { $ref: '#/components/schemas/ListingCategory' }
        title: { type: string }
        description: { type: string }
        contactPhone: { type: string }
        isPhoneMasked: { type: boolean, description: True when a guest views a seekJob listing. }
        priceFen: { $ref: '#/components/schemas/Fen' }
        priceMaxFen: { $ref: '#/components/schemas/Fen' }
        priceUnit: { $ref: '#/components/schemas/PriceUnit' }
        propertyDeal: { $ref: '#/components/schemas/PropertyDeal' }
        imageUrls: { $ref: '#/components/schemas/ImageUrls' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        areaName: { type: string }
        status: { $ref: '#/components/schemas/ContentStatus' }
        rejectReason: { type: string }
        contentVersion: { type: integer }
        isFavorite: { type: boolean }
        productCount: { type: integer, description: The number of approved products of an industry entry. }
        submittedAt: { type: string, format: date-time }
        publishedAt: { type: string, format: date-time, description: 'The first approval, or the last renewal that moved it up.' }
        expiresAt: { type: string, format: date-time }
        takenDownAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
    ListingSummary:
      type: object
      description: What a card shows. It never carries the contact phone.
      required: [id, ownerId, category, title, excerpt, publishedAt]
      properties:
        id: { type: string, format: uuid }
        ownerId: { type: string, format: uuid }
        category: { $ref: '#/components/schemas/ListingCategory' }
        title: { type: string }
        excerpt: { type: string, description: 'One line of the description; in a search, the part that matches.' }
        coverUrl: { type: string, description: The first image. }
        priceFen: { $ref: '#/components/schemas/Fen' }
        priceMaxFen: { $ref: '#/components/schemas/Fen' }
        priceUnit: { $ref: '#/components/schemas/PriceUnit' }
        propertyDeal: { $ref: '#/components/schemas/PropertyDeal' }
        areaName: { type: string }
        publishedAt: { type: string, format: date-time }
    ListingPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ListingSummary' } }
        nextCursor: { type: string, nullable: true }
    StatusCounts:
      type: object
      required: [pending, approved, rejected, closed]
      properties:
        pending: { type: integer }
        approved: { type: integer }
        rejected: { type: integer }
        closed: { type: integer }
    MyListingPage:
      type: object
      required: [items, nextCursor, counts]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Listing' } }
        nextCursor: { type: string, nullable: true }
        counts: { $ref: '#/components/schemas/StatusCounts' }
    Favorite:
      type: object
      description: listing is absent when the saved listing is no longer available.
      required: [listingId, savedAt]
      properties:
        listingId: { type: string, format: uuid }
        savedAt: { type: string, format: date-time }
        listing: { $ref: '#/components/schemas/ListingSummary' }
        closedTitle: { type: string, description: The title of a saved listing that has closed or expired. }
    FavoritePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Favorite' } }
        nextCursor: { type: string, nullable: true }
