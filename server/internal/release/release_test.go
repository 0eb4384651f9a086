package release_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"adret/server/api"
	"adret/server/internal/clock"
	"adret/server/internal/release"
	"adret/server/internal/store"
	"adret/server/internal/testdatabase"
)

const today = clock.Date("2027-01-11")

func TestMain(m *testing.M) {
	testdatabase.Main(m)
}

type fixture struct {
	t        *testing.T
	database *store.Store
}

// newFixture returns a database whose operations were evaluated with an earlier release's data.
func newFixture(t *testing.T) fixture {
	database := testdatabase.Open(t)
	require.NoError(t, database.AsOwner(t.Context()).Exec("UPDATE reference_data_status SET checksum = 'earlier'").Error)
	return fixture{t: t, database: database}
}

// insertStaleOperation inserts an eligible attic with no stored result, in a new organisation.
func (f fixture) insertStaleOperation(isInClosedBatch bool) uuid.UUID {
	tenant := testdatabase.CreateOrganisation(f.t, f.database)
	project, party := testdatabase.NewProject(), testdatabase.NewObligatedParty()
	batch, operation := testdatabase.NewBatch(party.ID), testdatabase.NewOperation(project.ID)
	operation.Params = store.JSON(`{"insulatedAreaM2": 100, "insulationLocation": "attic_floor", "thermalResistance": 7}`)
	operation.SignedAt, operation.CompletedAt = new(clock.Date("2026-12-01")), new(clock.Date("2026-12-18"))
	if isInClosedBatch {
		operation.BatchID = &batch.ID
	}
	testdatabase.Insert(f.t, f.database, tenant, project, party, batch, operation)
	require.NoError(f.t, f.database.WithTenantTransaction(f.t.Context(), tenant, func(tx *store.Tx) error {
		return testdatabase.MarkBatchClosed(tx, batch.ID)
	}))
	return operation.ID
}

func (f fixture) applyReferenceData() {
	require.NoError(f.t, release.ApplyReferenceData(f.t.Context(), f.database, today))
}

func (f fixture) getOperation(id uuid.UUID) store.Operation {
	var operation store.Operation
	require.NoError(f.t, f.database.AsOwner(f.t.Context()).Take(&operation, "id = ?", id).Error)
	return operation
}

func TestNewDataReevaluatesEveryOrganisation(t *testing.T) {
	f := newFixture(t)
	ids := []uuid.UUID{f.insertStaleOperation(false), f.insertStaleOperation(false)}

	f.applyReferenceData()

	for _, id := range ids {
		operation := f.getOperation(id)
		require.Equal(t, "170000", operation.FinalCumac.String())
		require.Equal(t, api.OperationStatusEligible, operation.Status)
	}
}

func TestOperationsOfTwoOrganisationsAreNotDuplicates(t *testing.T) {
	f := newFixture(t)
	id := f.insertStaleOperation(false)
	f.insertStaleOperation(false)

	f.applyReferenceData()

	require.NotContains(t, string(f.getOperation(id).Warnings), api.WarningCodeDuplicateOperation)
}

func TestNewDataLeavesClosedBatchesAlone(t *testing.T) {
	f := newFixture(t)
	id := f.insertStaleOperation(true)

	f.applyReferenceData()

	require.Nil(t, f.getOperation(id).FinalCumac)
}

func TestUnchangedDataReevaluatesNothing(t *testing.T) {
	f := newFixture(t)
	f.applyReferenceData()
	id := f.insertStaleOperation(false)

	f.applyReferenceData()

	require.Nil(t, f.getOperation(id).FinalCumac)
}

func TestAnUnsignedEstimateFollowsTheDate(t *testing.T) {
	f := newFixture(t)
	tenant := testdatabase.CreateOrganisation(t, f.database)
	project := testdatabase.NewProject()
	operation := testdatabase.NewOperation(project.ID)
	operation.Params = store.JSON(`{"insulatedAreaM2": 100}`)
	testdatabase.Insert(t, f.database, tenant, project, operation)
	const lastValidDate = clock.Date("2027-04-30")
	require.NoError(t, release.RefreshEstimates(t.Context(), f.database, lastValidDate))
	require.Equal(t, "170000", f.getOperation(operation.ID).FinalCumac.String())

	require.NoError(t, release.RefreshEstimates(t.Context(), f.database, lastValidDate.AddDays(1)))

	require.Nil(t, f.getOperation(operation.ID).FinalCumac)
}
