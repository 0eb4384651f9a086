package store_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"adret/server/api"
	"adret/server/internal/apperror"
	"adret/server/internal/store"
	"adret/server/internal/testdatabase"
)

func TestMain(m *testing.M) {
	testdatabase.Main(m)
}

// execute runs one statement under the runtime role.
func execute(t *testing.T, tenant store.Tenant, statement string, arguments ...any) error {
	return testdatabase.Open(t).WithTenantTransaction(t.Context(), tenant, func(tx *store.Tx) error {
		return tx.Exec(statement, arguments...).Error
	})
}

// queryAsOwner returns the result of a query that bypasses row-level security.
func queryAsOwner[T any](t *testing.T, query string, arguments ...any) T {
	t.Helper()
	var result T
	require.NoError(t, testdatabase.Open(t).AsOwner(t.Context()).Raw(query, arguments...).Scan(&result).Error)
	return result
}

func assertErrorCode(t *testing.T, expected api.ErrorCode, err error) {
	t.Helper()
	if assert.Error(t, err) {
		assert.Equal(t, expected, apperror.From(store.TranslateError(err)).Code, "%v", err)
	}
}
