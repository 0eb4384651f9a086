package testdatabase

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"adret/server/api"
	"adret/server/internal/store"
)

// CreateOrganisation creates an organisation and returns its admin.
func CreateOrganisation(t testing.TB, database *store.Store) store.Tenant {
	t.Helper()
	orgID := uuid.New()
	organisation := store.Organisation{Record: store.Record{ID: orgID, OrgID: orgID}, Name: "Soleil du Rhône", Siren: "732829320"}
	require.NoError(t, database.AsOwner(t.Context()).Create(&organisation).Error)
	return CreateMember(t, database, orgID, api.RoleAdmin)
}

// CreateMember creates a user with a role in an organisation. Their email is <user id>@example.com.
func CreateMember(t testing.TB, database *store.Store, orgID uuid.UUID, role api.Role) store.Tenant {
	t.Helper()
	userID := uuid.New()
	user := store.User{ID: userID, Email: userID.String() + "@example.com"}
	member := store.Member{Record: store.Record{OrgID: orgID}, UserID: userID, Email: user.Email, Role: role}
	require.NoError(t, database.AsOwner(t.Context()).Create(&user).Error)
	require.NoError(t, database.AsOwner(t.Context()).Create(&member).Error)
	return store.Tenant{OrgID: orgID, UserID: userID}
}

// Insert creates models, given as pointers, in one transaction of tenant. No sync rule runs.
func Insert(t testing.TB, database *store.Store, tenant store.Tenant, models ...any) {
	t.Helper()
	require.NoError(t, database.WithTenantTransaction(t.Context(), tenant, func(tx *store.Tx) error {
		for _, model := range models {
			if err := tx.Create(model).Error; err != nil {
				return err
			}
		}
		return nil
	}))
}
