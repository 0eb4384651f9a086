import { bundledReferenceData } from '../../../dev/testing/bundledReferenceData';
import { createEvaluationInput } from '../../../dev/testing/operationFixtures';
import { estimateGrant, type GrantInput } from './estimateGrant';

type Overrides = Partial<Omit<GrantInput, 'project'>> & {
  project?: Partial<GrantInput['project']>;
};

/** A very modest household's heat pump, submitted on 2026-10-01. */
function estimate(overrides: Overrides = {}) {
  const input: GrantInput = {
    sheetCode: 'BAR-TH-171',
    values: {},
    siblingSheetCodes: [],
    costAmount: null,
    incentiveAmount: null,
    date: '2026-10-01',
    ...overrides,
    project: createEvaluationInput({ project: overrides.project }).project,
  };
  return estimateGrant(input, bundledReferenceData);
}

describe('the amount', () => {
  test('is 4,300 € for a 14,000 € heat pump with a 6,500 € premium', () => {
    expect(estimate({ costAmount: '14000', incentiveAmount: '6500' }).figures).toMatchObject({
      flatAmount: '5000.00',
      eligibleExpense: '12000.00',
      amount: '4300.00',
    });
  });

  test.each([
    ['very_modest', '5000.00'],
    ['modest', '4000.00'],
    ['intermediate', '3000.00'],
  ] as const)('is the flat amount for %s while the cap is higher', (incomeBracket, expected) => {
    expect(estimate({ project: { incomeBracket } }).figures?.amount).toBe(expected);
  });

  test.each([
    ['very_modest', '2700.00'],
    ['modest', '2250.00'],
    ['intermediate', '1800.00'],
  ] as const)('is a share of a low cost for %s', (incomeBracket, expected) => {
    expect(estimate({ costAmount: '3000', project: { incomeBracket } }).figures?.amount).toBe(
      expected,
    );
  });

  test('is zero when the premium exceeds the cap', () => {
    expect(estimate({ costAmount: '8000', incentiveAmount: '7500' }).figures?.amount).toBe('0.00');
  });

  test('is zero for a cost of zero', () => {
    expect(estimate({ costAmount: '0' }).figures?.amount).toBe('0.00');
  });

  test('counts at most 100 m² of exterior wall insulation', () => {
    const values = { insulationSide: 'exterior', insulatedAreaM2: 140 };

    expect(estimate({ sheetCode: 'BAR-EN-102', values, date: '2025-12-31' }).figures).toMatchObject(
      {
        flatAmount: '7500.00',
        expenseCeiling: '15000.00',
      },
    );
  });

  test('follows the rules of the submission date', () => {
    expect(estimate({ sheetCode: 'BAR-TH-148', date: '2026-08-31' }).figures?.amount).toBe(
      '1200.00',
    );
  });

  test('needs a dwelling of only 2 years overseas', () => {
    const overrides = { values: { isOverseas: true }, project: { constructionYear: 2023 } };

    expect(estimate(overrides).figures?.amount).toBe('5000.00');
  });
});

test.each<[string, Overrides, object]>([
  ['a high income', { project: { incomeBracket: 'high' } }, { reason: 'income' }],
  ['a second home', { project: { isMainResidence: false } }, { reason: 'not_main_residence' }],
  ['a 14-year-old dwelling', { project: { constructionYear: 2012 } }, { reason: 'building_age' }],
  ['an air/air heat pump', { sheetCode: 'BAR-TH-129' }, { reason: 'not_funded' }],
  ['a date before the known rules', { date: '2024-12-31' }, { reason: 'no_rules' }],
  [
    'a measure removed on 2026-09-01',
    { sheetCode: 'BAR-TH-148', date: '2026-09-01' },
    { reason: 'measure_ended', lastDate: '2026-08-31' },
  ],
  [
    'windows with no count',
    { sheetCode: 'BAR-EN-104', values: { hadSingleGlazing: true }, date: '2026-06-01' },
    { reason: 'missing_field', field: 'windowCount' },
  ],
  [
    'ventilation with no insulation',
    { sheetCode: 'BAR-TH-125', date: '2026-06-01' },
    { reason: 'other_sheet_required' },
  ],
])('there is no estimate for %s', (_name, overrides, expected) => {
  expect(estimate(overrides).refusal).toMatchObject(expected);
});
