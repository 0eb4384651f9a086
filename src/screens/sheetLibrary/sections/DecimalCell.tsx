import { useState, type ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { NumberInput, Text } from '@/components';
import type { FieldRule } from '@/domain/input';
import { useRuleMessage } from '@/hooks/useRuleMessage';
import { useFormat } from '@/i18n';
import { spacing } from '@/theme';

interface DecimalCellProps extends ComponentProps<typeof NumberInput> {
  rule: FieldRule<string>;
  /** Shows a multiplication sign before the value. */
  isFactor?: boolean;
}

function groupThousands(text: string): string {
  return text.replace(/^\d+/, (digits) => digits.replace(/\B(?=(\d{3})+$)/g, ' '));
}

/** Edits a decimal string in place. `value` is empty while the typed text breaks `rule`. */
export function DecimalCell({ rule, isFactor, value, onChange, ...props }: DecimalCellProps) {
  const format = useFormat();
  const getRuleMessage = useRuleMessage();
  const [typedText, setTypedText] = useState<string | null>(null);

  function toValue(text: string) {
    const result = rule.parse(text);
    return 'value' in result ? result.value : '';
  }

  const isTypedTextCurrent = typedText !== null && toValue(typedText) === value;
  const text = isTypedTextCurrent
    ? typedText
    : value && groupThousands(format.editableNumber(value));
  return (
    <NumberInput
      value={text}
      error={isTypedTextCurrent && value === '' ? getRuleMessage(rule, text) : undefined}
      leading={
        isFactor && (
          <Text tone="muted" style={styles.sign}>
            ×
          </Text>
        )
      }
      selectTextOnFocus
      onChange={(nextText) => {
        setTypedText(nextText);
        onChange(toValue(nextText));
      }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  sign: { flexShrink: 0, marginLeft: spacing.md, marginRight: -spacing.xs },
});
