import { StyleSheet, View } from 'react-native';

import { Icon, Text, type IconName } from '@/components';
import { colors, radii, spacing, withOpacity, type Tone } from '@/theme';

interface CanvasLabelProps {
  text: string;
  tone?: Tone;
  icon?: IconName;
  testID?: string;
}

/** A figure that stays readable over any part of the scene. */
export function CanvasLabel({ text, tone = 'primary', icon, testID }: CanvasLabelProps) {
  return (
    <View testID={testID} style={styles.label}>
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <Text variant="label" tone={tone} align="center">
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: withOpacity(colors.panel, 0.88),
  },
});
