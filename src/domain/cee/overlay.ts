import type {
  ReferenceData,
  ReferenceOverride,
  ReferenceTableName,
  SheetDefinition,
} from '@/api/generated/schema';
import { applySolarOverrides } from '@/domain/solar';

type OverrideRow = Pick<ReferenceOverride, 'tableName' | 'rowKey' | 'value'>;

export function isSameSheetVersion(
  first: Pick<SheetDefinition, 'code' | 'version'>,
  second: Pick<SheetDefinition, 'code' | 'version'>,
): boolean {
  return first.code === second.code && first.version === second.version;
}

/** An organisation's sheet replaces the bundled one with the same code and version. */
export function overlaySheets(
  bundledSheets: readonly SheetDefinition[],
  ownSheets: readonly SheetDefinition[],
): SheetDefinition[] {
  const keptSheets = bundledSheets.filter(
    (bundled) => !ownSheets.some((own) => isSameSheetVersion(own, bundled)),
  );
  return [...ownSheets, ...keptSheets];
}

function overlayRows<Row extends { key: string }>(
  bundledRows: readonly Row[],
  overrides: readonly OverrideRow[],
  tableName: ReferenceTableName,
): Row[] {
  const rowsByKey = new Map(bundledRows.map((row) => [row.key, row]));
  for (const override of overrides) {
    // The server validates each value against the schema of its table's rows.
    if (override.tableName === tableName) rowsByKey.set(override.rowKey, override.value as Row);
  }
  return [...rowsByKey.values()];
}

/** Returns the bundled data with an organisation's sheets and table rows in place. */
export function overlayReferenceData(
  bundled: ReferenceData,
  ownSheets: readonly SheetDefinition[],
  overrides: readonly OverrideRow[],
): ReferenceData {
  return {
    ...bundled,
    sheets: overlaySheets(bundled.sheets, ownSheets),
    income: overlayRows(bundled.income, overrides, 'income'),
    grant: overlayRows(bundled.grant, overrides, 'grant'),
    solar: applySolarOverrides(bundled.solar, overrides),
  };
}
