import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, spacing } from '@/theme';

import { Touchable } from '../basics/Touchable';

interface CardProps {
  /** The status colour of the strip on the left edge. */
  stripColor?: string;
  onPress?(): void;
  /** Without it, a screen reader reads the text of the card. */
  accessibilityLabel?: string;
  isSelected?: boolean;
  hasPadding?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

const STRIP_WIDTH = 5;

export function Card({
  stripColor,
  onPress,
  isSelected,
  hasPadding = true,
  style,
  children,
  ...props
}: CardProps) {
  const cardStyle = [
    styles.card,
    hasPadding && styles.padded,
    !!stripColor && { paddingLeft: STRIP_WIDTH + (hasPadding ? spacing.lg : 0) },
    isSelected && styles.selected,
    style,
  ];
  const content = (
    <>
      {!!stripColor && <View style={[styles.strip, { backgroundColor: stripColor }]} />}
      {children}
    </>
  );

  return onPress ? (
    <Touchable onPress={() => onPress()} aria-selected={isSelected} style={cardStyle} {...props}>
      {content}
    </Touchable>
  ) : (
    <View style={cardStyle} {...props}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.borderSubtle,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  selected: { borderColor: colors.accent, backgroundColor: colors.elevated },
  strip: { position: 'absolute', top: 0, bottom: 0, left: 0, width: STRIP_WIDTH },
});
