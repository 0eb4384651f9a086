import { useContext, useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import { DateInput } from '../inputs/DateInput';
import { NumberInput, type NumberInputProps } from '../inputs/NumberInput';
import { PillGroup, type PillGroupProps } from '../inputs/PillGroup';
import { Select, type SelectProps } from '../inputs/Select';
import { TextInput, type TextInputProps } from '../inputs/TextInput';
import { Checkbox, SwitchRow, type ToggleProps } from '../inputs/Toggles';
import { ScrollToViewContext } from '../layout/ScrollContent';
import { useFormContext } from './Form';

interface BindingProps<Value> {
  name: string;
  disabled?: boolean;
  /** Called after the user's change is stored in the form. */
  onChange?(value: Value): void;
}

interface BoundInputProps<Value> {
  value: Value;
  onChange(value: Value): void;
  onBlur(): void;
  error: string | undefined;
  isOptional: boolean;
  disabled: boolean;
}

type FieldProps<Props, Value> = Omit<Props, 'value' | 'onChange'> & BindingProps<Value>;

/** Binds any input to the field `name`, and scrolls to it when it is the first to block a submit. */
export function Field<Value>({
  name,
  disabled,
  onChange,
  children,
}: BindingProps<Value> & { children(inputProps: BoundInputProps<Value>): ReactNode }) {
  const { form, disabled: isFormDisabled } = useFormContext();
  const scrollToView = useContext(ScrollToViewContext);
  const viewRef = useRef<View>(null);
  const { submitCount } = form.formik;
  const isDisabled = Boolean(disabled || isFormDisabled);

  const revealError = useEffectEvent(() => {
    if (form.firstInvalidName === name && viewRef.current) scrollToView(viewRef.current);
  });
  useEffect(() => {
    if (submitCount > 0) revealError();
  }, [submitCount]);

  return (
    <View ref={viewRef} collapsable={false}>
      {children({
        value: form.inputs[name] as Value,
        onChange(value) {
          form.setInput(name, value);
          onChange?.(value);
        },
        onBlur: () => void form.formik.setFieldTouched(name, true, false),
        error: form.getVisibleError(name),
        isOptional: !isDisabled && form.rules[name]?.isRequired === false,
        disabled: isDisabled,
      })}
    </View>
  );
}

export function TextField({
  name,
  disabled,
  onChange,
  ...props
}: FieldProps<TextInputProps, string>) {
  return (
    <Field {...{ name, disabled, onChange }}>
      {(input) => <TextInput {...input} {...props} />}
    </Field>
  );
}

export function NumberField({
  name,
  disabled,
  onChange,
  ...props
}: FieldProps<NumberInputProps, string>) {
  return (
    <Field {...{ name, disabled, onChange }}>
      {(input) => <NumberInput {...input} {...props} />}
    </Field>
  );
}

export function DateField({
  name,
  disabled,
  onChange,
  ...props
}: FieldProps<TextInputProps, string>) {
  return (
    <Field {...{ name, disabled, onChange }}>
      {(input) => <DateInput {...input} {...props} />}
    </Field>
  );
}

export function SelectField<Value>({
  name,
  disabled,
  onChange,
  ...props
}: FieldProps<SelectProps<Value>, Value | null>) {
  return (
    <Field {...{ name, disabled, onChange }}>{(input) => <Select {...input} {...props} />}</Field>
  );
}

export function PillField<Value>({
  name,
  disabled,
  onChange,
  ...props
}: FieldProps<PillGroupProps<Value>, Value>) {
  return (
    <Field {...{ name, disabled, onChange }}>
      {(input) => <PillGroup {...input} {...props} />}
    </Field>
  );
}

export function SwitchField({
  name,
  disabled,
  onChange,
  ...props
}: FieldProps<ToggleProps, boolean>) {
  return (
    <Field {...{ name, disabled, onChange }}>
      {(input) => <SwitchRow {...input} {...props} value={input.value === true} />}
    </Field>
  );
}

export function CheckboxField({
  name,
  disabled,
  onChange,
  ...props
}: FieldProps<ToggleProps, boolean>) {
  return (
    <Field {...{ name, disabled, onChange }}>
      {(input) => <Checkbox {...input} {...props} value={input.value === true} />}
    </Field>
  );
}
