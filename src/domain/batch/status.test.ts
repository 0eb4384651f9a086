import { getOperationStatus } from './status';

const eligible = { isEligible: true, isRejected: false };

it.each([
  [null, 'eligible'],
  ['open', 'batched'],
  ['closed', 'batched'],
  ['exported', 'batched'],
  ['validated', 'validated'],
  ['paid', 'paid'],
] as const)('an eligible operation with batch status %s is %s', (batchStatus, expected) => {
  expect(getOperationStatus(eligible, batchStatus)).toBe(expected);
});

it('an operation that fails a criterion is a draft, even in an open batch', () => {
  expect(getOperationStatus({ ...eligible, isEligible: false }, 'open')).toBe('draft');
});

it('a rejected operation stays rejected when its batch is paid', () => {
  expect(getOperationStatus({ ...eligible, isRejected: true }, 'paid')).toBe('rejected');
});
