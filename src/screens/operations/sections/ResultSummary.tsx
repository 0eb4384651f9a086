import { useTranslation } from 'react-i18next';

import { Row, StatusChip, Text } from '@/components';
import { useFormat } from '@/i18n';

import type { DisplayedResult } from '../hooks/useDisplayedResult';
import { ProgressTags } from './ProgressTags';

/** The pinned lines that expand to the Eligibility panel on a narrow screen. */
export function ResultSummary({ displayed }: { displayed: DisplayedResult | undefined }) {
  const { t } = useTranslation('operations');
  const format = useFormat();
  if (!displayed) return <Text tone="muted">{t('sheet.chooseTitle')}</Text>;

  const { evaluation, status, acknowledgedWarnings } = displayed;
  const { finalCumac, sheetVersion } = evaluation.result;
  if (sheetVersion === null) {
    return (
      <Text variant="label" tone="error">
        {t('criteria.sheet_version')}
      </Text>
    );
  }
  return (
    <Row gap="sm" wrap>
      <Text variant="heading" tone={finalCumac === null ? 'muted' : 'primary'}>
        {finalCumac === null ? t('tab.noVolume') : format.kwhCumac(finalCumac)}
      </Text>
      <StatusChip kind="operation" status={status} />
      <ProgressTags result={evaluation.result} acknowledgedWarnings={acknowledgedWarnings} />
    </Row>
  );
}
