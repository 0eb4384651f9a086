import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n';
import type { DownloadProgress } from '@/sync';

import { Text } from '../basics/Text';
import { Row, Stack } from '../layout/Stack';
import { ProgressBar } from '../states/ProgressBar';

export function DownloadProgressBar({ progress }: { progress: DownloadProgress }) {
  const { t } = useTranslation('sync');
  const format = useFormat();
  const { stage, receivedCount, totalCount } = progress;
  const label = t(`download.${stage}`);
  // Records created during the download can exceed the announced total.
  const total = totalCount === null ? null : Math.max(totalCount, receivedCount);
  return (
    <Stack gap="sm">
      <Row justify="space-between">
        <Text variant="label">{label}</Text>
        {total !== null && (
          <Text variant="detail" tone="secondary">
            {t('download.count', {
              received: format.number(receivedCount),
              total: format.number(total),
            })}
          </Text>
        )}
      </Row>
      <ProgressBar progress={total ? receivedCount / total : 0} label={label} />
    </Stack>
  );
}
