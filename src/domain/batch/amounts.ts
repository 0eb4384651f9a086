import Big from 'big.js';

import type { Batch, Operation } from '@/api/generated/schema';

import type { PartyPrices } from './types';

const MWH_PER_KWH = '0.001';

export function getClassPrice(
  certificateClass: Operation['certificateClass'],
  prices: PartyPrices,
): string {
  const classPrice = certificateClass === 'precarity' ? prices.precarityPricePerMWhc : null;
  return classPrice ?? prices.pricePerMWhc;
}

/** Returns euros, unrounded, so that a sum is rounded only once. */
export function getVolumeValue(cumac: Big.BigSource, pricePerMWhc: string): Big {
  return Big(cumac).times(MWH_PER_KWH).times(pricePerMWhc);
}

/** In kWh cumac. */
export type ClassVolumes = Record<Operation['certificateClass'], number>;

/** Returns euros, unrounded. */
export function getVolumesValue({ standard, precarity }: ClassVolumes, prices: PartyPrices): Big {
  const standardValue = getVolumeValue(standard, getClassPrice('standard', prices));
  return standardValue.plus(getVolumeValue(precarity, getClassPrice('precarity', prices)));
}

/** Rounds half up to the cent. Like the API, it writes no trailing zero. */
export function roundAmount(amount: Big): string {
  return amount.round(2, Big.roundHalfUp).toFixed();
}

/** Returns the CEE value in euros, or null while the operation has no volume. */
export function getOperationValue(
  operation: Pick<Operation, 'finalCumac' | 'certificateClass'>,
  prices: PartyPrices,
): string | null {
  if (operation.finalCumac === null) return null;
  const price = getClassPrice(operation.certificateClass, prices);
  return roundAmount(getVolumeValue(operation.finalCumac, price));
}

export interface Balance {
  state: 'due' | 'settled' | 'overpaid';
  /** Never negative. */
  amount: string;
}

export function getBalance(batch: Pick<Batch, 'expectedAmount' | 'settledAmount'>): Balance {
  const difference = Big(batch.expectedAmount).minus(batch.settledAmount);
  const amount = roundAmount(difference.abs());
  if (difference.eq(0)) return { state: 'settled', amount };
  return { state: difference.gt(0) ? 'due' : 'overpaid', amount };
}
