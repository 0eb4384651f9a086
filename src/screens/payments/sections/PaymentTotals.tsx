import { useTranslation } from 'react-i18next';

import { Grid, MetricCard } from '@/components';
import { sumOperationPayments, type OperationPayments } from '@/domain/batch/payments';
import { useFormat } from '@/i18n';

import type { PaymentEntry } from '../hooks/useProjectPayments';

export function PaymentTotals({ entries }: { entries: readonly PaymentEntry[] }) {
  const { t } = useTranslation('payments');
  const format = useFormat();
  const countedAmounts = entries
    .filter(({ operation }) => !operation.isRejected)
    .map(({ amounts }) => amounts);
  const totals = sumOperationPayments(countedAmounts);

  function getCaption(figure: keyof OperationPayments) {
    const isPartial =
      totals[figure] !== null && countedAmounts.some((amounts) => amounts[figure] === null);
    return isPartial ? t('partial') : undefined;
  }

  return (
    <Grid minColumnWidth={150} gap="md">
      <MetricCard
        label={t('ceeValue')}
        value={format.money(totals.ceeValue)}
        caption={getCaption('ceeValue')}
      />
      <MetricCard label={t('received')} value={format.money(totals.settledShare)} />
      <MetricCard
        label={t('costAmount')}
        value={format.money(totals.costAmount)}
        caption={getCaption('costAmount')}
      />
      <MetricCard
        label={t('householdRemainder')}
        value={format.money(totals.householdRemainder)}
        caption={getCaption('householdRemainder')}
        tone="accent"
        testID="household-remainder"
      />
    </Grid>
  );
}
