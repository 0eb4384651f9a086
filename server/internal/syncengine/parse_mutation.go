package syncengine

import (
	"encoding/json"

	"adret/server/internal/apperror"
)

// parseMutation validates the envelope of one mutation. Its fields are validated when it is applied.
func (e *Engine) parseMutation(text json.RawMessage) (*mutation, *apperror.Error) {
	var envelope any
	if err := json.Unmarshal(text, &envelope); err != nil {
		return nil, apperror.Invalid("mutation", apperror.FieldInvalid, "%.200v", err)
	}
	if err := e.contract.schemas["Mutation"].Value.VisitJSON(envelope, schemaValidationOptions...); err != nil {
		return nil, newValidationError(*describeSchemaError("mutation", err))
	}
	var parsed mutation
	if err := json.Unmarshal(text, &parsed); err != nil {
		return nil, apperror.Invalid("mutation", apperror.FieldInvalid, "%.200v", err)
	}
	return &parsed, nil
}

// readMutationID returns the id of a malformed mutation, or "" if it has none.
func readMutationID(text json.RawMessage) string {
	var envelope struct {
		ID string `json:"id"`
	}
	_ = json.Unmarshal(text, &envelope)
	return envelope.ID
}
