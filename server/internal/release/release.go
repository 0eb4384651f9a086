// Package release brings stored operations up to date with the reference data of the running
// binary, and with the date.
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
		if err := reevaluateScope(ctx, database, orgID, evaluation.Scope{IncludesAll: true}, today); err != nil {
			return err
		}
	}
	return database.AsOwner(ctx).Exec("UPDATE reference_data_status SET checksum = ?", checksum).Error
}

// RefreshEstimates re-evaluates the unsigned operations. Their volume is an estimate "if signed
// today", so it changes on the day that a sheet version or a factor does.
func RefreshEstimates(ctx context.Context, database *store.Store, today clock.Date) error {
	var projects []struct{ OrgID, ProjectID uuid.UUID }
	err := database.AsOwner(ctx).Raw("SELECT DISTINCT org_id, project_id FROM operations WHERE signed_at IS NULL").Scan(&projects).Error
	if err != nil {
		return fmt.Errorf("list the projects with an unsigned operation: %w", err)
	}
	projectIDsByOrgID := map[uuid.UUID][]uuid.UUID{}
	for _, project := range projects {
		projectIDsByOrgID[project.OrgID] = append(projectIDsByOrgID[project.OrgID], project.ProjectID)
	}
	for orgID, projectIDs := range projectIDsByOrgID {
		if err := reevaluateScope(ctx, database, orgID, evaluation.Scope{ProjectIDs: projectIDs}, today); err != nil {
			return err
		}
	}
	return nil
}

func reevaluateScope(ctx context.Context, database *store.Store, orgID uuid.UUID, scope evaluation.Scope, today clock.Date) error {
	err := database.WithSystemTransaction(ctx, store.Tenant{OrgID: orgID}, func(tx *store.Tx) error {
		changedIDs, err := evaluation.Reevaluate(tx, scope, today)
		if err != nil {
			return err
		}
		return batch.RefreshStatuses(tx, changedIDs, nil)
	})
	if err != nil {
		return fmt.Errorf("re-evaluate the operations of organisation %s: %w", orgID, err)
	}
	return nil
}
