import type { ParameterDefinition, ReferenceData, SheetDefinition } from '@/api/generated/schema';
import { findDepartement } from '@/domain/geography/postcodes';
import type { FormInputs } from '@/domain/input';

import { createContextValues } from './evaluateOperation';
import { toOperationParams } from './parameterForm';
import { resolveParameters, type ParameterState } from './parameters';
import { findDisplaySheet } from './sheets';
import type { EvaluationInput, OperationInput } from './types';

export interface ParameterForm {
  /** The version valid on the date, or else the latest, so that the fields stay on screen. */
  sheet: SheetDefinition;
  /** The parameters that apply, in the sheet's order. */
  definitions: ParameterDefinition[];
  states: Map<string, ParameterState>;
  /** The values of `definitions` only: a hidden field is not saved. */
  params: OperationInput['params'];
}

/** Decides which parameters a form shows for its current values. */
export function resolveParameterForm(
  { operation, project }: Pick<EvaluationInput, 'operation' | 'project'>,
  formValues: FormInputs,
  referenceData: ReferenceData,
  today: string,
): ParameterForm | undefined {
  const date = operation.signedAt ?? today;
  const sheet = findDisplaySheet(referenceData.sheets, operation.sheetCode, date);
  const departement = findDepartement(referenceData, project.departement);
  if (!sheet || !departement) return undefined;
  const { states } = resolveParameters(
    sheet,
    toOperationParams(sheet.params.fields, formValues),
    createContextValues({ operation, project }, departement, date),
  );
  const definitions = sheet.params.fields.filter(({ name }) => states.get(name) !== 'inapplicable');
  return { sheet, definitions, states, params: toOperationParams(definitions, formValues) };
}
