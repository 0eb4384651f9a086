package auth

import (
	"fmt"
	"time"

	"github.com/go-webauthn/webauthn/protocol"
	"github.com/go-webauthn/webauthn/webauthn"
)

const challengeLifetime = 5 * time.Minute

// PasskeyVerifier starts and verifies WebAuthn ceremonies. A response is a credential in JSON form.
type PasskeyVerifier interface {
	BeginRegistration(user webauthn.User, options ...webauthn.RegistrationOption) (*protocol.CredentialCreation, *webauthn.SessionData, error)
	BeginDiscoverableLogin(options ...webauthn.LoginOption) (*protocol.CredentialAssertion, *webauthn.SessionData, error)
	VerifyRegistration(user webauthn.User, session webauthn.SessionData, response []byte) (*webauthn.Credential, error)
	VerifyAssertion(findUser webauthn.DiscoverableUserHandler, session webauthn.SessionData, response []byte) (webauthn.User, *webauthn.Credential, error)
}

// RelyingParty names the domain that passkeys are bound to, and the clients that may use them.
type RelyingParty struct {
	ID string
	// Origins are web origins. An iOS app presents https://<ID>.
	Origins []string
	// AndroidOrigins have the form android:apk-key-hash:<hash of the signing certificate>.
	AndroidOrigins []string
}

type webAuthnVerifier struct {
	*webauthn.WebAuthn
}

// NewPasskeyVerifier returns a verifier that requires discoverable credentials and user verification.
func NewPasskeyVerifier(relyingParty RelyingParty) (PasskeyVerifier, error) {
	timeout := webauthn.TimeoutConfig{Enforce: true, Timeout: challengeLifetime, TimeoutUVD: challengeLifetime}
	library, err := webauthn.New(&webauthn.Config{
		RPID:            relyingParty.ID,
		RPDisplayName:   "Adret",
		RPOrigins:       relyingParty.Origins,
		RPOpaqueOrigins: relyingParty.AndroidOrigins,
		AuthenticatorSelection: protocol.AuthenticatorSelection{
			RequireResidentKey: protocol.ResidentKeyRequired(),
			ResidentKey:        protocol.ResidentKeyRequirementRequired,
			UserVerification:   protocol.VerificationRequired,
		},
		Timeouts: webauthn.TimeoutsConfig{Login: timeout, Registration: timeout},
	})
	if err != nil {
		return nil, fmt.Errorf("configure WebAuthn: %w", err)
	}
	return webAuthnVerifier{library}, nil
}

func (v webAuthnVerifier) VerifyRegistration(user webauthn.User, session webauthn.SessionData, response []byte) (*webauthn.Credential, error) {
	parsed, err := protocol.ParseCredentialCreationResponseBytes(response)
	if err != nil {
		return nil, err
	}
	return v.CreateCredential(user, session, parsed)
}

func (v webAuthnVerifier) VerifyAssertion(findUser webauthn.DiscoverableUserHandler, session webauthn.SessionData, response []byte) (webauthn.User, *webauthn.Credential, error) {
	parsed, err := protocol.ParseCredentialRequestResponseBytes(response)
	if err != nil {
		return nil, nil, err
	}
	return v.ValidatePasskeyLogin(findUser, session, parsed)
}
