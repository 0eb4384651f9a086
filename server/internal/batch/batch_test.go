package batch

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"adret/server/api"
	"adret/server/internal/apperror"
	"adret/server/internal/store"
	"adret/server/internal/testdatabase"
)

func TestMain(m *testing.M) {
	testdatabase.Main(m)
}

// runWithOpenBatch runs test in one transaction, on a batch of 100,000 kWh cumac at 8 euros per
// MWh cumac and 100,000 of the precarity class at 14.
func runWithOpenBatch(t *testing.T, test func(tx *store.Tx, batch *store.Batch)) {
	database := testdatabase.Open(t)
	admin := testdatabase.CreateOrganisation(t, database)
	project, party := testdatabase.NewProject(), testdatabase.NewObligatedParty()
	party.PrecarityPricePerMWhc = new(decimal.NewFromInt(14))
	testdatabase.Insert(t, database, admin, project, party)
	batch := testdatabase.NewBatch(party.ID)
	testdatabase.Insert(t, database, admin, batch)
	for _, class := range []api.CertificateClass{api.CertificateClassStandard, api.CertificateClassPrecarity} {
		operation := testdatabase.NewOperation(project.ID)
		operation.BatchID, operation.IsEligible = &batch.ID, true
		operation.CertificateClass, operation.FinalCumac = class, new(decimal.NewFromInt(100_000))
		testdatabase.Insert(t, database, admin, operation)
	}
	require.NoError(t, database.WithTenantTransaction(t.Context(), admin, func(tx *store.Tx) error {
		test(tx, getRefreshed(t, tx, batch.ID))
		return nil
	}))
}

func getRefreshed(t *testing.T, tx *store.Tx, batchID uuid.UUID) *store.Batch {
	require.NoError(t, RefreshStatuses(tx, nil, []uuid.UUID{batchID}))
	batch, err := Get(tx, batchID)
	require.NoError(t, err)
	return batch
}

func TestExpectedAmountPricesEachClass(t *testing.T) {
	runWithOpenBatch(t, func(_ *store.Tx, batch *store.Batch) {
		assert.Equal(t, "2200", batch.ExpectedAmount.String())
	})
}

func TestExpectedAmountIsRoundedOnce(t *testing.T) {
	runWithOpenBatch(t, func(tx *store.Tx, batch *store.Batch) {
		require.NoError(t, tx.Exec("UPDATE operations SET final_cumac = 1, certificate_class = 'precarity'").Error)

		// 0.014 euros each: rounding each operation would give 0.02.
		assert.Equal(t, "0.03", getRefreshed(t, tx, batch.ID).ExpectedAmount.String())
	})
}

func TestBatchIsPaidOnceSettlementsCoverTheExpectedAmount(t *testing.T) {
	runWithOpenBatch(t, func(tx *store.Tx, batch *store.Batch) {
		require.NoError(t, freeze(tx, batch.ID, time.Now()))
		settle := func(amount int64) api.BatchStatus {
			settlement := testdatabase.Settlement{BatchID: batch.ID, Amount: decimal.NewFromInt(amount), PaidAt: "2027-01-11", Reference: "VIR"}
			require.NoError(t, tx.Create(&settlement).Error)
			return getRefreshed(t, tx, batch.ID).Status
		}

		assert.Equal(t, api.BatchStatusClosed, settle(1600))
		assert.Equal(t, api.BatchStatusPaid, settle(600))
	})
}

func TestPrecarityPriceSetAfterClosureIsIgnored(t *testing.T) {
	runWithOpenBatch(t, func(tx *store.Tx, batch *store.Batch) {
		require.NoError(t, tx.Exec("UPDATE obligated_parties SET precarity_price_per_mwhc = NULL").Error)
		require.NoError(t, freeze(tx, batch.ID, time.Now()))
		require.NoError(t, tx.Exec("UPDATE obligated_parties SET precarity_price_per_mwhc = 20").Error)

		assert.Equal(t, "1600", getRefreshed(t, tx, batch.ID).ExpectedAmount.String())
	})
}

func TestBatchRefusesMoreThanTheMaximumOperationCount(t *testing.T) {
	runWithOpenBatch(t, func(tx *store.Tx, batch *store.Batch) {
		operationIDs, err := tx.QueryIDs(`
			INSERT INTO operations (project_id, sheet_code, reference, is_eligible)
			SELECT id, 'BAR-TH-171', number, true FROM projects, generate_series(1, $1::integer) number RETURNING id`,
			MaxOperationCount-batch.OperationCount+1)
		require.NoError(t, err)

		err = AddOperations(tx, batch.ID, batch.ObligatedPartyID, operationIDs)

		assert.Equal(t, api.ErrorCodeLimitExceeded, apperror.From(err).Code)
	})
}
