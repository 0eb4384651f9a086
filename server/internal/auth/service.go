// Package auth signs users in with one-time codes and passkeys, and issues their tokens.
package auth

import (
	"context"
	"fmt"
	"net/http"
	"net/netip"
	"time"

	"github.com/google/uuid"

	"adret/server/api"
	"adret/server/internal/apperror"
	"adret/server/internal/clock"
	"adret/server/internal/mail"
	"adret/server/internal/ratelimit"
	"adret/server/internal/store"
)

const (
	// DefaultAccessTokenLifetime bounds how long a stolen access token works.
	DefaultAccessTokenLifetime = 15 * time.Minute
	// DefaultAddressRequestLimit leaves room for an office that shares one address.
	DefaultAddressRequestLimit = 60

	addressLimitWindow = 15 * time.Minute
	// One subscriber controls a whole IPv6 prefix of this length.
	ipv6SubscriberPrefixLength = 64
)

// Settings configures a Service.
type Settings struct {
	// Secret signs access tokens and keys the hashes of one-time codes.
	Secret              []byte
	AccessTokenLifetime time.Duration
	// AddressRequestLimit is the number of requests per IP address and sign-in route in 15 minutes.
	AddressRequestLimit int
}

// Service signs users in.
type Service struct {
	Store           *store.Store
	Clock           clock.Clock
	Mailer          mail.Mailer
	PasskeyVerifier PasskeyVerifier
	Settings        Settings
}

// FindOrCreateUser returns the user with a normalised email, whose ownership the caller has verified.
func (s *Service) FindOrCreateUser(ctx context.Context, email string) (store.User, error) {
	var user store.User
	err := s.Store.AsOwner(ctx).Raw(`
		INSERT INTO users (email) VALUES (?)
		ON CONFLICT (email) DO UPDATE SET email = excluded.email RETURNING *`, email).Scan(&user).Error
	if err != nil {
		return user, fmt.Errorf("find or create the user: %w", err)
	}
	return user, nil
}

// RequireUser returns the user of a valid access token, which can outlive a deleted account.
func (s *Service) RequireUser(ctx context.Context, userID uuid.UUID) (store.User, error) {
	var user store.User
	result := s.Store.AsOwner(ctx).Where("id = ?", userID).Find(&user)
	if result.Error == nil && result.RowsAffected == 0 {
		return user, newUnauthorizedError(api.ErrorCodeUnauthenticated, "the account has been deleted")
	}
	return user, result.Error
}

func (s *Service) getLimiter() ratelimit.Limiter {
	return ratelimit.Limiter{Store: s.Store, Clock: s.Clock}
}

func (s *Service) countAddressRequest(ctx context.Context, action string, address netip.Addr) error {
	subject := address.Unmap().String()
	if address.Unmap().Is6() {
		subject = netip.PrefixFrom(address, ipv6SubscriberPrefixLength).Masked().String()
	}
	limit := ratelimit.Limit{Name: action + "_per_address", MaxCount: s.Settings.AddressRequestLimit, Window: addressLimitWindow}
	return s.getLimiter().CountRequest(ctx, limit, subject)
}

func newUnauthorizedError(code api.ErrorCode, message string) *apperror.Error {
	return apperror.New(http.StatusUnauthorized, code, "%s", message)
}
