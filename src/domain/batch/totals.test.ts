import fc from 'fast-check';

import { getBalance } from './amounts';
import { computeBatchTotals, deriveBatchFields } from './totals';

const prices = { pricePerMWhc: '8', precarityPricePerMWhc: '14' };
const standard = { finalCumac: '100000', certificateClass: 'standard', isRejected: false } as const;
const precarity = { ...standard, certificateClass: 'precarity' } as const;
const closedBatch = {
  closedAt: '2027-01-11T09:00:00Z',
  exportedAt: null,
  validatedAt: null,
  partySnapshot: { ...prices, name: 'Obligé', siren: '069805133', registryAccountId: 'A1' },
};

function createSettlement(amount: string, voidReason: string | null = null) {
  return { amount, voidReason };
}

function derive(
  batch: Parameters<typeof deriveBatchFields>[0],
  settlements: ReturnType<typeof createSettlement>[] = [],
) {
  const operations = [standard, precarity];
  return deriveBatchFields(batch, { operations, settlements, partyPrices: prices });
}

describe('computeBatchTotals', () => {
  it('prices each certificate class separately', () => {
    expect(computeBatchTotals([standard, precarity], prices)).toEqual({
      operationCount: 2,
      totalCumac: '200000',
      standardCumac: '100000',
      precarityCumac: '100000',
      rejectedCumac: '0',
      expectedAmount: '2200',
    });
  });

  it('uses the standard price when the party has no precarity price', () => {
    const totals = computeBatchTotals([precarity], { ...prices, precarityPricePerMWhc: null });

    expect(totals.expectedAmount).toBe('800');
  });

  it('treats a precarity price of zero as a price', () => {
    const totals = computeBatchTotals([precarity], { ...prices, precarityPricePerMWhc: '0' });

    expect(totals.expectedAmount).toBe('0');
  });

  it('keeps a rejected operation in the total but not in the expected amount', () => {
    expect(
      computeBatchTotals([standard, { ...precarity, isRejected: true }], prices),
    ).toMatchObject({
      totalCumac: '200000',
      rejectedCumac: '100000',
      expectedAmount: '800',
    });
  });

  it('equals the exact sum rounded once to the cent', () => {
    const volumes = fc.array(fc.integer({ min: 0, max: 2_000_000 }), { maxLength: 50 });
    const priceInTenThousandths = fc.integer({ min: 0, max: 300_000 });
    const property = fc.property(volumes, priceInTenThousandths, (cumacs, price) => {
      const operations = cumacs.map((cumac) => ({ ...standard, finalCumac: String(cumac) }));
      const pricePerMWhc = (price / 10_000).toFixed(4);
      const totalCumac = BigInt(cumacs.reduce((sum, cumac) => sum + cumac, 0));
      const expectedCents = (totalCumac * BigInt(price) + 50_000n) / 100_000n;

      const { expectedAmount } = computeBatchTotals(operations, { ...prices, pricePerMWhc });

      expect(Number(expectedAmount)).toBe(Number(expectedCents) / 100);
    });
    fc.assert(property, { seed: 4 });
  });
});

describe('deriveBatchFields', () => {
  it('is not paid while the settlements fall short', () => {
    expect(derive(closedBatch, [createSettlement('1600')]).status).toBe('closed');
  });

  it('is paid once the settlements cover the expected amount', () => {
    const settlements = [createSettlement('1600'), createSettlement('600')];

    expect(derive(closedBatch, settlements)).toMatchObject({
      status: 'paid',
      settledAmount: '2200',
    });
  });

  it('returns to its earlier status when a settlement is voided', () => {
    const exportedBatch = { ...closedBatch, exportedAt: '2027-01-12T09:00:00Z' };
    const settlements = [createSettlement('1600'), createSettlement('600', 'Wrong batch')];

    expect(derive(exportedBatch, settlements).status).toBe('exported');
  });

  it('is not paid without a settlement, even when nothing is expected', () => {
    const partySnapshot = {
      ...closedBatch.partySnapshot,
      pricePerMWhc: '0',
      precarityPricePerMWhc: null,
    };

    expect(derive({ ...closedBatch, partySnapshot }).status).toBe('closed');
  });

  it('ignores the current prices once the batch is closed', () => {
    const partySnapshot = { ...closedBatch.partySnapshot, pricePerMWhc: '5' };

    expect(derive({ ...closedBatch, partySnapshot }).expectedAmount).toBe('1900');
  });
});

it.each([
  ['1600', { state: 'due', amount: '600' }],
  ['2200', { state: 'settled', amount: '0' }],
  ['2200.01', { state: 'overpaid', amount: '0.01' }],
])('getBalance with %s settled out of 2200', (settledAmount, expected) => {
  expect(getBalance({ expectedAmount: '2200', settledAmount })).toEqual(expected);
});
