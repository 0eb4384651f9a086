// Package apperror defines the coded error that the API returns to clients.
package apperror

import (
	"errors"
	"fmt"
	"net/http"

	"adret/server/api"
)

// Reasons of field errors that several packages share.
const (
	FieldRequired   = "required"
	FieldInvalid    = "invalid"
	FieldOutOfRange = "out_of_range"
	FieldTooLong    = "too_long"
)

// GetFieldReason returns the reason for a value that breaks a JSON Schema keyword.
func GetFieldReason(schemaKeyword string) string {
	switch schemaKeyword {
	case "required", "minLength":
		return FieldRequired
	case "minimum", "maximum", "exclusiveMinimum", "exclusiveMaximum":
		return FieldOutOfRange
	case "maxLength", "maxItems", "maxProperties":
		return FieldTooLong
	}
	return FieldInvalid
}

// Error is a failure whose code and message are safe to send to the client.
type Error struct {
	Status      int
	Code        api.ErrorCode
	Message     string
	FieldErrors []api.FieldError
	cause       error
}

// New returns an error with an HTTP status, a stable code and a formatted message.
func New(status int, code api.ErrorCode, format string, arguments ...any) *Error {
	return &Error{Status: status, Code: code, Message: fmt.Sprintf(format, arguments...)}
}

// Invalid returns a 422 validation_failed error for one field.
func Invalid(field, reason, format string, arguments ...any) *Error {
	message := fmt.Sprintf(format, arguments...)
	return New(http.StatusUnprocessableEntity, api.ErrorCodeValidationFailed, "%s: %s", field, message).
		WithField(field, reason, message)
}

// Forbidden returns a 403 forbidden error.
func Forbidden(format string, arguments ...any) *Error {
	return New(http.StatusForbidden, api.ErrorCodeForbidden, format, arguments...)
}

// NotFound returns a 404 not_found error.
func NotFound(format string, arguments ...any) *Error {
	return New(http.StatusNotFound, api.ErrorCodeNotFound, format, arguments...)
}

// Conflict returns a 409 conflict error.
func Conflict(format string, arguments ...any) *Error {
	return New(http.StatusConflict, api.ErrorCodeConflict, format, arguments...)
}

// LimitExceeded returns a 422 limit_exceeded error.
func LimitExceeded(format string, arguments ...any) *Error {
	return New(http.StatusUnprocessableEntity, api.ErrorCodeLimitExceeded, format, arguments...)
}

// From returns the *Error in the chain of err, or a 500 internal_error that wraps err.
func From(err error) *Error {
	if coded, ok := errors.AsType[*Error](err); ok {
		return coded
	}
	return New(http.StatusInternalServerError, api.ErrorCodeInternalError, "internal error").WithCause(err)
}

// WithField appends a field error and returns e.
func (e *Error) WithField(field, reason, message string) *Error {
	e.FieldErrors = append(e.FieldErrors, api.FieldError{Field: field, Code: reason, Message: message})
	return e
}

// WithCause records the underlying error, which is never sent to the client, and returns e.
func (e *Error) WithCause(cause error) *Error {
	e.cause = cause
	return e
}

// ToResponse returns the error in its wire format.
func (e *Error) ToResponse() api.Error {
	return api.Error{Code: e.Code, Message: e.Message, FieldErrors: append([]api.FieldError{}, e.FieldErrors...)}
}

func (e *Error) Error() string {
	if e.cause != nil {
		return fmt.Sprintf("%s: %s: %v", e.Code, e.Message, e.cause)
	}
	return fmt.Sprintf("%s: %s", e.Code, e.Message)
}

func (e *Error) Unwrap() error {
	return e.cause
}
