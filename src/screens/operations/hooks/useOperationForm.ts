import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Project } from '@/api/generated/schema';
import type { OperationSummary } from '@/api/records';
import type { LinkedOperation } from '@/domain/cee/evaluationInputs';
import { resolveParameterForm } from '@/domain/cee/resolveParameterForm';
import {
  createParameterRules,
  listUnreadableFields,
  toParameterValues,
} from '@/domain/cee/parameterForm';
import { listSheetVersions } from '@/domain/cee/sheets';
import { getToday } from '@/domain/dates';
import { pickRules, type RuleValues } from '@/domain/input';
import { useForm } from '@/hooks/useForm';
import { useSaveRecord } from '@/hooks/useSaveRecord';
import { listChangedFields, useOrganisation, useReferenceData } from '@/sync';

import { useOperationEvaluator } from './useOperationEvaluator';

const RECORD_RULES = pickRules('operation', [
  'sheetCode',
  'visitedAt',
  'incentiveOfferedAt',
  'signedAt',
  'worksStartedAt',
  'completedAt',
  'contractorId',
  'obligatedPartyId',
  'costAmount',
  'incentiveAmount',
]);

type RecordValues = RuleValues<typeof RECORD_RULES>;

interface OperationFormOptions {
  project: Project;
  /** Undefined for a new operation. */
  operation: OperationSummary | undefined;
  onSaved(isEligible: boolean): void;
}

export type OperationForm = ReturnType<typeof useOperationForm>;

/** A value that is not valid yet counts as empty. */
function pickRecordValues(values: Partial<RecordValues>): RecordValues {
  const names = Object.keys(RECORD_RULES) as (keyof RecordValues)[];
  const recordValues = Object.fromEntries(names.map((name) => [name, values[name] ?? null]));
  return { ...recordValues, sheetCode: values.sheetCode ?? '' } as RecordValues;
}

/** The state of the Operation Editor, with the evaluation of what is typed. */
export function useOperationForm({ project, operation, onSaved }: OperationFormOptions) {
  const { t } = useTranslation();
  const referenceData = useReferenceData();
  const { defaultContractorId } = useOrganisation();
  const evaluate = useOperationEvaluator(project.id);
  const saveOperation = useSaveRecord('operation');

  // The form's rules depend on the sheet, so its code is also held outside the form.
  const [pickedSheetCode, setPickedSheetCode] = useState<string | null>(null);
  const sheetCode = pickedSheetCode ?? operation?.sheetCode ?? '';
  const definitions = useMemo(
    () => listSheetVersions(referenceData.sheets, sheetCode).flatMap(({ params }) => params.fields),
    [referenceData.sheets, sheetCode],
  );

  function resolveDraft(values: Partial<RecordValues>) {
    const recordValues = pickRecordValues(values);
    const input = { operation: { ...recordValues, params: {} }, project };
    const parameterForm = resolveParameterForm(input, values, referenceData, getToday());
    const fields = { ...recordValues, params: parameterForm?.params ?? operation?.params ?? {} };
    const draft: LinkedOperation & RecordValues = {
      ...fields,
      id: operation?.id ?? '',
      projectId: project.id,
      isRejected: operation?.isRejected ?? false,
    };
    return { fields, draft, parameterForm };
  }

  const form = useForm({
    rules: { ...createParameterRules(definitions), ...RECORD_RULES },
    initialValues: {
      ...toParameterValues(definitions, operation?.params ?? {}),
      ...(operation ?? { contractorId: defaultContractorId }),
    },
    validate(values) {
      const shownDefinitions = resolveDraft(values).parameterForm?.definitions ?? [];
      const names = listUnreadableFields(shownDefinitions, values);
      return Object.fromEntries(names.map((name) => [name, t('validation.number')]));
    },
    async onSubmit(values) {
      const { fields, draft } = resolveDraft(values);
      const changes = operation
        ? listChangedFields('operation', operation, { ...operation, ...fields })
        : {};
      await saveOperation(operation?.id, { ...fields, projectId: project.id }, changes);
      onSaved(evaluate(draft)?.result.isEligible ?? false);
    },
  });

  const { draft, parameterForm } = resolveDraft(form.parsed);
  return {
    form,
    draft,
    parameterForm,
    evaluation: draft.sheetCode ? evaluate(draft) : undefined,
    pickSheet(code: string) {
      setPickedSheetCode(code);
      form.setValue('sheetCode', code);
    },
  };
}
