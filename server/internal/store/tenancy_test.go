package store_test

import (
	_ "embed"
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"adret/server/api"
	"adret/server/internal/store"
	"adret/server/internal/testdatabase"
)

//go:embed testdata/one_row_per_table.sql
var oneRowPerTable string

// catalogTable is a table of the schema, as the runtime role sees it.
type catalogTable struct {
	Name       string
	IsReadable bool
	// Column is one that the runtime role can update, if there is any.
	Column string
}

func listTables(t *testing.T) []catalogTable {
	return queryAsOwner[[]catalogTable](t, `
		SELECT relname AS name, has_any_column_privilege('adret_runtime', oid, 'SELECT') AS is_readable,
			(SELECT attname FROM pg_attribute WHERE attrelid = pg_class.oid AND attnum > 0 AND NOT attisdropped AND attidentity = ''
				ORDER BY has_column_privilege('adret_runtime', attrelid, attnum, 'UPDATE') DESC, attnum LIMIT 1) AS column
		FROM pg_class WHERE relnamespace = 'public'::regnamespace AND relkind IN ('r', 'p', 'v', 'm') ORDER BY 1`)
}

// forEachTenantTable runs test on every table that the runtime role can read, with one of owner's rows as JSON.
func forEachTenantTable(t *testing.T, owner store.Tenant, test func(t *testing.T, table catalogTable, row string)) {
	require.NoError(t, execute(t, owner, oneRowPerTable))
	for _, table := range listTables(t) {
		if !table.IsReadable || table.Name == "sync_epoch" {
			continue
		}
		t.Run(table.Name, func(t *testing.T) {
			row := queryAsOwner[string](t, "SELECT to_jsonb(t) FROM "+table.Name+" t WHERE org_id = ? LIMIT 1", owner.OrgID)
			require.NotEmpty(t, row, "testdata/one_row_per_table.sql needs a row for this table")
			test(t, table, row)
		})
	}
}

func countVisibleRows(t *testing.T, reader store.Tenant, table string, owner store.Tenant) (rowCount int64) {
	require.NoError(t, testdatabase.Open(t).WithTenantSnapshot(t.Context(), reader, func(tx *store.Tx) error {
		return tx.Table(table).Where("org_id = ?", owner.OrgID).Count(&rowCount).Error
	}))
	return rowCount
}

func (table catalogTable) buildInsert() string {
	return fmt.Sprintf("INSERT INTO %[1]s OVERRIDING SYSTEM VALUE SELECT * FROM jsonb_populate_record(NULL::%[1]s, ?)", table.Name)
}

func (table catalogTable) buildUpdate() string {
	return fmt.Sprintf("UPDATE %[1]s SET %[2]s = %[2]s", table.Name, table.Column)
}

func TestAnotherOrganisationReadsNothing(t *testing.T) {
	owner := testdatabase.CreateOrganisation(t, testdatabase.Open(t))
	stranger := testdatabase.CreateOrganisation(t, testdatabase.Open(t))

	forEachTenantTable(t, owner, func(t *testing.T, table catalogTable, _ string) {
		assert.Positive(t, countVisibleRows(t, owner, table.Name, owner))
		assert.Zero(t, countVisibleRows(t, stranger, table.Name, owner))
	})
}

func TestAnotherOrganisationInsertsNothing(t *testing.T) {
	owner := testdatabase.CreateOrganisation(t, testdatabase.Open(t))
	stranger := testdatabase.CreateOrganisation(t, testdatabase.Open(t))

	forEachTenantTable(t, owner, func(t *testing.T, table catalogTable, row string) {
		assertErrorCode(t, api.ErrorCodeForbidden, execute(t, stranger, table.buildInsert(), row))
	})
}

func TestAnotherOrganisationUpdatesAndDeletesNothing(t *testing.T) {
	database := testdatabase.Open(t)
	owner, stranger := testdatabase.CreateOrganisation(t, database), testdatabase.CreateOrganisation(t, database)

	forEachTenantTable(t, owner, func(t *testing.T, table catalogTable, _ string) {
		for _, statement := range []string{table.buildUpdate(), "DELETE FROM " + table.Name} {
			err := database.WithTenantTransaction(t.Context(), stranger, func(tx *store.Tx) error {
				result := tx.Exec(statement+" WHERE org_id = ?", owner.OrgID)
				assert.Zero(t, result.RowsAffected, statement)
				return result.Error
			})
			if err != nil {
				assertErrorCode(t, api.ErrorCodeForbidden, err)
			}
		}
	})
}

func TestViewerReadsEveryTable(t *testing.T) {
	admin := testdatabase.CreateOrganisation(t, testdatabase.Open(t))
	viewer := testdatabase.CreateMember(t, testdatabase.Open(t), admin.OrgID, api.RoleViewer)

	forEachTenantTable(t, admin, func(t *testing.T, table catalogTable, _ string) {
		assert.Positive(t, countVisibleRows(t, viewer, table.Name, admin))
	})
}

func TestViewerWritesNothing(t *testing.T) {
	admin := testdatabase.CreateOrganisation(t, testdatabase.Open(t))
	viewer := testdatabase.CreateMember(t, testdatabase.Open(t), admin.OrgID, api.RoleViewer)

	forEachTenantTable(t, admin, func(t *testing.T, table catalogTable, row string) {
		assertErrorCode(t, api.ErrorCodeForbidden, execute(t, viewer, table.buildInsert(), row))
		assertErrorCode(t, api.ErrorCodeForbidden, execute(t, viewer, table.buildUpdate()))
		assertErrorCode(t, api.ErrorCodeForbidden, execute(t, viewer, "DELETE FROM "+table.Name))
	})
}

func TestTablesWithoutATenantRefuseEveryWrite(t *testing.T) {
	admin := testdatabase.CreateOrganisation(t, testdatabase.Open(t))

	for _, table := range listTables(t) {
		if table.IsReadable && table.Name != "sync_epoch" {
			continue
		}
		t.Run(table.Name, func(t *testing.T) {
			assertErrorCode(t, api.ErrorCodeForbidden, execute(t, admin, "INSERT INTO "+table.Name+" DEFAULT VALUES"))
			assertErrorCode(t, api.ErrorCodeForbidden, execute(t, admin, table.buildUpdate()))
			assertErrorCode(t, api.ErrorCodeForbidden, execute(t, admin, "DELETE FROM "+table.Name))
		})
	}
}

func TestNoTableCanBeTruncated(t *testing.T) {
	admin := testdatabase.CreateOrganisation(t, testdatabase.Open(t))

	for _, table := range listTables(t) {
		assertErrorCode(t, api.ErrorCodeForbidden, execute(t, admin, "TRUNCATE "+table.Name+" CASCADE"))
	}
}

func TestEditorCannotWriteAdminTables(t *testing.T) {
	admin := testdatabase.CreateOrganisation(t, testdatabase.Open(t))
	editor := testdatabase.CreateMember(t, testdatabase.Open(t), admin.OrgID, api.RoleEditor)

	for _, table := range []string{"organisations", "members", "invitations", "obligated_parties", "sheets", "reference_overrides"} {
		assertErrorCode(t, api.ErrorCodeForbidden, execute(t, editor, "UPDATE "+table+" SET field_edits = '{}'"))
	}
}

func TestClaimingAnotherOrganisationIsRefused(t *testing.T) {
	owner := testdatabase.CreateOrganisation(t, testdatabase.Open(t))
	stranger := testdatabase.CreateOrganisation(t, testdatabase.Open(t))

	err := execute(t, store.Tenant{OrgID: owner.OrgID, UserID: stranger.UserID}, "SELECT 1")

	assertErrorCode(t, api.ErrorCodeMembershipRevoked, err)
}

func TestForeignKeysStayInsideTheOrganisation(t *testing.T) {
	database := testdatabase.Open(t)
	owner, stranger := testdatabase.CreateOrganisation(t, database), testdatabase.CreateOrganisation(t, database)
	project := testdatabase.NewProject()
	testdatabase.Insert(t, database, owner, project)

	err := execute(t, stranger, "INSERT INTO operations (project_id, sheet_code) VALUES (?, 'BAR-EN-101')", project.ID)

	_, isViolation := store.GetViolatedForeignKey(err)
	assert.True(t, isViolation, "%v", err)
}

func TestTenantDoesNotOutliveItsTransaction(t *testing.T) {
	database, err := store.Open(t.Context(), testdatabase.CreateMigrated(t), 1)
	require.NoError(t, err)
	defer database.Close()
	testdatabase.Insert(t, database, testdatabase.CreateOrganisation(t, database), testdatabase.NewProject())

	var isReset bool
	err = database.AsOwner(t.Context()).Raw("SELECT current_org_id() IS NULL AND current_user = session_user").Scan(&isReset).Error

	require.NoError(t, err)
	assert.True(t, isReset)
}
