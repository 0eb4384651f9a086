package syncengine

import (
	"encoding/json"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"adret/server/api"
	"adret/server/internal/clock"
	"adret/server/internal/proposal/proposaltest"
)

func (d *testDevice) newSimulationCreate(id, projectID uuid.UUID) api.Mutation {
	fields := Fields{"projectId": projectID.String(), "buyPrice": "0.2001", "sellPrice": "0.011"}
	return d.newMutation(api.EntityNameSimulation, api.MutationActionCreate, id, fields)
}

func (d *testDevice) insertSimulatedProject() uuid.UUID {
	projectID := d.insertProject()
	d.pushAccepted(d.newSimulationCreate(projectID, projectID))
	return projectID
}

func newProposalFields(t *testing.T, projectID uuid.UUID) Fields {
	t.Helper()
	encoded, err := json.Marshal(Fields{
		"projectId": projectID, "simulationId": projectID, "inputsHash": "hash", "systemCost": "9000",
		"kWp": proposaltest.KWp, "annualKWh": proposaltest.AnnualKWh, "content": proposaltest.NewContent(),
	})
	require.NoError(t, err)
	var fields Fields
	require.NoError(t, json.Unmarshal(encoded, &fields))
	return fields
}

func (d *testDevice) createProposal(projectID uuid.UUID) Fields {
	return d.getRecord(api.EntityNameProposal, d.createRecord(api.EntityNameProposal, newProposalFields(d.t, projectID)))
}

func TestSimulationTakesTheIDOfItsProject(t *testing.T) {
	device := newAdminDevice(t)

	refusal := device.pushRefused(device.newSimulationCreate(uuid.New(), device.insertProject()))

	assert.Equal(t, api.ErrorCodeValidationFailed, refusal.Code)
}

func TestProposalVersionsCountPerProject(t *testing.T) {
	device := newAdminDevice(t)
	firstID, secondID := device.insertSimulatedProject(), device.insertSimulatedProject()

	var versions []any
	for _, projectID := range []uuid.UUID{firstID, firstID, secondID} {
		versions = append(versions, device.createProposal(projectID)["version"])
	}

	assert.Equal(t, []any{1.0, 2.0, 1.0}, versions)
}

func TestRetriedProposalMakesNoFurtherVersion(t *testing.T) {
	device := newAdminDevice(t)
	projectID := device.insertSimulatedProject()
	request := device.newCreate(api.EntityNameProposal, newProposalFields(t, projectID))
	device.pushAccepted(request)

	device.pushAccepted(request)

	assert.Equal(t, 2.0, device.addColleague(api.RoleEditor).createProposal(projectID)["version"])
}

func TestProposalPrintsAnEditQueuedBeforeIt(t *testing.T) {
	device := newAdminDevice(t)
	projectID := device.insertSimulatedProject()
	request := device.newCreate(api.EntityNameProposal, newProposalFields(t, projectID))

	device.pushAccepted(device.newUpdate(api.EntityNameProject, projectID, Fields{"clientName": "Garnier"}), request)

	assert.Contains(t, device.getRecord(api.EntityNameProposal, request.EntityID)["html"], "Garnier")
}

func TestProposalValidityFollowsTheOrganisation(t *testing.T) {
	device := newAdminDevice(t)
	device.pushAccepted(device.newUpdate(api.EntityNameOrganisation, device.tenant.OrgID, Fields{"proposalValidityDays": 45.0}))

	created := device.createProposal(device.insertSimulatedProject())

	assert.EqualValues(t, clock.Today(device.clock).AddDays(45), created["validUntil"])
}

func TestInvalidProposalIsRefused(t *testing.T) {
	device := newAdminDevice(t)
	projectID, otherProjectID := device.insertSimulatedProject(), device.insertSimulatedProject()
	changesByName := map[string]func(Fields){
		"no content":                        func(f Fields) { delete(f, "content") },
		"null content":                      func(f Fields) { f["content"] = nil },
		"a value out of range":              func(f Fields) { f["content"].(map[string]any)["daytimeSharePct"] = 101.0 },
		"a missing month":                   func(f Fields) { f["content"].(map[string]any)["monthlyKWh"] = []any{4800.0} },
		"a total that disagrees":            func(f Fields) { f["annualKWh"] = 9000.0 },
		"the simulation of another project": func(f Fields) { f["simulationId"] = otherProjectID.String() },
	}
	for name, change := range changesByName {
		fields := newProposalFields(t, projectID)
		change(fields)

		refusal := device.pushRefused(device.newCreate(api.EntityNameProposal, fields))

		assert.Equal(t, api.ErrorCodeValidationFailed, refusal.Code, name)
	}
}

func TestProposalForAnotherOrganisationsProjectIsNotFound(t *testing.T) {
	projectID := newAdminDevice(t).insertSimulatedProject()
	outsider := newAdminDevice(t)

	refusal := outsider.pushRefused(outsider.newCreate(api.EntityNameProposal, newProposalFields(t, projectID)))

	assert.Equal(t, api.ErrorCodeNotFound, refusal.Code)
}
