import { useEffect, type ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { colors, durations, spacing } from '@/theme';

import { useIsPresentable } from './useIsPresentable';

export interface OverlayFrameProps {
  label: string;
  onClose(): void;
  /** Positions the panel in the window. */
  containerStyle: StyleProp<ViewStyle>;
  panelStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A panel over a scrim, in its own native window. Only the content is animated. */
export function OverlayFrame({
  label,
  onClose,
  containerStyle,
  panelStyle,
  children,
}: OverlayFrameProps) {
  const isPresentable = useIsPresentable();
  const progress = useSharedValue(0);
  useEffect(() => {
    if (isPresentable) progress.set(withTiming(1, { duration: durations.short }));
  }, [isPresentable, progress]);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const entryStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * spacing.lg }],
  }));

  return (
    <Modal
      visible={isPresentable}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]} />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={[styles.fill, containerStyle]} onAccessibilityEscape={onClose}>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
          <Animated.View style={[styles.panel, panelStyle, entryStyle]}>{children}</Animated.View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: `0 12px 40px ${colors.shadow}`,
    overflow: 'hidden',
  },
});
