import type { Departement } from '@/api/generated/schema';
import { overlayReferenceData } from '@/domain/cee/overlay';

import { bundledReferenceData } from '../../../dev/testing/bundledReferenceData';
import { loadTestCases } from '../../../dev/testing/loadTestCases';
import { proposeIncomeBracket } from './incomeBrackets';
import { listPostcodeDepartements, resolveDepartement } from './postcodes';

interface PostcodeCase {
  name: string;
  postcode: string;
  chosenCode: string;
  expected: object;
}

interface IncomeCase {
  name: string;
  postcode: string;
  householdSize: number;
  referenceIncome: string;
  date: string;
  expected: string;
}

function getDepartement(postcode: string) {
  return resolveDepartement(bundledReferenceData, postcode).departement as Departement;
}

describe('postcodes', () => {
  test.each(loadTestCases<PostcodeCase>('geography/postcodes.json'))(
    '$name',
    ({ postcode, chosenCode, expected }) => {
      const { departement, error } = resolveDepartement(bundledReferenceData, postcode, chosenCode);

      expect({
        departement: departement?.code,
        climateZone: departement?.climateZone,
        error,
      }).toEqual(expected);
    },
  );

  test('a shared postcode names the communes of its second departement', () => {
    expect(listPostcodeDepartements(bundledReferenceData, '05110')).toMatchObject([
      { departement: { code: '05' }, communes: [] },
      { departement: { code: '04' }, communes: ['Claret', 'Curbans'] },
    ]);
  });
});

describe('income brackets', () => {
  const household = {
    departement: getDepartement('69003'),
    householdSize: 1,
    referenceIncome: '0',
  };

  test.each(loadTestCases<IncomeCase>('geography/incomes.json'))(
    '$name',
    ({ postcode, householdSize, referenceIncome, date, expected }) => {
      const values = { departement: getDepartement(postcode), householdSize, referenceIncome };

      expect(proposeIncomeBracket(bundledReferenceData, values, date)?.bracket).toBe(expected);
    },
  );

  test('a year with no table uses the latest one and names it', () => {
    expect(proposeIncomeBracket(bundledReferenceData, household, '2027-01-11')?.tableYear).toBe(
      2026,
    );
  });

  test("an organisation's table for a new year is used from that year", () => {
    const row = bundledReferenceData.income.find(({ key }) => key === '2026-other');
    const value = { ...row, key: '2027-other', year: 2027 };
    const referenceData = overlayReferenceData(
      bundledReferenceData,
      [],
      [{ tableName: 'income', rowKey: value.key, value }],
    );

    expect(proposeIncomeBracket(referenceData, household, '2027-01-11')?.tableYear).toBe(2027);
  });
});
