import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '@/theme';

import { Icon, IconBadge, type IconName } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconTone?: Tone;
  /** In a pressable row it must not hold a control. */
  trailing?: ReactNode;
  onPress?(): void;
  disabled?: boolean;
  testID?: string;
}

/** A row for a `Card` without padding. */
export function ListRow({
  title,
  subtitle,
  icon,
  iconTone,
  trailing,
  onPress,
  ...props
}: ListRowProps) {
  const content = (
    <>
      {icon && <IconBadge name={icon} tone={iconTone} />}
      <View style={styles.texts}>
        <Text variant="strong">{title}</Text>
        {!!subtitle && (
          <Text variant="detail" tone="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );

  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row} {...props}>
      {content}
      <Icon name="chevron-right" tone="muted" />
    </Touchable>
  ) : (
    <View style={styles.row} testID={props.testID}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
});
