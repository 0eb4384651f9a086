import { recordSchemas } from '@/api/generated/recordSchemas';
import type { components } from '@/api/generated/schema';

import {
  booleanRule,
  choiceRule,
  dateRule,
  decimalRule,
  digitsRule,
  emailRule,
  integerRule,
  numberRule,
  optional,
  textRule,
  valueRule,
  type FieldRule,
} from './fieldRules';

type Entity = keyof typeof recordSchemas;
type RecordOf<Name extends Entity> = components['schemas'][Capitalize<Name>];

interface PropertySchema {
  type?: string;
  format?: string;
  pattern?: string;
  enum?: readonly unknown[];
  maxLength?: number;
  minimum?: number;
  maximum?: number;
  nullable?: boolean;
  default?: unknown;
}

// These two match the text of a schema's `pattern`, not user input.
const DIGITS_SOURCE_PATTERN = /^\^\\d\{(\d+)\}\$$/;
const DECIMAL_SOURCE_PATTERN = /^\^\\d\{1,(\d+)\}\(\\\.\\d\{1,(\d+)\}\)\?\$$/;

function createStringRule({ format, pattern = '', maxLength }: PropertySchema): FieldRule<string> {
  if (format === 'date') return dateRule();
  if (format === 'email') return emailRule(maxLength);
  if (format === 'uuid') return valueRule();
  const digits = DIGITS_SOURCE_PATTERN.exec(pattern);
  if (digits) return digitsRule(Number(digits[1]));
  const decimal = DECIMAL_SOURCE_PATTERN.exec(pattern);
  if (decimal) {
    return decimalRule({ maximum: 10 ** Number(decimal[1]) - 1, maxDecimals: Number(decimal[2]) });
  }
  return textRule({ maxLength, pattern: pattern ? new RegExp(pattern) : undefined });
}

function createRequiredRule(schema: PropertySchema): FieldRule<unknown> {
  if (schema.enum) return choiceRule(schema.enum);
  switch (schema.type) {
    case 'string':
      return createStringRule(schema);
    case 'integer':
      return integerRule(schema);
    case 'number':
      return numberRule(schema);
    case 'boolean':
      return booleanRule();
    default:
      return valueRule();
  }
}

function createRule(schema: PropertySchema): FieldRule<unknown> {
  const rule = { ...createRequiredRule(schema), defaultValue: schema.default };
  return schema.nullable ? optional(rule) : rule;
}

/** Builds form rules from the API contract, so that the form and the server share each limit. */
export function pickRules<Name extends Entity, const Field extends keyof RecordOf<Name> & string>(
  entity: Name,
  fields: readonly Field[],
) {
  const properties: Record<string, PropertySchema> = recordSchemas[entity].properties;
  const entries = fields.map((field) => [field, createRule(properties[field] ?? {})]);
  return Object.fromEntries(entries) as {
    [Key in Field]: FieldRule<Exclude<RecordOf<Name>[Key], undefined>>;
  };
}
