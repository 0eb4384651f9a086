package auth

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/netip"
	"time"

	"github.com/go-webauthn/webauthn/webauthn"
	"github.com/google/uuid"

	"adret/server/api"
	"adret/server/internal/apperror"
	"adret/server/internal/store"
)

const maxPasskeyCount = 20

type passkeyChallenge struct {
	ID          uuid.UUID
	SessionData webauthn.SessionData `gorm:"serializer:json"`
	ExpiresAt   time.Time
}

// BeginPasskeyRegistration returns the options for creating a passkey.
func (s *Service) BeginPasskeyRegistration(ctx context.Context, userID uuid.UUID, address netip.Addr) (api.PasskeyChallenge, error) {
	if err := s.countAddressRequest(ctx, "passkey_registrations", address); err != nil {
		return api.PasskeyChallenge{}, err
	}
	owner, err := s.loadPasskeyOwner(ctx, userID)
	if err != nil {
		return api.PasskeyChallenge{}, err
	}
	if len(owner.credentials) >= maxPasskeyCount {
		return api.PasskeyChallenge{}, apperror.LimitExceeded("an account has at most %d passkeys", maxPasskeyCount)
	}
	exclusions := webauthn.WithExclusions(webauthn.Credentials(owner.credentials).CredentialDescriptors())
	creation, sessionData, err := s.PasskeyVerifier.BeginRegistration(owner, exclusions)
	if err != nil {
		return api.PasskeyChallenge{}, fmt.Errorf("begin the passkey registration: %w", err)
	}
	return s.createChallenge(ctx, *sessionData, creation.Response)
}

// RegisterPasskey verifies the response to a registration challenge and stores the passkey.
func (s *Service) RegisterPasskey(ctx context.Context, userID uuid.UUID, response api.PasskeyResponse) (api.Passkey, error) {
	// A 401 would tell the app that its access token is invalid.
	refusal := apperror.New(http.StatusUnprocessableEntity, api.ErrorCodePasskeyInvalid, "the challenge or the credential is invalid")
	owner, err := s.loadPasskeyOwner(ctx, userID)
	if err != nil {
		return api.Passkey{}, err
	}
	sessionData, err := s.consumeChallenge(ctx, response.ChallengeID, refusal)
	if err != nil {
		return api.Passkey{}, err
	}
	credential, err := s.PasskeyVerifier.VerifyRegistration(owner, sessionData, response.Credential)
	if err != nil {
		return api.Passkey{}, refusal.WithCause(err)
	}
	row := passkey{ID: uuid.New(), UserID: userID, CredentialID: credential.ID, Credential: *credential, CreatedAt: s.Clock.Now()}
	return row.toResponse(), s.Store.AsOwner(ctx).Create(&row).Error
}

// BeginPasskeyAssertion returns the options for signing in. They name no user and no credential.
func (s *Service) BeginPasskeyAssertion(ctx context.Context, address netip.Addr) (api.PasskeyChallenge, error) {
	if err := s.countAddressRequest(ctx, "passkey_assertions", address); err != nil {
		return api.PasskeyChallenge{}, err
	}
	assertion, sessionData, err := s.PasskeyVerifier.BeginDiscoverableLogin()
	if err != nil {
		return api.PasskeyChallenge{}, fmt.Errorf("begin the passkey assertion: %w", err)
	}
	return s.createChallenge(ctx, *sessionData, assertion.Response)
}

// SignInWithPasskey verifies the response to an assertion challenge and starts a session.
func (s *Service) SignInWithPasskey(ctx context.Context, response api.PasskeyResponse) (api.AuthTokens, error) {
	refusal := newUnauthorizedError(api.ErrorCodePasskeyInvalid, "the challenge or the assertion is invalid")
	sessionData, err := s.consumeChallenge(ctx, response.ChallengeID, refusal)
	if err != nil {
		return api.AuthTokens{}, err
	}
	var lookupError error
	findOwner := func(_, userHandle []byte) (owner webauthn.User, err error) {
		userID, err := uuid.FromBytes(userHandle)
		if err != nil {
			return nil, err
		}
		owner, lookupError = s.loadPasskeyOwner(ctx, userID)
		return owner, lookupError
	}
	owner, credential, err := s.PasskeyVerifier.VerifyAssertion(findOwner, sessionData, response.Credential)
	if _, isRefusal := errors.AsType[*apperror.Error](lookupError); lookupError != nil && !isRefusal {
		return api.AuthTokens{}, store.TranslateError(lookupError)
	}
	// A signature counter that went backwards means that the private key was copied.
	if err != nil || credential.Authenticator.CloneWarning {
		return api.AuthTokens{}, refusal.WithCause(err)
	}
	err = s.Store.AsOwner(ctx).Where("credential_id = ?", credential.ID).
		Updates(&passkey{Credential: *credential, LastUsedAt: new(s.Clock.Now())}).Error
	if err != nil {
		return api.AuthTokens{}, fmt.Errorf("update the passkey: %w", err)
	}
	return s.StartSession(ctx, uuid.UUID(owner.WebAuthnID()))
}

func (s *Service) createChallenge(ctx context.Context, sessionData webauthn.SessionData, options any) (api.PasskeyChallenge, error) {
	challenge := passkeyChallenge{ID: uuid.New(), SessionData: sessionData, ExpiresAt: s.Clock.Now().Add(challengeLifetime)}
	if err := s.Store.AsOwner(ctx).Create(&challenge).Error; err != nil {
		return api.PasskeyChallenge{}, fmt.Errorf("store the challenge: %w", err)
	}
	return api.PasskeyChallenge{ChallengeID: challenge.ID, PublicKey: options}, nil
}

// consumeChallenge deletes a challenge and returns its data, or refusal if it is used or expired.
func (s *Service) consumeChallenge(ctx context.Context, challengeID uuid.UUID, refusal error) (webauthn.SessionData, error) {
	var challenge passkeyChallenge
	result := s.Store.AsOwner(ctx).Raw("DELETE FROM passkey_challenges WHERE id = ? AND expires_at > ? RETURNING *",
		challengeID, s.Clock.Now()).Scan(&challenge)
	if result.Error == nil && result.RowsAffected == 0 {
		return challenge.SessionData, refusal
	}
	return challenge.SessionData, result.Error
}
