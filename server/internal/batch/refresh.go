package batch

import (
	"fmt"
	"slices"

	"github.com/google/uuid"

	"adret/server/internal/store"
)

// src/domain/batch has the same rules, for edits that are still pending on a device.

const refreshBatchesSQL = `
UPDATE batches SET
  operation_count = figures.operation_count,
  total_cumac = figures.standard_cumac + figures.precarity_cumac,
  standard_cumac = figures.standard_cumac,
  precarity_cumac = figures.precarity_cumac,
  rejected_cumac = figures.rejected_cumac,
  expected_amount = figures.expected_amount,
  settled_amount = figures.settled_amount,
  status = CASE
    WHEN closed_at IS NULL THEN 'open'
    WHEN figures.settlement_count > 0 AND figures.settled_amount >= figures.expected_amount THEN 'paid'
    WHEN validated_at IS NOT NULL THEN 'validated'
    WHEN exported_at IS NOT NULL THEN 'exported'
    ELSE 'closed'
  END
FROM (
  SELECT batch.id, members.*, payments.*
  FROM batches batch
  JOIN obligated_parties party ON (party.org_id, party.id) = (batch.org_id, batch.obligated_party_id)
  CROSS JOIN LATERAL (
    SELECT
      coalesce((batch.party_snapshot ->> 'pricePerMWhc')::numeric, party.price_per_mwhc) AS standard,
      CASE WHEN batch.party_snapshot IS NULL THEN party.precarity_price_per_mwhc
        ELSE (batch.party_snapshot ->> 'precarityPricePerMWhc')::numeric END AS precarity
  ) price
  CROSS JOIN LATERAL (
    SELECT
      count(*) AS operation_count,
      coalesce(sum(final_cumac) FILTER (WHERE certificate_class = 'standard'), 0) AS standard_cumac,
      coalesce(sum(final_cumac) FILTER (WHERE certificate_class = 'precarity'), 0) AS precarity_cumac,
      coalesce(sum(final_cumac) FILTER (WHERE is_rejected), 0) AS rejected_cumac,
      round(coalesce(sum(
        final_cumac * 0.001 * coalesce(CASE certificate_class WHEN 'precarity' THEN price.precarity END, price.standard)
      ) FILTER (WHERE NOT is_rejected), 0), 2) AS expected_amount
    FROM operations WHERE org_id = batch.org_id AND batch_id = batch.id
  ) members
  CROSS JOIN LATERAL (
    SELECT count(*) AS settlement_count, round(coalesce(sum(amount), 0), 2) AS settled_amount
    FROM settlements WHERE org_id = batch.org_id AND batch_id = batch.id AND void_reason IS NULL
  ) payments
  WHERE batch.org_id = $1 AND batch.id = ANY ($2)
) figures
WHERE batches.org_id = $1 AND batches.id = figures.id`

const refreshOperationsSQL = `
UPDATE operations SET status = derived.status
FROM (
  SELECT operation.id, CASE
    WHEN operation.is_rejected THEN 'rejected'
    WHEN batch.status IN ('validated', 'paid') THEN batch.status
    WHEN NOT operation.is_eligible THEN 'draft'
    WHEN batch.id IS NULL THEN 'eligible'
    ELSE 'batched'
  END AS status, operation.status AS previous_status
  FROM operations operation
  LEFT JOIN batches batch ON (batch.org_id, batch.id) = (operation.org_id, operation.batch_id)
  WHERE operation.org_id = $1 AND (operation.id = ANY ($3) OR operation.batch_id = ANY ($2))
) derived
WHERE operations.org_id = $1 AND operations.id = derived.id AND derived.status <> derived.previous_status`

// RefreshStatuses recomputes the totals and status of batchIDs and of the open batches that hold
// operationIDs, then the status of operationIDs and of every operation of batchIDs. Eligibility and
// volumes must be up to date. A closed batch is refreshed only through batchIDs.
func RefreshStatuses(tx *store.Tx, operationIDs, batchIDs []uuid.UUID) error {
	if len(operationIDs) == 0 && len(batchIDs) == 0 {
		return nil
	}
	holderIDs, err := tx.QueryIDs(`
		SELECT id FROM batches WHERE org_id = $1 AND status = 'open'
			AND id IN (SELECT batch_id FROM operations WHERE org_id = $1 AND id = ANY ($2))`,
		tx.OrgID, operationIDs)
	if err != nil {
		return fmt.Errorf("list the batches of %d operations: %w", len(operationIDs), err)
	}
	if affectedIDs := slices.Concat(batchIDs, holderIDs); len(affectedIDs) > 0 {
		if err := tx.Execute(refreshBatchesSQL, tx.OrgID, affectedIDs); err != nil {
			return fmt.Errorf("refresh batch totals: %w", err)
		}
	}
	if err := tx.Execute(refreshOperationsSQL, tx.OrgID, batchIDs, operationIDs); err != nil {
		return fmt.Errorf("refresh operation statuses: %w", err)
	}
	return nil
}

// ListOpenIDs returns the ids of the organisation's open batches.
func ListOpenIDs(tx *store.Tx) ([]uuid.UUID, error) {
	return tx.QueryIDs("SELECT id FROM batches WHERE org_id = $1 AND status = 'open'", tx.OrgID)
}
