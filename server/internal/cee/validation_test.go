package cee_test

import (
	"slices"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"adret/server/api"
	"adret/server/internal/cee"
)

type issue struct{ Code, Path string }

func listIssues(fieldErrors []api.FieldError) []issue {
	issues := []issue{}
	for _, fieldError := range fieldErrors {
		issues = append(issues, issue{Code: fieldError.Code, Path: fieldError.Field})
	}
	return issues
}

// setValue returns node, a decoded JSON value, with value at the path that keys give.
func setValue(node any, keys []string, value any) any {
	if len(keys) == 0 {
		return value
	}
	if items, isArray := node.([]any); isArray {
		index, _ := strconv.Atoi(keys[0])
		items[index] = setValue(items[index], keys[1:], value)
		return items
	}
	object := node.(map[string]any)
	object[keys[0]] = setValue(object[keys[0]], keys[1:], value)
	return object
}

func editHeatPumpSheet(t *testing.T, edits map[string]any) api.SheetDefinition {
	index := slices.IndexFunc(bundledData.Sheets, func(sheet api.SheetDefinition) bool {
		return sheet.Code == "BAR-TH-171" && sheet.Version == "A82-5"
	})
	var document any
	convertJSON(t, bundledData.Sheets[index], &document)
	for path, value := range edits {
		setValue(document, strings.Split(path, "."), value)
	}
	var sheet api.SheetDefinition
	convertJSON(t, document, &sheet)
	return sheet
}

func TestValidateSheet(t *testing.T) {
	type validationCase struct {
		Name     string
		Edits    map[string]any
		Expected []issue
	}
	for _, testCase := range loadCases[validationCase](t, "sheet-validation/cases.json") {
		t.Run(testCase.Name, func(t *testing.T) {
			sheet := editHeatPumpSheet(t, testCase.Edits)

			require.Equal(t, testCase.Expected, listIssues(cee.ValidateSheet(sheet, bundledData.Sheets)))
		})
	}
}

func TestBundledDataIsValid(t *testing.T) {
	for _, sheet := range bundledData.Sheets {
		require.Empty(t, cee.ValidateSheet(sheet, bundledData.Sheets), "%s %s", sheet.Code, sheet.Version)
	}
	for _, row := range bundledData.Income {
		require.Empty(t, cee.ValidateIncomeRow(row), row.Key)
	}
	for _, row := range bundledData.Grant {
		require.Empty(t, cee.ValidateGrantRow(row, bundledData.Sheets, bundledData.Grant), row.Key)
	}
}

func TestBundledSheetsHaveDistinctIDs(t *testing.T) {
	ids := map[string]bool{}
	for _, sheet := range bundledData.Sheets {
		ids[sheet.ID] = true
	}

	require.Len(t, ids, len(bundledData.Sheets))
}

func TestCeilingsBelowTheLowerBracketAreRefused(t *testing.T) {
	row := bundledData.Income[0]
	row.Intermediate = row.VeryModest

	require.Equal(t, []issue{{"ceilings_out_of_order", "intermediate"}}, listIssues(cee.ValidateIncomeRow(row)))
}

func TestASecondGrantRowForTheSameMeasureAndDatesIsRefused(t *testing.T) {
	row := bundledData.Grant[0]
	row.Key = "copy"

	issues := listIssues(cee.ValidateGrantRow(row, bundledData.Sheets, bundledData.Grant))

	require.Equal(t, []issue{{"overlapping_dates", "validFrom"}}, issues)
}
