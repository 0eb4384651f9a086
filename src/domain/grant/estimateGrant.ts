import Big from 'big.js';

import type { GrantRow, ReferenceData } from '@/api/generated/schema';
import { areConditionsMet, type FieldValues } from '@/domain/cee/conditions';
import { isInPeriod } from '@/domain/cee/periods';
import type { ProjectInput } from '@/domain/cee/types';

export interface GrantInput {
  sheetCode: string;
  /** The operation's valid parameters and context values. */
  values: FieldValues;
  project: ProjectInput;
  siblingSheetCodes: string[];
  costAmount: string | null;
  incentiveAmount: string | null;
  /** The submission date, or today until then. */
  date: string;
}

export type GrantRefusal =
  | { reason: 'not_funded' | 'no_rules' | 'conditions_unmet' | 'income' | 'not_main_residence' }
  | { reason: 'measure_ended'; lastDate: string }
  | { reason: 'building_age'; minYears: number }
  | { reason: 'missing_field'; field: string }
  | { reason: 'other_sheet_required'; sheetCodes: string[] };

/** amount = max(0, min(flatAmount, capRate × eligibleExpense − ceePremium)), in euros. */
export interface GrantFigures {
  row: GrantRow;
  flatAmount: string;
  expenseCeiling: string;
  /** The cost up to expenseCeiling, or expenseCeiling while the cost is unknown. */
  eligibleExpense: string;
  capRate: string;
  ceePremium: string;
  capAmount: string;
  amount: string;
}

type GrantEstimate =
  { figures: GrantFigures; refusal?: undefined } | { figures?: undefined; refusal: GrantRefusal };

type GrantData = Pick<ReferenceData, 'grant' | 'grantLimits'>;

const getMinimum = (first: Big, second: Big) => (first.lt(second) ? first : second);
const toCents = (amount: Big) => amount.toFixed(2, Big.roundDown);

function explainAbsentRow(rows: GrantRow[], date: string): GrantRefusal {
  if (rows.length === 0) return { reason: 'not_funded' };
  const pastDates = rows.flatMap(({ validTo }) => (validTo && validTo < date ? [validTo] : []));
  const lastDate = pastDates.sort().pop();
  return lastDate ? { reason: 'measure_ended', lastDate } : { reason: 'no_rules' };
}

function explainUnmetConditions(rows: GrantRow[], values: FieldValues): GrantRefusal {
  const conditions = rows.flatMap((row) => row.conditions ?? []);
  const field = conditions.find((condition) => values[condition.field] === undefined)?.field;
  return field ? { reason: 'missing_field', field } : { reason: 'conditions_unmet' };
}

function findHouseholdRefusal(
  row: GrantRow,
  { project, values, siblingSheetCodes, date }: GrantInput,
  { grantLimits }: GrantData,
): GrantRefusal | undefined {
  if (Big(row.amounts[project.incomeBracket]).eq(0)) return { reason: 'income' };
  if (!project.isMainResidence) return { reason: 'not_main_residence' };
  const minYears = values.isOverseas
    ? grantLimits.minOverseasBuildingAgeYears
    : grantLimits.minBuildingAgeYears;
  const { constructionYear } = project;
  if (constructionYear !== null && Number(date.slice(0, 4)) - constructionYear < minYears) {
    return { reason: 'building_age', minYears };
  }
  const sheetCodes = row.requiredSheetCodes ?? [];
  if (sheetCodes.length > 0 && !siblingSheetCodes.some((code) => sheetCodes.includes(code))) {
    return { reason: 'other_sheet_required', sheetCodes };
  }
  return undefined;
}

function computeFigures(
  row: GrantRow,
  quantity: number,
  { project, costAmount, incentiveAmount }: GrantInput,
  { grantLimits }: GrantData,
): GrantFigures {
  const flatAmount = Big(row.amounts[project.incomeBracket]).times(quantity);
  const expenseCeiling = Big(row.expenseCeiling).times(quantity);
  const eligibleExpense = getMinimum(Big(costAmount ?? expenseCeiling), expenseCeiling);
  const capRate = grantLimits.capRates[project.incomeBracket];
  const ceePremium = Big(incentiveAmount ?? 0);
  const remainder = eligibleExpense.times(capRate).minus(ceePremium);
  const capAmount = remainder.lt(0) ? Big(0) : remainder;
  return {
    row,
    capRate,
    flatAmount: toCents(flatAmount),
    expenseCeiling: toCents(expenseCeiling),
    eligibleExpense: toCents(eligibleExpense),
    ceePremium: toCents(ceePremium),
    capAmount: toCents(capAmount),
    amount: toCents(getMinimum(flatAmount, capAmount)),
  };
}

/** Estimates MaPrimeRénov' under the rules in force on `input.date`, or says why there is none. */
export function estimateGrant(input: GrantInput, data: GrantData): GrantEstimate {
  const { sheetCode, values, date } = input;
  const sheetRows = data.grant.filter((row) => row.sheetCode === sheetCode);
  const currentRows = sheetRows.filter((row) => isInPeriod(date, row));
  if (currentRows.length === 0) return { refusal: explainAbsentRow(sheetRows, date) };
  const row = currentRows.find(({ conditions }) => areConditionsMet(conditions, values));
  if (!row) return { refusal: explainUnmetConditions(currentRows, values) };
  const refusal = findHouseholdRefusal(row, input, data);
  if (refusal) return { refusal };
  if (!row.quantityField) return { figures: computeFigures(row, 1, input, data) };

  const quantity = values[row.quantityField];
  if (typeof quantity !== 'number') {
    return { refusal: { reason: 'missing_field', field: row.quantityField } };
  }
  const countedQuantity = Math.min(quantity, row.maxQuantity ?? Infinity);
  return { figures: computeFigures(row, countedQuantity, input, data) };
}
