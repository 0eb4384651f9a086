import type { Band, LookupRow, LookupTable } from '@/api/generated/schema';

import {
  validateCondition,
  validateConditions,
  validateDecimals,
  validateNumericField,
  type DataIssue,
} from './dataIssues';
import type { SheetField } from './sheetFields';

interface LocatedRow {
  row: LookupRow;
  path: string;
}

const getLowerBound = ({ gte, gt }: Band) => gte ?? gt ?? -Infinity;
const getUpperBound = ({ lte, lt }: Band) => lte ?? lt ?? Infinity;

function isBandValid(band: Band): boolean {
  const hasTwoLowerBounds = band.gte !== undefined && band.gt !== undefined;
  const hasTwoUpperBounds = band.lte !== undefined && band.lt !== undefined;
  return !hasTwoLowerBounds && !hasTwoUpperBounds && getLowerBound(band) < getUpperBound(band);
}

function listChoiceFields(row: LookupRow | undefined): string[] {
  return Object.keys(row?.choices ?? {}).sort();
}

function getChoicesKey(row: LookupRow): string {
  return JSON.stringify(listChoiceFields(row).map((field) => row.choices?.[field]));
}

function validateRow(
  { row, path }: LocatedRow,
  table: LookupTable,
  fields: readonly SheetField[],
): DataIssue[] {
  const { value, valueByZone, band, choices = {} } = row;
  if ((value === undefined) === (valueByZone === undefined)) {
    return [{ code: 'missing_amount', path }];
  }
  if (band ? !table.bandField || !isBandValid(band) : table.bandField) {
    return [{ code: 'invalid_band', path }];
  }
  if (listChoiceFields(row).join() !== listChoiceFields(table.rows[0]).join()) {
    return [{ code: 'invalid_value', path }];
  }
  return [
    ...validateDecimals(valueByZone ? Object.values(valueByZone) : [value ?? ''], path),
    ...Object.entries(choices).flatMap(([field, option]) =>
      validateCondition({ field, op: 'eq', value: option }, fields, path),
    ),
  ];
}

/** Checks that `next` starts exactly where `previous` ends, with the boundary in one of them. */
function validateAdjacentRows(previous: LookupRow, { row: next, path }: LocatedRow): DataIssue[] {
  if (!previous.band || !next.band) return [{ code: 'duplicate_row', path }];
  const end = getUpperBound(previous.band);
  const start = getLowerBound(next.band);
  const includesEnd = previous.band.lte !== undefined;
  const includesStart = next.band.gte !== undefined;
  if (end < start || (end === start && !includesEnd && !includesStart)) {
    return [{ code: 'band_gap', path, range: [end, start] }];
  }
  if (end > start || (includesEnd && includesStart)) {
    return [
      { code: 'band_overlap', path, range: [start, Math.min(end, getUpperBound(next.band))] },
    ];
  }
  return [];
}

function validateCoverage(rows: LocatedRow[]): DataIssue[] {
  const getStart = ({ row }: LocatedRow) => getLowerBound(row.band ?? {});
  const sortedRows = [...rows].sort((a, b) => getStart(a) - getStart(b) || 0);
  const previousByChoices = new Map<string, LookupRow>();
  return sortedRows.flatMap((located) => {
    const key = getChoicesKey(located.row);
    const previous = previousByChoices.get(key);
    previousByChoices.set(key, located.row);
    return previous ? validateAdjacentRows(previous, located) : [];
  });
}

export function validateLookupTable(
  table: LookupTable,
  fields: readonly SheetField[],
  path: string,
): DataIssue[] {
  if (table.rows.length === 0) return [{ code: 'missing_amount', path }];
  const rows = table.rows.map((row, index) => ({ row, path: `${path}.rows.${index}` }));
  const issues = [
    ...validateConditions(table.conditions, fields, path),
    ...(table.bandField ? validateNumericField(table.bandField, fields, path) : []),
    ...rows.flatMap((row) => validateRow(row, table, fields)),
  ];
  return issues.length > 0 ? issues : validateCoverage(rows);
}
