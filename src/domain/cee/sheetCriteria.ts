import type {
  Criterion,
  CriterionResult,
  FailureReason,
  SheetDefinition,
} from '@/api/generated/schema';

import { areConditionsMet, isConditionMet, type FieldValues } from './conditions';
import type { ResolvedParameters } from './parameters';

export const PARAMETER_CRITERION_PREFIX = 'param:';

export function listCriterionFields({ field, anyOf = [] }: Criterion): string[] {
  return [field, ...anyOf.flat().map((condition) => condition.field)];
}

function isCriterionMet(criterion: Criterion, values: FieldValues): boolean {
  const { anyOf = [] } = criterion;
  return (
    isConditionMet(criterion, values) &&
    (anyOf.length === 0 || anyOf.some((group) => areConditionsMet(group, values)))
  );
}

function getFailureReason(fields: string[], { values, states }: ResolvedParameters): FailureReason {
  const emptyField = fields.find((field) => values[field] === undefined);
  if (emptyField === undefined) return 'not_met';
  return states.get(emptyField) === 'invalid' ? 'invalid' : 'missing';
}

/**
 * Checks the criteria that apply. A missing or invalid parameter that no failed criterion reports
 * gets a result of its own.
 */
export function checkSheetCriteria(
  sheet: SheetDefinition,
  parameters: ResolvedParameters,
): CriterionResult[] {
  const { values, states } = parameters;
  const results: CriterionResult[] = [];
  const reportedFields: string[] = [];
  for (const criterion of sheet.criteria) {
    if (states.get(criterion.field) === 'inapplicable') continue;
    if (!areConditionsMet(criterion.conditions, values)) continue;
    if (isCriterionMet(criterion, values)) {
      results.push({ criterion: criterion.id, pass: true });
      continue;
    }
    const fields = listCriterionFields(criterion);
    reportedFields.push(...fields);
    const message = getFailureReason(fields, parameters);
    results.push({ criterion: criterion.id, pass: false, message });
  }
  states.forEach((state, name) => {
    if ((state === 'missing' || state === 'invalid') && !reportedFields.includes(name)) {
      results.push({ criterion: PARAMETER_CRITERION_PREFIX + name, pass: false, message: state });
    }
  });
  return results;
}
