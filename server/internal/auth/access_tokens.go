package auth

import (
	"errors"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"adret/server/api"
)

// Identity is what an access token says of its user. OrgID and Role are zero without an
// organisation. Role is a hint for the app: the server reads the member row instead.
type Identity struct {
	UserID uuid.UUID `json:"userId"`
	Email  string    `json:"email"`
	OrgID  uuid.UUID `json:"orgId,omitzero"`
	Role   api.Role  `json:"role,omitempty"`
	// ExpiresAt is set by VerifyAccessToken.
	ExpiresAt time.Time `json:"-"`
}

type accessTokenClaims struct {
	Identity
	jwt.RegisteredClaims
}

// SignAccessToken returns a JWT for identity.
func (s *Service) SignAccessToken(identity Identity) (string, error) {
	now := s.Clock.Now()
	return jwt.NewWithClaims(jwt.SigningMethodHS256, accessTokenClaims{
		Identity: identity,
		RegisteredClaims: jwt.RegisteredClaims{
			IssuedAt:  jwt.NewNumericDate(now),
			ExpiresAt: jwt.NewNumericDate(now.Add(s.Settings.AccessTokenLifetime)),
		},
	}).SignedString(s.Settings.Secret)
}

// VerifyAccessToken returns the identity in token, or a token_expired or unauthenticated error.
func (s *Service) VerifyAccessToken(token string) (Identity, error) {
	var claims accessTokenClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.Settings.Secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.Clock.Now))
	if errors.Is(err, jwt.ErrTokenExpired) {
		return Identity{}, newUnauthorizedError(api.ErrorCodeTokenExpired, "the access token has expired")
	}
	if err != nil {
		return Identity{}, newUnauthorizedError(api.ErrorCodeUnauthenticated, "the access token is missing or invalid")
	}
	claims.Identity.ExpiresAt = claims.RegisteredClaims.ExpiresAt.Time
	return claims.Identity, nil
}
