package syncengine

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"adret/server/api"
	"adret/server/internal/referencedata"
)

// newAtticSheetFields returns BAR-EN-101 A64-6 with a factor of 2 for very modest households.
func newAtticSheetFields(t *testing.T, overrides Fields) Fields {
	sheets := referencedata.GetBundle().Data.Sheets
	index := slices.IndexFunc(sheets, func(sheet api.SheetDefinition) bool {
		return sheet.Code == "BAR-EN-101" && sheet.Version == "A64-6"
	})
	var fields Fields
	require.NoError(t, convertJSON(sheets[index], &fields))
	delete(fields, "id")
	fields["precarityFactors"] = []api.FactorRule{{
		Label: api.LocalizedText{Fr: "Facteur", En: "Factor"}, ValidFrom: "2025-01-01",
		Factors: api.BracketValues{VeryModest: "2", Modest: "1", Intermediate: "1", High: "1"},
	}}
	return withOverrides(fields, overrides)
}

func newOverrideFields(tableName, rowKey string, value any) Fields {
	return Fields{"tableName": tableName, "rowKey": rowKey, "value": value}
}

func TestEveryBundledSheetCanBeSavedAsAnOwnSheet(t *testing.T) {
	device := newAdminDevice(t)
	for _, sheet := range referencedata.GetBundle().Data.Sheets {
		var fields Fields
		require.NoError(t, convertJSON(sheet, &fields))
		delete(fields, "id")

		device.pushAccepted(device.newCreate(api.EntityNameSheet, fields))
	}
}

func TestAnOwnSheetReevaluatesItsOperations(t *testing.T) {
	device := newAdminDevice(t)
	id := device.createAttic(device.createHouse(nil), nil)

	sheetID := device.createRecord(api.EntityNameSheet, newAtticSheetFields(t, nil))

	require.Subset(t, device.getRecord(api.EntityNameOperation, id), Fields{"finalCumac": "340000", "sheetId": sheetID.String()})
}

func TestAnOwnSheetAffectsNoOtherOrganisation(t *testing.T) {
	newAdminDevice(t).createRecord(api.EntityNameSheet, newAtticSheetFields(t, nil))
	other := newAdminDevice(t)

	id := other.createAttic(other.createHouse(nil), nil)

	require.Equal(t, "170000", other.getOperationField(id, "finalCumac"))
}

func TestDeletingAnOwnCopyReturnsToTheBundledVersion(t *testing.T) {
	device := newAdminDevice(t)
	sheetID := device.createRecord(api.EntityNameSheet, newAtticSheetFields(t, nil))
	id := device.createAttic(device.createHouse(nil), nil)

	device.pushAccepted(device.newDelete(api.EntityNameSheet, sheetID))

	require.Equal(t, "170000", device.getOperationField(id, "finalCumac"))
}

func TestANewVersionEvaluatesTheOperationsThatHadNone(t *testing.T) {
	device := newAdminDevice(t)
	id := device.createAttic(device.createHouse(nil), Fields{"signedAt": "2027-05-01"})

	device.createRecord(api.EntityNameSheet, newAtticSheetFields(t, Fields{"version": "A90-7", "validFrom": "2027-05-01", "validTo": nil}))

	require.Equal(t, "A90-7", device.getOperationField(id, "sheetVersion"))
}

func TestAnOwnVersionInUseCannotBeDeleted(t *testing.T) {
	device := newAdminDevice(t)
	sheetID := device.createRecord(api.EntityNameSheet, newAtticSheetFields(t, Fields{"version": "A90-7", "validFrom": "2027-05-01", "validTo": nil}))
	device.createAttic(device.createHouse(nil), Fields{"signedAt": "2027-05-01"})

	refusal := device.pushRefused(device.newDelete(api.EntityNameSheet, sheetID))

	require.Equal(t, api.ErrorCodeRecordInUse, refusal.Code)
}

func TestAnOverlappingVersionIsRefusedWithItsCause(t *testing.T) {
	device := newAdminDevice(t)

	refusal := device.pushRefused(device.newCreate(api.EntityNameSheet, newAtticSheetFields(t, Fields{"version": "A90-7"})))

	require.Equal(t, []api.FieldError{
		{Field: "validFrom", Code: "overlapping_dates", Message: "dates overlap those of version A64-6"},
	}, refusal.FieldErrors)
}

func TestTheBundledVersionCannotReturnToTakenDates(t *testing.T) {
	device := newAdminDevice(t)
	endedID := device.createRecord(api.EntityNameSheet, newAtticSheetFields(t, Fields{"validTo": "2026-12-31"}))
	device.createRecord(api.EntityNameSheet, newAtticSheetFields(t, Fields{"version": "A90-7", "validFrom": "2027-01-01"}))

	refusal := device.pushRefused(device.newDelete(api.EntityNameSheet, endedID))

	require.Equal(t, "overlapping_dates", refusal.FieldErrors[0].Code)
}

func TestBundledTableRowsAreAcceptedAsOverrides(t *testing.T) {
	device, data := newAdminDevice(t), referencedata.GetBundle().Data

	device.pushAccepted(
		device.newCreate(api.EntityNameReferenceOverride, newOverrideFields("income", data.Income[0].Key, data.Income[0])),
		device.newCreate(api.EntityNameReferenceOverride, newOverrideFields("grant", data.Grant[0].Key, data.Grant[0])),
	)
}

func TestAnInvalidTableRowIsRefusedWithItsField(t *testing.T) {
	device, data := newAdminDevice(t), referencedata.GetBundle().Data
	unordered, copied := data.Income[0], data.Grant[0]
	unordered.Modest = unordered.VeryModest
	copied.Key = "copy"
	for expectedField, fields := range map[string]Fields{
		"value":     newOverrideFields("income", "2027-other", Fields{"key": "2027-other"}),
		"rowKey":    newOverrideFields("income", "2027-other", data.Income[0]),
		"modest":    newOverrideFields("income", unordered.Key, unordered),
		"validFrom": newOverrideFields("grant", copied.Key, copied),
	} {
		refusal := device.pushRefused(device.newCreate(api.EntityNameReferenceOverride, fields))

		require.Equal(t, expectedField, refusal.FieldErrors[0].Field)
	}
}
