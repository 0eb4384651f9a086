import { StyleSheet } from 'react-native';

import { colors, MIN_TOUCH_SIZE, radii, type Tone } from '@/theme';

import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  tone?: Tone;
  isPrimary?: boolean;
  isSelected?: boolean;
  disabled?: boolean;
  testID?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone = 'primary',
  isPrimary = false,
  isSelected,
  ...props
}: IconButtonProps) {
  return (
    <Touchable
      accessibilityLabel={label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={[styles.button, isSelected && styles.selected]}
      {...props}
    >
      {isPrimary && <Gradient name="primaryButton" style={StyleSheet.absoluteFill} />}
      <Icon name={icon} size={24} tone={isSelected ? 'accent' : tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  selected: { backgroundColor: colors.accentTint },
});
