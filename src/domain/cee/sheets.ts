import type { SheetDefinition } from '@/api/generated/schema';

import { isInPeriod } from './periods';

export function findSheetVersion(
  sheets: readonly SheetDefinition[],
  code: string,
  date: string,
): SheetDefinition | undefined {
  return sheets.find((sheet) => sheet.code === code && isInPeriod(date, sheet));
}

/** Lists the versions of `code`, from the oldest. */
export function listSheetVersions(
  sheets: readonly SheetDefinition[],
  code: string,
): SheetDefinition[] {
  return sheets
    .filter((sheet) => sheet.code === code)
    .sort((a, b) => (a.validFrom < b.validFrom ? -1 : 1));
}

export function listSheetCodes(sheets: readonly SheetDefinition[]): string[] {
  return [...new Set(sheets.map((sheet) => sheet.code))].sort();
}

/** The version valid on `date`, or else the latest one. Use it for labels, never for figures. */
export function findDisplaySheet(
  sheets: readonly SheetDefinition[],
  code: string,
  date: string,
): SheetDefinition | undefined {
  return findSheetVersion(sheets, code, date) ?? listSheetVersions(sheets, code).pop();
}
