import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, CONTROL_HEIGHT, radii, spacing, textColors } from '@/theme';

import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';

/** The props that every input shares. */
export interface InputProps {
  label: string;
  /** For a table cell, whose column names it. Screen readers still get `label`. */
  isLabelHidden?: boolean;
  isOptional?: boolean;
  hint?: string;
  error?: string;
  disabled?: boolean;
  testID?: string;
}

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

/** A bold label above a control, and its error or hint below. */
export function InputFrame({
  label,
  isLabelHidden,
  isOptional,
  hint,
  error,
  children,
}: InputProps & { children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <View style={styles.frame}>
      {!isLabelHidden && (
        <Text variant="label">
          {label}
          {isOptional && <Text variant="caption" tone="muted">{`  ${t('form.optional')}`}</Text>}
        </Text>
      )}
      {children}
      {!!error && (
        <View role="alert" aria-live="polite" style={styles.error}>
          <Icon name="alert-circle-outline" size={18} tone="error" />
          <Text variant="detail" tone="error">
            {error}
          </Text>
        </View>
      )}
      {!error && !!hint && (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

/** The box of a text input or a dropdown. */
export function getControlStyle(state: { isFocused: boolean; error?: string; disabled?: boolean }) {
  return [
    styles.control,
    state.isFocused && styles.focused,
    !!state.error && styles.invalid,
    state.disabled && styles.disabled,
  ];
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  error: { flexDirection: 'row', gap: spacing.xs },
  control: {
    minHeight: CONTROL_HEIGHT,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 3px ${colors.accentTint}` },
  invalid: { borderColor: textColors.error },
  disabled: { borderColor: colors.borderSubtle, backgroundColor: colors.transparent },
});
