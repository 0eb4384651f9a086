package syncengine

import (
	"encoding/json"
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"adret/server/api"
	"adret/server/internal/apperror"
)

func newRoofFaceFields(projectID uuid.UUID) Fields {
	return Fields{
		"projectId": projectID, "tilt": 30, "azimuth": 0,
		"vertices": []Fields{{"x": 0, "y": 0, "z": 0}, {"x": 8, "y": 0, "z": 0}, {"x": 8, "y": 4, "z": 2}},
	}
}

func newShadeZoneFields(roofFaceID uuid.UUID) Fields {
	return Fields{"roofFaceId": roofFaceID, "lossPct": 50, "vertices": []Fields{{"x": 0, "y": 0}, {"x": 1, "y": 0}, {"x": 1, "y": 1}}}
}

func listStatuses(results []api.MutationResult) []int {
	statuses := make([]int, len(results))
	for index, result := range results {
		statuses[index] = result.Status
	}
	return statuses
}

func TestCreateTakesSchemaDefaults(t *testing.T) {
	device := newAdminDevice(t)

	faceID := device.createRecord(api.EntityNameRoofFace, newRoofFaceFields(device.insertProject()))

	assert.Subset(t, device.getRecord(api.EntityNameRoofFace, faceID), Fields{"panelCount": 0.0, "setbackM": 0.3, "name": nil})
}

func TestZeroIsWrittenLikeAnyValue(t *testing.T) {
	device := newAdminDevice(t)
	zeros := Fields{"sellPrice": "0", "systemLossPct": 0.0}

	device.pushAccepted(device.newUpdate(api.EntityNameOrganisation, device.tenant.OrgID, zeros))

	assert.Subset(t, device.getRecord(api.EntityNameOrganisation, device.tenant.OrgID), zeros)
}

func TestReplayReturnsTheStoredResultWithoutWriting(t *testing.T) {
	device := newAdminDevice(t)
	projectID := device.insertProject()
	firstRename := device.newUpdate(api.EntityNameProject, projectID, Fields{"clientName": "First"})
	device.pushAccepted(firstRename, device.newUpdate(api.EntityNameProject, projectID, Fields{"clientName": "Second"}))

	device.pushAccepted(firstRename)

	assert.Equal(t, "Second", device.getRecord(api.EntityNameProject, projectID)["clientName"])
}

func TestReplayOfARefusedMutationStaysRefused(t *testing.T) {
	device := newAdminDevice(t)
	createFace := device.newCreate(api.EntityNameRoofFace, newRoofFaceFields(device.insertProject()))
	createZone := device.newCreate(api.EntityNameShadeZone, newShadeZoneFields(createFace.EntityID))
	refusal := device.pushRefused(createZone)
	device.pushAccepted(createFace)

	assert.Equal(t, refusal, device.pushRefused(createZone))
}

func TestRepeatWithinOnePushIsAppliedOnce(t *testing.T) {
	device := newAdminDevice(t)
	create := device.newCreate(api.EntityNameRoofFace, newRoofFaceFields(device.insertProject()))

	device.pushAccepted(create, create)

	assert.Len(t, device.listAuditEntries(create.EntityID), 1)
}

func TestConcurrentDuplicatesAreAppliedOnce(t *testing.T) {
	device := newAdminDevice(t)
	create := device.newCreate(api.EntityNameRoofFace, newRoofFaceFields(device.insertProject()))
	request := device.newPushRequest(create)

	var group sync.WaitGroup
	for range 4 {
		group.Go(func() {
			response, err := device.engine.Push(t.Context(), device.tenant, request)
			assert.NoError(t, err)
			assert.Equal(t, []int{http.StatusOK}, listStatuses(response.Results))
		})
	}
	group.Wait()

	assert.Len(t, device.listAuditEntries(create.EntityID), 1)
}

func TestResultsAreKeyedByUser(t *testing.T) {
	device := newAdminDevice(t)
	colleague := device.addColleague(api.RoleEditor)
	projectID := device.insertProject()
	rename := device.newUpdate(api.EntityNameProject, projectID, Fields{"clientName": "First"})
	device.pushAccepted(rename)
	rename.Fields = api.RecordFields{"clientName": "Second"}

	colleague.pushAccepted(rename)

	assert.Equal(t, "Second", device.getRecord(api.EntityNameProject, projectID)["clientName"])
}

func TestRefusalsDoNotBlockOtherMutations(t *testing.T) {
	device := newAdminDevice(t)
	projectID := device.insertProject()

	results := device.push(
		device.newUpdate(api.EntityNameProject, projectID, Fields{"clientName": "Durand"}),
		device.newUpdate(api.EntityNameProject, projectID, Fields{"householdSize": 0}),
		device.newCreate(api.EntityNameRoofFace, newRoofFaceFields(uuid.New())),
		device.newUpdate(api.EntityNameProject, projectID, Fields{"city": "Lyon"}),
	)

	assert.Equal(t, []int{200, 422, 404, 200}, listStatuses(results))
	assert.Subset(t, device.getRecord(api.EntityNameProject, projectID), Fields{"clientName": "Durand", "city": "Lyon"})
	assert.Len(t, device.listAuditEntries(projectID), 3)
}

func TestMalformedEnvelopeFailsAlone(t *testing.T) {
	device := newAdminDevice(t)
	request := device.newPushRequest(device.newUpdate(api.EntityNameProject, device.insertProject(), Fields{"city": "Lyon"}))
	request.Mutations = append(request.Mutations, json.RawMessage(`{"id": "m1", "entity": "invoice"}`))

	response, err := device.engine.Push(t.Context(), device.tenant, request)

	require.NoError(t, err)
	assert.Equal(t, []int{200, 422}, listStatuses(response.Results))
	assert.Equal(t, "m1", response.Results[1].ID)
}

func TestDependantsOfARefusedCreateNameTheCause(t *testing.T) {
	device := newAdminDevice(t)
	createFace := device.newCreate(api.EntityNameRoofFace, Fields{"tilt": 120})

	results := device.push(
		createFace,
		device.newCreate(api.EntityNameShadeZone, newShadeZoneFields(createFace.EntityID)),
		device.newUpdate(api.EntityNameRoofFace, createFace.EntityID, Fields{"tilt": 20}),
	)

	assert.Equal(t, api.ErrorCodeDependencyFailed, results[1].Error.Code)
	assert.Equal(t, api.ErrorCodeDependencyFailed, results[2].Error.Code)
}

func TestCreateOnAnExistingIDIsAConflict(t *testing.T) {
	device := newAdminDevice(t)
	fields := newRoofFaceFields(device.insertProject())
	faceID := device.createRecord(api.EntityNameRoofFace, fields)

	refusal := device.pushRefused(device.newMutation(api.EntityNameRoofFace, api.MutationActionCreate, faceID, fields))

	assert.Equal(t, api.ErrorCodeConflict, refusal.Code)
}

func TestPushForAnotherOrganisationIsRefused(t *testing.T) {
	device := newAdminDevice(t)
	request := device.newPushRequest()
	request.OrgID = uuid.New()

	_, err := device.engine.Push(t.Context(), device.tenant, request)

	assert.Equal(t, api.ErrorCodeOrganisationMismatch, apperror.From(err).Code)
}

func TestPushVersionCoversItsEffects(t *testing.T) {
	device := newAdminDevice(t)
	request := device.newPushRequest(device.newDelete(api.EntityNameProject, device.insertProject()))

	response, err := device.engine.Push(t.Context(), device.tenant, request)

	require.NoError(t, err)
	assert.Equal(t, device.getLatestVersion(), response.Version)
}

func TestKnownMutationsAreThoseWithAResult(t *testing.T) {
	device := newAdminDevice(t)
	rename := device.newUpdate(api.EntityNameProject, device.insertProject(), Fields{"clientName": "Durand"})
	device.pushAccepted(rename)

	knownIDs, err := device.engine.ListKnownMutations(t.Context(), device.tenant, []uuid.UUID{rename.ID, uuid.New()})

	require.NoError(t, err)
	assert.Equal(t, []uuid.UUID{rename.ID}, knownIDs)
}

func TestVolumeIsRecomputedOncePerPush(t *testing.T) {
	f := newConflictFixture(t)
	setArea := func(areaM2 int) api.Mutation {
		return f.online.newUpdate(api.EntityNameOperation, f.operationID, Fields{"signedAt": "2026-12-01", "params": Fields{"insulatedAreaM2": areaM2}})
	}

	f.online.pushAccepted(setArea(50), setArea(100))

	var auditedVolumes []string
	for _, entry := range f.online.listAuditEntries(f.operationID) {
		if getValueOr(entry.Field, "") == "finalCumac" {
			auditedVolumes = append(auditedVolumes, *entry.NewValue)
		}
	}
	assert.Equal(t, []string{`"170000"`}, auditedVolumes)
}
