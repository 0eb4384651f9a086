package main

import (
	"encoding/json"
	"net/netip"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"adret/server/api"
	"adret/server/internal/auth"
	"adret/server/internal/clock"
	"adret/server/internal/store"
	"adret/server/internal/testdatabase"
)

func TestMain(m *testing.M) {
	testdatabase.Main(m)
}

func createAccountFactory(t *testing.T) accountFactory {
	database := testdatabase.Open(t)
	verifier, err := newFixedPasskeyVerifier(database)
	require.NoError(t, err)
	return accountFactory{store: database, auth: &auth.Service{
		Store:           database,
		Clock:           clock.System{},
		PasskeyVerifier: verifier,
		Settings:        auth.Settings{Secret: []byte(fixedSecret), AccessTokenLifetime: time.Minute, AddressRequestLimit: 100},
	}}
}

func signInWithCredential(t *testing.T, accounts accountFactory, credential string) (api.AuthTokens, error) {
	require.NoError(t, accounts.createDemoOrganisation(t.Context()))
	challenge, err := accounts.auth.BeginPasskeyAssertion(t.Context(), netip.IPv6Loopback())
	require.NoError(t, err)
	return accounts.auth.SignInWithPasskey(t.Context(), api.PasskeyResponse{ChallengeID: challenge.ChallengeID, Credential: json.RawMessage(credential)})
}

func TestTheDemoOrganisationIsCreatedOnce(t *testing.T) {
	accounts := createAccountFactory(t)

	require.NoError(t, accounts.createDemoOrganisation(t.Context()))
	require.NoError(t, accounts.createDemoOrganisation(t.Context()))

	var logins []string
	require.NoError(t, accounts.store.AsOwner(t.Context()).Model(&store.Member{}).Order("email").Pluck("role || ' ' || email", &logins).Error)
	assert.Equal(t, []string{"admin admin@adret.test", "editor editor@adret.test", "viewer viewer@adret.test"}, logins)
}

func TestTheFixedAssertionSignsInTheDemoAdmin(t *testing.T) {
	accounts := createAccountFactory(t)

	tokens, err := signInWithCredential(t, accounts, `{"id": "adret-dev-passkey"}`)

	require.NoError(t, err)
	identity, err := accounts.auth.VerifyAccessToken(tokens.AccessToken)
	require.NoError(t, err)
	assert.Equal(t, demoAdminEmail, identity.Email)
}

func TestAnyOtherAssertionIsReallyVerified(t *testing.T) {
	_, err := signInWithCredential(t, createAccountFactory(t), `{"id": "another-passkey"}`)

	assert.ErrorContains(t, err, string(api.ErrorCodePasskeyInvalid))
}

func TestTheConsoleMailerPrintsTheCode(t *testing.T) {
	accounts := createAccountFactory(t)
	var output strings.Builder
	mailer := NewConsoleMailer(&output)
	accounts.auth.Mailer = mailer

	require.NoError(t, accounts.auth.SendCode(t.Context(), api.CodeRequest{Email: demoAdminEmail}, netip.IPv6Loopback()))

	lastMail, _ := mailer.FindLastMail(demoAdminEmail)
	require.Len(t, lastMail.Code, 6)
	assert.Contains(t, output.String(), "Mail to admin@adret.test: "+lastMail.Code)
}
