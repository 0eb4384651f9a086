import {
  filterOperations,
  listSignatureMonths,
  sortBySignature,
  summarizePipeline,
  type PipelineLookups,
  type PipelineOperation,
} from './columns';

const partySnapshot = {
  name: 'North',
  siren: '069805133',
  registryAccountId: 'A1',
  pricePerMWhc: '5',
  precarityPricePerMWhc: null,
};
const lookups: PipelineLookups = {
  partiesById: new Map([['north', { pricePerMWhc: '8', precarityPricePerMWhc: '14' }]]),
  batchesById: new Map([
    ['open', { obligatedPartyId: 'north', partySnapshot: null }],
    ['closed', { obligatedPartyId: 'north', partySnapshot }],
  ]),
};
const emptyFilter = { obligatedPartyId: null, contractorId: null, month: null };

function createOperation(fields: Partial<PipelineOperation> = {}): PipelineOperation {
  return {
    status: 'eligible',
    filedAt: null,
    signedAt: '2026-12-01',
    batchId: null,
    obligatedPartyId: 'north',
    contractorId: null,
    finalCumac: '100000',
    certificateClass: 'standard',
    ...fields,
  };
}

describe('summarizePipeline', () => {
  it('separates filed operations from eligible ones', () => {
    const filed = createOperation({ filedAt: '2027-01-04' });

    const columns = summarizePipeline([filed, createOperation()], lookups);

    expect(columns.filed.operations).toEqual([filed]);
    expect(columns.eligible.operations).toHaveLength(1);
  });

  it('counts a filed operation that dropped to draft as a draft', () => {
    const operation = createOperation({ status: 'draft', filedAt: '2027-01-04' });

    expect(summarizePipeline([operation], lookups).draft.operations).toEqual([operation]);
  });

  it('sums volumes and euros by certificate class', () => {
    const operations = [createOperation(), createOperation({ certificateClass: 'precarity' })];

    expect(summarizePipeline(operations, lookups).eligible).toMatchObject({
      totalCumac: 200_000,
      amount: '2200',
    });
  });

  it('values an operation of a closed batch at the frozen price', () => {
    const operation = createOperation({ status: 'batched', batchId: 'closed' });

    expect(summarizePipeline([operation], lookups).batched.amount).toBe('500');
  });

  it('counts the volume of an operation without a party, but no euros', () => {
    const operation = createOperation({ obligatedPartyId: null });

    expect(summarizePipeline([operation], lookups).eligible).toMatchObject({
      totalCumac: 100_000,
      amount: null,
      unpricedCount: 1,
    });
  });
});

describe('filterOperations', () => {
  it("matches an operation without a party through its batch's party", () => {
    const batched = createOperation({ obligatedPartyId: null, batchId: 'open' });
    const operations = [batched, createOperation({ obligatedPartyId: null })];

    expect(
      filterOperations(operations, { ...emptyFilter, obligatedPartyId: 'north' }, lookups),
    ).toEqual([batched]);
  });

  it('matches the month of signature', () => {
    const operations = ['2026-11-30', '2026-12-01', null].map((signedAt) =>
      createOperation({ signedAt }),
    );

    expect(filterOperations(operations, { ...emptyFilter, month: '2026-12' }, lookups)).toEqual([
      operations[1],
    ]);
  });

  it('matches the contractor', () => {
    const operations = [createOperation({ contractorId: 'roofer' }), createOperation()];

    expect(
      filterOperations(operations, { ...emptyFilter, contractorId: 'roofer' }, lookups),
    ).toEqual([operations[0]]);
  });
});

it('lists each signature month once, newest first', () => {
  const dates = ['2026-11-02', '2027-01-05', null, '2026-11-20'];

  expect(listSignatureMonths(dates.map((signedAt) => ({ signedAt })))).toEqual([
    '2027-01',
    '2026-11',
  ]);
});

it('sorts by newest signature, then newest creation, with unsigned operations last', () => {
  const expected = [
    { signedAt: '2027-01-05', createdAt: '2026-12-01T09:00:00Z' },
    { signedAt: '2026-11-02', createdAt: '2026-12-03T09:00:00Z' },
    { signedAt: '2026-11-02', createdAt: '2026-12-02T09:00:00Z' },
    { signedAt: null, createdAt: '2026-12-04T09:00:00Z' },
  ];

  expect(sortBySignature([...expected].reverse())).toEqual(expected);
});
