import type { ReferenceData, ReferenceOverride, Sheet } from '@/api/generated/schema';
import { overlayReferenceData } from '@/domain/cee/overlay';

export interface ResolvedReferenceData extends ReferenceData {
  /** The data as the server ships it, to which an admin can return. */
  bundled: ReferenceData;
}

/** Lays the organisation's sheets and table rows over the bundled data. */
export function resolveReferenceData(
  bundled: ReferenceData,
  sheets: readonly Sheet[],
  overrides: readonly ReferenceOverride[],
): ResolvedReferenceData {
  return { ...overlayReferenceData(bundled, sheets, overrides), bundled };
}
