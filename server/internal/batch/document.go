package batch

import (
	"encoding/json"
	"errors"
	"fmt"

	"adret/server/internal/batch/export"
	"adret/server/internal/store"
)

// Only frozen columns are read. Ordering by length first keeps OP-1000000 after OP-999999.
const listExportedOperationsSQL = `
SELECT reference, sheet_code, sheet_version, signed_at, completed_at, final_cumac, certificate_class,
  coalesce(bonus_code, ''), cost_amount, incentive_amount, grant_amount, snapshot,
  (SELECT coalesce(jsonb_object_agg(key, value), '{}') FROM jsonb_each_text(params) WHERE value IS NOT NULL)
FROM operations WHERE org_id = $1 AND batch_id = $2 ORDER BY length(reference), reference COLLATE "C"`

func loadDocument(tx *store.Tx, batch *store.Batch) (export.Document, error) {
	document := export.Document{
		Reference:      *batch.Reference,
		ClosedAt:       *batch.ClosedAt,
		TotalCumac:     batch.TotalCumac,
		StandardCumac:  batch.StandardCumac,
		PrecarityCumac: batch.PrecarityCumac,
		Operations:     make([]export.Operation, 0, batch.OperationCount),
	}
	if err := json.Unmarshal(batch.PartySnapshot, &document.Party); err != nil {
		return document, fmt.Errorf("decode the party snapshot of batch %s: %w", batch.ID, err)
	}

	rows, err := tx.Query(listExportedOperationsSQL, tx.OrgID, batch.ID)
	if err != nil {
		return document, fmt.Errorf("list the operations of batch %s: %w", batch.ID, err)
	}
	defer rows.Close()
	for rows.Next() {
		var operation export.Operation
		var snapshot, parameters []byte
		err := rows.Scan(&operation.Reference, &operation.SheetCode, &operation.SheetVersion, &operation.SignedAt,
			&operation.CompletedAt, &operation.FinalCumac, &operation.CertificateClass, &operation.BonusCode,
			&operation.CostAmount, &operation.IncentiveAmount, &operation.GrantAmount, &snapshot, &parameters)
		if err != nil {
			return document, fmt.Errorf("read an operation of batch %s: %w", batch.ID, err)
		}
		if err := errors.Join(json.Unmarshal(snapshot, &operation.Snapshot), json.Unmarshal(parameters, &operation.Parameters)); err != nil {
			return document, fmt.Errorf("decode operation %s: %w", operation.Reference, err)
		}
		document.Operations = append(document.Operations, operation)
	}
	return document, rows.Err()
}
