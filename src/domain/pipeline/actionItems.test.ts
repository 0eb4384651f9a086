import {
  listBatchesWithBalanceDue,
  listExpiringQualifications,
  listOperationsNearDeadline,
  listPendingGrants,
} from './actionItems';

const today = '2027-01-11';

function createOperation(completedAt: string, batchId: string | null = null) {
  return { completedAt, batchId, isRejected: false };
}

describe('listOperationsNearDeadline', () => {
  it('lists the deadlines from today to 60 days ahead, the most urgent first', () => {
    const operations = ['2026-03-14', '2026-03-13', '2026-01-12', '2026-01-11'].map((date) =>
      createOperation(date),
    );

    expect(listOperationsNearDeadline(operations, new Map(), today)).toEqual([
      createOperation('2026-01-12'),
      createOperation('2026-03-13'),
    ]);
  });

  it('keeps an operation of an open batch, and drops one of a closed batch', () => {
    const batchesById = new Map([
      ['open', { status: 'open' as const }],
      ['closed', { status: 'closed' as const }],
    ]);
    const operations = ['open', 'closed'].map((batchId) => createOperation('2026-02-01', batchId));

    expect(listOperationsNearDeadline(operations, batchesById, today)).toEqual([operations[0]]);
  });
});

describe('listExpiringQualifications', () => {
  const expiring = {
    number: 'QPAC/1',
    categories: [5, 6],
    validFrom: '2026-02-01',
    validTo: '2027-01-31',
  };
  const successor = { ...expiring, validFrom: '2027-02-01', validTo: '2028-01-31' };

  it('omits a qualification that is renewed', () => {
    expect(listExpiringQualifications([{ qualifications: [expiring, successor] }], today)).toEqual(
      [],
    );
  });

  it('lists a qualification that is renewed for only some categories', () => {
    const contractor = { qualifications: [expiring, { ...successor, categories: [5] }] };

    expect(listExpiringQualifications([contractor], today)).toEqual([
      { contractor, qualification: expiring },
    ]);
  });
});

it('lists the closed batches that have a balance due', () => {
  const due = { closedAt: '2027-01-04T09:00:00Z', expectedAmount: '2200', settledAmount: '1600' };
  const batches = [due, { ...due, closedAt: null }, { ...due, settledAmount: '2200' }];

  expect(listBatchesWithBalanceDue(batches)).toEqual([due]);
});

it('lists the applications that await a decision or a payment', () => {
  const grants = (['draft', 'submitted', 'granted', 'refused', 'paid'] as const).map((status) => ({
    operationId: status,
    status,
    submittedAt: null,
  }));

  expect(listPendingGrants(grants, []).map(({ status }) => status)).toEqual([
    'submitted',
    'granted',
  ]);
});

it('lists the application of a resubmitted operation once', () => {
  const original = { operationId: 'original', status: 'submitted' as const, submittedAt: null };
  const copy = { ...original, operationId: 'copy' };
  const operations = [
    { id: 'original', resubmittedFromId: null },
    { id: 'copy', resubmittedFromId: 'original' },
  ];

  expect(listPendingGrants([original, copy], operations)).toEqual([copy]);
});
