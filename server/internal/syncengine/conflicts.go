package syncengine

import (
	"encoding/json"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"

	"adret/server/api"
)

// fieldEdit is the last edit of a field, as stored in the field_edits column.
type fieldEdit struct {
	UnixMilli int64     `json:"at"`
	DeviceID  uuid.UUID `json:"device"`
}

// supersededWrite is a value that lost to a later edit, in the form that log_superseded_writes takes.
type supersededWrite struct {
	fieldName   string
	Column      string `json:"field"`
	StoredValue any    `json:"old_value"`
	LostValue   any    `json:"new_value"`
}

// correctEditTime converts editedAt from the device's clock to the server's, and caps it at now.
func correctEditTime(editedAt, sentAt, now time.Time) time.Time {
	ageMilliseconds := max(sentAt.UnixMilli()-editedAt.UnixMilli(), 0)
	return time.UnixMilli(now.UnixMilli() - ageMilliseconds)
}

// resolveConflicts applies last write wins. It removes from change.Fields the values that another
// device edited after edit and returns them. It records edit in lastEdits for the other values.
func (entity *entitySchema) resolveConflicts(change *Change, lastEdits map[string]fieldEdit, edit fieldEdit) []supersededWrite {
	var superseded []supersededWrite
	for _, name := range slices.Sorted(maps.Keys(change.Fields)) {
		if entity.isKeyedField(name) {
			superseded = append(superseded, resolveParamConflicts(change, lastEdits, edit)...)
		} else if !claimField(lastEdits, entity.getConflictKey(name), edit) {
			superseded = append(superseded, supersededWrite{name, entity.fields[name].column, change.Previous[name], change.Fields[name]})
			delete(change.Fields, name)
		}
	}
	return superseded
}

func resolveParamConflicts(change *Change, lastEdits map[string]fieldEdit, edit fieldEdit) []supersededWrite {
	stored, _ := change.Previous[paramsField].(map[string]any)
	changed, _ := change.Fields[paramsField].(map[string]any)
	winners := map[string]any{}
	var superseded []supersededWrite
	for _, key := range slices.Sorted(maps.Keys(changed)) {
		name := paramsPrefix + key
		if claimField(lastEdits, name, edit) {
			winners[key] = changed[key]
		} else {
			superseded = append(superseded, supersededWrite{name, name, stored[key], changed[key]})
		}
	}
	change.Fields[paramsField] = winners
	if len(winners) == 0 {
		delete(change.Fields, paramsField)
	}
	return superseded
}

// claimField records edit and returns true, unless another device edited the field later. A
// device's own edits apply in queue order, whatever its clock did between them.
func claimField(lastEdits map[string]fieldEdit, key string, edit fieldEdit) bool {
	lastEdit, wasEdited := lastEdits[key]
	if wasEdited && lastEdit.UnixMilli > edit.UnixMilli {
		return lastEdit.DeviceID == edit.DeviceID
	}
	lastEdits[key] = edit
	return true
}

// getConflictKey returns the key of a field in field_edits. Fields that share a key win or lose together.
func (entity *entitySchema) getConflictKey(name string) string {
	if entity.Name == api.EntityNameProject && name == "departement" {
		return "postcode"
	}
	return name
}

func logSupersededWrites(w *writeContext, change *Change, superseded []supersededWrite) error {
	if len(superseded) == 0 {
		return nil
	}
	writes, err := json.Marshal(superseded)
	if err != nil {
		return err
	}
	projectID, batchID := change.Previous["projectId"], change.Previous["batchId"]
	switch change.Entity {
	case api.EntityNameProject:
		projectID = change.ID
	case api.EntityNameBatch:
		batchID = change.ID
	}
	return w.tx.Exec("SELECT log_superseded_writes(?, ?, ?, ?, ?)", change.Entity, change.ID, projectID, batchID, string(writes)).Error
}
