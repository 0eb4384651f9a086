import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import type { SheetDefinition } from '@/api/generated/schema';
import { KeyValueRow, Stack, Text } from '@/components';
import type { GrantFigures, GrantRefusal } from '@/domain/grant/estimateGrant';
import { useFormat } from '@/i18n';
import { useListText } from '@/screens/operations/hooks/useListText';
import { useSheetText } from '@/screens/operations/hooks/useSheetText';

interface GrantFiguresDetailsProps {
  figures: GrantFigures;
  /** False while the cost or the CEE premium is missing. */
  isComplete: boolean;
}

export function GrantFiguresDetails({ figures, isComplete }: GrantFiguresDetailsProps) {
  const { t } = useTranslation('grants');
  const format = useFormat();
  const formatEuros = (amount: string) => format.money(amount, Big(amount).mod(1).eq(0) ? 0 : 2);
  const rate = format.percent(Big(figures.capRate).times(100));
  const isCapped = Big(figures.capAmount).lt(figures.flatAmount);

  return (
    <Stack gap="sm">
      <KeyValueRow
        isStrong
        tone="accent"
        label={t(isComplete ? 'estimate.title' : 'estimate.upTo')}
        value={formatEuros(figures.amount)}
        testID="grant-estimate"
      />
      <KeyValueRow label={t('estimate.flatAmount')} value={formatEuros(figures.flatAmount)} />
      <KeyValueRow
        label={t('estimate.eligibleExpense', { ceiling: formatEuros(figures.expenseCeiling) })}
        value={formatEuros(figures.eligibleExpense)}
      />
      <KeyValueRow
        label={t('estimate.cap', {
          rate,
          expense: formatEuros(figures.eligibleExpense),
          premium: formatEuros(figures.ceePremium),
        })}
        value={formatEuros(figures.capAmount)}
      />
      {(isCapped || !isComplete) && (
        <Text variant="detail" tone="secondary">
          {isCapped ? t('estimate.isCapped', { rate }) : t('estimate.isIncomplete')}
        </Text>
      )}
    </Stack>
  );
}

interface GrantRefusalDetailsProps {
  refusal: GrantRefusal;
  sheet: SheetDefinition | undefined;
}

export function GrantRefusalDetails({ refusal, sheet }: GrantRefusalDetailsProps) {
  const { t } = useTranslation('grants');
  const format = useFormat();
  const joinItems = useListText();
  const { getFieldLabel } = useSheetText(sheet);
  const isUndecided = refusal.reason === 'missing_field' || refusal.reason === 'no_rules';

  function describeRefusal(): string {
    switch (refusal.reason) {
      case 'measure_ended':
        return t('refusals.measure_ended', { date: format.date(refusal.lastDate) });
      case 'building_age':
        return t('refusals.building_age', { minYears: refusal.minYears });
      case 'missing_field':
        return t('refusals.missing_field', { field: getFieldLabel(refusal.field) });
      case 'other_sheet_required':
        return t('refusals.other_sheet_required', { codes: joinItems(refusal.sheetCodes, 'or') });
      default:
        return t(`refusals.${refusal.reason}`);
    }
  }

  return (
    <Stack gap="xs" testID="grant-estimate">
      <Text variant="label">{t(isUndecided ? 'estimate.pending' : 'estimate.none')}</Text>
      <Text variant="detail" tone="secondary">
        {describeRefusal()}
      </Text>
    </Stack>
  );
}
