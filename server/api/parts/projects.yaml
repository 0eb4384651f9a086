components:
  schemas:
    IncomeBracket:
      type: string
      enum: [ very_modest, modest, intermediate, high ]
    ClimateZone:
      type: string
      enum: [ H1, H2, H3 ]
    HousingType:
      type: string
      enum: [ house, apartment ]
    ProjectStatus:
      type: string
      enum: [ lead, study, signed, works_done, closed ]
    Project:
      description: A client and a dwelling.
      x-record:
        entity: project
        collection: projects
        writeRole: editor
        actions: [ create, update, delete ]
      type: object
      additionalProperties: false
      required: [ id, orgId, syncVersion, createdAt, updatedAt, clientName, clientFirstName, address, postcode, city, departement, climateZone, phone, email, incomeBracket, householdSize, referenceIncome, housingType, constructionYear, isMainResidence, status ]
      properties:
        id: { type: string, format: uuid, readOnly: true }
        orgId: { type: string, format: uuid, readOnly: true }
        syncVersion: { type: integer, format: int64, readOnly: true }
        createdAt: { type: string, format: date-time, readOnly: true }
        updatedAt: { type: string, format: date-time, readOnly: true }
        clientName: { type: string, maxLength: 200, minLength: 1 }
        clientFirstName: { type: string, maxLength: 200, nullable: true }
        address: { type: string, maxLength: 200, minLength: 1 }
        postcode: { type: string, pattern: "^\\d{5}$" }
        city: { type: string, maxLength: 200, nullable: true }
        departement: { type: string, pattern: "^(\\d{2,3}|2A|2B)$", description: "Written together with postcode. Derived when omitted, unless the postcode spans departements.", x-derived-when-omitted: true }
        climateZone: { allOf: [ { $ref: "#/components/schemas/ClimateZone" } ], readOnly: true }
        phone: { type: string, maxLength: 30, nullable: true }
        email: { type: string, maxLength: 254, format: email, nullable: true }
        incomeBracket: { $ref: "#/components/schemas/IncomeBracket" }
        householdSize: { type: integer, minimum: 1, maximum: 30 }
        referenceIncome: { type: string, pattern: "^\\d{1,12}(\\.\\d{1,2})?$", nullable: true }
        housingType: { allOf: [ { $ref: "#/components/schemas/HousingType" } ], default: house }
        constructionYear: { type: integer, minimum: 1000, maximum: 2100, nullable: true }
        isMainResidence: { type: boolean, default: true }
        status: { allOf: [ { $ref: "#/components/schemas/ProjectStatus" } ], default: lead }
