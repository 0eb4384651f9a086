import type {
  MonthlyDistribution,
  ReferenceOverride,
  SolarReferenceData,
  SolarRegion,
  SolarRegionTables,
} from '@/api/generated/schema';

import { getItem, sumValues } from './series';

export type SolarTableName = 'yield' | 'orientation' | 'monthly';

/** The range of each value of a row: kWh per kWp, a factor, and a percentage of the year. */
export const SOLAR_VALUE_RANGES: Record<SolarTableName, { min: number; max: number }> = {
  yield: { min: 500, max: 2500 },
  orientation: { min: 0, max: 1.5 },
  monthly: { min: 0, max: 100 },
};

const MONTHLY_TOTAL_TOLERANCE_PCT = 1;
const REGIONS: readonly SolarRegion[] = ['north', 'centre', 'south'];

interface RowBase {
  rowKey: string;
  region: SolarRegion;
  /** An override stores these as `value.values`. */
  values: number[];
}

export type SolarTableRow = RowBase &
  (
    | { tableName: 'yield'; departement: string; name: string }
    | { tableName: 'orientation'; tilt: number }
    | ({ tableName: 'monthly' } & Omit<MonthlyDistribution, 'monthlyPct'>)
  );

export type SolarRowError = 'wrong_length' | 'out_of_range' | 'total_not_100';

type OverrideRow = Pick<ReferenceOverride, 'tableName' | 'rowKey' | 'value'>;

function getOrientationRowKey(region: SolarRegion, tilt: number): string {
  return `${region}:${tilt}`;
}

function getMonthlyRowKey(region: SolarRegion, row: MonthlyDistribution): string {
  return `${region}:${row.tiltMin}:${row.azimuthMin}`;
}

/** Orientation values follow `solar.azimuths`; monthly values run from January to December. */
export function listSolarTableRows(
  solar: SolarReferenceData,
  tableName: SolarTableName,
): SolarTableRow[] {
  switch (tableName) {
    case 'yield':
      return solar.yields.map(({ kWhPerKWp, ...row }) => ({
        ...row,
        tableName,
        rowKey: row.departement,
        values: [kWhPerKWp],
      }));
    case 'orientation':
      return REGIONS.flatMap((region) =>
        solar.tilts.map((tilt, tiltIndex) => ({
          tableName,
          rowKey: getOrientationRowKey(region, tilt),
          region,
          tilt,
          values: getItem(solar.regions[region].orientationFactors, tiltIndex),
        })),
      );
    case 'monthly':
      return REGIONS.flatMap((region) =>
        solar.regions[region].monthlyDistributions.map((row) => {
          const { monthlyPct, ...bounds } = row;
          const rowKey = getMonthlyRowKey(region, row);
          return { ...bounds, tableName, rowKey, region, values: monthlyPct };
        }),
      );
  }
}

/** Checks `values` as a replacement for the values of `row`. */
export function validateSolarRowValues(
  row: Pick<SolarTableRow, 'tableName' | 'values'>,
  values: readonly unknown[],
): SolarRowError | null {
  if (values.length !== row.values.length) return 'wrong_length';
  const { min, max } = SOLAR_VALUE_RANGES[row.tableName];
  const isInRange = (value: unknown): value is number =>
    typeof value === 'number' && value >= min && value <= max;
  if (!values.every(isInRange)) return 'out_of_range';
  const isTotalWrong = Math.abs(sumValues(values) - 100) > MONTHLY_TOTAL_TOLERANCE_PCT;
  return row.tableName === 'monthly' && isTotalWrong ? 'total_not_100' : null;
}

/** Replaces the rows that an organisation overrides. Other tables and invalid rows are ignored. */
export function applySolarOverrides(
  solar: SolarReferenceData,
  overrides: readonly OverrideRow[],
): SolarReferenceData {
  const storedValues = new Map(
    overrides.map(({ tableName, rowKey, value }) => [`${tableName}/${rowKey}`, value.values]),
  );
  const resolveValues = (tableName: SolarTableName, rowKey: string, values: number[]) => {
    const stored = storedValues.get(`${tableName}/${rowKey}`);
    const isUsable =
      Array.isArray(stored) && !validateSolarRowValues({ tableName, values }, stored);
    return isUsable ? (stored as number[]) : values;
  };
  const resolveRegion = (region: SolarRegion): SolarRegionTables => {
    const tables = solar.regions[region];
    return {
      ...tables,
      orientationFactors: tables.orientationFactors.map((factors, tiltIndex) => {
        const rowKey = getOrientationRowKey(region, getItem(solar.tilts, tiltIndex));
        return resolveValues('orientation', rowKey, factors);
      }),
      monthlyDistributions: tables.monthlyDistributions.map((row) => ({
        ...row,
        monthlyPct: resolveValues('monthly', getMonthlyRowKey(region, row), row.monthlyPct),
      })),
    };
  };
  return {
    ...solar,
    yields: solar.yields.map((row) => ({
      ...row,
      kWhPerKWp: getItem(resolveValues('yield', row.departement, [row.kWhPerKWp]), 0),
    })),
    regions: {
      north: resolveRegion('north'),
      centre: resolveRegion('centre'),
      south: resolveRegion('south'),
    },
  };
}
