import Big from 'big.js';

import type { Batch, Operation, Settlement } from '@/api/generated/schema';

import { getClassPrice, getVolumeValue, roundAmount } from './amounts';
import type { PartyPrices } from './types';
import { getBatchStatus } from './status';

type Member = Pick<Operation, 'finalCumac' | 'certificateClass' | 'isRejected'>;

export type BatchTotals = Pick<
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

function getPayableValue(
  operations: readonly Member[],
  certificateClass: Member['certificateClass'],
  prices: PartyPrices,
): Big {
  const payableOperations = operations.filter(
    (operation) => operation.certificateClass === certificateClass && !operation.isRejected,
  );
  return getVolumeValue(sumCumac(payableOperations), getClassPrice(certificateClass, prices));
}

/** Rejected operations count in the volumes, but not in `expectedAmount`. */
export function computeBatchTotals(
  operations: readonly Member[],
  prices: PartyPrices,
): BatchTotals {
  const totalCumac = sumCumac(operations);
  const precarityCumac = sumCumac(
    operations.filter(({ certificateClass }) => certificateClass === 'precarity'),
  );
  const standardValue = getPayableValue(operations, 'standard', prices);
  const precarityValue = getPayableValue(operations, 'precarity', prices);
  return {
    operationCount: operations.length,
    totalCumac: String(totalCumac),
    standardCumac: String(totalCumac - precarityCumac),
    precarityCumac: String(precarityCumac),
    rejectedCumac: String(sumCumac(operations.filter(({ isRejected }) => isRejected))),
    expectedAmount: roundAmount(standardValue.plus(precarityValue)),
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
