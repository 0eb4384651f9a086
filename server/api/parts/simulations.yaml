components:
  schemas:
    ErrorCode:
      type: string
      enum: [ load_curve_unknown_format, load_curve_daily, load_curve_production, load_curve_invalid_row, load_curve_mixed_meters, load_curve_too_short, load_curve_too_large, load_curve_ambiguous_dates, load_curve_busy ]
    DaytimeShareSource:
      type: string
      enum: [ manual, standard_profile, load_curve ]
    ReferenceData:
      required: [ solar ]
      properties:
        solar: { $ref: "#/components/schemas/SolarReferenceData" }
    SolarRegion:
      type: string
      enum: [ north, centre, south ]
    SolarRow:
      type: array
      items: { type: number, format: double }
    SolarMatrix:
      type: array
      items: { $ref: "#/components/schemas/SolarRow" }
    SolarYield:
      type: object
      additionalProperties: false
      required: [ departement, name, region, kWhPerKWp ]
      properties:
        departement: { type: string }
        name: { type: string }
        region: { $ref: "#/components/schemas/SolarRegion" }
        kWhPerKWp: { type: number, format: double, description: "Per year at tilt 30 facing south, before system loss." }
    MonthlyDistribution:
      description: Minimums are inclusive. Maximums are exclusive, except tilt 90 and azimuth 180. Azimuths are absolute values.
      type: object
      additionalProperties: false
      required: [ tiltMin, tiltMax, azimuthMin, azimuthMax, monthlyPct ]
      properties:
        tiltMin: { type: number, format: double }
        tiltMax: { type: number, format: double }
        azimuthMin: { type: number, format: double }
        azimuthMax: { type: number, format: double }
        monthlyPct: { $ref: "#/components/schemas/SolarRow" }
    SolarRegionTables:
      type: object
      additionalProperties: false
      required: [ orientationFactors, monthlyDistributions, hourlyShares, dayTypeFactors ]
      properties:
        orientationFactors: { allOf: [ { $ref: "#/components/schemas/SolarMatrix" } ], description: "By tilt, then azimuth." }
        monthlyDistributions: { type: array, items: { $ref: "#/components/schemas/MonthlyDistribution" } }
        hourlyShares:
          description: Share of a day's production at tilt 30, by month, then hour in Europe/Paris.
          type: object
          additionalProperties: false
          required: [ east, south, west ]
          properties:
            east: { $ref: "#/components/schemas/SolarMatrix" }
            south: { $ref: "#/components/schemas/SolarMatrix" }
            west: { $ref: "#/components/schemas/SolarMatrix" }
        dayTypeFactors: { allOf: [ { $ref: "#/components/schemas/SolarMatrix" } ], description: "By month: output of overcast, average and clear days over the mean." }
    ConsumptionProfile:
      description: The national residential profile.
      type: object
      additionalProperties: false
      required: [ monthlyShares, hourlyShares, levelFactors ]
      properties:
        monthlyShares: { $ref: "#/components/schemas/SolarRow" }
        hourlyShares: { allOf: [ { $ref: "#/components/schemas/SolarMatrix" } ], description: "Share of a day's consumption, by month, then hour." }
        levelFactors: { allOf: [ { $ref: "#/components/schemas/SolarRow" } ], description: Five equally likely multiples of an hour's mean. }
    SolarReferenceData:
      type: object
      additionalProperties: false
      required: [ credit, yields, tilts, azimuths, regions, consumptionProfile ]
      properties:
        credit: { type: string }
        yields: { type: array, items: { $ref: "#/components/schemas/SolarYield" } }
        tilts: { allOf: [ { $ref: "#/components/schemas/SolarRow" } ], description: Evenly spaced from 0 to 90. }
        azimuths: { allOf: [ { $ref: "#/components/schemas/SolarRow" } ], description: "Evenly spaced around the circle, up to 180." }
        regions:
          type: object
          additionalProperties: false
          required: [ north, centre, south ]
          properties:
            north: { $ref: "#/components/schemas/SolarRegionTables" }
            centre: { $ref: "#/components/schemas/SolarRegionTables" }
            south: { $ref: "#/components/schemas/SolarRegionTables" }
        consumptionProfile: { $ref: "#/components/schemas/ConsumptionProfile" }
    LoadCurveSummary:
      description: What is kept of a client's Linky files. It identifies no meter.
      type: object
      additionalProperties: false
      required: [ firstDate, lastDate, measuredDayCount, measuredKWh, annualKWh, filledMonths, levelsW ]
      properties:
        firstDate: { type: string, format: date }
        lastDate: { type: string, format: date }
        measuredDayCount: { type: integer, minimum: 1, maximum: 100000, description: "Duration of the readings, without gaps." }
        measuredKWh: { type: number, format: double, minimum: 0, maximum: 10000000000 }
        annualKWh: { type: number, format: double, minimum: 0, maximum: 100000000 }
        filledMonths: { type: array, items: { type: integer, minimum: 1, maximum: 12 }, maxItems: 12, description: Months taken from the national profile. }
        levelsW:
          description: Five equally likely mean powers, by month, then hour in Europe/Paris.
          type: array
          minItems: 12
          maxItems: 12
          items:
            type: array
            minItems: 24
            maxItems: 24
            items: { type: array, minItems: 5, maxItems: 5, items: { type: integer, minimum: 0, maximum: 100000000 } }
    ProposalFace:
      type: object
      additionalProperties: false
      required: [ name, tilt, azimuth, areaM2, panelCount, shadeLossPct, annualKWh ]
      properties:
        name: { type: string, maxLength: 200, nullable: true }
        tilt: { type: number, format: double, minimum: 0, maximum: 90 }
        azimuth: { type: number, format: double, minimum: -180, maximum: 180 }
        areaM2: { type: number, format: double, minimum: 0, maximum: 10000000 }
        panelCount: { type: integer, minimum: 0, maximum: 1000 }
        shadeLossPct: { type: number, format: double, minimum: 0, maximum: 100 }
        annualKWh: { type: number, format: double, minimum: 0, maximum: 200000000 }
    ProposalShapeKind:
      type: string
      enum: [ shadow, wall, opening, face, terrace, panel, zone ]
    ProposalShape:
      description: Polygons that share a fill.
      type: object
      additionalProperties: false
      required: [ kind, intensity, polygons ]
      properties:
        kind: { $ref: "#/components/schemas/ProposalShapeKind" }
        intensity: { type: number, format: double, minimum: 0, maximum: 1, description: "The lighting of a surface, or the loss of a zone." }
        polygons:
          description: Each polygon is x0, y0, x1, y1 and so on.
          type: array
          maxItems: 1000
          items: { type: array, minItems: 6, maxItems: 1024, items: { type: integer, minimum: 0, maximum: 2000 } }
    ProposalViewLabel:
      type: object
      additionalProperties: false
      required: [ faceNumber, x, y ]
      properties:
        faceNumber: { type: integer, minimum: 1, maximum: 50 }
        x: { type: integer, minimum: 0, maximum: 2000 }
        y: { type: integer, minimum: 0, maximum: 2000 }
    ProposalView:
      description: A projected roof, back to front, with y down.
      type: object
      additionalProperties: false
      required: [ width, height, unitsPerMetre, shapes, labels ]
      properties:
        unitsPerMetre: { type: number, format: double, minimum: 0.1, maximum: 100000, nullable: true, description: Null in a perspective. }
        width: { type: integer, minimum: 1, maximum: 2000 }
        height: { type: integer, minimum: 1, maximum: 2000 }
        shapes: { type: array, items: { $ref: "#/components/schemas/ProposalShape" }, maxItems: 5000 }
        labels: { type: array, items: { $ref: "#/components/schemas/ProposalViewLabel" }, maxItems: 50 }
    MonthlyEnergy:
      description: kWh from January to December.
      type: array
      minItems: 12
      maxItems: 12
      items: { type: number, format: double, minimum: 0, maximum: 200000000 }
    HourlyPower:
      description: Mean kW for each hour of a day.
      type: array
      minItems: 24
      maxItems: 24
      items: { type: number, format: double, minimum: 0, maximum: 10000000 }
    TypicalDay:
      type: object
      additionalProperties: false
      required: [ productionKW, consumptionKW, selfConsumedKW ]
      properties:
        productionKW: { $ref: "#/components/schemas/HourlyPower" }
        consumptionKW: { $ref: "#/components/schemas/HourlyPower" }
        selfConsumedKW: { $ref: "#/components/schemas/HourlyPower" }
    ProposalContent:
      description: The figures and roof views that the app computed. The server adds the client and the organisation.
      type: object
      additionalProperties: false
      required: [ panelWp, systemLossPct, referenceYield, faces, monthlyKWh, consumptionKWh, daytimeSharePct, daytimeShareSource, selfConsumedKWh, monthlySelfConsumedKWh, summerDay, winterDay, buyPrice, sellPrice, selfConsumptionSavings, surplusRevenue, paybackYears, roiPct, planView, perspectiveView ]
      properties:
        panelWp: { type: integer, minimum: 1, maximum: 1000 }
        systemLossPct: { type: number, format: double, minimum: 0, maximum: 100 }
        referenceYield: { type: number, format: double, minimum: 0, maximum: 2500, description: kWh per kWp and year. }
        faces: { type: array, items: { $ref: "#/components/schemas/ProposalFace" }, minItems: 1, maxItems: 50 }
        monthlyKWh: { $ref: "#/components/schemas/MonthlyEnergy" }
        consumptionKWh: { type: number, format: double, minimum: 0, maximum: 100000000 }
        daytimeSharePct: { type: number, format: double, minimum: 0, maximum: 100 }
        daytimeShareSource: { $ref: "#/components/schemas/DaytimeShareSource" }
        selfConsumedKWh: { type: number, format: double, minimum: 0, maximum: 100000000 }
        monthlySelfConsumedKWh: { $ref: "#/components/schemas/MonthlyEnergy" }
        summerDay: { $ref: "#/components/schemas/TypicalDay" }
        winterDay: { $ref: "#/components/schemas/TypicalDay" }
        buyPrice: { type: string, pattern: "^\\d{1,12}(\\.\\d{1,4})?$" }
        sellPrice: { type: string, pattern: "^\\d{1,12}(\\.\\d{1,4})?$" }
        selfConsumptionSavings: { type: string, pattern: "^\\d{1,12}(\\.\\d{1,2})?$", description: "Per year. With surplusRevenue, it makes the annual savings." }
        surplusRevenue: { type: string, pattern: "^\\d{1,12}(\\.\\d{1,2})?$" }
        paybackYears: { type: number, format: double, minimum: 0, maximum: 100000000000000, nullable: true }
        roiPct: { type: number, format: double, minimum: -100, maximum: 1000000000000000000, nullable: true, description: Over 20 years. }
        planView: { $ref: "#/components/schemas/ProposalView" }
        perspectiveView: { $ref: "#/components/schemas/ProposalView" }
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
        systemCost: { type: string, pattern: "^\\d{1,12}(\\.\\d{1,2})?$" }
        version: { type: integer, description: Null until the server assigns it., nullable: true, readOnly: true }
        validUntil: { type: string, format: date, nullable: true, readOnly: true }
        createdBy: { type: string, nullable: true, readOnly: true }
        fileUri: { type: string, nullable: true, readOnly: true }
        html: { type: string, nullable: true, readOnly: true }
        content: { allOf: [ { $ref: "#/components/schemas/ProposalContent" } ], writeOnly: true }
paths:
  /proposals/{id}/file:
    parameters:
      - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    get:
      operationId: downloadProposalFile
      tags: [ simulations ]
      summary: The PDF that a device printed for a version.
      responses:
        "200":
          description: The file.
          content:
            application/pdf:
              schema: { type: string, format: binary }
        default:
          $ref: "#/components/responses/Error"
    put:
      operationId: uploadProposalFile
      tags: [ simulations ]
      summary: Stores the PDF of a version and sets its fileUri. The first upload is kept.
      requestBody:
        required: true
        content:
          application/pdf:
            schema: { type: string, format: binary }
      responses:
        "204":
          description: The version has a file.
        default:
          $ref: "#/components/responses/Error"
  /load-curve-summaries:
    post:
      operationId: summariseLoadCurve
      tags: [ simulations ]
      summary: Reads Enedis load curves (CSV or XLSX; at most 60 files and 10 MB) and stores nothing.
      description: The field of a refusal is files[index], or files[index].lines[number].
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [ files ]
              properties:
                files: { type: array, items: { type: string, format: binary } }
      responses:
        "200":
          description: The summary to store in a simulation.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LoadCurveSummary"
        default:
          $ref: "#/components/responses/Error"
