import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '@/theme';

import { Text } from '../basics/Text';
import { Touchable, type TouchableProps } from '../basics/Touchable';

interface PillProps extends Omit<TouchableProps, 'children'> {
  label: string;
  isSelected: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function Pill({ label, isSelected, leading, trailing, style, ...props }: PillProps) {
  return (
    <Touchable
      accessibilityLabel={label}
      isDimmedWhenDisabled={!isSelected}
      style={[styles.pill, isSelected && styles.selected, style]}
      {...props}
    >
      {leading}
      <Text variant="label" tone={isSelected ? 'accent' : 'secondary'} numberOfLines={2}>
        {label}
      </Text>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
});
