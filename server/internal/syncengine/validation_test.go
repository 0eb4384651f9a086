package syncengine

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"adret/server/api"
	"adret/server/internal/apperror"
)

func TestInvalidValueIsRefusedWithItsReason(t *testing.T) {
	f := newConflictFixture(t)
	updateProject := func(name string, value any) api.Mutation {
		return f.online.newUpdate(api.EntityNameProject, f.projectID, Fields{name: value})
	}
	updateOperation := func(name string, value any) api.Mutation {
		return f.online.newUpdate(api.EntityNameOperation, f.operationID, Fields{name: value})
	}

	for name, test := range map[string]struct {
		mutation      api.Mutation
		field, reason string
	}{
		"unknown field":       {updateProject("colour", "red"), "colour", apperror.FieldInvalid},
		"null required field": {updateProject("clientName", nil), "clientName", apperror.FieldRequired},
		"blank name":          {updateProject("clientName", "  "), "clientName", apperror.FieldRequired},
		"NUL character":       {updateProject("city", "Ly\x00on"), "city", apperror.FieldInvalid},
		"fractional integer":  {updateProject("householdSize", 2.5), "householdSize", apperror.FieldInvalid},
		"huge integer":        {updateProject("householdSize", 1e15), "householdSize", apperror.FieldOutOfRange},
		"unknown enum value":  {updateProject("housingType", "castle"), "housingType", apperror.FieldInvalid},
		"negative amount":     {updateOperation("costAmount", "-1"), "costAmount", apperror.FieldInvalid},
		"impossible date":     {updateOperation("signedAt", "2026-02-30"), "signedAt", apperror.FieldInvalid},
		"absurd year":         {updateOperation("signedAt", "0026-02-03"), "signedAt", apperror.FieldOutOfRange},
		"malformed id":        {updateOperation("contractorId", "42"), "contractorId", apperror.FieldInvalid},
		"nested parameter":    {updateOperation("params", Fields{"surface": []int{1}}), "params.surface", apperror.FieldInvalid},
		"immutable field":     {updateOperation("projectId", f.projectID), "projectId", apperror.FieldInvalid},
		"forged climate zone": {updateProject("climateZone", "H3"), "climateZone", apperror.FieldInvalid},
		"forged volume":       {updateOperation("finalCumac", "999999"), "finalCumac", apperror.FieldInvalid},
		"forged status":       {updateOperation("status", "eligible"), "status", apperror.FieldInvalid},
	} {
		t.Run(name, func(t *testing.T) {
			refusal := f.online.pushRefused(test.mutation)

			require.Len(t, refusal.FieldErrors, 1)
			assert.Equal(t, test.field, refusal.FieldErrors[0].Field)
			assert.Equal(t, test.reason, refusal.FieldErrors[0].Code)
		})
	}
}

func TestCreateListsEveryMissingField(t *testing.T) {
	device := newAdminDevice(t)

	refusal := device.pushRefused(device.newCreate(api.EntityNameProject, Fields{"clientName": "Martin", "postcode": "69003"}))

	var fields []string
	for _, fieldError := range refusal.FieldErrors {
		fields = append(fields, fieldError.Field)
	}
	assert.Equal(t, []string{"address", "householdSize", "incomeBracket"}, fields)
}

func TestMissingParentIsNamed(t *testing.T) {
	device, stranger := newAdminDevice(t), newAdminDevice(t)

	refusal := device.pushRefused(device.newCreate(api.EntityNameRoofFace, newRoofFaceFields(stranger.insertProject())))

	assert.Equal(t, api.ErrorCodeNotFound, refusal.Code)
	assert.Equal(t, "projectId", refusal.FieldErrors[0].Field)
}

func TestViewerMutationIsForbidden(t *testing.T) {
	admin := newAdminDevice(t)
	viewer := admin.addColleague(api.RoleViewer)

	refusal := viewer.pushRefused(viewer.newUpdate(api.EntityNameProject, admin.insertProject(), Fields{"city": "Lyon"}))

	assert.Equal(t, api.ErrorCodeForbidden, refusal.Code)
}

func TestActionOutsideTheContractIsForbidden(t *testing.T) {
	device := newAdminDevice(t)

	assert.Equal(t, api.ErrorCodeForbidden, device.pushRefused(device.newDelete(api.EntityNameOrganisation, device.tenant.OrgID)).Code)
}

func TestEditOfAClosedOperationIsRefused(t *testing.T) {
	device := newAdminDevice(t)

	refusal := device.pushRefused(device.newUpdate(api.EntityNameOperation, device.insertClosedOperation().ID, Fields{"costAmount": "1"}))

	assert.Equal(t, api.ErrorCodeBatchClosed, refusal.Code)
}

func TestEditsBeforeASelfDemotionAreKept(t *testing.T) {
	f := newConflictFixture(t)
	admin := f.offline
	admin.addColleague(api.RoleAdmin)
	ownMemberID := admin.pull(api.PullChangesParams{}).listIDs(api.EntityNameMember)[0]

	results := admin.push(
		admin.newUpdate(api.EntityNameOperation, f.operationID, Fields{"signedAt": "2026-12-01"}),
		admin.newUpdate(api.EntityNameMember, ownMemberID, Fields{"role": "viewer"}),
		admin.newUpdate(api.EntityNameProject, f.projectID, Fields{"city": "Lyon"}),
	)

	assert.Equal(t, []int{200, 200, 403}, listStatuses(results))
}
