package httpapi_test

import (
	"bytes"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"adret/server/api"
	"adret/server/internal/apperror"
	"adret/server/internal/httpapi/apitest"
	"adret/server/internal/store"
	"adret/server/internal/testdatabase"
)

type limitFixture struct {
	server    *apitest.Server
	admin     *apitest.Client
	projectID uuid.UUID
}

func newLimitFixture(t *testing.T) limitFixture {
	server := apitest.Start(t)
	admin, project := server.CreateOrganisation(), testdatabase.NewProject()
	testdatabase.Insert(t, server.Store, admin.Tenant, project)
	return limitFixture{server, admin, project.ID}
}

func (f limitFixture) newFaceFields(vertexCount, panelCount int) map[string]any {
	return map[string]any{"projectId": f.projectID, "tilt": 30, "azimuth": 0, "panelCount": panelCount, "vertices": make([]api.Point3, vertexCount)}
}

func (f limitFixture) postFace() uuid.UUID {
	return *apitest.Decode[api.RoofFace](f.admin.Send("POST", "/roof-faces", f.newFaceFields(3, 0)).RequireStatus(http.StatusCreated)).ID
}

func newZoneFields(faceID uuid.UUID, vertexCount int) map[string]any {
	return map[string]any{"roofFaceId": faceID, "lossPct": 50, "vertices": make([]api.Point2, vertexCount)}
}

func newCreateMutations(count int, entity api.EntityName, fields map[string]any) []api.Mutation {
	mutations := make([]api.Mutation, count)
	for index := range mutations {
		mutations[index] = newCreateMutation(entity, fields)
	}
	return mutations
}

func requireAllAccepted(t *testing.T, response api.PushResponse) {
	t.Helper()
	for _, result := range response.Results {
		require.Nil(t, result.Error)
	}
}

func assertFieldRefused(t *testing.T, response *apitest.Response, field, reason string) {
	t.Helper()
	fieldError := response.RequireError(http.StatusUnprocessableEntity, api.ErrorCodeValidationFailed).FieldErrors[0]
	assert.Equal(t, []string{field, reason}, []string{fieldError.Field, fieldError.Code})
}

// padWithSpaces returns content followed by spaces, in size bytes.
func padWithSpaces(content []byte, size int) []byte {
	return slices.Concat(content, bytes.Repeat([]byte(" "), size-len(content)))
}

func TestNameHasAtMost200Characters(t *testing.T) {
	f := newLimitFixture(t)
	rename := func(characterCount int) *apitest.Response {
		return f.admin.Send("PATCH", "/projects/"+f.projectID.String(), map[string]any{"clientName": strings.Repeat("é", characterCount)})
	}

	rename(200).RequireStatus(http.StatusOK)
	assertFieldRefused(t, rename(201), "clientName", apperror.FieldTooLong)
}

func TestRoofFaceHasAtMost64Vertices(t *testing.T) {
	f := newLimitFixture(t)

	f.admin.Send("POST", "/roof-faces", f.newFaceFields(64, 0)).RequireStatus(http.StatusCreated)
	assertFieldRefused(t, f.admin.Send("POST", "/roof-faces", f.newFaceFields(65, 0)), "vertices", apperror.FieldTooLong)
}

func TestShadeZoneHasAtMost64Vertices(t *testing.T) {
	f := newLimitFixture(t)
	faceID := f.postFace()

	f.admin.Send("POST", "/shade-zones", newZoneFields(faceID, 64)).RequireStatus(http.StatusCreated)
	assertFieldRefused(t, f.admin.Send("POST", "/shade-zones", newZoneFields(faceID, 65)), "vertices", apperror.FieldTooLong)
}

func TestRoofFaceHasAtMost1000Panels(t *testing.T) {
	f := newLimitFixture(t)

	f.admin.Send("POST", "/roof-faces", f.newFaceFields(4, 1000)).RequireStatus(http.StatusCreated)
	assertFieldRefused(t, f.admin.Send("POST", "/roof-faces", f.newFaceFields(4, 1001)), "panelCount", apperror.FieldOutOfRange)
}

func TestProjectHasAtMost50RoofFaces(t *testing.T) {
	f := newLimitFixture(t)

	requireAllAccepted(t, sendPush(f.admin, newCreateMutations(50, api.EntityNameRoofFace, f.newFaceFields(3, 0))...))
	f.admin.Send("POST", "/roof-faces", f.newFaceFields(3, 0)).RequireError(http.StatusUnprocessableEntity, api.ErrorCodeLimitExceeded)
}

func TestProjectHasAtMost200ShadeZonesOverAllItsFaces(t *testing.T) {
	f := newLimitFixture(t)

	requireAllAccepted(t, sendPush(f.admin, newCreateMutations(200, api.EntityNameShadeZone, newZoneFields(f.postFace(), 3))...))
	f.admin.Send("POST", "/shade-zones", newZoneFields(f.postFace(), 3)).RequireError(http.StatusUnprocessableEntity, api.ErrorCodeLimitExceeded)
}

func TestPushHasAtMost200Mutations(t *testing.T) {
	admin := apitest.Start(t).CreateOrganisation()
	mutations := newCreateMutations(201, api.EntityNameObligatedParty, newPartyFields())

	assertFieldRefused(t, admin.Send("POST", "/sync", newPushBody(admin, mutations...)), "mutations", apperror.FieldTooLong)
	requireAllAccepted(t, sendPush(admin, mutations[:200]...))
}

func TestBatchHasAtMost5000Operations(t *testing.T) {
	f := newLimitFixture(t)
	party := testdatabase.NewObligatedParty()
	batch := testdatabase.NewBatch(party.ID)
	testdatabase.Insert(t, f.server.Store, f.admin.Tenant, party, batch)
	require.NoError(t, f.server.Store.WithTenantTransaction(t.Context(), f.admin.Tenant, func(tx *store.Tx) error {
		return tx.Execute(`INSERT INTO operations (project_id, batch_id, sheet_code, reference, is_eligible, status)
			SELECT $1, $2, 'BAR-EN-101', number, true, 'batched' FROM generate_series(1, 4999) number`, f.projectID, batch.ID)
	}))
	addOperation := func() *apitest.Response {
		operation := testdatabase.NewOperation(f.projectID)
		operation.IsEligible = true
		testdatabase.Insert(t, f.server.Store, f.admin.Tenant, operation)
		return f.admin.Send("PATCH", "/batches/"+batch.ID.String(), map[string]any{"addOperationIds": []uuid.UUID{operation.ID}})
	}

	addOperation().RequireStatus(http.StatusOK)
	addOperation().RequireError(http.StatusUnprocessableEntity, api.ErrorCodeLimitExceeded)
}

func TestFileHasAtMostTenMegabytes(t *testing.T) {
	f := newLimitFixture(t)
	f.admin.Send("POST", "/simulations", map[string]any{"projectId": f.projectID, "buyPrice": "0.2", "sellPrice": "0.04"}).RequireStatus(http.StatusCreated)
	proposal := &store.Proposal{ProjectID: f.projectID, SimulationID: f.projectID}
	testdatabase.Insert(t, f.server.Store, f.admin.Tenant, proposal)
	upload := func(size int) *apitest.Response {
		return f.admin.SendBytes("PUT", "/proposals/"+proposal.ID.String()+"/file", "application/pdf", padWithSpaces([]byte("%PDF-1.7 %%EOF"), size))
	}

	upload(10<<20+1).RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodeLimitExceeded)
	upload(10 << 20).RequireStatus(http.StatusNoContent)
}
