package syncengine

import (
	"context"
	"encoding/json"
	"net/http"
	"time"

	"github.com/google/uuid"

	"adret/server/api"
	"adret/server/internal/apperror"
	"adret/server/internal/store"
)

const maxMutationsPerPush = 200

// PushRequest is api.PushRequest with undecoded mutations, so that a malformed one fails alone.
type PushRequest struct {
	OrgID     uuid.UUID         `json:"orgId"`
	DeviceID  uuid.UUID         `json:"deviceId"`
	SentAt    time.Time         `json:"sentAt"`
	Mutations []json.RawMessage `json:"mutations"`
}

// push is the state of one call to Push, inside its transaction.
type push struct {
	engine      *Engine
	tx          *store.Tx
	now         time.Time
	deviceID    uuid.UUID
	results     map[uuid.UUID]api.MutationResult
	commitHooks []func(context.Context)
	// refusedCreates holds the ids of the records whose create was refused.
	refusedCreates map[uuid.UUID]bool
}

// Push applies the mutations in order, in one transaction, and returns a result for each. A
// mutation that already has a result is not applied again.
func (e *Engine) Push(ctx context.Context, tenant store.Tenant, request PushRequest) (api.PushResponse, error) {
	if request.OrgID != tenant.OrgID {
		return api.PushResponse{}, apperror.New(http.StatusForbidden, api.ErrorCodeOrganisationMismatch,
			"orgId %s is not the organisation of the access token", request.OrgID)
	}
	if len(request.Mutations) > maxMutationsPerPush {
		return api.PushResponse{}, apperror.LimitExceeded("mutations has %d items, but the maximum is %d",
			len(request.Mutations), maxMutationsPerPush)
	}
	p := &push{engine: e, now: e.dependencies.Clock.Now(), deviceID: request.DeviceID, refusedCreates: map[uuid.UUID]bool{}}
	response := api.PushResponse{Results: make([]api.MutationResult, len(request.Mutations))}
	mutations := map[int]*mutation{}
	var validMutations []*mutation
	for index, text := range request.Mutations {
		m, err := e.parseMutation(text)
		if err != nil {
			response.Results[index] = newRefusalResult(readMutationID(text), err)
			continue
		}
		m.EditedAt = correctEditTime(m.EditedAt, request.SentAt, p.now)
		mutations[index] = m
		validMutations = append(validMutations, m)
	}

	err := e.dependencies.Store.WithTenantTransaction(ctx, tenant, func(tx *store.Tx) (err error) {
		p.tx = tx
		if err := p.applyOnce(validMutations); err != nil {
			return err
		}
		response.Epoch, response.Version, err = e.readCursor(tx)
		return err
	})
	if err != nil {
		return api.PushResponse{}, err
	}
	for index, m := range mutations {
		response.Results[index] = p.results[m.ID]
	}
	runCommitHooks(ctx, p.commitHooks)
	return response, nil
}

// applyOnce applies the mutations that have no stored result, and stores theirs.
func (p *push) applyOnce(mutations []*mutation) (err error) {
	ids := make([]uuid.UUID, len(mutations))
	for index, m := range mutations {
		ids[index] = m.ID
	}
	if p.results, err = loadResults(p.tx, ids); err != nil {
		return err
	}
	var newMutations []*mutation
	for _, m := range mutations {
		if _, isKnown := p.results[m.ID]; !isKnown {
			p.results[m.ID] = api.MutationResult{} // A repeat within this push is a replay too.
			newMutations = append(newMutations, m)
		}
	}
	if len(newMutations) == 0 {
		return nil
	}
	if err := p.tx.Exec("SELECT set_config('adret.device_id', ?, true)", p.deviceID).Error; err != nil {
		return err
	}
	if err := p.applyGroup(newMutations); err != nil {
		return err
	}
	newResults := make([]api.MutationResult, len(newMutations))
	for index, m := range newMutations {
		newResults[index] = p.results[m.ID]
	}
	return saveResults(p.tx, newResults)
}

// applyGroup applies mutations under one savepoint. If one is refused, it rolls back and bisects
// the group, so the usual push pays for one savepoint and one recomputation.
func (p *push) applyGroup(mutations []*mutation) error {
	if err := p.tx.Exec("SAVEPOINT mutation_group").Error; err != nil {
		return err
	}
	groupError := store.TranslateError(p.tryGroup(mutations))
	if groupError == nil {
		return p.tx.Exec("RELEASE mutation_group").Error
	}
	if !isRefusal(groupError) {
		return groupError
	}
	if err := p.tx.Exec("ROLLBACK TO mutation_group; RELEASE mutation_group").Error; err != nil {
		return err
	}
	if len(mutations) == 1 {
		p.recordRefusal(mutations[0], apperror.From(groupError))
		return nil
	}
	middle := len(mutations) / 2
	if err := p.applyGroup(mutations[:middle]); err != nil {
		return err
	}
	return p.applyGroup(mutations[middle:])
}

func (p *push) tryGroup(mutations []*mutation) error {
	w := &writeContext{Dependencies: p.engine.dependencies, tx: p.tx, now: p.now, deviceID: p.deviceID}
	for _, m := range mutations {
		supersededFields, err := p.engine.applyMutation(w, m)
		if err != nil {
			return err
		}
		result := api.MutationResult{ID: m.ID.String(), Status: http.StatusOK}
		if len(supersededFields) > 0 {
			result.SupersededFields = &supersededFields
		}
		p.results[m.ID] = result
	}
	if err := w.recomputeDerivedFields(); err != nil {
		return err
	}
	p.commitHooks = append(p.commitHooks, w.commitHooks...)
	return nil
}

func (p *push) recordRefusal(m *mutation, refusal *apperror.Error) {
	if refusal.Status == http.StatusNotFound && p.dependsOnRefusedCreate(m) {
		refusal = apperror.New(http.StatusConflict, api.ErrorCodeDependencyFailed,
			"the mutation depends on a record whose create was refused")
	}
	if m.Action == api.MutationActionCreate {
		p.refusedCreates[m.EntityID] = true
	}
	p.results[m.ID] = newRefusalResult(m.ID.String(), refusal)
}

func (p *push) dependsOnRefusedCreate(m *mutation) bool {
	for name := range m.Fields {
		if p.refusedCreates[m.Fields.GetUUID(name)] {
			return true
		}
	}
	return m.Action != api.MutationActionCreate && p.refusedCreates[m.EntityID]
}

func runCommitHooks(ctx context.Context, hooks []func(context.Context)) {
	for _, hook := range hooks {
		hook(ctx)
	}
}
