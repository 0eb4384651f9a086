import { useState, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput as NativeTextInput,
  View,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { colors, CONTROL_HEIGHT, fonts, spacing, textColors, typography } from '@/theme';

import { Text } from '../basics/Text';
import { getControlStyle, InputFrame, type InputProps } from './InputFrame';

export interface TextInputProps
  extends InputProps, Omit<NativeTextInputProps, 'onChange' | 'onChangeText' | 'onBlur' | 'style'> {
  value: string;
  onChange(text: string): void;
  onBlur?(): void;
  unit?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<NativeTextInput>;
}

/** The props that make a bare text input match the theme. */
export const themedInputProps = {
  placeholderTextColor: textColors.muted,
  selectionColor: colors.accent,
  keyboardAppearance: 'dark',
  style: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2,
    paddingHorizontal: spacing.md,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    color: textColors.primary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
} as const satisfies NativeTextInputProps;

export function TextInput({
  label,
  isLabelHidden,
  isOptional,
  hint,
  error,
  disabled,
  onChange,
  onFocus,
  onBlur,
  unit,
  leading,
  trailing,
  ...props
}: TextInputProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <InputFrame {...{ label, isLabelHidden, isOptional, hint, error }}>
      <View style={[getControlStyle({ isFocused, error, disabled }), styles.row]}>
        {leading}
        <NativeTextInput
          {...themedInputProps}
          accessibilityLabel={label}
          accessibilityHint={error ?? hint}
          aria-disabled={disabled}
          readOnly={disabled}
          autoCorrect={false}
          onChangeText={onChange}
          onFocus={(event) => {
            setIsFocused(!disabled);
            onFocus?.(event);
          }}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={[
            themedInputProps.style,
            props.multiline && styles.multiline,
            disabled && styles.disabled,
          ]}
          {...props}
        />
        {!!unit && (
          <Text variant="detail" tone="muted" style={styles.unit}>
            {unit}
          </Text>
        )}
        {trailing}
      </View>
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  multiline: { minHeight: 96, paddingVertical: spacing.md, textAlignVertical: 'top' },
  disabled: { color: textColors.secondary },
  unit: { flexShrink: 0, paddingRight: spacing.md },
});
