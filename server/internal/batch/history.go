package batch

import (
	"bytes"
	"context"
	"database/sql"
	"fmt"
	"iter"

	"github.com/google/uuid"

	"adret/server/internal/batch/export"
	"adret/server/internal/evaluation"
	"adret/server/internal/store"
)

const listHistorySQL = `
SELECT at AT TIME ZONE 'Europe/Paris', coalesce(user_email, ''), entity, entity_id, action, coalesce(field, ''),
  old_value, new_value, is_superseded
FROM audit_entries WHERE org_id = $1 AND batch_id = $2 ORDER BY sequence`

// A deleted operation is named by the reference that its last audit entry holds.
const listRecordNamesSQL = `
WITH members AS (
  SELECT * FROM operations
  WHERE org_id = $1 AND id IN (SELECT entity_id FROM audit_entries WHERE org_id = $1 AND batch_id = $2)
)
SELECT id, reference FROM members
UNION ALL SELECT entity_id, old_value ->> 'reference' FROM audit_entries
  WHERE org_id = $1 AND batch_id = $2 AND action = 'delete'
UNION ALL SELECT id, client_name FROM projects
  WHERE org_id = $1 AND id IN (SELECT project_id FROM audit_entries WHERE org_id = $1 AND batch_id = $2 AND action = 'delete')
UNION ALL SELECT id, reference FROM operations WHERE org_id = $1 AND id IN (SELECT resubmitted_from_id FROM members)
UNION ALL SELECT id, reference FROM settlements WHERE org_id = $1 AND batch_id = $2
UNION ALL SELECT id, reference FROM batches WHERE org_id = $1
UNION ALL SELECT id, name FROM obligated_parties WHERE org_id = $1
UNION ALL SELECT id, name FROM contractors WHERE org_id = $1`

// RenderHistory returns the audit entries of a batch as a workbook. The file is not stored, since
// the history keeps growing.
func (s Service) RenderHistory(ctx context.Context, tenant store.Tenant, batchID uuid.UUID) (file *store.StoredFile, err error) {
	err = s.Store.WithTenantSnapshot(ctx, tenant, func(tx *store.Tx) error {
		batch, err := Get(tx, batchID)
		if err != nil {
			return err
		}
		names, err := loadRecordNames(tx, batchID)
		if err != nil {
			return fmt.Errorf("name the records of batch %s: %w", batchID, err)
		}
		referenceData, err := evaluation.LoadReferenceData(tx)
		if err != nil {
			return err
		}
		for _, sheet := range referenceData.Sheets {
			names[sheet.ID] = sheet.Code + " " + sheet.Version
		}
		rows, err := tx.Query(listHistorySQL, tx.OrgID, batchID)
		if err != nil {
			return fmt.Errorf("list the history of batch %s: %w", batchID, err)
		}
		defer rows.Close()
		var content bytes.Buffer
		if err := export.WriteHistory(&content, scanHistory(rows), names, referenceData.Sheets); err != nil {
			return err
		}
		file = &store.StoredFile{Name: *batch.Reference + "-historique.xlsx", ContentType: xlsxContentType, Content: content.Bytes()}
		return rows.Err()
	})
	return file, err
}

func scanHistory(rows *sql.Rows) iter.Seq2[export.HistoryEntry, error] {
	return func(yield func(export.HistoryEntry, error) bool) {
		for rows.Next() {
			var entry export.HistoryEntry
			err := rows.Scan(&entry.ParisTime, &entry.UserEmail, &entry.Entity, &entry.EntityID, &entry.Action,
				&entry.Field, &entry.OldValue, &entry.NewValue, &entry.IsSuperseded)
			if !yield(entry, err) {
				return
			}
		}
	}
}

func loadRecordNames(tx *store.Tx, batchID uuid.UUID) (export.RecordNames, error) {
	rows, err := tx.Query(listRecordNamesSQL, tx.OrgID, batchID)
	if err != nil {
		return nil, err
	}
	defer rows.Close()
	names := export.RecordNames{}
	for rows.Next() {
		var id, name string
		if err := rows.Scan(&id, &name); err != nil {
			return nil, err
		}
		names[id] = name
	}
	return names, rows.Err()
}
