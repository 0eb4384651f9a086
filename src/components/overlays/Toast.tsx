import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { colors, radii, spacing } from '@/theme';

import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { FEEDBACK_ICONS, type FeedbackTone } from '../surfaces/Banner';

/** Clears a tab bar or a button bar. */
const BOTTOM_OFFSET = 88;
const VISIBILITY_MS = { success: 2500, info: 4000, warning: 6000, error: 6000 };

export function showToast(message: string, tone: FeedbackTone = 'success'): void {
  Toast.show({ type: tone, text1: message, visibilityTime: VISIBILITY_MS[tone] });
  AccessibilityInfo.announceForAccessibility(message);
}

function renderToast({ type, text1, isVisible }: ToastConfigParams<unknown>) {
  if (!text1) return null;
  const tone = type as FeedbackTone;
  return (
    <View aria-hidden={!isVisible} style={styles.toast}>
      <Icon name={FEEDBACK_ICONS[tone]} tone={tone} />
      <Text variant="label">{text1}</Text>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: renderToast,
  info: renderToast,
  warning: renderToast,
  error: renderToast,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      swipeable={false}
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    // It floats over controls, which must stay usable.
    pointerEvents: 'none',
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.card,
    backgroundColor: colors.highlight,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
});
