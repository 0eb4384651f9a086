// Package batch keeps the membership, totals and statuses of batches, closes them and stores their
// exports. Every statement is set-based, since a batch holds up to MaxOperationCount operations.
package batch

import (
	"errors"
	"net/http"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"adret/server/api"
	"adret/server/internal/apperror"
	"adret/server/internal/clock"
	"adret/server/internal/store"
)

// MaxOperationCount is the largest number of operations in one batch.
const MaxOperationCount = 5000

// Service runs the batch actions that need a connection. Each method owns its transactions.
type Service struct {
	Store *store.Store
	Clock clock.Clock
}

// Get returns a batch, or a not_found error.
func Get(tx *store.Tx, batchID uuid.UUID) (*store.Batch, error) {
	var batch store.Batch
	err := tx.Take(&batch, "id = ?", batchID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, apperror.NotFound("batch %s does not exist", batchID)
	}
	return &batch, err
}

// GetClosed is Get for an action that needs a closed batch.
func GetClosed(tx *store.Tx, batchID uuid.UUID) (*store.Batch, error) {
	batch, err := Get(tx, batchID)
	if err == nil && batch.Status == api.BatchStatusOpen {
		return nil, apperror.New(http.StatusConflict, api.ErrorCodeBatchNotClosed, "batch %s is still open", batchID)
	}
	return batch, err
}

// getOperationField names an operation in the field errors of a refusal.
func getOperationField(operationID uuid.UUID) string {
	return "operations." + operationID.String()
}
