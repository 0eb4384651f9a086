export const backup = {
  title: 'Server backup',
  loading: 'Checking…',
  offline: 'Connect to see its state.',
  failed: 'Its state could not be read.',
  refresh: 'Check the backup again',
  state: {
    healthy: 'Up to date',
    archive_failing: 'Failing',
    backup_overdue: 'Overdue',
    not_configured: 'Not configured',
  },
  advice: {
    archive_failing: 'Recent changes are not being archived. Tell whoever runs your server.',
    backup_overdue: 'No recent backup has completed. Tell whoever runs your server.',
    not_configured: 'Continuous backup is off. Tell whoever runs your server.',
  },
  lastArchive: 'Last archive: {{time}}',
  lastBackup: 'Last backup: {{time}}',
};
