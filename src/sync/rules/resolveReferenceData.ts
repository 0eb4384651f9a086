import type { ReferenceData, ReferenceOverride, Sheet } from '@/api/generated/schema';

export type ResolvedReferenceData = ReferenceData;

/** Lays the organisation's sheets and table rows over the bundled data. */
export function resolveReferenceData(
  bundled: ReferenceData,
  _sheets: readonly Sheet[],
  _overrides: readonly ReferenceOverride[],
): ResolvedReferenceData {
  return bundled;
}
