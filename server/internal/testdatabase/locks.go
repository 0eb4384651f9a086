package testdatabase

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"adret/server/internal/store"
)

// RunOverlapping runs first in a transaction of tenant, starts second, and commits first only once
// second waits for the write lock. It returns the error of second.
func RunOverlapping(t testing.TB, database *store.Store, tenant store.Tenant, first func(*store.Tx) error, second func() error) error {
	t.Helper()
	secondResult := make(chan error, 1)
	require.NoError(t, database.WithTenantTransaction(t.Context(), tenant, func(tx *store.Tx) error {
		if err := first(tx); err != nil {
			return err
		}
		go func() { secondResult <- second() }()
		WaitUntilBlocking(t, tx)
		return nil
	}))
	return <-secondResult
}

// WaitUntilBlocking returns once another transaction waits for a lock that tx holds.
func WaitUntilBlocking(t testing.TB, tx *store.Tx) {
	t.Helper()
	require.Eventually(t, func() bool { return isBlockingAnother(tx) },
		10*time.Second, 5*time.Millisecond, "no transaction waited for the lock")
}

func isBlockingAnother(tx *store.Tx) (isBlocking bool) {
	_ = tx.QueryRow(`SELECT EXISTS (SELECT FROM pg_locks
		WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid)))`).Scan(&isBlocking)
	return isBlocking
}
