// Package release brings stored operations up to date with the reference data of the running binary.
package release

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"adret/server/internal/batch"
	"adret/server/internal/clock"
	"adret/server/internal/evaluation"
	"adret/server/internal/referencedata"
	"adret/server/internal/store"
)

// ApplyReferenceData re-evaluates every operation that is not in a closed batch, unless that was
// already done with the same bundled data. An interrupted or concurrent run is safe to repeat.
func ApplyReferenceData(ctx context.Context, database *store.Store, today clock.Date) error {
	checksum := referencedata.GetBundle().Checksum
	var appliedChecksum string
	err := database.AsOwner(ctx).Raw("SELECT checksum FROM reference_data_status").Scan(&appliedChecksum).Error
	if err != nil {
		return fmt.Errorf("read the checksum of the applied reference data: %w", err)
	}
	if appliedChecksum == checksum {
		return nil
	}
	var orgIDs []uuid.UUID
	if err := database.AsOwner(ctx).Table("organisations").Pluck("id", &orgIDs).Error; err != nil {
		return fmt.Errorf("list organisations: %w", err)
	}
	for _, orgID := range orgIDs {
		if err := reevaluateOrganisation(ctx, database, orgID, today); err != nil {
			return fmt.Errorf("re-evaluate the operations of organisation %s: %w", orgID, err)
		}
	}
	return database.AsOwner(ctx).Exec("UPDATE reference_data_status SET checksum = ?", checksum).Error
}

func reevaluateOrganisation(ctx context.Context, database *store.Store, orgID uuid.UUID, today clock.Date) error {
	return database.WithSystemTransaction(ctx, store.Tenant{OrgID: orgID}, func(tx *store.Tx) error {
		changedIDs, err := evaluation.Reevaluate(tx, evaluation.Scope{IncludesAll: true}, today)
		if err != nil {
			return err
		}
		return batch.RefreshStatuses(tx, changedIDs, nil)
	})
}
