import type { OperationParams, ParameterDefinition } from '@/api/generated/schema';
import {
  numberRule,
  optional,
  valueRule,
  type FieldRule,
  type FieldRules,
  type FormInputs,
} from '@/domain/input';

import type { FieldValue } from './conditions';
import { isParameterValueValid } from './parameters';
import { isNumericField } from './sheetFields';

const strictNumberRule = optional(numberRule());

/**
 * Passes unreadable text through instead of refusing it, because the field may since have been
 * hidden. `listUnreadableFields` reports it for the fields that are shown.
 */
const numberOrTextRule: FieldRule<FieldValue | null> = {
  ...strictNumberRule,
  parse(input) {
    const result = strictNumberRule.parse(input);
    return 'value' in result ? result : { value: String(input) };
  },
};

/** A parameter keeps its field, and so its value, across the sheets and versions that have it. */
export function getParameterFieldName(definition: ParameterDefinition): string {
  return `${isNumericField(definition) ? 'number' : definition.type}_${definition.name}`;
}

export function createParameterRules(definitions: readonly ParameterDefinition[]): FieldRules {
  return Object.fromEntries(
    definitions.map((definition) => [
      getParameterFieldName(definition),
      isNumericField(definition) ? numberOrTextRule : optional(valueRule()),
    ]),
  );
}

export function toParameterValues(
  definitions: readonly ParameterDefinition[],
  params: OperationParams,
): FormInputs {
  return Object.fromEntries(
    definitions.map((definition) => {
      const value = params[definition.name] ?? definition.default;
      const isMistyped = isNumericField(definition) && typeof value !== 'number';
      return [getParameterFieldName(definition), isMistyped ? null : value];
    }),
  );
}

/** An option that was picked under another sheet and does not exist in this one is left out. */
export function toOperationParams(
  definitions: readonly ParameterDefinition[],
  formValues: FormInputs,
): OperationParams {
  const params: OperationParams = {};
  for (const definition of definitions) {
    const value = formValues[getParameterFieldName(definition)] as FieldValue | null | undefined;
    if (value === null || value === undefined) continue;
    if (isNumericField(definition) || isParameterValueValid(definition, value)) {
      params[definition.name] = value;
    }
  }
  return params;
}

export function listUnreadableFields(
  definitions: readonly ParameterDefinition[],
  formValues: FormInputs,
): string[] {
  return definitions
    .filter(isNumericField)
    .map(getParameterFieldName)
    .filter((name) => typeof formValues[name] === 'string');
}
