package store_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"adret/server/api"
	"adret/server/internal/store"
	"adret/server/internal/testdatabase"
)

// createOpenBatch creates an organisation with one operation in a batch, and one outside it.
func createOpenBatch(t *testing.T) (store.Tenant, *store.Batch) {
	admin, projectID := createProject(t)
	party := testdatabase.NewObligatedParty()
	batch := testdatabase.NewBatch(party.ID)
	batched := testdatabase.NewOperation(projectID)
	batched.BatchID, batched.Status = &batch.ID, api.OperationStatusBatched
	testdatabase.Insert(t, testdatabase.Open(t), admin, party, batch, batched, testdatabase.NewOperation(projectID))
	return admin, batch
}

func createClosedBatch(t *testing.T) store.Tenant {
	admin, batch := createOpenBatch(t)
	require.NoError(t, testdatabase.Open(t).WithTenantTransaction(t.Context(), admin, func(tx *store.Tx) error {
		return testdatabase.MarkBatchClosed(tx, batch.ID)
	}))
	return admin
}

const insertSettlement = "INSERT INTO settlements (batch_id, amount, paid_at, reference) SELECT id, 100, '2026-12-01', 'VIR-1' FROM batches"

func TestClosedBatchRefusesWrites(t *testing.T) {
	admin := createClosedBatch(t)

	for name, statement := range map[string]string{
		"edit parameters":      `UPDATE operations SET params = '{"surface": 1}' WHERE batch_id IS NOT NULL`,
		"edit the volume":      "UPDATE operations SET final_cumac = 1 WHERE batch_id IS NOT NULL",
		"edit the snapshot":    "UPDATE operations SET snapshot = '{}' WHERE batch_id IS NOT NULL",
		"return to draft":      "UPDATE operations SET status = 'draft' WHERE batch_id IS NOT NULL",
		"remove an operation":  "UPDATE operations SET batch_id = NULL WHERE batch_id IS NOT NULL",
		"add an operation":     "UPDATE operations SET batch_id = (SELECT id FROM batches) WHERE batch_id IS NULL",
		"insert an operation":  "INSERT INTO operations (project_id, sheet_code, batch_id) SELECT projects.id, 'X', batches.id FROM projects, batches",
		"delete an operation":  "DELETE FROM operations WHERE batch_id IS NOT NULL",
		"delete the project":   "DELETE FROM projects",
		"reopen the batch":     "UPDATE batches SET status = 'open', closed_at = NULL",
		"edit the batch total": "UPDATE batches SET total_cumac = 1",
		"delete the batch":     "DELETE FROM batches",
	} {
		t.Run(name, func(t *testing.T) {
			assertErrorCode(t, api.ErrorCodeBatchClosed, execute(t, admin, statement))
		})
	}
}

func TestClosedBatchAcceptsItsLaterLife(t *testing.T) {
	admin := createClosedBatch(t)

	for name, statement := range map[string]string{
		"reject an operation": "UPDATE operations SET is_rejected = true, rejection_reason = 'Doublon', status = 'rejected' WHERE batch_id IS NOT NULL",
		"edit the project":    "UPDATE projects SET client_name = 'Durand'",
		"validate the batch":  "UPDATE batches SET status = 'validated', validated_at = '2026-12-01', registry_reference = 'R1'",
		"record a settlement": insertSettlement,
	} {
		t.Run(name, func(t *testing.T) {
			assert.NoError(t, execute(t, admin, statement))
		})
	}
}

func TestClosedBatchRefusesTheOwnerToo(t *testing.T) {
	admin := createClosedBatch(t)

	err := testdatabase.Open(t).AsOwner(t.Context()).Exec("UPDATE operations SET final_cumac = 1 WHERE org_id = ?", admin.OrgID).Error

	assertErrorCode(t, api.ErrorCodeBatchClosed, err)
}

func TestOpenBatchTakesNoSettlement(t *testing.T) {
	admin, _ := createOpenBatch(t)

	assertErrorCode(t, api.ErrorCodeConflict, execute(t, admin, insertSettlement))
}

func TestSettlementAmountCannotBeEdited(t *testing.T) {
	admin := createClosedBatch(t)
	require.NoError(t, execute(t, admin, insertSettlement))

	assertErrorCode(t, api.ErrorCodeForbidden, execute(t, admin, "UPDATE settlements SET amount = 1"))
}

func TestVoidSettlementStaysVoid(t *testing.T) {
	admin := createClosedBatch(t)
	require.NoError(t, execute(t, admin, insertSettlement+"; UPDATE settlements SET void_reason = 'Erreur'"))

	assertErrorCode(t, api.ErrorCodeConflict, execute(t, admin, "UPDATE settlements SET void_reason = NULL"))
}

func TestReferenceOfADeletedOperationIsNotReused(t *testing.T) {
	admin, projectID := createProject(t)
	testdatabase.Insert(t, testdatabase.Open(t), admin, testdatabase.NewOperation(projectID))
	require.NoError(t, execute(t, admin, "DELETE FROM operations"))
	operation := testdatabase.NewOperation(projectID)

	testdatabase.Insert(t, testdatabase.Open(t), admin, operation)

	assert.Equal(t, "OP-000002", queryAsOwner[string](t, "SELECT reference FROM operations WHERE id = ?", operation.ID))
}
