import type { OperationSummary } from '@/api/records';
import { useRecords } from '@/sync';

import { useOperationEvaluator } from './useOperationEvaluator';

/**
 * The operations of a project. An unsigned one gets the figures of a signature today, because its
 * stored estimate is that of the day of its last evaluation.
 */
export function useProjectOperations(projectId: string): OperationSummary[] {
  const operations = useRecords('operation', { projectId });
  const evaluate = useOperationEvaluator(projectId);
  return operations.map((operation) =>
    operation.signedAt === null ? { ...operation, ...evaluate(operation)?.result } : operation,
  );
}
