components:
  schemas:
    BatchStatus:
      type: string
      enum: [ open, closed, exported, validated, paid ]
    OperationSnapshot:
      type: object
      additionalProperties: true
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
