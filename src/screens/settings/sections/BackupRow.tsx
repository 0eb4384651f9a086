import { useTranslation } from 'react-i18next';

import type { BackupState, BackupStatus } from '@/api/generated/schema';
import { IconBadge, IconButton, Row, Tag, Text, type IconName } from '@/components';
import { useFormat } from '@/i18n';
import { useBackupStatusQuery } from '@/session';
import { useSyncStatusField } from '@/sync';
import type { Tone } from '@/theme';

import { DetailRow } from './DetailRow';

const STATE_STYLES: Record<BackupState, { icon: IconName; tone: Tone }> = {
  healthy: { icon: 'check-circle-outline', tone: 'success' },
  archive_failing: { icon: 'alert-circle-outline', tone: 'error' },
  backup_overdue: { icon: 'clock-alert-outline', tone: 'warning' },
  not_configured: { icon: 'alert-outline', tone: 'warning' },
};

export function BackupRow() {
  const { t } = useTranslation('backup');
  const isOnline = useSyncStatusField('isOnline');
  const { data, isError, isFetching, refetch } = useBackupStatusQuery(isOnline);
  const onlineMessage = isError && !isFetching ? 'failed' : 'loading';

  return (
    <DetailRow
      leading={<IconBadge name="database-clock-outline" />}
      title={t('title')}
      control={
        isOnline && (
          <IconButton icon="refresh" label={t('refresh')} disabled={isFetching} onPress={refetch} />
        )
      }
    >
      {data && isOnline && !isError ? (
        <BackupDetails status={data} />
      ) : (
        <Text variant="detail" tone="muted">
          {t(isOnline ? onlineMessage : 'offline')}
        </Text>
      )}
    </DetailRow>
  );
}

function BackupDetails({
  status: { state, lastArchivedAt, lastBackupAt },
}: {
  status: BackupStatus;
}) {
  const { t } = useTranslation('backup');
  const format = useFormat();
  const lines = [
    state !== 'healthy' && t(`advice.${state}`),
    lastArchivedAt && t('lastArchive', { time: format.dateTime(lastArchivedAt) }),
    lastBackupAt && t('lastBackup', { time: format.dateTime(lastBackupAt) }),
  ];
  return (
    <>
      <Row>
        <Tag label={t(`state.${state}`)} {...STATE_STYLES[state]} />
      </Row>
      <Text variant="detail" tone="muted">
        {lines.filter(Boolean).join('\n')}
      </Text>
    </>
  );
}
