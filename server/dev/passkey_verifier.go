package main

import (
	"context"
	"encoding/json"
	"fmt"
	"strings"

	"github.com/go-webauthn/webauthn/protocol"
	"github.com/go-webauthn/webauthn/webauthn"

	"adret/server/internal/auth"
	"adret/server/internal/store"
)

const (
	relyingPartyID = "localhost"
	// fixedCredentialID makes the credential {"id": "adret-dev-passkey"} sign in as the demo admin.
	fixedCredentialID = "adret-dev-passkey"
)

// fixedPasskeyVerifier accepts one fixed assertion. Every other credential goes through the real
// verifier, for http://localhost on any port.
type fixedPasskeyVerifier struct {
	auth.PasskeyVerifier
	store *store.Store
}

// credentialEnvelope is the part of a credential that selects how to verify it.
type credentialEnvelope struct {
	ID       string
	Response protocol.AuthenticatorResponse
}

func newFixedPasskeyVerifier(database *store.Store) (auth.PasskeyVerifier, error) {
	verifier, err := newLocalhostVerifier(credentialEnvelope{})
	return fixedPasskeyVerifier{PasskeyVerifier: verifier, store: database}, err
}

func (v fixedPasskeyVerifier) VerifyRegistration(user webauthn.User, session webauthn.SessionData, response []byte) (*webauthn.Credential, error) {
	verifier, err := newLocalhostVerifier(parseEnvelope(response))
	if err != nil {
		return nil, err
	}
	return verifier.VerifyRegistration(user, session, response)
}

func (v fixedPasskeyVerifier) VerifyAssertion(findUser webauthn.DiscoverableUserHandler, session webauthn.SessionData, response []byte) (webauthn.User, *webauthn.Credential, error) {
	envelope := parseEnvelope(response)
	if envelope.ID == fixedCredentialID {
		return v.findDemoAdmin(findUser)
	}
	verifier, err := newLocalhostVerifier(envelope)
	if err != nil {
		return nil, nil, err
	}
	return verifier.VerifyAssertion(findUser, session, response)
}

func (v fixedPasskeyVerifier) findDemoAdmin(findUser webauthn.DiscoverableUserHandler) (webauthn.User, *webauthn.Credential, error) {
	var admin store.User
	if err := v.store.AsOwner(context.Background()).Take(&admin, "email = ?", demoAdminEmail).Error; err != nil {
		return nil, nil, fmt.Errorf("find the demo admin: %w", err)
	}
	credential := &webauthn.Credential{ID: []byte(fixedCredentialID)}
	user, err := findUser(credential.ID, admin.ID[:])
	return user, credential, err
}

// parseEnvelope ignores a malformed response, which the real verifier then refuses.
func parseEnvelope(response []byte) credentialEnvelope {
	var envelope credentialEnvelope
	_ = json.Unmarshal(response, &envelope)
	return envelope
}

// newLocalhostVerifier returns the real verifier, which also accepts the envelope's localhost port.
func newLocalhostVerifier(envelope credentialEnvelope) (auth.PasskeyVerifier, error) {
	origin := "http://" + relyingPartyID
	var clientData protocol.CollectedClientData
	if json.Unmarshal(envelope.Response.ClientDataJSON, &clientData) == nil && strings.HasPrefix(clientData.Origin, origin+":") {
		origin = clientData.Origin
	}
	return auth.NewPasskeyVerifier(auth.RelyingParty{ID: relyingPartyID, Origins: []string{origin}})
}
