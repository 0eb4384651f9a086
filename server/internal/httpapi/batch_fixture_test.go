package httpapi_test

import (
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"

	"adret/server/api"
	"adret/server/internal/httpapi/apitest"
)

// batchFixture is an organisation with one obligated party and one contractor, on 2027-01-11.
type batchFixture struct {
	*apitest.Client
	server       *apitest.Server
	partyID      uuid.UUID
	contractorID uuid.UUID
}

type batchFields = map[string]any

func newBatchFixture(t *testing.T) *batchFixture {
	server := apitest.Start(t)
	server.Clock.Advance(time.Date(2027, time.January, 11, 9, 0, 0, 0, time.UTC).Sub(server.Clock.Now()))
	f := &batchFixture{Client: server.CreateOrganisation(), server: server}
	f.partyID = f.createParty()
	f.contractorID = f.createRecord("/contractors", batchFields{
		"name": "Soleil du Rhône", "siren": "012345674",
		"qualifications": []batchFields{
			{"number": "QPAC/2025", "categories": []int{5}, "validFrom": "2025-01-01", "validTo": "2025-12-31"},
			{"number": "QPAC/2026", "categories": []int{5}, "validFrom": "2026-01-01", "validTo": "2026-12-31"},
		},
	})
	return f
}

func (f *batchFixture) createRecord(collection string, fields ...batchFields) uuid.UUID {
	merged := batchFields{}
	for _, overrides := range fields {
		maps.Copy(merged, overrides)
	}
	return apitest.Decode[struct{ ID uuid.UUID }](f.Send("POST", collection, merged).RequireStatus(http.StatusCreated)).ID
}

func (f *batchFixture) patchRecord(collection string, id uuid.UUID, fields batchFields) *apitest.Response {
	return f.Send("PATCH", collection+"/"+id.String(), fields)
}

func (f *batchFixture) deleteRecord(collection string, id uuid.UUID) *apitest.Response {
	return f.Send("DELETE", collection+"/"+id.String(), nil)
}

// createParty creates a party that pays 8 euros per MWh cumac, and 14 for the precarity class.
func (f *batchFixture) createParty() uuid.UUID {
	return f.createRecord("/obligated-parties", batchFields{
		"name": "Énergies du Sud", "siren": "069805133", "registryAccountId": "0042OB",
		"pricePerMWhc": "8", "precarityPricePerMWhc": "14",
	})
}

func (f *batchFixture) createProject() uuid.UUID {
	return f.createRecord("/projects", batchFields{
		"clientName": "Dupont & Fils <SARL>", "address": uuid.NewString(), "postcode": "01000", "city": "Bourg-en-Bresse",
		"incomeBracket": "very_modest", "householdSize": 2, "constructionYear": 1985,
	})
}

// getHeatPumpFields describes an eligible operation of 545,400 kWh cumac, with no warning.
func (f *batchFixture) getHeatPumpFields() batchFields {
	return batchFields{
		"projectId": f.createProject(), "contractorId": f.contractorID, "sheetCode": "BAR-TH-171",
		"visitedAt": "2026-11-20", "incentiveOfferedAt": "2026-11-25", "signedAt": "2026-12-01",
		"worksStartedAt": "2026-12-14", "completedAt": "2027-01-04",
		"params": batchFields{
			"heatedAreaM2": 100, "etasPct": 130, "usage": "heating", "emitterType": "radiators", "controllerClass": "VI",
			"hasSizingNote": true, "hasProductSheet": true, "hasOtherHeatingSystem": false,
			"replacedHeating": "oil", "isApprovedModel": true,
		},
	}
}

func (f *batchFixture) createHeatPump(overrides batchFields) uuid.UUID {
	return f.createRecord("/operations", f.getHeatPumpFields(), overrides)
}

func (f *batchFixture) createOpenBatch(operationIDs ...uuid.UUID) uuid.UUID {
	return f.createRecord("/batches", batchFields{"obligatedPartyId": f.partyID, "addOperationIds": append([]uuid.UUID{}, operationIDs...)})
}

// createClosedBatch returns a closed batch of two heat pumps, and the first of them.
func (f *batchFixture) createClosedBatch() (batchID, operationID uuid.UUID) {
	operationID = f.createHeatPump(nil)
	batchID = f.createOpenBatch(operationID, f.createHeatPump(nil))
	f.closeBatch(batchID, f.getCloseRequest(batchID)).RequireStatus(http.StatusOK)
	return batchID, operationID
}

func (f *batchFixture) getBatch(id uuid.UUID) api.Batch {
	return apitest.Decode[api.Batch](f.Send("GET", "/batches/"+id.String(), nil).RequireStatus(http.StatusOK))
}

func (f *batchFixture) getOperation(id uuid.UUID) api.Operation {
	return apitest.Decode[api.Operation](f.Send("GET", "/operations/"+id.String(), nil).RequireStatus(http.StatusOK))
}

func (f *batchFixture) listMembers(batchID uuid.UUID) (members []api.Operation) {
	for _, operation := range apitest.Decode[[]api.Operation](f.Send("GET", "/operations", nil).RequireStatus(http.StatusOK)) {
		if operation.BatchID != nil && *operation.BatchID == batchID {
			members = append(members, operation)
		}
	}
	return members
}

// getCloseRequest describes the batch as it is now, and acknowledges no warning.
func (f *batchFixture) getCloseRequest(batchID uuid.UUID) api.CloseBatchRequest {
	request := api.CloseBatchRequest{
		ObligatedPartyID: f.partyID, TotalCumac: *f.getBatch(batchID).TotalCumac,
		OperationIds: []uuid.UUID{}, AcknowledgedWarnings: []string{},
	}
	for _, member := range f.listMembers(batchID) {
		request.OperationIds = append(request.OperationIds, *member.ID)
	}
	return request
}

func (f *batchFixture) closeBatch(batchID uuid.UUID, request api.CloseBatchRequest) *apitest.Response {
	return f.Send("POST", "/batches/"+batchID.String()+"/close", request)
}

func getBatchExportPath(batchID uuid.UUID, format string) string {
	return "/batches/" + batchID.String() + "/export?format=" + format
}

func (f *batchFixture) exportBatch(batchID uuid.UUID, format string) []byte {
	return f.Send("POST", getBatchExportPath(batchID, format), nil).RequireStatus(http.StatusOK).Body
}

func (f *batchFixture) recordSettlement(batchID uuid.UUID, amount string) uuid.UUID {
	return f.createRecord("/batches/"+batchID.String()+"/settlements", batchFields{"amount": amount, "paidAt": "2027-01-11", "reference": "VIR 42"})
}
