package syncengine

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"adret/server/api"
	"adret/server/internal/apperror"
)

// mutation is one edit whose envelope is valid. Its EditedAt is on the server's clock.
type mutation struct {
	ID          uuid.UUID          `json:"id"`
	Entity      api.EntityName     `json:"entity"`
	EntityID    uuid.UUID          `json:"entityId"`
	Action      api.MutationAction `json:"action"`
	Fields      Fields             `json:"fields"`
	EditedAt    time.Time          `json:"editedAt"`
	BaseVersion *int64             `json:"baseVersion"`
}

// applyMutation is the one write path of POST /sync and of the resource routes. It returns the
// names of the superseded fields. After an error the caller must roll back.
func (e *Engine) applyMutation(w *writeContext, m *mutation) ([]string, error) {
	entity, err := e.getEntity(m.Entity)
	if err != nil {
		return nil, err
	}
	if err := entity.authorise(w, m.Action); err != nil {
		return nil, err
	}
	if err := entity.validateFields(m.Action, m.Fields); err != nil {
		return nil, err
	}
	if m.Entity == api.EntityNameMember {
		// The author may be giving up the role that the recomputation needs.
		if err := w.recomputeDerivedFields(); err != nil {
			return nil, err
		}
	}
	w.mutationID = m.ID
	stored, err := entity.beginMutation(w, m.EntityID)
	if err != nil {
		return nil, err
	}
	change, rules := entity.newChange(m, stored.record), e.rules[m.Entity]
	if m.Action == api.MutationActionDelete {
		return nil, entity.applyDelete(w, rules, change, m.BaseVersion)
	}
	return entity.applyWrite(w, rules, change, stored.lastEdits, fieldEdit{m.EditedAt.UnixMilli(), w.deviceID})
}

func (entity *entitySchema) authorise(w *writeContext, action api.MutationAction) error {
	if !slices.Contains(entity.Actions, action) {
		return apperror.Forbidden("entity %s does not allow action %s", entity.Name, action)
	}
	return w.tx.RequireRole(entity.WriteRole)
}

// newChange copies the fields of m, which must stay intact for a retry.
func (entity *entitySchema) newChange(m *mutation, previous Fields) *Change {
	change := &Change{Entity: m.Entity, Action: m.Action, ID: m.EntityID, Fields: Fields{}, Commands: Fields{}, Previous: previous}
	for name, value := range m.Fields {
		if entity.fields[name].WriteOnly {
			change.Commands[name] = value
		} else {
			change.Fields[name] = value
		}
	}
	return change
}

func (entity *entitySchema) applyWrite(w *writeContext, rules entityRules, change *Change, lastEdits map[string]fieldEdit, edit fieldEdit) ([]string, error) {
	if err := entity.reconcileAction(rules, change); err != nil {
		return nil, err
	}
	// A create precedes every update, so its time matters only against another device's create.
	var superseded []supersededWrite
	if change.Action == api.MutationActionUpdate || rules.mergesCreates {
		superseded = entity.resolveConflicts(change, lastEdits, edit)
	}
	if err := logSupersededWrites(w, change, superseded); err != nil {
		return nil, err
	}
	if change.Action == api.MutationActionCreate {
		entity.addDefaults(change.Fields)
	}
	if err := entity.expandParams(change); err != nil {
		return nil, err
	}
	if err := runWithRules(w, rules, change, func() error { return entity.writeRow(w, change, lastEdits) }); err != nil {
		return nil, err
	}
	var supersededFields []string
	for _, write := range superseded {
		supersededFields = append(supersededFields, write.fieldName)
	}
	return supersededFields, nil
}

// reconcileAction checks the action against the existence of the record.
func (entity *entitySchema) reconcileAction(rules entityRules, change *Change) error {
	exists := change.Previous != nil
	switch {
	case change.Action == api.MutationActionUpdate && !exists:
		return entity.newNotFoundError(change.ID)
	case change.Action == api.MutationActionUpdate || !exists:
		return nil
	case !rules.mergesCreates:
		return apperror.Conflict("%s %s already exists", entity.Name, change.ID)
	}
	change.Action = api.MutationActionUpdate
	for name, value := range change.Fields {
		if !entity.fields[name].isImmutable() {
			continue
		}
		if value != change.Previous[name] {
			return apperror.Invalid(name, apperror.FieldInvalid, "the field is set at creation only")
		}
		delete(change.Fields, name)
	}
	return nil
}

func (entity *entitySchema) addDefaults(fields Fields) {
	for name, field := range entity.fields {
		if field.Default != nil && !field.ReadOnly && !field.WriteOnly && !fields.Has(name) {
			fields[name] = field.Default
		}
	}
}

func runWithRules(w *writeContext, rules entityRules, change *Change, write func() error) error {
	if rules.beforeWrite != nil {
		if err := rules.beforeWrite(w, change); err != nil {
			return err
		}
	}
	if err := write(); err != nil {
		return err
	}
	if rules.afterWrite != nil {
		if err := rules.afterWrite(w, change); err != nil {
			return err
		}
	}
	w.pendingChanges = append(w.pendingChanges, change)
	return nil
}

func (entity *entitySchema) newNotFoundError(id uuid.UUID) error {
	return apperror.NotFound("%s %s does not exist", entity.Name, id)
}
