// Package account manages organisations, their members and their invitations.
package account

import (
	"context"
	"fmt"
	"net/http"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"adret/server/api"
	"adret/server/internal/apperror"
	"adret/server/internal/store"
)

// CreateOrganisation creates an organisation with user as its admin and itself as its default contractor.
func CreateOrganisation(ctx context.Context, database *store.Store, user store.User, request api.OrganisationCreation) (api.Membership, error) {
	name := strings.TrimSpace(request.Name)
	membership := api.Membership{OrgID: uuid.New(), Role: api.RoleAdmin}
	tenant := store.Tenant{OrgID: membership.OrgID, UserID: user.ID}
	return membership, database.WithSystemTransaction(ctx, tenant, func(tx *store.Tx) error {
		organisation := store.Organisation{Record: store.Record{ID: tx.OrgID}, Name: name, Siren: request.Siren}
		if err := tx.Create(&organisation).Error; err != nil {
			return fmt.Errorf("create the organisation: %w", err)
		}
		if err := AddMember(tx, user, membership.Role); err != nil {
			return err
		}
		contractor := store.Contractor{Name: name, Siren: request.Siren}
		if err := tx.Create(&contractor).Error; err != nil {
			return fmt.Errorf("create the default contractor: %w", err)
		}
		return tx.Model(&organisation).Update("default_contractor_id", contractor.ID).Error
	})
}

// AddMember adds user to the organisation of a system transaction. A user has one organisation.
func AddMember(tx *store.Tx, user store.User, role api.Role) error {
	result := tx.Clauses(clause.OnConflict{Columns: []clause.Column{{Name: "user_id"}}, DoNothing: true}).
		Create(&store.Member{UserID: user.ID, Email: user.Email, Role: role})
	if result.Error == nil && result.RowsAffected == 0 {
		return apperror.New(http.StatusConflict, api.ErrorCodeAlreadyMember, "user %s already belongs to an organisation", user.ID)
	}
	return result.Error
}

// FindMember returns the member row of a user, in whichever organisation it is.
func FindMember(ctx context.Context, database *store.Store, userID uuid.UUID) (member store.Member, isFound bool, err error) {
	result := database.AsOwner(ctx).Where("user_id = ?", userID).Find(&member)
	return member, result.RowsAffected > 0, result.Error
}

// DeleteUser deletes a user with their membership, passkeys and sessions. The organisation's
// records and audit entries stay.
func DeleteUser(ctx context.Context, database *store.Store, userID uuid.UUID) error {
	member, isMember, err := FindMember(ctx, database, userID)
	if err != nil {
		return err
	}
	if !isMember {
		return database.AsOwner(ctx).Delete(&store.User{}, "id = ?", userID).Error
	}
	return database.WithSystemTransaction(ctx, store.Tenant{OrgID: member.OrgID, UserID: userID}, func(tx *store.Tx) error {
		var colleagueCount int64
		err := tx.Model(&store.Member{}).Where("org_id = ? AND user_id <> ?", tx.OrgID, userID).Count(&colleagueCount).Error
		if err == nil && colleagueCount > 0 {
			err = RequireAnotherAdmin(tx, userID)
		}
		if err != nil {
			return err
		}
		if err := DeleteInvitationsOfAuthor(tx, userID); err != nil {
			return err
		}
		if err := tx.Delete(&store.Member{}, "org_id = ? AND user_id = ?", tx.OrgID, userID).Error; err != nil {
			return err
		}
		return tx.Delete(&store.User{}, "id = ?", userID).Error
	})
}

// RequireAnotherAdmin returns a last_admin error unless someone other than userID is an admin.
// The transaction's write lock keeps two admins from stepping down at the same time.
func RequireAnotherAdmin(tx *store.Tx, userID uuid.UUID) error {
	var adminCount int64
	err := tx.Model(&store.Member{}).
		Where("org_id = ? AND role = ? AND user_id <> ?", tx.OrgID, api.RoleAdmin, userID).Count(&adminCount).Error
	if err == nil && adminCount == 0 {
		return apperror.New(http.StatusConflict, api.ErrorCodeLastAdmin, "the organisation needs another admin first")
	}
	return err
}
