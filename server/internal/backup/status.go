// Package backup checks the continuous backup, reports its failure and completes a restore.
package backup

import (
	"context"
	"fmt"
	"time"

	"adret/server/api"
	"adret/server/internal/store"
)

const (
	// A daily backup may run long or start late without raising an alert.
	maxBackupAge = 36 * time.Hour
	// An archive command that hangs reports no failure, so a backlog counts as one after this delay.
	maxBacklogAge = 10 * time.Minute
)

// WAL file names sort in log order. The newest two segments may be in use or being archived.
const observationQuery = `
	SELECT current_setting('archive_mode') <> 'off' AS is_archiving,
		archiver.last_archived_time AS last_archived_at,
		archiver.last_failed_time AS last_failed_at,
		left(archiver.last_archived_wal, 24) < pg_walfile_name(
			pg_current_wal_lsn() - least(pg_current_wal_lsn() - '0/1', 2 * pg_size_bytes(current_setting('wal_segment_size')))
		) IS TRUE AS has_backlog,
		backup_status.last_backup_at
	FROM pg_stat_archiver AS archiver, backup_status`

type observation struct {
	IsArchiving    bool
	HasBacklog     bool
	LastArchivedAt *time.Time
	LastFailedAt   *time.Time
	LastBackupAt   *time.Time
}

// ReadStatus asks PostgreSQL for the state of its archiver and the time of the last backup.
func ReadStatus(ctx context.Context, database *store.Store, now time.Time) (api.BackupStatus, error) {
	var observed observation
	if err := database.AsOwner(ctx).Raw(observationQuery).Scan(&observed).Error; err != nil {
		return api.BackupStatus{}, fmt.Errorf("read the archiver's state: %w", err)
	}
	return api.BackupStatus{
		State:          observed.deriveState(now),
		LastArchivedAt: observed.LastArchivedAt,
		LastBackupAt:   observed.LastBackupAt,
	}, nil
}

func (o observation) deriveState(now time.Time) api.BackupState {
	switch {
	case !o.IsArchiving && o.LastBackupAt == nil:
		return api.BackupStateNotConfigured
	case !o.IsArchiving,
		o.LastFailedAt != nil && isMissingOrBefore(o.LastArchivedAt, *o.LastFailedAt),
		o.HasBacklog && isMissingOrBefore(o.LastArchivedAt, now.Add(-maxBacklogAge)):
		return api.BackupStateArchiveFailing
	case isMissingOrBefore(o.LastBackupAt, now.Add(-maxBackupAge)):
		return api.BackupStateBackupOverdue
	default:
		return api.BackupStateHealthy
	}
}

func isMissingOrBefore(instant *time.Time, limit time.Time) bool {
	return instant == nil || instant.Before(limit)
}
