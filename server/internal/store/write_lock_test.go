package store_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"adret/server/api"
	"adret/server/internal/store"
	"adret/server/internal/testdatabase"
)

// executeWithoutLock runs a statement under the runtime role, as a client that takes no lock itself.
func executeWithoutLock(t *testing.T, tenant store.Tenant, statement string) error {
	return testdatabase.Open(t).AsOwner(t.Context()).Transaction(func(tx *gorm.DB) error {
		if err := tx.Exec("SELECT enter_tenant(?, ?, false)", tenant.OrgID, tenant.UserID).Error; err != nil {
			return err
		}
		return tx.Exec(statement).Error
	})
}

func TestDirectWriteCannotRaceAClosure(t *testing.T) {
	admin, batch := createOpenBatch(t)

	err := testdatabase.RunOverlapping(t, testdatabase.Open(t), admin,
		func(tx *store.Tx) error { return testdatabase.MarkBatchClosed(tx, batch.ID) },
		func() error { return executeWithoutLock(t, admin, "UPDATE operations SET final_cumac = 1") })

	assertErrorCode(t, api.ErrorCodeBatchClosed, err)
}

func TestDirectWriteCannotRaceADemotion(t *testing.T) {
	admin, _ := createProject(t)
	editor := testdatabase.CreateMember(t, testdatabase.Open(t), admin.OrgID, api.RoleEditor)

	err := testdatabase.RunOverlapping(t, testdatabase.Open(t), admin,
		func(tx *store.Tx) error {
			return tx.Exec("UPDATE members SET role = 'viewer' WHERE role = 'editor'").Error
		},
		func() error { return executeWithoutLock(t, editor, "UPDATE projects SET city = 'Lyon'") })

	assertErrorCode(t, api.ErrorCodeForbidden, err)
}

func TestMembershipIsCheckedAfterTheLock(t *testing.T) {
	admin, _ := createProject(t)
	editor := testdatabase.CreateMember(t, testdatabase.Open(t), admin.OrgID, api.RoleEditor)

	err := testdatabase.RunOverlapping(t, testdatabase.Open(t), admin,
		func(tx *store.Tx) error { return tx.Exec("DELETE FROM members WHERE role = 'editor'").Error },
		func() error { return execute(t, editor, "SELECT 1") })

	assertErrorCode(t, api.ErrorCodeMembershipRevoked, err)
}

func TestVersionsFollowCommitOrder(t *testing.T) {
	database := testdatabase.Open(t)
	admin := testdatabase.CreateOrganisation(t, database)
	first, second := testdatabase.NewProject(), testdatabase.NewProject()
	second.OrgID = admin.OrgID

	require.NoError(t, testdatabase.RunOverlapping(t, database, admin,
		func(tx *store.Tx) error { return tx.Create(first).Error },
		func() error { return database.AsOwner(t.Context()).Create(second).Error }))

	ids := queryAsOwner[[]string](t, "SELECT id FROM projects WHERE org_id = ? ORDER BY sync_version", admin.OrgID)
	assert.Equal(t, []string{first.ID.String(), second.ID.String()}, ids)
}

func TestWriteLockDoesNotBlockAnotherOrganisation(t *testing.T) {
	admin, _ := createProject(t)
	otherAdmin, _ := createProject(t)

	err := testdatabase.Open(t).WithTenantTransaction(t.Context(), admin, func(*store.Tx) error {
		return execute(t, otherAdmin, "SET LOCAL lock_timeout = '5s'; UPDATE projects SET city = 'Lyon'")
	})

	assert.NoError(t, err)
}
