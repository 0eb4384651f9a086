package syncengine

import (
	"github.com/google/uuid"

	"adret/server/api"
)

func getBatchRules() map[api.EntityName]entityRules {
	return map[api.EntityName]entityRules{}
}

// refreshBatches recomputes the statuses and totals that changes and the re-evaluated operations affect.
func refreshBatches(_ *writeContext, _ []*Change, _ []uuid.UUID) error {
	return nil
}
