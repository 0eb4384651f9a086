paths:
  /batches/{id}/close:
    parameters:
      - $ref: "#/components/parameters/BatchId"
    post:
      operationId: closeBatch
      tags: [ batches ]
      summary: Re-evaluates the operations, then freezes the batch. Repeating the request returns the closed batch.
      description: >-
        A 422 batch_not_closable has one field error per obstacle. Its field is operationIds (empty_batch) or
        operations.<id> (ineligible, completion_in_future, filing_deadline_passed).
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/CloseBatchRequest" }
      responses:
        "200":
          description: The closed batch.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Batch" }
        default:
          $ref: "#/components/responses/Error"
  /batches/{id}/export:
    parameters:
      - $ref: "#/components/parameters/BatchId"
      - name: format
        in: query
        description: Defaults to xml.
        schema: { $ref: "#/components/schemas/ExportFormat" }
    post:
      operationId: exportBatch
      tags: [ batches ]
      summary: Stores the export of a closed batch on the first request, and returns the same bytes on every request.
      responses:
        "200":
          $ref: "#/components/responses/BatchExport"
        default:
          $ref: "#/components/responses/Error"
    get:
      operationId: downloadBatchExport
      tags: [ batches ]
      summary: Returns an export that is already stored. Viewers may call it.
      responses:
        "200":
          $ref: "#/components/responses/BatchExport"
        default:
          $ref: "#/components/responses/Error"
  /batches/{id}/settlements:
    parameters:
      - $ref: "#/components/parameters/BatchId"
    post:
      operationId: recordSettlement
      tags: [ batches ]
      summary: Records a payment on a batch that is not open.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/RecordSettlementRequest" }
      responses:
        "201":
          description: The settlement.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Settlement" }
        default:
          $ref: "#/components/responses/Error"
  /batches/{id}/history:
    parameters:
      - $ref: "#/components/parameters/BatchId"
    get:
      operationId: downloadBatchHistory
      tags: [ batches ]
      summary: The audit entries of a batch, its operations and its settlements, oldest first.
      responses:
        "200":
          description: An XLSX workbook.
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema: { type: string, format: binary }
        default:
          $ref: "#/components/responses/Error"
components:
  parameters:
    BatchId:
      name: id
      in: path
      required: true
      schema: { type: string, format: uuid }
  responses:
    BatchExport:
      description: The registry XML, or the annex 6 table.
      content:
        application/xml:
          schema: { type: string, format: binary }
        application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
          schema: { type: string, format: binary }
  schemas:
    BatchStatus:
      type: string
      enum: [ open, closed, exported, validated, paid ]
    ErrorCode:
      type: string
      enum: [ batch_changed, batch_not_closable, batch_not_closed, batch_not_exported, operation_filed, operation_not_batchable, operation_not_fileable, party_mismatch, settlement_voided ]
    ExportFormat:
      type: string
      enum: [ xml, xlsx ]
    CloseBatchRequest:
      description: What the user confirmed. The request is refused with batch_changed if the batch differs.
      type: object
      additionalProperties: false
      required: [ obligatedPartyId, operationIds, totalCumac, acknowledgedWarnings ]
      properties:
        obligatedPartyId: { type: string, format: uuid }
        operationIds: { type: array, items: { type: string, format: uuid }, maxItems: 5000 }
        totalCumac: { type: string, pattern: "^\\d{1,20}(\\.\\d{1,4})?$" }
        acknowledgedWarnings: { type: array, items: { type: string, maxLength: 100 }, maxItems: 50, description: The warning codes that the confirmation listed. }
    RecordSettlementRequest:
      type: object
      additionalProperties: false
      required: [ amount, paidAt, reference ]
      properties:
        id: { type: string, format: uuid, description: "Chosen by the client. A retry with the same id answers 409 conflict, so the payment is recorded once." }
        amount: { type: string, pattern: "^\\d{1,12}(\\.\\d{1,2})?$" }
        paidAt: { type: string, format: date }
        reference: { type: string, maxLength: 100, minLength: 1 }
    OperationSnapshot:
      description: The project, contractor and sheet data of an operation when its batch was closed. An empty value is omitted.
      type: object
      additionalProperties: false
      required: [ clientName, address, postcode, climateZone, incomeBracket, householdSize, housingType ]
      properties:
        clientName: { type: string }
        clientFirstName: { type: string, x-go-type-skip-optional-pointer: true }
        address: { type: string }
        postcode: { type: string }
        city: { type: string, x-go-type-skip-optional-pointer: true }
        phone: { type: string, x-go-type-skip-optional-pointer: true }
        email: { type: string, x-go-type-skip-optional-pointer: true }
        climateZone: { $ref: "#/components/schemas/ClimateZone" }
        incomeBracket: { $ref: "#/components/schemas/IncomeBracket" }
        householdSize: { type: integer }
        housingType: { $ref: "#/components/schemas/HousingType" }
        contractorName: { type: string, x-go-type-skip-optional-pointer: true }
        contractorSiren: { type: string, x-go-type-skip-optional-pointer: true }
        contractorSiret: { type: string, x-go-type-skip-optional-pointer: true }
        rgeNumbers: { type: array, items: { type: string }, description: The contractor's qualifications that were valid on signedAt., x-go-type-skip-optional-pointer: true }
        sheetTitle: { type: string, x-go-type-skip-optional-pointer: true }
    PartySnapshot:
      type: object
      additionalProperties: false
      required: [ name, siren, registryAccountId, pricePerMWhc, precarityPricePerMWhc ]
      properties:
        name: { type: string }
        siren: { type: string }
        registryAccountId: { type: string }
        pricePerMWhc: { type: string, pattern: "^\\d{1,12}(\\.\\d{1,4})?$" }
        precarityPricePerMWhc: { type: string, pattern: "^\\d{1,12}(\\.\\d{1,4})?$", nullable: true }
    ObligatedParty:
      description: A buyer of certificates.
      x-record:
        entity: obligatedParty
        collection: obligated-parties
        writeRole: admin
        actions: [ create, update, delete ]
      type: object
      additionalProperties: false
      required: [ id, orgId, syncVersion, createdAt, updatedAt, name, siren, registryAccountId, pricePerMWhc, precarityPricePerMWhc, incentivePricePerMWhc ]
      properties:
        id: { type: string, format: uuid, readOnly: true }
        orgId: { type: string, format: uuid, readOnly: true }
        syncVersion: { type: integer, format: int64, readOnly: true }
        createdAt: { type: string, format: date-time, readOnly: true }
        updatedAt: { type: string, format: date-time, readOnly: true }
        name: { type: string, maxLength: 200, minLength: 1 }
        siren: { type: string, pattern: "^\\d{9}$" }
        registryAccountId: { type: string, maxLength: 50, minLength: 1 }
        pricePerMWhc: { type: string, pattern: "^\\d{1,12}(\\.\\d{1,4})?$" }
        precarityPricePerMWhc: { type: string, pattern: "^\\d{1,12}(\\.\\d{1,4})?$", nullable: true }
        incentivePricePerMWhc: { type: string, pattern: "^\\d{1,12}(\\.\\d{1,4})?$", nullable: true }
    Batch:
      description: Operations delivered together to one obligated party.
      x-record:
        entity: batch
        collection: batches
        writeRole: editor
        actions: [ create, update, delete ]
      type: object
      additionalProperties: false
      required: [ id, orgId, syncVersion, createdAt, updatedAt, obligatedPartyId, reference, name, status, closedAt, closedBy, exportedAt, validatedAt, registryReference, operationCount, totalCumac, standardCumac, precarityCumac, rejectedCumac, expectedAmount, settledAmount, xmlFileUri, partySnapshot ]
      properties:
        id: { type: string, format: uuid, readOnly: true }
        orgId: { type: string, format: uuid, readOnly: true }
        syncVersion: { type: integer, format: int64, readOnly: true }
        createdAt: { type: string, format: date-time, readOnly: true }
        updatedAt: { type: string, format: date-time, readOnly: true }
        obligatedPartyId: { type: string, format: uuid, x-immutable: true }
        reference: { type: string, nullable: true, readOnly: true }
        name: { type: string, maxLength: 200, nullable: true }
        status: { allOf: [ { $ref: "#/components/schemas/BatchStatus" } ], default: open, readOnly: true }
        closedAt: { type: string, format: date-time, nullable: true, readOnly: true }
        closedBy: { type: string, description: Email of the member., nullable: true, readOnly: true }
        exportedAt: { type: string, format: date-time, nullable: true, readOnly: true }
        validatedAt: { type: string, format: date, nullable: true }
        registryReference: { type: string, maxLength: 100, nullable: true }
        operationCount: { type: integer, default: 0, readOnly: true }
        totalCumac: { type: string, pattern: ^\d+(\.\d+)?$, default: "0", readOnly: true }
        standardCumac: { type: string, pattern: ^\d+(\.\d+)?$, default: "0", readOnly: true }
        precarityCumac: { type: string, pattern: ^\d+(\.\d+)?$, default: "0", readOnly: true }
        rejectedCumac: { type: string, pattern: ^\d+(\.\d+)?$, default: "0", readOnly: true }
        expectedAmount: { type: string, pattern: ^\d+(\.\d+)?$, default: "0", readOnly: true }
        settledAmount: { type: string, pattern: ^\d+(\.\d+)?$, default: "0", readOnly: true }
        xmlFileUri: { type: string, nullable: true, readOnly: true }
        partySnapshot: { allOf: [ { $ref: "#/components/schemas/PartySnapshot" } ], nullable: true, readOnly: true }
        addOperationIds: { type: array, items: { type: string, format: uuid }, maxItems: 5000, writeOnly: true }
        removeOperationIds: { type: array, items: { type: string, format: uuid }, maxItems: 5000, writeOnly: true }
    Settlement:
      description: A payment on a batch that is not open. Setting voidReason voids it for good.
      x-record:
        entity: settlement
        collection: settlements
        writeRole: editor
        actions: [ create, update ]
      type: object
      additionalProperties: false
      required: [ id, orgId, syncVersion, createdAt, updatedAt, batchId, amount, paidAt, reference, voidReason, voidedAt ]
      properties:
        id: { type: string, format: uuid, readOnly: true }
        orgId: { type: string, format: uuid, readOnly: true }
        syncVersion: { type: integer, format: int64, readOnly: true }
        createdAt: { type: string, format: date-time, readOnly: true }
        updatedAt: { type: string, format: date-time, readOnly: true }
        batchId: { type: string, format: uuid, x-immutable: true }
        amount: { type: string, pattern: "^\\d{1,12}(\\.\\d{1,2})?$", x-immutable: true }
        paidAt: { type: string, format: date, x-immutable: true }
        reference: { type: string, maxLength: 100, minLength: 1, x-immutable: true }
        voidReason: { type: string, maxLength: 500, minLength: 1, nullable: true }
        voidedAt: { type: string, format: date-time, nullable: true, readOnly: true }
