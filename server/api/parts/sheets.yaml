# The format of a standardised operation sheet. docs/cee.md explains how it is evaluated.
components:
  schemas:
    SheetDecimal:
      type: string
      pattern: "^\\d{1,9}(\\.\\d{1,4})?$"
    FieldName:
      description: A parameter of the sheet, or one of climateZone, housingType, incomeBracket, isMainResidence, isOverseas, isZni, signedAt and completedAt.
      type: string
      pattern: "^[a-zA-Z][a-zA-Z0-9]{0,39}$"
    ConditionValue:
      x-go-type: any
      oneOf:
        - { type: number }
        - { type: boolean }
        - { type: string, maxLength: 50 }
        - { type: array, items: { type: string, maxLength: 50 }, maxItems: 20 }
    Operator:
      type: string
      enum: [ eq, in, gt, gte, lt, lte ]
    ParameterType:
      type: string
      enum: [ number, integer, boolean, choice ]
    LookupTableKind:
      type: string
      enum: [ amount, factor ]
    LocalizedText:
      type: object
      additionalProperties: false
      required: [ fr, en ]
      properties:
        fr: { type: string, minLength: 1, maxLength: 400 }
        en: { type: string, minLength: 1, maxLength: 400 }
    Condition:
      description: A comparison. A list of conditions holds when all of them hold.
      type: object
      additionalProperties: false
      required: [ field, op, value ]
      properties:
        field: { $ref: "#/components/schemas/FieldName" }
        op: { $ref: "#/components/schemas/Operator" }
        value: { $ref: "#/components/schemas/ConditionValue" }
        holdsIfMissing: { type: boolean, x-go-type-skip-optional-pointer: true, description: The condition holds while the field has no value. }
    ParameterOption:
      type: object
      additionalProperties: false
      required: [ value, label ]
      properties:
        value: { type: string, minLength: 1, maxLength: 50 }
        label: { $ref: "#/components/schemas/LocalizedText" }
    ParameterDefinition:
      description: A field of the operation form. It applies only while its conditions hold, and they name earlier parameters only.
      type: object
      additionalProperties: false
      required: [ name, type, label ]
      properties:
        name: { $ref: "#/components/schemas/FieldName" }
        type: { $ref: "#/components/schemas/ParameterType" }
        label: { $ref: "#/components/schemas/LocalizedText" }
        help: { $ref: "#/components/schemas/LocalizedText" }
        unit: { type: string, maxLength: 20 }
        minimum: { type: number, format: double }
        maximum: { type: number, format: double }
        options: { type: array, items: { $ref: "#/components/schemas/ParameterOption" }, maxItems: 20, x-go-type-skip-optional-pointer: true }
        default: { type: number, format: double, description: Used while a numeric parameter has no value. }
        isOptional: { type: boolean, x-go-type-skip-optional-pointer: true }
        conditions: { type: array, items: { $ref: "#/components/schemas/Condition" }, maxItems: 10, x-go-type-skip-optional-pointer: true }
    ParameterSchema:
      type: object
      additionalProperties: false
      required: [ fields ]
      properties:
        fields: { type: array, items: { $ref: "#/components/schemas/ParameterDefinition" }, maxItems: 30 }
    Band:
      description: A range of numbers, with at most one lower and one upper bound.
      type: object
      additionalProperties: false
      properties:
        gte: { type: number, format: double }
        gt: { type: number, format: double }
        lt: { type: number, format: double }
        lte: { type: number, format: double }
    ZoneValues:
      type: object
      additionalProperties: false
      required: [ H1, H2, H3 ]
      properties:
        H1: { $ref: "#/components/schemas/SheetDecimal" }
        H2: { $ref: "#/components/schemas/SheetDecimal" }
        H3: { $ref: "#/components/schemas/SheetDecimal" }
    LookupRow:
      description: A row has either value or valueByZone.
      type: object
      additionalProperties: false
      properties:
        choices: { type: object, maxProperties: 5, additionalProperties: { type: string, maxLength: 50 }, x-go-type-skip-optional-pointer: true, description: The option that each choice field must have. }
        band: { $ref: "#/components/schemas/Band" }
        value: { $ref: "#/components/schemas/SheetDecimal" }
        valueByZone: { $ref: "#/components/schemas/ZoneValues" }
    LookupTable:
      description: Gives the value of the row that matches the operation.
      type: object
      additionalProperties: false
      required: [ kind, label, rows ]
      properties:
        kind: { $ref: "#/components/schemas/LookupTableKind" }
        label: { $ref: "#/components/schemas/LocalizedText" }
        conditions: { type: array, items: { $ref: "#/components/schemas/Condition" }, maxItems: 10, x-go-type-skip-optional-pointer: true }
        bandField: { $ref: "#/components/schemas/FieldName" }
        rows: { type: array, items: { $ref: "#/components/schemas/LookupRow" }, minItems: 1, maxItems: 60 }
    Quantity:
      description: A numeric parameter that multiplies the amount.
      type: object
      additionalProperties: false
      required: [ field ]
      properties:
        field: { $ref: "#/components/schemas/FieldName" }
        conditions: { type: array, items: { $ref: "#/components/schemas/Condition" }, maxItems: 10, x-go-type-skip-optional-pointer: true }
    ForfaitTable:
      description: baseCumac is the product of the tables and quantities whose conditions hold.
      type: object
      additionalProperties: false
      required: [ tables, quantities ]
      properties:
        tables: { type: array, items: { $ref: "#/components/schemas/LookupTable" }, minItems: 1, maxItems: 10 }
        quantities: { type: array, items: { $ref: "#/components/schemas/Quantity" }, maxItems: 5 }
    Criterion:
      description: Applies while its conditions hold. It passes when the comparison holds and, if anyOf is present, one of its groups holds.
      type: object
      additionalProperties: false
      required: [ id, field, op, value, message ]
      properties:
        id: { type: string, pattern: "^[a-zA-Z][a-zA-Z0-9_]{0,39}$" }
        field: { $ref: "#/components/schemas/FieldName" }
        op: { $ref: "#/components/schemas/Operator" }
        value: { $ref: "#/components/schemas/ConditionValue" }
        message: { allOf: [ { $ref: "#/components/schemas/LocalizedText" } ], description: "The requirement. The app replaces {value} with value." }
        conditions: { type: array, items: { $ref: "#/components/schemas/Condition" }, maxItems: 10, x-go-type-skip-optional-pointer: true }
        anyOf: { type: array, items: { type: array, items: { $ref: "#/components/schemas/Condition" }, minItems: 1, maxItems: 10 }, maxItems: 10, x-go-type-skip-optional-pointer: true }
    BracketValues:
      type: object
      additionalProperties: false
      required: [ very_modest, modest, intermediate, high ]
      properties:
        very_modest: { $ref: "#/components/schemas/SheetDecimal" }
        modest: { $ref: "#/components/schemas/SheetDecimal" }
        intermediate: { $ref: "#/components/schemas/SheetDecimal" }
        high: { $ref: "#/components/schemas/SheetDecimal" }
    FactorRule:
      description: "finalCumac = baseCumac × factor + addition. Rules do not stack: the highest factor that applies is used."
      type: object
      additionalProperties: false
      required: [ label, validFrom, validTo, factors ]
      properties:
        label: { $ref: "#/components/schemas/LocalizedText" }
        validFrom: { type: string, format: date, x-go-type: string }
        validTo: { type: string, format: date, x-go-type: string, nullable: true }
        conditions: { type: array, items: { $ref: "#/components/schemas/Condition" }, maxItems: 10, x-go-type-skip-optional-pointer: true }
        factors: { $ref: "#/components/schemas/BracketValues" }
        additions: { $ref: "#/components/schemas/BracketValues" }
        bonusCode: { type: string, minLength: 1, maxLength: 10, description: The code of the bonus in exports. }
    QualificationRequirement:
      description: The contractor must hold one of these RGE categories on the signature date.
      type: object
      additionalProperties: false
      required: [ categories ]
      properties:
        categories: { type: array, items: { type: integer, minimum: 1, maximum: 30 }, minItems: 1, maxItems: 10 }
        conditions: { type: array, items: { $ref: "#/components/schemas/Condition" }, maxItems: 10, x-go-type-skip-optional-pointer: true }
    Exclusion:
      description: Sheets that cannot be claimed in the same project.
      type: object
      additionalProperties: false
      required: [ sheetCodes ]
      properties:
        sheetCodes: { type: array, items: { type: string, minLength: 1, maxLength: 20 }, minItems: 1, maxItems: 20 }
        conditions: { type: array, items: { $ref: "#/components/schemas/Condition" }, maxItems: 10, x-go-type-skip-optional-pointer: true }
    SheetDetails:
      description: Labels, source and file-level rules.
      type: object
      additionalProperties: false
      required: [ title, source, requiresVisit, minDaysBeforeWorks, qualifications, exclusions ]
      properties:
        title: { $ref: "#/components/schemas/LocalizedText" }
        source: { type: string, maxLength: 400 }
        caveat: { allOf: [ { $ref: "#/components/schemas/LocalizedText" } ], description: What is unverified in this version. }
        requiresVisit: { type: boolean }
        minDaysBeforeWorks: { type: integer, minimum: 0, maximum: 60, description: Days from the signature to the earliest start of works. }
        qualifications: { type: array, items: { $ref: "#/components/schemas/QualificationRequirement" }, maxItems: 5 }
        exclusions: { type: array, items: { $ref: "#/components/schemas/Exclusion" }, maxItems: 5 }
    SheetDefinition:
      description: A sheet version, bundled or not. Dates are inclusive and compare with signedAt.
      type: object
      additionalProperties: false
      required: [ id, code, version, validFrom, validTo, params, forfaitTable, criteria, precarityFactors, details ]
      properties:
        id: { type: string, format: uuid, x-go-type: string }
        code: { type: string }
        version: { type: string }
        validFrom: { type: string, format: date, x-go-type: string }
        validTo: { type: string, format: date, x-go-type: string, nullable: true }
        params: { $ref: "#/components/schemas/ParameterSchema" }
        forfaitTable: { $ref: "#/components/schemas/ForfaitTable" }
        criteria: { type: array, items: { $ref: "#/components/schemas/Criterion" } }
        precarityFactors: { type: array, items: { $ref: "#/components/schemas/FactorRule" } }
        details: { $ref: "#/components/schemas/SheetDetails" }
