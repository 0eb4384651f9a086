package httpapi_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"

	"adret/server/api"
	"adret/server/internal/httpapi/apitest"
)

// Each race is repeated, so that both orders are likely to occur.
const batchRaceCount = 6

// sendConcurrently returns the responses in the order of requests.
func sendConcurrently(requests ...func() *apitest.Response) []*apitest.Response {
	responses := make([]*apitest.Response, len(requests))
	var group sync.WaitGroup
	for index, send := range requests {
		group.Go(func() { responses[index] = send() })
	}
	group.Wait()
	return responses
}

func assertExactlyOneSucceeds(t *testing.T, responses []*apitest.Response) {
	assert.NotEqual(t, responses[0].Status == http.StatusOK, responses[1].Status == http.StatusOK,
		"statuses %d and %d", responses[0].Status, responses[1].Status)
}

func (f *batchFixture) assertTotalEqualsSum(t *testing.T, batchID uuid.UUID) {
	sum := decimal.Zero
	for _, member := range f.listMembers(batchID) {
		sum = sum.Add(decimal.RequireFromString(*member.FinalCumac))
	}
	assert.Equal(t, sum.String(), *f.getBatch(batchID).TotalCumac)
}

func TestCloseRacingAnEdit(t *testing.T) {
	f := newBatchFixture(t)
	for range batchRaceCount {
		operationID := f.createHeatPump(nil)
		batchID := f.createOpenBatch(operationID)
		request := f.getCloseRequest(batchID)

		responses := sendConcurrently(
			func() *apitest.Response { return f.closeBatch(batchID, request) },
			func() *apitest.Response {
				return f.patchRecord("/operations", operationID, batchFields{"params": batchFields{"heatedAreaM2": 50}})
			},
		)

		assertExactlyOneSucceeds(t, responses)
		f.assertTotalEqualsSum(t, batchID)
	}
}

func TestCloseRacingAnAdd(t *testing.T) {
	f := newBatchFixture(t)
	for range batchRaceCount {
		batchID := f.createOpenBatch(f.createHeatPump(nil))
		request := f.getCloseRequest(batchID)
		addition := batchFields{"addOperationIds": []uuid.UUID{f.createHeatPump(nil)}}

		responses := sendConcurrently(
			func() *apitest.Response { return f.closeBatch(batchID, request) },
			func() *apitest.Response { return f.patchRecord("/batches", batchID, addition) },
		)

		assertExactlyOneSucceeds(t, responses)
		f.assertTotalEqualsSum(t, batchID)
	}
}

func TestCloseRacingAnotherClose(t *testing.T) {
	f := newBatchFixture(t)
	colleague := f.server.CreateMember(f.OrgID, api.RoleEditor)
	for range batchRaceCount {
		batchID := f.createOpenBatch(f.createHeatPump(nil))
		request := f.getCloseRequest(batchID)

		responses := sendConcurrently(
			func() *apitest.Response { return f.closeBatch(batchID, request) },
			func() *apitest.Response {
				return colleague.Send("POST", "/batches/"+batchID.String()+"/close", request)
			},
		)

		assert.JSONEq(t, string(responses[0].RequireStatus(http.StatusOK).Body), string(responses[1].Body))
		f.assertTotalEqualsSum(t, batchID)
	}
}

func TestOperationNeverJoinsTwoBatches(t *testing.T) {
	f := newBatchFixture(t)
	for range batchRaceCount {
		firstID, secondID := f.createOpenBatch(), f.createOpenBatch()
		addition := batchFields{"addOperationIds": []uuid.UUID{f.createHeatPump(nil)}}

		responses := sendConcurrently(
			func() *apitest.Response { return f.patchRecord("/batches", firstID, addition) },
			func() *apitest.Response { return f.patchRecord("/batches", secondID, addition) },
		)

		assertExactlyOneSucceeds(t, responses)
		assert.Equal(t, 1, *f.getBatch(firstID).OperationCount+*f.getBatch(secondID).OperationCount)
	}
}

func TestConcurrentFirstExportsReturnTheSameBytes(t *testing.T) {
	f := newBatchFixture(t)
	batchID, _ := f.createClosedBatch()
	export := func() *apitest.Response { return f.Send("POST", getBatchExportPath(batchID, "xlsx"), nil) }

	responses := sendConcurrently(export, export)

	assert.Equal(t, responses[0].RequireStatus(http.StatusOK).Body, responses[1].Body)
}
