import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Batch } from '@/api/generated/schema';
import type { OperationSummary } from '@/api/records';
import { Banner, Card, KeyValueRow, Stack, Text } from '@/components';
import { MIN_APPLICATION_CUMAC } from '@/domain/batch/closeChecks';
import { listEmptyColumns } from '@/domain/batch/exportColumns';
import { countWarnings } from '@/domain/batch/filing';
import { useFormat } from '@/i18n';

import { useBatchLabels } from '../hooks/useBatchLabels';
import { useRecordsById } from '../hooks/useRecordsById';
import { BulletList } from './BulletList';

interface CloseSummaryProps {
  batch: Batch;
  operations: readonly OperationSummary[];
}

function useEmptyColumns(operations: readonly OperationSummary[]) {
  const projectsById = useRecordsById('project');
  const contractorsById = useRecordsById('contractor');
  return useMemo(() => {
    const sources = operations.map((operation) => ({
      operation,
      project: projectsById.get(operation.projectId),
      contractor: contractorsById.get(operation.contractorId ?? ''),
    }));
    return listEmptyColumns(sources);
  }, [operations, projectsById, contractorsById]);
}

/** What the user confirms by closing. */
export function CloseSummary({ batch, operations }: CloseSummaryProps) {
  const { t } = useTranslation(['batches', 'operations']);
  const format = useFormat();
  const { partyDetails } = useBatchLabels(batch);
  const warningTexts = countWarnings(operations).map(({ code, operationCount }) =>
    t('close.affected', { label: t(`operations:warnings.${code}`), count: operationCount }),
  );
  const emptyColumnTexts = useEmptyColumns(operations).map(({ column, operationCount }) =>
    t('close.affected', { label: t(`columns.${column}`), count: operationCount }),
  );

  return (
    <>
      <Text tone="secondary">{t('close.consequence')}</Text>
      <Card>
        <Stack gap="sm">
          <KeyValueRow label={t('party')} value={partyDetails?.name} />
          <KeyValueRow label={t('detail.operations')} value={format.number(operations.length)} />
          <KeyValueRow label={t('detail.expected')} value={format.money(batch.expectedAmount)} />
          <KeyValueRow
            label={t('detail.total')}
            value={format.kwhCumac(batch.totalCumac)}
            isStrong
          />
        </Stack>
      </Card>
      {warningTexts.length > 0 && (
        <Banner tone="warning" title={t('close.warnings')}>
          <BulletList items={warningTexts} />
        </Banner>
      )}
      {emptyColumnTexts.length > 0 && (
        <Banner title={t('close.emptyColumns')}>
          <BulletList items={emptyColumnTexts} />
        </Banner>
      )}
      {Number(batch.totalCumac) < MIN_APPLICATION_CUMAC && (
        <Text variant="caption" tone="muted">
          {t('close.belowMinimum')}
        </Text>
      )}
    </>
  );
}
