import type { GrantRow, IncomeCeilings, IncomeRow, ReferenceData } from '@/api/generated/schema';
import { CAPPED_BRACKETS } from '@/domain/geography/incomeBrackets';

import {
  areRulesConflicting,
  validateConditions,
  validateDecimals,
  validateNumericField,
  validatePeriod,
  type DataIssue,
} from './dataIssues';
import { listSheetFields } from './sheetFields';
import { listSheetVersions } from './sheets';

export function getIncomeRowKey({ year, region }: Pick<IncomeRow, 'year' | 'region'>): string {
  return `${year}-${region}`;
}

function isIncreasing(values: readonly number[]): boolean {
  return values.every((value, index) => value > (values[index - 1] ?? 0));
}

function isAbove(ceilings: IncomeCeilings, lower: IncomeCeilings): boolean {
  return (
    ceilings.perExtraPerson >= lower.perExtraPerson &&
    ceilings.bySize.every((ceiling, index) => ceiling > (lower.bySize[index] ?? 0))
  );
}

/** Ceilings must rise with the household size, and from one bracket to the next. */
export function validateIncomeRow(row: IncomeRow): DataIssue[] {
  if (row.key !== getIncomeRowKey(row)) return [{ code: 'invalid_value', path: 'key' }];
  return CAPPED_BRACKETS.filter((bracket, index) => {
    const lowerBracket = CAPPED_BRACKETS[index - 1];
    const isAboveLowerBracket = !lowerBracket || isAbove(row[bracket], row[lowerBracket]);
    return !isIncreasing(row[bracket].bySize) || !isAboveLowerBracket;
  }).map((bracket) => ({ code: 'ceilings_out_of_order', path: bracket }));
}

export function validateGrantRow(
  row: GrantRow,
  { sheets, grant }: Pick<ReferenceData, 'sheets' | 'grant'>,
): DataIssue[] {
  const versions = listSheetVersions(sheets, row.sheetCode);
  if (versions.length === 0) {
    return [{ code: 'invalid_value', path: 'sheetCode', subject: row.sheetCode }];
  }
  const fields = versions.flatMap(listSheetFields);
  const issues = [
    ...validatePeriod(row, 'validTo'),
    ...validateDecimals(Object.values(row.amounts), 'amounts'),
    ...validateDecimals([row.expenseCeiling], 'expenseCeiling'),
    ...validateConditions(row.conditions, fields, 'conditions'),
    ...(row.quantityField ? validateNumericField(row.quantityField, fields, 'quantityField') : []),
  ];
  const isConflicting = (other: GrantRow) =>
    other.key !== row.key && other.sheetCode === row.sheetCode && areRulesConflicting(other, row);
  if (grant.some(isConflicting)) issues.push({ code: 'overlapping_dates', path: 'validFrom' });
  return issues;
}
