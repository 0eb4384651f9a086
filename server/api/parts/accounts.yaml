paths:
  /health:
    get:
      operationId: getHealth
      tags: [accounts]
      summary: Liveness. It does not query the database.
      security: []
      responses:
        '200':
          description: The process is running.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Error' }
  /health/ready:
    get:
      operationId: getReadiness
      tags: [accounts]
      summary: Readiness. Status 503 while the database is unreachable.
      security: []
      responses:
        '200':
          description: The server can handle requests.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Error' }
  /.well-known/apple-app-site-association:
    get:
      operationId: getAppleAppSiteAssociation
      tags: [accounts]
      summary: The iOS apps that may use the passkeys of this domain.
      security: []
      responses:
        '200':
          description: The association file.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AppleAppSiteAssociation' }
        default: { $ref: '#/components/responses/Error' }
  /.well-known/assetlinks.json:
    get:
      operationId: getAssetLinks
      tags: [accounts]
      summary: The Android apps that may use the passkeys of this domain.
      security: []
      responses:
        '200':
          description: The Digital Asset Links statements.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AssetLinks' }
        default: { $ref: '#/components/responses/Error' }
  /auth/code/request:
    post:
      operationId: requestCode
      tags: [accounts]
      summary: Sends a one-time code by mail. Status 429 has a Retry-After header, in seconds.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeRequest' }
      responses:
        '204':
          description: The code was sent, whether or not an account exists.
        default: { $ref: '#/components/responses/Error' }
  /auth/code/verify:
    post:
      operationId: verifyCode
      tags: [accounts]
      summary: Signs in with a one-time code. Status 401 has code_incorrect, code_expired or code_attempts_exceeded.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeVerification' }
      responses:
        '200':
          description: Signed in.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuthTokens' }
        default: { $ref: '#/components/responses/Error' }
  /auth/refresh:
    post:
      operationId: refreshTokens
      tags: [accounts]
      summary: Rotates the refresh token. The new access token has the current role. Status 401 has refresh_token_invalid or membership_revoked.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshTokenRequest' }
      responses:
        '200':
          description: The new tokens.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuthTokens' }
        default: { $ref: '#/components/responses/Error' }
  /auth/sign-out:
    post:
      operationId: signOut
      tags: [accounts]
      summary: Revokes the refresh token and its family.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshTokenRequest' }
      responses:
        '204':
          description: The token is revoked or was unknown.
        default: { $ref: '#/components/responses/Error' }
  /auth/passkey/register/options:
    post:
      operationId: beginPasskeyRegistration
      tags: [accounts]
      summary: Starts the registration of a passkey.
      x-organisation-optional: true
      responses:
        '200':
          description: The creation options.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PasskeyChallenge' }
        default: { $ref: '#/components/responses/Error' }
  /auth/passkey/register:
    post:
      operationId: registerPasskey
      tags: [accounts]
      summary: Verifies and stores a new passkey.
      x-organisation-optional: true
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasskeyResponse' }
      responses:
        '201':
          description: The stored passkey.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Passkey' }
        default: { $ref: '#/components/responses/Error' }
  /auth/passkey/assert/options:
    post:
      operationId: beginPasskeyAssertion
      tags: [accounts]
      summary: Starts a sign-in with a discoverable passkey.
      security: []
      responses:
        '200':
          description: The request options.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PasskeyChallenge' }
        default: { $ref: '#/components/responses/Error' }
  /auth/passkey/assert:
    post:
      operationId: assertPasskey
      tags: [accounts]
      summary: Signs in with a passkey. Status 401 has passkey_invalid.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasskeyResponse' }
      responses:
        '200':
          description: Signed in.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuthTokens' }
        default: { $ref: '#/components/responses/Error' }
  /account:
    get:
      operationId: getAccount
      tags: [accounts]
      summary: The user's passkeys and received invitations.
      x-organisation-optional: true
      responses:
        '200':
          description: The account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Account' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteAccount
      tags: [accounts]
      summary: Deletes the user's account. Status 409 has last_admin.
      x-organisation-optional: true
      responses:
        '204':
          description: The account is deleted.
        default: { $ref: '#/components/responses/Error' }
  /account/passkeys/{id}:
    delete:
      operationId: deletePasskey
      tags: [accounts]
      summary: Removes one of the user's passkeys.
      x-organisation-optional: true
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204':
          description: The passkey is removed.
        default: { $ref: '#/components/responses/Error' }
  /account/invitations/{id}/accept:
    post:
      operationId: acceptInvitation
      tags: [accounts]
      summary: Joins the inviting organisation. Refresh the tokens afterwards.
      x-organisation-optional: true
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: The new membership.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Membership' }
        default: { $ref: '#/components/responses/Error' }
  /organisations:
    post:
      operationId: createOrganisation
      tags: [accounts]
      summary: Creates an organisation with the user as its admin. Refresh the tokens afterwards. Status 409 has already_member.
      x-organisation-optional: true
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OrganisationCreation' }
      responses:
        '201':
          description: The new membership.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Membership' }
        default: { $ref: '#/components/responses/Error' }
  /organisation-logo:
    put:
      operationId: putOrganisationLogo
      tags: [accounts]
      summary: Replaces the logo with a PNG or JPEG file, scaled down to fit the record. Admins only.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
      responses:
        '204':
          description: The logo is stored.
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteOrganisationLogo
      tags: [accounts]
      summary: Removes the logo. Admins only.
      responses:
        '204':
          description: The logo is removed.
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ErrorCode:
      type: string
      enum: [code_incorrect, code_expired, code_attempts_exceeded, refresh_token_invalid, passkey_invalid, organisation_required, already_member, already_invited, invitation_expired, last_admin, mail_unavailable, image_invalid]
    Language:
      type: string
      enum: [fr, en]
    Health:
      type: object
      additionalProperties: false
      required: [status]
      properties:
        status: { type: string, enum: [ok] }
    AppleAppSiteAssociation:
      type: object
      additionalProperties: false
      required: [webcredentials]
      properties:
        webcredentials:
          type: object
          additionalProperties: false
          required: [apps]
          properties:
            apps: { type: array, items: { type: string } }
    AssetLinks:
      type: array
      items: { $ref: '#/components/schemas/AssetLink' }
    AssetLink:
      type: object
      additionalProperties: false
      required: [relation, target]
      properties:
        relation: { type: array, items: { type: string } }
        target: { $ref: '#/components/schemas/AssetLinkTarget' }
    AssetLinkTarget:
      type: object
      additionalProperties: false
      required: [namespace, package_name, sha256_cert_fingerprints]
      properties:
        namespace: { type: string }
        package_name: { type: string }
        sha256_cert_fingerprints: { type: array, items: { type: string } }
    CodeRequest:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: { type: string, maxLength: 254, description: Case and outer spaces are ignored. }
        language: { $ref: '#/components/schemas/Language' }
    CodeVerification:
      type: object
      additionalProperties: false
      required: [email, code]
      properties:
        email: { type: string, maxLength: 254, description: Case and outer spaces are ignored. }
        code: { type: string, pattern: '^\d{6}$' }
    AuthTokens:
      type: object
      additionalProperties: false
      required: [accessToken, refreshToken]
      properties:
        accessToken: { type: string, description: A JWT whose payload is AccessTokenClaims. }
        refreshToken: { type: string }
    AccessTokenClaims:
      description: orgId and role are absent until the user belongs to an organisation.
      type: object
      required: [userId, email, exp]
      properties:
        userId: { type: string, format: uuid }
        email: { type: string }
        orgId: { type: string, format: uuid }
        role: { $ref: '#/components/schemas/Role' }
        exp: { type: integer, format: int64 }
    RefreshTokenRequest:
      type: object
      additionalProperties: false
      required: [refreshToken]
      properties:
        refreshToken: { type: string, maxLength: 200 }
    PasskeyChallenge:
      type: object
      additionalProperties: false
      required: [challengeId, publicKey]
      properties:
        challengeId: { type: string, format: uuid }
        publicKey: { type: object, additionalProperties: true, x-go-type: any, description: WebAuthn options in their JSON form. }
    PasskeyResponse:
      type: object
      additionalProperties: false
      required: [challengeId, credential]
      properties:
        challengeId: { type: string, format: uuid }
        credential: { type: object, additionalProperties: true, x-go-type: json.RawMessage, description: A PublicKeyCredential in its JSON form. }
    Passkey:
      type: object
      additionalProperties: false
      required: [id, createdAt, lastUsedAt, isSynced]
      properties:
        id: { type: string, format: uuid }
        createdAt: { type: string, format: date-time }
        lastUsedAt: { type: string, format: date-time, nullable: true }
        isSynced: { type: boolean, description: Whether a password manager backs it up. }
    ReceivedInvitation:
      type: object
      additionalProperties: false
      required: [id, organisationName, role, invitedByEmail, expiresAt]
      properties:
        id: { type: string, format: uuid }
        organisationName: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        invitedByEmail: { type: string }
        expiresAt: { type: string, format: date-time }
    Account:
      type: object
      additionalProperties: false
      required: [userId, email, passkeys, invitations]
      properties:
        userId: { type: string, format: uuid }
        email: { type: string }
        passkeys: { type: array, items: { $ref: '#/components/schemas/Passkey' } }
        invitations: { type: array, items: { $ref: '#/components/schemas/ReceivedInvitation' } }
    OrganisationCreation:
      type: object
      additionalProperties: false
      required: [name, siren]
      properties:
        name: { type: string, minLength: 1, maxLength: 200, pattern: '\S' }
        siren: { type: string, pattern: '^\d{9}$' }
    Membership:
      type: object
      additionalProperties: false
      required: [orgId, role]
      properties:
        orgId: { type: string, format: uuid }
        role: { $ref: '#/components/schemas/Role' }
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
      required: [ id, orgId, syncVersion, createdAt, updatedAt, name, siren, address, postcode, city, phone, email, rgeNumber, logo, buyPrice, buyPriceDate, sellPrice, sellPriceDate, panelWp, systemLossPct, proposalValidityDays, defaultContractorId ]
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
