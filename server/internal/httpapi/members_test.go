package httpapi_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"adret/server/api"
	"adret/server/internal/account"
	"adret/server/internal/httpapi/apitest"
	"adret/server/internal/mail"
)

func getMemberID(t *testing.T, client *apitest.Client) uuid.UUID {
	member, isFound, err := account.FindMember(t.Context(), client.Server.Store, client.UserID)
	require.NoError(t, err)
	require.True(t, isFound)
	return member.ID
}

func changeRole(t *testing.T, admin, target *apitest.Client, role api.Role) *apitest.Response {
	return admin.Send(http.MethodPatch, "/members/"+getMemberID(t, target).String(), map[string]any{"role": role})
}

func removeMember(t *testing.T, admin, target *apitest.Client) *apitest.Response {
	return admin.Send(http.MethodDelete, "/members/"+getMemberID(t, target).String(), nil)
}

func deleteAccount(client *apitest.Client) *apitest.Response {
	return client.Send(http.MethodDelete, "/account", nil)
}

// createTeam returns the founding admin of a new organisation, and a colleague with role.
func createTeam(t *testing.T, role api.Role) (admin, colleague *apitest.Client) {
	server := apitest.Start(t)
	admin = server.CreateOrganisation()
	return admin, server.CreateMember(admin.OrgID, role)
}

func countAdmins(t *testing.T, member *apitest.Client) int64 {
	return countRows(t, member.Server, "members", "org_id = ? AND role = 'admin'", member.OrgID)
}

func TestTheLastAdminCannotBeDemotedOrRemoved(t *testing.T) {
	admin, _ := createTeam(t, api.RoleEditor)

	changeRole(t, admin, admin, api.RoleEditor).RequireError(http.StatusConflict, api.ErrorCodeLastAdmin)
	removeMember(t, admin, admin).RequireError(http.StatusConflict, api.ErrorCodeLastAdmin)
}

func TestAnAdminCanHandOverAndStepDownInOnePush(t *testing.T) {
	admin, editor := createTeam(t, api.RoleEditor)
	newRoleMutation := func(target *apitest.Client, role api.Role) api.Mutation {
		mutation := newCreateMutation(api.EntityNameMember, map[string]any{"role": role})
		mutation.Action, mutation.EntityID = api.MutationActionUpdate, getMemberID(t, target)
		return mutation
	}

	results := sendPush(admin, newRoleMutation(editor, api.RoleAdmin), newRoleMutation(admin, api.RoleViewer),
		newRoleMutation(admin, api.RoleAdmin)).Results

	assert.Equal(t, []int{200, 200, 403}, []int{results[0].Status, results[1].Status, results[2].Status})
}

func TestAnAdminCanLeaveWhenAnotherRemains(t *testing.T) {
	admin, _ := createTeam(t, api.RoleAdmin)

	removeMember(t, admin, admin).RequireStatus(http.StatusNoContent)

	assert.EqualValues(t, 1, countAdmins(t, admin))
}

func TestTwoAdminsWhoStepDownAtOnceLeaveOne(t *testing.T) {
	for range 5 {
		first, second := createTeam(t, api.RoleAdmin)
		second.Server.CreateMember(first.OrgID, api.RoleViewer)

		var group sync.WaitGroup
		group.Go(func() { changeRole(t, first, first, api.RoleEditor) })
		group.Go(func() { deleteAccount(second) })
		group.Wait()

		require.EqualValues(t, 1, countAdmins(t, first))
	}
}

func TestADemotionAppliesToTheNextRequest(t *testing.T) {
	admin, colleague := createTeam(t, api.RoleAdmin)

	changeRole(t, admin, colleague, api.RoleEditor).RequireStatus(http.StatusOK)

	postInvitation(colleague, generateEmail()).RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestTheLastAdminMustHandOverBeforeDeletingTheirAccount(t *testing.T) {
	admin, editor := createTeam(t, api.RoleEditor)
	deleteAccount(admin).RequireError(http.StatusConflict, api.ErrorCodeLastAdmin)

	changeRole(t, admin, editor, api.RoleAdmin).RequireStatus(http.StatusOK)

	deleteAccount(admin).RequireStatus(http.StatusNoContent)
}

func TestDeletingAnAccountEndsItsTokensAndPasskeys(t *testing.T) {
	_, viewer := createTeam(t, api.RoleViewer)
	server := viewer.Server
	tokens, authenticator := signInByCode(server, getMemberEmail(viewer)), registerPasskey(t, viewer)

	deleteAccount(viewer).RequireStatus(http.StatusNoContent)

	getAccountWithToken(server, tokens.AccessToken).RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
	requireRevoked(server, tokens.RefreshToken)
	requireAssertionRefused(server, authenticator.getAssertion(beginAssertion(server)))
	assert.Zero(t, countRows(t, server, "users", "email = ?", getMemberEmail(viewer)))
}

func TestASoleMembersDeletionKeepsClosedBatchesAndAuditEntries(t *testing.T) {
	f := newBatchFixture(t)
	batchID, _ := f.createClosedBatch()

	deleteAccount(f.Client).RequireStatus(http.StatusNoContent)

	assert.EqualValues(t, 1, countRows(t, f.Server, "batches", "id = ? AND status = 'closed'", batchID))
	assert.NotZero(t, countRows(t, f.Server, "audit_entries", "batch_id = ? AND user_email = ?", batchID, getMemberEmail(f.Client)))
}

func TestAUserWithoutOrganisationCanDeleteTheirAccount(t *testing.T) {
	server, email := apitest.Start(t), generateEmail()

	deleteAccount(createUserClient(t, server, email)).RequireStatus(http.StatusNoContent)

	assert.Zero(t, countRows(t, server, "users", "email = ?", email))
}

func TestMailToAdminsReachesNobodyElse(t *testing.T) {
	admin, editor := createTeam(t, api.RoleEditor)
	server := admin.Server
	outsider := server.CreateOrganisation()

	require.NoError(t, account.SendMailToAdmins(t.Context(), server.Store, server.Mailer, admin.OrgID, mail.Content{Subject: "Notice"}))

	for client, expectedCount := range map[*apitest.Client]int{admin: 1, editor: 0, outsider: 0} {
		assert.Len(t, server.Mailer.ListMessages(getMemberEmail(client)), expectedCount)
	}
}
