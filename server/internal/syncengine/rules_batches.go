package syncengine

import (
	"net/http"
	"slices"

	"github.com/google/uuid"

	"adret/server/api"
	"adret/server/internal/apperror"
	"adret/server/internal/batch"
)

func getBatchRules() map[api.EntityName]entityRules {
	return map[api.EntityName]entityRules{
		api.EntityNameBatch:      {beforeWrite: prepareBatchWrite, afterWrite: applyMembershipCommands},
		api.EntityNameSettlement: {beforeWrite: prepareSettlementWrite},
	}
}

func prepareBatchWrite(w *writeContext, change *Change) error {
	isClosed := change.Previous["closedAt"] != nil
	if isClosed && (change.Action == api.MutationActionDelete || len(change.Commands) > 0) {
		return apperror.New(http.StatusForbidden, api.ErrorCodeBatchClosed, "batch %s is closed", change.ID)
	}
	recordsValidation := change.Fields["validatedAt"] != nil || change.Fields["registryReference"] != nil
	if recordsValidation && change.Previous["exportedAt"] == nil {
		return apperror.New(http.StatusConflict, api.ErrorCodeBatchNotExported,
			"batch %s must be exported before it is validated", change.ID)
	}
	if change.Action != api.MutationActionDelete {
		return nil
	}
	operationIDs, err := batch.ListOperationIDs(w.tx, change.ID)
	if err != nil {
		return err
	}
	return batch.RemoveOperations(w.tx, change.ID, operationIDs)
}

func applyMembershipCommands(w *writeContext, change *Change) error {
	var commands struct{ AddOperationIDs, RemoveOperationIDs []uuid.UUID }
	if err := change.Commands.Decode(&commands); err != nil {
		return err
	}
	if len(commands.RemoveOperationIDs) > 0 {
		if err := batch.RemoveOperations(w.tx, change.ID, commands.RemoveOperationIDs); err != nil {
			return err
		}
	}
	if len(commands.AddOperationIDs) == 0 {
		return nil
	}
	// An operation that was edited earlier in this push has not been evaluated yet.
	if err := w.recomputeDerivedFields(); err != nil {
		return err
	}
	return batch.AddOperations(w.tx, change.ID, change.GetRecord().GetUUID("obligatedPartyId"), commands.AddOperationIDs)
}

func prepareSettlementWrite(w *writeContext, change *Change) error {
	if change.Action == api.MutationActionCreate {
		if _, err := batch.GetClosed(w.tx, change.Fields.GetUUID("batchId")); err != nil {
			return err
		}
	}
	if !change.Fields.Has("voidReason") || change.Fields["voidReason"] == change.Previous["voidReason"] {
		return nil
	}
	if change.Previous["voidReason"] != nil {
		return apperror.New(http.StatusConflict, api.ErrorCodeSettlementVoided, "settlement %s is already void", change.ID)
	}
	change.Fields["voidedAt"] = w.now
	return nil
}

// refreshBatches recomputes the statuses and totals that changes and the re-evaluated operations affect.
func refreshBatches(w *writeContext, changes []*Change, operationIDs []uuid.UUID) error {
	var batchIDs []uuid.UUID
	for _, change := range changes {
		switch change.Entity {
		case api.EntityNameBatch:
			batchIDs = append(batchIDs, change.ID)
		case api.EntityNameSettlement:
			batchIDs = append(batchIDs, change.GetRecord().GetUUID("batchId"))
		case api.EntityNameOperation:
			operationIDs = append(operationIDs, change.ID)
			// A deleted or rejected operation no longer points to the batch that it left.
			if batchID := change.Previous.GetUUID("batchId"); batchID != uuid.Nil {
				batchIDs = append(batchIDs, batchID)
			}
		}
	}
	if slices.ContainsFunc(changes, affectsOpenBatches) {
		openIDs, err := batch.ListOpenIDs(w.tx)
		if err != nil {
			return err
		}
		batchIDs = append(batchIDs, openIDs...)
	}
	return batch.RefreshStatuses(w.tx, operationIDs, batchIDs)
}

// affectsOpenBatches reports a new price, or operations that were deleted with their project.
func affectsOpenBatches(change *Change) bool {
	return change.Entity == api.EntityNameObligatedParty && change.Action == api.MutationActionUpdate ||
		change.Entity == api.EntityNameProject && change.Action == api.MutationActionDelete
}
