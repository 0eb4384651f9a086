import { useTranslation } from 'react-i18next';

import type { FieldRule } from '@/domain/input';
import { useFormat } from '@/i18n';

/** Returns a function that says why `input` breaks `rule`, or gives undefined if it does not. */
export function useRuleMessage() {
  const { t } = useTranslation();
  const format = useFormat();

  return (rule: FieldRule<unknown>, input: unknown): string | undefined => {
    const result = rule.parse(input);
    if ('value' in result) return undefined;
    const { errorCode, limit = 0 } = result;
    // A four-digit limit can be a year, which takes no group separator.
    const limitText = limit < 10_000 ? format.editableNumber(limit) : format.number(limit, 4);
    return t(`validation.${errorCode}`, { limit: limitText });
  };
}
