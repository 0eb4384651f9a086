package syncengine

import (
	"net/http"

	"github.com/google/uuid"

	"adret/server/api"
	"adret/server/internal/apperror"
	"adret/server/internal/batch"
)

// checkOperationBatchRules runs before an operation is written. It keeps the operation consistent
// with its filing and with its open batch. The database protects a closed batch.
func checkOperationBatchRules(w *writeContext, change *Change) error {
	if change.Action != api.MutationActionUpdate {
		return nil
	}
	record := change.GetRecord()
	partyID := record.GetUUID("obligatedPartyId")
	changesParty := partyID != change.Previous.GetUUID("obligatedPartyId")
	isRejecting := change.Fields["isRejected"] == true

	if batchID := record.GetUUID("batchId"); batchID != uuid.Nil && (changesParty || isRejecting) {
		holder, err := batch.Get(w.tx, batchID)
		if err != nil || holder.Status != api.BatchStatusOpen {
			return err
		}
		if isRejecting {
			change.Fields["batchId"] = nil
		} else if partyID != uuid.Nil && partyID != holder.ObligatedPartyID {
			return apperror.New(http.StatusConflict, api.ErrorCodePartyMismatch,
				"operation %s is in batch %s of another obligated party", change.ID, batchID)
		}
	}
	if changesParty && record["filedAt"] != nil && !change.Fields.Has("filedAt") {
		return apperror.New(http.StatusConflict, api.ErrorCodeOperationFiled,
			"operation %s is filed, so obligatedPartyId cannot change", change.ID)
	}
	return nil
}

// checkOperationFiling runs after an operation is written, since the same mutation can make it eligible.
func checkOperationFiling(w *writeContext, change *Change) error {
	if change.Fields["filedAt"] == nil {
		return nil
	}
	w.pendingChanges = append(w.pendingChanges, change)
	if err := w.recomputeDerivedFields(); err != nil {
		return err
	}
	var isFileable bool
	err := w.tx.QueryRow(`
		SELECT is_eligible AND NOT is_rejected AND obligated_party_id IS NOT NULL
			AND acknowledged_warnings @> jsonb_path_query_array(warnings, '$[*].code')
		FROM operations WHERE id = $1`, change.ID).Scan(&isFileable)
	if err != nil || isFileable {
		return err
	}
	return apperror.New(http.StatusConflict, api.ErrorCodeOperationNotFileable,
		"filing operation %s requires eligibility, obligatedPartyId and every warning code in acknowledgedWarnings", change.ID)
}
