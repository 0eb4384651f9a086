import Big from 'big.js';

import type { Batch, GrantApplication, Operation } from '@/api/generated/schema';

import { getClassPrice, getOperationValue, getVolumeValue, roundAmount } from './amounts';
import type { PartyPrices } from './types';

interface PaymentSources {
  operation: Pick<
    Operation,
    'finalCumac' | 'certificateClass' | 'isRejected' | 'costAmount' | 'incentiveAmount'
  >;
  batch: Pick<Batch, 'partySnapshot' | 'expectedAmount' | 'settledAmount'> | undefined;
  /** Undefined while the operation has no obligated party. */
  prices: PartyPrices | undefined;
  grant: Pick<GrantApplication, 'status' | 'amount'> | undefined;
}

/** Euros. Null means that the figure cannot be known yet. */
export interface OperationPayments {
  ceeValue: string | null;
  /** The operation's part of its batch's settlements, in proportion to its value. */
  settledShare: string | null;
  costAmount: string | null;
  incentiveAmount: string | null;
  grantAmount: string | null;
  householdRemainder: string | null;
}

function getSettledShare({ operation, batch }: PaymentSources): string | null {
  if (!batch?.partySnapshot) return null;
  if (operation.isRejected || Big(batch.expectedAmount).eq(0)) return '0';
  const price = getClassPrice(operation.certificateClass, batch.partySnapshot);
  const value = getVolumeValue(operation.finalCumac ?? 0, price);
  return roundAmount(value.times(batch.settledAmount).div(batch.expectedAmount));
}

function getGrantAmount({ grant }: PaymentSources): string | null {
  if (grant?.status === 'refused' || grant?.status === 'withdrawn') return '0';
  return grant?.amount ?? null;
}

export function computeOperationPayments(sources: PaymentSources): OperationPayments {
  const { operation, prices } = sources;
  const { costAmount, incentiveAmount } = operation;
  const grantAmount = getGrantAmount(sources);
  const remainder = Big(costAmount ?? 0)
    .minus(incentiveAmount ?? 0)
    .minus(grantAmount ?? 0);
  return {
    ceeValue: prices ? getOperationValue(operation, prices) : null,
    settledShare: getSettledShare(sources),
    costAmount,
    incentiveAmount,
    grantAmount,
    householdRemainder:
      costAmount === null ? null : roundAmount(remainder.gt(0) ? remainder : Big(0)),
  };
}

/** Sums each figure over the operations for which it is known. */
export function sumOperationPayments(payments: readonly OperationPayments[]): OperationPayments {
  const sumFigure = (figure: keyof OperationPayments) => {
    const amounts = payments.flatMap((payment) => payment[figure] ?? []);
    if (amounts.length === 0) return null;
    return roundAmount(amounts.reduce((sum, amount) => sum.plus(amount), Big(0)));
  };
  return {
    ceeValue: sumFigure('ceeValue'),
    settledShare: sumFigure('settledShare'),
    costAmount: sumFigure('costAmount'),
    incentiveAmount: sumFigure('incentiveAmount'),
    grantAmount: sumFigure('grantAmount'),
    householdRemainder: sumFigure('householdRemainder'),
  };
}
