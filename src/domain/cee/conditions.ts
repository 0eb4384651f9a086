import type { Condition } from '@/api/generated/schema';

export type FieldValue = number | string | boolean;

/** The values that conditions read: the valid parameters of an operation and its context fields. */
export type FieldValues = Record<string, FieldValue | undefined>;

/** Numbers compare by value and YYYY-MM-DD dates by text. Other pairs have no order. */
function compareValues(actual: FieldValue, expected: Condition['value']): number {
  if (typeof actual === 'number' && typeof expected === 'number') return actual - expected;
  if (typeof actual !== 'string' || typeof expected !== 'string') return NaN;
  return actual === expected ? 0 : actual < expected ? -1 : 1;
}

export function isConditionMet(condition: Condition, values: FieldValues): boolean {
  const { field, op, value } = condition;
  const actual = values[field];
  if (actual === undefined) return condition.holdsIfMissing === true;
  switch (op) {
    case 'eq':
      return actual === value;
    case 'in':
      return Array.isArray(value) && typeof actual === 'string' && value.includes(actual);
    case 'gt':
      return compareValues(actual, value) > 0;
    case 'gte':
      return compareValues(actual, value) >= 0;
    case 'lt':
      return compareValues(actual, value) < 0;
    case 'lte':
      return compareValues(actual, value) <= 0;
  }
}

export function areConditionsMet(
  conditions: Condition[] | undefined,
  values: FieldValues,
): boolean {
  return !conditions || conditions.every((condition) => isConditionMet(condition, values));
}
