// Package jobs runs the periodic background work on asynq. No request depends on it.
package jobs

import (
	"context"
	"time"

	"adret/server/internal/account"
	"adret/server/internal/auth"
	"adret/server/internal/backup"
	"adret/server/internal/clock"
	"adret/server/internal/mail"
	"adret/server/internal/release"
	"adret/server/internal/store"
)

// Job is work that repeats at an interval. Running it twice in a row must be harmless.
type Job struct {
	Name     string
	Interval time.Duration
	Run      func(ctx context.Context) error
}

// NewJobs returns every job of the worker.
func NewJobs(database *store.Store, jobClock clock.Clock, mailer mail.Mailer) []Job {
	purgeExpired := func(ctx context.Context) error {
		return auth.PurgeExpired(ctx, database, jobClock.Now())
	}
	checkBackup := func(ctx context.Context) error {
		status, err := backup.ReadStatus(ctx, database, jobClock.Now())
		if err != nil {
			return err
		}
		return backup.AlertAdmins(ctx, database, mailer, status.State)
	}
	refreshEstimates := func(ctx context.Context) error {
		return release.RefreshEstimates(ctx, database, clock.Today(jobClock))
	}
	invitationSender := account.InvitationSender{Store: database, Clock: jobClock, Mailer: mailer}
	return []Job{
		{Name: "purge_expired", Interval: 15 * time.Minute, Run: purgeExpired},
		{Name: "send_invitations", Interval: 2 * time.Minute, Run: invitationSender.SendAllUnsent},
		{Name: "check_backup", Interval: 5 * time.Minute, Run: checkBackup},
		{Name: "refresh_estimates", Interval: time.Hour, Run: refreshEstimates},
	}
}
