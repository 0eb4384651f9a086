package syncengine

import (
	"maps"
	"net/http"
	"slices"
	"strings"

	"adret/server/api"
	"adret/server/internal/apperror"
)

// maxFieldErrorCount bounds the stored result of a mutation that has many unknown fields.
const maxFieldErrorCount = 50

// validateFields checks the fields of a mutation against the entity's schema.
func (entity *entitySchema) validateFields(action api.MutationAction, fields Fields) error {
	var fieldErrors []api.FieldError
	for _, name := range slices.Sorted(maps.Keys(fields)) {
		if fieldError := entity.validateField(action, name, fields[name]); fieldError != nil {
			fieldErrors = append(fieldErrors, *fieldError)
		}
	}
	if action == api.MutationActionCreate {
		fieldErrors = append(fieldErrors, entity.listMissingFields(fields)...)
	}
	if len(fieldErrors) == 0 {
		return nil
	}
	return newValidationError(fieldErrors...)
}

func (entity *entitySchema) validateField(action api.MutationAction, name string, value any) *api.FieldError {
	field := entity.fields[name]
	switch {
	case field == nil:
		return &api.FieldError{Field: name, Code: apperror.FieldInvalid, Message: "the entity has no such field"}
	case action == api.MutationActionDelete:
		return &api.FieldError{Field: name, Code: apperror.FieldInvalid, Message: "a delete takes no fields"}
	case field.ReadOnly:
		return &api.FieldError{Field: name, Code: apperror.FieldInvalid, Message: "the field is set by the server"}
	case action == api.MutationActionUpdate && field.isImmutable():
		return &api.FieldError{Field: name, Code: apperror.FieldInvalid, Message: "the field is set at creation only"}
	case entity.isKeyedField(name):
		return validateParams(field, value)
	}
	return validateValue(name, field.Schema, value)
}

func (entity *entitySchema) listMissingFields(fields Fields) []api.FieldError {
	var fieldErrors []api.FieldError
	for name, field := range entity.fields {
		if !fields.Has(name) && field.isRequiredOnCreate() {
			fieldErrors = append(fieldErrors, api.FieldError{Field: name, Code: apperror.FieldRequired, Message: "the field is required"})
		}
	}
	slices.SortFunc(fieldErrors, func(a, b api.FieldError) int { return strings.Compare(a.Field, b.Field) })
	return fieldErrors
}

func newValidationError(fieldErrors ...api.FieldError) *apperror.Error {
	err := apperror.New(http.StatusUnprocessableEntity, api.ErrorCodeValidationFailed,
		"%.100q: %s", fieldErrors[0].Field, fieldErrors[0].Message)
	err.FieldErrors = fieldErrors[:min(len(fieldErrors), maxFieldErrorCount)]
	return err
}
