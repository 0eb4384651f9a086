package httpapi_test

import (
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"adret/server/api"
	"adret/server/internal/httpapi/apitest"
)

func newCreateMutation(entity api.EntityName, fields map[string]any) api.Mutation {
	return api.Mutation{ID: uuid.New(), Entity: entity, EntityID: uuid.New(), Action: api.MutationActionCreate, Fields: fields, EditedAt: time.Now()}
}

func newPushBody(client *apitest.Client, mutations ...api.Mutation) api.PushRequest {
	return api.PushRequest{OrgID: client.OrgID, DeviceID: uuid.New(), SentAt: time.Now(), Mutations: append([]api.Mutation{}, mutations...)}
}

func sendPush(client *apitest.Client, mutations ...api.Mutation) api.PushResponse {
	return apitest.Decode[api.PushResponse](client.Send("POST", "/sync", newPushBody(client, mutations...)).RequireStatus(http.StatusOK))
}

func TestPushedRecordIsPulledByAColleague(t *testing.T) {
	server := apitest.Start(t)
	admin := server.CreateOrganisation()
	viewer := server.CreateMember(admin.OrgID, api.RoleViewer)
	pushed := sendPush(admin, newCreateMutation(api.EntityNameObligatedParty, newPartyFields()))

	page := apitest.Decode[api.PullPage](viewer.Send("GET", "/sync?entities=obligatedParty&entities=batch", nil).RequireStatus(http.StatusOK))

	assert.Len(t, *page.Records.ObligatedParty, 1)
	assert.Nil(t, page.Records.Member)
	assert.Equal(t, pushed.Version, page.Version)
}

func TestPushAnswersOKWithAStatusPerMutation(t *testing.T) {
	admin := apitest.Start(t).CreateOrganisation()

	response := sendPush(admin, newCreateMutation("invoice", map[string]any{}), newCreateMutation(api.EntityNameObligatedParty, newPartyFields()))

	assert.Equal(t, http.StatusUnprocessableEntity, response.Results[0].Status)
	assert.Equal(t, http.StatusOK, response.Results[1].Status)
}

func TestRemovedMemberCanNeitherPullNorPush(t *testing.T) {
	server := apitest.Start(t)
	editor := server.CreateMember(server.CreateOrganisation().OrgID, api.RoleEditor)
	require.NoError(t, server.Store.AsOwner(t.Context()).Exec("DELETE FROM members WHERE user_id = ?", editor.UserID).Error)

	editor.Send("GET", "/sync", nil).RequireError(http.StatusUnauthorized, api.ErrorCodeMembershipRevoked)
	editor.Send("POST", "/sync", newPushBody(editor)).RequireError(http.StatusUnauthorized, api.ErrorCodeMembershipRevoked)
}

func TestReceiptsListThePushedMutation(t *testing.T) {
	admin := apitest.Start(t).CreateOrganisation()
	create := newCreateMutation(api.EntityNameObligatedParty, newPartyFields())
	sendPush(admin, create)

	response := admin.Send("POST", "/sync/receipts", map[string]any{"mutationIds": []uuid.UUID{create.ID, uuid.New()}})

	assert.Equal(t, []uuid.UUID{create.ID}, apitest.Decode[api.MutationReceipts](response).KnownIds)
}

func TestAuditEntriesShowOldAndNewValuesNewestFirst(t *testing.T) {
	admin := apitest.Start(t).CreateOrganisation()
	admin.Send("PATCH", getPartyPath(postParty(admin)), map[string]any{"pricePerMWhc": "9"}).RequireStatus(http.StatusOK)

	response := admin.Send("GET", "/audit-entries?limit=1", nil).RequireStatus(http.StatusOK)

	entry := apitest.Decode[struct{ Entries []api.AuditEntry }](response).Entries[0]
	assert.Equal(t, []string{"pricePerMWhc", `"8.5"`, `"9"`}, []string{*entry.Field, *entry.OldValue, *entry.NewValue})
	assert.Equal(t, admin.UserID.String()+"@example.com", *entry.UserEmail)
}

func TestLargePullIsCompressed(t *testing.T) {
	server := apitest.Start(t)
	admin := server.CreateOrganisation()
	sendPush(admin, newCreateMutations(50, api.EntityNameObligatedParty, newPartyFields())...)
	request := httptest.NewRequest("GET", "/sync", nil)
	request.Header.Set("Authorization", "Bearer "+admin.SignAccessToken())
	request.Header.Set("Accept-Encoding", "gzip")

	response, err := server.App.Test(request, fiber.TestConfig{})

	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, "gzip", response.Header.Get("Content-Encoding"))
}
