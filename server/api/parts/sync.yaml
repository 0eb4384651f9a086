paths:
  /sync:
    get:
      operationId: pullChanges
      tags: [ sync ]
      summary: Records changed after a cursor, in version order.
      parameters:
        - name: since
          in: query
          description: The version of the previous page. Omitted for a full pull.
          schema:
            type: integer
            format: int64
            minimum: 0
        - name: epoch
          in: query
          description: The epoch of the previous page. If it differs from the current one, since is ignored.
          schema:
            type: string
            format: uuid
        - name: entities
          in: query
          description: Restricts the pull to these entities.
          schema:
            type: array
            items:
              $ref: "#/components/schemas/EntityName"
        - name: limit
          in: query
          description: Maximum number of records and tombstones in the page.
          schema:
            type: integer
            minimum: 1
            maximum: 5000
      responses:
        "200":
          description: One page of changes.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PullPage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: pushMutations
      tags: [ sync ]
      summary: Applies queued edits in order, with a status for each.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PushRequest"
      responses:
        "200":
          description: One result per mutation, in order.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PushResponse"
        default:
          $ref: "#/components/responses/Error"
  /sync/receipts:
    post:
      operationId: listMutationReceipts
      tags: [ sync ]
      summary: Tells which of the user's mutations have a stored result. After a restore, the others were lost.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [ mutationIds ]
              properties:
                mutationIds: { type: array, items: { type: string, format: uuid }, maxItems: 2000 }
      responses:
        "200":
          description: The ids that have a result.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MutationReceipts"
        default:
          $ref: "#/components/responses/Error"
  /sync/socket:
    get:
      operationId: openSyncSocket
      tags: [ sync ]
      summary: A WebSocket that tells the client when to pull.
      description: >-
        The client's first text frame is {"accessToken": "…"}. The server sends {"type": "sync_required"} at once and
        after each change in the organisation, and {"type": "heartbeat"} every 25 seconds. It closes with code 4401
        when the token is invalid or expires, or when the member is removed.
      security: []
      responses:
        "101":
          description: The connection is upgraded.
        default:
          $ref: "#/components/responses/Error"
  /audit-entries:
    get:
      operationId: listAuditEntries
      tags: [ sync ]
      summary: Audit entries. Ascending with after, otherwise descending.
      parameters:
        - name: after
          in: query
          description: Exclusive lower bound on sequence.
          schema:
            type: integer
            format: int64
            minimum: 0
        - name: before
          in: query
          description: Exclusive upper bound on sequence.
          schema:
            type: integer
            format: int64
            minimum: 0
        - name: projectId
          in: query
          schema:
            type: string
            format: uuid
        - name: batchId
          in: query
          schema:
            type: string
            format: uuid
        - name: limit
          in: query
          schema:
            type: integer
            minimum: 1
            maximum: 2000
      responses:
        "200":
          description: One page of entries.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [ entries, hasMore ]
                properties:
                  entries: { type: array, items: { $ref: "#/components/schemas/AuditEntry" } }
                  hasMore: { type: boolean }
        default:
          $ref: "#/components/responses/Error"
components:
  schemas:
    ErrorCode:
      type: string
      enum: [ batch_closed, record_in_use, children_changed, organisation_mismatch, dependency_failed ]
    MutationAction:
      type: string
      enum: [ create, update, delete ]
    Mutation:
      type: object
      additionalProperties: false
      required: [ id, entity, entityId, action, fields, editedAt ]
      properties:
        id: { type: string, format: uuid }
        entity: { $ref: "#/components/schemas/EntityName" }
        entityId: { type: string, format: uuid }
        action: { $ref: "#/components/schemas/MutationAction" }
        fields: { $ref: "#/components/schemas/RecordFields" }
        editedAt: { type: string, format: date-time }
        baseVersion: { type: integer, format: int64, minimum: 0, description: "For a delete: the client's cursor version when the user confirmed it." }
    RecordFields:
      type: object
      additionalProperties: true
      description: The changed fields only. Each is validated against its property in the entity's schema, which must not be readOnly, nor x-immutable in an update.
    PushRequest:
      type: object
      additionalProperties: false
      required: [ orgId, deviceId, sentAt, mutations ]
      properties:
        orgId: { type: string, format: uuid }
        deviceId: { type: string, format: uuid }
        sentAt: { type: string, format: date-time }
        mutations: { type: array, items: { $ref: "#/components/schemas/Mutation" }, maxItems: 200 }
    MutationResult:
      type: object
      additionalProperties: false
      required: [ id, status ]
      properties:
        id: { type: string }
        status: { type: integer, description: "HTTP status: 200, 403, 404, 409 or 422." }
        error: { $ref: "#/components/schemas/Error" }
        supersededFields: { type: array, items: { type: string } }
    PushResponse:
      type: object
      additionalProperties: false
      required: [ epoch, version, results ]
      properties:
        epoch: { type: string, format: uuid }
        version: { type: integer, format: int64, description: A cursor at or past this version includes the effects of the push. }
        results: { type: array, items: { $ref: "#/components/schemas/MutationResult" } }
    MutationReceipts:
      type: object
      additionalProperties: false
      required: [ knownIds ]
      properties:
        knownIds: { type: array, items: { type: string, format: uuid } }
    Tombstone:
      type: object
      additionalProperties: false
      required: [ entity, id ]
      properties:
        entity: { $ref: "#/components/schemas/EntityName" }
        id: { type: string, format: uuid }
    PullPage:
      type: object
      additionalProperties: false
      required: [ epoch, version, hasMore, records, tombstones ]
      properties:
        epoch: { type: string, format: uuid }
        version: { type: integer, format: int64 }
        hasMore: { type: boolean }
        remainingCount: { type: integer, description: Records after this page. Present on the first page of a pull that has more. }
        records: { $ref: "#/components/schemas/RecordsByEntity" }
        tombstones: { type: array, items: { $ref: "#/components/schemas/Tombstone" } }
    AuditEntry:
      type: object
      additionalProperties: false
      required: [ id, orgId, sequence, userId, userEmail, at, entity, entityId, action, field, oldValue, newValue, isSuperseded, mutationId, projectId, batchId ]
      properties:
        id: { type: string, format: uuid }
        orgId: { type: string, format: uuid }
        sequence: { type: integer, format: int64 }
        userId: { type: string, format: uuid, nullable: true }
        userEmail: { type: string, nullable: true }
        at: { type: string, format: date-time }
        entity: { $ref: "#/components/schemas/EntityName" }
        entityId: { type: string, format: uuid }
        action: { $ref: "#/components/schemas/MutationAction" }
        field: { type: string, nullable: true }
        oldValue: { type: string, nullable: true }
        newValue: { type: string, nullable: true }
        isSuperseded: { type: boolean }
        mutationId: { type: string, format: uuid, nullable: true }
        projectId: { type: string, format: uuid, nullable: true }
        batchId: { type: string, format: uuid, nullable: true }
      description: An update has one entry per field (params.<key> for a parameter). A create or delete has one entry with a null field and the whole record. Values are JSON text in the wire format.
