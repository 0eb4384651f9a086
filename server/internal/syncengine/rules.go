package syncengine

import (
	"context"
	"maps"
	"time"

	"github.com/google/uuid"

	"adret/server/api"
	"adret/server/internal/store"
)

// entityRules is what an entity adds to the generic write. Each function is optional and runs for
// every action. An *apperror.Error with status 403, 404, 409 or 422 refuses that mutation alone.
//
// A rule can run more than once for a mutation, since a refusal rolls back and retries its
// neighbours. Effects outside the database belong in writeContext.runAfterCommit.
type entityRules struct {
	beforeWrite func(*writeContext, *Change) error
	afterWrite  func(*writeContext, *Change) error
	// mergesCreates applies a create on an existing id as an update.
	mergesCreates bool
}

func collectRules() map[api.EntityName]entityRules {
	rules := map[api.EntityName]entityRules{}
	for _, areaRules := range []map[api.EntityName]entityRules{
		getAccountsRules(), getBatchRules(), getCEERules(), getRoofRules(), getSolarRules(),
	} {
		maps.Copy(rules, areaRules)
	}
	return rules
}

// writeContext is the state of a run of mutations that are committed or rolled back together.
type writeContext struct {
	Dependencies
	tx *store.Tx
	// now is the instant at which the request arrived.
	now        time.Time
	deviceID   uuid.UUID
	mutationID uuid.UUID
	// pendingChanges were written after the last call to recomputeDerivedFields.
	pendingChanges []*Change
	commitHooks    []func(context.Context)
}

// runAfterCommit schedules hook for after the commit. It does not run if the mutation is refused.
func (w *writeContext) runAfterCommit(hook func(context.Context)) {
	w.commitHooks = append(w.commitHooks, hook)
}

// recomputeDerivedFields brings volumes, eligibility, statuses and totals up to date with the
// changes written so far. The engine calls it at the end of a push. A rule that reads those
// fields calls it first.
func (w *writeContext) recomputeDerivedFields() error {
	changes := w.pendingChanges
	if len(changes) == 0 {
		return nil
	}
	w.pendingChanges = nil
	// Derived values result from several mutations, so their audit entries name none.
	if err := w.setAuditedMutation(""); err != nil {
		return err
	}
	operationIDs, err := reevaluateOperations(w, changes)
	if err != nil {
		return err
	}
	if err := refreshBatches(w, changes, operationIDs); err != nil {
		return err
	}
	return w.setAuditedMutation(w.mutationID.String())
}

func (w *writeContext) setAuditedMutation(mutationID string) error {
	return w.tx.Exec("SELECT set_config('adret.mutation_id', ?, true)", mutationID).Error
}
