import { useFormik, yupToFormErrors } from 'formik';
import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { mixed, object } from 'yup';

import { showToast } from '@/components/overlays/Toast';
import {
  listChangedNames,
  parseInputs,
  toInput,
  toInputs,
  type FieldRule,
  type FieldRules,
  type FormInputs,
  type RuleValues,
} from '@/domain/input';
import { useErrorMessage, useFormat } from '@/i18n';

import { useRuleMessage } from './useRuleMessage';

type FormErrors = Record<string, string | undefined>;

interface FormOptions<Rules extends FieldRules, Values = RuleValues<Rules>> {
  /** Field names must not hold a dot or a bracket, which Formik reads as a path. */
  rules: Rules;
  /** The record, or the defaults of a new one. A field follows it until the user changes it. */
  initialValues?: { [Name in keyof NoInfer<Values>]?: NoInfer<Values>[Name] | null };
  /** Checks across fields. `parsed` holds only the fields that pass their own rule. */
  validate?(parsed: Partial<Values>): { [Name in keyof Values]?: string };
  /** `changes` holds the fields that differ from `initialValues`. A rejection is shown. */
  onSubmit(values: Values, changes: Partial<Values>): unknown;
}

/** What `<Form>` and its fields read, whatever the rules are. */
export type FormState = Omit<ReturnType<typeof useForm<FieldRules>>, 'parsed' | 'setValue'>;

/** Returns a function that gives the message of each input that breaks its rule. */
function useRuleValidation() {
  const getRuleMessage = useRuleMessage();

  function createFieldSchema(rule: FieldRule<unknown>) {
    return mixed()
      .nullable()
      .test((input, context) => {
        const message = getRuleMessage(rule, input);
        return message === undefined || context.createError({ message });
      });
  }

  return (rules: FieldRules, inputs: FormInputs): FormErrors => {
    const fields = Object.entries(rules).map(([name, rule]) => [name, createFieldSchema(rule)]);
    try {
      object(Object.fromEntries(fields)).validateSync(inputs, { abortEarly: false, strict: true });
      return {};
    } catch (error) {
      return yupToFormErrors<Record<string, string>>(error);
    }
  };
}

/**
 * The state of a form. Formik holds only what the user entered, over `initialValues`. So a
 * colleague's change shows in the other fields, and is neither overwritten nor sent back.
 */
export function useForm<Rules extends FieldRules>(options: FormOptions<Rules>) {
  type Values = RuleValues<Rules>;
  const { rules, initialValues = {}, validate, onSubmit } = options;
  const { t } = useTranslation();
  const format = useFormat();
  const describeError = useErrorMessage();
  const validateRules = useRuleValidation();
  const isSubmitPending = useRef(false);
  const initialInputs = toInputs(rules, initialValues, format);

  function resolveEdits(edits: FormInputs) {
    const inputs = { ...initialInputs, ...edits };
    const parsed = parseInputs(rules, inputs);
    const crossErrors = Object.entries<string | undefined>(validate?.(parsed) ?? {});
    const errors: FormErrors = {
      ...Object.fromEntries(crossErrors.filter(([, message]) => message)),
      ...validateRules(rules, inputs),
    };
    return { inputs, parsed, errors, changedNames: listChangedNames(rules, initialInputs, inputs) };
  }

  const formik = useFormik<FormInputs>({
    initialValues: {},
    validateOnChange: false,
    validateOnBlur: false,
    validate: (edits) => resolveEdits(edits).errors,
    async onSubmit(edits, { setStatus }) {
      const { parsed, changedNames } = resolveEdits(edits);
      const changes = Object.fromEntries(changedNames.map((name) => [name, parsed[name]]));
      setStatus(undefined);
      try {
        await onSubmit(parsed as Values, changes as Partial<Values>);
      } catch (error) {
        setStatus(describeError(error));
        showToast(t('form.notSaved'), 'error');
      }
    },
  });

  const { inputs, parsed, errors, changedNames } = resolveEdits(formik.values);
  const firstInvalidName = Object.keys(rules).find((name) => errors[name]);
  // Callers compute from `parsed`, so it keeps its identity until a value changes.
  const parsedText = JSON.stringify(parsed);
  const stableParsed = useMemo(() => JSON.parse(parsedText) as Partial<Values>, [parsedText]);

  function setInput(name: string, input: unknown) {
    void formik.setFieldValue(name, input);
  }

  async function submit() {
    // A second tap can arrive before `isSubmitting` is rendered.
    if (isSubmitPending.current) return;
    isSubmitPending.current = true;
    Keyboard.dismiss();
    if (firstInvalidName) showToast(t('form.hasErrors'), 'error');
    await formik.submitForm();
    isSubmitPending.current = false;
  }

  return {
    formik,
    rules: rules as FieldRules,
    inputs,
    parsed: stableParsed,
    firstInvalidName,
    isDirty: changedNames.length > 0,
    isSubmitting: formik.isSubmitting,
    submitError: formik.status as string | undefined,
    /** An error shows once its field was left with something typed, or after a submit. */
    getVisibleError: (name: string) =>
      formik.submitCount > 0 || (formik.touched[name] && name in formik.values)
        ? errors[name]
        : undefined,
    setInput,
    setValue<Name extends keyof Rules & string>(name: Name, value: Values[Name] | null) {
      setInput(name, toInput(rules[name] as FieldRule<unknown>, value, format));
    },
    /** Drops what the user entered. Call it after a save that keeps the form on screen. */
    reset: () => formik.resetForm(),
    submit,
  };
}
