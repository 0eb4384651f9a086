import { getCloseObstacle } from './closeChecks';
import { listEmptyColumns } from './exportColumns';
import { getFilingDeadline } from './filingDeadline';

it.each([
  ['2027-01-12', 'completion_in_future'],
  ['2027-01-11', null],
  ['2026-01-12', null],
  ['2026-01-11', 'filing_deadline_passed'],
])('on 2027-01-11, completion on %s gives obstacle %s', (completedAt, expected) => {
  expect(getCloseObstacle({ isEligible: true, completedAt }, '2027-01-11')).toBe(expected);
});

it('an operation completed on February 29 can be filed until February 27', () => {
  expect(getFilingDeadline('2028-02-29')).toBe('2029-02-27');
});

it('a failed criterion is an obstacle', () => {
  const operation = { isEligible: false, completedAt: '2027-01-04' };

  expect(getCloseObstacle(operation, '2027-01-11')).toBe('ineligible');
});

it('counts the operations that leave an export column empty, and takes zero as a value', () => {
  const complete = {
    operation: { costAmount: '12000', incentiveAmount: '0' },
    project: { clientFirstName: 'Éric', city: 'Lyon', phone: '0612345678', email: 'e@example.com' },
    contractor: { siret: '01234567400015' },
  };
  const withoutPhone = { ...complete, project: { ...complete.project, phone: null } };

  expect(listEmptyColumns([complete, withoutPhone, withoutPhone])).toEqual([
    { column: 'phone', operationCount: 2 },
  ]);
});
