import { parseDate } from './dates';
import { isValidEmail, normalizeEmail, removeSpaces } from './identifiers';
import { countDecimals, parseDecimal } from './numbers';

export type FieldErrorCode =
  | 'required'
  | 'invalid'
  | 'tooLong'
  | 'digitCount'
  | 'email'
  | 'date'
  | 'number'
  | 'integer'
  | 'decimalCount'
  | 'minimum'
  | 'maximum';

export type ParseResult<Value> = { value: Value } | { errorCode: FieldErrorCode; limit?: number };

/** Turns what a control holds into the API's value, or names the reason why it cannot. */
export interface FieldRule<Value> {
  /** `number` and `text` controls hold a string. A `value` control holds the value itself. */
  control: 'text' | 'number' | 'value';
  isRequired: boolean;
  defaultValue?: Value;
  /** An amount of money, whose cents are written with two digits. */
  hasCents?: boolean;
  parse(input: unknown): ParseResult<Value>;
}

export type FieldRules = Record<string, FieldRule<unknown>>;

export type RuleValues<Rules extends FieldRules> = {
  [Name in keyof Rules]: Rules[Name] extends FieldRule<infer Value> ? Value : never;
};

interface NumberLimits {
  minimum?: number;
  maximum?: number;
  maxDecimals?: number;
}

const MAX_MAGNITUDE = 999_999_999_999;

function isBlank(input: unknown): boolean {
  return input === null || input === undefined || (typeof input === 'string' && !input.trim());
}

function createTextualRule<Value>(
  control: 'text' | 'number',
  parseText: (text: string) => ParseResult<Value>,
): FieldRule<Value> {
  return {
    control,
    isRequired: true,
    parse: (input) => (isBlank(input) ? { errorCode: 'required' } : parseText(String(input))),
  };
}

function parseLimitedDecimal(text: string, limits: NumberLimits): ParseResult<string> {
  const { minimum = -MAX_MAGNITUDE, maximum = MAX_MAGNITUDE, maxDecimals = Infinity } = limits;
  const value = parseDecimal(text);
  if (value === null) return { errorCode: 'number' };
  if (countDecimals(text) > maxDecimals) {
    return { errorCode: maxDecimals === 0 ? 'integer' : 'decimalCount', limit: maxDecimals };
  }
  if (Number(value) < minimum) return { errorCode: 'minimum', limit: minimum };
  if (Number(value) > maximum) return { errorCode: 'maximum', limit: maximum };
  return { value };
}

/** Lets a blank control through as null. */
export function optional<Value>(rule: FieldRule<Value>): FieldRule<Value | null> {
  return {
    ...rule,
    isRequired: false,
    parse: (input) => (isBlank(input) ? { value: null } : rule.parse(input)),
  };
}

/** Refuses a blank control, even if `rule` accepts one. */
export function required<Value>(rule: FieldRule<Value | null>): FieldRule<Value> {
  const parse = (input: unknown) =>
    isBlank(input) ? { errorCode: 'required' as const } : rule.parse(input);
  return { ...rule, isRequired: true, parse } as FieldRule<Value>;
}

export function textRule(limits: { maxLength?: number; pattern?: RegExp } = {}): FieldRule<string> {
  const { maxLength = Infinity, pattern } = limits;
  return createTextualRule<string>('text', (text) => {
    // Pasted text can hold control characters, which PostgreSQL and XML refuse.
    const value = text.replace(/[\u0000-\u0009\u000B-\u001F\u007F]+/g, ' ').trim();
    if (!value) return { errorCode: 'required' };
    if ([...value].length > maxLength) return { errorCode: 'tooLong', limit: maxLength };
    return pattern && !pattern.test(value) ? { errorCode: 'invalid' } : { value };
  });
}

/** A postcode, SIREN or SIRET: spaces are dropped and leading zeros kept. */
export function digitsRule(digitCount: number): FieldRule<string> {
  return createTextualRule<string>('text', (text) => {
    const value = removeSpaces(text).replace(/[.-]/g, '');
    const isValid = value.length === digitCount && /^\d+$/.test(value);
    return isValid ? { value } : { errorCode: 'digitCount', limit: digitCount };
  });
}

export function emailRule(maxLength = 254): FieldRule<string> {
  return createTextualRule<string>('text', (text) => {
    const value = normalizeEmail(text);
    if (value.length > maxLength) return { errorCode: 'tooLong', limit: maxLength };
    return isValidEmail(value) ? { value } : { errorCode: 'email' };
  });
}

export function dateRule(): FieldRule<string> {
  return createTextualRule<string>('text', (text) => {
    const value = parseDate(text);
    return value ? { value } : { errorCode: 'date' };
  });
}

/** An exact decimal string, not negative unless `limits.minimum` allows it. */
export function decimalRule(limits: NumberLimits = {}): FieldRule<string> {
  const rule = createTextualRule('number', (text) =>
    parseLimitedDecimal(text, { ...limits, minimum: limits.minimum ?? 0 }),
  );
  return { ...rule, hasCents: limits.maxDecimals === 2 };
}

export function numberRule(limits: NumberLimits = {}): FieldRule<number> {
  return createTextualRule('number', (text) => {
    const result = parseLimitedDecimal(text, limits);
    return 'value' in result ? { value: Number(result.value) } : result;
  });
}

export function integerRule(limits: NumberLimits = {}): FieldRule<number> {
  return numberRule({ ...limits, maxDecimals: 0 });
}

/** A value that its control builds whole, such as a record id or a list. */
export function valueRule<Value>(): FieldRule<Value> {
  return {
    control: 'value',
    isRequired: true,
    parse: (input) => (isBlank(input) ? { errorCode: 'required' } : { value: input as Value }),
  };
}

export function choiceRule<const Value>(choices: readonly Value[]): FieldRule<Value> {
  return {
    ...valueRule<Value>(),
    parse: (input) => {
      const value = choices.find((choice) => choice === input);
      return value === undefined ? { errorCode: 'required' } : { value };
    },
  };
}

export function booleanRule(): FieldRule<boolean> {
  return { ...choiceRule([true, false]), defaultValue: false };
}
