//go:build redis

package jobs_test

import (
	"cmp"
	"context"
	"errors"
	"log/slog"
	"os"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"adret/server/internal/clock"
	"adret/server/internal/jobs"
	"adret/server/internal/mail/mailtest"
	"adret/server/internal/store"
	"adret/server/internal/testdatabase"
)

const (
	waitTimeout  = 30 * time.Second
	pollInterval = 50 * time.Millisecond
)

func TestMain(m *testing.M) { testdatabase.Main(m) }

// startWorker runs workerJobs every second, on a queue of its own.
func startWorker(t *testing.T, workerJobs ...jobs.Job) {
	for index := range workerJobs {
		workerJobs[index].Interval = time.Second
	}
	worker := jobs.Worker{
		RedisURL: cmp.Or(os.Getenv("REDIS_URL"), "redis://127.0.0.1:6379"),
		Queue:    "test-" + uuid.NewString(),
		Jobs:     workerJobs,
		Logger:   slog.New(slog.DiscardHandler),
	}
	runError := make(chan error)
	go func() { runError <- worker.Run(t.Context()) }()
	t.Cleanup(func() {
		require.NoError(t, <-runError)
		connection, err := asynq.ParseRedisURI(worker.RedisURL)
		require.NoError(t, err)
		inspector := asynq.NewInspector(connection)
		defer inspector.Close()
		_ = inspector.DeleteQueue(worker.Queue, true)
	})
}

func startRealJobs(t *testing.T) (*store.Store, *mailtest.Recorder, store.Tenant) {
	database := testdatabase.OpenURL(t, testdatabase.CreateMigrated(t))
	mailer := &mailtest.Recorder{}
	admin := testdatabase.CreateOrganisation(t, database)
	startWorker(t, jobs.NewJobs(database, clock.System{}, mailer)...)
	return database, mailer, admin
}

func TestAFailedJobRunsAgain(t *testing.T) {
	var runCount atomic.Int32
	startWorker(t, jobs.Job{Name: "failing", Run: func(context.Context) error {
		runCount.Add(1)
		return errors.New("failure")
	}})

	assert.Eventually(t, func() bool { return runCount.Load() >= 2 }, waitTimeout, pollInterval)
}

func TestTheWorkerPurgesASessionWithoutTokens(t *testing.T) {
	database, _, admin := startRealJobs(t)
	owner := database.AsOwner(t.Context())

	require.NoError(t, owner.Exec("INSERT INTO sessions (id, user_id) VALUES (gen_random_uuid(), ?)", admin.UserID).Error)

	assert.Eventually(t, func() bool {
		var sessionCount int64
		return owner.Table("sessions").Count(&sessionCount).Error == nil && sessionCount == 0
	}, waitTimeout, pollInterval)
}

func TestTheWorkerSendsAnUnsentInvitation(t *testing.T) {
	database, mailer, admin := startRealJobs(t)

	testdatabase.Insert(t, database, admin, &store.Invitation{
		Email: "invited@adret.test", Role: "editor", InvitedBy: admin.UserID, ExpiresAt: time.Now().Add(time.Hour),
	})

	assert.Eventually(t, func() bool { return len(mailer.ListMessages("invited@adret.test")) == 1 }, waitTimeout, pollInterval)
}

func TestTheWorkerAlertsAdminsOfAFailingBackup(t *testing.T) {
	database, mailer, _ := startRealJobs(t)
	owner := database.AsOwner(t.Context())
	var admin store.Member
	require.NoError(t, owner.Take(&admin).Error)

	require.NoError(t, owner.Exec("UPDATE backup_status SET last_backup_at = now() - interval '3 days'").Error)

	assert.Eventually(t, func() bool { return len(mailer.ListMessages(admin.Email)) == 1 }, waitTimeout, pollInterval)
}
