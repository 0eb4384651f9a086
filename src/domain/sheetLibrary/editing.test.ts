import type { GrantRow, SheetDefinition } from '@/api/generated/schema';

import {
  copySheetVersion,
  endInterruptedVersion,
  rewriteText,
  toBand,
  toBandBounds,
} from './editing';
import { addGrantPeriod } from './grantRows';

const FIRST = {
  code: 'X',
  version: 'A1',
  validFrom: '2025-01-01',
  validTo: '2025-06-30',
} as SheetDefinition;
const SECOND = {
  code: 'X',
  version: 'A2',
  validFrom: '2026-01-01',
  validTo: null,
} as SheetDefinition;
const SHEETS = [FIRST, SECOND];

function copyFrom(validFrom: string) {
  return copySheetVersion(SECOND, SHEETS, { id: 'new', version: 'B', validFrom });
}

describe('copySheetVersion', () => {
  it.each([
    ['takes over the end of the version that it interrupts', '2025-03-01', '2025-06-30'],
    ['fills a gap up to the next version', '2025-09-01', '2025-12-31'],
    ['stays open after the last version', '2027-01-01', null],
  ])('%s', (_name, validFrom, validTo) => {
    expect(copyFrom(validFrom)).toMatchObject({ validFrom, validTo });
  });
});

describe('endInterruptedVersion', () => {
  it('ends the running version on the day before', () => {
    expect(endInterruptedVersion(copyFrom('2027-01-01'), SHEETS)).toEqual({
      ...SECOND,
      validTo: '2026-12-31',
    });
  });

  it('changes no version for a copy that starts in a gap', () => {
    expect(endInterruptedVersion(copyFrom('2025-09-01'), SHEETS)).toBeUndefined();
  });
});

describe('toBand', () => {
  it.each([{ gte: 0, lt: 70 }, { gt: 70, lte: 90 }, { lt: 35 }, {}])(
    'restores %j from its bounds',
    (band) => {
      expect(toBand(toBandBounds(band))).toEqual(band);
    },
  );
});

describe('rewriteText', () => {
  const text = { fr: 'Maison', en: 'House' };

  it('keeps the translation of an unchanged text', () => {
    expect(rewriteText(text, 'fr', 'Maison')).toEqual(text);
  });

  it('drops the translation of a changed text', () => {
    expect(rewriteText(text, 'fr', 'Villa')).toEqual({ fr: 'Villa', en: 'Villa' });
  });
});

describe('addGrantPeriod', () => {
  it('ends the current period before it adds the new one', () => {
    const amounts = { very_modest: '5000', modest: '4000', intermediate: '3000', high: '0' };
    const row = { key: 'pump', validFrom: '2025-01-01', validTo: null, amounts } as GrantRow;

    expect(addGrantPeriod(row, { validFrom: '2027-01-01', modest: '3500' })).toEqual([
      { ...row, validTo: '2026-12-31' },
      {
        ...row,
        key: 'pump@2027-01-01',
        validFrom: '2027-01-01',
        amounts: { ...amounts, modest: '3500' },
      },
    ]);
  });
});
