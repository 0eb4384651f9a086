package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"adret/server/api"
	"adret/server/internal/httpapi/apitest"
)

func TestNewBatchSumsItsOperations(t *testing.T) {
	f := newBatchFixture(t)
	operationID := f.createHeatPump(nil)

	batch := f.getBatch(f.createOpenBatch(operationID, f.createHeatPump(nil)))

	assert.Equal(t, 2, *batch.OperationCount)
	assert.Equal(t, "1090800", *batch.TotalCumac)
	assert.Equal(t, "15271.2", *batch.ExpectedAmount)
	assert.Equal(t, api.OperationStatusBatched, *f.getOperation(operationID).Status)
}

func TestBatchRefusesAnOperationThatCannotJoin(t *testing.T) {
	f := newBatchFixture(t)
	batchedID := f.createHeatPump(nil)
	f.createOpenBatch(batchedID)

	for name, operationID := range map[string]uuid.UUID{
		"draft":            f.createHeatPump(batchFields{"completedAt": nil}),
		"rejected":         f.createHeatPump(batchFields{"isRejected": true}),
		"of another party": f.createHeatPump(batchFields{"obligatedPartyId": f.createParty()}),
		"in another batch": batchedID,
		"unknown":          uuid.New(),
	} {
		refusal := f.patchRecord("/batches", f.createOpenBatch(), batchFields{"addOperationIds": []uuid.UUID{operationID}}).
			RequireError(http.StatusConflict, api.ErrorCodeOperationNotBatchable)

		assert.Equal(t, "operations."+operationID.String(), refusal.FieldErrors[0].Field, name)
	}
}

func TestOperationCreatedEarlierInThePushCanJoinABatch(t *testing.T) {
	f := newBatchFixture(t)
	operationID, batchID, now := uuid.New(), uuid.New(), f.server.Clock.Now()
	create := func(entity api.EntityName, id uuid.UUID, fields batchFields) api.Mutation {
		return api.Mutation{ID: uuid.New(), Entity: entity, EntityID: id, Action: api.MutationActionCreate, Fields: fields, EditedAt: now}
	}

	f.Send("POST", "/sync", api.PushRequest{OrgID: f.OrgID, DeviceID: uuid.New(), SentAt: now, Mutations: []api.Mutation{
		create(api.EntityNameOperation, operationID, f.getHeatPumpFields()),
		create(api.EntityNameBatch, batchID, batchFields{"obligatedPartyId": f.partyID, "addOperationIds": []uuid.UUID{operationID}}),
	}}).RequireStatus(http.StatusOK)

	assert.Equal(t, "545400", *f.getBatch(batchID).TotalCumac)
}

func TestOperationThatLeavesAnOpenBatchLeavesItsTotal(t *testing.T) {
	f := newBatchFixture(t)

	for name, leave := range map[string]func(batchID, operationID uuid.UUID) *apitest.Response{
		"removed": func(batchID, operationID uuid.UUID) *apitest.Response {
			return f.patchRecord("/batches", batchID, batchFields{"removeOperationIds": []uuid.UUID{operationID}})
		},
		"rejected": func(_, operationID uuid.UUID) *apitest.Response {
			return f.patchRecord("/operations", operationID, batchFields{"isRejected": true, "rejectionReason": "Doublon"})
		},
		"deleted": func(_, operationID uuid.UUID) *apitest.Response {
			return f.deleteRecord("/operations", operationID)
		},
		"deleted with its project": func(_, operationID uuid.UUID) *apitest.Response {
			return f.deleteRecord("/projects", f.getOperation(operationID).ProjectID)
		},
	} {
		operationID := f.createHeatPump(nil)
		batchID := f.createOpenBatch(operationID, f.createHeatPump(nil))

		assert.Less(t, leave(batchID, operationID).Status, http.StatusMultipleChoices, name)

		assert.Equal(t, "545400", *f.getBatch(batchID).TotalCumac, name)
	}
}

func TestDeletingAnOpenBatchReleasesItsOperations(t *testing.T) {
	f := newBatchFixture(t)
	operationID := f.createHeatPump(nil)

	f.deleteRecord("/batches", f.createOpenBatch(operationID)).RequireStatus(http.StatusNoContent)

	operation := f.getOperation(operationID)
	assert.Nil(t, operation.BatchID)
	assert.Equal(t, api.OperationStatusEligible, *operation.Status)
}

func TestOperationThatDropsToDraftKeepsItsOpenBatch(t *testing.T) {
	f := newBatchFixture(t)
	operationID := f.createHeatPump(nil)
	batchID := f.createOpenBatch(operationID)

	f.patchRecord("/operations", operationID, batchFields{"completedAt": "2026-11-01"}).RequireStatus(http.StatusOK)

	operation := f.getOperation(operationID)
	assert.Equal(t, api.OperationStatusDraft, *operation.Status)
	assert.Equal(t, &batchID, operation.BatchID)
}

func TestOpenBatchFollowsThePartyPrice(t *testing.T) {
	f := newBatchFixture(t)
	batchID := f.createOpenBatch(f.createHeatPump(nil))

	f.patchRecord("/obligated-parties", f.partyID, batchFields{"precarityPricePerMWhc": "10"}).RequireStatus(http.StatusOK)

	assert.Equal(t, "5454", *f.getBatch(batchID).ExpectedAmount)
}

func TestOpenBatchFollowsTheProjectBracket(t *testing.T) {
	f := newBatchFixture(t)
	operationID := f.createHeatPump(nil)
	batchID := f.createOpenBatch(operationID)

	f.patchRecord("/projects", f.getOperation(operationID).ProjectID, batchFields{"incomeBracket": "high"}).RequireStatus(http.StatusOK)

	assert.Equal(t, "0", *f.getBatch(batchID).PrecarityCumac)
}

func TestBatchedOperationCannotTakeAnotherParty(t *testing.T) {
	f := newBatchFixture(t)
	operationID := f.createHeatPump(nil)
	f.createOpenBatch(operationID)

	f.patchRecord("/operations", operationID, batchFields{"obligatedPartyId": f.createParty()}).
		RequireError(http.StatusConflict, api.ErrorCodePartyMismatch)
}

func TestPartyInUseCannotBeDeleted(t *testing.T) {
	f := newBatchFixture(t)
	f.createOpenBatch()

	f.deleteRecord("/obligated-parties", f.partyID).RequireError(http.StatusConflict, api.ErrorCodeRecordInUse)
}

func TestFilingNeedsEligibilityAPartyAndAcknowledgedWarnings(t *testing.T) {
	f := newBatchFixture(t)

	for _, fields := range []batchFields{
		{"obligatedPartyId": f.partyID, "completedAt": nil},
		{"obligatedPartyId": nil},
		{"obligatedPartyId": f.partyID, "contractorId": nil},
	} {
		f.patchRecord("/operations", f.createHeatPump(fields), batchFields{"filedAt": "2027-01-11"}).
			RequireError(http.StatusConflict, api.ErrorCodeOperationNotFileable)
	}
}

func TestFilingWithAcknowledgedWarningsKeepsTheOperationEligible(t *testing.T) {
	f := newBatchFixture(t)
	operationID := f.createHeatPump(batchFields{"contractorId": nil})

	f.patchRecord("/operations", operationID, batchFields{
		"filedAt": "2027-01-11", "obligatedPartyId": f.partyID, "acknowledgedWarnings": listBatchWarningCodes(f.getOperation(operationID)),
	}).RequireStatus(http.StatusOK)

	assert.Equal(t, api.OperationStatusEligible, *f.getOperation(operationID).Status)
}

func TestFiledOperationKeepsItsParty(t *testing.T) {
	f := newBatchFixture(t)
	operationID := f.createHeatPump(batchFields{"obligatedPartyId": f.partyID, "filedAt": "2027-01-11"})

	f.patchRecord("/operations", operationID, batchFields{"obligatedPartyId": nil}).
		RequireError(http.StatusConflict, api.ErrorCodeOperationFiled)
}

func listBatchWarningCodes(operation api.Operation) (codes []string) {
	for _, warning := range *operation.Warnings {
		codes = append(codes, string(warning.Code))
	}
	return codes
}
