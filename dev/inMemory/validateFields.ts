import { ApiError } from '@/api/ApiError';
import type { FieldError, Mutation } from '@/api/generated/schema';
import { getRecordSchema, type PropertySchema } from '@/api/records';

function hasType(value: unknown, type: string | undefined): boolean {
  if (type === 'integer') return Number.isInteger(value);
  if (type === 'array') return Array.isArray(value);
  return type === undefined || typeof value === type;
}

/** Returns the reason why `value` breaks `property`, or null. Nested values are not checked. */
function findViolation(property: PropertySchema, value: unknown): string | null {
  const { minimum = -Infinity, maximum = Infinity, minLength = 0, maxLength = Infinity } = property;
  if (value === null) return property.nullable ? null : 'required';
  if (!hasType(value, property.type)) return 'invalid';
  if (typeof value === 'number') return value < minimum || value > maximum ? 'out_of_range' : null;
  if (typeof value !== 'string') return null;
  if (value.length < minLength) return 'required';
  if (value.length > maxLength) return 'too_long';
  const matchesPattern = new RegExp(property.pattern ?? '').test(value);
  return matchesPattern && (property.enum?.includes(value) ?? true) ? null : 'invalid';
}

function isRequiredAtCreation(property: PropertySchema): boolean {
  const { readOnly, writeOnly, nullable } = property;
  const hasFallback = 'default' in property || property['x-derived-when-omitted'];
  return !(readOnly || writeOnly || nullable || hasFallback);
}

/** Throws the server's 422 if the fields of `mutation` break the schema of its entity. */
export function validateFields({ entity, action, fields }: Mutation): void {
  const { properties } = getRecordSchema(entity);
  const fieldErrors: FieldError[] = [];
  const addError = (field: string, code: string) =>
    fieldErrors.push({ field, code, message: code });

  for (const [field, value] of Object.entries(fields)) {
    const property = properties[field];
    const isFrozen = property?.readOnly || (action === 'update' && property?.['x-immutable']);
    const violation = !property || isFrozen ? 'invalid' : findViolation(property, value);
    if (violation) addError(field, violation);
  }
  for (const [field, property] of Object.entries(action === 'create' ? properties : {})) {
    if (isRequiredAtCreation(property) && !(field in fields)) addError(field, 'required');
  }
  if (fieldErrors.length === 0) return;
  const reasons = fieldErrors.map(({ field, code }) => `${field}: ${code}`).join(', ');
  const message = `Invalid fields of ${entity} (${reasons})`;
  throw new ApiError({ code: 'validation_failed', status: 422, message, fieldErrors });
}
