paths:
  /backup-status:
    get:
      operationId: getBackupStatus
      tags: [operations]
      summary: The state of WAL archiving and of the last backup. Admins only.
      responses:
        '200':
          description: The current state.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BackupStatus' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    BackupState:
      type: string
      enum: [healthy, archive_failing, backup_overdue, not_configured]
    BackupStatus:
      type: object
      additionalProperties: false
      required: [state, lastArchivedAt, lastBackupAt]
      properties:
        state: { $ref: '#/components/schemas/BackupState' }
        lastArchivedAt: { type: string, format: date-time, nullable: true }
        lastBackupAt: { type: string, format: date-time, nullable: true }
