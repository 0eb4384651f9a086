# Generated from parts/ by npm run generate. Do not edit.
openapi: 3.0.3
info:
  title: Adret API
  version: 1.0.0
  description: Money, prices and kWh cumac are decimal strings. Calendar dates are YYYY-MM-DD.
paths:
  /health:
    get:
      operationId: getHealth
      tags:
        - accounts
      summary: Liveness. It does not query the database.
      security: []
      responses:
        "200":
          description: The process is running.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Health"
        default:
          $ref: "#/components/responses/Error"
  /health/ready:
    get:
      operationId: getReadiness
      tags:
        - accounts
      summary: Readiness. Status 503 while the database is unreachable.
      security: []
      responses:
        "200":
          description: The server can handle requests.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Health"
        default:
          $ref: "#/components/responses/Error"
  /.well-known/apple-app-site-association:
    get:
      operationId: getAppleAppSiteAssociation
      tags:
        - accounts
      summary: The iOS apps that may use the passkeys of this domain.
      security: []
      responses:
        "200":
          description: The association file.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AppleAppSiteAssociation"
        default:
          $ref: "#/components/responses/Error"
  /.well-known/assetlinks.json:
    get:
      operationId: getAssetLinks
      tags:
        - accounts
      summary: The Android apps that may use the passkeys of this domain.
      security: []
      responses:
        "200":
          description: The Digital Asset Links statements.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AssetLinks"
        default:
          $ref: "#/components/responses/Error"
  /auth/code/request:
    post:
      operationId: requestCode
      tags:
        - accounts
      summary: Sends a one-time code by mail. Status 429 has a Retry-After header, in seconds.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CodeRequest"
      responses:
        "204":
          description: The code was sent, whether or not an account exists.
        default:
          $ref: "#/components/responses/Error"
  /auth/code/verify:
    post:
      operationId: verifyCode
      tags:
        - accounts
      summary: Signs in with a one-time code. Status 401 has code_incorrect, code_expired or code_attempts_exceeded.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CodeVerification"
      responses:
        "200":
          description: Signed in.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AuthTokens"
        default:
          $ref: "#/components/responses/Error"
  /auth/refresh:
    post:
      operationId: refreshTokens
      tags:
        - accounts
      summary: Rotates the refresh token. The new access token has the current role. Status 401 has refresh_token_invalid or membership_revoked.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RefreshTokenRequest"
      responses:
        "200":
          description: The new tokens.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AuthTokens"
        default:
          $ref: "#/components/responses/Error"
  /auth/sign-out:
    post:
      operationId: signOut
      tags:
        - accounts
      summary: Revokes the refresh token and its family.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RefreshTokenRequest"
      responses:
        "204":
          description: The token is revoked or was unknown.
        default:
          $ref: "#/components/responses/Error"
  /auth/passkey/register/options:
    post:
      operationId: beginPasskeyRegistration
      tags:
        - accounts
      summary: Starts the registration of a passkey.
      x-organisation-optional: true
      responses:
        "200":
          description: The creation options.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PasskeyChallenge"
        default:
          $ref: "#/components/responses/Error"
  /auth/passkey/register:
    post:
      operationId: registerPasskey
      tags:
        - accounts
      summary: Verifies and stores a new passkey.
      x-organisation-optional: true
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PasskeyResponse"
      responses:
        "201":
          description: The stored passkey.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Passkey"
        default:
          $ref: "#/components/responses/Error"
  /auth/passkey/assert/options:
    post:
      operationId: beginPasskeyAssertion
      tags:
        - accounts
      summary: Starts a sign-in with a discoverable passkey.
      security: []
      responses:
        "200":
          description: The request options.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PasskeyChallenge"
        default:
          $ref: "#/components/responses/Error"
  /auth/passkey/assert:
    post:
      operationId: assertPasskey
      tags:
        - accounts
      summary: Signs in with a passkey. Status 401 has passkey_invalid.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PasskeyResponse"
      responses:
        "200":
          description: Signed in.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AuthTokens"
        default:
          $ref: "#/components/responses/Error"
  /account:
    get:
      operationId: getAccount
      tags:
        - accounts
      summary: The user's passkeys and received invitations.
      x-organisation-optional: true
      responses:
        "200":
          description: The account.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Account"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteAccount
      tags:
        - accounts
      summary: Deletes the user's account. Status 409 has last_admin.
      x-organisation-optional: true
      responses:
        "204":
          description: The account is deleted.
        default:
          $ref: "#/components/responses/Error"
  /account/passkeys/{id}:
    delete:
      operationId: deletePasskey
      tags:
        - accounts
      summary: Removes one of the user's passkeys.
      x-organisation-optional: true
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        "204":
          description: The passkey is removed.
        default:
          $ref: "#/components/responses/Error"
  /account/invitations/{id}/accept:
    post:
      operationId: acceptInvitation
      tags:
        - accounts
      summary: Joins the inviting organisation. Refresh the tokens afterwards.
      x-organisation-optional: true
      parameters:
        - name: id
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        "200":
          description: The new membership.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Membership"
        default:
          $ref: "#/components/responses/Error"
  /organisations:
    post:
      operationId: createOrganisation
      tags:
        - accounts
      summary: Creates an organisation with the user as its admin. Refresh the tokens afterwards. Status 409 has already_member.
      x-organisation-optional: true
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/OrganisationCreation"
      responses:
        "201":
          description: The new membership.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Membership"
        default:
          $ref: "#/components/responses/Error"
    get:
      operationId: listOrganisationRecords
      tags:
        - records
      responses:
        "200":
          description: Records in id order.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: "#/components/schemas/Organisation"
        default:
          $ref: "#/components/responses/Error"
      parameters:
        - name: after
          in: query
          schema:
            type: string
            format: uuid
        - name: limit
          in: query
          schema:
            type: integer
            minimum: 1
            maximum: 1000
  /organisation-logo:
    put:
      operationId: putOrganisationLogo
      tags:
        - accounts
      summary: Replaces the logo with a PNG or JPEG file, scaled down to fit the record. Admins only.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required:
                - file
              properties:
                file:
                  type: string
                  format: binary
      responses:
        "204":
          description: The logo is stored.
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteOrganisationLogo
      tags:
        - accounts
      summary: Removes the logo. Admins only.
      responses:
        "204":
          description: The logo is removed.
        default:
          $ref: "#/components/responses/Error"
  /batches/{id}/close:
    parameters:
      - $ref: "#/components/parameters/BatchId"
    post:
      operationId: closeBatch
      tags:
        - batches
      summary: Re-evaluates the operations, then freezes the batch. Repeating the request returns the closed batch.
      description: A 422 batch_not_closable has one field error per obstacle. Its field is operationIds (empty_batch) or operations.<id> (ineligible, completion_in_future, filing_deadline_passed).
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CloseBatchRequest"
      responses:
        "200":
          description: The closed batch.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Batch"
        default:
          $ref: "#/components/responses/Error"
  /batches/{id}/export:
    parameters:
      - $ref: "#/components/parameters/BatchId"
      - name: format
        in: query
        description: Defaults to xml.
        schema:
          $ref: "#/components/schemas/ExportFormat"
    post:
      operationId: exportBatch
      tags:
        - batches
      summary: Stores the export of a closed batch on the first request, and returns the same bytes on every request.
      responses:
        "200":
          $ref: "#/components/responses/BatchExport"
        default:
          $ref: "#/components/responses/Error"
    get:
      operationId: downloadBatchExport
      tags:
        - batches
      summary: Returns an export that is already stored. Viewers may call it.
      responses:
        "200":
          $ref: "#/components/responses/BatchExport"
        default:
          $ref: "#/components/responses/Error"
  /batches/{id}/settlements:
    parameters:
      - $ref: "#/components/parameters/BatchId"
    post:
      operationId: recordSettlement
      tags:
        - batches
      summary: Records a payment on a batch that is not open.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RecordSettlementRequest"
      responses:
        "201":
          description: The settlement.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Settlement"
        default:
          $ref: "#/components/responses/Error"
  /batches/{id}/history:
    parameters:
      - $ref: "#/components/parameters/BatchId"
    get:
      operationId: downloadBatchHistory
      tags:
        - batches
      summary: The audit entries of a batch, its operations and its settlements, oldest first.
      responses:
        "200":
          description: An XLSX workbook.
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
        default:
          $ref: "#/components/responses/Error"
  /backup-status:
    get:
      operationId: getBackupStatus
      tags:
        - operations
      summary: The state of WAL archiving and of the last backup. Admins only.
      responses:
        "200":
          description: The current state.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/BackupStatus"
        default:
          $ref: "#/components/responses/Error"
  /reference-data:
    get:
      operationId: getReferenceData
      summary: The bundled sheets and tables, without the organisation's overlays.
      tags:
        - referenceData
      parameters:
        - name: If-None-Match
          in: header
          schema:
            type: string
            maxLength: 200
      responses:
        "200":
          description: The bundled data.
          headers:
            ETag:
              schema:
                type: string
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ReferenceData"
        "304":
          description: If-None-Match is the current ETag.
        default:
          $ref: "#/components/responses/Error"
  /proposals/{id}/file:
    parameters:
      - name: id
        in: path
        required: true
        schema:
          type: string
          format: uuid
    get:
      operationId: downloadProposalFile
      tags:
        - simulations
      summary: The PDF that a device printed for a version.
      responses:
        "200":
          description: The file.
          content:
            application/pdf:
              schema:
                type: string
                format: binary
        default:
          $ref: "#/components/responses/Error"
    put:
      operationId: uploadProposalFile
      tags:
        - simulations
      summary: Stores the PDF of a version and sets its fileUri. The first upload is kept.
      requestBody:
        required: true
        content:
          application/pdf:
            schema:
              type: string
              format: binary
      responses:
        "204":
          description: The version has a file.
        default:
          $ref: "#/components/responses/Error"
  /load-curve-summaries:
    post:
      operationId: summariseLoadCurve
      tags:
        - simulations
      summary: Reads Enedis load curves (CSV or XLSX; at most 60 files and 10 MB) and stores nothing.
      description: The field of a refusal is files[index], or files[index].lines[number].
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required:
                - files
              properties:
                files:
                  type: array
                  items:
                    type: string
                    format: binary
      responses:
        "200":
          description: The summary to store in a simulation.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LoadCurveSummary"
        default:
          $ref: "#/components/responses/Error"
  /sync:
    get:
      operationId: pullChanges
      tags:
        - sync
      summary: Records changed after a cursor, in version order.
      parameters:
        - name: since
          in: query
          description: The version of the previous page. Omitted for a full pull.
          schema:
            type: integer
            format: int64
            minimum: 0
        - name: epoch
          in: query
          description: The epoch of the previous page. If it differs from the current one, since is ignored.
          schema:
            type: string
            format: uuid
        - name: entities
          in: query
          description: Restricts the pull to these entities.
          schema:
            type: array
            items:
              $ref: "#/components/schemas/EntityName"
        - name: limit
          in: query
          description: Maximum number of records and tombstones in the page.
          schema:
            type: integer
            minimum: 1
            maximum: 5000
      responses:
        "200":
          description: One page of changes.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PullPage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: pushMutations
      tags:
        - sync
      summary: Applies queued edits in order, with a status for each.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PushRequest"
      responses:
        "200":
          description: One result per mutation, in order.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PushResponse"
        default:
          $ref: "#/components/responses/Error"
  /sync/receipts:
    post:
      operationId: listMutationReceipts
      tags:
        - sync
      summary: Tells which of the user's mutations have a stored result. After a restore, the others were lost.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required:
                - mutationIds
              properties:
                mutationIds:
                  type: array
                  items:
                    type: string
                    format: uuid
                  maxItems: 2000
      responses:
        "200":
          description: The ids that have a result.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MutationReceipts"
        default:
          $ref: "#/components/responses/Error"
  /sync/socket:
    get:
      operationId: openSyncSocket
      tags:
        - sync
      summary: A WebSocket that tells the client when to pull.
      description: "The client's first text frame is {\"accessToken\": \"…\"}. The server sends {\"type\": \"sync_required\"} at once and after each change in the organisation, and {\"type\": \"heartbeat\"} every 25 seconds. It closes with code 4401 when the token is invalid or expires, or when the member is removed."
      security: []
      responses:
        "101":
          description: The connection is upgraded.
        default:
          $ref: "#/components/responses/Error"
  /audit-entries:
    get:
      operationId: listAuditEntries
      tags:
        - sync
      summary: Audit entries. Ascending with after, otherwise descending.
      parameters:
        - name: after
          in: query
          description: Exclusive lower bound on sequence.
          schema:
            type: integer
            format: int64
            minimum: 0
        - name: before
          in: query
          description: Exclusive upper bound on sequence.
          schema:
            type: integer
            format: int64
            minimum: 0
        - name: projectId
          in: query
          schema:
            type: string
            format: uuid
        - name: batchId
          in: query
          schema:
            type: string
            format: uuid
        - name: limit
          in: query
          schema:
            type: integer
            minimum: 1
            maximum: 2000
      responses:
        "200":
          description: One page of entries.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required:
                  - entries
                  - hasMore
                properties:
                  entries:
                    type: array
                    items:
                      $ref: "#/components/schemas/AuditEntry"
                  hasMore:
                    type: boolean
        default:
          $ref: "#/components/responses/Error"
  /organisations/{id}:
    parameters:
      - name: id
        in: path
        required: true
        schema:
          type: string
          format: uuid
    get:
      operationId: getOrganisation
      tags:
        - records
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Organisation"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateOrganisation
      tags:
        - records
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Organisation"
        default:
          $ref: "#/components/responses/Error"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RecordFields"
  /members:
    get:
      operationId: listMemberRecords
      tags:
        - records
      responses:
        "200":
          description: Records in id order.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: "#/components/schemas/Member"
        default:
          $ref: "#/components/responses/Error"
      parameters:
        - name: after
          in: query
          schema:
            type: string
            format: uuid
        - name: limit
          in: query
          schema:
            type: integer
            minimum: 1
            maximum: 1000
  /members/{id}:
    parameters:
      - name: id
        in: path
        required: true
        schema:
          type: string
          format: uuid
    get:
      operationId: getMember
      tags:
        - records
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Member"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateMember
      tags:
        - records
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Member"
        default:
          $ref: "#/components/responses/Error"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RecordFields"
    delete:
      operationId: deleteMember
      tags:
        - records
      responses:
        "204":
          description: Deleted.
        default:
          $ref: "#/components/responses/Error"
  /invitations:
    get:
      operationId: listInvitationRecords
      tags:
        - records
      responses:
        "200":
          description: Records in id order.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: "#/components/schemas/Invitation"
        default:
          $ref: "#/components/responses/Error"
      parameters:
        - name: after
          in: query
          schema:
            type: string
            format: uuid
        - name: limit
          in: query
          schema:
            type: integer
            minimum: 1
            maximum: 1000
    post:
      operationId: createInvitation
      tags:
        - records
      responses:
        "201":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Invitation"
        default:
          $ref: "#/components/responses/Error"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RecordFields"
  /invitations/{id}:
    parameters:
      - name: id
        in: path
        required: true
        schema:
          type: string
          format: uuid
    get:
      operationId: getInvitation
      tags:
        - records
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Invitation"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateInvitation
      tags:
        - records
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Invitation"
        default:
          $ref: "#/components/responses/Error"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RecordFields"
    delete:
      operationId: deleteInvitation
      tags:
        - records
      responses:
        "204":
          description: Deleted.
        default:
          $ref: "#/components/responses/Error"
  /obligated-parties:
    get:
      operationId: listObligatedPartyRecords
      tags:
        - records
      responses:
        "200":
          description: Records in id order.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: "#/components/schemas/ObligatedParty"
        default:
          $ref: "#/components/responses/Error"
      parameters:
        - name: after
          in: query
          schema:
            type: string
            format: uuid
        - name: limit
          in: query
          schema:
            type: integer
            minimum: 1
            maximum: 1000
    post:
      operationId: createObligatedParty
      tags:
        - records
      responses:
        "201":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ObligatedParty"
        default:
          $ref: "#/components/responses/Error"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RecordFields"
  /obligated-parties/{id}:
    parameters:
      - name: id
        in: path
        required: true
        schema:
          type: string
          format: uuid
    get:
      operationId: getObligatedParty
      tags:
        - records
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ObligatedParty"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateObligatedParty
      tags:
        - records
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ObligatedParty"
        default:
          $ref: "#/components/responses/Error"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RecordFields"
    delete:
      operationId: deleteObligatedParty
      tags:
        - records
      responses:
        "204":
          description: Deleted.
        default:
          $ref: "#/components/responses/Error"
  /batches:
    get:
      operationId: listBatchRecords
      tags:
        - records
      responses:
        "200":
          description: Records in id order.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: "#/components/schemas/Batch"
        default:
          $ref: "#/components/responses/Error"
      parameters:
        - name: after
          in: query
          schema:
            type: string
            format: uuid
        - name: limit
          in: query
          schema:
            type: integer
            minimum: 1
            maximum: 1000
    post:
      operationId: createBatch
      tags:
        - records
      responses:
        "201":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Batch"
        default:
          $ref: "#/components/responses/Error"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RecordFields"
  /batches/{id}:
    parameters:
      - name: id
        in: path
        required: true
        schema:
          type: string
          format: uuid
    get:
      operationId: getBatch
      tags:
        - records
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Batch"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateBatch
      tags:
        - records
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Batch"
        default:
          $ref: "#/components/responses/Error"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RecordFields"
    delete:
      operationId: deleteBatch
      tags:
        - records
      responses:
        "204":
          description: Deleted.
        default:
          $ref: "#/components/responses/Error"
  /settlements:
    get:
      operationId: listSettlementRecords
      tags:
        - records
      responses:
        "200":
          description: Records in id order.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: "#/components/schemas/Settlement"
        default:
          $ref: "#/components/responses/Error"
      parameters:
        - name: after
          in: query
          schema:
            type: string
            format: uuid
        - name: limit
          in: query
          schema:
            type: integer
            minimum: 1
            maximum: 1000
    post:
      operationId: createSettlement
      tags:
        - records
      responses:
        "201":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Settlement"
        default:
          $ref: "#/components/responses/Error"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RecordFields"
  /settlements/{id}:
    parameters:
      - name: id
        in: path
        required: true
        schema:
          type: string
          format: uuid
    get:
      operationId: getSettlement
      tags:
        - records
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Settlement"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateSettlement
      tags:
        - records
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Settlement"
        default:
          $ref: "#/components/responses/Error"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RecordFields"
  /sheets:
    get:
      operationId: listSheetRecords
      tags:
        - records
      responses:
        "200":
          description: Records in id order.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: "#/components/schemas/Sheet"
        default:
          $ref: "#/components/responses/Error"
      parameters:
        - name: after
          in: query
          schema:
            type: string
            format: uuid
        - name: limit
          in: query
          schema:
            type: integer
            minimum: 1
            maximum: 1000
    post:
      operationId: createSheet
      tags:
        - records
      responses:
        "201":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Sheet"
        default:
          $ref: "#/components/responses/Error"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RecordFields"
  /sheets/{id}:
    parameters:
      - name: id
        in: path
        required: true
        schema:
          type: string
          format: uuid
    get:
      operationId: getSheet
      tags:
        - records
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Sheet"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateSheet
      tags:
        - records
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Sheet"
        default:
          $ref: "#/components/responses/Error"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RecordFields"
    delete:
      operationId: deleteSheet
      tags:
        - records
      responses:
        "204":
          description: Deleted.
        default:
          $ref: "#/components/responses/Error"
  /reference-overrides:
    get:
      operationId: listReferenceOverrideRecords
      tags:
        - records
      responses:
        "200":
          description: Records in id order.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: "#/components/schemas/ReferenceOverride"
        default:
          $ref: "#/components/responses/Error"
      parameters:
        - name: after
          in: query
          schema:
            type: string
            format: uuid
        - name: limit
          in: query
          schema:
            type: integer
            minimum: 1
            maximum: 1000
    post:
      operationId: createReferenceOverride
      tags:
        - records
      responses:
        "201":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ReferenceOverride"
        default:
          $ref: "#/components/responses/Error"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RecordFields"
  /reference-overrides/{id}:
    parameters:
      - name: id
        in: path
        required: true
        schema:
          type: string
          format: uuid
    get:
      operationId: getReferenceOverride
      tags:
        - records
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ReferenceOverride"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateReferenceOverride
      tags:
        - records
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ReferenceOverride"
        default:
          $ref: "#/components/responses/Error"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RecordFields"
    delete:
      operationId: deleteReferenceOverride
      tags:
        - records
      responses:
        "204":
          description: Deleted.
        default:
          $ref: "#/components/responses/Error"
  /contractors:
    get:
      operationId: listContractorRecords
      tags:
        - records
      responses:
        "200":
          description: Records in id order.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: "#/components/schemas/Contractor"
        default:
          $ref: "#/components/responses/Error"
      parameters:
        - name: after
          in: query
          schema:
            type: string
            format: uuid
        - name: limit
          in: query
          schema:
            type: integer
            minimum: 1
            maximum: 1000
    post:
      operationId: createContractor
      tags:
        - records
      responses:
        "201":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Contractor"
        default:
          $ref: "#/components/responses/Error"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RecordFields"
  /contractors/{id}:
    parameters:
      - name: id
        in: path
        required: true
        schema:
          type: string
          format: uuid
    get:
      operationId: getContractor
      tags:
        - records
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Contractor"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateContractor
      tags:
        - records
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Contractor"
        default:
          $ref: "#/components/responses/Error"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RecordFields"
    delete:
      operationId: deleteContractor
      tags:
        - records
      responses:
        "204":
          description: Deleted.
        default:
          $ref: "#/components/responses/Error"
  /operations:
    get:
      operationId: listOperationRecords
      tags:
        - records
      responses:
        "200":
          description: Records in id order.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: "#/components/schemas/Operation"
        default:
          $ref: "#/components/responses/Error"
      parameters:
        - name: after
          in: query
          schema:
            type: string
            format: uuid
        - name: limit
          in: query
          schema:
            type: integer
            minimum: 1
            maximum: 1000
    post:
      operationId: createOperation
      tags:
        - records
      responses:
        "201":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Operation"
        default:
          $ref: "#/components/responses/Error"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RecordFields"
  /operations/{id}:
    parameters:
      - name: id
        in: path
        required: true
        schema:
          type: string
          format: uuid
    get:
      operationId: getOperation
      tags:
        - records
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Operation"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateOperation
      tags:
        - records
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Operation"
        default:
          $ref: "#/components/responses/Error"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RecordFields"
    delete:
      operationId: deleteOperation
      tags:
        - records
      responses:
        "204":
          description: Deleted.
        default:
          $ref: "#/components/responses/Error"
  /grant-applications:
    get:
      operationId: listGrantApplicationRecords
      tags:
        - records
      responses:
        "200":
          description: Records in id order.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: "#/components/schemas/GrantApplication"
        default:
          $ref: "#/components/responses/Error"
      parameters:
        - name: after
          in: query
          schema:
            type: string
            format: uuid
        - name: limit
          in: query
          schema:
            type: integer
            minimum: 1
            maximum: 1000
    post:
      operationId: createGrantApplication
      tags:
        - records
      responses:
        "201":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/GrantApplication"
        default:
          $ref: "#/components/responses/Error"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RecordFields"
  /grant-applications/{id}:
    parameters:
      - name: id
        in: path
        required: true
        schema:
          type: string
          format: uuid
    get:
      operationId: getGrantApplication
      tags:
        - records
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/GrantApplication"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateGrantApplication
      tags:
        - records
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/GrantApplication"
        default:
          $ref: "#/components/responses/Error"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RecordFields"
    delete:
      operationId: deleteGrantApplication
      tags:
        - records
      responses:
        "204":
          description: Deleted.
        default:
          $ref: "#/components/responses/Error"
  /projects:
    get:
      operationId: listProjectRecords
      tags:
        - records
      responses:
        "200":
          description: Records in id order.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: "#/components/schemas/Project"
        default:
          $ref: "#/components/responses/Error"
      parameters:
        - name: after
          in: query
          schema:
            type: string
            format: uuid
        - name: limit
          in: query
          schema:
            type: integer
            minimum: 1
            maximum: 1000
    post:
      operationId: createProject
      tags:
        - records
      responses:
        "201":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Project"
        default:
          $ref: "#/components/responses/Error"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RecordFields"
  /projects/{id}:
    parameters:
      - name: id
        in: path
        required: true
        schema:
          type: string
          format: uuid
    get:
      operationId: getProject
      tags:
        - records
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Project"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateProject
      tags:
        - records
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Project"
        default:
          $ref: "#/components/responses/Error"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RecordFields"
    delete:
      operationId: deleteProject
      tags:
        - records
      responses:
        "204":
          description: Deleted.
        default:
          $ref: "#/components/responses/Error"
  /roof-faces:
    get:
      operationId: listRoofFaceRecords
      tags:
        - records
      responses:
        "200":
          description: Records in id order.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: "#/components/schemas/RoofFace"
        default:
          $ref: "#/components/responses/Error"
      parameters:
        - name: after
          in: query
          schema:
            type: string
            format: uuid
        - name: limit
          in: query
          schema:
            type: integer
            minimum: 1
            maximum: 1000
    post:
      operationId: createRoofFace
      tags:
        - records
      responses:
        "201":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/RoofFace"
        default:
          $ref: "#/components/responses/Error"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RecordFields"
  /roof-faces/{id}:
    parameters:
      - name: id
        in: path
        required: true
        schema:
          type: string
          format: uuid
    get:
      operationId: getRoofFace
      tags:
        - records
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/RoofFace"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateRoofFace
      tags:
        - records
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/RoofFace"
        default:
          $ref: "#/components/responses/Error"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RecordFields"
    delete:
      operationId: deleteRoofFace
      tags:
        - records
      responses:
        "204":
          description: Deleted.
        default:
          $ref: "#/components/responses/Error"
  /shade-zones:
    get:
      operationId: listShadeZoneRecords
      tags:
        - records
      responses:
        "200":
          description: Records in id order.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: "#/components/schemas/ShadeZone"
        default:
          $ref: "#/components/responses/Error"
      parameters:
        - name: after
          in: query
          schema:
            type: string
            format: uuid
        - name: limit
          in: query
          schema:
            type: integer
            minimum: 1
            maximum: 1000
    post:
      operationId: createShadeZone
      tags:
        - records
      responses:
        "201":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ShadeZone"
        default:
          $ref: "#/components/responses/Error"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RecordFields"
  /shade-zones/{id}:
    parameters:
      - name: id
        in: path
        required: true
        schema:
          type: string
          format: uuid
    get:
      operationId: getShadeZone
      tags:
        - records
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ShadeZone"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateShadeZone
      tags:
        - records
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ShadeZone"
        default:
          $ref: "#/components/responses/Error"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RecordFields"
    delete:
      operationId: deleteShadeZone
      tags:
        - records
      responses:
        "204":
          description: Deleted.
        default:
          $ref: "#/components/responses/Error"
  /simulations:
    get:
      operationId: listSimulationRecords
      tags:
        - records
      responses:
        "200":
          description: Records in id order.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: "#/components/schemas/Simulation"
        default:
          $ref: "#/components/responses/Error"
      parameters:
        - name: after
          in: query
          schema:
            type: string
            format: uuid
        - name: limit
          in: query
          schema:
            type: integer
            minimum: 1
            maximum: 1000
    post:
      operationId: createSimulation
      tags:
        - records
      responses:
        "201":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Simulation"
        default:
          $ref: "#/components/responses/Error"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RecordFields"
  /simulations/{id}:
    parameters:
      - name: id
        in: path
        required: true
        schema:
          type: string
          format: uuid
    get:
      operationId: getSimulation
      tags:
        - records
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Simulation"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateSimulation
      tags:
        - records
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Simulation"
        default:
          $ref: "#/components/responses/Error"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RecordFields"
    delete:
      operationId: deleteSimulation
      tags:
        - records
      responses:
        "204":
          description: Deleted.
        default:
          $ref: "#/components/responses/Error"
  /proposals:
    get:
      operationId: listProposalRecords
      tags:
        - records
      responses:
        "200":
          description: Records in id order.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: "#/components/schemas/Proposal"
        default:
          $ref: "#/components/responses/Error"
      parameters:
        - name: after
          in: query
          schema:
            type: string
            format: uuid
        - name: limit
          in: query
          schema:
            type: integer
            minimum: 1
            maximum: 1000
    post:
      operationId: createProposal
      tags:
        - records
      responses:
        "201":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Proposal"
        default:
          $ref: "#/components/responses/Error"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RecordFields"
  /proposals/{id}:
    parameters:
      - name: id
        in: path
        required: true
        schema:
          type: string
          format: uuid
    get:
      operationId: getProposal
      tags:
        - records
      responses:
        "200":
          description: The record.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Proposal"
        default:
          $ref: "#/components/responses/Error"
components:
  schemas:
    ErrorCode:
      type: string
      enum:
        - code_incorrect
        - code_expired
        - code_attempts_exceeded
        - refresh_token_invalid
        - passkey_invalid
        - organisation_required
        - already_member
        - already_invited
        - invitation_expired
        - last_admin
        - mail_unavailable
        - image_invalid
        - batch_changed
        - batch_not_closable
        - batch_not_closed
        - batch_not_exported
        - operation_filed
        - operation_not_batchable
        - operation_not_fileable
        - party_mismatch
        - settlement_voided
        - validation_failed
        - unauthenticated
        - token_expired
        - membership_revoked
        - forbidden
        - not_found
        - conflict
        - limit_exceeded
        - rate_limited
        - internal_error
        - service_unavailable
        - load_curve_unknown_format
        - load_curve_daily
        - load_curve_production
        - load_curve_invalid_row
        - load_curve_mixed_meters
        - load_curve_too_short
        - load_curve_too_large
        - load_curve_ambiguous_dates
        - load_curve_busy
        - batch_closed
        - record_in_use
        - children_changed
        - organisation_mismatch
        - dependency_failed
    Language:
      type: string
      enum:
        - fr
        - en
    Health:
      type: object
      additionalProperties: false
      required:
        - status
      properties:
        status:
          type: string
          enum:
            - ok
    AppleAppSiteAssociation:
      type: object
      additionalProperties: false
      required:
        - webcredentials
      properties:
        webcredentials:
          type: object
          additionalProperties: false
          required:
            - apps
          properties:
            apps:
              type: array
              items:
                type: string
    AssetLinks:
      type: array
      items:
        $ref: "#/components/schemas/AssetLink"
    AssetLink:
      type: object
      additionalProperties: false
      required:
        - relation
        - target
      properties:
        relation:
          type: array
          items:
            type: string
        target:
          $ref: "#/components/schemas/AssetLinkTarget"
    AssetLinkTarget:
      type: object
      additionalProperties: false
      required:
        - namespace
        - package_name
        - sha256_cert_fingerprints
      properties:
        namespace:
          type: string
        package_name:
          type: string
        sha256_cert_fingerprints:
          type: array
          items:
            type: string
    CodeRequest:
      type: object
      additionalProperties: false
      required:
        - email
      properties:
        email:
          type: string
          maxLength: 254
          description: Case and outer spaces are ignored.
        language:
          $ref: "#/components/schemas/Language"
    CodeVerification:
      type: object
      additionalProperties: false
      required:
        - email
        - code
      properties:
        email:
          type: string
          maxLength: 254
          description: Case and outer spaces are ignored.
        code:
          type: string
          pattern: ^\d{6}$
    AuthTokens:
      type: object
      additionalProperties: false
      required:
        - accessToken
        - refreshToken
      properties:
        accessToken:
          type: string
          description: A JWT whose payload is AccessTokenClaims.
        refreshToken:
          type: string
    AccessTokenClaims:
      description: orgId and role are absent until the user belongs to an organisation.
      type: object
      required:
        - userId
        - email
        - exp
      properties:
        userId:
          type: string
          format: uuid
        email:
          type: string
        orgId:
          type: string
          format: uuid
        role:
          $ref: "#/components/schemas/Role"
        exp:
          type: integer
          format: int64
    RefreshTokenRequest:
      type: object
      additionalProperties: false
      required:
        - refreshToken
      properties:
        refreshToken:
          type: string
          maxLength: 200
    PasskeyChallenge:
      type: object
      additionalProperties: false
      required:
        - challengeId
        - publicKey
      properties:
        challengeId:
          type: string
          format: uuid
        publicKey:
          type: object
          additionalProperties: true
          x-go-type: any
          description: WebAuthn options in their JSON form.
    PasskeyResponse:
      type: object
      additionalProperties: false
      required:
        - challengeId
        - credential
      properties:
        challengeId:
          type: string
          format: uuid
        credential:
          type: object
          additionalProperties: true
          x-go-type: json.RawMessage
          description: A PublicKeyCredential in its JSON form.
    Passkey:
      type: object
      additionalProperties: false
      required:
        - id
        - createdAt
        - lastUsedAt
        - isSynced
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        lastUsedAt:
          type: string
          format: date-time
          nullable: true
        isSynced:
          type: boolean
          description: Whether a password manager backs it up.
    ReceivedInvitation:
      type: object
      additionalProperties: false
      required:
        - id
        - organisationName
        - role
        - invitedByEmail
        - expiresAt
      properties:
        id:
          type: string
          format: uuid
        organisationName:
          type: string
        role:
          $ref: "#/components/schemas/Role"
        invitedByEmail:
          type: string
        expiresAt:
          type: string
          format: date-time
    Account:
      type: object
      additionalProperties: false
      required:
        - userId
        - email
        - passkeys
        - invitations
      properties:
        userId:
          type: string
          format: uuid
        email:
          type: string
        passkeys:
          type: array
          items:
            $ref: "#/components/schemas/Passkey"
        invitations:
          type: array
          items:
            $ref: "#/components/schemas/ReceivedInvitation"
    OrganisationCreation:
      type: object
      additionalProperties: false
      required:
        - name
        - siren
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
          pattern: \S
        siren:
          type: string
          pattern: ^\d{9}$
    Membership:
      type: object
      additionalProperties: false
      required:
        - orgId
        - role
      properties:
        orgId:
          type: string
          format: uuid
        role:
          $ref: "#/components/schemas/Role"
    Role:
      type: string
      enum:
        - admin
        - editor
        - viewer
    Organisation:
      description: The tenant and its defaults. Its id equals orgId.
      x-record:
        entity: organisation
        collection: organisations
        writeRole: admin
        actions:
          - update
      type: object
      additionalProperties: false
      required:
        - id
        - orgId
        - syncVersion
        - createdAt
        - updatedAt
        - name
        - siren
        - address
        - postcode
        - city
        - phone
        - email
        - rgeNumber
        - logo
        - buyPrice
        - buyPriceDate
        - sellPrice
        - sellPriceDate
        - panelWp
        - systemLossPct
        - proposalValidityDays
        - defaultContractorId
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        orgId:
          type: string
          format: uuid
          readOnly: true
        syncVersion:
          type: integer
          format: int64
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
        name:
          type: string
          maxLength: 200
          minLength: 1
        siren:
          type: string
          pattern: ^\d{9}$
        address:
          type: string
          maxLength: 200
          nullable: true
        postcode:
          type: string
          pattern: ^\d{5}$
          nullable: true
        city:
          type: string
          maxLength: 200
          nullable: true
        phone:
          type: string
          maxLength: 30
          nullable: true
        email:
          type: string
          maxLength: 254
          format: email
          nullable: true
        rgeNumber:
          type: string
          maxLength: 50
          nullable: true
        logo:
          type: string
          maxLength: 200000
          description: PNG or JPEG data URI.
          nullable: true
          readOnly: true
        buyPrice:
          type: string
          pattern: ^\d{1,12}(\.\d{1,4})?$
          default: "0.2001"
        buyPriceDate:
          type: string
          format: date
          default: 2026-08-01
        sellPrice:
          type: string
          pattern: ^\d{1,12}(\.\d{1,4})?$
          default: "0.011"
        sellPriceDate:
          type: string
          format: date
          default: 2026-06-05
        panelWp:
          type: integer
          minimum: 1
          maximum: 1000
          default: 400
        systemLossPct:
          type: number
          format: double
          minimum: 0
          maximum: 100
          default: 14
        proposalValidityDays:
          type: integer
          minimum: 1
          maximum: 365
          default: 30
        defaultContractorId:
          type: string
          format: uuid
          nullable: true
    Member:
      description: A user in an organisation.
      x-record:
        entity: member
        collection: members
        writeRole: admin
        actions:
          - update
          - delete
      type: object
      additionalProperties: false
      required:
        - id
        - orgId
        - syncVersion
        - createdAt
        - updatedAt
        - userId
        - email
        - role
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        orgId:
          type: string
          format: uuid
          readOnly: true
        syncVersion:
          type: integer
          format: int64
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
        userId:
          type: string
          format: uuid
          readOnly: true
        email:
          type: string
          maxLength: 254
          format: email
          readOnly: true
        role:
          $ref: "#/components/schemas/Role"
    Invitation:
      description: A pending invitation. Accepting or cancelling it deletes it.
      x-record:
        entity: invitation
        collection: invitations
        writeRole: admin
        actions:
          - create
          - update
          - delete
      type: object
      additionalProperties: false
      required:
        - id
        - orgId
        - syncVersion
        - createdAt
        - updatedAt
        - email
        - role
        - invitedBy
        - expiresAt
        - sentAt
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        orgId:
          type: string
          format: uuid
          readOnly: true
        syncVersion:
          type: integer
          format: int64
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
        email:
          type: string
          maxLength: 254
          format: email
          x-immutable: true
        role:
          $ref: "#/components/schemas/Role"
        invitedBy:
          type: string
          format: uuid
          description: User id of the author.
          readOnly: true
        expiresAt:
          type: string
          format: date-time
          readOnly: true
        sentAt:
          type: string
          format: date-time
          nullable: true
          readOnly: true
        resend:
          type: boolean
          writeOnly: true
    BatchStatus:
      type: string
      enum:
        - open
        - closed
        - exported
        - validated
        - paid
    ExportFormat:
      type: string
      enum:
        - xml
        - xlsx
    CloseBatchRequest:
      description: What the user confirmed. The request is refused with batch_changed if the batch differs.
      type: object
      additionalProperties: false
      required:
        - obligatedPartyId
        - operationIds
        - totalCumac
        - acknowledgedWarnings
      properties:
        obligatedPartyId:
          type: string
          format: uuid
        operationIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 5000
        totalCumac:
          type: string
          pattern: ^\d{1,20}(\.\d{1,4})?$
        acknowledgedWarnings:
          type: array
          items:
            type: string
            maxLength: 100
          maxItems: 50
          description: The warning codes that the confirmation listed.
    RecordSettlementRequest:
      type: object
      additionalProperties: false
      required:
        - amount
        - paidAt
        - reference
      properties:
        id:
          type: string
          format: uuid
          description: Chosen by the client. A retry with the same id answers 409 conflict, so the payment is recorded once.
        amount:
          type: string
          pattern: ^\d{1,12}(\.\d{1,2})?$
        paidAt:
          type: string
          format: date
        reference:
          type: string
          maxLength: 100
          minLength: 1
    OperationSnapshot:
      description: The project, contractor and sheet data of an operation when its batch was closed. An empty value is omitted.
      type: object
      additionalProperties: false
      required:
        - clientName
        - address
        - postcode
        - climateZone
        - incomeBracket
        - householdSize
        - housingType
      properties:
        clientName:
          type: string
        clientFirstName:
          type: string
          x-go-type-skip-optional-pointer: true
        address:
          type: string
        postcode:
          type: string
        city:
          type: string
          x-go-type-skip-optional-pointer: true
        phone:
          type: string
          x-go-type-skip-optional-pointer: true
        email:
          type: string
          x-go-type-skip-optional-pointer: true
        climateZone:
          $ref: "#/components/schemas/ClimateZone"
        incomeBracket:
          $ref: "#/components/schemas/IncomeBracket"
        householdSize:
          type: integer
        housingType:
          $ref: "#/components/schemas/HousingType"
        contractorName:
          type: string
          x-go-type-skip-optional-pointer: true
        contractorSiren:
          type: string
          x-go-type-skip-optional-pointer: true
        contractorSiret:
          type: string
          x-go-type-skip-optional-pointer: true
        rgeNumbers:
          type: array
          items:
            type: string
          description: The contractor's qualifications that were valid on signedAt.
          x-go-type-skip-optional-pointer: true
        sheetTitle:
          type: string
          x-go-type-skip-optional-pointer: true
    PartySnapshot:
      type: object
      additionalProperties: false
      required:
        - name
        - siren
        - registryAccountId
        - pricePerMWhc
        - precarityPricePerMWhc
      properties:
        name:
          type: string
        siren:
          type: string
        registryAccountId:
          type: string
        pricePerMWhc:
          type: string
          pattern: ^\d{1,12}(\.\d{1,4})?$
        precarityPricePerMWhc:
          type: string
          pattern: ^\d{1,12}(\.\d{1,4})?$
          nullable: true
    ObligatedParty:
      description: A buyer of certificates.
      x-record:
        entity: obligatedParty
        collection: obligated-parties
        writeRole: admin
        actions:
          - create
          - update
          - delete
      type: object
      additionalProperties: false
      required:
        - id
        - orgId
        - syncVersion
        - createdAt
        - updatedAt
        - name
        - siren
        - registryAccountId
        - pricePerMWhc
        - precarityPricePerMWhc
        - incentivePricePerMWhc
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        orgId:
          type: string
          format: uuid
          readOnly: true
        syncVersion:
          type: integer
          format: int64
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
        name:
          type: string
          maxLength: 200
          minLength: 1
        siren:
          type: string
          pattern: ^\d{9}$
        registryAccountId:
          type: string
          maxLength: 50
          minLength: 1
        pricePerMWhc:
          type: string
          pattern: ^\d{1,12}(\.\d{1,4})?$
        precarityPricePerMWhc:
          type: string
          pattern: ^\d{1,12}(\.\d{1,4})?$
          nullable: true
        incentivePricePerMWhc:
          type: string
          pattern: ^\d{1,12}(\.\d{1,4})?$
          nullable: true
    Batch:
      description: Operations delivered together to one obligated party.
      x-record:
        entity: batch
        collection: batches
        writeRole: editor
        actions:
          - create
          - update
          - delete
      type: object
      additionalProperties: false
      required:
        - id
        - orgId
        - syncVersion
        - createdAt
        - updatedAt
        - obligatedPartyId
        - reference
        - name
        - status
        - closedAt
        - closedBy
        - exportedAt
        - validatedAt
        - registryReference
        - operationCount
        - totalCumac
        - standardCumac
        - precarityCumac
        - rejectedCumac
        - expectedAmount
        - settledAmount
        - xmlFileUri
        - partySnapshot
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        orgId:
          type: string
          format: uuid
          readOnly: true
        syncVersion:
          type: integer
          format: int64
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
        obligatedPartyId:
          type: string
          format: uuid
          x-immutable: true
        reference:
          type: string
          nullable: true
          readOnly: true
        name:
          type: string
          maxLength: 200
          nullable: true
        status:
          allOf:
            - $ref: "#/components/schemas/BatchStatus"
          default: open
          readOnly: true
        closedAt:
          type: string
          format: date-time
          nullable: true
          readOnly: true
        closedBy:
          type: string
          description: Email of the member.
          nullable: true
          readOnly: true
        exportedAt:
          type: string
          format: date-time
          nullable: true
          readOnly: true
        validatedAt:
          type: string
          format: date
          nullable: true
        registryReference:
          type: string
          maxLength: 100
          nullable: true
        operationCount:
          type: integer
          default: 0
          readOnly: true
        totalCumac:
          type: string
          pattern: ^\d+(\.\d+)?$
          default: "0"
          readOnly: true
        standardCumac:
          type: string
          pattern: ^\d+(\.\d+)?$
          default: "0"
          readOnly: true
        precarityCumac:
          type: string
          pattern: ^\d+(\.\d+)?$
          default: "0"
          readOnly: true
        rejectedCumac:
          type: string
          pattern: ^\d+(\.\d+)?$
          default: "0"
          readOnly: true
        expectedAmount:
          type: string
          pattern: ^\d+(\.\d+)?$
          default: "0"
          readOnly: true
        settledAmount:
          type: string
          pattern: ^\d+(\.\d+)?$
          default: "0"
          readOnly: true
        xmlFileUri:
          type: string
          nullable: true
          readOnly: true
        partySnapshot:
          allOf:
            - $ref: "#/components/schemas/PartySnapshot"
          nullable: true
          readOnly: true
        addOperationIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 5000
          writeOnly: true
        removeOperationIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 5000
          writeOnly: true
    Settlement:
      description: A payment on a batch that is not open. Setting voidReason voids it for good.
      x-record:
        entity: settlement
        collection: settlements
        writeRole: editor
        actions:
          - create
          - update
      type: object
      additionalProperties: false
      required:
        - id
        - orgId
        - syncVersion
        - createdAt
        - updatedAt
        - batchId
        - amount
        - paidAt
        - reference
        - voidReason
        - voidedAt
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        orgId:
          type: string
          format: uuid
          readOnly: true
        syncVersion:
          type: integer
          format: int64
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
        batchId:
          type: string
          format: uuid
          x-immutable: true
        amount:
          type: string
          pattern: ^\d{1,12}(\.\d{1,2})?$
          x-immutable: true
        paidAt:
          type: string
          format: date
          x-immutable: true
        reference:
          type: string
          maxLength: 100
          minLength: 1
          x-immutable: true
        voidReason:
          type: string
          maxLength: 500
          minLength: 1
          nullable: true
        voidedAt:
          type: string
          format: date-time
          nullable: true
          readOnly: true
    OperationStatus:
      type: string
      enum:
        - draft
        - eligible
        - batched
        - validated
        - paid
        - rejected
    CertificateClass:
      type: string
      enum:
        - standard
        - precarity
    GrantStatus:
      type: string
      enum:
        - draft
        - submitted
        - granted
        - refused
        - paid
        - withdrawn
    ReferenceTableName:
      type: string
      enum:
        - yield
        - orientation
        - monthly
        - income
        - grant
    OperationParams:
      type: object
      maxProperties: 64
      description: Values by parameter name. An update carries only the changed keys, and null removes a key.
      x-go-type: map[string]any
      additionalProperties:
        nullable: true
        oneOf:
          - type: number
          - type: boolean
          - type: string
            maxLength: 50
    FailureReason:
      type: string
      enum:
        - missing
        - invalid
        - not_met
    CriterionResult:
      type: object
      additionalProperties: false
      required:
        - criterion
        - pass
      properties:
        criterion:
          type: string
          description: The id of a sheet criterion, the name of a file-level criterion, or param:<name>.
        pass:
          type: boolean
        message:
          allOf:
            - $ref: "#/components/schemas/FailureReason"
          x-go-type-skip-optional-pointer: true
          description: Absent when the criterion passes. The app renders it in the user's language.
    WarningCode:
      type: string
      enum:
        - construction_year_missing
        - building_age_uncertain
        - qualification_missing
        - visit_date_missing
        - offer_date_missing
        - works_start_missing
        - duplicate_operation
        - works_before_grant_submission
    OperationWarning:
      description: A point to confirm. It leaves the status alone.
      type: object
      additionalProperties: false
      required:
        - code
      properties:
        code:
          $ref: "#/components/schemas/WarningCode"
        operationId:
          type: string
          format: uuid
          x-go-type: string
          x-go-type-skip-optional-pointer: true
          description: The other operation of a duplicate.
    Qualification:
      type: object
      additionalProperties: false
      required:
        - number
        - categories
        - validFrom
        - validTo
      properties:
        number:
          type: string
          maxLength: 50
          minLength: 1
        categories:
          type: array
          items:
            type: integer
            minimum: 1
            maximum: 30
          minItems: 1
          maxItems: 30
        validFrom:
          type: string
          format: date
        validTo:
          type: string
          format: date
    Sheet:
      description: An organisation's sheet version. It replaces the bundled one with the same code and version.
      x-record:
        entity: sheet
        collection: sheets
        writeRole: admin
        actions:
          - create
          - update
          - delete
      type: object
      additionalProperties: false
      required:
        - id
        - orgId
        - syncVersion
        - createdAt
        - updatedAt
        - code
        - version
        - validFrom
        - validTo
        - params
        - forfaitTable
        - criteria
        - precarityFactors
        - details
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        orgId:
          type: string
          format: uuid
          readOnly: true
        syncVersion:
          type: integer
          format: int64
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
        code:
          type: string
          maxLength: 20
          minLength: 1
          x-immutable: true
        version:
          type: string
          maxLength: 20
          minLength: 1
          x-immutable: true
        validFrom:
          type: string
          format: date
        validTo:
          type: string
          format: date
          nullable: true
        params:
          $ref: "#/components/schemas/ParameterSchema"
        forfaitTable:
          $ref: "#/components/schemas/ForfaitTable"
        criteria:
          type: array
          items:
            $ref: "#/components/schemas/Criterion"
          maxItems: 50
        precarityFactors:
          type: array
          items:
            $ref: "#/components/schemas/FactorRule"
          maxItems: 30
        details:
          $ref: "#/components/schemas/SheetDetails"
    ReferenceOverride:
      description: An organisation's row of a reference table. It replaces the bundled row with the same key, or adds one.
      x-record:
        entity: referenceOverride
        collection: reference-overrides
        writeRole: admin
        actions:
          - create
          - update
          - delete
      type: object
      additionalProperties: false
      required:
        - id
        - orgId
        - syncVersion
        - createdAt
        - updatedAt
        - tableName
        - rowKey
        - value
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        orgId:
          type: string
          format: uuid
          readOnly: true
        syncVersion:
          type: integer
          format: int64
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
        tableName:
          allOf:
            - $ref: "#/components/schemas/ReferenceTableName"
          x-immutable: true
        rowKey:
          type: string
          maxLength: 200
          minLength: 1
          x-immutable: true
        value:
          type: object
          additionalProperties: true
    Contractor:
      description: A firm that performs works.
      x-record:
        entity: contractor
        collection: contractors
        writeRole: editor
        actions:
          - create
          - update
          - delete
      type: object
      additionalProperties: false
      required:
        - id
        - orgId
        - syncVersion
        - createdAt
        - updatedAt
        - name
        - siren
        - siret
        - qualifications
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        orgId:
          type: string
          format: uuid
          readOnly: true
        syncVersion:
          type: integer
          format: int64
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
        name:
          type: string
          maxLength: 200
          minLength: 1
        siren:
          type: string
          pattern: ^\d{9}$
        siret:
          type: string
          pattern: ^\d{14}$
          nullable: true
        qualifications:
          type: array
          items:
            $ref: "#/components/schemas/Qualification"
          maxItems: 50
          default: []
    Operation:
      description: One renovation measure under one sheet.
      x-record:
        entity: operation
        collection: operations
        writeRole: editor
        actions:
          - create
          - update
          - delete
      type: object
      additionalProperties: false
      required:
        - id
        - orgId
        - syncVersion
        - createdAt
        - updatedAt
        - projectId
        - reference
        - sheetCode
        - sheetId
        - sheetVersion
        - params
        - contractorId
        - obligatedPartyId
        - visitedAt
        - incentiveOfferedAt
        - signedAt
        - worksStartedAt
        - completedAt
        - filedAt
        - costAmount
        - incentiveAmount
        - grantAmount
        - baseCumac
        - precarityFactor
        - finalCumac
        - bonusCode
        - certificateClass
        - eligibility
        - warnings
        - acknowledgedWarnings
        - isEligible
        - status
        - batchId
        - isRejected
        - rejectionReason
        - resubmittedFromId
        - snapshot
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        orgId:
          type: string
          format: uuid
          readOnly: true
        syncVersion:
          type: integer
          format: int64
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
        projectId:
          type: string
          format: uuid
          x-immutable: true
        reference:
          type: string
          description: Unique in the organisation. Null until the server assigns it.
          nullable: true
          readOnly: true
        sheetCode:
          type: string
          maxLength: 20
          minLength: 1
        sheetId:
          type: string
          format: uuid
          description: The id of a bundled or an organisation's sheet version.
          nullable: true
          readOnly: true
        sheetVersion:
          type: string
          nullable: true
          readOnly: true
        params:
          allOf:
            - $ref: "#/components/schemas/OperationParams"
          default: {}
        contractorId:
          type: string
          format: uuid
          nullable: true
        obligatedPartyId:
          type: string
          format: uuid
          nullable: true
        visitedAt:
          type: string
          format: date
          nullable: true
        incentiveOfferedAt:
          type: string
          format: date
          nullable: true
        signedAt:
          type: string
          format: date
          nullable: true
        worksStartedAt:
          type: string
          format: date
          nullable: true
        completedAt:
          type: string
          format: date
          nullable: true
        filedAt:
          type: string
          format: date
          nullable: true
        costAmount:
          type: string
          pattern: ^\d{1,12}(\.\d{1,2})?$
          nullable: true
        incentiveAmount:
          type: string
          pattern: ^\d{1,12}(\.\d{1,2})?$
          nullable: true
        grantAmount:
          type: string
          pattern: ^\d{1,12}(\.\d{1,2})?$
          nullable: true
          readOnly: true
        baseCumac:
          type: string
          pattern: ^\d+(\.\d+)?$
          nullable: true
          readOnly: true
        precarityFactor:
          type: string
          pattern: ^\d+(\.\d+)?$
          nullable: true
          readOnly: true
        finalCumac:
          type: string
          pattern: ^\d+(\.\d+)?$
          nullable: true
          readOnly: true
        bonusCode:
          type: string
          description: CDP when a Coup de pouce rule applied.
          nullable: true
          readOnly: true
        certificateClass:
          allOf:
            - $ref: "#/components/schemas/CertificateClass"
          default: standard
          readOnly: true
        eligibility:
          type: array
          items:
            $ref: "#/components/schemas/CriterionResult"
          default: []
          readOnly: true
        warnings:
          type: array
          items:
            $ref: "#/components/schemas/OperationWarning"
          default: []
          readOnly: true
        acknowledgedWarnings:
          type: array
          items:
            type: string
            maxLength: 100
          maxItems: 50
          default: []
        isEligible:
          type: boolean
          default: false
          readOnly: true
        status:
          allOf:
            - $ref: "#/components/schemas/OperationStatus"
          default: draft
          readOnly: true
        batchId:
          type: string
          format: uuid
          nullable: true
          readOnly: true
        isRejected:
          type: boolean
          default: false
        rejectionReason:
          type: string
          maxLength: 500
          nullable: true
        resubmittedFromId:
          type: string
          format: uuid
          nullable: true
          x-immutable: true
        snapshot:
          allOf:
            - $ref: "#/components/schemas/OperationSnapshot"
          nullable: true
          readOnly: true
    GrantApplication:
      description: The MaPrimeRénov' application of an operation.
      x-record:
        entity: grantApplication
        collection: grant-applications
        writeRole: editor
        actions:
          - create
          - update
          - delete
      type: object
      additionalProperties: false
      required:
        - id
        - orgId
        - syncVersion
        - createdAt
        - updatedAt
        - operationId
        - projectId
        - applicationNumber
        - status
        - submittedAt
        - amount
        - paidAt
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        orgId:
          type: string
          format: uuid
          readOnly: true
        syncVersion:
          type: integer
          format: int64
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
        operationId:
          type: string
          format: uuid
          x-immutable: true
        projectId:
          type: string
          format: uuid
          readOnly: true
        applicationNumber:
          type: string
          maxLength: 50
          nullable: true
        status:
          allOf:
            - $ref: "#/components/schemas/GrantStatus"
          default: draft
        submittedAt:
          type: string
          format: date
          nullable: true
        amount:
          type: string
          pattern: ^\d{1,12}(\.\d{1,2})?$
          nullable: true
        paidAt:
          type: string
          format: date
          nullable: true
    FieldError:
      type: object
      additionalProperties: false
      required:
        - field
        - code
        - message
      properties:
        field:
          type: string
        code:
          type: string
          description: Stable reason, such as required, invalid, out_of_range or too_long.
        message:
          type: string
    Error:
      type: object
      additionalProperties: false
      required:
        - code
        - message
        - fieldErrors
      properties:
        code:
          $ref: "#/components/schemas/ErrorCode"
        message:
          type: string
          description: Technical English. The app shows a translation of code.
        fieldErrors:
          type: array
          items:
            $ref: "#/components/schemas/FieldError"
    BackupState:
      type: string
      enum:
        - healthy
        - archive_failing
        - backup_overdue
        - not_configured
    BackupStatus:
      type: object
      additionalProperties: false
      required:
        - state
        - lastArchivedAt
        - lastBackupAt
      properties:
        state:
          $ref: "#/components/schemas/BackupState"
        lastArchivedAt:
          type: string
          format: date-time
          nullable: true
        lastBackupAt:
          type: string
          format: date-time
          nullable: true
    IncomeBracket:
      type: string
      enum:
        - very_modest
        - modest
        - intermediate
        - high
    ClimateZone:
      type: string
      enum:
        - H1
        - H2
        - H3
    HousingType:
      type: string
      enum:
        - house
        - apartment
    ProjectStatus:
      type: string
      enum:
        - lead
        - study
        - signed
        - works_done
        - closed
    Project:
      description: A client and a dwelling.
      x-record:
        entity: project
        collection: projects
        writeRole: editor
        actions:
          - create
          - update
          - delete
      type: object
      additionalProperties: false
      required:
        - id
        - orgId
        - syncVersion
        - createdAt
        - updatedAt
        - clientName
        - clientFirstName
        - address
        - postcode
        - city
        - departement
        - climateZone
        - phone
        - email
        - incomeBracket
        - householdSize
        - referenceIncome
        - housingType
        - constructionYear
        - isMainResidence
        - status
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        orgId:
          type: string
          format: uuid
          readOnly: true
        syncVersion:
          type: integer
          format: int64
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
        clientName:
          type: string
          maxLength: 200
          minLength: 1
        clientFirstName:
          type: string
          maxLength: 200
          nullable: true
        address:
          type: string
          maxLength: 200
          minLength: 1
        postcode:
          type: string
          pattern: ^\d{5}$
        city:
          type: string
          maxLength: 200
          nullable: true
        departement:
          type: string
          pattern: ^(\d{2,3}|2A|2B)$
          description: Written together with postcode. Derived when omitted, unless the postcode spans departements.
          x-derived-when-omitted: true
        climateZone:
          allOf:
            - $ref: "#/components/schemas/ClimateZone"
          readOnly: true
        phone:
          type: string
          maxLength: 30
          nullable: true
        email:
          type: string
          maxLength: 254
          format: email
          nullable: true
        incomeBracket:
          $ref: "#/components/schemas/IncomeBracket"
        householdSize:
          type: integer
          minimum: 1
          maximum: 30
        referenceIncome:
          type: string
          pattern: ^\d{1,12}(\.\d{1,2})?$
          nullable: true
        housingType:
          allOf:
            - $ref: "#/components/schemas/HousingType"
          default: house
        constructionYear:
          type: integer
          minimum: 1000
          maximum: 2100
          nullable: true
        isMainResidence:
          type: boolean
          default: true
        status:
          allOf:
            - $ref: "#/components/schemas/ProjectStatus"
          default: lead
    IncomeRegion:
      type: string
      enum:
        - ile_de_france
        - other
    Departement:
      type: object
      additionalProperties: false
      required:
        - code
        - name
        - climateZone
        - incomeRegion
        - isOverseas
        - isZni
      properties:
        code:
          type: string
        name:
          type: string
        climateZone:
          $ref: "#/components/schemas/ClimateZone"
        incomeRegion:
          $ref: "#/components/schemas/IncomeRegion"
        isOverseas:
          type: boolean
        isZni:
          type: boolean
          description: Not connected to the mainland grid.
    PostcodeException:
      description: A postcode with communes outside the departement of its prefix.
      type: object
      additionalProperties: false
      required:
        - postcode
        - departement
        - communes
        - isShared
      properties:
        postcode:
          type: string
        departement:
          type: string
          description: The departement of the communes.
        communes:
          type: array
          items:
            type: string
        isShared:
          type: boolean
          description: The postcode also serves the departement of its prefix.
    CertificateClassPeriod:
      type: object
      additionalProperties: false
      required:
        - validFrom
        - validTo
        - precarityBrackets
      properties:
        validFrom:
          type: string
          format: date
          x-go-type: string
        validTo:
          type: string
          format: date
          x-go-type: string
          nullable: true
        precarityBrackets:
          type: array
          items:
            $ref: "#/components/schemas/IncomeBracket"
    IncomeCeilings:
      description: Inclusive ceilings of reference income, in euros.
      type: object
      additionalProperties: false
      required:
        - bySize
        - perExtraPerson
      properties:
        bySize:
          type: array
          items:
            type: integer
            minimum: 0
            maximum: 10000000
          minItems: 5
          maxItems: 5
          description: Households of 1 to 5 people.
        perExtraPerson:
          type: integer
          minimum: 0
          maximum: 10000000
    IncomeRow:
      type: object
      additionalProperties: false
      required:
        - key
        - year
        - region
        - very_modest
        - modest
        - intermediate
      properties:
        key:
          type: string
          description: <year>-<region>
        year:
          type: integer
          minimum: 2000
          maximum: 2100
        region:
          $ref: "#/components/schemas/IncomeRegion"
        very_modest:
          $ref: "#/components/schemas/IncomeCeilings"
        modest:
          $ref: "#/components/schemas/IncomeCeilings"
        intermediate:
          $ref: "#/components/schemas/IncomeCeilings"
    GrantRow:
      description: A MaPrimeRénov' measure. Dates are inclusive and compare with the submission date.
      type: object
      additionalProperties: false
      required:
        - key
        - label
        - sheetCode
        - validFrom
        - validTo
        - amounts
        - expenseCeiling
      properties:
        key:
          type: string
          minLength: 1
          maxLength: 200
        label:
          $ref: "#/components/schemas/LocalizedText"
        sheetCode:
          type: string
          minLength: 1
          maxLength: 20
        conditions:
          type: array
          items:
            $ref: "#/components/schemas/Condition"
          maxItems: 10
          x-go-type-skip-optional-pointer: true
        validFrom:
          type: string
          format: date
          x-go-type: string
        validTo:
          type: string
          format: date
          x-go-type: string
          nullable: true
        amounts:
          $ref: "#/components/schemas/BracketValues"
        expenseCeiling:
          $ref: "#/components/schemas/SheetDecimal"
        quantityField:
          allOf:
            - $ref: "#/components/schemas/FieldName"
          description: The parameter that multiplies amounts and expenseCeiling.
        maxQuantity:
          type: number
          format: double
          minimum: 0
        requiredSheetCodes:
          type: array
          items:
            type: string
            maxLength: 20
          maxItems: 20
          x-go-type-skip-optional-pointer: true
          description: The project must also have an operation under one of these sheets.
    GrantLimits:
      type: object
      additionalProperties: false
      required:
        - capRates
        - minBuildingAgeYears
        - minOverseasBuildingAgeYears
      properties:
        capRates:
          allOf:
            - $ref: "#/components/schemas/BracketValues"
          description: The share of the eligible expense that the grant and the CEE premium may cover together.
        minBuildingAgeYears:
          type: integer
        minOverseasBuildingAgeYears:
          type: integer
    ReferenceData:
      type: object
      required:
        - checkedUntil
        - sheets
        - certificateClasses
        - departements
        - postcodeExceptions
        - income
        - grant
        - grantLimits
        - solar
      properties:
        checkedUntil:
          type: string
          format: date
          x-go-type: string
          description: Rules published after this date are unknown.
        sheets:
          type: array
          items:
            $ref: "#/components/schemas/SheetDefinition"
        certificateClasses:
          type: array
          items:
            $ref: "#/components/schemas/CertificateClassPeriod"
        departements:
          type: array
          items:
            $ref: "#/components/schemas/Departement"
        postcodeExceptions:
          type: array
          items:
            $ref: "#/components/schemas/PostcodeException"
        income:
          type: array
          items:
            $ref: "#/components/schemas/IncomeRow"
        grant:
          type: array
          items:
            $ref: "#/components/schemas/GrantRow"
        grantLimits:
          $ref: "#/components/schemas/GrantLimits"
        solar:
          $ref: "#/components/schemas/SolarReferenceData"
    Point3:
      type: object
      additionalProperties: false
      required:
        - x
        - y
        - z
      properties:
        x:
          type: number
          format: double
          minimum: -1000
          maximum: 1000
        y:
          type: number
          format: double
          minimum: -1000
          maximum: 1000
        z:
          type: number
          format: double
          minimum: -1000
          maximum: 1000
    Point2:
      type: object
      additionalProperties: false
      required:
        - x
        - y
      properties:
        x:
          type: number
          format: double
          minimum: -1000
          maximum: 1000
        y:
          type: number
          format: double
          minimum: -1000
          maximum: 1000
    PanelOrientation:
      type: string
      enum:
        - portrait
        - landscape
    RoofFace:
      description: "A rigid planar polygon, in metres: x east, y north, z up."
      x-record:
        entity: roofFace
        collection: roof-faces
        writeRole: editor
        actions:
          - create
          - update
          - delete
      type: object
      additionalProperties: false
      required:
        - id
        - orgId
        - syncVersion
        - createdAt
        - updatedAt
        - projectId
        - name
        - sortIndex
        - vertices
        - tilt
        - azimuth
        - panelCount
        - panelOrientation
        - setbackM
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        orgId:
          type: string
          format: uuid
          readOnly: true
        syncVersion:
          type: integer
          format: int64
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
        projectId:
          type: string
          format: uuid
          x-immutable: true
        name:
          type: string
          maxLength: 200
          nullable: true
        sortIndex:
          type: integer
          minimum: 0
          maximum: 1000000
          default: 0
        vertices:
          type: array
          items:
            $ref: "#/components/schemas/Point3"
          minItems: 3
          maxItems: 64
        tilt:
          type: number
          format: double
          minimum: 0
          maximum: 90
        azimuth:
          type: number
          format: double
          minimum: -180
          maximum: 180
        panelCount:
          type: integer
          minimum: 0
          maximum: 1000
          default: 0
        panelOrientation:
          allOf:
            - $ref: "#/components/schemas/PanelOrientation"
          default: portrait
        setbackM:
          type: number
          format: double
          minimum: 0
          maximum: 5
          default: 0.3
    ShadeZone:
      description: A polygon in the plane of its face, in metres.
      x-record:
        entity: shadeZone
        collection: shade-zones
        writeRole: editor
        actions:
          - create
          - update
          - delete
      type: object
      additionalProperties: false
      required:
        - id
        - orgId
        - syncVersion
        - createdAt
        - updatedAt
        - roofFaceId
        - projectId
        - name
        - vertices
        - lossPct
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        orgId:
          type: string
          format: uuid
          readOnly: true
        syncVersion:
          type: integer
          format: int64
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
        roofFaceId:
          type: string
          format: uuid
          x-immutable: true
        projectId:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 200
          nullable: true
        vertices:
          type: array
          items:
            $ref: "#/components/schemas/Point2"
          minItems: 3
          maxItems: 64
        lossPct:
          type: number
          format: double
          minimum: 0
          maximum: 100
    SheetDecimal:
      type: string
      pattern: ^\d{1,9}(\.\d{1,4})?$
    FieldName:
      description: A parameter of the sheet, or one of climateZone, housingType, incomeBracket, isMainResidence, isOverseas, isZni, signedAt and completedAt.
      type: string
      pattern: ^[a-zA-Z][a-zA-Z0-9]{0,39}$
    ConditionValue:
      x-go-type: any
      oneOf:
        - type: number
        - type: boolean
        - type: string
          maxLength: 50
        - type: array
          items:
            type: string
            maxLength: 50
          maxItems: 20
    Operator:
      type: string
      enum:
        - eq
        - in
        - gt
        - gte
        - lt
        - lte
    ParameterType:
      type: string
      enum:
        - number
        - integer
        - boolean
        - choice
    LookupTableKind:
      type: string
      enum:
        - amount
        - factor
    LocalizedText:
      type: object
      additionalProperties: false
      required:
        - fr
        - en
      properties:
        fr:
          type: string
          minLength: 1
          maxLength: 400
        en:
          type: string
          minLength: 1
          maxLength: 400
    Condition:
      description: A comparison. A list of conditions holds when all of them hold.
      type: object
      additionalProperties: false
      required:
        - field
        - op
        - value
      properties:
        field:
          $ref: "#/components/schemas/FieldName"
        op:
          $ref: "#/components/schemas/Operator"
        value:
          $ref: "#/components/schemas/ConditionValue"
        holdsIfMissing:
          type: boolean
          x-go-type-skip-optional-pointer: true
          description: The condition holds while the field has no value.
    ParameterOption:
      type: object
      additionalProperties: false
      required:
        - value
        - label
      properties:
        value:
          type: string
          minLength: 1
          maxLength: 50
        label:
          $ref: "#/components/schemas/LocalizedText"
    ParameterDefinition:
      description: A field of the operation form. It applies only while its conditions hold, and they name earlier parameters only.
      type: object
      additionalProperties: false
      required:
        - name
        - type
        - label
      properties:
        name:
          $ref: "#/components/schemas/FieldName"
        type:
          $ref: "#/components/schemas/ParameterType"
        label:
          $ref: "#/components/schemas/LocalizedText"
        help:
          $ref: "#/components/schemas/LocalizedText"
        unit:
          type: string
          maxLength: 20
        minimum:
          type: number
          format: double
        maximum:
          type: number
          format: double
        options:
          type: array
          items:
            $ref: "#/components/schemas/ParameterOption"
          maxItems: 20
          x-go-type-skip-optional-pointer: true
        default:
          type: number
          format: double
          description: Used while a numeric parameter has no value.
        isOptional:
          type: boolean
          x-go-type-skip-optional-pointer: true
        conditions:
          type: array
          items:
            $ref: "#/components/schemas/Condition"
          maxItems: 10
          x-go-type-skip-optional-pointer: true
    ParameterSchema:
      type: object
      additionalProperties: false
      required:
        - fields
      properties:
        fields:
          type: array
          items:
            $ref: "#/components/schemas/ParameterDefinition"
          maxItems: 30
    Band:
      description: A range of numbers, with at most one lower and one upper bound.
      type: object
      additionalProperties: false
      properties:
        gte:
          type: number
          format: double
        gt:
          type: number
          format: double
        lt:
          type: number
          format: double
        lte:
          type: number
          format: double
    ZoneValues:
      type: object
      additionalProperties: false
      required:
        - H1
        - H2
        - H3
      properties:
        H1:
          $ref: "#/components/schemas/SheetDecimal"
        H2:
          $ref: "#/components/schemas/SheetDecimal"
        H3:
          $ref: "#/components/schemas/SheetDecimal"
    LookupRow:
      description: A row has either value or valueByZone.
      type: object
      additionalProperties: false
      properties:
        choices:
          type: object
          maxProperties: 5
          additionalProperties:
            type: string
            maxLength: 50
          x-go-type-skip-optional-pointer: true
          description: The option that each choice field must have.
        band:
          $ref: "#/components/schemas/Band"
        value:
          $ref: "#/components/schemas/SheetDecimal"
        valueByZone:
          $ref: "#/components/schemas/ZoneValues"
    LookupTable:
      description: Gives the value of the row that matches the operation.
      type: object
      additionalProperties: false
      required:
        - kind
        - label
        - rows
      properties:
        kind:
          $ref: "#/components/schemas/LookupTableKind"
        label:
          $ref: "#/components/schemas/LocalizedText"
        conditions:
          type: array
          items:
            $ref: "#/components/schemas/Condition"
          maxItems: 10
          x-go-type-skip-optional-pointer: true
        bandField:
          $ref: "#/components/schemas/FieldName"
        rows:
          type: array
          items:
            $ref: "#/components/schemas/LookupRow"
          minItems: 1
          maxItems: 60
    Quantity:
      description: A numeric parameter that multiplies the amount.
      type: object
      additionalProperties: false
      required:
        - field
      properties:
        field:
          $ref: "#/components/schemas/FieldName"
        conditions:
          type: array
          items:
            $ref: "#/components/schemas/Condition"
          maxItems: 10
          x-go-type-skip-optional-pointer: true
    ForfaitTable:
      description: baseCumac is the product of the tables and quantities whose conditions hold.
      type: object
      additionalProperties: false
      required:
        - tables
        - quantities
      properties:
        tables:
          type: array
          items:
            $ref: "#/components/schemas/LookupTable"
          minItems: 1
          maxItems: 10
        quantities:
          type: array
          items:
            $ref: "#/components/schemas/Quantity"
          maxItems: 5
    Criterion:
      description: Applies while its conditions hold. It passes when the comparison holds and, if anyOf is present, one of its groups holds.
      type: object
      additionalProperties: false
      required:
        - id
        - field
        - op
        - value
        - message
      properties:
        id:
          type: string
          pattern: ^[a-zA-Z][a-zA-Z0-9_]{0,39}$
        field:
          $ref: "#/components/schemas/FieldName"
        op:
          $ref: "#/components/schemas/Operator"
        value:
          $ref: "#/components/schemas/ConditionValue"
        message:
          allOf:
            - $ref: "#/components/schemas/LocalizedText"
          description: The requirement. The app replaces {value} with value.
        conditions:
          type: array
          items:
            $ref: "#/components/schemas/Condition"
          maxItems: 10
          x-go-type-skip-optional-pointer: true
        anyOf:
          type: array
          items:
            type: array
            items:
              $ref: "#/components/schemas/Condition"
            minItems: 1
            maxItems: 10
          maxItems: 10
          x-go-type-skip-optional-pointer: true
    BracketValues:
      type: object
      additionalProperties: false
      required:
        - very_modest
        - modest
        - intermediate
        - high
      properties:
        very_modest:
          $ref: "#/components/schemas/SheetDecimal"
        modest:
          $ref: "#/components/schemas/SheetDecimal"
        intermediate:
          $ref: "#/components/schemas/SheetDecimal"
        high:
          $ref: "#/components/schemas/SheetDecimal"
    FactorRule:
      description: "finalCumac = baseCumac × factor + addition. Rules do not stack: the highest factor that applies is used."
      type: object
      additionalProperties: false
      required:
        - label
        - validFrom
        - validTo
        - factors
      properties:
        label:
          $ref: "#/components/schemas/LocalizedText"
        validFrom:
          type: string
          format: date
          x-go-type: string
        validTo:
          type: string
          format: date
          x-go-type: string
          nullable: true
        conditions:
          type: array
          items:
            $ref: "#/components/schemas/Condition"
          maxItems: 10
          x-go-type-skip-optional-pointer: true
        factors:
          $ref: "#/components/schemas/BracketValues"
        additions:
          $ref: "#/components/schemas/BracketValues"
        bonusCode:
          type: string
          minLength: 1
          maxLength: 10
          description: The code of the bonus in exports.
    QualificationRequirement:
      description: The contractor must hold one of these RGE categories on the signature date.
      type: object
      additionalProperties: false
      required:
        - categories
      properties:
        categories:
          type: array
          items:
            type: integer
            minimum: 1
            maximum: 30
          minItems: 1
          maxItems: 10
        conditions:
          type: array
          items:
            $ref: "#/components/schemas/Condition"
          maxItems: 10
          x-go-type-skip-optional-pointer: true
    Exclusion:
      description: Sheets that cannot be claimed in the same project.
      type: object
      additionalProperties: false
      required:
        - sheetCodes
      properties:
        sheetCodes:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 20
          minItems: 1
          maxItems: 20
        conditions:
          type: array
          items:
            $ref: "#/components/schemas/Condition"
          maxItems: 10
          x-go-type-skip-optional-pointer: true
    SheetDetails:
      description: Labels, source and file-level rules.
      type: object
      additionalProperties: false
      required:
        - title
        - source
        - requiresVisit
        - minDaysBeforeWorks
        - qualifications
        - exclusions
      properties:
        title:
          $ref: "#/components/schemas/LocalizedText"
        source:
          type: string
          maxLength: 400
        caveat:
          allOf:
            - $ref: "#/components/schemas/LocalizedText"
          description: What is unverified in this version.
        requiresVisit:
          type: boolean
        minDaysBeforeWorks:
          type: integer
          minimum: 0
          maximum: 60
          description: Days from the signature to the earliest start of works.
        qualifications:
          type: array
          items:
            $ref: "#/components/schemas/QualificationRequirement"
          maxItems: 5
        exclusions:
          type: array
          items:
            $ref: "#/components/schemas/Exclusion"
          maxItems: 5
    SheetDefinition:
      description: A sheet version, bundled or not. Dates are inclusive and compare with signedAt.
      type: object
      additionalProperties: false
      required:
        - id
        - code
        - version
        - validFrom
        - validTo
        - params
        - forfaitTable
        - criteria
        - precarityFactors
        - details
      properties:
        id:
          type: string
          format: uuid
          x-go-type: string
        code:
          type: string
        version:
          type: string
        validFrom:
          type: string
          format: date
          x-go-type: string
        validTo:
          type: string
          format: date
          x-go-type: string
          nullable: true
        params:
          $ref: "#/components/schemas/ParameterSchema"
        forfaitTable:
          $ref: "#/components/schemas/ForfaitTable"
        criteria:
          type: array
          items:
            $ref: "#/components/schemas/Criterion"
        precarityFactors:
          type: array
          items:
            $ref: "#/components/schemas/FactorRule"
        details:
          $ref: "#/components/schemas/SheetDetails"
    DaytimeShareSource:
      type: string
      enum:
        - manual
        - standard_profile
        - load_curve
    SolarRegion:
      type: string
      enum:
        - north
        - centre
        - south
    SolarRow:
      type: array
      items:
        type: number
        format: double
    SolarMatrix:
      type: array
      items:
        $ref: "#/components/schemas/SolarRow"
    SolarYield:
      type: object
      additionalProperties: false
      required:
        - departement
        - name
        - region
        - kWhPerKWp
      properties:
        departement:
          type: string
        name:
          type: string
        region:
          $ref: "#/components/schemas/SolarRegion"
        kWhPerKWp:
          type: number
          format: double
          description: Per year at tilt 30 facing south, before system loss.
    MonthlyDistribution:
      description: Minimums are inclusive. Maximums are exclusive, except tilt 90 and azimuth 180. Azimuths are absolute values.
      type: object
      additionalProperties: false
      required:
        - tiltMin
        - tiltMax
        - azimuthMin
        - azimuthMax
        - monthlyPct
      properties:
        tiltMin:
          type: number
          format: double
        tiltMax:
          type: number
          format: double
        azimuthMin:
          type: number
          format: double
        azimuthMax:
          type: number
          format: double
        monthlyPct:
          $ref: "#/components/schemas/SolarRow"
    SolarRegionTables:
      type: object
      additionalProperties: false
      required:
        - orientationFactors
        - monthlyDistributions
        - hourlyShares
        - dayTypeFactors
      properties:
        orientationFactors:
          allOf:
            - $ref: "#/components/schemas/SolarMatrix"
          description: By tilt, then azimuth.
        monthlyDistributions:
          type: array
          items:
            $ref: "#/components/schemas/MonthlyDistribution"
        hourlyShares:
          description: Share of a day's production at tilt 30, by month, then hour in Europe/Paris.
          type: object
          additionalProperties: false
          required:
            - east
            - south
            - west
          properties:
            east:
              $ref: "#/components/schemas/SolarMatrix"
            south:
              $ref: "#/components/schemas/SolarMatrix"
            west:
              $ref: "#/components/schemas/SolarMatrix"
        dayTypeFactors:
          allOf:
            - $ref: "#/components/schemas/SolarMatrix"
          description: "By month: output of overcast, average and clear days over the mean."
    ConsumptionProfile:
      description: The national residential profile.
      type: object
      additionalProperties: false
      required:
        - monthlyShares
        - hourlyShares
        - levelFactors
      properties:
        monthlyShares:
          $ref: "#/components/schemas/SolarRow"
        hourlyShares:
          allOf:
            - $ref: "#/components/schemas/SolarMatrix"
          description: Share of a day's consumption, by month, then hour.
        levelFactors:
          allOf:
            - $ref: "#/components/schemas/SolarRow"
          description: Five equally likely multiples of an hour's mean.
    SolarReferenceData:
      type: object
      additionalProperties: false
      required:
        - credit
        - yields
        - tilts
        - azimuths
        - regions
        - consumptionProfile
      properties:
        credit:
          type: string
        yields:
          type: array
          items:
            $ref: "#/components/schemas/SolarYield"
        tilts:
          allOf:
            - $ref: "#/components/schemas/SolarRow"
          description: Evenly spaced from 0 to 90.
        azimuths:
          allOf:
            - $ref: "#/components/schemas/SolarRow"
          description: Evenly spaced around the circle, up to 180.
        regions:
          type: object
          additionalProperties: false
          required:
            - north
            - centre
            - south
          properties:
            north:
              $ref: "#/components/schemas/SolarRegionTables"
            centre:
              $ref: "#/components/schemas/SolarRegionTables"
            south:
              $ref: "#/components/schemas/SolarRegionTables"
        consumptionProfile:
          $ref: "#/components/schemas/ConsumptionProfile"
    LoadCurveSummary:
      description: What is kept of a client's Linky files. It identifies no meter.
      type: object
      additionalProperties: false
      required:
        - firstDate
        - lastDate
        - measuredDayCount
        - measuredKWh
        - annualKWh
        - filledMonths
        - levelsW
      properties:
        firstDate:
          type: string
          format: date
        lastDate:
          type: string
          format: date
        measuredDayCount:
          type: integer
          minimum: 1
          maximum: 100000
          description: Duration of the readings, without gaps.
        measuredKWh:
          type: number
          format: double
          minimum: 0
          maximum: 10000000000
        annualKWh:
          type: number
          format: double
          minimum: 0
          maximum: 100000000
        filledMonths:
          type: array
          items:
            type: integer
            minimum: 1
            maximum: 12
          maxItems: 12
          description: Months taken from the national profile.
        levelsW:
          description: Five equally likely mean powers, by month, then hour in Europe/Paris.
          type: array
          minItems: 12
          maxItems: 12
          items:
            type: array
            minItems: 24
            maxItems: 24
            items:
              type: array
              minItems: 5
              maxItems: 5
              items:
                type: integer
                minimum: 0
                maximum: 100000000
    ProposalFace:
      type: object
      additionalProperties: false
      required:
        - name
        - tilt
        - azimuth
        - areaM2
        - panelCount
        - shadeLossPct
        - annualKWh
      properties:
        name:
          type: string
          maxLength: 200
          nullable: true
        tilt:
          type: number
          format: double
          minimum: 0
          maximum: 90
        azimuth:
          type: number
          format: double
          minimum: -180
          maximum: 180
        areaM2:
          type: number
          format: double
          minimum: 0
          maximum: 10000000
        panelCount:
          type: integer
          minimum: 0
          maximum: 1000
        shadeLossPct:
          type: number
          format: double
          minimum: 0
          maximum: 100
        annualKWh:
          type: number
          format: double
          minimum: 0
          maximum: 200000000
    ProposalShapeKind:
      type: string
      enum:
        - shadow
        - wall
        - opening
        - face
        - terrace
        - panel
        - zone
    ProposalShape:
      description: Polygons that share a fill.
      type: object
      additionalProperties: false
      required:
        - kind
        - intensity
        - polygons
      properties:
        kind:
          $ref: "#/components/schemas/ProposalShapeKind"
        intensity:
          type: number
          format: double
          minimum: 0
          maximum: 1
          description: The lighting of a surface, or the loss of a zone.
        polygons:
          description: Each polygon is x0, y0, x1, y1 and so on.
          type: array
          maxItems: 1000
          items:
            type: array
            minItems: 6
            maxItems: 1024
            items:
              type: integer
              minimum: 0
              maximum: 2000
    ProposalViewLabel:
      type: object
      additionalProperties: false
      required:
        - faceNumber
        - x
        - y
      properties:
        faceNumber:
          type: integer
          minimum: 1
          maximum: 50
        x:
          type: integer
          minimum: 0
          maximum: 2000
        y:
          type: integer
          minimum: 0
          maximum: 2000
    ProposalView:
      description: A projected roof, back to front, with y down.
      type: object
      additionalProperties: false
      required:
        - width
        - height
        - unitsPerMetre
        - shapes
        - labels
      properties:
        unitsPerMetre:
          type: number
          format: double
          minimum: 0.1
          maximum: 100000
          nullable: true
          description: Null in a perspective.
        width:
          type: integer
          minimum: 1
          maximum: 2000
        height:
          type: integer
          minimum: 1
          maximum: 2000
        shapes:
          type: array
          items:
            $ref: "#/components/schemas/ProposalShape"
          maxItems: 5000
        labels:
          type: array
          items:
            $ref: "#/components/schemas/ProposalViewLabel"
          maxItems: 50
    MonthlyEnergy:
      description: kWh from January to December.
      type: array
      minItems: 12
      maxItems: 12
      items:
        type: number
        format: double
        minimum: 0
        maximum: 200000000
    HourlyPower:
      description: Mean kW for each hour of a day.
      type: array
      minItems: 24
      maxItems: 24
      items:
        type: number
        format: double
        minimum: 0
        maximum: 10000000
    TypicalDay:
      type: object
      additionalProperties: false
      required:
        - productionKW
        - consumptionKW
        - selfConsumedKW
      properties:
        productionKW:
          $ref: "#/components/schemas/HourlyPower"
        consumptionKW:
          $ref: "#/components/schemas/HourlyPower"
        selfConsumedKW:
          $ref: "#/components/schemas/HourlyPower"
    ProposalContent:
      description: The figures and roof views that the app computed. The server adds the client and the organisation.
      type: object
      additionalProperties: false
      required:
        - panelWp
        - systemLossPct
        - referenceYield
        - faces
        - monthlyKWh
        - consumptionKWh
        - daytimeSharePct
        - daytimeShareSource
        - selfConsumedKWh
        - monthlySelfConsumedKWh
        - summerDay
        - winterDay
        - buyPrice
        - sellPrice
        - selfConsumptionSavings
        - surplusRevenue
        - paybackYears
        - roiPct
        - planView
        - perspectiveView
      properties:
        panelWp:
          type: integer
          minimum: 1
          maximum: 1000
        systemLossPct:
          type: number
          format: double
          minimum: 0
          maximum: 100
        referenceYield:
          type: number
          format: double
          minimum: 0
          maximum: 2500
          description: kWh per kWp and year.
        faces:
          type: array
          items:
            $ref: "#/components/schemas/ProposalFace"
          minItems: 1
          maxItems: 50
        monthlyKWh:
          $ref: "#/components/schemas/MonthlyEnergy"
        consumptionKWh:
          type: number
          format: double
          minimum: 0
          maximum: 100000000
        daytimeSharePct:
          type: number
          format: double
          minimum: 0
          maximum: 100
        daytimeShareSource:
          $ref: "#/components/schemas/DaytimeShareSource"
        selfConsumedKWh:
          type: number
          format: double
          minimum: 0
          maximum: 100000000
        monthlySelfConsumedKWh:
          $ref: "#/components/schemas/MonthlyEnergy"
        summerDay:
          $ref: "#/components/schemas/TypicalDay"
        winterDay:
          $ref: "#/components/schemas/TypicalDay"
        buyPrice:
          type: string
          pattern: ^\d{1,12}(\.\d{1,4})?$
        sellPrice:
          type: string
          pattern: ^\d{1,12}(\.\d{1,4})?$
        selfConsumptionSavings:
          type: string
          pattern: ^\d{1,12}(\.\d{1,2})?$
          description: Per year. With surplusRevenue, it makes the annual savings.
        surplusRevenue:
          type: string
          pattern: ^\d{1,12}(\.\d{1,2})?$
        paybackYears:
          type: number
          format: double
          minimum: 0
          maximum: 100000000000000
          nullable: true
        roiPct:
          type: number
          format: double
          minimum: -100
          maximum: 1000000000000000000
          nullable: true
          description: Over 20 years.
        planView:
          $ref: "#/components/schemas/ProposalView"
        perspectiveView:
          $ref: "#/components/schemas/ProposalView"
    Simulation:
      description: The inputs and last saved results of a project. Its id equals projectId, and a create on an existing id is applied as an update.
      x-record:
        entity: simulation
        collection: simulations
        writeRole: editor
        actions:
          - create
          - update
          - delete
      type: object
      additionalProperties: false
      required:
        - id
        - orgId
        - syncVersion
        - createdAt
        - updatedAt
        - projectId
        - panelWp
        - systemLossPct
        - consumptionKWh
        - daytimeSharePct
        - daytimeShareSource
        - loadCurve
        - buyPrice
        - sellPrice
        - systemCost
        - kWp
        - annualKWh
        - monthlyKWh
        - selfConsPct
        - annualSavings
        - paybackYears
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        orgId:
          type: string
          format: uuid
          readOnly: true
        syncVersion:
          type: integer
          format: int64
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
        projectId:
          type: string
          format: uuid
          x-immutable: true
        panelWp:
          type: integer
          minimum: 1
          maximum: 1000
          default: 400
        systemLossPct:
          type: number
          format: double
          minimum: 0
          maximum: 100
          default: 14
        consumptionKWh:
          type: number
          format: double
          minimum: 0
          maximum: 100000000
          nullable: true
        daytimeSharePct:
          type: number
          format: double
          minimum: 0
          maximum: 100
          nullable: true
        daytimeShareSource:
          allOf:
            - $ref: "#/components/schemas/DaytimeShareSource"
          default: standard_profile
        loadCurve:
          allOf:
            - $ref: "#/components/schemas/LoadCurveSummary"
          nullable: true
        buyPrice:
          type: string
          pattern: ^\d{1,12}(\.\d{1,4})?$
        sellPrice:
          type: string
          pattern: ^\d{1,12}(\.\d{1,4})?$
        systemCost:
          type: string
          pattern: ^\d{1,12}(\.\d{1,2})?$
          nullable: true
        kWp:
          type: number
          format: double
          minimum: 0
          maximum: 50000
          default: 0
        annualKWh:
          type: number
          format: double
          minimum: 0
          maximum: 200000000
          default: 0
        monthlyKWh:
          type: array
          items:
            type: number
            format: double
            minimum: 0
            maximum: 200000000
          minItems: 12
          maxItems: 12
          nullable: true
        selfConsPct:
          type: number
          format: double
          minimum: 0
          maximum: 100
          nullable: true
        annualSavings:
          type: string
          pattern: ^\d{1,12}(\.\d{1,2})?$
          nullable: true
        paybackYears:
          type: number
          format: double
          minimum: 0
          nullable: true
    Proposal:
      description: An immutable snapshot, rendered by the server.
      x-record:
        entity: proposal
        collection: proposals
        writeRole: editor
        actions:
          - create
      type: object
      additionalProperties: false
      required:
        - id
        - orgId
        - syncVersion
        - createdAt
        - updatedAt
        - projectId
        - simulationId
        - inputsHash
        - kWp
        - annualKWh
        - systemCost
        - version
        - validUntil
        - createdBy
        - fileUri
        - html
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        orgId:
          type: string
          format: uuid
          readOnly: true
        syncVersion:
          type: integer
          format: int64
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
        projectId:
          type: string
          format: uuid
        simulationId:
          type: string
          format: uuid
        inputsHash:
          type: string
          maxLength: 64
          description: Fingerprint of the roof and inputs, to detect an outdated version.
        kWp:
          type: number
          format: double
          minimum: 0
          maximum: 50000
        annualKWh:
          type: number
          format: double
          minimum: 0
          maximum: 200000000
        systemCost:
          type: string
          pattern: ^\d{1,12}(\.\d{1,2})?$
        version:
          type: integer
          description: Null until the server assigns it.
          nullable: true
          readOnly: true
        validUntil:
          type: string
          format: date
          nullable: true
          readOnly: true
        createdBy:
          type: string
          nullable: true
          readOnly: true
        fileUri:
          type: string
          nullable: true
          readOnly: true
        html:
          type: string
          nullable: true
          readOnly: true
        content:
          allOf:
            - $ref: "#/components/schemas/ProposalContent"
          writeOnly: true
    MutationAction:
      type: string
      enum:
        - create
        - update
        - delete
    Mutation:
      type: object
      additionalProperties: false
      required:
        - id
        - entity
        - entityId
        - action
        - fields
        - editedAt
      properties:
        id:
          type: string
          format: uuid
        entity:
          $ref: "#/components/schemas/EntityName"
        entityId:
          type: string
          format: uuid
        action:
          $ref: "#/components/schemas/MutationAction"
        fields:
          $ref: "#/components/schemas/RecordFields"
        editedAt:
          type: string
          format: date-time
        baseVersion:
          type: integer
          format: int64
          minimum: 0
          description: "For a delete: the client's cursor version when the user confirmed it."
    RecordFields:
      type: object
      additionalProperties: true
      description: The changed fields only. Each is validated against its property in the entity's schema, which must not be readOnly, nor x-immutable in an update.
    PushRequest:
      type: object
      additionalProperties: false
      required:
        - orgId
        - deviceId
        - sentAt
        - mutations
      properties:
        orgId:
          type: string
          format: uuid
        deviceId:
          type: string
          format: uuid
        sentAt:
          type: string
          format: date-time
        mutations:
          type: array
          items:
            $ref: "#/components/schemas/Mutation"
          maxItems: 200
    MutationResult:
      type: object
      additionalProperties: false
      required:
        - id
        - status
      properties:
        id:
          type: string
        status:
          type: integer
          description: "HTTP status: 200, 403, 404, 409 or 422."
        error:
          $ref: "#/components/schemas/Error"
        supersededFields:
          type: array
          items:
            type: string
    PushResponse:
      type: object
      additionalProperties: false
      required:
        - epoch
        - version
        - results
      properties:
        epoch:
          type: string
          format: uuid
        version:
          type: integer
          format: int64
          description: A cursor at or past this version includes the effects of the push.
        results:
          type: array
          items:
            $ref: "#/components/schemas/MutationResult"
    MutationReceipts:
      type: object
      additionalProperties: false
      required:
        - knownIds
      properties:
        knownIds:
          type: array
          items:
            type: string
            format: uuid
    Tombstone:
      type: object
      additionalProperties: false
      required:
        - entity
        - id
      properties:
        entity:
          $ref: "#/components/schemas/EntityName"
        id:
          type: string
          format: uuid
    PullPage:
      type: object
      additionalProperties: false
      required:
        - epoch
        - version
        - hasMore
        - records
        - tombstones
      properties:
        epoch:
          type: string
          format: uuid
        version:
          type: integer
          format: int64
        hasMore:
          type: boolean
        remainingCount:
          type: integer
          description: Records after this page. Present on the first page of a pull that has more.
        records:
          $ref: "#/components/schemas/RecordsByEntity"
        tombstones:
          type: array
          items:
            $ref: "#/components/schemas/Tombstone"
    AuditEntry:
      type: object
      additionalProperties: false
      required:
        - id
        - orgId
        - sequence
        - userId
        - userEmail
        - at
        - entity
        - entityId
        - action
        - field
        - oldValue
        - newValue
        - isSuperseded
        - mutationId
        - projectId
        - batchId
      properties:
        id:
          type: string
          format: uuid
        orgId:
          type: string
          format: uuid
        sequence:
          type: integer
          format: int64
        userId:
          type: string
          format: uuid
          nullable: true
        userEmail:
          type: string
          nullable: true
        at:
          type: string
          format: date-time
        entity:
          $ref: "#/components/schemas/EntityName"
        entityId:
          type: string
          format: uuid
        action:
          $ref: "#/components/schemas/MutationAction"
        field:
          type: string
          nullable: true
        oldValue:
          type: string
          nullable: true
        newValue:
          type: string
          nullable: true
        isSuperseded:
          type: boolean
        mutationId:
          type: string
          format: uuid
          nullable: true
        projectId:
          type: string
          format: uuid
          nullable: true
        batchId:
          type: string
          format: uuid
          nullable: true
      description: An update has one entry per field (params.<key> for a parameter). A create or delete has one entry with a null field and the whole record. Values are JSON text in the wire format.
    EntityName:
      type: string
      enum:
        - organisation
        - member
        - invitation
        - obligatedParty
        - batch
        - settlement
        - sheet
        - referenceOverride
        - contractor
        - operation
        - grantApplication
        - project
        - roofFace
        - shadeZone
        - simulation
        - proposal
    RecordsByEntity:
      type: object
      properties:
        organisation:
          type: array
          items:
            $ref: "#/components/schemas/Organisation"
        member:
          type: array
          items:
            $ref: "#/components/schemas/Member"
        invitation:
          type: array
          items:
            $ref: "#/components/schemas/Invitation"
        obligatedParty:
          type: array
          items:
            $ref: "#/components/schemas/ObligatedParty"
        batch:
          type: array
          items:
            $ref: "#/components/schemas/Batch"
        settlement:
          type: array
          items:
            $ref: "#/components/schemas/Settlement"
        sheet:
          type: array
          items:
            $ref: "#/components/schemas/Sheet"
        referenceOverride:
          type: array
          items:
            $ref: "#/components/schemas/ReferenceOverride"
        contractor:
          type: array
          items:
            $ref: "#/components/schemas/Contractor"
        operation:
          type: array
          items:
            $ref: "#/components/schemas/Operation"
        grantApplication:
          type: array
          items:
            $ref: "#/components/schemas/GrantApplication"
        project:
          type: array
          items:
            $ref: "#/components/schemas/Project"
        roofFace:
          type: array
          items:
            $ref: "#/components/schemas/RoofFace"
        shadeZone:
          type: array
          items:
            $ref: "#/components/schemas/ShadeZone"
        simulation:
          type: array
          items:
            $ref: "#/components/schemas/Simulation"
        proposal:
          type: array
          items:
            $ref: "#/components/schemas/Proposal"
  parameters:
    BatchId:
      name: id
      in: path
      required: true
      schema:
        type: string
        format: uuid
  responses:
    BatchExport:
      description: The registry XML, or the annex 6 table.
      content:
        application/xml:
          schema:
            type: string
            format: binary
        application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
          schema:
            type: string
            format: binary
    Error:
      description: The request was refused or failed.
      content:
        application/json:
          schema:
            $ref: "#/components/schemas/Error"
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
security:
  - bearerAuth: []
