import type { Operation } from '@/api/generated/schema';
import { getToday } from '@/domain/dates';
import { estimateGrant } from '@/domain/grant/estimateGrant';
import type { LiveEvaluation } from '@/screens/operations/hooks/useOperationEvaluator';
import { useReferenceData } from '@/sync';

export type GrantAmounts = Pick<Operation, 'costAmount' | 'incentiveAmount'>;

/** Estimates the grant under the rules of the submission date, or of today until then. */
export function useGrantEstimate({ input, calculation }: LiveEvaluation, amounts: GrantAmounts) {
  const referenceData = useReferenceData();
  const date = input.grantSubmittedAt ?? getToday();
  const grantInput = {
    sheetCode: input.operation.sheetCode,
    values: calculation?.parameters.values ?? {},
    project: input.project,
    siblingSheetCodes: input.siblingSheetCodes,
    costAmount: amounts.costAmount,
    incentiveAmount: amounts.incentiveAmount,
    date,
  };
  return { date, estimate: estimateGrant(grantInput, referenceData) };
}
