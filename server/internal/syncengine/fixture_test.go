package syncengine

import (
	"encoding/json"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"adret/server/api"
	"adret/server/internal/clock/clocktest"
	"adret/server/internal/store"
	"adret/server/internal/testdatabase"
)

func TestMain(m *testing.M) {
	testdatabase.Main(m)
}

// testDevice is one client of an engine. Its clock is the server's plus clockOffset.
type testDevice struct {
	t           *testing.T
	engine      *Engine
	database    *store.Store
	clock       *clocktest.Manual
	tenant      store.Tenant
	id          uuid.UUID
	clockOffset time.Duration
}

// newAdminDevice creates an organisation and returns a device of its admin.
func newAdminDevice(t *testing.T) *testDevice {
	t.Helper()
	return newAdminDeviceOn(t, testdatabase.Open(t))
}

func newAdminDeviceOn(t *testing.T, database *store.Store) *testDevice {
	t.Helper()
	serverClock := clocktest.NewManual(time.Date(2027, time.January, 11, 9, 0, 0, 0, time.UTC))
	engine, err := New(Dependencies{Store: database, Clock: serverClock})
	require.NoError(t, err)
	return &testDevice{
		t: t, engine: engine, database: database, clock: serverClock,
		tenant: testdatabase.CreateOrganisation(t, database), id: uuid.New(),
	}
}

// addColleague returns the device of a new member of the same organisation.
func (d *testDevice) addColleague(role api.Role) *testDevice {
	colleague := *d
	colleague.id = uuid.New()
	colleague.tenant = testdatabase.CreateMember(d.t, d.database, d.tenant.OrgID, role)
	return &colleague
}

func (d *testDevice) newMutation(entity api.EntityName, action api.MutationAction, id uuid.UUID, fields Fields) api.Mutation {
	if fields == nil {
		fields = Fields{}
	}
	return api.Mutation{
		ID: uuid.New(), Entity: entity, EntityID: id, Action: action,
		Fields: api.RecordFields(fields), EditedAt: d.clock.Now().Add(d.clockOffset),
	}
}

func (d *testDevice) newCreate(entity api.EntityName, fields Fields) api.Mutation {
	return d.newMutation(entity, api.MutationActionCreate, uuid.New(), fields)
}

func (d *testDevice) newUpdate(entity api.EntityName, id uuid.UUID, fields Fields) api.Mutation {
	return d.newMutation(entity, api.MutationActionUpdate, id, fields)
}

func (d *testDevice) newDelete(entity api.EntityName, id uuid.UUID) api.Mutation {
	return d.newMutation(entity, api.MutationActionDelete, id, nil)
}

func (d *testDevice) newPushRequest(mutations ...api.Mutation) PushRequest {
	request := PushRequest{OrgID: d.tenant.OrgID, DeviceID: d.id, SentAt: d.clock.Now().Add(d.clockOffset)}
	require.NoError(d.t, convertJSON(mutations, &request.Mutations))
	return request
}

// push returns the result of each mutation.
func (d *testDevice) push(mutations ...api.Mutation) []api.MutationResult {
	d.t.Helper()
	response, err := d.engine.Push(d.t.Context(), d.tenant, d.newPushRequest(mutations...))
	require.NoError(d.t, err)
	return response.Results
}

// pushAccepted fails the test unless every mutation is accepted.
func (d *testDevice) pushAccepted(mutations ...api.Mutation) {
	d.t.Helper()
	for _, result := range d.push(mutations...) {
		require.Equal(d.t, http.StatusOK, result.Status, "%+v", result.Error)
	}
}

// pushRefused fails the test unless the mutation is refused, and returns its error.
func (d *testDevice) pushRefused(m api.Mutation) api.Error {
	d.t.Helper()
	result := d.push(m)[0]
	require.NotNil(d.t, result.Error, "the mutation was accepted")
	return *result.Error
}

func (d *testDevice) createRecord(entity api.EntityName, fields Fields) uuid.UUID {
	d.t.Helper()
	create := d.newCreate(entity, fields)
	d.pushAccepted(create)
	return create.EntityID
}

func (d *testDevice) getRecord(entity api.EntityName, id uuid.UUID) Fields {
	d.t.Helper()
	text, err := d.engine.GetRecord(d.t.Context(), d.tenant, entity, id)
	require.NoError(d.t, err)
	var record Fields
	require.NoError(d.t, json.Unmarshal(text, &record))
	return record
}

// insertProject creates a project without running its rules.
func (d *testDevice) insertProject() uuid.UUID {
	project := testdatabase.NewProject()
	testdatabase.Insert(d.t, d.database, d.tenant, project)
	return project.ID
}

// testPullPage is api.PullPage with records of any entity.
type testPullPage struct {
	api.PullPage
	Records map[api.EntityName][]Fields `json:"records"`
}

func (d *testDevice) pull(params api.PullChangesParams) testPullPage {
	d.t.Helper()
	text, err := d.engine.Pull(d.t.Context(), d.tenant, params)
	require.NoError(d.t, err)
	var page testPullPage
	require.NoError(d.t, json.Unmarshal(text, &page))
	return page
}

func (d *testDevice) getLatestVersion() int64 {
	return d.pull(api.PullChangesParams{}).Version
}

// listAuditEntries returns the entries of one record, oldest first.
func (d *testDevice) listAuditEntries(entityID uuid.UUID) []api.AuditEntry {
	d.t.Helper()
	page, err := d.engine.ListAuditEntries(d.t.Context(), d.tenant, api.ListAuditEntriesParams{After: new(int64(0)), Limit: new(2000)})
	require.NoError(d.t, err)
	var entries []api.AuditEntry
	for _, entry := range page.Entries {
		if entry.EntityID == entityID {
			entries = append(entries, entry)
		}
	}
	return entries
}
