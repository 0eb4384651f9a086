package syncengine

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"adret/server/api"
	"adret/server/internal/testdatabase"
)

// conflictFixture is one project and one operation, and two devices that edit them.
type conflictFixture struct {
	offline, online        *testDevice
	projectID, operationID uuid.UUID
}

func newConflictFixture(t *testing.T) conflictFixture {
	offline := newAdminDevice(t)
	operation := testdatabase.NewOperation(offline.insertProject())
	testdatabase.Insert(t, offline.database, offline.tenant, operation)
	return conflictFixture{offline, offline.addColleague(api.RoleEditor), operation.ProjectID, operation.ID}
}

// pushInReverseOrder makes the older edit, then an hour later the newer one, which arrives first.
func (f conflictFixture) pushInReverseOrder(entity api.EntityName, id uuid.UUID, older, newer Fields) api.MutationResult {
	olderEdit := f.offline.newUpdate(entity, id, older)
	f.offline.clock.Advance(time.Hour)
	f.online.pushAccepted(f.online.newUpdate(entity, id, newer))
	f.offline.clock.Advance(time.Hour)
	return f.offline.push(olderEdit)[0]
}

func (f conflictFixture) getProject() Fields {
	return f.online.getRecord(api.EntityNameProject, f.projectID)
}

func TestOlderEditDoesNotOverwriteANewerOne(t *testing.T) {
	f := newConflictFixture(t)

	result := f.pushInReverseOrder(api.EntityNameProject, f.projectID, Fields{"clientName": "Older"}, Fields{"clientName": "Newer"})

	assert.Equal(t, &[]string{"clientName"}, result.SupersededFields)
	assert.Equal(t, "Newer", f.getProject()["clientName"])
}

func TestSupersededWriteIsLoggedWithItsMutation(t *testing.T) {
	f := newConflictFixture(t)

	result := f.pushInReverseOrder(api.EntityNameProject, f.projectID, Fields{"clientName": "Older"}, Fields{"clientName": "Newer"})

	entries := f.online.listAuditEntries(f.projectID)
	require.Len(t, entries, 3)
	lost := entries[2]
	assert.True(t, lost.IsSuperseded)
	assert.Equal(t, []string{"clientName", `"Newer"`, `"Older"`}, []string{*lost.Field, *lost.OldValue, *lost.NewValue})
	assert.Equal(t, result.ID, lost.MutationID.String())
	assert.Equal(t, &f.projectID, lost.ProjectID)
}

func TestFieldsConflictSeparately(t *testing.T) {
	f := newConflictFixture(t)

	f.pushInReverseOrder(api.EntityNameProject, f.projectID, Fields{"clientName": "Older", "city": "Lyon"}, Fields{"clientName": "Newer"})

	assert.Subset(t, f.getProject(), Fields{"clientName": "Newer", "city": "Lyon"})
}

func TestParametersConflictSeparately(t *testing.T) {
	f := newConflictFixture(t)

	result := f.pushInReverseOrder(api.EntityNameOperation, f.operationID,
		Fields{"params": Fields{"surface": 50, "resistance": 7}}, Fields{"params": Fields{"surface": 80}})

	assert.Equal(t, &[]string{"params.surface"}, result.SupersededFields)
	assert.Equal(t, map[string]any{"surface": 80.0, "resistance": 7.0}, f.online.getRecord(api.EntityNameOperation, f.operationID)["params"])
}

func TestNullRemovesAParameter(t *testing.T) {
	f := newConflictFixture(t)

	f.online.pushAccepted(
		f.online.newUpdate(api.EntityNameOperation, f.operationID, Fields{"params": Fields{"surface": 50, "resistance": 7}}),
		f.online.newUpdate(api.EntityNameOperation, f.operationID, Fields{"params": Fields{"surface": nil}}),
	)

	assert.Equal(t, map[string]any{"resistance": 7.0}, f.online.getRecord(api.EntityNameOperation, f.operationID)["params"])
}

func TestDepartementLosesWithItsPostcode(t *testing.T) {
	f := newConflictFixture(t)

	result := f.pushInReverseOrder(api.EntityNameProject, f.projectID,
		Fields{"postcode": "13001", "departement": "13"}, Fields{"postcode": "69001"})

	assert.Equal(t, &[]string{"departement", "postcode"}, result.SupersededFields)
	assert.Subset(t, f.getProject(), Fields{"postcode": "69001", "departement": "69"})
}

func TestFastDeviceClockDoesNotWin(t *testing.T) {
	f := newConflictFixture(t)
	f.offline.clockOffset = 24 * time.Hour

	f.pushInReverseOrder(api.EntityNameProject, f.projectID, Fields{"clientName": "Older"}, Fields{"clientName": "Newer"})

	assert.Equal(t, "Newer", f.getProject()["clientName"])
}

func TestSlowDeviceClockDoesNotLose(t *testing.T) {
	f := newConflictFixture(t)
	f.online.clockOffset = -24 * time.Hour

	f.pushInReverseOrder(api.EntityNameProject, f.projectID, Fields{"clientName": "Older"}, Fields{"clientName": "Newer"})

	assert.Equal(t, "Newer", f.getProject()["clientName"])
}

func TestEditFromTheFutureIsCappedAtNow(t *testing.T) {
	f := newConflictFixture(t)
	futureEdit := f.offline.newUpdate(api.EntityNameProject, f.projectID, Fields{"clientName": "Future"})
	futureEdit.EditedAt = futureEdit.EditedAt.AddDate(1, 0, 0)
	f.offline.pushAccepted(futureEdit)
	f.online.clock.Advance(time.Second)

	f.online.pushAccepted(f.online.newUpdate(api.EntityNameProject, f.projectID, Fields{"clientName": "Newer"}))

	assert.Equal(t, "Newer", f.getProject()["clientName"])
}

func TestOwnEditsApplyInQueueOrderAfterTheClockGoesBack(t *testing.T) {
	f := newConflictFixture(t)
	first := f.offline.newUpdate(api.EntityNameProject, f.projectID, Fields{"clientName": "First"})
	second := f.offline.newUpdate(api.EntityNameProject, f.projectID, Fields{"clientName": "Second"})
	second.EditedAt = second.EditedAt.Add(-time.Hour)

	f.offline.pushAccepted(first, second)

	assert.Equal(t, "Second", f.getProject()["clientName"])
}

func TestTwoCreatesOfOneSimulationMerge(t *testing.T) {
	f := newConflictFixture(t)
	newCreate := func(device *testDevice, fields Fields) api.Mutation {
		fields["projectId"], fields["buyPrice"], fields["sellPrice"] = f.projectID, "0.2", "0.04"
		return device.newMutation(api.EntityNameSimulation, api.MutationActionCreate, f.projectID, fields)
	}
	older := newCreate(f.offline, Fields{"panelWp": 375, "systemCost": "9000"})
	f.offline.clock.Advance(time.Hour)
	f.online.pushAccepted(newCreate(f.online, Fields{"panelWp": 500}))

	f.offline.pushAccepted(older)

	assert.Subset(t, f.online.getRecord(api.EntityNameSimulation, f.projectID), Fields{"panelWp": 500.0, "systemCost": "9000"})
}
