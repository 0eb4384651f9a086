import { useContext, useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import { DateInput } from '../inputs/DateInput';
import { NumberInput, type NumberInputProps } from '../inputs/NumberInput';
import { PillGroup, type PillGroupProps } from '../inputs/PillGroup';
import { Select, type SelectProps } from '../inputs/Select';
import { TextInput, type TextInputProps } from '../inputs/TextInput';
import { Checkbox, SwitchRow, type ToggleProps } from '../inputs/Toggles';
import { ScrollToViewContext } from '../layout/useScrollToView';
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

type FieldProps<Props, Value> = Omit<Props, 'value' | 'onChange' | 'children'> &
  BindingProps<Value>;

/** Binds any input to the field `name`, and scrolls to it when it is the first to block a submit. */
export function Field<Value, OtherProps = unknown>({
  name,
  disabled,
  onChange,
  children,
  ...otherProps
}: BindingProps<Value> &
  OtherProps & {
    children(
      inputProps: NoInfer<BoundInputProps<Value> & Omit<OtherProps, keyof BindingProps<Value>>>,
    ): ReactNode;
  }) {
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
        ...(otherProps as OtherProps),
      })}
    </View>
  );
}

export const TextField = (props: FieldProps<TextInputProps, string>) => (
  <Field<string, typeof props> {...props}>{(input) => <TextInput {...input} />}</Field>
);

export const NumberField = (props: FieldProps<NumberInputProps, string>) => (
  <Field<string, typeof props> {...props}>{(input) => <NumberInput {...input} />}</Field>
);

export const DateField = (props: FieldProps<TextInputProps, string>) => (
  <Field<string, typeof props> {...props}>{(input) => <DateInput {...input} />}</Field>
);

export const SwitchField = (props: FieldProps<ToggleProps, boolean>) => (
  <Field<boolean, typeof props> {...props}>{(input) => <SwitchRow {...input} />}</Field>
);

export const CheckboxField = (props: FieldProps<ToggleProps, boolean>) => (
  <Field<boolean, typeof props> {...props}>{(input) => <Checkbox {...input} />}</Field>
);

export const SelectField = <Value,>(props: FieldProps<SelectProps<Value>, Value | null>) => (
  <Field<Value | null, typeof props> {...props}>{(input) => <Select {...input} />}</Field>
);

export const PillField = <Value,>(props: FieldProps<PillGroupProps<Value>, Value>) => (
  <Field<Value, typeof props> {...props}>{(input) => <PillGroup {...input} />}</Field>
);
