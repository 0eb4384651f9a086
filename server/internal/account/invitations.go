package account

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"adret/server/api"
	"adret/server/internal/apperror"
	"adret/server/internal/store"
)

const (
	// InvitationLifetime runs from the creation of an invitation or its last resend.
	InvitationLifetime = 14 * 24 * time.Hour
	maxInvitationCount = 100
)

// validInvitation is an unexpired invitation whose author is still an admin.
type validInvitation struct {
	ID               uuid.UUID
	OrgID            uuid.UUID
	Email            string
	Role             api.Role
	ExpiresAt        time.Time
	OrganisationName string
	InvitedByEmail   string
}

// ListReceivedInvitations returns the invitations that user can accept, newest first.
func ListReceivedInvitations(ctx context.Context, database *store.Store, user store.User, now time.Time) ([]api.ReceivedInvitation, error) {
	invitations := []api.ReceivedInvitation{}
	err := selectValidInvitations(database.AsOwner(ctx), now).
		Where("invitations.email = ?", user.Email).Order("invitations.expires_at DESC").Find(&invitations).Error
	if err != nil {
		return nil, fmt.Errorf("list the received invitations: %w", err)
	}
	return invitations, nil
}

// AcceptInvitation makes user a member, and deletes the invitation, which must name their email.
func AcceptInvitation(ctx context.Context, database *store.Store, user store.User, invitationID uuid.UUID, now time.Time) (api.Membership, error) {
	var invitation validInvitation
	loadInvitation := func(session *gorm.DB) error {
		result := selectValidInvitations(session, now).
			Where("invitations.email = ? AND invitations.id = ?", user.Email, invitationID).Find(&invitation)
		if result.Error == nil && result.RowsAffected == 0 {
			return apperror.New(http.StatusNotFound, api.ErrorCodeInvitationExpired, "invitation %s is unknown, expired or cancelled", invitationID)
		}
		return result.Error
	}
	if err := loadInvitation(database.AsOwner(ctx)); err != nil {
		return api.Membership{}, err
	}
	err := database.WithSystemTransaction(ctx, store.Tenant{OrgID: invitation.OrgID, UserID: user.ID}, func(tx *store.Tx) error {
		// The first read only told which organisation to lock.
		if err := loadInvitation(tx.Where("invitations.org_id = ?", tx.OrgID)); err != nil {
			return err
		}
		if err := AddMember(tx, user, invitation.Role); err != nil {
			return err
		}
		return tx.Delete(&store.Invitation{}, "org_id = ? AND id = ?", tx.OrgID, invitationID).Error
	})
	return api.Membership{OrgID: invitation.OrgID, Role: invitation.Role}, err
}

// RequireInvitable checks that the organisation can invite email. Whether that person has an
// account or another organisation is never revealed.
func RequireInvitable(tx *store.Tx, email string) error {
	var state struct {
		IsMember, IsInvited bool
		InvitationCount     int
	}
	err := tx.Raw(`
		SELECT EXISTS (SELECT FROM members WHERE org_id = @orgID AND email = @email) AS is_member,
			count(*) FILTER (WHERE email = @email) > 0 AS is_invited, count(*) AS invitation_count
		FROM invitations WHERE org_id = @orgID`, map[string]any{"orgID": tx.OrgID, "email": email}).Scan(&state).Error
	switch {
	case err != nil:
		return fmt.Errorf("read the invitations: %w", err)
	case state.IsMember:
		return apperror.New(http.StatusConflict, api.ErrorCodeAlreadyMember, "email is that of a member")
	case state.IsInvited:
		return apperror.New(http.StatusConflict, api.ErrorCodeAlreadyInvited, "email already has an invitation")
	case state.InvitationCount >= maxInvitationCount:
		return apperror.LimitExceeded("an organisation has at most %d invitations", maxInvitationCount)
	}
	return nil
}

// DeleteInvitationsOfAuthor cancels the invitations of a user who is about to stop being an admin.
func DeleteInvitationsOfAuthor(tx *store.Tx, userID uuid.UUID) error {
	return tx.Delete(&store.Invitation{}, "org_id = ? AND invited_by = ?", tx.OrgID, userID).Error
}

func selectValidInvitations(session *gorm.DB, now time.Time) *gorm.DB {
	return session.Table("invitations").
		Select("invitations.*, organisations.name AS organisation_name, authors.email AS invited_by_email").
		Joins("JOIN organisations ON organisations.id = invitations.org_id").
		Joins("JOIN members AS authors ON authors.org_id = invitations.org_id AND authors.user_id = invitations.invited_by").
		Where("authors.role = ? AND invitations.expires_at > ?", api.RoleAdmin, now)
}
