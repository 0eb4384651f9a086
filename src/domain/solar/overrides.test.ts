import { bundledReferenceData } from '../../../dev/testing/bundledReferenceData';
import { getMonthlyShares, getOrientationFactor } from './faceYield';
import {
  applySolarOverrides,
  listSolarTableRows,
  validateSolarRowValues,
  type SolarTableName,
} from './overrides';
import { findSolarSite } from './site';

const { solar } = bundledReferenceData;
const SOUTH = { tilt: 30, azimuth: 0 };

function overrideLyon(tableName: SolarTableName, rowKey: string, values: unknown[]) {
  const overridden = applySolarOverrides(solar, [{ tableName, rowKey, value: { values } }]);
  return findSolarSite(overridden, '69')!;
}

test('an override replaces the yield of its département', () => {
  expect(overrideLyon('yield', '69', [1400]).referenceYield).toBe(1400);
});

test('an override leaves the other rows alone', () => {
  expect(overrideLyon('yield', '38', [1400]).referenceYield).toBe(1489.3);
});

test('an override replaces the factors of a tilt', () => {
  const site = overrideLyon('orientation', 'centre:30', new Array(24).fill(0.5));

  expect(getOrientationFactor(site, SOUTH)).toBe(0.5);
});

test('an override replaces a monthly distribution', () => {
  const site = overrideLyon('monthly', 'centre:22.5:0', [100, ...new Array(11).fill(0)]);

  expect(getMonthlyShares(site, SOUTH)[0]).toBe(1);
});

test('an invalid override is ignored', () => {
  expect(overrideLyon('yield', '69', ['1400']).referenceYield).toBe(1489.3);
});

test.each<SolarTableName>(['yield', 'orientation', 'monthly'])(
  'every bundled %s row is valid',
  (tableName) => {
    const rows = listSolarTableRows(solar, tableName);

    expect(rows.filter((row) => validateSolarRowValues(row, row.values))).toEqual([]);
  },
);

test.each([
  { values: [100], expected: 'wrong_length' },
  { values: [101, ...new Array(11).fill(0)], expected: 'out_of_range' },
  { values: new Array(12).fill(9), expected: 'total_not_100' },
])('a monthly row is refused with $expected', ({ values, expected }) => {
  const [row] = listSolarTableRows(solar, 'monthly');

  expect(validateSolarRowValues(row!, values)).toBe(expected);
});
