package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"adret/server/api"
	"adret/server/internal/auth"
	"adret/server/internal/httpapi/apitest"
	"adret/server/internal/store"
)

func generateEmail() string {
	return uuid.NewString() + "@example.com"
}

// getMemberEmail returns the email that testdatabase gives to a member.
func getMemberEmail(client *apitest.Client) string {
	return client.UserID.String() + "@example.com"
}

func postCodeRequest(client *apitest.Client, email string) *apitest.Response {
	return client.Send(http.MethodPost, "/auth/code/request", api.CodeRequest{Email: email})
}

func postCode(server *apitest.Server, email, code string) *apitest.Response {
	return server.NewAnonymousClient().Send(http.MethodPost, "/auth/code/verify", api.CodeVerification{Email: email, Code: code})
}

func postRefreshToken(server *apitest.Server, token string) *apitest.Response {
	return server.NewAnonymousClient().Send(http.MethodPost, "/auth/refresh", api.RefreshTokenRequest{RefreshToken: token})
}

// receiveCode requests a code and reads it from the subject of the mail.
func receiveCode(server *apitest.Server, email string) string {
	postCodeRequest(server.NewAnonymousClient(), email).RequireStatus(http.StatusNoContent)
	messages := server.Mailer.ListMessages(email)
	return messages[len(messages)-1].Subject[:6]
}

func decodeTokens(response *apitest.Response) api.AuthTokens {
	return apitest.Decode[api.AuthTokens](response.RequireStatus(http.StatusOK))
}

func signInByCode(server *apitest.Server, email string) api.AuthTokens {
	return decodeTokens(postCode(server, email, receiveCode(server, email)))
}

func readIdentity(t *testing.T, server *apitest.Server, tokens api.AuthTokens) auth.Identity {
	t.Helper()
	identity, err := server.Auth.VerifyAccessToken(tokens.AccessToken)
	require.NoError(t, err)
	return identity
}

// createUserClient returns the client of a user who has no organisation.
func createUserClient(t *testing.T, server *apitest.Server, email string) *apitest.Client {
	t.Helper()
	user, err := server.Auth.FindOrCreateUser(t.Context(), email)
	require.NoError(t, err)
	return server.NewClient(store.Tenant{UserID: user.ID})
}
