package httpapi_test

import (
	"fmt"
	"net/http"
	"os"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"adret/server/api"
	"adret/server/internal/httpapi/apitest"
	"adret/server/internal/proposal"
	"adret/server/internal/proposal/proposaltest"
	"adret/server/internal/testdatabase"
)

const loadCurvePath = "/load-curve-summaries"

var samplePDF = []byte("%PDF-1.7 first %%EOF")

// createProposalPath creates a first version and returns the path of its record.
func createProposalPath(t *testing.T, server *apitest.Server, client *apitest.Client) string {
	t.Helper()
	project := testdatabase.NewProject()
	testdatabase.Insert(t, server.Store, client.Tenant, project)
	client.Send(http.MethodPost, "/simulations", map[string]any{
		"id": project.ID, "projectId": project.ID, "buyPrice": "0.2001", "sellPrice": "0.011",
	}).RequireStatus(http.StatusCreated)
	proposalID := uuid.New()
	client.Send(http.MethodPost, "/proposals", map[string]any{
		"id": proposalID, "projectId": project.ID, "simulationId": project.ID, "inputsHash": "hash", "systemCost": "9000",
		"kWp": proposaltest.KWp, "annualKWh": proposaltest.AnnualKWh, "content": proposaltest.NewContent(),
	}).RequireStatus(http.StatusCreated)
	return fmt.Sprintf("/proposals/%s", proposalID)
}

func uploadPDF(client *apitest.Client, proposalPath string, content []byte) *apitest.Response {
	return client.SendBytes(http.MethodPut, proposalPath+"/file", proposal.PDFContentType, content)
}

func readLoadCurveFile(t *testing.T, name string) apitest.File {
	t.Helper()
	content, err := os.ReadFile("../../../testdata/load-curves/files/" + name)
	require.NoError(t, err)
	return apitest.File{Name: "Enedis_Conso_Heure_00000000000001.csv", Content: content}
}

func TestUploadedPDFIsServedAtTheFileURI(t *testing.T) {
	server := apitest.Start(t)
	admin := server.CreateOrganisation()
	path := createProposalPath(t, server, admin)

	uploadPDF(admin, path, samplePDF).RequireStatus(http.StatusNoContent)

	viewer := server.CreateMember(admin.OrgID, api.RoleViewer)
	record := apitest.Decode[api.Proposal](viewer.Send(http.MethodGet, path, nil))
	assert.Equal(t, samplePDF, viewer.Send(http.MethodGet, *record.FileURI, nil).RequireStatus(http.StatusOK).Body)
}

func TestFirstPDFOfAVersionIsKept(t *testing.T) {
	server := apitest.Start(t)
	admin := server.CreateOrganisation()
	path := createProposalPath(t, server, admin)
	uploadPDF(admin, path, samplePDF)

	uploadPDF(admin, path, []byte("%PDF-1.7 second %%EOF")).RequireStatus(http.StatusNoContent)

	assert.Equal(t, samplePDF, admin.Send(http.MethodGet, path+"/file", nil).Body)
}

func TestTruncatedPDFIsRefused(t *testing.T) {
	server := apitest.Start(t)
	admin := server.CreateOrganisation()

	uploadPDF(admin, createProposalPath(t, server, admin), samplePDF[:10]).
		RequireError(http.StatusUnprocessableEntity, api.ErrorCodeValidationFailed)
}

func TestViewerCannotUploadAPDF(t *testing.T) {
	server := apitest.Start(t)
	admin := server.CreateOrganisation()
	viewer := server.CreateMember(admin.OrgID, api.RoleViewer)

	uploadPDF(viewer, createProposalPath(t, server, admin), samplePDF).RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestAnotherOrganisationCannotReachAPDF(t *testing.T) {
	server := apitest.Start(t)
	admin, outsider := server.CreateOrganisation(), server.CreateOrganisation()
	path := createProposalPath(t, server, admin)
	uploadPDF(admin, path, samplePDF)

	outsider.Send(http.MethodGet, path+"/file", nil).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	uploadPDF(outsider, path, samplePDF).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestLoadCurveSummaryHoldsNoMeterNumber(t *testing.T) {
	admin := apitest.Start(t).CreateOrganisation()

	response := admin.SendFiles(http.MethodPost, loadCurvePath, "files", readLoadCurveFile(t, "two-days.csv"))

	assert.Equal(t, 2, apitest.Decode[api.LoadCurveSummary](response.RequireStatus(http.StatusOK)).MeasuredDayCount)
	assert.NotContains(t, string(response.Body), "00000000000001")
}

func TestLoadCurveRefusalLocatesTheFile(t *testing.T) {
	admin := apitest.Start(t).CreateOrganisation()

	refusal := admin.SendFiles(http.MethodPost, loadCurvePath, "files",
		readLoadCurveFile(t, "two-days.csv"), readLoadCurveFile(t, "indexes.csv"),
	).RequireError(http.StatusUnprocessableEntity, api.ErrorCodeLoadCurveDaily)

	assert.Equal(t, "files[1]", refusal.FieldErrors[0].Field)
}

func TestViewerCannotImportALoadCurve(t *testing.T) {
	server := apitest.Start(t)
	viewer := server.CreateMember(server.CreateOrganisation().OrgID, api.RoleViewer)

	viewer.SendFiles(http.MethodPost, loadCurvePath, "files", readLoadCurveFile(t, "two-days.csv")).
		RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
}
