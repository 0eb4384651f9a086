package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/go-webauthn/webauthn/protocol"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"adret/server/api"
	"adret/server/internal/auth"
	"adret/server/internal/httpapi"
	"adret/server/internal/httpapi/apitest"
)

// androidOrigin is the origin of an app signed with the all-zero fingerprint of startWithApps.
var androidOrigin = "android:apk-key-hash:" + strings.Repeat("A", 43)

func startWithApps(t *testing.T) *apitest.Server {
	return apitest.Start(t, func(dependencies *httpapi.Dependencies) {
		dependencies.AssociatedApps = auth.AssociatedApps{
			AppleAppIDs:         []string{"ABCDE12345.fr.adret.app"},
			AndroidPackageName:  "fr.adret.app",
			AndroidCertificates: []auth.CertificateFingerprint{{}},
		}
	})
}

func beginRegistration(client *apitest.Client) passkeyOptions {
	return apitest.Decode[passkeyOptions](client.Send(http.MethodPost, "/auth/passkey/register/options", nil).RequireStatus(http.StatusOK))
}

func beginAssertion(server *apitest.Server) passkeyOptions {
	response := server.NewAnonymousClient().Send(http.MethodPost, "/auth/passkey/assert/options", nil)
	return apitest.Decode[passkeyOptions](response.RequireStatus(http.StatusOK))
}

func postRegistration(client *apitest.Client, response api.PasskeyResponse) *apitest.Response {
	return client.Send(http.MethodPost, "/auth/passkey/register", response)
}

func postAssertion(server *apitest.Server, response api.PasskeyResponse) *apitest.Response {
	return server.NewAnonymousClient().Send(http.MethodPost, "/auth/passkey/assert", response)
}

func requireAssertionRefused(server *apitest.Server, response api.PasskeyResponse) {
	postAssertion(server, response).RequireError(http.StatusUnauthorized, api.ErrorCodePasskeyInvalid)
}

func registerPasskey(t *testing.T, client *apitest.Client) *softwareAuthenticator {
	authenticator := newSoftwareAuthenticator(t)
	postRegistration(client, authenticator.createCredential(beginRegistration(client))).RequireStatus(http.StatusCreated)
	return authenticator
}

func getAccount(client *apitest.Client) api.Account {
	return apitest.Decode[api.Account](client.Send(http.MethodGet, "/account", nil).RequireStatus(http.StatusOK))
}

func TestAPasskeySignsItsOwnerIn(t *testing.T) {
	server := apitest.Start(t)
	admin := server.CreateOrganisation()
	authenticator := registerPasskey(t, admin)

	tokens := decodeTokens(postAssertion(server, authenticator.getAssertion(beginAssertion(server))))

	identity := readIdentity(t, server, tokens)
	assert.Equal(t, []any{admin.UserID, admin.OrgID}, []any{identity.UserID, identity.OrgID})
}

func TestAPasskeyIsListedWithItsLastUse(t *testing.T) {
	server := apitest.Start(t)
	admin := server.CreateOrganisation()
	authenticator := registerPasskey(t, admin)
	require.Nil(t, getAccount(admin).Passkeys[0].LastUsedAt)
	server.Clock.Advance(time.Hour)

	postAssertion(server, authenticator.getAssertion(beginAssertion(server))).RequireStatus(http.StatusOK)

	passkey := getAccount(admin).Passkeys[0]
	assert.WithinDuration(t, server.Clock.Now(), *passkey.LastUsedAt, 0)
	assert.True(t, passkey.IsSynced)
}

func TestTheAndroidAppsOriginIsAccepted(t *testing.T) {
	server := startWithApps(t)
	authenticator := registerPasskey(t, server.CreateOrganisation())
	authenticator.origin = androidOrigin

	postAssertion(server, authenticator.getAssertion(beginAssertion(server))).RequireStatus(http.StatusOK)
}

func TestAReplayedAssertionIsRefused(t *testing.T) {
	server := apitest.Start(t)
	assertion := registerPasskey(t, server.CreateOrganisation()).getAssertion(beginAssertion(server))
	postAssertion(server, assertion).RequireStatus(http.StatusOK)

	requireAssertionRefused(server, assertion)
}

func TestAnAssertionDoesNotAnswerAnotherChallenge(t *testing.T) {
	server := apitest.Start(t)
	assertion := registerPasskey(t, server.CreateOrganisation()).getAssertion(beginAssertion(server))

	assertion.ChallengeID = beginAssertion(server).ChallengeID

	requireAssertionRefused(server, assertion)
}

func TestAChallengeExpiresAfterFiveMinutes(t *testing.T) {
	server := apitest.Start(t)
	assertion := registerPasskey(t, server.CreateOrganisation()).getAssertion(beginAssertion(server))

	server.Clock.Advance(5 * time.Minute)

	requireAssertionRefused(server, assertion)
}

func TestAFaultyAssertionIsRefused(t *testing.T) {
	server := startWithApps(t)
	otherUserID := server.CreateOrganisation().UserID
	for name, introduceFault := range map[string]func(*softwareAuthenticator){
		"wrong origin":         func(a *softwareAuthenticator) { a.origin = "https://other.example" },
		"wrong Android origin": func(a *softwareAuthenticator) { a.origin = strings.Replace(androidOrigin, "AA", "BB", 1) },
		"wrong relying party":  func(a *softwareAuthenticator) { a.relyingPartyID = "other.example" },
		"wrong key":            func(a *softwareAuthenticator) { a.key = newSoftwareAuthenticator(t).key },
		"wrong user":           func(a *softwareAuthenticator) { a.userHandle = otherUserID[:] },
		"user not verified":    func(a *softwareAuthenticator) { a.flags &^= protocol.FlagUserVerified },
	} {
		authenticator := registerPasskey(t, server.CreateOrganisation())
		introduceFault(authenticator)

		response := postAssertion(server, authenticator.getAssertion(beginAssertion(server)))

		assert.Equal(t, api.ErrorCodePasskeyInvalid, apitest.Decode[api.Error](response).Code, name)
	}
}

func TestASignatureCounterThatGoesBackIsRefused(t *testing.T) {
	server := apitest.Start(t)
	authenticator := registerPasskey(t, server.CreateOrganisation())
	authenticator.signCount = 5
	postAssertion(server, authenticator.getAssertion(beginAssertion(server))).RequireStatus(http.StatusOK)

	authenticator.signCount = 4

	requireAssertionRefused(server, authenticator.getAssertion(beginAssertion(server)))
}

func TestARegistrationFromAWrongOriginIsRefused(t *testing.T) {
	admin, authenticator := apitest.Start(t).CreateOrganisation(), newSoftwareAuthenticator(t)
	authenticator.origin = "https://other.example"

	response := postRegistration(admin, authenticator.createCredential(beginRegistration(admin)))

	response.RequireError(http.StatusUnprocessableEntity, api.ErrorCodePasskeyInvalid)
}

func TestARegistrationChallengeWorksOnce(t *testing.T) {
	admin := apitest.Start(t).CreateOrganisation()
	options := beginRegistration(admin)
	postRegistration(admin, newSoftwareAuthenticator(t).createCredential(options)).RequireStatus(http.StatusCreated)

	response := postRegistration(admin, newSoftwareAuthenticator(t).createCredential(options))

	response.RequireError(http.StatusUnprocessableEntity, api.ErrorCodePasskeyInvalid)
}

func TestARegistrationChallengeBelongsToOneUser(t *testing.T) {
	server := apitest.Start(t)
	credential := newSoftwareAuthenticator(t).createCredential(beginRegistration(server.CreateOrganisation()))

	response := postRegistration(server.CreateOrganisation(), credential)

	response.RequireError(http.StatusUnprocessableEntity, api.ErrorCodePasskeyInvalid)
}

func TestRegistrationOptionsExcludeTheExistingPasskey(t *testing.T) {
	admin := apitest.Start(t).CreateOrganisation()
	authenticator := registerPasskey(t, admin)

	exclusions := beginRegistration(admin).PublicKey.ExcludeCredentials

	require.Len(t, exclusions, 1)
	assert.Equal(t, authenticator.credentialID, exclusions[0].ID)
}

func TestAnAccountHasAtMostTwentyPasskeys(t *testing.T) {
	admin := apitest.Start(t).CreateOrganisation()
	for range 20 {
		registerPasskey(t, admin)
	}

	response := admin.Send(http.MethodPost, "/auth/passkey/register/options", nil)

	response.RequireError(http.StatusUnprocessableEntity, api.ErrorCodeLimitExceeded)
}

func TestARemovedPasskeyNoLongerSignsIn(t *testing.T) {
	server := apitest.Start(t)
	admin := server.CreateOrganisation()
	authenticator := registerPasskey(t, admin)

	admin.Send(http.MethodDelete, "/account/passkeys/"+getAccount(admin).Passkeys[0].ID.String(), nil).RequireStatus(http.StatusNoContent)

	requireAssertionRefused(server, authenticator.getAssertion(beginAssertion(server)))
}

func TestAnAdminCannotRemoveAColleaguesPasskey(t *testing.T) {
	server := apitest.Start(t)
	admin := server.CreateOrganisation()
	editor := server.CreateMember(admin.OrgID, api.RoleEditor)
	registerPasskey(t, editor)

	response := admin.Send(http.MethodDelete, "/account/passkeys/"+getAccount(editor).Passkeys[0].ID.String(), nil)

	response.RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestTheAppleAssociationFileNamesTheApp(t *testing.T) {
	response := startWithApps(t).NewAnonymousClient().Send(http.MethodGet, "/.well-known/apple-app-site-association", nil)

	assert.JSONEq(t, `{"webcredentials": {"apps": ["ABCDE12345.fr.adret.app"]}}`, string(response.Body))
}

func TestAssetLinksNameTheAppAndItsCertificate(t *testing.T) {
	response := startWithApps(t).NewAnonymousClient().Send(http.MethodGet, "/.well-known/assetlinks.json", nil)

	assert.JSONEq(t, `[{
		"relation": ["delegate_permission/common.handle_all_urls", "delegate_permission/common.get_login_creds"],
		"target": {"namespace": "android_app", "package_name": "fr.adret.app", "sha256_cert_fingerprints": ["`+strings.Repeat("00:", 31)+`00"]}
	}]`, string(response.Body))
}
