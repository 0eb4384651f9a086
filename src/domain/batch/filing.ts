import type { Operation } from '@/api/generated/schema';

type WarningCode = Operation['warnings'][number]['code'];
type WarnedOperation = Pick<Operation, 'warnings' | 'acknowledgedWarnings'>;

/** Filing also needs an obligated party, which the user can choose while filing. */
export function canFileOperation(operation: Pick<Operation, 'isEligible' | 'isRejected'>): boolean {
  return operation.isEligible && !operation.isRejected;
}

export function listWarningCodes({ warnings }: Pick<Operation, 'warnings'>): WarningCode[] {
  return [...new Set(warnings.map(({ code }) => code))];
}

export function listUnacknowledgedWarnings(operation: WarnedOperation): WarningCode[] {
  return listWarningCodes(operation).filter(
    (code) => !operation.acknowledgedWarnings.includes(code),
  );
}

interface WarningCount {
  code: WarningCode;
  operationCount: number;
}

/** Counts the operations that carry each warning, the most frequent first. */
export function countWarnings(operations: readonly Pick<Operation, 'warnings'>[]): WarningCount[] {
  const counts = new Map<WarningCode, number>();
  for (const code of operations.flatMap(listWarningCodes)) {
    counts.set(code, (counts.get(code) ?? 0) + 1);
  }
  return Array.from(counts, ([code, operationCount]) => ({ code, operationCount })).sort(
    (left, right) => right.operationCount - left.operationCount,
  );
}
