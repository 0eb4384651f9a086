components:
  schemas:
    DaytimeShareSource:
      type: string
      enum: [ manual, standard_profile, load_curve ]
    LoadCurveSummary:
      type: object
      additionalProperties: true
    ProposalContent:
      type: object
      additionalProperties: true
    Simulation:
      description: The inputs and last saved results of a project. Its id equals projectId, and a create on an existing id is applied as an update.
      x-record:
        entity: simulation
        collection: simulations
        writeRole: editor
        actions: [ create, update, delete ]
      type: object
      additionalProperties: false
      required: [ id, orgId, syncVersion, createdAt, updatedAt, projectId, panelWp, systemLossPct, consumptionKWh, daytimeSharePct, daytimeShareSource, loadCurve, buyPrice, sellPrice, systemCost, kWp, annualKWh, monthlyKWh, selfConsPct, annualSavings, paybackYears ]
      properties:
        id: { type: string, format: uuid, readOnly: true }
        orgId: { type: string, format: uuid, readOnly: true }
        syncVersion: { type: integer, format: int64, readOnly: true }
        createdAt: { type: string, format: date-time, readOnly: true }
        updatedAt: { type: string, format: date-time, readOnly: true }
        projectId: { type: string, format: uuid, x-immutable: true }
        panelWp: { type: integer, minimum: 1, maximum: 1000, default: 400 }
        systemLossPct: { type: number, format: double, minimum: 0, maximum: 100, default: 14 }
        consumptionKWh: { type: number, format: double, minimum: 0, maximum: 100000000, nullable: true }
        daytimeSharePct: { type: number, format: double, minimum: 0, maximum: 100, nullable: true }
        daytimeShareSource: { allOf: [ { $ref: "#/components/schemas/DaytimeShareSource" } ], default: standard_profile }
        loadCurve: { allOf: [ { $ref: "#/components/schemas/LoadCurveSummary" } ], nullable: true }
        buyPrice: { type: string, pattern: "^\\d{1,12}(\\.\\d{1,4})?$" }
        sellPrice: { type: string, pattern: "^\\d{1,12}(\\.\\d{1,4})?$" }
        systemCost: { type: string, pattern: "^\\d{1,12}(\\.\\d{1,2})?$", nullable: true }
        kWp: { type: number, format: double, minimum: 0, maximum: 50000, default: 0 }
        annualKWh: { type: number, format: double, minimum: 0, maximum: 200000000, default: 0 }
        monthlyKWh: { type: array, items: { type: number, format: double, minimum: 0, maximum: 200000000 }, minItems: 12, maxItems: 12, nullable: true }
        selfConsPct: { type: number, format: double, minimum: 0, maximum: 100, nullable: true }
        annualSavings: { type: string, pattern: "^\\d{1,12}(\\.\\d{1,2})?$", nullable: true }
        paybackYears: { type: number, format: double, minimum: 0, nullable: true }
    Proposal:
      description: An immutable snapshot, rendered by the server.
      x-record:
        entity: proposal
        collection: proposals
        writeRole: editor
        actions: [ create ]
      type: object
      additionalProperties: false
      required: [ id, orgId, syncVersion, createdAt, updatedAt, projectId, simulationId, inputsHash, kWp, annualKWh, systemCost, version, validUntil, createdBy, fileUri, html ]
      properties:
        id: { type: string, format: uuid, readOnly: true }
        orgId: { type: string, format: uuid, readOnly: true }
        syncVersion: { type: integer, format: int64, readOnly: true }
        createdAt: { type: string, format: date-time, readOnly: true }
        updatedAt: { type: string, format: date-time, readOnly: true }
        projectId: { type: string, format: uuid }
        simulationId: { type: string, format: uuid }
        inputsHash: { type: string, maxLength: 64, description: "Fingerprint of the roof and inputs, to detect an outdated version." }
        kWp: { type: number, format: double, minimum: 0, maximum: 50000 }
        annualKWh: { type: number, format: double, minimum: 0, maximum: 200000000 }
        systemCost: { type: string, pattern: "^\\d{1,12}(\\.\\d{1,2})?$", nullable: true }
        version: { type: integer, description: Null until the server assigns it., nullable: true, readOnly: true }
        validUntil: { type: string, format: date, nullable: true, readOnly: true }
        createdBy: { type: string, nullable: true, readOnly: true }
        fileUri: { type: string, nullable: true, readOnly: true }
        html: { type: string, nullable: true, readOnly: true }
        content: { allOf: [ { $ref: "#/components/schemas/ProposalContent" } ], writeOnly: true }
