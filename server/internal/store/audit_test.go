package store_test

import (
	"errors"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"adret/server/api"
	"adret/server/internal/store"
	"adret/server/internal/testdatabase"
)

var auditChanges = []string{
	"UPDATE audit_entries SET new_value = '\"forged\"'",
	"DELETE FROM audit_entries",
	"TRUNCATE audit_entries",
}

func createProject(t *testing.T) (admin store.Tenant, projectID uuid.UUID) {
	admin = testdatabase.CreateOrganisation(t, testdatabase.Open(t))
	project := testdatabase.NewProject()
	testdatabase.Insert(t, testdatabase.Open(t), admin, project)
	return admin, project.ID
}

func listAuditedUpdates(t *testing.T, entityID uuid.UUID) []string {
	return queryAsOwner[[]string](t, `SELECT format('%s: %s -> %s', field, old_value, new_value) FROM audit_entries
		WHERE entity_id = ? AND action = 'update' ORDER BY field`, entityID)
}

func TestAdminCannotChangeAuditEntries(t *testing.T) {
	admin, _ := createProject(t)

	for _, statement := range auditChanges {
		assertErrorCode(t, api.ErrorCodeForbidden, execute(t, admin, statement))
	}
}

func TestOwnerCannotChangeAuditEntries(t *testing.T) {
	for _, statement := range auditChanges {
		assertErrorCode(t, api.ErrorCodeForbidden, testdatabase.Open(t).AsOwner(t.Context()).Exec(statement).Error)
	}
}

func TestAdminCannotInsertAnAuditEntry(t *testing.T) {
	admin, projectID := createProject(t)

	err := execute(t, admin, "INSERT INTO audit_entries (org_id, entity, entity_id, action) VALUES (?, 'project', ?, 'delete')", admin.OrgID, projectID)

	assertErrorCode(t, api.ErrorCodeForbidden, err)
}

func TestDirectUpdateIsAuditedByField(t *testing.T) {
	admin, projectID := createProject(t)

	require.NoError(t, execute(t, admin, "UPDATE projects SET client_name = 'Durand', city = 'Lyon', household_size = 3"))

	assert.Equal(t, []string{`city: null -> "Lyon"`, `client_name: "Martin" -> "Durand"`}, listAuditedUpdates(t, projectID))
}

func TestAuditEntryRollsBackWithItsChange(t *testing.T) {
	admin, projectID := createProject(t)
	failure := errors.New("failure after the write")

	err := testdatabase.Open(t).WithTenantTransaction(t.Context(), admin, func(tx *store.Tx) error {
		return errors.Join(tx.Exec("UPDATE projects SET client_name = 'Durand'").Error, failure)
	})

	require.ErrorIs(t, err, failure)
	assert.Empty(t, listAuditedUpdates(t, projectID))
}

func TestUpdateThatChangesNothingKeepsTheVersion(t *testing.T) {
	admin, projectID := createProject(t)
	version := queryAsOwner[int64](t, "SELECT sync_version FROM projects WHERE id = ?", projectID)

	require.NoError(t, execute(t, admin, "UPDATE projects SET client_name = client_name"))

	assert.Equal(t, version, queryAsOwner[int64](t, "SELECT sync_version FROM projects WHERE id = ?", projectID))
}

func TestColumnAddedLaterIsAuditedAndVersioned(t *testing.T) {
	database := testdatabase.OpenURL(t, testdatabase.CreateMigrated(t))
	owner := database.AsOwner(t.Context())
	testdatabase.Insert(t, database, testdatabase.CreateOrganisation(t, database), testdatabase.NewProject())
	require.NoError(t, owner.Exec("ALTER TABLE projects ADD door_code text").Error)

	require.NoError(t, owner.Exec("UPDATE projects SET door_code = '12B4'").Error)

	var fields []string
	require.NoError(t, owner.Raw("SELECT field FROM audit_entries JOIN projects USING (sync_version)").Scan(&fields).Error)
	assert.Equal(t, []string{"door_code"}, fields)
}
