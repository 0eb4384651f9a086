package syncengine

import (
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"

	"adret/server/api"
	"adret/server/internal/apperror"
)

const (
	// A year outside this range is a typing mistake, and date arithmetic on it could overflow.
	minYear = 1900
	maxYear = 2200

	maxNestingDepth = 32
)

var errYearOutOfRange = fmt.Errorf("the year must be between %d and %d", minYear, maxYear)

var schemaValidationOptions = []openapi3.SchemaValidationOption{
	openapi3.WithStringFormatValidators(map[string]openapi3.StringFormatValidator{
		"uuid":  openapi3.NewRegexpFormatValidator(`^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$`),
		"email": openapi3.NewRegexpFormatValidator(`^[^@\s]+@[^@\s]+$`),
		"date":  openapi3.NewCallbackValidator(validateDate),
	}),
}

// validateValue returns why value, a decoded JSON value, is not valid for schema, or nil.
func validateValue(name string, schema *openapi3.Schema, value any) *api.FieldError {
	if value == nil && schema.Nullable {
		return nil
	}
	text, isText := value.(string)
	if value == nil || (isText && schema.MinLength > 0 && strings.TrimSpace(text) == "") {
		return &api.FieldError{Field: name, Code: apperror.FieldRequired, Message: "the value must not be empty"}
	}
	if err := validateStorable(value, 0); err != nil {
		return &api.FieldError{Field: name, Code: apperror.FieldInvalid, Message: err.Error()}
	}
	if err := schema.VisitJSON(value, schemaValidationOptions...); err != nil {
		return describeSchemaError(name, err)
	}
	return nil
}

func validateDate(text string) error {
	date, err := time.Parse(time.DateOnly, text)
	if err != nil {
		return errors.New("the value must be a calendar date in the format YYYY-MM-DD")
	}
	if date.Year() < minYear || date.Year() > maxYear {
		return errYearOutOfRange
	}
	return nil
}

// validateStorable refuses valid JSON that PostgreSQL cannot store.
func validateStorable(value any, depth int) error {
	if depth > maxNestingDepth {
		return fmt.Errorf("the value is nested more than %d levels deep", maxNestingDepth)
	}
	var children []any
	switch typed := value.(type) {
	case string:
		if strings.ContainsRune(typed, 0) {
			return errors.New("the value must not contain the character U+0000")
		}
	case []any:
		children = typed
	case map[string]any:
		for key, child := range typed {
			children = append(children, key, child)
		}
	}
	for _, child := range children {
		if err := validateStorable(child, depth+1); err != nil {
			return err
		}
	}
	return nil
}

// describeSchemaError reports the innermost cause. It uses Reason, since Error() quotes the value.
func describeSchemaError(name string, err error) *api.FieldError {
	fieldError := &api.FieldError{Field: name, Code: apperror.FieldInvalid, Message: "the value does not match its schema"}
	var path []string
	for cause, ok := errors.AsType[*openapi3.SchemaError](err); ok; cause, ok = errors.AsType[*openapi3.SchemaError](cause.Origin) {
		path = append(path, cause.JSONPointer()...)
		if cause.Reason != "" {
			fieldError.Message = cause.Reason
			fieldError.Code = apperror.GetFieldReason(cause.SchemaField)
		}
	}
	if errors.Is(err, errYearOutOfRange) {
		fieldError.Code = apperror.FieldOutOfRange
	}
	if len(path) > 0 {
		fieldError.Message = fmt.Sprintf("at %q: %s", strings.Join(path, "."), fieldError.Message)
	}
	return fieldError
}
