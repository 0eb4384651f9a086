package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"adret/server/api"
	"adret/server/internal/httpapi/apitest"
)

func newPartyFields() map[string]any {
	return map[string]any{"name": "Énergie du Sud", "siren": "552081317", "registryAccountId": "0042OB", "pricePerMWhc": "8.50"}
}

func postParty(admin *apitest.Client) api.ObligatedParty {
	return apitest.Decode[api.ObligatedParty](admin.Send("POST", "/obligated-parties", newPartyFields()).RequireStatus(http.StatusCreated))
}

func getPartyPath(party api.ObligatedParty) string {
	return "/obligated-parties/" + party.ID.String()
}

func TestPostReturnsTheCreatedRecord(t *testing.T) {
	admin := apitest.Start(t).CreateOrganisation()

	party := postParty(admin)

	assert.Equal(t, "8.5", party.PricePerMWhc)
	assert.Equal(t, party, apitest.Decode[api.ObligatedParty](admin.Send("GET", getPartyPath(party), nil).RequireStatus(http.StatusOK)))
}

func TestPostKeepsTheClientsID(t *testing.T) {
	admin := apitest.Start(t).CreateOrganisation()
	fields, id := newPartyFields(), uuid.New()
	fields["id"] = id

	admin.Send("POST", "/obligated-parties", fields).RequireStatus(http.StatusCreated)

	admin.Send("GET", "/obligated-parties/"+id.String(), nil).RequireStatus(http.StatusOK)
}

func TestPatchChangesOnlyItsFields(t *testing.T) {
	admin := apitest.Start(t).CreateOrganisation()
	party := postParty(admin)

	response := admin.Send("PATCH", getPartyPath(party), map[string]any{"name": "Gaz du Nord"}).RequireStatus(http.StatusOK)

	patched := apitest.Decode[api.ObligatedParty](response)
	assert.Equal(t, "Gaz du Nord", patched.Name)
	assert.Equal(t, party.Siren, patched.Siren)
}

func TestPatchNamesTheInvalidField(t *testing.T) {
	admin := apitest.Start(t).CreateOrganisation()

	response := admin.Send("PATCH", getPartyPath(postParty(admin)), map[string]any{"siren": "123"})

	assert.Equal(t, "siren", response.RequireError(http.StatusUnprocessableEntity, api.ErrorCodeValidationFailed).FieldErrors[0].Field)
}

func TestDeleteRemovesTheRecord(t *testing.T) {
	admin := apitest.Start(t).CreateOrganisation()
	party := postParty(admin)

	admin.Send("DELETE", getPartyPath(party), nil).RequireStatus(http.StatusNoContent)

	admin.Send("GET", getPartyPath(party), nil).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestListPagesByID(t *testing.T) {
	admin := apitest.Start(t).CreateOrganisation()
	parties := []api.ObligatedParty{postParty(admin), postParty(admin), postParty(admin)}

	firstPage := apitest.Decode[[]api.ObligatedParty](admin.Send("GET", "/obligated-parties?limit=2", nil))
	require.Len(t, firstPage, 2)
	secondPage := apitest.Decode[[]api.ObligatedParty](admin.Send("GET", "/obligated-parties?after="+firstPage[1].ID.String(), nil))

	assert.ElementsMatch(t, parties, append(firstPage, secondPage...))
}

func TestRecordOfAnotherOrganisationIsNotFound(t *testing.T) {
	server := apitest.Start(t)
	path, stranger := getPartyPath(postParty(server.CreateOrganisation())), server.CreateOrganisation()

	stranger.Send("GET", path, nil).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	stranger.Send("PATCH", path, map[string]any{"name": "X"}).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	stranger.Send("DELETE", path, nil).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestEditorCannotWriteAnAdminResource(t *testing.T) {
	server := apitest.Start(t)
	editor := server.CreateMember(server.CreateOrganisation().OrgID, api.RoleEditor)

	editor.Send("POST", "/obligated-parties", newPartyFields()).RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
}
