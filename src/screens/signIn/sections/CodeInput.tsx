import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Row, Stack, Text } from '@/components';
import { extractSignInCode, SIGN_IN_CODE_LENGTH } from '@/domain/accounts';
import { colors, radii, textColors } from '@/theme';

interface CodeInputProps {
  label: string;
  value: string;
  onChange(code: string): void;
  error?: string;
}

const CELL_INDEXES = Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => index);

/** One real input lies over the cells, so paste, autofill and screen readers work as usual. */
export function CodeInput({ label, value, onChange, error }: CodeInputProps) {
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, SIGN_IN_CODE_LENGTH - 1) : null;

  return (
    <Stack gap="sm">
      <View>
        <Row gap="sm" aria-hidden>
          {CELL_INDEXES.map((index) => (
            <View
              key={index}
              style={[
                styles.cell,
                !!error && styles.invalidCell,
                index === activeIndex && styles.activeCell,
              ]}
            >
              <Text variant="headline">{value[index]}</Text>
            </View>
          ))}
        </Row>
        <TextInput
          accessibilityLabel={label}
          accessibilityHint={error}
          value={value}
          onChangeText={(text) => onChange(extractSignInCode(text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          keyboardAppearance="dark"
          caretHidden
          selectionColor={colors.transparent}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      {!!error && (
        <Text variant="detail" tone="error" role="alert">
          {error}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.panel,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  invalidCell: { borderColor: textColors.error },
  activeCell: { borderWidth: 2, borderColor: colors.accent },
  // iOS ignores touches on a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: colors.transparent },
});
