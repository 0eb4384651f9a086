import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, textColors, toneTints, withOpacity } from '@/theme';

import { Icon, type IconName } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';

export const FEEDBACK_ICONS = {
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
} as const;

export type FeedbackTone = keyof typeof FEEDBACK_ICONS;

interface BannerProps {
  tone?: FeedbackTone;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: { label: string; onPress(): void };
  testID?: string;
  children?: ReactNode;
}

export function Banner({
  tone = 'info',
  icon,
  title,
  message,
  action,
  testID,
  children,
}: BannerProps) {
  const borderColor = withOpacity(textColors[tone], 0.35);
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      aria-live="polite"
      testID={testID}
      style={[styles.banner, { borderColor, backgroundColor: toneTints[tone] }]}
    >
      <Icon name={icon ?? FEEDBACK_ICONS[tone]} size={20} tone={tone} />
      <View style={styles.texts}>
        {!!title && <Text variant="label">{title}</Text>}
        {!!message && (
          <Text variant="detail" tone={title ? 'secondary' : 'primary'}>
            {message}
          </Text>
        )}
        {children}
        {action && (
          <Touchable
            accessibilityLabel={action.label}
            onPress={() => action.onPress()}
            style={styles.action}
          >
            <Text variant="label" tone={tone}>
              {action.label}
            </Text>
            <Icon name="chevron-right" size={18} tone={tone} />
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radii.panel,
  },
  texts: { flex: 1, gap: 2 },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
});
