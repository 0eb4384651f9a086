openapi: 3.0.3
info:
  title: Adret API
  version: 1.0.0
  description: Money, prices and kWh cumac are decimal strings. Calendar dates are YYYY-MM-DD.
security:
  - bearerAuth: []
components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
  responses:
    Error:
      description: The request was refused or failed.
      content:
        application/json:
          schema:
            $ref: "#/components/schemas/Error"
  schemas:
    ErrorCode:
      type: string
      enum: [ validation_failed, unauthenticated, token_expired, membership_revoked, forbidden, not_found, conflict, limit_exceeded, rate_limited, internal_error, service_unavailable ]
    FieldError:
      type: object
      additionalProperties: false
      required: [ field, code, message ]
      properties:
        field: { type: string }
        code: { type: string, description: "Stable reason, such as required, invalid, out_of_range or too_long." }
        message: { type: string }
    Error:
      type: object
      additionalProperties: false
      required: [ code, message, fieldErrors ]
      properties:
        code: { $ref: "#/components/schemas/ErrorCode" }
        message: { type: string, description: Technical English. The app shows a translation of code. }
        fieldErrors: { type: array, items: { $ref: "#/components/schemas/FieldError" } }
