import type { Condition } from '@/api/generated/schema';
import { isIsoDate } from '@/domain/dates';

import { arePeriodsOverlapping, type Period } from './periods';
import { isNumericField, listOperators, type SheetField } from './sheetFields';

export type DataIssueCode =
  | 'dates_reversed'
  | 'overlapping_dates'
  | 'unknown_field'
  | 'invalid_value'
  | 'duplicate_name'
  | 'missing_amount'
  | 'invalid_band'
  | 'band_gap'
  | 'band_overlap'
  | 'duplicate_row'
  | 'ceilings_out_of_order'
  | 'sheet_in_use';

/** Why a sheet or a table row is refused. The server reports the same code for the same path. */
export interface DataIssue {
  code: DataIssueCode;
  /** Property names and indexes joined by dots, such as `forfaitTable.tables.0.rows.2`. */
  path: string;
  /** The field, name or version at fault. */
  subject?: string;
  /** The ends of a gap or an overlap between two bands. */
  range?: [number, number];
}

const SHEET_DECIMAL_PATTERN = /^\d{1,9}(\.\d{1,4})?$/;

export function validateDecimals(values: readonly string[], path: string): DataIssue[] {
  const subject = values.find((value) => !SHEET_DECIMAL_PATTERN.test(value));
  return subject === undefined ? [] : [{ code: 'invalid_value', path, subject }];
}

export function validatePeriod({ validFrom, validTo }: Period, path: string): DataIssue[] {
  return validTo !== null && validTo < validFrom ? [{ code: 'dates_reversed', path }] : [];
}

function isValueOfField(field: SheetField, value: unknown): boolean {
  if (isNumericField(field)) return typeof value === 'number';
  if (field.type === 'boolean') return typeof value === 'boolean';
  if (typeof value !== 'string') return false;
  return field.type === 'date' ? isIsoDate(value) : (field.options ?? []).includes(value);
}

export function validateCondition(
  { field: subject, op, value }: Condition,
  fields: readonly SheetField[],
  path: string,
): DataIssue[] {
  const field = fields.find(({ name }) => name === subject);
  if (!field) return [{ code: 'unknown_field', path, subject }];
  const operands = Array.isArray(value) ? value : [value];
  const isValid =
    listOperators(field.type).includes(op) &&
    Array.isArray(value) === (op === 'in') &&
    operands.length > 0 &&
    operands.every((operand) => isValueOfField(field, operand));
  return isValid ? [] : [{ code: 'invalid_value', path, subject }];
}

export function validateConditions(
  conditions: readonly Condition[] | undefined,
  fields: readonly SheetField[],
  path: string,
): DataIssue[] {
  return (conditions ?? []).flatMap((condition) => validateCondition(condition, fields, path));
}

export function validateNumericField(
  subject: string,
  fields: readonly SheetField[],
  path: string,
): DataIssue[] {
  const field = fields.find(({ name }) => name === subject);
  if (!field) return [{ code: 'unknown_field', path, subject }];
  return isNumericField(field) ? [] : [{ code: 'invalid_value', path, subject }];
}

type ConditionalRule = Period & { conditions?: Condition[] };

function getConditionsKey({ conditions = [] }: ConditionalRule): string {
  const keys = conditions.map(({ field, op, value }) => JSON.stringify([field, op, value]));
  return keys.sort().join();
}

/** Two rules conflict when they have the same conditions on a common date. */
export function areRulesConflicting(first: ConditionalRule, second: ConditionalRule): boolean {
  return (
    arePeriodsOverlapping(first, second) && getConditionsKey(first) === getConditionsKey(second)
  );
}
