import { createFormatter, type Formatter } from '.';

const CASES: [string, (format: Formatter) => string, french: string, english: string][] = [
  ['a volume', (format) => format.kwhCumac('545400'), '545 400 kWh cumac', '545,400 kWh cumac'],
  [
    'a volume in MWh',
    (format) => format.mwhCumac('1545450'),
    '1 545,5 MWh cumac',
    '1,545.5 MWh cumac',
  ],
  ['a half cent, rounded up', (format) => format.money('1.005'), '1,01 €', '€1.01'],
  ['a negative amount', (format) => format.money(-1200), '−1 200,00 €', '−€1,200.00'],
  ['an amount that rounds to zero', (format) => format.money(-0.001), '0,00 €', '€0.00'],
  ['a price', (format) => format.price('0.2001'), '0,2001 €', '€0.2001'],
  ['a percentage', (format) => format.percent(37.25, 1), '37,3 %', '37.3%'],
  ['a missing value', (format) => format.money(null), '—', '—'],
  ['an infinite value', (format) => format.number(Infinity), '—', '—'],
  ['a date', (format) => format.date('2027-01-11'), '11 janv. 2027', '11 Jan 2027'],
  ['the first of a month', (format) => format.date('2026-12-01'), '1er déc. 2026', '1 Dec 2026'],
  [
    'an instant, in Paris',
    (format) => format.numericDate('2026-12-31T23:30:00Z'),
    '01/01/2027',
    '01/01/2027',
  ],
  ['a SIRET', (format) => format.siren('06980513300012'), '069 805 133 00012', '069 805 133 00012'],
];

describe('createFormatter', () => {
  it.each(CASES)('formats %s', (_name, formatValue, french, english) => {
    const texts = [formatValue(createFormatter('fr')), formatValue(createFormatter('en'))];
    expect(texts.map((text) => text.replace(/\u00A0/g, ' '))).toEqual([french, english]);
  });
});
