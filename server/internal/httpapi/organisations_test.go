package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"adret/server/api"
	"adret/server/internal/httpapi/apitest"
	"adret/server/internal/store"
)

var organisationCreation = api.OrganisationCreation{Name: " Toits du Forez ", Siren: "012345674"}

func TestCreatingAnOrganisationMakesTheUserItsAdmin(t *testing.T) {
	server := apitest.Start(t)
	tokens := signInByCode(server, generateEmail())
	client := server.NewAnonymousClient().WithHeader("Authorization", "Bearer "+tokens.AccessToken)

	response := client.Send(http.MethodPost, "/organisations", organisationCreation).RequireStatus(http.StatusCreated)

	identity := readIdentity(t, server, decodeTokens(postRefreshToken(server, tokens.RefreshToken)))
	assert.Equal(t, apitest.Decode[api.Membership](response).OrgID, identity.OrgID)
	assert.Equal(t, api.RoleAdmin, identity.Role)
}

func TestANewOrganisationIsItsOwnDefaultContractor(t *testing.T) {
	server := apitest.Start(t)

	response := createUserClient(t, server, generateEmail()).Send(http.MethodPost, "/organisations", organisationCreation)

	var contractor store.Contractor
	require.NoError(t, server.Store.AsOwner(t.Context()).Take(&contractor,
		"id = (SELECT default_contractor_id FROM organisations WHERE id = ?)", apitest.Decode[api.Membership](response).OrgID).Error)
	assert.Equal(t, "Toits du Forez", contractor.Name)
	assert.Equal(t, "012345674", contractor.Siren)
}

func TestAMemberCannotCreateASecondOrganisation(t *testing.T) {
	admin := apitest.Start(t).CreateOrganisation()

	response := admin.Send(http.MethodPost, "/organisations", organisationCreation)

	response.RequireError(http.StatusConflict, api.ErrorCodeAlreadyMember)
}

func TestOrganisationCreationNamesTheInvalidField(t *testing.T) {
	server := apitest.Start(t)
	client := createUserClient(t, server, generateEmail())
	for field, request := range map[string]api.OrganisationCreation{
		"name":  {Name: "   ", Siren: "012345674"},
		"siren": {Name: "Toits du Forez", Siren: "12345678"},
	} {
		response := client.Send(http.MethodPost, "/organisations", request)

		body := response.RequireError(http.StatusUnprocessableEntity, api.ErrorCodeValidationFailed)
		assert.Equal(t, field, body.FieldErrors[0].Field)
	}
}

func TestOrganisationRoutesRefuseAUserWithoutOne(t *testing.T) {
	server := apitest.Start(t)

	response := createUserClient(t, server, generateEmail()).Send(http.MethodGet, "/sync", nil)

	response.RequireError(http.StatusForbidden, api.ErrorCodeOrganisationRequired)
}
