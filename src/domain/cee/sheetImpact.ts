import type { ReferenceData, SheetDefinition } from '@/api/generated/schema';

import { evaluateOperation } from './evaluateOperation';
import type { EvaluationInput, OperationResult } from './types';

/** Lists the codes of the sheet versions that only one of the two lists holds. */
export function listChangedSheetCodes(
  sheets: readonly SheetDefinition[],
  nextSheets: readonly SheetDefinition[],
): string[] {
  const changedSheets = [
    ...sheets.filter((sheet) => !nextSheets.includes(sheet)),
    ...nextSheets.filter((sheet) => !sheets.includes(sheet)),
  ];
  return [...new Set(changedSheets.map(({ code }) => code))];
}

/** What a user sees of a result. A copy of a sheet has another id, and passes are not news. */
function getOutcomeKey(result: OperationResult): string {
  const eligibility = result.eligibility.filter(({ pass }) => !pass);
  return JSON.stringify({ ...result, sheetId: null, eligibility });
}

/** Counts the operations whose version, volume, failures or warnings differ under `nextSheets`. */
export function countChangedOperations(
  inputs: readonly EvaluationInput[],
  referenceData: ReferenceData,
  nextSheets: SheetDefinition[],
  today: string,
): number {
  const nextData = { ...referenceData, sheets: nextSheets };
  const getOutcome = (input: EvaluationInput, data: ReferenceData) =>
    getOutcomeKey(evaluateOperation(input, data, today).result);
  return inputs.filter((input) => getOutcome(input, referenceData) !== getOutcome(input, nextData))
    .length;
}
