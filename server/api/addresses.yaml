paths:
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
              schema: { $ref: '#/components/schemas/AddressList' }
        default: { $ref: '#/components/responses/Error' }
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
            schema: { $ref: '#/components/schemas/AddressInput' }
      responses:
        '201':
          description: The created address
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Address' }
        default: { $ref: '#/components/responses/Error' }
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
            schema: { $ref: '#/components/schemas/AddressInput' }
      responses:
        '200':
          description: The updated address
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Address' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteAddress
      tags: [addresses]
      summary: Delete an address; existing orders keep their snapshot
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: Deleted
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    AddressInput:
      type: object
      required: [contactName, phone, detail]
      properties:
        contactName: { type: string, description: 1 to 20 characters }
        phone: { type: string, description: Mobile number }
        detail: { type: string, description: 2 to 100 characters }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
    Address:
      type: object
      required: [id, userId, contactName, phone, detail]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        contactName: { type: string }
        phone: { type: string }
        detail: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
    AddressList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Address' }
        nextCursor: { type: string, nullable: true }
