import type { Band, Criterion, LocalizedText, SheetDefinition } from '@/api/generated/schema';

import { isInPeriod } from '../cee/periods';
import { listSheetVersions } from '../cee/sheets';
import { addDays, isIsoDate } from '../dates';
import type { Language } from '../format';

export type SheetEdits = Partial<
  Pick<SheetDefinition, 'validFrom' | 'validTo' | 'forfaitTable' | 'criteria' | 'precarityFactors'>
>;

export function hasValidDates({ validFrom, validTo }: SheetDefinition): boolean {
  return isIsoDate(validFrom) && (validTo === null || isIsoDate(validTo));
}

/** Copies `source` as a version that runs from `validFrom` to the day before the next one. */
export function copySheetVersion(
  source: SheetDefinition,
  sheets: readonly SheetDefinition[],
  { id, version, validFrom }: Pick<SheetDefinition, 'id' | 'version' | 'validFrom'>,
): SheetDefinition {
  const versions = listSheetVersions(sheets, source.code);
  const nextVersion = versions.find((sheet) => sheet.validFrom > validFrom);
  const interruptedVersion = versions.find((sheet) => isInPeriod(validFrom, sheet));
  const validTo =
    interruptedVersion?.validTo ?? (nextVersion ? addDays(nextVersion.validFrom, -1) : null);
  return { ...source, id, version, validFrom, validTo };
}

/** Returns the version that `newVersion` starts inside, ended on the day before. */
export function endInterruptedVersion(
  newVersion: SheetDefinition,
  sheets: readonly SheetDefinition[],
): SheetDefinition | undefined {
  const { code, validFrom } = newVersion;
  if (!isIsoDate(validFrom)) return undefined;
  const interrupted = sheets.find(
    (sheet) => sheet.code === code && sheet.validFrom < validFrom && isInPeriod(validFrom, sheet),
  );
  return interrupted && { ...interrupted, validTo: addDays(validFrom, -1) };
}

/** An admin writes one language. A changed text replaces both, so that neither goes stale. */
export function rewriteText(current: LocalizedText | undefined, language: Language, text: string) {
  return current?.[language] === text ? current : { fr: text, en: text };
}

export function createCriterionId(criteria: readonly Criterion[]): string {
  let number = criteria.length + 1;
  while (criteria.some(({ id }) => id === `custom_${number}`)) number += 1;
  return `custom_${number}`;
}

export interface BandBounds {
  lower: number | null;
  includesLower: boolean;
  upper: number | null;
  includesUpper: boolean;
}

export function toBandBounds({ gte, gt, lt, lte }: Band = {}): BandBounds {
  return {
    lower: gte ?? gt ?? null,
    includesLower: gt === undefined,
    upper: lte ?? lt ?? null,
    includesUpper: lte !== undefined,
  };
}

export function toBand({ lower, includesLower, upper, includesUpper }: BandBounds): Band {
  return {
    ...(lower !== null && { [includesLower ? 'gte' : 'gt']: lower }),
    ...(upper !== null && { [includesUpper ? 'lte' : 'lt']: upper }),
  };
}
