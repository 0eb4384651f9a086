import type { OperationParams, ParameterDefinition, SheetDefinition } from '@/api/generated/schema';

import { areConditionsMet, type FieldValue, type FieldValues } from './conditions';

export type ParameterState = 'valid' | 'missing' | 'invalid' | 'omitted' | 'inapplicable';

export interface ResolvedParameters {
  /** The context values, plus each parameter that applies and is valid. */
  values: FieldValues;
  /** `omitted` is an optional parameter with no value, and `missing` a required one. */
  states: Map<string, ParameterState>;
}

export function isParameterValueValid(definition: ParameterDefinition, value: FieldValue): boolean {
  const { type, options = [], minimum = -Infinity, maximum = Infinity } = definition;
  if (type === 'boolean') return typeof value === 'boolean';
  if (type === 'choice') return options.some((option) => option.value === value);
  if (typeof value !== 'number' || (type === 'integer' && !Number.isInteger(value))) return false;
  return minimum <= value && value <= maximum;
}

/** Validates `params` against the sheet's schema. Keys that the schema lacks are ignored. */
export function resolveParameters(
  sheet: SheetDefinition,
  params: OperationParams,
  contextValues: FieldValues,
): ResolvedParameters {
  const values = { ...contextValues };
  const states = new Map<string, ParameterState>();
  for (const definition of sheet.params.fields) {
    const { name } = definition;
    const value = params[name] ?? definition.default;
    if (!areConditionsMet(definition.conditions, values)) {
      states.set(name, 'inapplicable');
    } else if (value === undefined) {
      states.set(name, definition.isOptional ? 'omitted' : 'missing');
    } else if (isParameterValueValid(definition, value)) {
      states.set(name, 'valid');
      values[name] = value;
    } else {
      states.set(name, 'invalid');
    }
  }
  return { values, states };
}
