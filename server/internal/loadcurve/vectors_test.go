package loadcurve

import (
	"encoding/json"
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"adret/server/api"
	"adret/server/internal/apperror"
)

const vectorDirectory = "../../../testdata/load-curves"

type vector struct {
	Name     string
	Files    []string
	Expected struct {
		MeasuredKWh  float64
		TolerancePct float64
		IsRejected   bool
		// Code is optional.
		Code api.ErrorCode
	}
}

func readVectorFile(t *testing.T, relativePath string) []byte {
	t.Helper()
	content, err := os.ReadFile(filepath.Join(vectorDirectory, relativePath))
	require.NoError(t, err)
	return content
}

func TestVectors(t *testing.T) {
	paths, err := filepath.Glob(filepath.Join(vectorDirectory, "*.json"))
	require.NoError(t, err)
	require.NotEmpty(t, paths)
	for _, path := range paths {
		var vectors []vector
		require.NoError(t, json.Unmarshal(readVectorFile(t, filepath.Base(path)), &vectors))
		for _, testCase := range vectors {
			t.Run(testCase.Name, func(t *testing.T) { checkVector(t, testCase) })
		}
	}
}

func checkVector(t *testing.T, testCase vector) {
	var files [][]byte
	for _, path := range testCase.Files {
		files = append(files, readVectorFile(t, path))
	}

	readings, err := ReadFiles(files)

	expected := testCase.Expected
	if !expected.IsRejected {
		require.NoError(t, err)
		assert.InDelta(t, expected.MeasuredKWh, SumKWh(readings), expected.MeasuredKWh*expected.TolerancePct/100+1e-9)
		return
	}
	require.Error(t, err)
	assert.Equal(t, http.StatusUnprocessableEntity, apperror.From(err).Status)
	if expected.Code != "" {
		assert.Equal(t, expected.Code, apperror.From(err).Code)
	}
}
