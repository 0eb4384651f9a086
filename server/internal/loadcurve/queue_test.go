package loadcurve

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"adret/server/api"
	"adret/server/internal/apperror"
)

func doNothing() error { return nil }

func TestUploadIsRefusedWhileTheQueueIsFull(t *testing.T) {
	queue := NewQueue()

	err := queue.Run(t.Context(), maxQueuedBytes, func() error { return queue.Run(t.Context(), 1, doNothing) })

	assert.Equal(t, api.ErrorCodeLoadCurveBusy, apperror.From(err).Code)
}

func TestImportDoesNotStartWhileAnotherRuns(t *testing.T) {
	queue := NewQueue()
	ctx, cancel := context.WithTimeout(t.Context(), 10*time.Millisecond)
	defer cancel()

	err := queue.Run(t.Context(), 1, func() error { return queue.Run(ctx, 1, doNothing) })

	assert.Equal(t, api.ErrorCodeLoadCurveBusy, apperror.From(err).Code)
}

func TestFailedImportLeavesTheQueue(t *testing.T) {
	queue := NewQueue()
	require.Error(t, queue.Run(t.Context(), maxQueuedBytes, func() error { return assert.AnError }))

	assert.NoError(t, queue.Run(t.Context(), maxQueuedBytes, doNothing))
}
