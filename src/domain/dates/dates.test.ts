import { addDays, addMonths, countDaysBetween, getToday } from '.';

describe('getToday', () => {
  it.each([
    ['2026-12-31T22:59:59Z', '2026-12-31'],
    ['2026-12-31T23:00:00Z', '2027-01-01'],
    ['2026-06-30T21:59:59Z', '2026-06-30'],
    ['2026-06-30T22:00:00Z', '2026-07-01'],
  ])('gives the date in Paris at %s', (instant, expected) => {
    expect(getToday(new Date(instant))).toBe(expected);
  });
});

describe('date arithmetic', () => {
  it('adds days across the change to summer time', () => {
    expect(addDays('2026-03-28', 2)).toBe('2026-03-30');
  });

  it('ends a shorter month on its last day', () => {
    expect(addMonths('2028-02-29', 12)).toBe('2029-02-28');
  });

  it('counts days backwards as negative', () => {
    expect(countDaysBetween('2026-11-01', '2026-10-24')).toBe(-8);
  });
});
