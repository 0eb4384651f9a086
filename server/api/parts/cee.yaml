components:
  schemas:
    OperationStatus:
      type: string
      enum: [ draft, eligible, batched, validated, paid, rejected ]
    CertificateClass:
      type: string
      enum: [ standard, precarity ]
    GrantStatus:
      type: string
      enum: [ draft, submitted, granted, refused, paid, withdrawn ]
    ReferenceTableName:
      type: string
      enum: [ yield, orientation, monthly, income, grant ]
    OperationParams:
      type: object
      maxProperties: 64
      description: Values by parameter name. An update carries only the changed keys, and null removes a key.
      x-go-type: map[string]any
      additionalProperties:
        nullable: true
        oneOf: [ { type: number }, { type: boolean }, { type: string, maxLength: 50 } ]
    FailureReason:
      type: string
      enum: [ missing, invalid, not_met ]
    CriterionResult:
      type: object
      additionalProperties: false
      required: [ criterion, pass ]
      properties:
        criterion: { type: string, description: "The id of a sheet criterion, the name of a file-level criterion, or param:<name>." }
        pass: { type: boolean }
        message: { allOf: [ { $ref: "#/components/schemas/FailureReason" } ], x-go-type-skip-optional-pointer: true, description: Absent when the criterion passes. The app renders it in the user's language. }
    WarningCode:
      type: string
      enum: [ construction_year_missing, building_age_uncertain, qualification_missing, visit_date_missing, offer_date_missing, works_start_missing, duplicate_operation, works_before_grant_submission ]
    OperationWarning:
      description: A point to confirm. It leaves the status alone.
      type: object
      additionalProperties: false
      required: [ code ]
      properties:
        code: { $ref: "#/components/schemas/WarningCode" }
        operationId: { type: string, format: uuid, x-go-type: string, x-go-type-skip-optional-pointer: true, description: The other operation of a duplicate. }
    Qualification:
      type: object
      additionalProperties: false
      required: [ number, categories, validFrom, validTo ]
      properties:
        number: { type: string, maxLength: 50, minLength: 1 }
        categories: { type: array, items: { type: integer, minimum: 1, maximum: 30 }, minItems: 1, maxItems: 30 }
        validFrom: { type: string, format: date }
        validTo: { type: string, format: date }
    Sheet:
      description: An organisation's sheet version. It replaces the bundled one with the same code and version.
      x-record:
        entity: sheet
        collection: sheets
        writeRole: admin
        actions: [ create, update, delete ]
      type: object
      additionalProperties: false
      required: [ id, orgId, syncVersion, createdAt, updatedAt, code, version, validFrom, validTo, params, forfaitTable, criteria, precarityFactors, details ]
      properties:
        id: { type: string, format: uuid, readOnly: true }
        orgId: { type: string, format: uuid, readOnly: true }
        syncVersion: { type: integer, format: int64, readOnly: true }
        createdAt: { type: string, format: date-time, readOnly: true }
        updatedAt: { type: string, format: date-time, readOnly: true }
        code: { type: string, maxLength: 20, minLength: 1, x-immutable: true }
        version: { type: string, maxLength: 20, minLength: 1, x-immutable: true }
        validFrom: { type: string, format: date }
        validTo: { type: string, format: date, nullable: true }
        params: { $ref: "#/components/schemas/ParameterSchema" }
        forfaitTable: { $ref: "#/components/schemas/ForfaitTable" }
        criteria: { type: array, items: { $ref: "#/components/schemas/Criterion" }, maxItems: 50 }
        precarityFactors: { type: array, items: { $ref: "#/components/schemas/FactorRule" }, maxItems: 30 }
        details: { $ref: "#/components/schemas/SheetDetails" }
    ReferenceOverride:
      description: An organisation's row of a reference table. It replaces the bundled row with the same key, or adds one.
      x-record:
        entity: referenceOverride
        collection: reference-overrides
        writeRole: admin
        actions: [ create, update, delete ]
      type: object
      additionalProperties: false
      required: [ id, orgId, syncVersion, createdAt, updatedAt, tableName, rowKey, value ]
      properties:
        id: { type: string, format: uuid, readOnly: true }
        orgId: { type: string, format: uuid, readOnly: true }
        syncVersion: { type: integer, format: int64, readOnly: true }
        createdAt: { type: string, format: date-time, readOnly: true }
        updatedAt: { type: string, format: date-time, readOnly: true }
        tableName: { allOf: [ { $ref: "#/components/schemas/ReferenceTableName" } ], x-immutable: true }
        rowKey: { type: string, maxLength: 200, minLength: 1, x-immutable: true }
        value: { type: object, additionalProperties: true }
    Contractor:
      description: A firm that performs works.
      x-record:
        entity: contractor
        collection: contractors
        writeRole: editor
        actions: [ create, update, delete ]
      type: object
      additionalProperties: false
      required: [ id, orgId, syncVersion, createdAt, updatedAt, name, siren, siret, qualifications ]
      properties:
        id: { type: string, format: uuid, readOnly: true }
        orgId: { type: string, format: uuid, readOnly: true }
        syncVersion: { type: integer, format: int64, readOnly: true }
        createdAt: { type: string, format: date-time, readOnly: true }
        updatedAt: { type: string, format: date-time, readOnly: true }
        name: { type: string, maxLength: 200, minLength: 1 }
        siren: { type: string, pattern: "^\\d{9}$" }
        siret: { type: string, pattern: "^\\d{14}$", nullable: true }
        qualifications: { type: array, items: { $ref: "#/components/schemas/Qualification" }, maxItems: 50, default: [] }
    Operation:
      description: One renovation measure under one sheet.
      x-record:
        entity: operation
        collection: operations
        writeRole: editor
        actions: [ create, update, delete ]
      type: object
      additionalProperties: false
      required: [ id, orgId, syncVersion, createdAt, updatedAt, projectId, reference, sheetCode, sheetId, sheetVersion, params, contractorId, obligatedPartyId, visitedAt, incentiveOfferedAt, signedAt, worksStartedAt, completedAt, filedAt, costAmount, incentiveAmount, grantAmount, baseCumac, precarityFactor, finalCumac, bonusCode, certificateClass, eligibility, warnings, acknowledgedWarnings, isEligible, status, batchId, isRejected, rejectionReason, resubmittedFromId, snapshot ]
      properties:
        id: { type: string, format: uuid, readOnly: true }
        orgId: { type: string, format: uuid, readOnly: true }
        syncVersion: { type: integer, format: int64, readOnly: true }
        createdAt: { type: string, format: date-time, readOnly: true }
        updatedAt: { type: string, format: date-time, readOnly: true }
        projectId: { type: string, format: uuid, x-immutable: true }
        reference: { type: string, description: Unique in the organisation. Null until the server assigns it., nullable: true, readOnly: true }
        sheetCode: { type: string, maxLength: 20, minLength: 1 }
        sheetId: { type: string, format: uuid, description: The id of a bundled or an organisation's sheet version., nullable: true, readOnly: true }
        sheetVersion: { type: string, nullable: true, readOnly: true }
        params: { allOf: [ { $ref: "#/components/schemas/OperationParams" } ], default: {} }
        contractorId: { type: string, format: uuid, nullable: true }
        obligatedPartyId: { type: string, format: uuid, nullable: true }
        visitedAt: { type: string, format: date, nullable: true }
        incentiveOfferedAt: { type: string, format: date, nullable: true }
        signedAt: { type: string, format: date, nullable: true }
        worksStartedAt: { type: string, format: date, nullable: true }
        completedAt: { type: string, format: date, nullable: true }
        filedAt: { type: string, format: date, nullable: true }
        costAmount: { type: string, pattern: "^\\d{1,12}(\\.\\d{1,2})?$", nullable: true }
        incentiveAmount: { type: string, pattern: "^\\d{1,12}(\\.\\d{1,2})?$", nullable: true }
        grantAmount: { type: string, pattern: "^\\d{1,12}(\\.\\d{1,2})?$", nullable: true, readOnly: true }
        baseCumac: { type: string, pattern: ^\d+(\.\d+)?$, nullable: true, readOnly: true }
        precarityFactor: { type: string, pattern: ^\d+(\.\d+)?$, nullable: true, readOnly: true }
        finalCumac: { type: string, pattern: ^\d+(\.\d+)?$, nullable: true, readOnly: true }
        bonusCode: { type: string, description: CDP when a Coup de pouce rule applied., nullable: true, readOnly: true }
        certificateClass: { allOf: [ { $ref: "#/components/schemas/CertificateClass" } ], default: standard, readOnly: true }
        eligibility: { type: array, items: { $ref: "#/components/schemas/CriterionResult" }, default: [], readOnly: true }
        warnings: { type: array, items: { $ref: "#/components/schemas/OperationWarning" }, default: [], readOnly: true }
        acknowledgedWarnings: { type: array, items: { type: string, maxLength: 100 }, maxItems: 50, default: [] }
        isEligible: { type: boolean, default: false, readOnly: true }
        status: { allOf: [ { $ref: "#/components/schemas/OperationStatus" } ], default: draft, readOnly: true }
        batchId: { type: string, format: uuid, nullable: true, readOnly: true }
        isRejected: { type: boolean, default: false }
        rejectionReason: { type: string, maxLength: 500, nullable: true }
        resubmittedFromId: { type: string, format: uuid, nullable: true, x-immutable: true }
        snapshot: { allOf: [ { $ref: "#/components/schemas/OperationSnapshot" } ], nullable: true, readOnly: true }
    GrantApplication:
      description: The MaPrimeRénov' application of an operation.
      x-record:
        entity: grantApplication
        collection: grant-applications
        writeRole: editor
        actions: [ create, update, delete ]
      type: object
      additionalProperties: false
      required: [ id, orgId, syncVersion, createdAt, updatedAt, operationId, projectId, applicationNumber, status, submittedAt, amount, paidAt ]
      properties:
        id: { type: string, format: uuid, readOnly: true }
        orgId: { type: string, format: uuid, readOnly: true }
        syncVersion: { type: integer, format: int64, readOnly: true }
        createdAt: { type: string, format: date-time, readOnly: true }
        updatedAt: { type: string, format: date-time, readOnly: true }
        operationId: { type: string, format: uuid, x-immutable: true }
        projectId: { type: string, format: uuid, readOnly: true }
        applicationNumber: { type: string, maxLength: 50, nullable: true }
        status: { allOf: [ { $ref: "#/components/schemas/GrantStatus" } ], default: draft }
        submittedAt: { type: string, format: date, nullable: true }
        amount: { type: string, pattern: "^\\d{1,12}(\\.\\d{1,2})?$", nullable: true }
        paidAt: { type: string, format: date, nullable: true }
