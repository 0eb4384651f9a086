import type { IncomeCeilings, IncomeRow } from '@/api/generated/schema';

import { getIncomeRowKey } from '../cee/tableValidation';
import { CAPPED_BRACKETS } from '../geography/incomeBrackets';

type CappedBracket = (typeof CAPPED_BRACKETS)[number];

/** One ceiling for each listed household size, then the increment for each extra person. */
export function listCeilings({ bySize, perExtraPerson }: IncomeCeilings): number[] {
  return [...bySize, perExtraPerson];
}

export function getCeilingFieldName(bracket: CappedBracket, index: number): string {
  return `${bracket}_${index}`;
}

export function toIncomeFormValues(row: IncomeRow): Record<string, number> {
  const entries = CAPPED_BRACKETS.flatMap((bracket) =>
    listCeilings(row[bracket]).map((ceiling, index) => [
      getCeilingFieldName(bracket, index),
      ceiling,
    ]),
  );
  return { year: row.year, ...Object.fromEntries(entries) };
}

/** The inverse of `toIncomeFormValues`. A missing value keeps that of `source`. */
export function toIncomeRow(
  source: IncomeRow,
  values: Record<string, number | undefined>,
): IncomeRow {
  const row = { ...source, year: values.year ?? source.year };
  for (const bracket of CAPPED_BRACKETS) {
    const ceilings = listCeilings(source[bracket]).map(
      (ceiling, index) => values[getCeilingFieldName(bracket, index)] ?? ceiling,
    );
    row[bracket] = { bySize: ceilings.slice(0, -1), perExtraPerson: ceilings.at(-1) ?? 0 };
  }
  return { ...row, key: getIncomeRowKey(row) };
}
