package httpapi_test

import (
	"crypto/sha256"
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"adret/server/api"
	"adret/server/internal/auth"
	"adret/server/internal/httpapi"
	"adret/server/internal/httpapi/apitest"
	"adret/server/internal/store"
	"adret/server/internal/testdatabase"
)

const refreshTokenLifetime = 90 * 24 * time.Hour

func getAccountWithToken(server *apitest.Server, accessToken string) *apitest.Response {
	return server.NewAnonymousClient().WithHeader("Authorization", "Bearer "+accessToken).Send(http.MethodGet, "/account", nil)
}

func rotateRefreshToken(server *apitest.Server, token string) string {
	return decodeTokens(postRefreshToken(server, token)).RefreshToken
}

func requireRevoked(server *apitest.Server, token string) {
	postRefreshToken(server, token).RequireError(http.StatusUnauthorized, api.ErrorCodeRefreshTokenInvalid)
}

func countRows(t *testing.T, server *apitest.Server, table string, conditions ...any) (rowCount int64) {
	t.Helper()
	query := server.Store.AsOwner(t.Context()).Table(table)
	if len(conditions) > 0 {
		query = query.Where(conditions[0], conditions[1:]...)
	}
	require.NoError(t, query.Count(&rowCount).Error)
	return rowCount
}

func TestAnAccessTokenLastsFifteenMinutes(t *testing.T) {
	server := apitest.Start(t)
	tokens := signInByCode(server, generateEmail())

	server.Clock.Advance(15*time.Minute - time.Second)
	getAccountWithToken(server, tokens.AccessToken).RequireStatus(http.StatusOK)
	server.Clock.Advance(time.Second)
	getAccountWithToken(server, tokens.AccessToken).RequireError(http.StatusUnauthorized, api.ErrorCodeTokenExpired)
}

func TestOnlyExpiringHS256TokensOfThisServerAreAccepted(t *testing.T) {
	server := apitest.Start(t)
	secret, userID := server.Auth.Settings.Secret, server.CreateOrganisation().UserID
	claims := jwt.MapClaims{"userId": userID, "exp": server.Clock.Now().Add(time.Minute).Unix()}
	signToken := func(method jwt.SigningMethod, claims jwt.MapClaims, key any) string {
		token, err := jwt.NewWithClaims(method, claims).SignedString(key)
		require.NoError(t, err)
		return token
	}
	getAccountWithToken(server, signToken(jwt.SigningMethodHS256, claims, secret)).RequireStatus(http.StatusOK)

	for name, token := range map[string]string{
		"unsigned":          signToken(jwt.SigningMethodNone, claims, jwt.UnsafeAllowNoneSignatureType),
		"another algorithm": signToken(jwt.SigningMethodHS512, claims, secret),
		"another secret":    signToken(jwt.SigningMethodHS256, claims, []byte("another secret")),
		"no expiry":         signToken(jwt.SigningMethodHS256, jwt.MapClaims{"userId": userID}, secret),
	} {
		assert.Equal(t, api.ErrorCodeUnauthenticated, apitest.Decode[api.Error](getAccountWithToken(server, token)).Code, name)
	}
}

func TestARefreshTokenIsStoredHashed(t *testing.T) {
	server := apitest.Start(t)

	hash := sha256.Sum256([]byte(signInByCode(server, generateEmail()).RefreshToken))

	assert.EqualValues(t, 1, countRows(t, server, "refresh_tokens", "token_hash = ?", hash[:]))
}

func TestARefreshCanBeRepeatedAfterALostResponse(t *testing.T) {
	server := apitest.Start(t)
	first := signInByCode(server, generateEmail()).RefreshToken
	rotateRefreshToken(server, first)

	second := rotateRefreshToken(server, first)

	assert.NotEqual(t, first, second)
	postRefreshToken(server, second).RequireStatus(http.StatusOK)
}

func TestParallelRefreshesAllSucceed(t *testing.T) {
	server := apitest.Start(t)
	token := signInByCode(server, generateEmail()).RefreshToken

	outcomes := countParallelOutcomes(8, func() *apitest.Response { return postRefreshToken(server, token) })

	assert.Equal(t, map[api.ErrorCode]int{"ok": 8}, outcomes)
}

func TestReuseAfterTheSuccessorRevokesTheFamily(t *testing.T) {
	server := apitest.Start(t)
	first := signInByCode(server, generateEmail()).RefreshToken
	third := rotateRefreshToken(server, rotateRefreshToken(server, first))

	requireRevoked(server, first)

	requireRevoked(server, third)
}

func TestUsingTwoSuccessorsOfOneTokenRevokesTheFamily(t *testing.T) {
	server := apitest.Start(t)
	first := signInByCode(server, generateEmail()).RefreshToken
	successor, sibling := rotateRefreshToken(server, first), rotateRefreshToken(server, first)
	latest := rotateRefreshToken(server, successor)

	requireRevoked(server, sibling)

	requireRevoked(server, latest)
}

func TestARefreshTokenExpiresAfterNinetyDays(t *testing.T) {
	server := apitest.Start(t)
	token := signInByCode(server, generateEmail()).RefreshToken

	server.Clock.Advance(refreshTokenLifetime - time.Second)
	rotateRefreshToken(server, token)
	server.Clock.Advance(time.Second)
	requireRevoked(server, token)
}

func TestSignOutRevokesOnlyThatDevice(t *testing.T) {
	server, email := apitest.Start(t), generateEmail()
	tablet, phone := signInByCode(server, email).RefreshToken, signInByCode(server, email).RefreshToken

	server.NewAnonymousClient().Send(http.MethodPost, "/auth/sign-out", api.RefreshTokenRequest{RefreshToken: tablet}).
		RequireStatus(http.StatusNoContent)

	requireRevoked(server, tablet)
	postRefreshToken(server, phone).RequireStatus(http.StatusOK)
}

func TestARefreshCarriesTheNewRole(t *testing.T) {
	server := apitest.Start(t)
	editor := server.CreateMember(server.CreateOrganisation().OrgID, api.RoleEditor)
	token := signInByCode(server, getMemberEmail(editor)).RefreshToken
	require.NoError(t, server.Store.AsOwner(t.Context()).Model(&store.Member{}).
		Where("user_id = ?", editor.UserID).Update("role", api.RoleViewer).Error)

	identity := readIdentity(t, server, decodeTokens(postRefreshToken(server, token)))

	assert.Equal(t, api.RoleViewer, identity.Role)
}

func TestASessionDoesNotFollowARemovedMemberToAnotherOrganisation(t *testing.T) {
	server := apitest.Start(t)
	editor := server.CreateMember(server.CreateOrganisation().OrgID, api.RoleEditor)
	token := signInByCode(server, getMemberEmail(editor)).RefreshToken
	require.NoError(t, server.Store.AsOwner(t.Context()).Delete(&store.Member{}, "user_id = ?", editor.UserID).Error)
	postRefreshToken(server, token).RequireError(http.StatusUnauthorized, api.ErrorCodeMembershipRevoked)

	editor.Send(http.MethodPost, "/organisations", organisationCreation).RequireStatus(http.StatusCreated)

	postRefreshToken(server, token).RequireError(http.StatusUnauthorized, api.ErrorCodeMembershipRevoked)
}

// startWithOwnDatabase is for tests of functions that act on every user.
func startWithOwnDatabase(t *testing.T) *apitest.Server {
	database := testdatabase.OpenURL(t, testdatabase.CreateMigrated(t))
	return apitest.Start(t, func(dependencies *httpapi.Dependencies) { dependencies.Store = database })
}

func TestPurgeDeletesOnlyExpiredRows(t *testing.T) {
	server := startWithOwnDatabase(t)
	tables := []string{"sign_in_codes", "passkey_challenges", "refresh_tokens", "sessions"}
	createRows := func() {
		signInByCode(server, generateEmail())
		receiveCode(server, generateEmail())
		server.NewAnonymousClient().Send(http.MethodPost, "/auth/passkey/assert/options", nil).RequireStatus(http.StatusOK)
	}
	createRows()
	server.Clock.Advance(refreshTokenLifetime)
	createRows()

	require.NoError(t, auth.PurgeExpired(t.Context(), server.Store, server.Clock.Now()))

	for _, table := range tables {
		assert.EqualValues(t, 1, countRows(t, server, table), table)
	}
	assert.Zero(t, countRows(t, server, "rate_limit_windows", "expires_at <= ?", server.Clock.Now()))
}

func TestRevokeAllSessionsSignsEveryoneOut(t *testing.T) {
	server := startWithOwnDatabase(t)
	token := signInByCode(server, generateEmail()).RefreshToken

	require.NoError(t, auth.RevokeAllSessions(t.Context(), server.Store))

	requireRevoked(server, token)
}
