package syncengine

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"adret/server/internal/testdatabase"
)

func TestEveryFieldHasAColumnOfItsType(t *testing.T) {
	contract, err := loadContract()
	require.NoError(t, err)
	owner := testdatabase.Open(t).AsOwner(t.Context())

	for _, entity := range contract.entities {
		for column, field := range entity.fieldsByColumn {
			var dataType string
			require.NoError(t, owner.Raw("SELECT data_type FROM information_schema.columns WHERE table_name = ? AND column_name = ?",
				entity.table, column).Scan(&dataType).Error)
			assert.NotEmpty(t, dataType, "%s.%s does not exist", entity.table, column)
			assert.Equal(t, field.isDecimal(), dataType == "numeric", "%s.%s is %s", entity.table, column, dataType)
			assert.Equal(t, field.isJSON(), dataType == "jsonb", "%s.%s is %s", entity.table, column, dataType)
		}
	}
}

func TestChildTablesMatchTheCascadingForeignKeys(t *testing.T) {
	contract, err := loadContract()
	require.NoError(t, err)
	owner := testdatabase.Open(t).AsOwner(t.Context())

	for _, entity := range contract.entities {
		var cascadingTables, declaredTables []string
		require.NoError(t, owner.Raw(`SELECT conrelid::regclass FROM pg_constraint
			JOIN pg_attribute ON attrelid = conrelid AND attname = 'sync_version'
			WHERE confrelid = ?::regclass AND confdeltype = 'c'`, entity.table).Scan(&cascadingTables).Error)
		for _, child := range childTables[entity.Name] {
			declaredTables = append(declaredTables, child.name)
		}
		assert.ElementsMatch(t, cascadingTables, declaredTables, entity.Name)
	}
}
