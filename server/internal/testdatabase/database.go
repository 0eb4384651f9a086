// Package testdatabase gives tests a real, migrated PostgreSQL database on the server at
// DATABASE_URL. A missing server fails the tests.
package testdatabase

import (
	"context"
	"crypto/rand"
	"fmt"
	"net/url"
	"os"
	"strings"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"adret/server/internal/store"
)

const (
	defaultServerURL = "postgres://localhost:5432/postgres?sslmode=disable"
	// maintenanceDatabase exists on every server, whereas the database of DATABASE_URL may not yet.
	maintenanceDatabase = "postgres"
	maxConnections      = 6
)

// shared is the database of the test package. Tests are isolated by their organisations.
var shared struct {
	once      sync.Once
	isManaged bool
	name      string
	store     *store.Store
	err       error
}

// Main runs the tests of a package, then drops its database. Call it from TestMain.
func Main(m *testing.M) {
	shared.isManaged = true
	exitCode := m.Run()
	if shared.store != nil {
		_ = shared.store.Close()
	}
	if shared.name != "" {
		if err := dropDatabase(shared.name); err != nil {
			fmt.Fprintln(os.Stderr, err)
			exitCode = 1
		}
	}
	os.Exit(exitCode)
}

// Open returns the database of the test package, and creates it on first use.
func Open(t testing.TB) *store.Store {
	t.Helper()
	require.True(t, shared.isManaged, "TestMain must call testdatabase.Main")
	shared.once.Do(func() {
		shared.name = generateName()
		if shared.err = cloneTemplate(shared.name); shared.err == nil {
			shared.store, shared.err = store.Open(context.Background(), getDatabaseURL(shared.name), maxConnections)
		}
	})
	require.NoError(t, shared.err, "the tests need PostgreSQL at DATABASE_URL")
	return shared.store
}

// CreateMigrated returns the URL of a migrated database that only this test uses.
func CreateMigrated(t testing.TB) string {
	t.Helper()
	return createForTest(t, cloneTemplate)
}

// CreateEmpty returns the URL of an unmigrated database that only this test uses.
func CreateEmpty(t testing.TB) string {
	t.Helper()
	return createForTest(t, func(name string) error { return executeOnServer("CREATE DATABASE " + name) })
}

// OpenURL opens the database at databaseURL until the end of the test.
func OpenURL(t testing.TB, databaseURL string) *store.Store {
	t.Helper()
	database, err := store.Open(t.Context(), databaseURL, maxConnections)
	require.NoError(t, err)
	t.Cleanup(func() { _ = database.Close() })
	return database
}

func createForTest(t testing.TB, create func(name string) error) string {
	t.Helper()
	name := generateName()
	require.NoError(t, create(name), "the tests need PostgreSQL at DATABASE_URL")
	t.Cleanup(func() { require.NoError(t, dropDatabase(name)) })
	return getDatabaseURL(name)
}

func generateName() string {
	return "adret_test_" + strings.ToLower(rand.Text())
}

func getServerURL() string {
	if serverURL := os.Getenv("DATABASE_URL"); serverURL != "" {
		return serverURL
	}
	return defaultServerURL
}

func getDatabaseURL(name string) string {
	databaseURL, err := url.Parse(getServerURL())
	if err != nil {
		panic("DATABASE_URL is not a URL")
	}
	databaseURL.Path = "/" + name
	return databaseURL.String()
}

func dropDatabase(name string) error {
	return executeOnServer("DROP DATABASE IF EXISTS " + name + " WITH (FORCE)")
}

func executeOnServer(statement string) error {
	return withServerConnection(func(ctx context.Context, connection *pgx.Conn) error {
		_, err := connection.Exec(ctx, statement)
		return err
	})
}

func withServerConnection(work func(context.Context, *pgx.Conn) error) error {
	ctx := context.Background()
	connection, err := pgx.Connect(ctx, getDatabaseURL(maintenanceDatabase))
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	return work(ctx, connection)
}
