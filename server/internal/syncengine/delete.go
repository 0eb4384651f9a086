package syncengine

import (
	"fmt"
	"net/http"

	"adret/server/api"
	"adret/server/internal/apperror"
	"adret/server/internal/store"
)

// childTable holds rows that are deleted with their parent. Each has a project_id column.
type childTable struct {
	name         string
	parentColumn string
}

// childTables mirrors the ON DELETE CASCADE foreign keys between entities.
var childTables = map[api.EntityName][]childTable{
	api.EntityNameProject: {
		{"roof_faces", "project_id"}, {"shade_zones", "project_id"}, {"simulations", "project_id"},
		{"proposals", "project_id"}, {"operations", "project_id"}, {"grant_applications", "project_id"},
	},
	api.EntityNameRoofFace:  {{"shade_zones", "roof_face_id"}},
	api.EntityNameOperation: {{"grant_applications", "operation_id"}},
}

func (entity *entitySchema) applyDelete(w *writeContext, rules entityRules, change *Change, baseVersion *int64) error {
	if change.Previous == nil {
		return entity.requireTombstone(w, change)
	}
	return runWithRules(w, rules, change, func() error {
		staleError := checkChildrenUnchanged(w, change, baseVersion)
		if staleError != nil && !isRefusal(staleError) {
			return staleError
		}
		// The delete runs even when it is stale, since batch_closed is the more useful refusal.
		err := w.tx.Exec("DELETE FROM "+entity.table+" WHERE id = ?", change.ID).Error
		if constraintName, isViolation := store.GetViolatedForeignKey(err); isViolation {
			return apperror.New(http.StatusConflict, api.ErrorCodeRecordInUse,
				"%s %s is referenced through %s", entity.Name, change.ID, constraintName)
		}
		if err != nil {
			return err
		}
		return staleError
	})
}

// requireTombstone accepts the delete of a record that is already deleted.
func (entity *entitySchema) requireTombstone(w *writeContext, change *Change) error {
	var tombstoneCount int64
	err := w.tx.Table("tombstones").Where("entity = ? AND id = ?", entity.Name, change.ID).Count(&tombstoneCount).Error
	if err == nil && tombstoneCount == 0 {
		return entity.newNotFoundError(change.ID)
	}
	return err
}

// checkChildrenUnchanged refuses a delete if another device changed a child after baseVersion.
// The audit log tells which device did, since a row only shows its latest change.
func checkChildrenUnchanged(w *writeContext, change *Change, baseVersion *int64) error {
	if baseVersion == nil {
		return nil
	}
	for _, child := range childTables[change.Entity] {
		query := fmt.Sprintf(`
			SELECT EXISTS (
				SELECT FROM %s child
				JOIN audit_entries entry ON entry.project_id = child.project_id AND entry.entity_id = child.id
				WHERE child.%s = $1 AND child.sync_version > $2
					AND entry.sync_version > $2 AND entry.device_id IS DISTINCT FROM $3
			)`, child.name, child.parentColumn)
		var hasChanged bool
		if err := w.tx.QueryRow(query, change.ID, *baseVersion, w.deviceID).Scan(&hasChanged); err != nil {
			return err
		}
		if hasChanged {
			return apperror.New(http.StatusConflict, api.ErrorCodeChildrenChanged,
				"%s of %s %s changed after version %d", child.name, change.Entity, change.ID, *baseVersion)
		}
	}
	return nil
}
