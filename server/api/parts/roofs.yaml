components:
  schemas:
    Point3:
      type: object
      additionalProperties: false
      required: [ x, y, z ]
      properties:
        x: { type: number, format: double, minimum: -1000, maximum: 1000 }
        y: { type: number, format: double, minimum: -1000, maximum: 1000 }
        z: { type: number, format: double, minimum: -1000, maximum: 1000 }
    Point2:
      type: object
      additionalProperties: false
      required: [ x, y ]
      properties:
        x: { type: number, format: double, minimum: -1000, maximum: 1000 }
        y: { type: number, format: double, minimum: -1000, maximum: 1000 }
    PanelOrientation:
      type: string
      enum: [ portrait, landscape ]
    RoofFace:
      description: "A rigid planar polygon, in metres: x east, y north, z up."
      x-record:
        entity: roofFace
        collection: roof-faces
        writeRole: editor
        actions: [ create, update, delete ]
      type: object
      additionalProperties: false
      required: [ id, orgId, syncVersion, createdAt, updatedAt, projectId, name, sortIndex, vertices, tilt, azimuth, panelCount, panelOrientation, setbackM ]
      properties:
        id: { type: string, format: uuid, readOnly: true }
        orgId: { type: string, format: uuid, readOnly: true }
        syncVersion: { type: integer, format: int64, readOnly: true }
        createdAt: { type: string, format: date-time, readOnly: true }
        updatedAt: { type: string, format: date-time, readOnly: true }
        projectId: { type: string, format: uuid, x-immutable: true }
        name: { type: string, maxLength: 200, nullable: true }
        sortIndex: { type: integer, minimum: 0, maximum: 1000000, default: 0 }
        vertices: { type: array, items: { $ref: "#/components/schemas/Point3" }, minItems: 3, maxItems: 64 }
        tilt: { type: number, format: double, minimum: 0, maximum: 90 }
        azimuth: { type: number, format: double, minimum: -180, maximum: 180 }
        panelCount: { type: integer, minimum: 0, maximum: 1000, default: 0 }
        panelOrientation: { allOf: [ { $ref: "#/components/schemas/PanelOrientation" } ], default: portrait }
        setbackM: { type: number, format: double, minimum: 0, maximum: 5, default: 0.3 }
    ShadeZone:
      description: A polygon in the plane of its face, in metres.
      x-record:
        entity: shadeZone
        collection: shade-zones
        writeRole: editor
        actions: [ create, update, delete ]
      type: object
      additionalProperties: false
      required: [ id, orgId, syncVersion, createdAt, updatedAt, roofFaceId, projectId, name, vertices, lossPct ]
      properties:
        id: { type: string, format: uuid, readOnly: true }
        orgId: { type: string, format: uuid, readOnly: true }
        syncVersion: { type: integer, format: int64, readOnly: true }
        createdAt: { type: string, format: date-time, readOnly: true }
        updatedAt: { type: string, format: date-time, readOnly: true }
        roofFaceId: { type: string, format: uuid, x-immutable: true }
        projectId: { type: string, format: uuid, readOnly: true }
        name: { type: string, maxLength: 200, nullable: true }
        vertices: { type: array, items: { $ref: "#/components/schemas/Point2" }, minItems: 3, maxItems: 64 }
        lossPct: { type: number, format: double, minimum: 0, maximum: 100 }
