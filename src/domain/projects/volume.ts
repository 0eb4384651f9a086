import Big from 'big.js';

import type { Operation } from '@/api/generated/schema';

/** Sums the volumes that a project can still claim. Returns null while it has none. */
export function sumProjectCumac(
  operations: readonly Pick<Operation, 'finalCumac' | 'isRejected'>[],
): Big | null {
  return operations.reduce<Big | null>(
    (total, { finalCumac, isRejected }) =>
      finalCumac === null || isRejected ? total : new Big(finalCumac).plus(total ?? 0),
    null,
  );
}
