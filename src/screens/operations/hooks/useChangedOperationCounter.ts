import type { SheetDefinition } from '@/api/generated/schema';
import { createInputResolver } from '@/domain/cee/evaluationInputs';
import { countChangedOperations, listChangedSheetCodes } from '@/domain/cee/sheetImpact';
import { getToday } from '@/domain/dates';
import { useReferenceData, useSyncEngine } from '@/sync';

/** Returns a function that counts the operations that `nextSheets` would change. */
export function useChangedOperationCounter() {
  const { records } = useSyncEngine();
  const referenceData = useReferenceData();

  return (nextSheets: SheetDefinition[]): number => {
    const codes = listChangedSheetCodes(referenceData.sheets, nextSheets);
    const operations = records.list('operation');
    const resolveInput = createInputResolver({
      operations,
      projects: records.list('project'),
      contractors: records.list('contractor'),
      grantApplications: records.list('grantApplication'),
    });
    const inputs = operations
      .filter(({ sheetCode }) => codes.includes(sheetCode))
      .filter(({ batchId }) => !batchId || records.get('batch', batchId)?.status === 'open')
      .flatMap((operation) => resolveInput(operation) ?? []);
    return countChangedOperations(inputs, referenceData, nextSheets, getToday());
  };
}
