package backup

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"adret/server/api"
	"adret/server/internal/testdatabase"
)

func TestMain(m *testing.M) { testdatabase.Main(m) }

func TestDeriveState(t *testing.T) {
	now := time.Date(2027, 1, 11, 12, 0, 0, 0, time.UTC)
	subtractFromNow := func(age time.Duration) *time.Time { return new(now.Add(-age)) }
	minuteAgo, hourAgo := subtractFromNow(time.Minute), subtractFromNow(time.Hour)
	cases := map[string]struct {
		observed observation
		expected api.BackupState
	}{
		"never archived":                  {observation{}, api.BackupStateNotConfigured},
		"archiving was turned off":        {observation{LastBackupAt: hourAgo}, api.BackupStateArchiveFailing},
		"an idle database":                {observation{IsArchiving: true, LastArchivedAt: hourAgo, LastBackupAt: hourAgo}, api.BackupStateHealthy},
		"the last attempt failed":         {observation{IsArchiving: true, LastArchivedAt: hourAgo, LastFailedAt: minuteAgo, LastBackupAt: hourAgo}, api.BackupStateArchiveFailing},
		"every attempt failed":            {observation{IsArchiving: true, LastFailedAt: minuteAgo}, api.BackupStateArchiveFailing},
		"a failure followed by a success": {observation{IsArchiving: true, LastArchivedAt: minuteAgo, LastFailedAt: hourAgo, LastBackupAt: hourAgo}, api.BackupStateHealthy},
		"a backlog that is progressing":   {observation{IsArchiving: true, HasBacklog: true, LastArchivedAt: minuteAgo, LastBackupAt: hourAgo}, api.BackupStateHealthy},
		"a stalled backlog":               {observation{IsArchiving: true, HasBacklog: true, LastArchivedAt: hourAgo, LastBackupAt: hourAgo}, api.BackupStateArchiveFailing},
		"no backup yet":                   {observation{IsArchiving: true, LastArchivedAt: minuteAgo}, api.BackupStateBackupOverdue},
		"a backup 35 hours old":           {observation{IsArchiving: true, LastBackupAt: subtractFromNow(35 * time.Hour)}, api.BackupStateHealthy},
		"a backup 37 hours old":           {observation{IsArchiving: true, LastBackupAt: subtractFromNow(37 * time.Hour)}, api.BackupStateBackupOverdue},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			require.Equal(t, testCase.expected, testCase.observed.deriveState(now))
		})
	}
}

func TestReadStatusReportsTheRecordedBackupTime(t *testing.T) {
	database := testdatabase.Open(t)
	backupTime := time.Date(2027, 1, 11, 2, 30, 0, 0, time.UTC)
	require.NoError(t, database.AsOwner(t.Context()).Exec("UPDATE backup_status SET last_backup_at = ?", backupTime).Error)

	status, err := ReadStatus(t.Context(), database, backupTime)

	require.NoError(t, err)
	require.True(t, backupTime.Equal(*status.LastBackupAt))
}
