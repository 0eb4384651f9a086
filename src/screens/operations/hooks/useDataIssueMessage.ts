import { useTranslation } from 'react-i18next';

import type { DataIssue, DataIssueCode } from '@/domain/cee/dataIssues';
import { useErrorMessage, useFormat } from '@/i18n';

const SUBJECT_KEYS: Partial<
  Record<DataIssueCode, 'overlappingVersion' | 'unknownField' | 'invalidValue' | 'duplicateName'>
> = {
  overlapping_dates: 'overlappingVersion',
  unknown_field: 'unknownField',
  invalid_value: 'invalidValue',
  duplicate_name: 'duplicateName',
};

/** Returns a function that words the cause of a refused sheet or table row. */
export function useDataIssueMessage() {
  const { t } = useTranslation('operations');
  const format = useFormat();
  const describeError = useErrorMessage();

  return ({ code, subject, range }: DataIssue): string => {
    if (range?.every(Number.isFinite)) {
      const [from, to] = range.map((bound) => format.number(bound, 4));
      const extent = from === to ? 'boundary' : 'band';
      return t(`issues.${extent}${code === 'band_gap' ? 'Gap' : 'Overlap'}`, { from, to });
    }
    const key = SUBJECT_KEYS[code];
    return key && subject ? t(`issues.${key}`, { subject }) : describeError(code);
  };
}
