package httpapi_test

import (
	"encoding/json"
	"maps"
	"math/rand/v2"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"adret/server/api"
	"adret/server/internal/httpapi/apitest"
	"adret/server/internal/proposal/proposaltest"
	"adret/server/internal/referencedata"
	"adret/server/internal/store"
	"adret/server/internal/testdatabase"
)

// malformedFixture is an organisation with one record of each entity.
type malformedFixture struct {
	valueGenerator
	t        *testing.T
	admin    *apitest.Client
	contract *openapi3.T
	// recordsByCollection holds the records in the wire format.
	recordsByCollection map[string]map[string]any
}

// contractRoute is one operation of the contract.
type contractRoute struct {
	method, path string
	parameters   openapi3.Parameters
	content      openapi3.Content
}

func newMalformedFixture(t *testing.T) malformedFixture {
	server := apitest.Start(t)
	contract, err := apitest.LoadContract()
	require.NoError(t, err)
	f := malformedFixture{
		valueGenerator: valueGenerator{rand.New(rand.NewPCG(*malformedSeed, 0)), map[string]string{}},
		t:              t, admin: server.CreateOrganisation(), contract: contract, recordsByCollection: map[string]map[string]any{},
	}
	f.createRecords(server.Store)
	for entity, schema := range f.getRecordSchemas() {
		records := apitest.Decode[[]map[string]any](f.admin.Send("GET", "/"+getCollection(schema), nil))
		require.NotEmpty(t, records, "createRecords needs a %s", entity)
		f.recordsByCollection[getCollection(schema)] = records[0]
		f.idsByField[string(entity)+"Id"] = records[0]["id"].(string)
	}
	// content is write-only, so no record holds it.
	f.recordsByCollection["proposals"]["content"] = f.toJSONObject(proposaltest.NewContent())
	f.idsByField["orgId"] = f.admin.OrgID.String()
	return f
}

func (f malformedFixture) createRecords(database *store.Store) {
	post := func(path string, fields map[string]any) string {
		return apitest.Decode[map[string]any](f.admin.Send("POST", path, fields).RequireStatus(http.StatusCreated))["id"].(string)
	}
	project, party := testdatabase.NewProject(), testdatabase.NewObligatedParty()
	batch := testdatabase.NewBatch(party.ID)
	batch.Status, batch.ClosedAt = api.BatchStatusClosed, &project.CreatedAt
	batch.PartySnapshot = store.JSON(`{"name": "Sud", "siren": "552081317", "registryAccountId": "1", "pricePerMWhc": "8", "precarityPricePerMWhc": null}`)
	testdatabase.Insert(f.t, database, f.admin.Tenant, project, party, batch,
		&testdatabase.Settlement{BatchID: batch.ID, PaidAt: "2026-12-01", Reference: "VIR-1"},
		&testdatabase.ReferenceOverride{TableName: api.ReferenceTableNameYield, RowKey: "69", Value: store.JSON(`{"value": 1400}`)})

	sheet := f.getBundledSheetFields()
	post("/sheets", sheet)
	operationID := post("/operations", map[string]any{
		"projectId": project.ID, "sheetCode": sheet["code"], "signedAt": sheet["validFrom"], "params": map[string]any{"insulatedAreaM2": 70.1},
	})
	post("/grant-applications", map[string]any{"operationId": operationID})
	post("/contractors", map[string]any{"name": "Isolation du Rhône", "siren": "732829320"})
	post("/invitations", map[string]any{"email": "new@example.com", "role": "editor"})
	faceID := post("/roof-faces", map[string]any{"projectId": project.ID, "tilt": 30, "azimuth": 0, "vertices": make([]api.Point3, 3)})
	post("/shade-zones", map[string]any{"roofFaceId": faceID, "lossPct": 50, "vertices": make([]api.Point2, 3)})
	post("/simulations", map[string]any{"projectId": project.ID, "buyPrice": "0.2", "sellPrice": "0.04"})
	post("/proposals", map[string]any{
		"projectId": project.ID, "simulationId": project.ID, "inputsHash": "hash", "systemCost": "9000",
		"kWp": proposaltest.KWp, "annualKWh": proposaltest.AnnualKWh, "content": proposaltest.NewContent(),
	})
}

func (f malformedFixture) getBundledSheetFields() map[string]any {
	sheets := referencedata.GetBundle().Data.Sheets
	index := slices.IndexFunc(sheets, func(sheet api.SheetDefinition) bool { return sheet.Code == "BAR-EN-101" })
	return selectWritableFields(f.getRecordSchemas()[api.EntityNameSheet], f.toJSONObject(sheets[index]), api.MutationActionCreate)
}

func (f malformedFixture) toJSONObject(value any) (object map[string]any) {
	require.NoError(f.t, json.Unmarshal(f.encode(value), &object))
	return object
}

func (f malformedFixture) getRecordSchemas() map[api.EntityName]*openapi3.Schema {
	schemas := map[api.EntityName]*openapi3.Schema{}
	for _, schema := range f.contract.Components.Schemas {
		if options, isRecord := schema.Value.Extensions["x-record"].(map[string]any); isRecord {
			schemas[api.EntityName(options["entity"].(string))] = schema.Value
		}
	}
	return schemas
}

func getCollection(schema *openapi3.Schema) string {
	return schema.Extensions["x-record"].(map[string]any)["collection"].(string)
}

func selectWritableFields(schema *openapi3.Schema, record map[string]any, action api.MutationAction) map[string]any {
	fields := maps.Clone(record)
	maps.DeleteFunc(fields, func(name string, _ any) bool {
		property := schema.Properties[name]
		return property == nil || property.Value.ReadOnly ||
			action == api.MutationActionUpdate && property.Value.Extensions["x-immutable"] == true
	})
	return fields
}

func (f malformedFixture) listRoutes() (routes []contractRoute) {
	for _, path := range slices.Sorted(maps.Keys(f.contract.Paths.Map())) {
		item := f.contract.Paths.Value(path)
		for _, method := range slices.Sorted(maps.Keys(item.Operations())) {
			operation := item.GetOperation(method)
			route := contractRoute{method: method, path: path, parameters: slices.Concat(item.Parameters, operation.Parameters)}
			if operation.RequestBody != nil {
				route.content = operation.RequestBody.Value.Content
			}
			routes = append(routes, route)
		}
	}
	return routes
}

// getPath returns the route's path with the id of an existing record, if it names a collection.
func (f malformedFixture) getPath(route contractRoute) string {
	id, isRecord := f.recordsByCollection[strings.Split(route.path, "/")[1]]["id"].(string)
	if !isRecord {
		id = f.admin.OrgID.String()
	}
	return strings.Replace(route.path, "{id}", id, 1)
}

func (f malformedFixture) encode(value any) []byte {
	text, err := json.Marshal(value)
	require.NoError(f.t, err)
	return text
}
