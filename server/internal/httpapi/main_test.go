package httpapi_test

import (
	"testing"

	"adret/server/internal/testdatabase"
)

func TestMain(m *testing.M) {
	testdatabase.Main(m)
}
