package syncengine

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"adret/server/api"
	"adret/server/internal/store"
	"adret/server/internal/testdatabase"
)

// newConfirmedDelete returns a delete that the user confirms with an up-to-date cache.
func (d *testDevice) newConfirmedDelete(entity api.EntityName, id uuid.UUID) api.Mutation {
	m := d.newDelete(entity, id)
	m.BaseVersion = new(d.getLatestVersion())
	return m
}

// insertClosedOperation creates an operation in a closed batch, without running any rule.
func (d *testDevice) insertClosedOperation() *store.Operation {
	party := testdatabase.NewObligatedParty()
	batch := testdatabase.NewBatch(party.ID)
	operation := testdatabase.NewOperation(d.insertProject())
	operation.BatchID, operation.Status = &batch.ID, api.OperationStatusBatched
	testdatabase.Insert(d.t, d.database, d.tenant, party, batch, operation)
	require.NoError(d.t, d.database.WithTenantTransaction(d.t.Context(), d.tenant, func(tx *store.Tx) error {
		return testdatabase.MarkBatchClosed(tx, batch.ID)
	}))
	return operation
}

func TestDeleteLeavesATombstoneForEachChild(t *testing.T) {
	device := newAdminDevice(t)
	projectID := device.insertProject()
	faceID := device.createRecord(api.EntityNameRoofFace, newRoofFaceFields(projectID))
	zoneID := device.createRecord(api.EntityNameShadeZone, newShadeZoneFields(faceID))
	since := device.getLatestVersion()

	device.pushAccepted(device.newDelete(api.EntityNameProject, projectID))

	assert.ElementsMatch(t, []api.Tombstone{
		{Entity: api.EntityNameProject, ID: projectID}, {Entity: api.EntityNameRoofFace, ID: faceID}, {Entity: api.EntityNameShadeZone, ID: zoneID},
	}, device.pull(api.PullChangesParams{Since: &since}).Tombstones)
}

func TestUpdateDoesNotRecreateADeletedRecord(t *testing.T) {
	device := newAdminDevice(t)
	projectID := device.insertProject()
	device.pushAccepted(device.newDelete(api.EntityNameProject, projectID))

	refusal := device.pushRefused(device.newUpdate(api.EntityNameProject, projectID, Fields{"clientName": "Durand"}))

	assert.Equal(t, api.ErrorCodeNotFound, refusal.Code)
	assert.Empty(t, device.pull(api.PullChangesParams{}).Records[api.EntityNameProject])
}

func TestSecondDeleteOfARecordSucceeds(t *testing.T) {
	device := newAdminDevice(t)
	projectID := device.insertProject()

	device.pushAccepted(device.newDelete(api.EntityNameProject, projectID), device.newDelete(api.EntityNameProject, projectID))

	assert.Len(t, device.listAuditEntries(projectID), 2)
}

func TestRecreatedRecordHasNoTombstone(t *testing.T) {
	device := newAdminDevice(t)
	fields := newRoofFaceFields(device.insertProject())
	faceID := device.createRecord(api.EntityNameRoofFace, fields)

	device.pushAccepted(device.newDelete(api.EntityNameRoofFace, faceID), device.newMutation(api.EntityNameRoofFace, api.MutationActionCreate, faceID, fields))

	assert.Empty(t, device.pull(api.PullChangesParams{}).Tombstones)
}

func TestStaleDeleteKeepsAColleaguesNewChild(t *testing.T) {
	device := newAdminDevice(t)
	projectID := device.insertProject()
	staleDelete := device.newConfirmedDelete(api.EntityNameProject, projectID)
	faceID := device.addColleague(api.RoleEditor).createRecord(api.EntityNameRoofFace, newRoofFaceFields(projectID))

	assert.Equal(t, api.ErrorCodeChildrenChanged, device.pushRefused(staleDelete).Code)
	assert.NotNil(t, device.getRecord(api.EntityNameRoofFace, faceID))
}

func TestOwnLaterEditDoesNotHideAColleaguesEdit(t *testing.T) {
	device := newAdminDevice(t)
	colleague := device.addColleague(api.RoleEditor)
	faceID := device.createRecord(api.EntityNameRoofFace, newRoofFaceFields(device.insertProject()))
	zoneID := device.createRecord(api.EntityNameShadeZone, newShadeZoneFields(faceID))
	staleDelete := device.newConfirmedDelete(api.EntityNameRoofFace, faceID)
	colleague.pushAccepted(colleague.newUpdate(api.EntityNameShadeZone, zoneID, Fields{"lossPct": 10}))
	device.pushAccepted(device.newUpdate(api.EntityNameShadeZone, zoneID, Fields{"name": "Cheminée"}))

	assert.Equal(t, api.ErrorCodeChildrenChanged, device.pushRefused(staleDelete).Code)
}

func TestOwnQueuedChildDoesNotBlockADelete(t *testing.T) {
	device := newAdminDevice(t)
	projectID := device.insertProject()

	results := device.push(
		device.newCreate(api.EntityNameRoofFace, newRoofFaceFields(projectID)),
		device.newConfirmedDelete(api.EntityNameProject, projectID),
	)

	assert.Equal(t, []int{200, 200}, listStatuses(results))
}

func TestPulledChildDoesNotBlockADelete(t *testing.T) {
	device := newAdminDevice(t)
	projectID := device.insertProject()
	device.addColleague(api.RoleEditor).createRecord(api.EntityNameRoofFace, newRoofFaceFields(projectID))

	assert.Equal(t, []int{200}, listStatuses(device.push(device.newConfirmedDelete(api.EntityNameProject, projectID))))
}

func TestProjectWithAClosedOperationCannotBeDeleted(t *testing.T) {
	device := newAdminDevice(t)

	refusal := device.pushRefused(device.newDelete(api.EntityNameProject, device.insertClosedOperation().ProjectID))

	assert.Equal(t, api.ErrorCodeBatchClosed, refusal.Code)
}

func TestPartyInUseCannotBeDeleted(t *testing.T) {
	device := newAdminDevice(t)
	party := testdatabase.NewObligatedParty()
	testdatabase.Insert(t, device.database, device.tenant, party, testdatabase.NewBatch(party.ID))

	assert.Equal(t, api.ErrorCodeRecordInUse, device.pushRefused(device.newDelete(api.EntityNameObligatedParty, party.ID)).Code)
}
