import type { Formatter } from '../format';
import type { FieldRule, FieldRules, RuleValues } from './fieldRules';

/** What the controls of a form hold, by field name. */
export type FormInputs = Record<string, unknown>;

export function toInput(rule: FieldRule<unknown>, value: unknown, format: Formatter): unknown {
  if (rule.control === 'value') return value ?? null;
  if (value === null || value === undefined) return '';
  if (rule.control === 'text') return String(value);
  const text = format.editableNumber(String(value));
  return rule.hasCents ? text.replace(/[.,]\d$/, '$&0') : text;
}

export function toInputs(rules: FieldRules, values: FormInputs, format: Formatter): FormInputs {
  const entries = Object.entries(rules).map(([name, rule]) => {
    const value = values[name] === undefined ? rule.defaultValue : values[name];
    return [name, toInput(rule, value, format)];
  });
  return Object.fromEntries(entries);
}

/** Returns the values of the valid inputs. An invalid one has no key in the result. */
export function parseInputs<Rules extends FieldRules>(rules: Rules, inputs: FormInputs) {
  const entries = Object.entries(rules).flatMap(([name, rule]) => {
    const result = rule.parse(inputs[name]);
    return 'value' in result ? [[name, result.value]] : [];
  });
  return Object.fromEntries(entries) as Partial<RuleValues<Rules>>;
}

function serializeInput(rule: FieldRule<unknown>, input: unknown): string {
  const result = rule.parse(input);
  return JSON.stringify('value' in result ? result : { invalidInput: input || null });
}

/** Compares by meaning: "12 500,00" is no change from "12500". */
export function listChangedNames(
  rules: FieldRules,
  initialInputs: FormInputs,
  inputs: FormInputs,
): string[] {
  return Object.entries(rules)
    .filter(
      ([name, rule]) =>
        serializeInput(rule, inputs[name]) !== serializeInput(rule, initialInputs[name]),
    )
    .map(([name]) => name);
}
