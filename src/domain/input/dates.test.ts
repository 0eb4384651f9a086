import { insertDateSeparators, parseDate } from './dates';

describe('parseDate', () => {
  it.each(['01/02/2026', '1/2/26', '01.02.2026', '1-2-2026', '01022026', '010226', ' 2026-02-01 '])(
    'reads "%s" as 1 February 2026',
    (text) => {
      expect(parseDate(text)).toBe('2026-02-01');
    },
  );

  it.each(['', '31/02/2026', '29/02/2026', '01/13/2026', '01/02/202', '01/02/0026', '2026-2-1'])(
    'refuses "%s"',
    (text) => {
      expect(parseDate(text)).toBeNull();
    },
  );
});

describe('insertDateSeparators', () => {
  it('builds a date from digits typed one by one', () => {
    const text = [...'01022026'].reduce((typed, digit) => insertDateSeparators(typed + digit), '');
    expect(text).toBe('01/02/2026');
  });

  it('leaves a pasted ISO date as it is', () => {
    expect(insertDateSeparators('2026-02-01')).toBe('2026-02-01');
  });
});
