import { useTranslation } from 'react-i18next';

import type { Condition, SheetDefinition } from '@/api/generated/schema';

import { useSheetText } from '../../operations/hooks/useSheetText';

/** Returns a function that words a list of conditions, or gives undefined for an empty one. */
export function useConditionsText(sheet: SheetDefinition) {
  const { t } = useTranslation('sheetLibrary');
  const { describeCondition } = useSheetText(sheet);
  return (conditions: readonly Condition[] = []) => {
    const lines = conditions.map((condition) => `•  ${describeCondition(condition)}`);
    return lines.length > 0 ? [t('conditions.title'), ...lines].join('\n') : undefined;
  };
}
