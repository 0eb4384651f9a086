package batch

import (
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"adret/server/api"
	"adret/server/internal/apperror"
	"adret/server/internal/clock"
	"adret/server/internal/store"
)

// member is what closing needs to know about one operation of the batch.
type member struct {
	ID uuid.UUID
	// Obstacle is the field error code of what prevents closing, or nil.
	Obstacle              *string
	HasUnconfirmedWarning bool
}

const listMembersSQL = `
SELECT id,
  CASE
    WHEN NOT is_eligible OR completed_at IS NULL THEN 'ineligible'
    WHEN completed_at > @today THEN 'completion_in_future'
    WHEN (completed_at + interval '12 months')::date <= @today THEN 'filing_deadline_passed'
  END AS obstacle,
  NOT (acknowledged_warnings || CAST(@confirmedWarnings AS jsonb)) @> jsonb_path_query_array(warnings, '$[*].code') AS has_unconfirmed_warning
FROM operations WHERE batch_id = @batchID ORDER BY reference`

// findCloseRefusal returns the reason to refuse request, or nil. A batch that is already closed passes
// if it is the one that request describes, which makes closing idempotent.
func findCloseRefusal(tx *store.Tx, batch *store.Batch, request api.CloseBatchRequest, today clock.Date) (*apperror.Error, error) {
	confirmedWarnings, err := toJSONText(append([]string{}, request.AcknowledgedWarnings...))
	if err != nil {
		return nil, err
	}
	var members []member
	err = tx.Raw(listMembersSQL, map[string]any{"batchID": batch.ID, "today": today, "confirmedWarnings": confirmedWarnings}).
		Scan(&members).Error
	if err != nil {
		return nil, fmt.Errorf("list the operations of batch %s: %w", batch.ID, err)
	}
	if batch.Status == api.BatchStatusOpen {
		if refusal := findObstacles(batch.ID, members); refusal != nil {
			return refusal, nil
		}
	}
	if difference := describeDifference(batch, members, request); difference != "" {
		return apperror.New(http.StatusConflict, api.ErrorCodeBatchChanged,
			"batch %s differs from the request: %s", batch.ID, difference), nil
	}
	return nil, nil
}

func findObstacles(batchID uuid.UUID, members []member) *apperror.Error {
	refusal := apperror.New(http.StatusUnprocessableEntity, api.ErrorCodeBatchNotClosable, "batch %s cannot be closed", batchID)
	if len(members) == 0 {
		return refusal.WithField("operationIds", "empty_batch", "the batch has no operation")
	}
	for _, member := range members {
		if member.Obstacle != nil {
			refusal = refusal.WithField(getOperationField(member.ID), *member.Obstacle, "the operation must be fixed or removed")
		}
	}
	if len(refusal.FieldErrors) == 0 {
		return nil
	}
	return refusal
}

// describeDifference returns "" when the batch is what the user confirmed.
func describeDifference(batch *store.Batch, members []member, request api.CloseBatchRequest) string {
	if batch.ObligatedPartyID != request.ObligatedPartyID {
		return fmt.Sprintf("obligatedPartyId is %s", batch.ObligatedPartyID)
	}
	confirmedIDs := make(map[uuid.UUID]bool, len(request.OperationIds))
	for _, id := range request.OperationIds {
		confirmedIDs[id] = true
	}
	if len(confirmedIDs) != len(members) {
		return fmt.Sprintf("it has %d operations", len(members))
	}
	for _, member := range members {
		if !confirmedIDs[member.ID] {
			return fmt.Sprintf("operationIds lacks %s", member.ID)
		}
		if member.HasUnconfirmedWarning {
			return fmt.Sprintf("acknowledgedWarnings lacks a warning of operation %s", member.ID)
		}
	}
	if total, err := decimal.NewFromString(request.TotalCumac); err != nil || !total.Equal(batch.TotalCumac) {
		return fmt.Sprintf("totalCumac is %s", batch.TotalCumac)
	}
	return ""
}
