import fc from 'fast-check';

import { createFormatter } from '../format';
import { parseDecimal } from './numbers';

describe('parseDecimal', () => {
  it.each([
    ['0,2001', '0.2001'],
    ['0.2001', '0.2001'],
    ['12 500,50', '12500.5'],
    ['12\u00A0500,50', '12500.5'],
    ['12\u202F500,50 €', '12500.5'],
    ['12,500.50', '12500.5'],
    ['12.500,50', '12500.5'],
    ['1,250,000', '1250000'],
    [',5', '0.5'],
    ['14,', '14'],
    ['007', '7'],
    ['−45°', '-45'],
    ['-0,0', '0'],
  ])('reads %s as %s', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  it.each(['', ' ', ',', '-', 'abc', '1e5', '1,2,3', '12..5', '--4', '0x10'])(
    'refuses "%s"',
    (text) => {
      expect(parseDecimal(text)).toBeNull();
    },
  );

  it.each(['fr', 'en'] as const)('reads back every amount formatted in %s', (language) => {
    const format = createFormatter(language);
    const property = fc.property(fc.integer({ min: 0, max: 2e9 }), (cents) => {
      expect(parseDecimal(format.money(cents / 100))).toBe(String(cents / 100));
    });
    fc.assert(property, { seed: 1 });
  });
});
