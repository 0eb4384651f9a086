import { useTranslation } from 'react-i18next';

import type { IncomeRow } from '@/api/generated/schema';
import type { SolarTableName, SolarTableRow } from '@/domain/solar';
import { useFormat } from '@/i18n';
import { useReferenceData } from '@/sync';

/** The labels of the rows and columns of the reference tables. */
export function useTableText() {
  const { t } = useTranslation('sheetLibrary');
  const format = useFormat();
  const { azimuths } = useReferenceData().solar;

  return {
    getSolarRowLabel(row: SolarTableRow): string {
      if (row.tableName === 'yield') return `${row.departement} · ${row.name}`;
      const region = t(`tables.regions.${row.region}`);
      if (row.tableName === 'orientation') return t('tables.tiltRow', { region, tilt: row.tilt });
      return t('tables.monthlyRow', {
        region,
        tiltMin: format.number(row.tiltMin, 1),
        tiltMax: format.number(row.tiltMax, 1),
        azimuthMin: format.number(row.azimuthMin, 1),
        azimuthMax: format.number(row.azimuthMax, 1),
      });
    },
    getSolarColumnLabel(tableName: SolarTableName, index: number): string {
      if (tableName === 'yield') return t('tables.yieldLabel');
      if (tableName === 'monthly') return format.monthName(index);
      return t('tables.azimuth', { azimuth: format.number(azimuths[index]) });
    },
    getSolarUnit: (tableName: SolarTableName) =>
      ({ yield: t('tables.yieldUnit'), orientation: '', monthly: '%' })[tableName],
    getIncomeRowLabel: ({ year, region }: IncomeRow) =>
      `${year} · ${t(`tables.incomeRegions.${region}`)}`,
    /** `index` follows `listCeilings`. */
    getHouseholdLabel: (index: number, columnCount: number) =>
      index < columnCount - 1
        ? t('tables.personCount', { count: index + 1 })
        : t('tables.perExtraPerson'),
  };
}
