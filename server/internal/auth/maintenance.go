package auth

import (
	"context"
	"fmt"
	"time"

	"adret/server/internal/store"
)

var expiringTables = []string{"sign_in_codes", "passkey_challenges", "refresh_tokens", "rate_limit_windows"}

// PurgeExpired deletes the codes, challenges, tokens and rate-limit windows that expired before
// now. It only reclaims space: every query checks expiry itself.
func PurgeExpired(ctx context.Context, database *store.Store, now time.Time) error {
	for _, table := range expiringTables {
		if err := database.AsOwner(ctx).Exec("DELETE FROM "+table+" WHERE expires_at <= ?", now).Error; err != nil {
			return fmt.Errorf("purge %s: %w", table, err)
		}
	}
	err := database.AsOwner(ctx).Exec(
		"DELETE FROM sessions WHERE NOT EXISTS (SELECT FROM refresh_tokens WHERE session_id = sessions.id)").Error
	if err != nil {
		return fmt.Errorf("purge sessions: %w", err)
	}
	return nil
}

// RevokeAllSessions revokes every refresh token, so that each device has to sign in again.
func RevokeAllSessions(ctx context.Context, database *store.Store) error {
	if err := database.AsOwner(ctx).Exec("DELETE FROM sessions").Error; err != nil {
		return fmt.Errorf("revoke all sessions: %w", err)
	}
	return nil
}
