package httpapi_test

import (
	"errors"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"adret/server/api"
	"adret/server/internal/account"
	"adret/server/internal/httpapi/apitest"
	"adret/server/internal/store"
	"adret/server/internal/testdatabase"
)

const invitationLifetime = 14 * 24 * time.Hour

func postInvitation(admin *apitest.Client, email string) *apitest.Response {
	return admin.Send(http.MethodPost, "/invitations", map[string]any{"email": email, "role": api.RoleEditor})
}

// inviteUser waits until the mail is sent, and returns the invitation's id.
func inviteUser(t *testing.T, admin *apitest.Client, email string) uuid.UUID {
	invitationID := apitest.Decode[api.Invitation](postInvitation(admin, email).RequireStatus(http.StatusCreated)).ID
	waitUntilSent(t, admin.Server, *invitationID)
	return *invitationID
}

func waitUntilSent(t *testing.T, server *apitest.Server, invitationID uuid.UUID) {
	require.Eventually(t, func() bool {
		return countRows(t, server, "invitations", "id = ? AND sent_at IS NOT NULL", invitationID) == 1
	}, 15*time.Second, 5*time.Millisecond)
}

// insertUnsentInvitation skips the sync rules, which would send the mail.
func insertUnsentInvitation(t *testing.T, admin *apitest.Client) *store.Invitation {
	invitation := &store.Invitation{
		Email: generateEmail(), Role: api.RoleViewer, InvitedBy: admin.UserID, ExpiresAt: admin.Server.Clock.Now().Add(invitationLifetime),
	}
	testdatabase.Insert(t, admin.Server.Store, admin.Tenant, invitation)
	return invitation
}

func newInvitationSender(server *apitest.Server) account.InvitationSender {
	return account.InvitationSender{Store: server.Store, Clock: server.Clock, Mailer: server.Mailer}
}

func acceptInvitation(client *apitest.Client, invitationID uuid.UUID) *apitest.Response {
	return client.Send(http.MethodPost, "/account/invitations/"+invitationID.String()+"/accept", nil)
}

func requireInvitationRefused(client *apitest.Client, invitationID uuid.UUID) {
	acceptInvitation(client, invitationID).RequireError(http.StatusNotFound, api.ErrorCodeInvitationExpired)
}

func TestAnInvitationIsMailedInBothLanguages(t *testing.T) {
	server, email := apitest.Start(t), generateEmail()
	admin := server.CreateOrganisation()

	inviteUser(t, admin, strings.ToUpper(email))

	messages := server.Mailer.ListMessages(email)
	require.Len(t, messages, 1)
	assert.Contains(t, messages[0].Text, getMemberEmail(admin)+" vous invite à rejoindre Soleil du Rhône")
	assert.Contains(t, messages[0].Text, "invites you to join Soleil du Rhône on Adret as an editor")
}

func TestSigningInShowsAnInvitationWithoutAcceptingIt(t *testing.T) {
	server, email := apitest.Start(t), generateEmail()
	admin := server.CreateOrganisation()
	inviteUser(t, admin, email)

	identity := readIdentity(t, server, signInByCode(server, email))

	assert.Zero(t, identity.OrgID)
	received := getAccount(createUserClient(t, server, email)).Invitations
	require.Len(t, received, 1)
	assert.Equal(t, []any{"Soleil du Rhône", getMemberEmail(admin)}, []any{received[0].OrganisationName, received[0].InvitedByEmail})
}

func TestAcceptingGivesTheInvitedRole(t *testing.T) {
	server, email := apitest.Start(t), generateEmail()
	admin := server.CreateOrganisation()
	invitationID, tokens := inviteUser(t, admin, email), signInByCode(server, email)

	acceptInvitation(createUserClient(t, server, email), invitationID).RequireStatus(http.StatusOK)

	identity := readIdentity(t, server, decodeTokens(postRefreshToken(server, tokens.RefreshToken)))
	assert.Equal(t, []any{admin.OrgID, api.RoleEditor}, []any{identity.OrgID, identity.Role})
}

func TestAnInvitationWorksOnce(t *testing.T) {
	server, email := apitest.Start(t), generateEmail()
	admin, invitee := server.CreateOrganisation(), createUserClient(t, server, email)
	invitationID := inviteUser(t, admin, email)
	acceptInvitation(invitee, invitationID).RequireStatus(http.StatusOK)
	removeMember(t, admin, invitee).RequireStatus(http.StatusNoContent)

	requireInvitationRefused(invitee, invitationID)
}

func TestAnInvitationIsBoundToItsEmail(t *testing.T) {
	server := apitest.Start(t)
	invitationID := inviteUser(t, server.CreateOrganisation(), generateEmail())

	requireInvitationRefused(createUserClient(t, server, generateEmail()), invitationID)
}

func TestAnInvitationExpiresAfterFourteenDays(t *testing.T) {
	server, email := apitest.Start(t), generateEmail()
	invitationID, invitee := inviteUser(t, server.CreateOrganisation(), email), createUserClient(t, server, email)
	server.Clock.Advance(invitationLifetime - time.Second)
	require.Len(t, getAccount(invitee).Invitations, 1)

	server.Clock.Advance(time.Second)

	assert.Empty(t, getAccount(invitee).Invitations)
	requireInvitationRefused(invitee, invitationID)
}

func TestResendingMailsAndRenewsAnExpiredInvitation(t *testing.T) {
	server, email := apitest.Start(t), generateEmail()
	admin := server.CreateOrganisation()
	invitationID := inviteUser(t, admin, email)
	server.Clock.Advance(invitationLifetime)

	admin.Send(http.MethodPatch, "/invitations/"+invitationID.String(), map[string]any{"resend": true}).RequireStatus(http.StatusOK)

	waitUntilSent(t, server, invitationID)
	assert.Len(t, server.Mailer.ListMessages(email), 2)
	acceptInvitation(createUserClient(t, server, email), invitationID).RequireStatus(http.StatusOK)
}

func TestACancelledInvitationIsRefused(t *testing.T) {
	server, email := apitest.Start(t), generateEmail()
	admin := server.CreateOrganisation()
	invitationID := inviteUser(t, admin, email)

	admin.Send(http.MethodDelete, "/invitations/"+invitationID.String(), nil).RequireStatus(http.StatusNoContent)

	requireInvitationRefused(createUserClient(t, server, email), invitationID)
}

func TestAnInvitationEndsWhenItsAuthorStopsBeingAnAdmin(t *testing.T) {
	for name, stepDown := range map[string]func(t *testing.T, admin, author *apitest.Client){
		"demotion": func(t *testing.T, admin, author *apitest.Client) { changeRole(t, admin, author, api.RoleEditor) },
		"removal":  func(t *testing.T, admin, author *apitest.Client) { removeMember(t, admin, author) },
		"deletion": func(_ *testing.T, _, author *apitest.Client) { deleteAccount(author) },
	} {
		t.Run(name, func(t *testing.T) {
			server, email := apitest.Start(t), generateEmail()
			admin := server.CreateOrganisation()
			author := server.CreateMember(admin.OrgID, api.RoleAdmin)
			invitationID := inviteUser(t, author, email)

			stepDown(t, admin, author)

			requireInvitationRefused(createUserClient(t, server, email), invitationID)
			assert.Zero(t, countRows(t, server, "invitations", "id = ?", invitationID))
		})
	}
}

func TestAMemberOfAnotherOrganisationCanBeInvitedButCannotAccept(t *testing.T) {
	server := apitest.Start(t)
	outsider := server.CreateOrganisation()

	invitationID := inviteUser(t, server.CreateOrganisation(), getMemberEmail(outsider))

	acceptInvitation(outsider, invitationID).RequireError(http.StatusConflict, api.ErrorCodeAlreadyMember)
}

func TestAMemberOrAnInvitedPersonCannotBeInvitedAgain(t *testing.T) {
	admin, email := apitest.Start(t).CreateOrganisation(), generateEmail()
	inviteUser(t, admin, email)

	postInvitation(admin, strings.ToUpper(email)).RequireError(http.StatusConflict, api.ErrorCodeAlreadyInvited)
	postInvitation(admin, getMemberEmail(admin)).RequireError(http.StatusConflict, api.ErrorCodeAlreadyMember)
}

func TestAnOrganisationHasAtMostAHundredInvitations(t *testing.T) {
	admin := apitest.Start(t).CreateOrganisation()
	for range 99 {
		insertUnsentInvitation(t, admin)
	}
	inviteUser(t, admin, generateEmail())

	postInvitation(admin, generateEmail()).RequireError(http.StatusUnprocessableEntity, api.ErrorCodeLimitExceeded)
}

func TestAFailedInvitationMailIsSentByALaterRun(t *testing.T) {
	server := startWithOwnDatabase(t)
	invitation, sender := insertUnsentInvitation(t, server.CreateOrganisation()), newInvitationSender(server)
	server.Mailer.SetSendError(errors.New("relay is down"))
	require.ErrorContains(t, sender.SendAllUnsent(t.Context()), "relay is down")
	server.Mailer.SetSendError(nil)
	server.Clock.Advance(time.Minute)

	require.NoError(t, sender.SendAllUnsent(t.Context()))

	assert.Len(t, server.Mailer.ListMessages(invitation.Email), 1)
}

func TestParallelSendersMailAnInvitationOnce(t *testing.T) {
	server := apitest.Start(t)
	invitation := insertUnsentInvitation(t, server.CreateOrganisation())

	var group sync.WaitGroup
	for range 8 {
		group.Go(func() {
			assert.NoError(t, newInvitationSender(server).SendIfUnsent(t.Context(), invitation.OrgID, invitation.ID))
		})
	}
	group.Wait()

	assert.Len(t, server.Mailer.ListMessages(invitation.Email), 1)
}

func TestAnOrganisationSendsFiftyInvitationMailsAnHour(t *testing.T) {
	server := startWithOwnDatabase(t)
	admin := server.CreateOrganisation()
	for range 51 {
		insertUnsentInvitation(t, admin)
	}

	require.NoError(t, newInvitationSender(server).SendAllUnsent(t.Context()))

	assert.EqualValues(t, 1, countRows(t, server, "invitations", "sent_at IS NULL"))
}
