package syncengine

import (
	"github.com/google/uuid"

	"adret/server/api"
)

func getCEERules() map[api.EntityName]entityRules {
	return map[api.EntityName]entityRules{}
}

// reevaluateOperations recomputes the operations that changes affect, and returns their ids.
func reevaluateOperations(_ *writeContext, _ []*Change) ([]uuid.UUID, error) {
	return nil, nil
}
