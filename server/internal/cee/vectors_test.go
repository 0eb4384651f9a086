package cee_test

import (
	"encoding/json"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"adret/server/api"
	"adret/server/internal/cee"
	"adret/server/internal/referencedata"
)

const today = "2027-01-11"

var bundledData = referencedata.GetBundle().Data

// loadCases reads the cases of every file that matches pattern under testdata/. The app's tests
// read the same files.
func loadCases[Case any](t *testing.T, pattern string) []Case {
	t.Helper()
	paths, err := filepath.Glob(filepath.Join("../../../testdata", pattern))
	require.NoError(t, err)
	require.NotEmpty(t, paths)
	var cases []Case
	for _, path := range paths {
		text, err := os.ReadFile(path)
		require.NoError(t, err)
		var fileCases []Case
		require.NoError(t, json.Unmarshal(text, &fileCases), path)
		cases = append(cases, fileCases...)
	}
	return cases
}

func convertJSON(t *testing.T, source, target any) {
	t.Helper()
	text, err := json.Marshal(source)
	require.NoError(t, err)
	require.NoError(t, json.Unmarshal(text, target))
}

// summarizeResult returns result under the keys that a vector can expect.
func summarizeResult(t *testing.T, result cee.Result) map[string]any {
	failedCriteria, warnings := []string{}, []api.WarningCode{}
	for _, row := range result.Eligibility {
		if !row.Pass {
			failedCriteria = append(failedCriteria, row.Criterion)
		}
	}
	for _, warning := range result.Warnings {
		warnings = append(warnings, warning.Code)
	}
	var summary map[string]any
	convertJSON(t, map[string]any{
		"sheetVersion":     result.SheetVersion,
		"baseCumac":        (*json.Number)(result.BaseCumac),
		"precarityFactor":  (*json.Number)(result.PrecarityFactor),
		"finalCumac":       (*json.Number)(result.FinalCumac),
		"certificateClass": result.CertificateClass,
		"failedCriteria":   failedCriteria,
		"warnings":         warnings,
	}, &summary)
	return summary
}

func TestVectors(t *testing.T) {
	type vector struct {
		cee.Input
		Name     string
		Expected map[string]any
	}
	for _, vector := range loadCases[vector](t, "cee/*.json") {
		t.Run(vector.Name, func(t *testing.T) {
			summary := summarizeResult(t, cee.Evaluate(vector.Input, bundledData, today))

			for key, expected := range vector.Expected {
				require.Contains(t, summary, key)
				require.Equal(t, expected, summary[key], key)
			}
		})
	}
}
