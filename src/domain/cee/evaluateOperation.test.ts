import type { SheetDefinition } from '@/api/generated/schema';

import { bundledReferenceData, copyBundledSheet } from '../../../dev/testing/bundledReferenceData';
import {
  ATTIC_PARAMS,
  createEvaluationInput,
  HEAT_PUMP_PARAMS,
  type PartialInput,
} from '../../../dev/testing/operationFixtures';
import { evaluateOperation } from './evaluateOperation';
import { isAwaitingWorks, listFailures, listMissedRules } from './explanations';
import { overlayReferenceData, overlaySheets } from './overlay';
import { createFactorRule } from './sheetEditing';
import { countChangedOperations } from './sheetImpact';

const TODAY = '2027-01-11';
const ATTIC = { sheetCode: 'BAR-EN-101', params: ATTIC_PARAMS, signedAt: '2026-12-01' };

function evaluate(input: PartialInput, ownSheets: SheetDefinition[] = []) {
  const referenceData = overlayReferenceData(bundledReferenceData, ownSheets, []);
  return evaluateOperation(createEvaluationInput(input), referenceData, TODAY);
}

function addFactorRule(sheet: SheetDefinition, factor: string, addition = '0'): SheetDefinition {
  const rule = createFactorRule(sheet);
  const factors = { ...rule.factors, very_modest: factor };
  const additions = { very_modest: addition, modest: '0', intermediate: '0', high: '0' };
  return {
    ...sheet,
    precarityFactors: [...sheet.precarityFactors, { ...rule, factors, additions }],
  };
}

test('an unsigned operation has the figures of a signature today', () => {
  expect(evaluate({})).toMatchObject({
    engagementDate: TODAY,
    result: { sheetVersion: 'A82-5', finalCumac: '545400', isEligible: false },
  });
});

test('a missing area gives no volume, not a volume of zero', () => {
  const params = { ...ATTIC_PARAMS, insulatedAreaM2: null };

  expect(evaluate({ operation: { ...ATTIC, params } }).result).toMatchObject({
    baseCumac: null,
    finalCumac: null,
  });
});

test('an operation that lacks only its completion date awaits works', () => {
  expect(isAwaitingWorks(evaluate({ operation: ATTIC }).result)).toBe(true);
});

test('an operation with another failure does not await works', () => {
  const params = { ...ATTIC_PARAMS, thermalResistance: 5 };

  expect(isAwaitingWorks(evaluate({ operation: { ...ATTIC, params } }).result)).toBe(false);
});

test('the Coup de pouce sets the bonus code', () => {
  expect(evaluate({}).result.bonusCode).toBe('CDP');
});

test('a missed bonus names the condition that it lacks', () => {
  const params = { ...HEAT_PUMP_PARAMS, isApprovedModel: false };
  const { calculation } = evaluate({ operation: { params } });

  expect(calculation && listMissedRules(calculation, 'very_modest', TODAY)).toMatchObject([
    { unmetConditions: [{ field: 'isApprovedModel' }] },
  ]);
});

describe("with an organisation's sheet", () => {
  const atticSheet = copyBundledSheet('BAR-EN-101', 'A64-6');
  const heatPumpSheet = copyBundledSheet('BAR-TH-171', 'A82-5');

  test('its factor multiplies the base', () => {
    const { result } = evaluate({ operation: ATTIC }, [addFactorRule(atticSheet, '1.5')]);

    expect(result).toMatchObject({ baseCumac: '170000', finalCumac: '255000', bonusCode: null });
  });

  test('its additive term is added after the factor', () => {
    const { result } = evaluate({}, [addFactorRule(heatPumpSheet, '5', '417000')]);

    expect(result.finalCumac).toBe('962400');
  });

  test('a lower factor does not stack with the Coup de pouce', () => {
    expect(evaluate({}, [addFactorRule(heatPumpSheet, '2')]).result.precarityFactor).toBe('5');
  });

  test('a case that has no amount and breaks no criterion fails on its volume', () => {
    const operation = { params: { ...HEAT_PUMP_PARAMS, etasPct: 100 } };
    const { result } = evaluate({ operation }, [{ ...heatPumpSheet, criteria: [] }]);

    expect(listFailures(result)).toContainEqual(expect.objectContaining({ criterion: 'volume' }));
  });

  test('only the operations whose result differs count as changed', () => {
    const inputs = (['very_modest', 'modest'] as const).map((incomeBracket) =>
      createEvaluationInput({ operation: ATTIC, project: { incomeBracket } }),
    );
    const edited = { ...addFactorRule(atticSheet, '2'), id: 'own-copy' };
    const nextSheets = overlaySheets(bundledReferenceData.sheets, [edited]);

    expect(countChangedOperations(inputs, bundledReferenceData, nextSheets, TODAY)).toBe(1);
  });
});
