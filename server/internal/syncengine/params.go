package syncengine

import (
	"fmt"
	"maps"
	"unicode/utf8"

	"adret/server/api"
	"adret/server/internal/apperror"
)

// paramsField is the one field whose keys are written and audited separately, as params.<key>.
const (
	paramsField        = "params"
	paramsPrefix       = paramsField + "."
	maxParamTextLength = 200
)

func (entity *entitySchema) isKeyedField(name string) bool {
	return entity.Name == api.EntityNameOperation && name == paramsField
}

func validateParams(field *fieldSchema, value any) *api.FieldError {
	params, isObject := value.(map[string]any)
	if !isObject {
		return &api.FieldError{Field: paramsField, Code: apperror.FieldInvalid, Message: "the value must be an object"}
	}
	for key, param := range params {
		text, _ := param.(string)
		if max(utf8.RuneCountInString(key), utf8.RuneCountInString(text)) > maxParamTextLength {
			message := fmt.Sprintf("a parameter's name and value must have at most %d characters", maxParamTextLength)
			return &api.FieldError{Field: paramsField, Code: apperror.FieldTooLong, Message: message}
		}
		switch param.(type) {
		case nil, bool, float64, string:
		default:
			return &api.FieldError{Field: paramsPrefix + key, Code: apperror.FieldInvalid, Message: "the value must be a number, a string or a boolean"}
		}
	}
	if err := validateStorable(params, 0); err != nil {
		return &api.FieldError{Field: paramsField, Code: apperror.FieldInvalid, Message: err.Error()}
	}
	return validateValue(paramsField, field.Schema, mergeParams(nil, params))
}

// mergeParams returns stored with the keys of changed applied. A null value removes its key.
func mergeParams(stored, changed map[string]any) map[string]any {
	merged := map[string]any{}
	maps.Copy(merged, stored)
	maps.Copy(merged, changed)
	maps.DeleteFunc(merged, func(_ string, value any) bool { return value == nil })
	return merged
}

// expandParams replaces the changed keys in change.Fields with the whole resulting object.
func (entity *entitySchema) expandParams(change *Change) error {
	changed, isChanged := change.Fields[paramsField].(map[string]any)
	if !isChanged || !entity.isKeyedField(paramsField) {
		return nil
	}
	stored, _ := change.Previous[paramsField].(map[string]any)
	merged := mergeParams(stored, changed)
	if fieldError := validateValue(paramsField, entity.fields[paramsField].Schema, merged); fieldError != nil {
		return newValidationError(*fieldError)
	}
	change.Fields[paramsField] = merged
	return nil
}
