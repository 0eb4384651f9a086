// Package ratelimit counts requests in fixed windows. The counters are in PostgreSQL, so a limit
// holds across server instances.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"fmt"
	"net/http"
	"time"

	"adret/server/api"
	"adret/server/internal/apperror"
	"adret/server/internal/clock"
	"adret/server/internal/store"
)

const countRequestQuery = `
	INSERT INTO rate_limit_windows AS w (key_hash, request_count, expires_at) VALUES (@key, 1, @windowEnd)
	ON CONFLICT (key_hash) DO UPDATE SET
		request_count = CASE WHEN w.expires_at <= @now THEN 1 ELSE w.request_count + 1 END,
		expires_at = CASE WHEN w.expires_at <= @now THEN excluded.expires_at ELSE w.expires_at END
	RETURNING request_count, expires_at`

// Limit allows MaxCount requests per subject in each Window. Name separates its counters.
type Limit struct {
	Name     string
	MaxCount int
	Window   time.Duration
}

// ExceededError is the cause of a rate_limited error.
type ExceededError struct {
	RetryAfter time.Duration
}

func (e *ExceededError) Error() string {
	return fmt.Sprintf("the window ends in %s", e.RetryAfter)
}

// Limiter applies limits.
type Limiter struct {
	Store *store.Store
	Clock clock.Clock
}

// CountRequest returns a rate_limited error if this request takes subject over limit.
func (l Limiter) CountRequest(ctx context.Context, limit Limit, subject string) error {
	now := l.Clock.Now()
	var window struct {
		RequestCount int
		ExpiresAt    time.Time
	}
	arguments := map[string]any{"key": hashKey(limit, subject), "now": now, "windowEnd": now.Add(limit.Window)}
	if err := l.Store.AsOwner(ctx).Raw(countRequestQuery, arguments).Scan(&window).Error; err != nil {
		return fmt.Errorf("count a request against limit %s: %w", limit.Name, err)
	}
	if window.RequestCount <= limit.MaxCount {
		return nil
	}
	return apperror.New(http.StatusTooManyRequests, api.ErrorCodeRateLimited,
		"limit %s allows %d requests in %s", limit.Name, limit.MaxCount, limit.Window).
		WithCause(&ExceededError{RetryAfter: window.ExpiresAt.Sub(now)})
}

// ResetCount forgets the requests of subject.
func (l Limiter) ResetCount(ctx context.Context, limit Limit, subject string) error {
	return l.Store.AsOwner(ctx).Exec("DELETE FROM rate_limit_windows WHERE key_hash = ?", hashKey(limit, subject)).Error
}

func hashKey(limit Limit, subject string) string {
	return fmt.Sprintf("%x", sha256.Sum256([]byte(limit.Name+":"+subject)))
}
