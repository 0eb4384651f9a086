components:
  schemas:
    Role:
      type: string
      enum: [ admin, editor, viewer ]
    Organisation:
      description: The tenant and its defaults. Its id equals orgId.
      x-record:
        entity: organisation
        collection: organisations
        writeRole: admin
        actions: [ update ]
      type: object
      additionalProperties: false
      required: [ id, orgId, syncVersion, createdAt, updatedAt, name, siren, address, postcode, city, phone, email, rgeNumber, logo, buyPrice, buyPriceDate, sellPrice, sellPriceDate, panelWp, panelLengthM, panelWidthM, systemLossPct, proposalValidityDays, defaultContractorId ]
      properties:
        id: { type: string, format: uuid, readOnly: true }
        orgId: { type: string, format: uuid, readOnly: true }
        syncVersion: { type: integer, format: int64, readOnly: true }
        createdAt: { type: string, format: date-time, readOnly: true }
        updatedAt: { type: string, format: date-time, readOnly: true }
        name: { type: string, maxLength: 200, minLength: 1 }
        siren: { type: string, pattern: "^\\d{9}$" }
        address: { type: string, maxLength: 200, nullable: true }
        postcode: { type: string, pattern: "^\\d{5}$", nullable: true }
        city: { type: string, maxLength: 200, nullable: true }
        phone: { type: string, maxLength: 30, nullable: true }
        email: { type: string, maxLength: 254, format: email, nullable: true }
        rgeNumber: { type: string, maxLength: 50, nullable: true }
        logo: { type: string, maxLength: 200000, description: PNG or JPEG data URI., nullable: true, readOnly: true }
        buyPrice: { type: string, pattern: "^\\d{1,12}(\\.\\d{1,4})?$", default: "0.2001" }
        buyPriceDate: { type: string, format: date, default: 2026-08-01 }
        sellPrice: { type: string, pattern: "^\\d{1,12}(\\.\\d{1,4})?$", default: "0.011" }
        sellPriceDate: { type: string, format: date, default: 2026-06-05 }
        panelWp: { type: integer, minimum: 1, maximum: 1000, default: 400 }
        panelLengthM: { type: number, format: double, minimum: 0.3, maximum: 3, default: 1.722 }
        panelWidthM: { type: number, format: double, minimum: 0.3, maximum: 3, default: 1.134 }
        systemLossPct: { type: number, format: double, minimum: 0, maximum: 100, default: 14 }
        proposalValidityDays: { type: integer, minimum: 1, maximum: 365, default: 30 }
        defaultContractorId: { type: string, format: uuid, nullable: true }
    Member:
      description: A user in an organisation.
      x-record:
        entity: member
        collection: members
        writeRole: admin
        actions: [ update, delete ]
      type: object
      additionalProperties: false
      required: [ id, orgId, syncVersion, createdAt, updatedAt, userId, email, role ]
      properties:
        id: { type: string, format: uuid, readOnly: true }
        orgId: { type: string, format: uuid, readOnly: true }
        syncVersion: { type: integer, format: int64, readOnly: true }
        createdAt: { type: string, format: date-time, readOnly: true }
        updatedAt: { type: string, format: date-time, readOnly: true }
        userId: { type: string, format: uuid, readOnly: true }
        email: { type: string, maxLength: 254, format: email, readOnly: true }
        role: { $ref: "#/components/schemas/Role" }
    Invitation:
      description: A pending invitation. Accepting or cancelling it deletes it.
      x-record:
        entity: invitation
        collection: invitations
        writeRole: admin
        actions: [ create, update, delete ]
      type: object
      additionalProperties: false
      required: [ id, orgId, syncVersion, createdAt, updatedAt, email, role, invitedBy, expiresAt, sentAt ]
      properties:
        id: { type: string, format: uuid, readOnly: true }
        orgId: { type: string, format: uuid, readOnly: true }
        syncVersion: { type: integer, format: int64, readOnly: true }
        createdAt: { type: string, format: date-time, readOnly: true }
        updatedAt: { type: string, format: date-time, readOnly: true }
        email: { type: string, maxLength: 254, format: email, x-immutable: true }
        role: { $ref: "#/components/schemas/Role" }
        invitedBy: { type: string, format: uuid, description: User id of the author., readOnly: true }
        expiresAt: { type: string, format: date-time, readOnly: true }
        sentAt: { type: string, format: date-time, nullable: true, readOnly: true }
        resend: { type: boolean, writeOnly: true }
