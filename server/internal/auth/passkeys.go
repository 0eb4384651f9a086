package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/go-webauthn/webauthn/webauthn"
	"github.com/google/uuid"

	"adret/server/api"
	"adret/server/internal/apperror"
	"adret/server/internal/store"
)

type passkey struct {
	ID           uuid.UUID
	UserID       uuid.UUID
	CredentialID []byte
	Credential   webauthn.Credential `gorm:"serializer:json"`
	CreatedAt    time.Time
	LastUsedAt   *time.Time
}

// passkeyOwner implements webauthn.User. Its user handle is the user's id.
type passkeyOwner struct {
	user        store.User
	credentials []webauthn.Credential
}

func (o passkeyOwner) WebAuthnID() []byte                         { return o.user.ID[:] }
func (o passkeyOwner) WebAuthnName() string                       { return o.user.Email }
func (o passkeyOwner) WebAuthnDisplayName() string                { return o.user.Email }
func (o passkeyOwner) WebAuthnCredentials() []webauthn.Credential { return o.credentials }

// ListPasskeys returns the passkeys of a user, oldest first.
func (s *Service) ListPasskeys(ctx context.Context, userID uuid.UUID) ([]api.Passkey, error) {
	rows, err := s.findPasskeys(ctx, userID)
	passkeys := make([]api.Passkey, len(rows))
	for index, row := range rows {
		passkeys[index] = row.toResponse()
	}
	return passkeys, err
}

// DeletePasskey removes one passkey of a user.
func (s *Service) DeletePasskey(ctx context.Context, userID, passkeyID uuid.UUID) error {
	result := s.Store.AsOwner(ctx).Delete(&passkey{}, "id = ? AND user_id = ?", passkeyID, userID)
	if result.Error == nil && result.RowsAffected == 0 {
		return apperror.NotFound("passkey %s does not exist", passkeyID)
	}
	return result.Error
}

func (s *Service) findPasskeys(ctx context.Context, userID uuid.UUID) ([]passkey, error) {
	var rows []passkey
	if err := s.Store.AsOwner(ctx).Where("user_id = ?", userID).Order("created_at, id").Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("list the passkeys: %w", err)
	}
	return rows, nil
}

func (s *Service) loadPasskeyOwner(ctx context.Context, userID uuid.UUID) (passkeyOwner, error) {
	user, err := s.RequireUser(ctx, userID)
	if err != nil {
		return passkeyOwner{}, err
	}
	rows, err := s.findPasskeys(ctx, userID)
	owner := passkeyOwner{user: user}
	for _, row := range rows {
		owner.credentials = append(owner.credentials, row.Credential)
	}
	return owner, err
}

func (p passkey) toResponse() api.Passkey {
	return api.Passkey{ID: p.ID, CreatedAt: p.CreatedAt, LastUsedAt: p.LastUsedAt, IsSynced: p.Credential.Flags.BackupState}
}
