package batch

import (
	"fmt"
	"net/http"

	"github.com/google/uuid"

	"adret/server/api"
	"adret/server/internal/apperror"
	"adret/server/internal/store"
)

// An operation that is already in the batch is accepted, so two devices can add the same one.
const listUnbatchableSQL = `
SELECT requested.id FROM unnest($3::uuid[]) requested (id)
WHERE NOT EXISTS (
  SELECT FROM operations WHERE org_id = $4 AND id = requested.id AND (
    batch_id = $1 OR (batch_id IS NULL AND is_eligible AND NOT is_rejected AND coalesce(obligated_party_id, $2) = $2)
  )
)`

// AddOperations adds eligible, unbatched operations whose obligated party is empty or partyID.
// If any of them is not, it adds none and the error names each one.
func AddOperations(tx *store.Tx, batchID, partyID uuid.UUID, operationIDs []uuid.UUID) error {
	refusedIDs, err := tx.QueryIDs(listUnbatchableSQL, batchID, partyID, operationIDs, tx.OrgID)
	if err != nil {
		return fmt.Errorf("check the operations added to batch %s: %w", batchID, err)
	}
	if len(refusedIDs) > 0 {
		return newUnbatchableError(batchID, refusedIDs)
	}

	var operationCount int
	err = tx.QueryRow("SELECT count(*) FROM operations WHERE org_id = $3 AND (batch_id = $1 OR id = ANY ($2))", batchID, operationIDs, tx.OrgID).
		Scan(&operationCount)
	if err != nil {
		return fmt.Errorf("count the operations of batch %s: %w", batchID, err)
	}
	if operationCount > MaxOperationCount {
		return apperror.LimitExceeded("batch %s would hold %d operations, above the maximum of %d", batchID, operationCount, MaxOperationCount)
	}

	// Setting the status here spares each row a second update.
	err = tx.Execute(`
		UPDATE operations SET batch_id = $1, status = 'batched' WHERE org_id = $3 AND id = ANY ($2) AND batch_id IS NULL`,
		batchID, operationIDs, tx.OrgID)
	if err != nil {
		return fmt.Errorf("add operations to batch %s: %w", batchID, err)
	}
	return nil
}

func newUnbatchableError(batchID uuid.UUID, operationIDs []uuid.UUID) error {
	refusal := apperror.New(http.StatusConflict, api.ErrorCodeOperationNotBatchable,
		"%d operations cannot join batch %s", len(operationIDs), batchID)
	for _, id := range operationIDs {
		refusal = refusal.WithField(getOperationField(id), string(api.ErrorCodeOperationNotBatchable),
			"the operation is missing, ineligible, rejected, in another batch or assigned to another party")
	}
	return refusal
}

// RemoveOperations releases those of operationIDs that are in the batch.
func RemoveOperations(tx *store.Tx, batchID uuid.UUID, operationIDs []uuid.UUID) error {
	releasedIDs, err := tx.QueryIDs(`
		UPDATE operations SET batch_id = NULL WHERE org_id = $3 AND batch_id = $1 AND id = ANY ($2) RETURNING id`,
		batchID, operationIDs, tx.OrgID)
	if err != nil {
		return fmt.Errorf("remove operations from batch %s: %w", batchID, err)
	}
	return RefreshStatuses(tx, releasedIDs, nil)
}

// ListOperationIDs returns the ids of the operations of a batch.
func ListOperationIDs(tx *store.Tx, batchID uuid.UUID) ([]uuid.UUID, error) {
	return tx.QueryIDs("SELECT id FROM operations WHERE org_id = $1 AND batch_id = $2", tx.OrgID, batchID)
}
