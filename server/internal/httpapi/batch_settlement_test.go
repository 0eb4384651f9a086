package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"adret/server/api"
)

func TestOpenBatchRefusesASettlement(t *testing.T) {
	f := newBatchFixture(t)

	f.Send("POST", "/batches/"+f.createOpenBatch().String()+"/settlements", batchFields{"amount": "1", "paidAt": "2027-01-11", "reference": "VIR 42"}).
		RequireError(http.StatusConflict, api.ErrorCodeBatchNotClosed)
}

func TestRetriedSettlementIsRecordedOnce(t *testing.T) {
	f := newBatchFixture(t)
	batchID, _ := f.createClosedBatch()
	path := "/batches/" + batchID.String() + "/settlements"
	request := batchFields{"id": uuid.New(), "amount": "600", "paidAt": "2027-01-11", "reference": "VIR 42"}
	f.createRecord(path, request)

	f.Send("POST", path, request).RequireError(http.StatusConflict, api.ErrorCodeConflict)

	assert.Equal(t, "600", *f.getBatch(batchID).SettledAmount)
}

func TestVoidingASettlementReturnsThePaidBatchToItsEarlierStatus(t *testing.T) {
	f := newBatchFixture(t)
	batchID, operationID := f.createClosedBatch()
	f.exportBatch(batchID, "xml")
	settlementID := f.recordSettlement(batchID, "15271.20")
	assert.Equal(t, api.OperationStatusPaid, *f.getOperation(operationID).Status)

	f.patchRecord("/settlements", settlementID, batchFields{"voidReason": "Mauvais lot"}).RequireStatus(http.StatusOK)

	assert.Equal(t, api.BatchStatusExported, *f.getBatch(batchID).Status)
	assert.Equal(t, api.OperationStatusBatched, *f.getOperation(operationID).Status)
}

func TestVoidedSettlementCannotBeRestored(t *testing.T) {
	f := newBatchFixture(t)
	batchID, _ := f.createClosedBatch()
	settlementID := f.recordSettlement(batchID, "600")
	f.patchRecord("/settlements", settlementID, batchFields{"voidReason": "Mauvais lot"}).RequireStatus(http.StatusOK)

	f.patchRecord("/settlements", settlementID, batchFields{"voidReason": nil}).RequireError(http.StatusConflict, api.ErrorCodeSettlementVoided)
}

func TestValidationNeedsAnExport(t *testing.T) {
	f := newBatchFixture(t)
	batchID, _ := f.createClosedBatch()

	f.patchRecord("/batches", batchID, batchFields{"validatedAt": "2027-01-11"}).RequireError(http.StatusConflict, api.ErrorCodeBatchNotExported)
}

func TestOperationsFollowTheirValidatedBatch(t *testing.T) {
	f := newBatchFixture(t)
	batchID, operationID := f.createClosedBatch()
	f.exportBatch(batchID, "xml")

	f.patchRecord("/batches", batchID, batchFields{"validatedAt": "2027-01-11", "registryReference": "EMMY-1"}).RequireStatus(http.StatusOK)

	assert.Equal(t, api.OperationStatusValidated, *f.getOperation(operationID).Status)
}

func TestPaidBatchCanStillBeExportedAndValidated(t *testing.T) {
	f := newBatchFixture(t)
	batchID, _ := f.createClosedBatch()
	f.recordSettlement(batchID, "20000")

	f.exportBatch(batchID, "xml")
	f.patchRecord("/batches", batchID, batchFields{"validatedAt": "2027-01-11"}).RequireStatus(http.StatusOK)

	assert.Equal(t, api.BatchStatusPaid, *f.getBatch(batchID).Status)
}

func TestRejectionAfterClosureLowersOnlyTheExpectedAmount(t *testing.T) {
	f := newBatchFixture(t)
	batchID, operationID := f.createClosedBatch()

	f.patchRecord("/operations", operationID, batchFields{"isRejected": true, "rejectionReason": "Doublon"}).RequireStatus(http.StatusOK)

	batch := f.getBatch(batchID)
	assert.Equal(t, []string{"1090800", "545400", "7635.6"}, []string{*batch.TotalCumac, *batch.RejectedCumac, *batch.ExpectedAmount})
}

func TestRejectedOperationStaysRejectedInAPaidBatch(t *testing.T) {
	f := newBatchFixture(t)
	batchID, operationID := f.createClosedBatch()
	f.patchRecord("/operations", operationID, batchFields{"isRejected": true}).RequireStatus(http.StatusOK)

	f.recordSettlement(batchID, "7635.60")

	assert.Equal(t, api.BatchStatusPaid, *f.getBatch(batchID).Status)
	assert.Equal(t, api.OperationStatusRejected, *f.getOperation(operationID).Status)
}

func TestUndoingARejectionRestoresTheExpectedAmount(t *testing.T) {
	f := newBatchFixture(t)
	batchID, operationID := f.createClosedBatch()
	f.patchRecord("/operations", operationID, batchFields{"isRejected": true}).RequireStatus(http.StatusOK)

	f.patchRecord("/operations", operationID, batchFields{"isRejected": false}).RequireStatus(http.StatusOK)

	assert.Equal(t, "15271.2", *f.getBatch(batchID).ExpectedAmount)
	assert.Equal(t, api.OperationStatusBatched, *f.getOperation(operationID).Status)
}
