package syncengine

import (
	"maps"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"adret/server/api"
	"adret/server/internal/store"
	"adret/server/internal/testdatabase"
)

func withOverrides(fields, overrides Fields) Fields {
	maps.Copy(fields, overrides)
	return fields
}

func newHouseFields(overrides Fields) Fields {
	return withOverrides(Fields{
		"clientName": "Martin", "address": "12 allée des Érables", "postcode": "69003",
		"incomeBracket": "very_modest", "householdSize": 2, "constructionYear": 1985,
	}, overrides)
}

func (d *testDevice) createHouse(overrides Fields) uuid.UUID {
	return d.createRecord(api.EntityNameProject, newHouseFields(overrides))
}

// createAttic creates an eligible operation of 170,000 kWh cumac in zone H1, with no contractor.
func (d *testDevice) createAttic(projectID uuid.UUID, overrides Fields) uuid.UUID {
	return d.createRecord(api.EntityNameOperation, withOverrides(Fields{
		"projectId": projectID, "sheetCode": "BAR-EN-101",
		"params":    Fields{"insulatedAreaM2": 100, "insulationLocation": "attic_floor", "thermalResistance": 7},
		"visitedAt": "2026-11-24", "incentiveOfferedAt": "2026-11-30", "signedAt": "2026-12-01",
		"worksStartedAt": "2026-12-14", "completedAt": "2026-12-18",
	}, overrides))
}

func (d *testDevice) createWaterHeater(projectID uuid.UUID) uuid.UUID {
	return d.createAttic(projectID, Fields{
		"sheetCode": "BAR-TH-148", "params": Fields{"loadProfile": "L", "waterHeatingEfficiencyPct": 120},
	})
}

func (d *testDevice) getEvaluatedOperation(id uuid.UUID) api.Operation {
	var operation api.Operation
	require.NoError(d.t, d.getRecord(api.EntityNameOperation, id).Decode(&operation))
	return operation
}

func (d *testDevice) getOperationField(id uuid.UUID, name string) any {
	return d.getRecord(api.EntityNameOperation, id)[name]
}

func (d *testDevice) findDuplicateID(id uuid.UUID) string {
	for _, warning := range *d.getEvaluatedOperation(id).Warnings {
		if warning.Code == api.WarningCodeDuplicateOperation {
			return warning.OperationID
		}
	}
	return ""
}

// freezeOperation puts the operation in a closed batch without running the batch rules.
func (d *testDevice) freezeOperation(id uuid.UUID) {
	party := testdatabase.NewObligatedParty()
	batch := testdatabase.NewBatch(party.ID)
	testdatabase.Insert(d.t, d.database, d.tenant, party, batch)
	require.NoError(d.t, d.database.WithTenantTransaction(d.t.Context(), d.tenant, func(tx *store.Tx) error {
		if err := tx.Execute("UPDATE operations SET batch_id = $1 WHERE id = $2", batch.ID, id); err != nil {
			return err
		}
		return testdatabase.MarkBatchClosed(tx, batch.ID)
	}))
}

func TestAPostcodeGivesTheDepartementAndZone(t *testing.T) {
	device := newAdminDevice(t)

	project := device.getRecord(api.EntityNameProject, device.createHouse(Fields{"postcode": "06000"}))

	require.Subset(t, project, Fields{"postcode": "06000", "departement": "06", "climateZone": "H3"})
}

func TestAnUnresolvedPostcodeIsRefusedWithItsCause(t *testing.T) {
	device := newAdminDevice(t)
	for code, overrides := range map[string]Fields{
		"unknown_postcode":     {"postcode": "98000"},
		"departement_required": {"postcode": "05110"},
		"departement_mismatch": {"departement": "13"},
	} {
		refusal := device.pushRefused(device.newCreate(api.EntityNameProject, newHouseFields(overrides)))

		require.Equal(t, code, refusal.FieldErrors[0].Code)
	}
}

func TestResendingASharedPostcodeKeepsTheChosenDepartement(t *testing.T) {
	device := newAdminDevice(t)
	id := device.createHouse(Fields{"postcode": "05110", "departement": "04"})

	device.pushAccepted(device.newUpdate(api.EntityNameProject, id, Fields{"postcode": "05110"}))

	require.Subset(t, device.getRecord(api.EntityNameProject, id), Fields{"departement": "04", "climateZone": "H2"})
}

func TestANewOperationIsEvaluated(t *testing.T) {
	device := newAdminDevice(t)

	id := device.createAttic(device.createHouse(nil), nil)

	require.Subset(t, device.getRecord(api.EntityNameOperation, id), Fields{
		"sheetVersion": "A64-6", "finalCumac": "170000", "certificateClass": "precarity", "status": "eligible",
	})
}

func TestAnUnknownSheetCodeIsRefused(t *testing.T) {
	device := newAdminDevice(t)
	fields := Fields{"projectId": device.createHouse(nil), "sheetCode": "BAR-XX-000"}

	refusal := device.pushRefused(device.newCreate(api.EntityNameOperation, fields))

	require.Equal(t, "sheetCode", refusal.FieldErrors[0].Field)
}

func TestAnEditCanDropAnOperationToDraft(t *testing.T) {
	device := newAdminDevice(t)
	id := device.createAttic(device.createHouse(nil), nil)

	device.pushAccepted(device.newUpdate(api.EntityNameOperation, id, Fields{"completedAt": "2026-11-30"}))

	operation := device.getEvaluatedOperation(id)
	require.Equal(t, api.OperationStatusDraft, *operation.Status)
	require.Contains(t, *operation.Eligibility, api.CriterionResult{Criterion: "completion_date", Message: "not_met"})
}

func TestAProjectEditReevaluatesItsOperations(t *testing.T) {
	device := newAdminDevice(t)
	projectID := device.createHouse(nil)
	id := device.createAttic(projectID, nil)

	device.pushAccepted(device.newUpdate(api.EntityNameProject, projectID, Fields{"postcode": "13001"}))

	require.Equal(t, "92000", device.getOperationField(id, "finalCumac"))
}

func TestAProjectEditLeavesAClosedBatchAlone(t *testing.T) {
	device := newAdminDevice(t)
	projectID := device.createHouse(nil)
	id := device.createAttic(projectID, nil)
	device.freezeOperation(id)

	device.pushAccepted(device.newUpdate(api.EntityNameProject, projectID, Fields{"postcode": "13001"}))

	require.Equal(t, "170000", device.getOperationField(id, "finalCumac"))
}

func TestAnUnchangedResultKeepsItsSyncVersion(t *testing.T) {
	device := newAdminDevice(t)
	projectID := device.createHouse(nil)
	id := device.createAttic(projectID, nil)
	syncVersion := device.getOperationField(id, "syncVersion")

	device.pushAccepted(device.newUpdate(api.EntityNameProject, projectID, Fields{"constructionYear": 1990}))

	require.Equal(t, syncVersion, device.getOperationField(id, "syncVersion"))
}

func TestAContractorEditReevaluatesItsOperations(t *testing.T) {
	device := newAdminDevice(t)
	contractorID := device.createRecord(api.EntityNameContractor, Fields{"name": "Isol", "siren": "123456782"})
	id := device.createAttic(device.createHouse(nil), Fields{"contractorId": contractorID})
	expired := Fields{"number": "E-1", "categories": []int{14}, "validFrom": "2025-01-01", "validTo": "2026-11-30"}

	device.pushAccepted(device.newUpdate(api.EntityNameContractor, contractorID, Fields{"qualifications": []Fields{expired}}))

	require.Equal(t, "draft", device.getOperationField(id, "status"))
}

func TestAQualificationThatEndsBeforeItStartsIsRefused(t *testing.T) {
	device := newAdminDevice(t)
	reversed := Fields{"number": "E-1", "categories": []int{14}, "validFrom": "2026-01-02", "validTo": "2026-01-01"}
	fields := Fields{"name": "Isol", "siren": "123456782", "qualifications": []Fields{reversed}}

	refusal := device.pushRefused(device.newCreate(api.EntityNameContractor, fields))

	require.Equal(t, "dates_reversed", refusal.FieldErrors[0].Code)
}

func TestCumulationFollowsTheSiblingOperation(t *testing.T) {
	for name, removeSibling := range map[string]func(*testDevice, uuid.UUID) api.Mutation{
		"deleted": func(d *testDevice, id uuid.UUID) api.Mutation { return d.newDelete(api.EntityNameOperation, id) },
		"rejected": func(d *testDevice, id uuid.UUID) api.Mutation {
			return d.newUpdate(api.EntityNameOperation, id, Fields{"isRejected": true, "rejectionReason": "Doublon"})
		},
	} {
		t.Run(name, func(t *testing.T) {
			device := newAdminDevice(t)
			projectID := device.createHouse(nil)
			id := device.createWaterHeater(projectID)
			siblingID := device.createAttic(projectID, Fields{"sheetCode": "BAR-TH-171"})
			require.Equal(t, "draft", device.getOperationField(id, "status"))

			device.pushAccepted(removeSibling(device, siblingID))

			require.Equal(t, "eligible", device.getOperationField(id, "status"))
		})
	}
}

func TestTheSameSheetAtOneAddressWarnsOnBothOperations(t *testing.T) {
	device := newAdminDevice(t)
	firstID := device.createAttic(device.createHouse(nil), nil)

	secondID := device.createAttic(device.createHouse(Fields{"address": "12, ALLEE DES ERABLES"}), nil)

	require.Equal(t, secondID.String(), device.findDuplicateID(firstID))
	require.Equal(t, firstID.String(), device.findDuplicateID(secondID))
}

func TestADuplicateWarningEndsWhenTheOtherProjectLeavesTheAddress(t *testing.T) {
	for name, leaveAddress := range map[string]func(*testDevice, uuid.UUID) api.Mutation{
		"deleted": func(d *testDevice, id uuid.UUID) api.Mutation { return d.newDelete(api.EntityNameProject, id) },
		"moved": func(d *testDevice, id uuid.UUID) api.Mutation {
			return d.newUpdate(api.EntityNameProject, id, Fields{"postcode": "69007"})
		},
	} {
		t.Run(name, func(t *testing.T) {
			device := newAdminDevice(t)
			id := device.createAttic(device.createHouse(nil), nil)
			otherProjectID := device.createHouse(nil)
			device.createAttic(otherProjectID, nil)

			device.pushAccepted(leaveAddress(device, otherProjectID))

			require.Empty(t, device.findDuplicateID(id))
		})
	}
}

func TestTheGrantAmountIsMirroredUntilClosure(t *testing.T) {
	device := newAdminDevice(t)
	id := device.createAttic(device.createHouse(nil), nil)
	grantID := device.createRecord(api.EntityNameGrantApplication, Fields{"operationId": id, "amount": "2500.50"})
	device.freezeOperation(id)

	device.pushAccepted(device.newUpdate(api.EntityNameGrantApplication, grantID, Fields{"amount": "2000"}))

	require.Equal(t, "2500.5", device.getOperationField(id, "grantAmount"))
}

func TestARefusedGrantIsNotMirrored(t *testing.T) {
	device := newAdminDevice(t)
	id := device.createAttic(device.createHouse(nil), nil)
	grantID := device.createRecord(api.EntityNameGrantApplication, Fields{"operationId": id, "amount": "2500"})

	device.pushAccepted(device.newUpdate(api.EntityNameGrantApplication, grantID, Fields{"status": "refused"}))

	require.Nil(t, device.getOperationField(id, "grantAmount"))
}
