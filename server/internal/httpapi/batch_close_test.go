package httpapi_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"adret/server/api"
	"adret/server/internal/httpapi/apitest"
	"adret/server/internal/store"
)

// executeAsRuntimeRole runs SQL as the admin under row-level security, with no sync rule.
func (f *batchFixture) executeAsRuntimeRole(t *testing.T, statement string) error {
	return f.server.Store.WithTenantTransaction(t.Context(), f.Tenant, func(tx *store.Tx) error {
		return tx.Exec(statement).Error
	})
}

func TestCloseStampsWhoAndWhen(t *testing.T) {
	f := newBatchFixture(t)
	batchID, _ := f.createClosedBatch()

	batch := f.getBatch(batchID)

	assert.Equal(t, api.BatchStatusClosed, *batch.Status)
	assert.Equal(t, f.UserID.String()+"@example.com", *batch.ClosedBy)
	assert.WithinDuration(t, f.server.Clock.Now(), *batch.ClosedAt, 0)
}

func TestCloseSnapshotsTheProjectContractorAndSheet(t *testing.T) {
	f := newBatchFixture(t)
	_, operationID := f.createClosedBatch()

	snapshot := f.getOperation(operationID).Snapshot

	assert.Equal(t, "Dupont & Fils <SARL>", snapshot.ClientName)
	assert.Equal(t, "Soleil du Rhône", snapshot.ContractorName)
	assert.Equal(t, []string{"QPAC/2026"}, snapshot.RgeNumbers)
	assert.Contains(t, snapshot.SheetTitle, "Pompe à chaleur")
}

func TestRepeatedCloseChangesNothing(t *testing.T) {
	f := newBatchFixture(t)
	batchID, _ := f.createClosedBatch()
	expected := f.getBatch(batchID)
	f.server.Clock.Advance(time.Minute)

	response := f.closeBatch(batchID, f.getCloseRequest(batchID)).RequireStatus(http.StatusOK)

	assert.Equal(t, expected, apitest.Decode[api.Batch](response))
}

func TestCloseRefusesABatchThatDiffersFromTheConfirmation(t *testing.T) {
	f := newBatchFixture(t)
	batchID := f.createOpenBatch(f.createHeatPump(nil))

	for _, alter := range []func(*api.CloseBatchRequest){
		func(request *api.CloseBatchRequest) { request.ObligatedPartyID = uuid.New() },
		func(request *api.CloseBatchRequest) { request.OperationIds[0] = uuid.New() },
		func(request *api.CloseBatchRequest) { request.OperationIds = append(request.OperationIds, uuid.New()) },
		func(request *api.CloseBatchRequest) { request.TotalCumac = "545401" },
	} {
		request := f.getCloseRequest(batchID)
		alter(&request)

		f.closeBatch(batchID, request).RequireError(http.StatusConflict, api.ErrorCodeBatchChanged)
	}
}

func TestCloseRefusesAnEmptyBatch(t *testing.T) {
	f := newBatchFixture(t)
	batchID := f.createOpenBatch()

	refusal := f.closeBatch(batchID, f.getCloseRequest(batchID)).RequireError(http.StatusUnprocessableEntity, api.ErrorCodeBatchNotClosable)

	assert.Equal(t, "empty_batch", refusal.FieldErrors[0].Code)
}

func TestCloseNamesEachOperationWithAnInvalidCompletionDate(t *testing.T) {
	f := newBatchFixture(t)
	expiredID := f.createHeatPump(batchFields{"completedAt": "2027-01-04"})
	futureID := f.createHeatPump(batchFields{"completedAt": "2028-01-05"})
	lastDayID := f.createHeatPump(batchFields{"completedAt": "2027-01-05"})
	batchID := f.createOpenBatch(expiredID, futureID, lastDayID)
	f.server.Clock.Advance(time.Date(2028, time.January, 4, 9, 0, 0, 0, time.UTC).Sub(f.server.Clock.Now()))

	refusal := f.closeBatch(batchID, f.getCloseRequest(batchID)).RequireError(http.StatusUnprocessableEntity, api.ErrorCodeBatchNotClosable)

	codesByField := map[string]string{}
	for _, fieldError := range refusal.FieldErrors {
		codesByField[fieldError.Field] = fieldError.Code
	}
	assert.Equal(t, map[string]string{
		"operations." + expiredID.String(): "filing_deadline_passed",
		"operations." + futureID.String():  "completion_in_future",
	}, codesByField)
}

func TestRefusedCloseKeepsItsReevaluation(t *testing.T) {
	f := newBatchFixture(t)
	operationID := f.createHeatPump(nil)
	batchID := f.createOpenBatch(operationID)
	require.NoError(t, f.executeAsRuntimeRole(t, `UPDATE operations SET params = params || '{"etasPct": 90}'`))

	refusal := f.closeBatch(batchID, f.getCloseRequest(batchID)).RequireError(http.StatusUnprocessableEntity, api.ErrorCodeBatchNotClosable)

	assert.Equal(t, "ineligible", refusal.FieldErrors[0].Code)
	assert.Equal(t, api.OperationStatusDraft, *f.getOperation(operationID).Status)
}

func TestCloseRefusesAWarningThatTheUserDidNotSee(t *testing.T) {
	f := newBatchFixture(t)
	batchID := f.createOpenBatch(f.createHeatPump(batchFields{"contractorId": nil}))

	f.closeBatch(batchID, f.getCloseRequest(batchID)).RequireError(http.StatusConflict, api.ErrorCodeBatchChanged)
}

func TestCloseAuditsTheAcknowledgedWarnings(t *testing.T) {
	f := newBatchFixture(t)
	operationID := f.createHeatPump(batchFields{"contractorId": nil})
	batchID := f.createOpenBatch(operationID)
	request := f.getCloseRequest(batchID)
	request.AcknowledgedWarnings = listBatchWarningCodes(f.getOperation(operationID))

	f.closeBatch(batchID, request).RequireStatus(http.StatusOK)

	page := apitest.Decode[struct{ Entries []api.AuditEntry }](f.Send("GET", "/audit-entries?batchId="+batchID.String(), nil))
	assert.True(t, slices.ContainsFunc(page.Entries, func(entry api.AuditEntry) bool {
		return entry.EntityID == operationID && entry.Field != nil && *entry.Field == "acknowledgedWarnings"
	}))
}

func TestViewerCannotCloseABatch(t *testing.T) {
	f := newBatchFixture(t)
	batchID := f.createOpenBatch(f.createHeatPump(nil))

	f.server.CreateMember(f.OrgID, api.RoleViewer).Send("POST", "/batches/"+batchID.String()+"/close", f.getCloseRequest(batchID)).
		RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestClosedBatchRefusesEditsThroughTheAPI(t *testing.T) {
	f := newBatchFixture(t)
	batchID, operationID := f.createClosedBatch()

	for _, response := range []*apitest.Response{
		f.patchRecord("/operations", operationID, batchFields{"params": batchFields{"etasPct": 150}}),
		f.patchRecord("/batches", batchID, batchFields{"addOperationIds": []uuid.UUID{f.createHeatPump(nil)}}),
		f.patchRecord("/batches", batchID, batchFields{"removeOperationIds": []uuid.UUID{operationID}}),
		f.patchRecord("/batches", batchID, batchFields{"name": "Janvier"}),
		f.deleteRecord("/operations", operationID),
		f.deleteRecord("/projects", f.getOperation(operationID).ProjectID),
		f.deleteRecord("/batches", batchID),
	} {
		response.RequireError(http.StatusForbidden, api.ErrorCodeBatchClosed)
	}
}

// The store's TestClosedBatchRefusesWrites covers the operations, the project and the batch itself.
func TestRuntimeRoleCannotDeleteWhatAClosedBatchRefersTo(t *testing.T) {
	f := newBatchFixture(t)
	f.createClosedBatch()

	for _, table := range []string{"obligated_parties", "contractors"} {
		t.Run(table, func(t *testing.T) {
			constraintName, _ := store.GetViolatedForeignKey(f.executeAsRuntimeRole(t, "DELETE FROM "+table))

			assert.NotEmpty(t, constraintName)
		})
	}
}
