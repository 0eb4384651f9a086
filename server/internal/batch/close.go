package batch

import (
	"context"

	"github.com/google/uuid"

	"adret/server/api"
	"adret/server/internal/apperror"
	"adret/server/internal/clock"
	"adret/server/internal/evaluation"
	"adret/server/internal/store"
)

// Close re-evaluates the operations of a batch, then freezes it if it is still what request
// describes. Repeating the request on the closed batch succeeds and changes nothing.
func (s Service) Close(ctx context.Context, tenant store.Tenant, batchID uuid.UUID, request api.CloseBatchRequest) error {
	now := s.Clock.Now()
	today := clock.DateOf(now)
	// A refusal is returned after the commit, so the user sees the evaluation that caused it.
	var refusal *apperror.Error
	err := s.Store.WithTenantTransaction(ctx, tenant, func(tx *store.Tx) error {
		if err := tx.RequireRole(api.RoleEditor); err != nil {
			return err
		}
		batch, err := getReevaluated(tx, batchID, today)
		if err != nil {
			return err
		}
		refusal, err = findCloseRefusal(tx, batch, request, today)
		if err != nil || refusal != nil || batch.Status != api.BatchStatusOpen {
			return err
		}
		return freeze(tx, batchID, now)
	})
	if err == nil && refusal != nil {
		return refusal
	}
	return err
}

func getReevaluated(tx *store.Tx, batchID uuid.UUID, today clock.Date) (*store.Batch, error) {
	batch, err := Get(tx, batchID)
	if err != nil || batch.Status != api.BatchStatusOpen {
		return batch, err
	}
	batchIDs := []uuid.UUID{batchID}
	changedIDs, err := evaluation.Reevaluate(tx, evaluation.Scope{BatchIDs: batchIDs}, today)
	if err != nil {
		return nil, err
	}
	if err := RefreshStatuses(tx, changedIDs, batchIDs); err != nil {
		return nil, err
	}
	return Get(tx, batchID)
}
