import { execFileSync } from 'node:child_process';

import fc from 'fast-check';

import type { ParameterDefinition, SheetDefinition } from '@/api/generated/schema';
import { addDays } from '@/domain/dates';
import { INCOME_BRACKETS } from '@/domain/geography/incomeBrackets';

import { bundledReferenceData, copyBundledSheet } from '../../../dev/testing/bundledReferenceData';
import { evaluateOperation } from './evaluateOperation';
import { getAddressKey } from './evaluationInputs';
import { overlayReferenceData } from './overlay';
import { RGE_CATEGORIES } from './qualifications';
import { createFactorRule } from './sheetEditing';
import { listSheetCodes } from './sheets';
import type { EvaluationInput } from './types';

const SEED = 20270111;
const OPERATION_COUNT = 2000;
const TODAY = '2027-01-11';
const GO_BUILD_TIMEOUT_MS = 240_000;

/** An organisation's sheet with what no bundled one has: an additive term and competing rules. */
function createOwnSheet(): SheetDefinition {
  const sheet = copyBundledSheet('BAR-TH-171', 'A82-5');
  sheet.precarityFactors.push({
    ...createFactorRule(sheet),
    conditions: [{ field: 'climateZone', op: 'in', value: ['H1', 'H3'] }],
    factors: { very_modest: '5.00', modest: '3.3333', intermediate: '0.5', high: '5' },
    additions: { very_modest: '417000', modest: '0.5', intermediate: '400000', high: '0' },
  });
  return sheet;
}

const ownSheets = [createOwnSheet()];
const referenceData = overlayReferenceData(bundledReferenceData, ownSheets, []);

const rarelyNull = <Value>(arbitrary: fc.Arbitrary<Value>) => fc.option(arbitrary, { freq: 8 });

function listThresholds({ criteria, forfaitTable }: SheetDefinition, name: string): number[] {
  const rows = forfaitTable.tables.flatMap((table) => (table.bandField === name ? table.rows : []));
  return [
    ...rows.flatMap(({ band }) => Object.values(band ?? {})),
    ...criteria.filter(({ field }) => field === name).map(({ value }) => value),
  ].filter((value) => typeof value === 'number');
}

function createValueArbitrary(sheet: SheetDefinition, definition: ParameterDefinition) {
  const { name, type, options = [] } = definition;
  if (type === 'boolean') return fc.boolean();
  if (type === 'choice') return fc.constantFrom(...options.map(({ value }) => value));
  if (type === 'integer') return fc.integer({ min: 0, max: 40 });
  return fc
    .tuple(
      fc.constantFrom(...listThresholds(sheet, name), ...(definition.unit === 'm²' ? [90] : [1])),
      fc.oneof(
        fc.constantFrom(0, 0.01, -0.01),
        fc.integer({ min: 0, max: 30_000 }).map((n) => n / 997),
      ),
    )
    .map(([threshold, offset]) => threshold + offset);
}

function createParamsArbitrary(sheet: SheetDefinition) {
  const entries = sheet.params.fields.map((definition) => [
    definition.name,
    fc.oneof(
      { arbitrary: createValueArbitrary(sheet, definition), weight: 25 },
      { arbitrary: fc.constantFrom(null, 'text', true, -1, 1e21), weight: 1 },
    ),
  ]);
  return fc.record(Object.fromEntries(entries));
}

function createInputArbitrary(sheet: SheetDefinition, date: string) {
  const nearDate = (min: number, max: number) =>
    fc.integer({ min, max }).map((dayCount) => addDays(date, dayCount));
  return fc.record({
    operation: fc.record({
      sheetCode: fc.constant(sheet.code),
      params: createParamsArbitrary(sheet),
      visitedAt: rarelyNull(nearDate(-10, 1)),
      incentiveOfferedAt: rarelyNull(nearDate(-30, 16)),
      signedAt: rarelyNull(fc.constant(date)),
      worksStartedAt: rarelyNull(nearDate(-1, 40)),
      completedAt: rarelyNull(nearDate(-1, 600)),
    }),
    project: fc.record({
      departement: fc.constantFrom(...referenceData.departements.map(({ code }) => code)),
      housingType: fc.constantFrom('house', 'house', 'apartment'),
      incomeBracket: fc.constantFrom(...INCOME_BRACKETS),
      isMainResidence: fc.constantFrom(true, true, false),
      constructionYear: rarelyNull(fc.integer({ min: 2005, max: 2026 })),
    }),
    qualifications: fc.array(
      fc.record({
        number: fc.constant('E-1'),
        categories: fc.subarray([...RGE_CATEGORIES], { minLength: 8 }),
        validFrom: nearDate(-20, 1),
        validTo: nearDate(-1, 20),
      }),
      { maxLength: 2 },
    ),
    siblingSheetCodes: fc.subarray(listSheetCodes(referenceData.sheets), { maxLength: 2 }),
    duplicateOperationId: fc.option(fc.uuid(), { freq: 2 }),
    grantSubmittedAt: fc.option(nearDate(-10, 20), { freq: 2 }),
  });
}

const inputArbitrary = fc.constantFrom(...referenceData.sheets).chain((sheet) => {
  const dates = [sheet, ...sheet.precarityFactors].flatMap(({ validFrom, validTo }) => [
    validFrom,
    validTo ?? TODAY,
  ]);
  return fc
    .tuple(fc.constantFrom(...dates), fc.constantFrom(0, 0, 0, -1, 1, 45, -45))
    .chain(([date, dayCount]) => createInputArbitrary(sheet, addDays(date, dayCount)));
});

const inputs = fc.sample(inputArbitrary, {
  seed: SEED,
  numRuns: OPERATION_COUNT,
  unbiased: true,
}) as EvaluationInput[];
const results = inputs.map((input) => evaluateOperation(input, referenceData, TODAY).result);
const addresses = fc
  .sample(fc.string({ unit: 'grapheme' }), { seed: SEED, numRuns: 200 })
  .concat("12, Allée de l'Œuvre-İ");

let serverOutput: { results: unknown[]; addressKeys: string[] };

beforeAll(() => {
  const output = execFileSync('go', ['-C', 'server', 'run', './dev/evaluate'], {
    input: JSON.stringify({ today: TODAY, ownSheets, inputs, addresses }),
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  serverOutput = JSON.parse(output) as typeof serverOutput;
}, GO_BUILD_TIMEOUT_MS);

test('TypeScript and Go agree on 2,000 random operations', () => {
  inputs.forEach((input, index) => {
    expect({ input, result: serverOutput.results[index] }).toEqual({
      input,
      result: results[index],
    });
  });
});

test('the random operations reach every version, with volumes, bonuses and both outcomes', () => {
  const countResults = (isCounted: (result: (typeof results)[number]) => unknown) =>
    results.filter(isCounted).length;

  expect(new Set(results.flatMap(({ sheetId }) => sheetId ?? [])).size).toBe(
    referenceData.sheets.length,
  );
  expect(countResults(({ finalCumac }) => finalCumac)).toBeGreaterThan(1000);
  expect(countResults(({ bonusCode }) => bonusCode)).toBeGreaterThan(100);
  expect(countResults(({ isEligible }) => isEligible)).toBeGreaterThan(20);
});

test('TypeScript and Go agree on address keys', () => {
  expect(serverOutput.addressKeys).toEqual(
    addresses.map((address) => getAddressKey({ postcode: '69003', address })),
  );
});
