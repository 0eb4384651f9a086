package httpapi_test

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/sha256"
	"encoding/binary"
	"encoding/json"
	"slices"
	"testing"

	"github.com/go-webauthn/webauthn/protocol"
	"github.com/go-webauthn/webauthn/protocol/webauthncbor"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"adret/server/api"
	"adret/server/internal/httpapi/apitest"
)

// passkeyOptions is the part of a PasskeyChallenge that an authenticator reads.
type passkeyOptions struct {
	ChallengeID uuid.UUID
	PublicKey   struct {
		Challenge          string
		User               struct{ ID protocol.URLEncodedBase64 }
		ExcludeCredentials []struct{ ID protocol.URLEncodedBase64 }
	}
}

// softwareAuthenticator holds one ES256 passkey. A test changes a field to make it misbehave.
type softwareAuthenticator struct {
	t              *testing.T
	key            *ecdsa.PrivateKey
	credentialID   protocol.URLEncodedBase64
	userHandle     protocol.URLEncodedBase64
	origin         string
	relyingPartyID string
	flags          protocol.AuthenticatorFlags
	signCount      uint32
}

func newSoftwareAuthenticator(t *testing.T) *softwareAuthenticator {
	key, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(t, err)
	return &softwareAuthenticator{
		t:              t,
		key:            key,
		credentialID:   []byte(rand.Text()),
		origin:         "https://" + apitest.PasskeyDomain,
		relyingPartyID: apitest.PasskeyDomain,
		flags:          protocol.FlagUserPresent | protocol.FlagUserVerified | protocol.FlagBackupEligible | protocol.FlagBackupState,
	}
}

func (a *softwareAuthenticator) createCredential(options passkeyOptions) api.PasskeyResponse {
	a.userHandle = options.PublicKey.User.ID
	point, err := a.key.PublicKey.Bytes()
	require.NoError(a.t, err)
	// A COSE key (RFC 9053): type EC2, algorithm ES256, curve P-256, then x and y.
	publicKey := a.encodeCBOR(map[int]any{1: 2, 3: -7, -1: 1, -2: point[1:33], -3: point[33:]})
	authenticatorData := slices.Concat(
		a.encodeAuthenticatorData(a.flags|protocol.FlagAttestedCredentialData),
		uuid.Nil[:], // The AAGUID.
		binary.BigEndian.AppendUint16(nil, uint16(len(a.credentialID))), a.credentialID, publicKey)
	return a.createResponse(options, map[string]protocol.URLEncodedBase64{
		"clientDataJSON":    a.encodeClientData(protocol.CreateCeremony, options),
		"attestationObject": a.encodeCBOR(map[string]any{"fmt": "none", "attStmt": map[string]any{}, "authData": authenticatorData}),
	})
}

func (a *softwareAuthenticator) getAssertion(options passkeyOptions) api.PasskeyResponse {
	authenticatorData, clientData := a.encodeAuthenticatorData(a.flags), a.encodeClientData(protocol.AssertCeremony, options)
	clientDataHash := sha256.Sum256(clientData)
	digest := sha256.Sum256(slices.Concat(authenticatorData, clientDataHash[:]))
	signature, err := ecdsa.SignASN1(rand.Reader, a.key, digest[:])
	require.NoError(a.t, err)
	return a.createResponse(options, map[string]protocol.URLEncodedBase64{
		"clientDataJSON": clientData, "authenticatorData": authenticatorData, "signature": signature, "userHandle": a.userHandle,
	})
}

func (a *softwareAuthenticator) encodeAuthenticatorData(flags protocol.AuthenticatorFlags) []byte {
	relyingPartyHash := sha256.Sum256([]byte(a.relyingPartyID))
	return binary.BigEndian.AppendUint32(append(relyingPartyHash[:], byte(flags)), a.signCount)
}

func (a *softwareAuthenticator) encodeClientData(ceremony protocol.CeremonyType, options passkeyOptions) []byte {
	return a.encodeJSON(map[string]any{"type": ceremony, "challenge": options.PublicKey.Challenge, "origin": a.origin})
}

func (a *softwareAuthenticator) createResponse(options passkeyOptions, response map[string]protocol.URLEncodedBase64) api.PasskeyResponse {
	credential := map[string]any{"id": a.credentialID, "rawId": a.credentialID, "type": "public-key", "response": response}
	return api.PasskeyResponse{ChallengeID: options.ChallengeID, Credential: a.encodeJSON(credential)}
}

func (a *softwareAuthenticator) encodeJSON(value any) []byte {
	encoded, err := json.Marshal(value)
	require.NoError(a.t, err)
	return encoded
}

func (a *softwareAuthenticator) encodeCBOR(value any) []byte {
	encoded, err := webauthncbor.Marshal(value)
	require.NoError(a.t, err)
	return encoded
}
