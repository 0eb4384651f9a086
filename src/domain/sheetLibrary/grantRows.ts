import type { GrantRow } from '@/api/generated/schema';

import { isInPeriod } from '../cee/periods';
import { addDays } from '../dates';
import type { RuleValues } from '../input';
import { AMOUNT_RULE, PERIOD_RULES } from './rules';

export const GRANT_ROW_RULES = {
  ...PERIOD_RULES,
  very_modest: AMOUNT_RULE,
  modest: AMOUNT_RULE,
  intermediate: AMOUNT_RULE,
  high: AMOUNT_RULE,
  expenseCeiling: AMOUNT_RULE,
};

type GrantRowValues = Partial<RuleValues<typeof GRANT_ROW_RULES>>;

export function updateGrantRow(row: GrantRow, values: GrantRowValues): GrantRow {
  const { validFrom, validTo, expenseCeiling, ...amounts } = { ...row.amounts, ...values };
  return {
    ...row,
    validFrom: validFrom ?? row.validFrom,
    validTo: validTo ?? null,
    expenseCeiling: expenseCeiling ?? row.expenseCeiling,
    amounts,
  };
}

/** Returns the rows to save, in order: `row` ended the day before if needed, then the new period. */
export function addGrantPeriod(row: GrantRow, values: GrantRowValues): GrantRow[] {
  const copy = updateGrantRow(row, values);
  const newRow = { ...copy, key: `${row.key.split('@')[0]}@${copy.validFrom}` };
  if (!isInPeriod(newRow.validFrom, row)) return [newRow];
  return [{ ...row, validTo: addDays(newRow.validFrom, -1) }, newRow];
}
