import type { OperationSummary } from '@/api/records';
import { getOperationStatus } from '@/domain/batch/status';
import { getPipelineColumn } from '@/domain/pipeline/columns';
import { useFullRecord, useRecord } from '@/sync';

import type { LiveEvaluation } from './useOperationEvaluator';

export type DisplayedResult = NonNullable<ReturnType<typeof useDisplayedResult>>;

/** Whether the operation is in a batch that is no longer open. */
export function useIsLocked(operation: OperationSummary | undefined): boolean {
  const batch = useRecord('batch', operation?.batchId);
  return batch !== undefined && batch.status !== 'open';
}

/** The live evaluation, or for an operation in a closed batch the result that was frozen. */
export function useDisplayedResult(
  liveEvaluation: LiveEvaluation | undefined,
  operation: OperationSummary | undefined,
) {
  const batch = useRecord('batch', operation?.batchId);
  const frozen = useIsLocked(operation) ? operation : undefined;
  const { record: frozenRecord } = useFullRecord('operation', frozen?.id);
  if (!liveEvaluation) return undefined;

  const live = liveEvaluation.result;
  const result = frozen ? { ...frozen, eligibility: frozenRecord?.eligibility ?? [] } : live;
  const { incomeBracket } = liveEvaluation.input.project;
  const isSameBracket = !frozen || frozenRecord?.snapshot?.incomeBracket === incomeBracket;
  const status = getOperationStatus(
    { isEligible: result.isEligible, isRejected: operation?.isRejected ?? false },
    batch?.status ?? null,
  );
  return {
    evaluation: { ...liveEvaluation, result },
    status: getPipelineColumn({ status, filedAt: operation?.filedAt ?? null }),
    /** Whether today's inputs still give these figures, and so can explain them. */
    isExplained:
      isSameBracket &&
      live.sheetVersion === result.sheetVersion &&
      live.baseCumac === result.baseCumac &&
      live.finalCumac === result.finalCumac,
    acknowledgedWarnings: operation?.acknowledgedWarnings ?? [],
  };
}
