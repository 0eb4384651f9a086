import type { ViewProps } from 'react-native';

import type { InputRange } from '@/domain/roof/inputRanges';
import { clamp } from '@/domain/roof/vector';

const SCREEN_READER_STEP = 5;

export interface AdjustableProps {
  label: string;
  value: number;
  range: InputRange;
  disabled?: boolean;
  onChange(value: number, groupId?: string): void;
}

/** Lets a screen reader announce a slider or a dial, and step its value. */
export function getAdjustableProps({
  label,
  value,
  range,
  disabled,
  onChange,
}: AdjustableProps): ViewProps {
  return {
    accessible: true,
    role: 'slider',
    'aria-label': label,
    'aria-disabled': disabled,
    'aria-valuemin': range.minimum,
    'aria-valuemax': range.maximum,
    // Native accessibility values are integers.
    'aria-valuenow': Math.round(value),
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction({ nativeEvent: { actionName } }) {
      const step = actionName === 'increment' ? SCREEN_READER_STEP : -SCREEN_READER_STEP;
      if (!disabled) onChange(clamp(value + step, range.minimum, range.maximum));
    },
  };
}
