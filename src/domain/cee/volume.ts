import Big from 'big.js';

import type {
  Band,
  ClimateZone,
  FactorRule,
  ForfaitTable,
  IncomeBracket,
  LookupRow,
  LookupTable,
} from '@/api/generated/schema';

import { areConditionsMet, type FieldValues } from './conditions';
import { isInPeriod } from './periods';

/** One operand of the product that gives baseCumac. */
export type VolumeTerm =
  { value: string; table: LookupTable; row: LookupRow } | { value: string; quantityField: string };

export type BaseVolume =
  | { status: 'computed'; baseCumac: Big; terms: VolumeTerm[] }
  /** `incomplete`: an input has no value. `unmatched`: the sheet has no amount for the inputs. */
  | { status: 'incomplete' | 'unmatched' };

export interface AppliedFactor {
  rule: FactorRule | undefined;
  factor: string;
  addition: string;
}

function isInBand(value: number, { gte, gt, lt, lte }: Band): boolean {
  return (
    (gte === undefined || value >= gte) &&
    (gt === undefined || value > gt) &&
    (lt === undefined || value < lt) &&
    (lte === undefined || value <= lte)
  );
}

function isRowMatching(table: LookupTable, row: LookupRow, values: FieldValues): boolean {
  for (const field in row.choices) {
    if (values[field] !== row.choices[field]) return false;
  }
  if (!row.band || !table.bandField) return true;
  const bandValue = values[table.bandField];
  return typeof bandValue === 'number' && isInBand(bandValue, row.band);
}

/** Every row of a table has the same choice fields. */
function listTableFields({ rows, bandField }: LookupTable): string[] {
  return [...Object.keys(rows[0]?.choices ?? {}), ...(bandField ? [bandField] : [])];
}

export function computeBaseVolume(
  { tables, quantities }: ForfaitTable,
  values: FieldValues,
  climateZone: ClimateZone,
): BaseVolume {
  const isMissing = (field: string) => values[field] === undefined;
  const terms: VolumeTerm[] = [];
  for (const table of tables) {
    if (!areConditionsMet(table.conditions, values)) continue;
    const row = table.rows.find((candidate) => isRowMatching(table, candidate, values));
    const value = row?.valueByZone?.[climateZone] ?? row?.value;
    if (!row || value === undefined) {
      return { status: listTableFields(table).some(isMissing) ? 'incomplete' : 'unmatched' };
    }
    terms.push({ value, table, row });
  }
  if (!terms.some((term) => 'table' in term && term.table.kind === 'amount')) {
    const conditions = tables.flatMap((table) => table.conditions ?? []);
    return {
      status: conditions.some(({ field }) => isMissing(field)) ? 'incomplete' : 'unmatched',
    };
  }
  for (const { field, conditions } of quantities) {
    if (!areConditionsMet(conditions, values)) continue;
    const quantity = values[field];
    if (typeof quantity !== 'number') return { status: 'incomplete' };
    terms.push({ value: Big(quantity).toFixed(), quantityField: field });
  }
  const baseCumac = terms.reduce((product, term) => product.times(term.value), Big(1));
  return { status: 'computed', baseCumac, terms };
}

/** Bonuses do not stack: the highest factor applies, then the highest addition, then the first. */
export function selectFactor(
  rules: FactorRule[],
  values: FieldValues,
  bracket: IncomeBracket,
  date: string,
): AppliedFactor {
  let best: AppliedFactor | undefined;
  for (const rule of rules) {
    if (!isInPeriod(date, rule) || !areConditionsMet(rule.conditions, values)) continue;
    const factor = rule.factors[bracket];
    const addition = rule.additions?.[bracket] ?? '0';
    if (!best || (Big(factor).cmp(best.factor) || Big(addition).cmp(best.addition)) > 0) {
      best = { rule, factor, addition };
    }
  }
  return best ?? { rule: undefined, factor: '1', addition: '0' };
}

export function computeFinalCumac(baseCumac: Big, { factor, addition }: AppliedFactor): Big {
  return baseCumac.times(factor).plus(addition).round(0, Big.roundDown);
}
