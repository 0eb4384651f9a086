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

func (p testPullPage) listIDs(entity api.EntityName) []uuid.UUID {
	var ids []uuid.UUID
	for _, record := range p.Records[entity] {
		ids = append(ids, record.GetUUID("id"))
	}
	return ids
}

func TestPullReturnsOnlyChangesAfterTheCursor(t *testing.T) {
	device := newAdminDevice(t)
	device.insertProject()
	since := device.getLatestVersion()
	projectID := device.insertProject()

	page := device.pull(api.PullChangesParams{Since: &since})

	assert.Len(t, page.Records, 1)
	assert.Equal(t, []uuid.UUID{projectID}, page.listIDs(api.EntityNameProject))
}

func TestPagesCoverEveryRecordOnceInVersionOrder(t *testing.T) {
	device := newAdminDevice(t)
	var expectedIDs, pulledIDs []uuid.UUID
	for range 7 {
		projectID := device.insertProject()
		device.createRecord(api.EntityNameRoofFace, newRoofFaceFields(projectID))
		expectedIDs = append(expectedIDs, projectID)
	}

	for page := (testPullPage{PullPage: api.PullPage{HasMore: true}}); page.HasMore; {
		page = device.pull(api.PullChangesParams{Since: &page.Version, Limit: new(3)})
		pulledIDs = append(pulledIDs, page.listIDs(api.EntityNameProject)...)
	}

	assert.Equal(t, expectedIDs, pulledIDs)
}

func TestFirstPageCountsTheRemainingRecords(t *testing.T) {
	device := newAdminDevice(t)
	for range 5 {
		device.insertProject()
	}

	page := device.pull(api.PullChangesParams{Entities: &[]api.EntityName{api.EntityNameProject}, Limit: new(2)})

	assert.Equal(t, new(3), page.RemainingCount)
}

func TestPageOfProposalsEndsEarly(t *testing.T) {
	device := newAdminDevice(t)
	projectID := device.insertProject()
	device.pushAccepted(device.newMutation(api.EntityNameSimulation, api.MutationActionCreate, projectID,
		Fields{"projectId": projectID, "buyPrice": "0.2", "sellPrice": "0.04"}))
	for range maxProposalsPerPage + 1 {
		testdatabase.Insert(t, device.database, device.tenant, &store.Proposal{ProjectID: projectID, SimulationID: projectID})
	}

	page := device.pull(api.PullChangesParams{})

	assert.True(t, page.HasMore)
	assert.Len(t, page.Records[api.EntityNameProposal], maxProposalsPerPage)
}

func TestCursorDoesNotSkipALateCommit(t *testing.T) {
	device := newAdminDevice(t)
	slowProject := testdatabase.NewProject()
	var cursor int64
	require.NoError(t, testdatabase.RunOverlapping(t, device.database, device.tenant,
		func(tx *store.Tx) error {
			err := tx.Create(slowProject).Error
			cursor = device.getLatestVersion()
			return err
		},
		func() error {
			_, err := device.engine.WriteRecord(t.Context(), device.tenant, Write{
				Entity: api.EntityNameOrganisation, Action: api.MutationActionUpdate, ID: device.tenant.OrgID, Fields: Fields{"city": "Lyon"},
			})
			return err
		}))

	page := device.pull(api.PullChangesParams{Since: &cursor, Limit: new(1)})

	assert.Equal(t, []uuid.UUID{slowProject.ID}, page.listIDs(api.EntityNameProject))
}

func TestSnapshotIgnoresACommitMadeDuringAPage(t *testing.T) {
	device := newAdminDevice(t)

	err := device.database.WithTenantSnapshot(t.Context(), device.tenant, func(tx *store.Tx) error {
		_, err := device.engine.readRecord(tx, api.EntityNameProject, device.insertProject())
		return err
	})

	assert.ErrorContains(t, err, string(api.ErrorCodeNotFound))
}

func TestNewEpochRestartsThePull(t *testing.T) {
	device := newAdminDeviceOn(t, testdatabase.OpenURL(t, testdatabase.CreateMigrated(t)))
	projectID := device.insertProject()
	cursor := device.pull(api.PullChangesParams{})
	require.NoError(t, store.ResetSyncEpoch(device.database.AsOwner(t.Context())))

	page := device.pull(api.PullChangesParams{Since: &cursor.Version, Epoch: &cursor.Epoch})

	assert.NotEqual(t, cursor.Epoch, page.Epoch)
	assert.Equal(t, []uuid.UUID{projectID}, page.listIDs(api.EntityNameProject))
}

func TestPullShowsNoOtherOrganisation(t *testing.T) {
	newAdminDevice(t).insertProject()
	device := newAdminDevice(t)

	page := device.pull(api.PullChangesParams{})

	assert.Equal(t, []uuid.UUID{device.tenant.OrgID}, page.listIDs(api.EntityNameOrganisation))
	assert.Empty(t, page.Records[api.EntityNameProject])
}
