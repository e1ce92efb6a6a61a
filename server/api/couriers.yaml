paths:
  /courier-points:
    get:
      operationId: listCourierPoints
      tags: [couriers]
      summary: List the whole directory, by name in pinyin order
      security: [{}, { bearerAuth: [] }]
      responses:
        '200':
          description: Every point; nextCursor is always null
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CourierPointList' }
        default: { $ref: '#/components/responses/Error' }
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
            schema: { $ref: '#/components/schemas/CourierPointInput' }
      responses:
        '201':
          description: The point
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CourierPoint' }
        default: { $ref: '#/components/responses/Error' }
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
            schema: { $ref: '#/components/schemas/CourierPointInput' }
      responses:
        '200':
          description: The point
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CourierPoint' }
        default: { $ref: '#/components/responses/Error' }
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
        default: { $ref: '#/components/responses/Error' }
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
              schema: { type: string }
        default: { $ref: '#/components/responses/Error' }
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
            schema: { $ref: '#/components/schemas/CourierImportFile' }
      responses:
        '200':
          description: The report; nothing is saved
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CourierImportReport' }
        default: { $ref: '#/components/responses/Error' }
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
            schema: { $ref: '#/components/schemas/CourierImportFile' }
      responses:
        '200':
          description: The report of the saved import
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CourierImportReport' }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    CourierImportDatum:
      name: datum
      in: query
      description: The coordinate system of the file. The default is wgs84.
      schema: { $ref: '#/components/schemas/CourierFileDatum' }
    CourierImportEncoding:
      name: encoding
      in: query
      description: The character encoding of the file. The default is utf8.
      schema: { $ref: '#/components/schemas/CourierFileEncoding' }
  schemas:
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
        id: { type: string, format: uuid }
        name: { type: string }
        type: { $ref: '#/components/schemas/CourierPointType' }
        hoursText: { type: string, description: Empty when unknown. }
        phone: { type: string, description: Empty when unknown. }
        addressText: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
    CourierPointList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/CourierPoint' } }
        nextCursor: { type: string, nullable: true }
    CourierPointInput:
      type: object
      required: [name, type, addressText, lat, lng]
      properties:
        name: { type: string, description: 1 to 40 code points after trimming. }
        type: { $ref: '#/components/schemas/CourierPointType' }
        hoursText: { type: string, description: At most 60 code points after trimming. }
        phone: { type: string, description: 'A mobile, landline or service number, or empty.' }
        addressText: { type: string, description: 1 to 120 code points after trimming. }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
    CourierImportFile:
      type: object
      required: [file]
      properties:
        file: { type: string, format: binary, description: 'CSV of at most 5,000 rows and 4 MB.' }
    CourierImportAction:
      type: string
      enum: [create, update, unchanged]
    CourierImportRow:
      type: object
      required: [rowNumber, action, point]
      properties:
        rowNumber: { type: integer, description: The row number that a spreadsheet shows. }
        action: { $ref: '#/components/schemas/CourierImportAction' }
        point: { $ref: '#/components/schemas/CourierPointInput' }
    CourierImportRowError:
      type: object
      required: [rowNumber, message]
      properties:
        rowNumber: { type: integer }
        message: { type: string }
    CourierImportReport:
      type: object
      required: [createCount, updateCount, unchangedCount, invalidCount, rows, errors]
      properties:
        createCount: { type: integer }
        updateCount: { type: integer }
        unchangedCount: { type: integer, description: Rows equal to an existing point or to an earlier row. }
        invalidCount: { type: integer }
        rows:
          type: array
          description: The first 20 valid rows, with WGS-84 coordinates.
          items: { $ref: '#/components/schemas/CourierImportRow' }
        errors:
          type: array
          description: The first 100 errors.
          items: { $ref: '#/components/schemas/CourierImportRowError' }
