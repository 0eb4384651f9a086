import { useTranslation } from 'react-i18next';

import { Row, Stack, StatusChip, Text } from '@/components';
import { useFormat } from '@/i18n';

import type { DisplayedResult } from '../hooks/useDisplayedResult';
import { ProgressTags } from './ProgressTags';

/** The pinned lines that expand to the Eligibility panel on a narrow screen. */
export function ResultSummary({ displayed }: { displayed: DisplayedResult | undefined }) {
  const { t } = useTranslation('operations');
  const format = useFormat();
  if (!displayed) return <Text tone="muted">{t('sheet.chooseTitle')}</Text>;

  const { evaluation, status, acknowledgedWarnings } = displayed;
  const { finalCumac } = evaluation.result;
  return (
    <Stack gap="sm">
      <Row gap="sm" justify="space-between" wrap>
        <Text variant="heading" tone={finalCumac === null ? 'muted' : 'primary'}>
          {finalCumac === null ? t('tab.noVolume') : format.kwhCumac(finalCumac)}
        </Text>
        <StatusChip kind="operation" status={status} />
      </Row>
      <Row gap="sm" wrap>
        <ProgressTags result={evaluation.result} acknowledgedWarnings={acknowledgedWarnings} />
      </Row>
    </Stack>
  );
}
