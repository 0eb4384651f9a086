package store

import (
	"context"
	"database/sql"
	"net/http"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"adret/server/api"
	"adret/server/internal/apperror"
)

// Tenant identifies who a transaction acts for.
type Tenant struct {
	OrgID  uuid.UUID
	UserID uuid.UUID
}

// Tx is a transaction on behalf of a tenant. Role and Email come from the member row, and are
// empty in a system transaction.
type Tx struct {
	*gorm.DB
	Tenant
	Role  api.Role
	Email string
}

// WithTenantTransaction runs work under row-level security, holding the organisation's write
// lock. It fails with membership_revoked if the user is not a member once the lock is held.
func (s *Store) WithTenantTransaction(ctx context.Context, tenant Tenant, work func(*Tx) error) error {
	return s.runAsMember(ctx, tenant, &sql.TxOptions{Isolation: sql.LevelReadCommitted}, work)
}

// WithTenantSnapshot runs work under row-level security in one read-only snapshot, with no lock.
func (s *Store) WithTenantSnapshot(ctx context.Context, tenant Tenant, work func(*Tx) error) error {
	return s.runAsMember(ctx, tenant, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true}, work)
}

// WithSystemTransaction runs work as the schema owner, holding the organisation's write lock.
// Row-level security does not apply, so every query must filter on org_id. Audit entries name
// tenant.UserID, or nobody if it is uuid.Nil.
func (s *Store) WithSystemTransaction(ctx context.Context, tenant Tenant, work func(*Tx) error) error {
	return TranslateError(s.AsOwner(ctx).Transaction(func(database *gorm.DB) error {
		userID := uuid.NullUUID{UUID: tenant.UserID, Valid: tenant.UserID != uuid.Nil}
		err := database.Exec("SELECT set_tenant(?, ?), lock_organisation(?)", tenant.OrgID, userID, tenant.OrgID).Error
		if err != nil {
			return err
		}
		return work(&Tx{DB: database, Tenant: tenant})
	}))
}

func (s *Store) runAsMember(ctx context.Context, tenant Tenant, options *sql.TxOptions, work func(*Tx) error) error {
	return TranslateError(s.AsOwner(ctx).Transaction(func(database *gorm.DB) error {
		var member struct {
			Role  api.Role
			Email string
		}
		result := database.Raw("SELECT role, email FROM enter_tenant(?, ?, ?)",
			tenant.OrgID, tenant.UserID, !options.ReadOnly).Scan(&member)
		if result.Error != nil {
			return result.Error
		}
		if result.RowsAffected == 0 {
			return apperror.New(http.StatusUnauthorized, api.ErrorCodeMembershipRevoked,
				"user %s is not a member of organisation %s", tenant.UserID, tenant.OrgID)
		}
		return work(&Tx{DB: database, Tenant: tenant, Role: member.Role, Email: member.Email})
	}, options))
}

// RequireMember checks the tenant's membership and role, for a request that reads no tenant table.
func (s *Store) RequireMember(ctx context.Context, tenant Tenant, minimumRole api.Role) error {
	return s.WithTenantSnapshot(ctx, tenant, func(tx *Tx) error { return tx.RequireRole(minimumRole) })
}

// RequireRole returns a forbidden error unless the member has minimumRole or a higher one.
func (tx *Tx) RequireRole(minimumRole api.Role) error {
	if tx.Role == api.RoleAdmin || tx.Role == minimumRole || minimumRole == api.RoleViewer {
		return nil
	}
	return apperror.Forbidden("role %s is required, but the member has role %q", minimumRole, tx.Role)
}
