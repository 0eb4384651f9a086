package store_test

import (
	"context"
	"crypto/rand"
	"net/url"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"adret/server/internal/testdatabase"
)

// createOwnerRole creates a role that is not a superuser, for the duration of the test.
func createOwnerRole(t *testing.T) *url.Userinfo {
	name, password := "adret_test_"+strings.ToLower(rand.Text()), rand.Text()
	server := testdatabase.Open(t).AsOwner(context.Background())
	require.NoError(t, server.Exec("CREATE ROLE "+name+" LOGIN CREATEROLE PASSWORD '"+password+"' ROLE CURRENT_USER").Error)
	t.Cleanup(func() { assert.NoError(t, server.Exec("DROP ROLE "+name).Error) })
	// From PostgreSQL 16, CREATEROLE can grant only a role that it created or administers.
	if queryAsOwner[int](t, "SELECT current_setting('server_version_num')::integer") >= 160000 {
		require.NoError(t, server.Exec("GRANT adret_runtime TO "+name+" WITH ADMIN TRUE, SET FALSE").Error)
	}
	return url.UserPassword(name, password)
}

func createDatabaseOwnedBy(t *testing.T, owner *url.Userinfo) string {
	databaseURL, err := url.Parse(testdatabase.CreateEmpty(t))
	require.NoError(t, err)
	statement := "ALTER DATABASE " + strings.TrimPrefix(databaseURL.Path, "/") + " OWNER TO " + owner.Username()
	require.NoError(t, testdatabase.Open(t).AsOwner(t.Context()).Exec(statement).Error)
	databaseURL.User = owner
	return databaseURL.String()
}

func migrateConcurrently(t *testing.T, databaseURLs ...string) {
	var group sync.WaitGroup
	for _, databaseURL := range databaseURLs {
		database := testdatabase.OpenURL(t, databaseURL)
		group.Go(func() { assert.NoError(t, database.Migrate(t.Context())) })
	}
	group.Wait()
}

func TestUnmigratedDatabaseIsRefused(t *testing.T) {
	database := testdatabase.OpenURL(t, testdatabase.CreateEmpty(t))

	assert.ErrorContains(t, database.RequireMigrated(t.Context()), "pending migrations")
}

func TestTwoInstancesMigrateOneDatabase(t *testing.T) {
	databaseURL := testdatabase.CreateEmpty(t)

	migrateConcurrently(t, databaseURL, databaseURL)

	assert.NoError(t, testdatabase.OpenURL(t, databaseURL).RequireMigrated(t.Context()))
}

func TestOrdinaryOwnerMigratesTwoDatabasesAtOnce(t *testing.T) {
	owner := createOwnerRole(t)
	databaseURLs := []string{createDatabaseOwnedBy(t, owner), createDatabaseOwnedBy(t, owner)}

	migrateConcurrently(t, databaseURLs...)

	for _, databaseURL := range databaseURLs {
		database := testdatabase.OpenURL(t, databaseURL)
		testdatabase.Insert(t, database, testdatabase.CreateOrganisation(t, database), testdatabase.NewProject())
	}
}
