paths:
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
components:
  schemas:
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
