package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"math/big"
	"net/http"
	"net/netip"
	"time"

	"gorm.io/gorm/clause"

	"adret/server/api"
	"adret/server/internal/apperror"
	"adret/server/internal/mail"
	"adret/server/internal/ratelimit"
)

const (
	codeLifetime    = 10 * time.Minute
	maxAttemptCount = 5
	codeSpaceSize   = 1_000_000
)

// emailLimits cap the guesses against one account at 100 a day. A successful sign-in resets them.
var emailLimits = []ratelimit.Limit{
	{Name: "codes_per_email", MaxCount: 5, Window: 15 * time.Minute},
	{Name: "daily_codes_per_email", MaxCount: 20, Window: 24 * time.Hour},
}

type signInCode struct {
	Email        string `gorm:"primaryKey"`
	CodeHash     []byte
	AttemptCount int
	ExpiresAt    time.Time
}

// SendCode mails a new one-time code. It never reads the users table, so neither its result nor
// its duration depends on whether an account exists.
func (s *Service) SendCode(ctx context.Context, request api.CodeRequest, address netip.Addr) error {
	email, err := ParseEmailField(request.Email)
	if err != nil {
		return err
	}
	if err := s.countAddressRequest(ctx, "codes", address); err != nil {
		return err
	}
	for _, limit := range emailLimits {
		if err := s.getLimiter().CountRequest(ctx, limit, email); err != nil {
			return err
		}
	}
	code, err := s.createCode(ctx, email)
	if err != nil {
		return err
	}
	if err := mail.SendContent(ctx, s.Mailer, email, createCodeContent(code, request.Language)); err != nil {
		return apperror.New(http.StatusServiceUnavailable, api.ErrorCodeMailUnavailable, "the code could not be sent").WithCause(err)
	}
	return nil
}

// SignInWithCode consumes a one-time code and starts a session. It creates the user on first use.
func (s *Service) SignInWithCode(ctx context.Context, request api.CodeVerification, address netip.Addr) (api.AuthTokens, error) {
	email, err := ParseEmailField(request.Email)
	if err != nil {
		return api.AuthTokens{}, err
	}
	if err := s.countAddressRequest(ctx, "code_attempts", address); err != nil {
		return api.AuthTokens{}, err
	}
	if err := s.consumeCode(ctx, email, request.Code); err != nil {
		return api.AuthTokens{}, err
	}
	for _, limit := range emailLimits {
		if err := s.getLimiter().ResetCount(ctx, limit, email); err != nil {
			return api.AuthTokens{}, err
		}
	}
	user, err := s.FindOrCreateUser(ctx, email)
	if err != nil {
		return api.AuthTokens{}, err
	}
	return s.StartSession(ctx, user.ID)
}

// ParseEmailField normalises the email field of a request, or returns a validation_failed error.
func ParseEmailField(input string) (string, error) {
	email, err := mail.NormalizeAddress(input)
	if err != nil {
		return "", apperror.Invalid("email", apperror.FieldInvalid, "%s", err)
	}
	return email, nil
}

func (s *Service) createCode(ctx context.Context, email string) (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(codeSpaceSize))
	if err != nil {
		return "", fmt.Errorf("generate the code: %w", err)
	}
	code := fmt.Sprintf("%06d", number)
	row := signInCode{Email: email, CodeHash: s.hashCode(email, code), ExpiresAt: s.Clock.Now().Add(codeLifetime)}
	if err := s.Store.AsOwner(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&row).Error; err != nil {
		return "", fmt.Errorf("store the code: %w", err)
	}
	return code, nil
}

// consumeCode counts the attempt before comparing, in one statement, so parallel guesses each
// receive their own attempt number.
func (s *Service) consumeCode(ctx context.Context, email, code string) error {
	expiredError := newUnauthorizedError(api.ErrorCodeCodeExpired, "the code has expired or was already used")
	var stored signInCode
	result := s.Store.AsOwner(ctx).Raw(
		"UPDATE sign_in_codes SET attempt_count = attempt_count + 1 WHERE email = ? AND expires_at > ? RETURNING *",
		email, s.Clock.Now()).Scan(&stored)
	if result.Error != nil {
		return fmt.Errorf("count the attempt: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return expiredError
	}

	isCorrect := hmac.Equal(stored.CodeHash, s.hashCode(email, code))
	if !isCorrect && stored.AttemptCount < maxAttemptCount {
		return newUnauthorizedError(api.ErrorCodeCodeIncorrect, "the code is incorrect")
	}
	if !isCorrect || stored.AttemptCount > maxAttemptCount {
		return newUnauthorizedError(api.ErrorCodeCodeAttemptsExceeded, fmt.Sprintf("the code's %d attempts are used", maxAttemptCount))
	}

	result = s.Store.AsOwner(ctx).Where("code_hash = ?", stored.CodeHash).Delete(&stored)
	if result.Error == nil && result.RowsAffected == 0 {
		return expiredError
	}
	return result.Error
}

// hashCode is keyed, because an unkeyed hash of six digits is reversed by trying them all.
func (s *Service) hashCode(email, code string) []byte {
	mac := hmac.New(sha256.New, s.Settings.Secret)
	mac.Write([]byte("sign-in code:" + email + ":" + code))
	return mac.Sum(nil)
}
