package httpapi_test

import (
	"fmt"
	"maps"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"

	"adret/server/api"
	"adret/server/internal/httpapi/apitest"
)

const (
	requestsPerRoute   = 12
	mutationsPerEntity = 100
	jsonMediaType      = "application/json"
)

func describeRequest(method, path string, body []byte) string {
	return fmt.Sprintf("-malformed.seed=%d: %s %.200s %.500q", *malformedSeed, method, path, body)
}

// assertRefused sends a request that cannot be valid, and expects a 4xx with a reason.
func (f malformedFixture) assertRefused(method, path, contentType string, body []byte) {
	f.t.Helper()
	response := f.admin.SendBytes(method, path, contentType, body)
	if assert.Equal(f.t, 4, response.Status/100, "%s: %d %.300s", describeRequest(method, path, body), response.Status, response.Body) {
		assert.NotEmpty(f.t, apitest.Decode[api.Error](response).Message)
	}
}

// assertNoServerError sends a request that may happen to be valid.
func (f malformedFixture) assertNoServerError(method, path string, body []byte) {
	f.t.Helper()
	response := f.admin.SendBytes(method, path, jsonMediaType, body)
	assert.Less(f.t, response.Status, http.StatusInternalServerError, describeRequest(method, path, body))
}

// generateFields returns plausible fields: either generated ones, or those of the existing record.
func (f malformedFixture) generateFields(schema *openapi3.Schema, action api.MutationAction) map[string]any {
	fields := f.recordsByCollection[getCollection(schema)]
	if f.IntN(3) == 0 {
		fields = f.generateObject(schema)
	}
	return selectWritableFields(schema, fields, action)
}

func (f malformedFixture) generateBody(route contractRoute) any {
	for _, schema := range f.getRecordSchemas() {
		switch route.path {
		case "/" + getCollection(schema):
			return f.generateFields(schema, api.MutationActionCreate)
		case "/" + getCollection(schema) + "/{id}":
			return f.generateFields(schema, api.MutationActionUpdate)
		}
	}
	return f.generateValid("", route.content.Get(jsonMediaType).Schema.Value)
}

func TestEveryRouteRefusesABodyThatIsNotItsFormat(t *testing.T) {
	f := newMalformedFixture(t)

	for _, route := range f.listRoutes() {
		for mediaType := range route.content {
			for _, body := range [][]byte{nil, []byte("null"), []byte("[]"), []byte(`"\u0000"`), []byte("1e400"), f.generateBytes()} {
				f.assertRefused(route.method, f.getPath(route), mediaType, body)
			}
			f.assertRefused(route.method, f.getPath(route), "text/csv", []byte("{}"))
		}
	}
}

func TestEveryRouteRefusesTruncatedJSON(t *testing.T) {
	f := newMalformedFixture(t)

	for _, route := range f.listRoutes() {
		if route.content.Get(jsonMediaType) != nil {
			body := f.encode(f.generateBody(route))
			f.assertRefused(route.method, f.getPath(route), jsonMediaType, body[:f.IntN(len(body))])
		}
	}
}

func TestEveryUploadRefusesRandomBytes(t *testing.T) {
	f := newMalformedFixture(t)

	for _, route := range f.listRoutes() {
		form := route.content.Get("multipart/form-data")
		if form == nil {
			continue
		}
		field := slices.Sorted(maps.Keys(form.Schema.Value.Properties))[0]
		for _, signature := range []string{"", "\x89PNG\r\n\x1a\n", "\xff\xd8\xff", "PK\x03\x04", "\xff\xfe", "Horodate;Valeur\n"} {
			file := apitest.File{Name: "upload", Content: append([]byte(signature), f.generateBytes()...)}
			response := f.admin.SendFiles(route.method, f.getPath(route), field, file)
			assert.Equal(t, http.StatusUnprocessableEntity, response.Status, describeRequest(route.method, route.path, file.Content))
		}
	}
}

func TestNoRouteFailsOnAnExtremeValue(t *testing.T) {
	f := newMalformedFixture(t)

	for _, route := range f.listRoutes() {
		if route.content.Get(jsonMediaType) == nil {
			continue
		}
		for range requestsPerRoute {
			f.assertNoServerError(route.method, f.getPath(route), f.encode(f.corruptOneNode(f.generateBody(route))))
		}
	}
}

func TestNoRouteFailsOnAnExtremeParameter(t *testing.T) {
	f := newMalformedFixture(t)

	for _, route := range f.listRoutes() {
		for _, parameter := range route.parameters {
			for range requestsPerRoute / 3 {
				text := url.QueryEscape(pickOne(f.valueGenerator, extremeTexts))
				path := f.getPath(route) + "?" + parameter.Value.Name + "=" + text
				if parameter.Value.In == openapi3.ParameterInPath {
					path = strings.Replace(route.path, "{id}", text, 1)
				}
				f.assertNoServerError(route.method, path, nil)
			}
		}
	}
}

func TestExtremeMutationsNeitherFailAPushNorBreakAPull(t *testing.T) {
	f := newMalformedFixture(t)
	schemas := f.getRecordSchemas()

	for _, entity := range slices.Sorted(maps.Keys(schemas)) {
		var mutations []any
		for range mutationsPerEntity {
			mutation := f.generateObject(f.contract.Components.Schemas["Mutation"].Value)
			action := pickOne(f.valueGenerator, []api.MutationAction{api.MutationActionCreate, api.MutationActionUpdate})
			mutation["entity"], mutation["action"] = entity, action
			mutation["fields"] = f.corruptOneNode(f.generateFields(schemas[entity], action))
			if action == api.MutationActionUpdate {
				mutation["entityId"] = f.idsByField[string(entity)+"Id"]
			}
			mutations = append(mutations, mutation)
			if f.IntN(10) == 0 {
				mutations = append(mutations, f.corruptOneNode(mutation))
			}
		}
		for batch := range slices.Chunk(mutations, 40) {
			body := map[string]any{"orgId": f.admin.OrgID, "deviceId": f.admin.UserID, "sentAt": "2026-12-01T09:00:00Z", "mutations": batch}
			response := f.admin.Send("POST", "/sync", body)
			assert.Equal(t, http.StatusOK, response.Status, "-malformed.seed=%d: %s: %.300s", *malformedSeed, entity, response.Body)
		}
	}

	// The client checks each response against the contract, so no accepted value broke a record.
	f.admin.Send("GET", "/sync", nil).RequireStatus(http.StatusOK)
	f.admin.Send("GET", "/audit-entries?limit=2000", nil).RequireStatus(http.StatusOK)
}
