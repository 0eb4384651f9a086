package syncengine

import (
	"encoding/json"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"adret/server/api"
	"adret/server/internal/apperror"
	"adret/server/internal/store"
)

const fieldEditsColumn = "field_edits"

// storedRow is a row before a mutation. Its record is nil if the row does not exist.
type storedRow struct {
	record    Fields
	lastEdits map[string]fieldEdit
}

// beginMutation tells the audit triggers which mutation follows and reads its row, in one round trip.
func (entity *entitySchema) beginMutation(w *writeContext, id uuid.UUID) (storedRow, error) {
	query := fmt.Sprintf(`
		SELECT set_config('adret.mutation_id', $1, true),
			(SELECT row_to_json(record) FROM (SELECT %s, field_edits FROM %s WHERE id = $2) record)`,
		entity.projection, entity.table)
	var text []byte
	stored := storedRow{lastEdits: map[string]fieldEdit{}}
	if err := w.tx.QueryRow(query, w.mutationID.String(), id).Scan(new(string), &text); err != nil || text == nil {
		return stored, err
	}
	if err := json.Unmarshal(text, &stored.record); err != nil {
		return stored, err
	}
	err := convertJSON(stored.record[fieldEditsColumn], &stored.lastEdits)
	delete(stored.record, fieldEditsColumn)
	return stored, err
}

func (entity *entitySchema) writeRow(w *writeContext, change *Change, lastEdits map[string]fieldEdit) error {
	if len(change.Fields) == 0 && change.Action == api.MutationActionUpdate {
		return nil
	}
	values, err := entity.toColumnValues(change.Fields)
	if err != nil {
		return err
	}
	if values[fieldEditsColumn], err = toJSONText(lastEdits); err != nil {
		return err
	}
	if change.Action == api.MutationActionCreate {
		values["id"] = change.ID
		err = w.tx.Table(entity.table).Create(values).Error
	} else {
		err = w.tx.Table(entity.table).Where("id = ?", change.ID).Updates(values).Error
	}
	if constraintName, isViolation := store.GetViolatedForeignKey(err); isViolation {
		return newMissingReferenceError(entity.getForeignKeyField(constraintName))
	}
	return err
}

func (entity *entitySchema) toColumnValues(fields Fields) (map[string]any, error) {
	values := make(map[string]any, len(fields)+2)
	for name, value := range fields {
		field := entity.fields[name]
		if field == nil {
			return nil, fmt.Errorf("a rule set unknown field %q of entity %s", name, entity.Name)
		}
		if field.isJSON() && value != nil {
			text, err := toJSONText(value)
			if err != nil {
				return nil, err
			}
			value = text
		}
		values[field.column] = value
	}
	return values, nil
}

// getForeignKeyField relies on PostgreSQL's default constraint name, <table>_org_id_<column>_fkey.
func (entity *entitySchema) getForeignKeyField(constraintName string) string {
	column := strings.TrimSuffix(strings.TrimPrefix(constraintName, entity.table+"_org_id_"), "_fkey")
	if field := entity.fieldsByColumn[column]; field != nil {
		return field.name
	}
	return constraintName
}

func newMissingReferenceError(fieldName string) error {
	return apperror.NotFound("%s refers to a record that does not exist", fieldName).
		WithField(fieldName, string(api.ErrorCodeNotFound), "the record does not exist")
}

func toJSONText(value any) (string, error) {
	text, err := json.Marshal(value)
	return string(text), err
}
