import type { ReferenceData } from '@/api/generated/schema';

import { hasSameItems } from '../store/collections';
import type { RecordReader } from '../store/types';
import { resolveReferenceData, type ResolvedReferenceData } from './resolveReferenceData';

export type ReferenceDataResolver = (records: RecordReader) => ResolvedReferenceData;

/** Memoises `resolveReferenceData`: the result keeps its identity until an input changes. */
export function createReferenceDataResolver(
  getBundledData: () => ReferenceData,
): ReferenceDataResolver {
  let cached: { inputs: unknown[]; result: ResolvedReferenceData } | undefined;
  return (records) => {
    const bundledData = getBundledData();
    const sheets = records.list('sheet');
    const overrides = records.list('referenceOverride');
    const inputs = [bundledData, ...sheets, ...overrides];
    if (!cached || !hasSameItems(cached.inputs, inputs)) {
      cached = { inputs, result: resolveReferenceData(bundledData, sheets, overrides) };
    }
    return cached.result;
  };
}
