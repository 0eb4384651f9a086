package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"adret/server/api"
	"adret/server/internal/httpapi/apitest"
)

func TestReferenceDataFitsTheContract(t *testing.T) {
	admin := apitest.Start(t).CreateOrganisation()

	data := apitest.Decode[api.ReferenceData](admin.Send("GET", "/reference-data", nil).RequireStatus(http.StatusOK))

	require.Len(t, data.Departements, 102)
	require.NotEmpty(t, data.Sheets)
}

func TestReferenceDataIsNotResentForItsETag(t *testing.T) {
	admin := apitest.Start(t).CreateOrganisation()
	etag := admin.Send("GET", "/reference-data", nil).Header.Get("ETag")

	response := admin.WithHeader("If-None-Match", etag).Send("GET", "/reference-data", nil)

	require.Empty(t, response.RequireStatus(http.StatusNotModified).Body)
}

func TestReferenceDataIsResentForAnOlderETag(t *testing.T) {
	admin := apitest.Start(t).CreateOrganisation()

	response := admin.WithHeader("If-None-Match", `"older"`).Send("GET", "/reference-data", nil)

	require.NotEmpty(t, response.RequireStatus(http.StatusOK).Body)
}
