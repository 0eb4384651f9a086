package syncengine

import (
	"maps"

	"github.com/google/uuid"

	"adret/server/api"
	"adret/server/internal/apperror"
)

// Fields holds values by their names in the API, as encoding/json decodes them. A rule can also
// store any value that both encoding/json and the database driver accept.
type Fields map[string]any

// Has reports whether the field is present, even if it is null.
func (f Fields) Has(name string) bool {
	_, isPresent := f[name]
	return isPresent
}

// GetString returns a string field, or "" if it is absent or null.
func (f Fields) GetString(name string) string {
	text, _ := f[name].(string)
	return text
}

// GetUUID returns an id field, or uuid.Nil if it is absent or null.
func (f Fields) GetUUID(name string) uuid.UUID {
	if id, isUUID := f[name].(uuid.UUID); isUUID {
		return id
	}
	id, _ := uuid.Parse(f.GetString(name))
	return id
}

// Decode copies the fields into the struct that target points to, by their JSON names. A value
// that does not fit its Go type is a refusal, since retrying the mutation could never succeed.
func (f Fields) Decode(target any) error {
	if err := convertJSON(f, target); err != nil {
		return apperror.Invalid("fields", apperror.FieldInvalid, "%.200v", err)
	}
	return nil
}

// Change is a valid mutation as the rules see it.
type Change struct {
	Entity api.EntityName
	Action api.MutationAction
	ID     uuid.UUID
	// Fields is what will be written, without the superseded values. A create includes the
	// defaults, and an operation's params are whole. A beforeWrite rule can set readOnly fields.
	Fields Fields
	// Commands holds the writeOnly fields, which are not stored.
	Commands Fields
	// Previous is the stored record. It is nil for a create.
	Previous Fields
}

// GetRecord returns the record with the change applied. For a delete it is the deleted record.
func (c *Change) GetRecord() Fields {
	record := Fields{"id": c.ID.String()}
	maps.Copy(record, c.Previous)
	maps.Copy(record, c.Fields)
	return record
}
