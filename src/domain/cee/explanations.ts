import Big from 'big.js';

import type {
  Condition,
  FactorRule,
  IncomeBracket,
  ParameterDefinition,
  SheetDefinition,
} from '@/api/generated/schema';

import { isConditionMet } from './conditions';
import type { Calculation } from './evaluateOperation';
import { isInPeriod } from './periods';
import type { OperationResult } from './types';

interface MissedRule {
  rule: FactorRule;
  unmetConditions: Condition[];
}

export function listFailures({ eligibility }: Pick<OperationResult, 'eligibility'>) {
  return eligibility.filter(({ pass }) => !pass);
}

/** Whether the completion date is all that the operation lacks. */
export function isAwaitingWorks(result: Pick<OperationResult, 'eligibility'>): boolean {
  const [failure, ...otherFailures] = listFailures(result);
  return (
    failure?.criterion === 'completion_date' &&
    failure.message === 'missing' &&
    otherFailures.length === 0
  );
}

/** Lists the rules in force that would raise the factor, with the conditions that they lack. */
export function listMissedRules(
  { sheet, parameters, appliedFactor }: Calculation,
  bracket: IncomeBracket,
  date: string,
): MissedRule[] {
  return sheet.precarityFactors
    .filter((rule) => isInPeriod(date, rule) && Big(rule.factors[bracket]).gt(appliedFactor.factor))
    .map((rule) => ({
      rule,
      unmetConditions: (rule.conditions ?? []).filter(
        (condition) => !isConditionMet(condition, parameters.values),
      ),
    }));
}

/** Whether the parameter matters only to the factor or to the grant. */
export function isBonusParameter(sheet: SheetDefinition, definition: ParameterDefinition): boolean {
  const isReadByRule = ({ conditions = [] }: FactorRule) =>
    conditions.some(({ field }) => field === definition.name);
  const isReadByCriterion = sheet.criteria.some(({ field }) => field === definition.name);
  return (
    !isReadByCriterion && (!!definition.isOptional || sheet.precarityFactors.some(isReadByRule))
  );
}
