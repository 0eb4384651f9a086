import { useState, type ComponentProps } from 'react';

import { NumberInput } from '@/components';
import type { FieldRule } from '@/domain/input';
import { useRuleMessage } from '@/hooks/useRuleMessage';
import { useFormat } from '@/i18n';

interface DecimalCellProps extends ComponentProps<typeof NumberInput> {
  rule: FieldRule<string>;
}

/** Edits a decimal string in place. `value` is empty while the typed text breaks `rule`. */
export function DecimalCell({ rule, value, onChange, ...props }: DecimalCellProps) {
  const format = useFormat();
  const getRuleMessage = useRuleMessage();
  const [typedText, setTypedText] = useState<string | null>(null);

  function toValue(text: string) {
    const result = rule.parse(text);
    return 'value' in result ? result.value : '';
  }

  const isTypedTextCurrent = typedText !== null && toValue(typedText) === value;
  const text = isTypedTextCurrent ? typedText : value && format.editableNumber(value);
  return (
    <NumberInput
      value={text}
      error={isTypedTextCurrent && value === '' ? getRuleMessage(rule, text) : undefined}
      selectTextOnFocus
      onChange={(nextText) => {
        setTypedText(nextText);
        onChange(toValue(nextText));
      }}
      {...props}
    />
  );
}
