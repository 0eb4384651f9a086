import { useTranslation } from 'react-i18next';

import { Card, IconBadge, Row, Stack, Tag, Text } from '@/components';
import { DownloadProgressBar } from '@/components/sync/DownloadProgressBar';
import { useSyncPresentation } from '@/components/sync/useSyncPresentation';
import { useErrorMessage, useFormat } from '@/i18n';
import { useSyncStatus } from '@/sync';

export function SyncStatusCard() {
  const { t } = useTranslation('sync');
  const format = useFormat();
  const describeError = useErrorMessage();
  const { kind, icon, tone, title } = useSyncPresentation();
  const { pendingCount, failedCount, lastError, lastSyncedAt, downloadProgress } = useSyncStatus();
  const isStalled = kind === 'needs_attention' && lastError !== null && !lastError.isTransient;

  return (
    <Card testID="sync-status">
      <Row gap="lg">
        <IconBadge name={icon} tone={tone} size={56} />
        <Stack gap="none" fill>
          <Text variant="title" role="heading" aria-live="polite">
            {title}
          </Text>
          {lastSyncedAt !== null && (
            <Text variant="detail" tone="muted">
              {t('lastSynced', { time: format.dateTime(lastSyncedAt) })}
            </Text>
          )}
        </Stack>
      </Row>
      <Text tone="secondary">
        {isStalled ? describeError(lastError) : t(`explanations.${kind}`)}
      </Text>
      {pendingCount + failedCount > 0 && (
        <Row gap="sm" wrap>
          {failedCount > 0 && <Tag tone="error" label={t('failedCount', { count: failedCount })} />}
          {pendingCount > 0 && (
            <Tag tone="warning" label={t('pendingCount', { count: pendingCount })} />
          )}
        </Row>
      )}
      {downloadProgress && <DownloadProgressBar progress={downloadProgress} />}
    </Card>
  );
}
