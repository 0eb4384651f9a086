package loadcurve

import (
	"context"
	"net/http"

	"golang.org/x/sync/semaphore"

	"adret/server/api"
	"adret/server/internal/apperror"
)

// Room for one import of the largest size, and for about ten more of one year.
const maxQueuedBytes = maxTotalBytes + 6<<20

// Queue bounds the memory of imports: one runs at a time, and the uploads that wait are limited.
type Queue struct {
	queuedBytes *semaphore.Weighted
	running     *semaphore.Weighted
}

// NewQueue returns an empty queue.
func NewQueue() *Queue {
	return &Queue{queuedBytes: semaphore.NewWeighted(maxQueuedBytes), running: semaphore.NewWeighted(1)}
}

// Run calls runImport after the earlier imports. It refuses an upload for which there is no room.
func (q *Queue) Run(ctx context.Context, uploadByteCount int, runImport func() error) error {
	if !q.queuedBytes.TryAcquire(int64(uploadByteCount)) {
		return newBusyError()
	}
	defer q.queuedBytes.Release(int64(uploadByteCount))
	if err := q.running.Acquire(ctx, 1); err != nil {
		return newBusyError()
	}
	defer q.running.Release(1)
	return runImport()
}

func newBusyError() error {
	return apperror.New(http.StatusTooManyRequests, api.ErrorCodeLoadCurveBusy, "other imports are in progress; retry in a few seconds")
}
