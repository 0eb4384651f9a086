package referencedata_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"adret/server/api"
	"adret/server/internal/referencedata"
)

func TestValidateSolarOverride(t *testing.T) {
	repeatValue := func(value any, count int) []any { return slices.Repeat([]any{value}, count) }
	cases := []struct {
		name      string
		tableName api.ReferenceTableName
		rowKey    string
		values    []any
		isValid   bool
	}{
		{"a yield", "yield", "2A", []any{1600.0}, true},
		{"a row of factors", "orientation", "centre:30", repeatValue(0.9, 24), true},
		{"a monthly distribution", "monthly", "south:22.5:67.5", repeatValue(8.33, 12), true},
		{"a row of another table", "income", "any", nil, true},
		{"an overseas yield", "yield", "974", []any{1600.0}, false},
		{"a yield out of range", "yield", "69", []any{14893.0}, false},
		{"a yield as text", "yield", "69", []any{"1500"}, false},
		{"a short row of factors", "orientation", "centre:30", repeatValue(0.9, 23), false},
		{"months that do not add up to 100", "monthly", "south:22.5:67.5", repeatValue(9.0, 12), false},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			err := referencedata.ValidateSolarOverride(testCase.tableName, testCase.rowKey, map[string]any{"values": testCase.values})
			assert.Equal(t, testCase.isValid, err == nil, "error: %v", err)
		})
	}
}
