import { computeOperationPayments, sumOperationPayments } from './payments';

const prices = { pricePerMWhc: '8', precarityPricePerMWhc: '14' };
const sources = {
  operation: {
    finalCumac: '100000',
    certificateClass: 'precarity',
    isRejected: false,
    costAmount: '12000',
    incentiveAmount: '1000',
  },
  batch: {
    partySnapshot: { ...prices, name: 'Obligé', siren: '069805133', registryAccountId: 'A1' },
    expectedAmount: '2200',
    settledAmount: '1100',
  },
  prices,
  grant: { status: 'granted', amount: '5000' },
} as const;

it('shares the settlements in proportion to value', () => {
  expect(computeOperationPayments(sources)).toMatchObject({
    ceeValue: '1400',
    settledShare: '700',
  });
});

it('gives a rejected operation no share', () => {
  const operation = { ...sources.operation, isRejected: true };

  expect(computeOperationPayments({ ...sources, operation }).settledShare).toBe('0');
});

it('deducts the premium and the grant from the cost', () => {
  expect(computeOperationPayments(sources).householdRemainder).toBe('6000');
});

it('does not deduct a refused grant', () => {
  const grant = { status: 'refused', amount: '5000' } as const;

  expect(computeOperationPayments({ ...sources, grant }).householdRemainder).toBe('11000');
});

it('leaves the remainder unknown without a cost', () => {
  const operation = { ...sources.operation, costAmount: null };

  expect(computeOperationPayments({ ...sources, operation }).householdRemainder).toBeNull();
});

it('sums each figure over the operations for which it is known', () => {
  const known = computeOperationPayments(sources);
  const unpriced = computeOperationPayments({
    ...sources,
    batch: undefined,
    prices: undefined,
  });

  expect(sumOperationPayments([known, unpriced])).toMatchObject({
    ceeValue: '1400',
    householdRemainder: '12000',
  });
});
