package syncengine

import (
	"github.com/google/uuid"

	"adret/server/api"
	"adret/server/internal/apperror"
)

const (
	maxRoofFacesPerProject  = 50
	maxShadeZonesPerProject = 200
)

func getRoofRules() map[api.EntityName]entityRules {
	return map[api.EntityName]entityRules{
		api.EntityNameRoofFace:  {beforeWrite: limitRoofFaces},
		api.EntityNameShadeZone: {beforeWrite: prepareShadeZone},
	}
}

func limitRoofFaces(w *writeContext, change *Change) error {
	if change.Action != api.MutationActionCreate {
		return nil
	}
	return requireCapacity(w, "roof_faces", change.Fields.GetUUID("projectId"), maxRoofFacesPerProject)
}

func prepareShadeZone(w *writeContext, change *Change) error {
	if change.Action != api.MutationActionCreate {
		return nil
	}
	if err := inheritProjectID(w, change, "roofFaceId", "roof_faces"); err != nil {
		return err
	}
	return requireCapacity(w, "shade_zones", change.Fields.GetUUID("projectId"), maxShadeZonesPerProject)
}

// inheritProjectID sets projectId to that of the row of parentTable that parentField refers to.
func inheritProjectID(w *writeContext, change *Change, parentField, parentTable string) error {
	var projectIDs []uuid.UUID
	err := w.tx.Table(parentTable).Where("id = ?", change.Fields.GetUUID(parentField)).Pluck("project_id", &projectIDs).Error
	if err != nil {
		return err
	}
	if len(projectIDs) == 0 {
		return newMissingReferenceError(parentField)
	}
	change.Fields["projectId"] = projectIDs[0]
	return nil
}

func requireCapacity(w *writeContext, table string, projectID uuid.UUID, maxRowCount int64) error {
	var rowCount int64
	if err := w.tx.Table(table).Where("project_id = ?", projectID).Count(&rowCount).Error; err != nil {
		return err
	}
	if rowCount >= maxRowCount {
		return apperror.LimitExceeded("project %s already has the maximum of %d rows in %s", projectID, maxRowCount, table)
	}
	return nil
}
