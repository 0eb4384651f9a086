import Big from 'big.js';

import type { Batch, Operation, Settlement } from '@/api/generated/schema';

import { getVolumesValue, roundAmount, type ClassVolumes } from './amounts';
import type { PartyPrices } from './types';
import { getBatchStatus } from './status';

type Member = Pick<Operation, 'finalCumac' | 'certificateClass' | 'isRejected'>;

type BatchTotals = Pick<
  Batch,
  | 'operationCount'
  | 'totalCumac'
  | 'standardCumac'
  | 'precarityCumac'
  | 'rejectedCumac'
  | 'expectedAmount'
>;

/** Final volumes are whole kWh, so their sum is exact as a number. */
export function sumCumac(operations: readonly Member[]): number {
  return operations.reduce((sum, { finalCumac }) => sum + Number(finalCumac ?? 0), 0);
}

function sumByClass(operations: readonly Member[]): ClassVolumes {
  const volumes = { standard: 0, precarity: 0 };
  for (const { certificateClass, finalCumac } of operations) {
    volumes[certificateClass] += Number(finalCumac ?? 0);
  }
  return volumes;
}

/** Rejected operations count in the volumes, but not in `expectedAmount`. */
export function computeBatchTotals(
  operations: readonly Member[],
  prices: PartyPrices,
): BatchTotals {
  const volumes = sumByClass(operations);
  const payableVolumes = sumByClass(operations.filter(({ isRejected }) => !isRejected));
  return {
    operationCount: operations.length,
    totalCumac: String(volumes.standard + volumes.precarity),
    standardCumac: String(volumes.standard),
    precarityCumac: String(volumes.precarity),
    rejectedCumac: String(sumCumac(operations.filter(({ isRejected }) => isRejected))),
    expectedAmount: roundAmount(getVolumesValue(payableVolumes, prices)),
  };
}

interface BatchContents {
  operations: readonly Member[];
  settlements: readonly Pick<Settlement, 'amount' | 'voidReason'>[];
  /** The party's current prices. A closed batch uses those of its snapshot instead. */
  partyPrices: PartyPrices;
}

/** Returns every field of `batch` that follows from its operations, settlements and party. */
export function deriveBatchFields(
  batch: Pick<Batch, 'closedAt' | 'exportedAt' | 'validatedAt' | 'partySnapshot'>,
  { operations, settlements, partyPrices }: BatchContents,
): BatchTotals & Pick<Batch, 'settledAmount' | 'status'> {
  const totals = computeBatchTotals(operations, batch.partySnapshot ?? partyPrices);
  const activeSettlements = settlements.filter(({ voidReason }) => voidReason === null);
  const settledAmount = roundAmount(
    activeSettlements.reduce((sum, { amount }) => sum.plus(amount), Big(0)),
  );
  const status = getBatchStatus(
    { ...batch, expectedAmount: totals.expectedAmount, settledAmount },
    activeSettlements.length > 0,
  );
  return { ...totals, settledAmount, status };
}
