package auth

import (
	"bytes"
	"context"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"adret/server/api"
)

// refreshTokenLifetime is how long a device can stay offline without signing in again.
const refreshTokenLifetime = 90 * 24 * time.Hour

// session is a family of refresh tokens.
type session struct {
	ID     uuid.UUID
	UserID uuid.UUID
	// OrgID is nil until the user has an organisation, and never changes afterwards.
	OrgID             *uuid.UUID
	LastUsedTokenHash []byte
}

type refreshToken struct {
	TokenHash       []byte
	SessionID       uuid.UUID
	ParentTokenHash []byte
	ExpiresAt       time.Time
}

// StartSession returns the first tokens of a user who has just been authenticated.
func (s *Service) StartSession(ctx context.Context, userID uuid.UUID) (tokens api.AuthTokens, err error) {
	err = s.Store.AsOwner(ctx).Transaction(func(tx *gorm.DB) error {
		family := session{ID: uuid.New(), UserID: userID}
		if err := tx.Create(&family).Error; err != nil {
			return fmt.Errorf("create the session: %w", err)
		}
		tokens, err = s.issueTokens(tx, family)
		return err
	})
	return tokens, err
}

// RefreshTokens exchanges a refresh token for new tokens. A token keeps working until one of its
// successors is used, so a lost response signs nobody out. Any later use revokes the session.
func (s *Service) RefreshTokens(ctx context.Context, token string) (api.AuthTokens, error) {
	var tokens api.AuthTokens
	err := s.Store.AsOwner(ctx).Transaction(func(tx *gorm.DB) error {
		var presented refreshToken
		result := tx.Where("token_hash = ? AND expires_at > ?", hashRefreshToken(token), s.Clock.Now()).Find(&presented)
		if result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		var family session
		result = tx.Raw("SELECT * FROM sessions WHERE id = ? FOR UPDATE", presented.SessionID).Scan(&family)
		if result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		if !family.acceptsToken(presented) {
			// Not an error yet: the revocation has to commit.
			return tx.Delete(&family).Error
		}
		family.LastUsedTokenHash = presented.TokenHash
		var err error
		tokens, err = s.issueTokens(tx, family)
		return err
	})
	if err != nil {
		return api.AuthTokens{}, fmt.Errorf("rotate the refresh token: %w", err)
	}
	if tokens.RefreshToken == "" {
		return tokens, newUnauthorizedError(api.ErrorCodeRefreshTokenInvalid, "the refresh token is unknown, expired or revoked")
	}
	return tokens, nil
}

// RevokeSession revokes every refresh token in the family of token. An unknown token is ignored.
func (s *Service) RevokeSession(ctx context.Context, token string) error {
	return s.Store.AsOwner(ctx).Exec(
		"DELETE FROM sessions WHERE id = (SELECT session_id FROM refresh_tokens WHERE token_hash = ?)",
		hashRefreshToken(token)).Error
}

// acceptsToken reports whether token is the last one used or a direct successor of it.
func (family session) acceptsToken(token refreshToken) bool {
	return bytes.Equal(family.LastUsedTokenHash, token.TokenHash) || bytes.Equal(family.LastUsedTokenHash, token.ParentTokenHash)
}

// issueTokens stores family, and adds a successor of its last used token.
func (s *Service) issueTokens(tx *gorm.DB, family session) (api.AuthTokens, error) {
	var identity Identity
	err := tx.Raw(`
		SELECT users.id AS user_id, users.email, members.org_id, members.role
		FROM users LEFT JOIN members ON members.user_id = users.id WHERE users.id = ?`, family.UserID).Take(&identity).Error
	if err != nil {
		return api.AuthTokens{}, fmt.Errorf("read the user's membership: %w", err)
	}
	if family.OrgID != nil && *family.OrgID != identity.OrgID {
		return api.AuthTokens{}, newUnauthorizedError(api.ErrorCodeMembershipRevoked, "the user has left the session's organisation")
	}
	if identity.OrgID != uuid.Nil {
		family.OrgID = &identity.OrgID
	}
	if err := tx.Updates(&family).Error; err != nil {
		return api.AuthTokens{}, fmt.Errorf("update the session: %w", err)
	}
	accessToken, err := s.SignAccessToken(identity)
	if err != nil {
		return api.AuthTokens{}, fmt.Errorf("sign the access token: %w", err)
	}
	tokens := api.AuthTokens{AccessToken: accessToken, RefreshToken: rand.Text()}
	return tokens, tx.Create(&refreshToken{
		TokenHash:       hashRefreshToken(tokens.RefreshToken),
		SessionID:       family.ID,
		ParentTokenHash: family.LastUsedTokenHash,
		ExpiresAt:       s.Clock.Now().Add(refreshTokenLifetime),
	}).Error
}

func hashRefreshToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}
