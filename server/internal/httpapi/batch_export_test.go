package httpapi_test

import (
	"bytes"
	"encoding/xml"
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"adret/server/api"
	"adret/server/internal/batch"
	"adret/server/internal/httpapi/apitest"
	"adret/server/internal/store"
)

type exportedBatch struct {
	AccountID   string   `xml:"demandeur>compteRegistre"`
	ClientNames []string `xml:"operations>operation>nomBeneficiaire"`
	Postcodes   []string `xml:"operations>operation>codePostal"`
}

func parseExportedBatch(t *testing.T, content []byte) (exported exportedBatch) {
	require.NoError(t, xml.Unmarshal(content, &exported))
	return exported
}

func readWorkbookRows(t *testing.T, content []byte) [][]string {
	file, err := excelize.OpenReader(bytes.NewReader(content))
	require.NoError(t, err)
	defer file.Close()
	rows, err := file.GetRows(file.GetSheetName(0))
	require.NoError(t, err)
	return rows
}

func TestXMLExportHoldsEachOperationAndThePartyAccount(t *testing.T) {
	f := newBatchFixture(t)
	batchID, _ := f.createClosedBatch()

	assert.Equal(t, exportedBatch{
		AccountID:   "0042OB",
		ClientNames: []string{"Dupont & Fils <SARL>", "Dupont & Fils <SARL>"},
		Postcodes:   []string{"01000", "01000"},
	}, parseExportedBatch(t, f.exportBatch(batchID, "xml")))
}

func TestXLSXExportHasOneRowPerOperation(t *testing.T) {
	f := newBatchFixture(t)
	batchID, _ := f.createClosedBatch()

	rows := readWorkbookRows(t, f.exportBatch(batchID, "xlsx"))

	require.Len(t, rows, 3)
	assert.Equal(t, []string{"Énergies du Sud", "069805133", "", "OP-000001"}, rows[1][:4])
}

func TestFirstExportMarksTheBatchExported(t *testing.T) {
	f := newBatchFixture(t)
	batchID, _ := f.createClosedBatch()

	content := f.exportBatch(batchID, "xml")

	exported := f.getBatch(batchID)
	assert.Equal(t, api.BatchStatusExported, *exported.Status)
	assert.Equal(t, content, f.Send("GET", *exported.XMLFileURI, nil).Body)
}

func TestOpenBatchCannotBeExported(t *testing.T) {
	f := newBatchFixture(t)

	f.Send("POST", getBatchExportPath(f.createOpenBatch(), "xml"), nil).RequireError(http.StatusConflict, api.ErrorCodeBatchNotClosed)
}

func TestViewerDownloadsOnlyAStoredExport(t *testing.T) {
	f := newBatchFixture(t)
	batchID, _ := f.createClosedBatch()
	viewer := f.server.CreateMember(f.OrgID, api.RoleViewer)
	f.exportBatch(batchID, "xml")

	viewer.Send("GET", getBatchExportPath(batchID, "xml"), nil).RequireStatus(http.StatusOK)
	viewer.Send("GET", getBatchExportPath(batchID, "xlsx"), nil).RequireError(http.StatusConflict, api.ErrorCodeBatchNotExported)
	viewer.Send("POST", getBatchExportPath(batchID, "xlsx"), nil).RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestAnotherOrganisationFindsNoBatchFile(t *testing.T) {
	f := newBatchFixture(t)
	batchID, _ := f.createClosedBatch()
	f.exportBatch(batchID, "xml")
	outsider := f.server.CreateOrganisation()

	for _, response := range []*apitest.Response{
		outsider.Send("GET", getBatchExportPath(batchID, "xml"), nil),
		outsider.Send("POST", getBatchExportPath(batchID, "xml"), nil),
		outsider.Send("GET", "/batches/"+batchID.String()+"/history", nil),
	} {
		response.RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	}
}

// editBatchSources changes everything that the operation's figures and export came from.
func (f *batchFixture) editBatchSources(t *testing.T, operationID uuid.UUID) {
	operation := f.getOperation(operationID)
	f.patchRecord("/projects", operation.ProjectID, batchFields{"clientName": "Durand", "incomeBracket": "high"}).RequireStatus(http.StatusOK)
	f.patchRecord("/obligated-parties", f.partyID, batchFields{"name": "Autre", "precarityPricePerMWhc": "1"}).RequireStatus(http.StatusOK)
	f.patchRecord("/contractors", f.contractorID, batchFields{"name": "Autre", "qualifications": []any{}}).RequireStatus(http.StatusOK)

	referenceData := apitest.Decode[struct{ Sheets []batchFields }](f.Send("GET", "/reference-data", nil))
	index := slices.IndexFunc(referenceData.Sheets, func(sheet batchFields) bool { return sheet["id"] == operation.SheetID.String() })
	require.GreaterOrEqual(t, index, 0)
	f.createRecord("/sheets", referenceData.Sheets[index], batchFields{"id": uuid.New(), "precarityFactors": []any{}})
}

func TestLaterEditsChangeNeitherTheBatchNorItsOperations(t *testing.T) {
	f := newBatchFixture(t)
	batchID, operationID := f.createClosedBatch()
	expectedBatch, expectedMembers := f.getBatch(batchID), f.listMembers(batchID)

	f.editBatchSources(t, operationID)

	require.NoError(t, f.server.Store.WithTenantTransaction(t.Context(), f.Tenant, func(tx *store.Tx) error {
		return batch.RefreshStatuses(tx, nil, []uuid.UUID{batchID})
	}))
	assert.Equal(t, expectedBatch, f.getBatch(batchID))
	assert.Equal(t, expectedMembers, f.listMembers(batchID))
}

func TestLaterEditsChangeNoByteOfAnExport(t *testing.T) {
	f := newBatchFixture(t)
	batchID, operationID := f.createClosedBatch()
	expectedXML, expectedXLSX := f.exportBatch(batchID, "xml"), f.exportBatch(batchID, "xlsx")

	f.editBatchSources(t, operationID)

	assert.Equal(t, expectedXML, f.exportBatch(batchID, "xml"))
	assert.Equal(t, expectedXLSX, f.exportBatch(batchID, "xlsx"))
}

func TestFirstExportAfterLaterEditsReadsTheSnapshot(t *testing.T) {
	f := newBatchFixture(t)
	batchID, operationID := f.createClosedBatch()

	f.editBatchSources(t, operationID)

	content := string(f.exportBatch(batchID, "xml"))
	assert.NotContains(t, content, "Durand")
	assert.NotContains(t, content, "Autre")
	assert.Contains(t, content, "<volumePrecarite>1090800</volumePrecarite>")
}

func TestOperationRejectedAfterClosureIsStillExported(t *testing.T) {
	f := newBatchFixture(t)
	batchID, operationID := f.createClosedBatch()

	f.patchRecord("/operations", operationID, batchFields{"isRejected": true, "rejectionReason": "Doublon"}).RequireStatus(http.StatusOK)

	assert.Len(t, parseExportedBatch(t, f.exportBatch(batchID, "xml")).ClientNames, 2)
}

func TestHistoryListsTheSettlementsOfTheBatch(t *testing.T) {
	f := newBatchFixture(t)
	batchID, _ := f.createClosedBatch()
	f.recordSettlement(batchID, "600")

	response := f.Send("GET", "/batches/"+batchID.String()+"/history", nil).RequireStatus(http.StatusOK)

	var descriptions [][]string
	for _, row := range readWorkbookRows(t, response.Body) {
		descriptions = append(descriptions, row[2:])
	}
	assert.Contains(t, descriptions, []string{"Opération", "OP-000001", "Modification", "Lot", "", "LOT-0001"})
	assert.Contains(t, descriptions, []string{"Lot", "LOT-0001", "Modification", "Statut", "Ouvert", "Clôturé"})
	assert.Contains(t, descriptions, []string{
		"Règlement", "VIR 42", "Création", "", "", "Référence : VIR 42 ; Lot : LOT-0001 ; Montant (€) : 600 ; Date du règlement : 11/01/2027",
	})
}

func TestHistoryNamesTheSheetVersionsOfAnOperation(t *testing.T) {
	f := newBatchFixture(t)
	operationID := f.createHeatPump(nil)
	batchID := f.createOpenBatch(operationID)
	f.patchRecord("/operations", operationID, batchFields{"signedAt": "2026-08-01"}).RequireStatus(http.StatusOK)

	response := f.Send("GET", "/batches/"+batchID.String()+"/history", nil).RequireStatus(http.StatusOK)

	var changes [][]string
	for _, row := range readWorkbookRows(t, response.Body) {
		changes = append(changes, row[5:])
	}
	assert.Contains(t, changes, []string{"Barème appliqué", "BAR-TH-171 A82-5", "BAR-TH-171 A78-4"})
}
