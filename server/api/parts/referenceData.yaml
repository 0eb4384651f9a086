paths:
  /reference-data:
    get:
      operationId: getReferenceData
      summary: The bundled sheets and tables, without the organisation's overlays.
      tags: [ referenceData ]
      parameters:
        - { name: If-None-Match, in: header, schema: { type: string, maxLength: 200 } }
      responses:
        "200":
          description: The bundled data.
          headers:
            ETag: { schema: { type: string } }
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ReferenceData" }
        "304":
          description: If-None-Match is the current ETag.
        default: { $ref: "#/components/responses/Error" }
components:
  schemas:
    IncomeRegion:
      type: string
      enum: [ ile_de_france, other ]
    Departement:
      type: object
      additionalProperties: false
      required: [ code, name, climateZone, incomeRegion, isOverseas, isZni ]
      properties:
        code: { type: string }
        name: { type: string }
        climateZone: { $ref: "#/components/schemas/ClimateZone" }
        incomeRegion: { $ref: "#/components/schemas/IncomeRegion" }
        isOverseas: { type: boolean }
        isZni: { type: boolean, description: Not connected to the mainland grid. }
    PostcodeException:
      description: A postcode with communes outside the departement of its prefix.
      type: object
      additionalProperties: false
      required: [ postcode, departement, communes, isShared ]
      properties:
        postcode: { type: string }
        departement: { type: string, description: The departement of the communes. }
        communes: { type: array, items: { type: string } }
        isShared: { type: boolean, description: The postcode also serves the departement of its prefix. }
    CertificateClassPeriod:
      type: object
      additionalProperties: false
      required: [ validFrom, validTo, precarityBrackets ]
      properties:
        validFrom: { type: string, format: date, x-go-type: string }
        validTo: { type: string, format: date, x-go-type: string, nullable: true }
        precarityBrackets: { type: array, items: { $ref: "#/components/schemas/IncomeBracket" } }
    IncomeCeilings:
      description: Inclusive ceilings of reference income, in euros.
      type: object
      additionalProperties: false
      required: [ bySize, perExtraPerson ]
      properties:
        bySize: { type: array, items: { type: integer, minimum: 0, maximum: 10000000 }, minItems: 5, maxItems: 5, description: Households of 1 to 5 people. }
        perExtraPerson: { type: integer, minimum: 0, maximum: 10000000 }
    IncomeRow:
      type: object
      additionalProperties: false
      required: [ key, year, region, very_modest, modest, intermediate ]
      properties:
        key: { type: string, description: "<year>-<region>" }
        year: { type: integer, minimum: 2000, maximum: 2100 }
        region: { $ref: "#/components/schemas/IncomeRegion" }
        very_modest: { $ref: "#/components/schemas/IncomeCeilings" }
        modest: { $ref: "#/components/schemas/IncomeCeilings" }
        intermediate: { $ref: "#/components/schemas/IncomeCeilings" }
    GrantRow:
      description: A MaPrimeRénov' measure. Dates are inclusive and compare with the submission date.
      type: object
      additionalProperties: false
      required: [ key, label, sheetCode, validFrom, validTo, amounts, expenseCeiling ]
      properties:
        key: { type: string, minLength: 1, maxLength: 200 }
        label: { $ref: "#/components/schemas/LocalizedText" }
        sheetCode: { type: string, minLength: 1, maxLength: 20 }
        conditions: { type: array, items: { $ref: "#/components/schemas/Condition" }, maxItems: 10, x-go-type-skip-optional-pointer: true }
        validFrom: { type: string, format: date, x-go-type: string }
        validTo: { type: string, format: date, x-go-type: string, nullable: true }
        amounts: { $ref: "#/components/schemas/BracketValues" }
        expenseCeiling: { $ref: "#/components/schemas/SheetDecimal" }
        quantityField: { allOf: [ { $ref: "#/components/schemas/FieldName" } ], description: The parameter that multiplies amounts and expenseCeiling. }
        maxQuantity: { type: number, format: double, minimum: 0 }
        requiredSheetCodes: { type: array, items: { type: string, maxLength: 20 }, maxItems: 20, x-go-type-skip-optional-pointer: true, description: The project must also have an operation under one of these sheets. }
    GrantLimits:
      type: object
      additionalProperties: false
      required: [ capRates, minBuildingAgeYears, minOverseasBuildingAgeYears ]
      properties:
        capRates: { allOf: [ { $ref: "#/components/schemas/BracketValues" } ], description: The share of the eligible expense that the grant and the CEE premium may cover together. }
        minBuildingAgeYears: { type: integer }
        minOverseasBuildingAgeYears: { type: integer }
    ReferenceData:
      type: object
      required: [ checkedUntil, sheets, certificateClasses, departements, postcodeExceptions, income, grant, grantLimits ]
      properties:
        checkedUntil: { type: string, format: date, x-go-type: string, description: Rules published after this date are unknown. }
        sheets: { type: array, items: { $ref: "#/components/schemas/SheetDefinition" } }
        certificateClasses: { type: array, items: { $ref: "#/components/schemas/CertificateClassPeriod" } }
        departements: { type: array, items: { $ref: "#/components/schemas/Departement" } }
        postcodeExceptions: { type: array, items: { $ref: "#/components/schemas/PostcodeException" } }
        income: { type: array, items: { $ref: "#/components/schemas/IncomeRow" } }
        grant: { type: array, items: { $ref: "#/components/schemas/GrantRow" } }
        grantLimits: { $ref: "#/components/schemas/GrantLimits" }
