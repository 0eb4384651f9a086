import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, spacing, textColors, withOpacity, type Tone } from '@/theme';

import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'text' | 'danger';

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  isLoading?: boolean;
  disabled?: boolean;
  /** Defaults to `label`. Set it when several buttons share a label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

const LABEL_TONES: Record<ButtonVariant, Tone> = {
  primary: 'primary',
  secondary: 'primary',
  text: 'accent',
  danger: 'error',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  accessibilityLabel = label,
  style,
  ...props
}: ButtonProps) {
  const tone = LABEL_TONES[variant];
  const color = variant === 'primary' ? colors.white : textColors[tone];
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      onPress={() => {
        if (!isLoading) onPress();
      }}
      style={[styles.button, styles[variant], style]}
      {...props}
    >
      {variant === 'primary' && <Gradient name="primaryButton" style={StyleSheet.absoluteFill} />}
      {isLoading ? (
        <Spinner size={18} tone={tone} />
      ) : (
        icon && <Icon name={icon} size={20} color={color} />
      )}
      <Text variant="strong" align="center" style={{ color }}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  primary: { paddingHorizontal: spacing.xxl },
  secondary: { borderWidth: 1, borderColor: colors.controlBorder },
  text: { paddingHorizontal: spacing.md },
  danger: {
    borderWidth: 1,
    borderColor: textColors.error,
    backgroundColor: withOpacity(textColors.error, 0.08),
  },
});
