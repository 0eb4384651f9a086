import { useTranslation } from 'react-i18next';

import type { OperationSummary } from '@/api/records';
import { Grid, MetricCard } from '@/components';
import { sumCumac } from '@/domain/batch/totals';
import { useFormat } from '@/i18n';

/** A project's operations in figures. Rejected ones count for nothing. */
export function OperationTotals({ operations }: { operations: readonly OperationSummary[] }) {
  const { t } = useTranslation('operations');
  const format = useFormat();
  const counted = operations.filter(({ isRejected }) => !isRejected);
  const draftCount = counted.filter(({ isEligible }) => !isEligible).length;

  return (
    <Grid minColumnWidth={150} gap="md">
      {(['standard', 'precarity'] as const).map((certificateClass) => {
        const members = counted.filter(
          (operation) =>
            operation.certificateClass === certificateClass && operation.finalCumac !== null,
        );
        return (
          <MetricCard
            key={certificateClass}
            icon={certificateClass === 'standard' ? 'certificate-outline' : 'hand-heart-outline'}
            label={t(`volume.class.${certificateClass}`)}
            value={format.number(members.length > 0 ? sumCumac(members) : null)}
            caption={t('volume.unit')}
          />
        );
      })}
      <MetricCard
        icon="check-decagram-outline"
        label={t('tab.eligible')}
        value={format.number(counted.length - draftCount)}
        caption={t('tab.eligibleCaption')}
      />
      <MetricCard
        icon="file-edit-outline"
        label={t('tab.drafts')}
        value={format.number(draftCount)}
        caption={t('tab.draftsCaption')}
      />
    </Grid>
  );
}
