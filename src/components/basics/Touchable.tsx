import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { DISABLED_OPACITY, MIN_TOUCH_SIZE } from '@/theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** False for a control whose value must stay readable while it is locked. */
  isDimmedWhenDisabled?: boolean;
}

/** The base of every control: a role, the minimum touch size, and pressed and disabled states. */
export function Touchable({
  role = 'button',
  disabled,
  isDimmedWhenDisabled = true,
  style,
  ...props
}: TouchableProps) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [
        styles.touchable,
        style,
        pressed && styles.pressed,
        disabled && isDimmedWhenDisabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  touchable: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.65 },
  disabled: { opacity: DISABLED_OPACITY },
});
