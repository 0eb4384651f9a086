import type { GrantRow, IncomeRow } from '@/api/generated/schema';

import { bundledReferenceData, copyBundledSheet } from '../../../dev/testing/bundledReferenceData';
import { loadTestCases } from '../../../dev/testing/loadTestCases';
import { createFactorRule } from './sheetEditing';
import { validateSheet, validateSheetRemoval } from './sheetValidation';
import { validateGrantRow, validateIncomeRow } from './tableValidation';

interface ValidationCase {
  name: string;
  /** New values by path, for BAR-TH-171 A82-5. */
  edits: Record<string, unknown>;
  expected: { code: string; path: string }[];
}

type JsonNode = Record<string, unknown>;

const { sheets, income, grant } = bundledReferenceData;

function setValue(target: object, path: string, value: unknown) {
  const keys = path.split('.');
  const lastKey = keys.pop() ?? '';
  keys.reduce((node, key) => node[key] as JsonNode, target as JsonNode)[lastKey] = value;
}

describe('validateSheet', () => {
  test.each(loadTestCases<ValidationCase>('sheet-validation/cases.json'))(
    '$name',
    ({ edits, expected }) => {
      const sheet = copyBundledSheet('BAR-TH-171', 'A82-5');
      for (const [path, value] of Object.entries(edits)) setValue(sheet, path, value);

      expect(validateSheet(sheet, sheets)).toMatchObject(expected);
    },
  );

  test('accepts every bundled version', () => {
    expect(sheets.flatMap((sheet) => validateSheet(sheet, sheets))).toEqual([]);
  });

  test('gives the ends of a gap', () => {
    const sheet = copyBundledSheet('BAR-TH-171', 'A82-5');
    setValue(sheet, 'forfaitTable.tables.0.rows.1.band', { gte: 145 });

    expect(validateSheet(sheet, sheets)).toMatchObject([{ range: [140, 145] }]);
  });

  test('refuses a factor that is not a decimal', () => {
    const sheet = copyBundledSheet('BAR-EN-101', 'A64-6');
    sheet.precarityFactors = [createFactorRule(sheet)];
    setValue(sheet, 'precarityFactors.0.factors.modest', '-2');

    expect(validateSheet(sheet, sheets)).toMatchObject([{ code: 'invalid_value', subject: '-2' }]);
  });
});

describe('validateSheetRemoval', () => {
  const ownCopy = { ...copyBundledSheet('BAR-EN-101', 'A64-6'), id: 'copy', validTo: '2026-12-31' };
  const ownVersion = {
    ...ownCopy,
    id: 'own',
    version: 'A90-7',
    validFrom: '2027-01-01',
    validTo: null,
  };

  test('accepts a return to the bundled version while operations use the copy', () => {
    expect(validateSheetRemoval(ownCopy, [ownCopy], sheets, [{ sheetId: 'copy' }])).toEqual([]);
  });

  test('refuses a return to dates that another version has taken', () => {
    expect(validateSheetRemoval(ownCopy, [ownCopy, ownVersion], sheets, [])).toMatchObject([
      { code: 'overlapping_dates', subject: 'A90-7' },
    ]);
  });

  test("refuses to delete an organisation's own version that is in use", () => {
    expect(
      validateSheetRemoval(ownVersion, [ownVersion], sheets, [{ sheetId: 'own' }]),
    ).toMatchObject([{ code: 'sheet_in_use' }]);
  });
});

describe('table rows', () => {
  const incomeRow = income[0] as IncomeRow;
  const grantRow = grant[0] as GrantRow;

  test('every bundled row is valid', () => {
    expect(income.flatMap(validateIncomeRow)).toEqual([]);
    expect(grant.flatMap((row) => validateGrantRow(row, bundledReferenceData))).toEqual([]);
  });

  test('ceilings below those of the lower bracket are refused', () => {
    expect(validateIncomeRow({ ...incomeRow, intermediate: incomeRow.very_modest })).toEqual([
      { code: 'ceilings_out_of_order', path: 'intermediate' },
    ]);
  });

  test('a second grant row for the same measure and dates is refused', () => {
    expect(validateGrantRow({ ...grantRow, key: 'copy' }, bundledReferenceData)).toMatchObject([
      { code: 'overlapping_dates' },
    ]);
  });

  test('a grant row that reads an unknown field is refused', () => {
    const row = { ...grantRow, quantityField: 'windowCount' };

    expect(validateGrantRow(row, bundledReferenceData)).toMatchObject([{ code: 'unknown_field' }]);
  });
});
