import { useTranslation } from 'react-i18next';

import type { Criterion, CriterionResult } from '@/api/generated/schema';
import { isFileCriterion, type FileCriterionId } from '@/domain/cee/fileCriteria';
import { listCriterionFields, PARAMETER_CRITERION_PREFIX } from '@/domain/cee/sheetCriteria';
import { isContextField } from '@/domain/cee/sheetFields';

import { useFileCriterionReason } from './useFileCriterionReason';
import { useListText } from './useListText';
import type { LiveEvaluation } from './useOperationEvaluator';
import { useSheetText } from './useSheetText';

interface CriterionText {
  title: string;
  /** Present when the criterion fails. */
  reason?: string;
  /** The value to fix is in the project, not in the operation. */
  isFixedInProject?: boolean;
}

/** Returns a function that words one row of `eligibility`. */
export function useCriterionText(evaluation: LiveEvaluation) {
  const { t } = useTranslation('operations');
  const { sheet, parameters } = evaluation.calculation ?? {};
  const values = parameters?.values ?? {};
  const text = useSheetText(sheet);
  const joinItems = useListText();
  const getFileReason = useFileCriterionReason(evaluation);

  const formatActual = (field: string) => text.formatValue(field, values[field] ?? '');
  const describeActual = (field: string) =>
    t('text.labelled', { label: text.getFieldLabel(field), value: formatActual(field) });

  function describeUnmetCriterion(criterion: Criterion): string {
    const { field, value, anyOf } = criterion;
    if (anyOf) {
      const fields = [...new Set(listCriterionFields(criterion))];
      const groups = anyOf.map((group) => joinItems(group.map(text.describeCondition), 'and'));
      return t('reasons.notMet', {
        actual: joinItems(fields.map(describeActual), 'and'),
        expected: joinItems(groups, 'or'),
      });
    }
    if (isContextField(field)) return t('reasons.project', { actual: describeActual(field) });
    const expected = text.describeComparison(criterion);
    return typeof value === 'boolean'
      ? t('reasons.answer', { field: text.getFieldLabel(field), expected })
      : t('reasons.notMet', { actual: formatActual(field), expected });
  }

  function describeSheetCriterion(criterion: Criterion, result: CriterionResult): CriterionText {
    const title = text.describeRequirement(criterion);
    if (result.pass) return { title };
    if (result.message === 'not_met') {
      const isFixedInProject = isContextField(criterion.field);
      return { title, reason: describeUnmetCriterion(criterion), isFixedInProject };
    }
    const emptyField = listCriterionFields(criterion).find((name) => values[name] === undefined);
    const field = text.getFieldLabel(emptyField ?? criterion.field);
    return { title, reason: t(`reasons.${result.message ?? 'missing'}`, { field }) };
  }

  function describeFileCriterion(criterion: FileCriterionId, pass: boolean): CriterionText {
    // The day of the signature and the day on which works start are not clear days.
    const dayCount = (sheet?.details.minDaysBeforeWorks ?? 0) - 1;
    const hasDelay = criterion === 'works_start' && dayCount > 0;
    const title = hasDelay ? t('criteria.works_delay', { dayCount }) : t(`criteria.${criterion}`);
    if (pass) return { title };
    const isFixedInProject = criterion === 'building_age';
    return { title, reason: getFileReason(criterion), isFixedInProject };
  }

  return (result: CriterionResult): CriterionText => {
    const { criterion: id, pass, message } = result;
    if (isFileCriterion(id)) return describeFileCriterion(id, pass);
    if (id.startsWith(PARAMETER_CRITERION_PREFIX)) {
      const field = text.getFieldLabel(id.slice(PARAMETER_CRITERION_PREFIX.length));
      const reason = t(message === 'invalid' ? 'reasons.invalid' : 'reasons.missingValue', {
        field,
      });
      return { title: field, reason };
    }
    const criterion = sheet?.criteria.find((candidate) => candidate.id === id);
    return criterion ? describeSheetCriterion(criterion, result) : { title: t('criteria.removed') };
  };
}
