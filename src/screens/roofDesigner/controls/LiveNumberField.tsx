import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { NumberInput } from '@/components';
import { numberRule } from '@/domain/input';
import type { InputRange } from '@/domain/roof/inputRanges';
import type { Roof } from '@/domain/roof/types';
import { useFormat } from '@/i18n';
import { createId } from '@/sync';

import type { DesignerProps } from '../hooks/useDesigner';

export interface LiveValueProps extends DesignerProps {
  value: number;
  /** Must read the current values from `roof`, which is the roof as it was before the typing. */
  setValue(roof: Roof, value: number): Roof;
}

export interface LiveNumberFieldProps
  extends
    LiveValueProps,
    Pick<
      ComponentProps<typeof NumberInput>,
      'label' | 'unit' | 'hint' | 'isLabelHidden' | 'leading' | 'trailing' | 'textAlign'
    > {
  range: InputRange;
}

/** Applies each valid keystroke to the roof, as one undo step. Invalid text changes nothing. */
export function LiveNumberField({
  designer,
  value,
  range,
  setValue,
  ...inputProps
}: LiveNumberFieldProps) {
  const { t } = useTranslation(['roofDesigner', 'common']);
  const format = useFormat();
  const { editor, canEdit } = designer;
  const [lastTyping, setLastTyping] = useState<{ text: string; groupId: string } | null>(null);
  // Any other edit, such as a slider or an undo, ends the typing and shows the real value again.
  const typing = lastTyping?.groupId === editor.activeInput?.groupId ? lastTyping : null;
  const rule = numberRule(range);

  function changeText(text: string) {
    const groupId = typing?.groupId ?? createId();
    const result = rule.parse(text);
    setLastTyping({ text, groupId });
    if ('value' in result) {
      editor.editRoof((roof) => setValue(roof, result.value), groupId);
    } else {
      editor.rejectInput(groupId, /\d/.test(text) ? describeError(text) : undefined);
    }
  }

  function describeError(text: string): string | undefined {
    const result = rule.parse(text);
    if ('value' in result) return undefined;
    if (result.errorCode === 'integer' || result.errorCode === 'decimalCount') {
      return t(`common:validation.${result.errorCode}`, { limit: result.limit });
    }
    return t('outOfRange', {
      minimum: format.number(range.minimum, 2),
      maximum: format.number(range.maximum, 2),
    });
  }

  const error = typing ? describeError(typing.text) : undefined;
  return (
    <NumberInput
      {...inputProps}
      value={typing?.text ?? format.editableNumber(Number(value.toFixed(range.maxDecimals)))}
      error={error}
      disabled={!canEdit}
      isInteger={range.maxDecimals === 0}
      allowsNegative={range.minimum < 0}
      selectTextOnFocus
      onChange={changeText}
      onBlur={() => {
        if (!error) setLastTyping(null);
      }}
    />
  );
}
