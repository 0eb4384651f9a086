import type { Project, ReferenceData, SheetDefinition } from '@/api/generated/schema';

import { evaluateOperation } from './evaluateOperation';
import { isFileCriterion } from './fileCriteria';
import { resolveParameterForm } from './resolveParameterForm';
import type { EvaluationInput } from './types';

/** The context of the trial, plus the form values of the sheet's parameters. */
type TrialValues = Pick<Project, 'climateZone' | 'housingType' | 'incomeBracket'> & {
  signedAt: string | null;
};

/** Evaluates `sheet` alone on a mainland main residence, leaving out the rules of the case file. */
export function evaluateTrial(
  sheet: SheetDefinition,
  values: TrialValues,
  referenceData: ReferenceData,
  today: string,
) {
  const { climateZone, housingType, incomeBracket, signedAt } = values;
  const data = { ...referenceData, sheets: [sheet] };
  const departement = data.departements.find(
    (candidate) => candidate.climateZone === climateZone && !candidate.isZni,
  );
  const emptyInput: EvaluationInput = {
    operation: {
      sheetCode: sheet.code,
      params: {},
      visitedAt: null,
      incentiveOfferedAt: null,
      signedAt,
      worksStartedAt: null,
      completedAt: null,
    },
    project: {
      departement: departement?.code ?? '',
      housingType,
      incomeBracket,
      isMainResidence: true,
      constructionYear: null,
    },
    qualifications: [],
    siblingSheetCodes: [],
    duplicateOperationId: null,
    grantSubmittedAt: null,
  };
  const parameterForm = resolveParameterForm(emptyInput, values, data, today);
  if (!parameterForm) return undefined;

  const { params } = parameterForm;
  const input = { ...emptyInput, operation: { ...emptyInput.operation, params } };
  const { result, ...details } = evaluateOperation(input, data, today);
  const eligibility = result.eligibility.filter(
    ({ criterion }) => criterion === 'sheet_version' || !isFileCriterion(criterion),
  );
  const evaluation = { ...details, input, result: { ...result, eligibility, warnings: [] } };
  return { parameterForm, evaluation };
}
