import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, MIN_TOUCH_SIZE, radii, spacing, textColors } from '@/theme';

import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';
import { useSyncPresentation } from './useSyncPresentation';

const MAX_BADGE_COUNT = 99;

function SyncIcon() {
  const { icon, tone, count } = useSyncPresentation();
  return (
    <View>
      <Icon name={icon} size={24} tone={tone} />
      {count > 0 && (
        <View style={[styles.badge, { backgroundColor: textColors[tone] }]}>
          <Text variant="badge" tone="inverse" numberOfLines={1} maxFontSizeMultiplier={1}>
            {Math.min(count, MAX_BADGE_COUNT)}
          </Text>
        </View>
      )}
    </View>
  );
}

interface SyncIndicatorProps {
  onPress(): void;
  /** For the narrow rail. */
  isCompact?: boolean;
}

/** The sync status at the foot of the rail or drawer. */
export function SyncIndicator({ onPress, isCompact = false }: SyncIndicatorProps) {
  const { t } = useTranslation('sync');
  const { kind, title, accessibilityLabel } = useSyncPresentation();
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
      style={isCompact ? styles.compact : styles.expanded}
    >
      <SyncIcon />
      <Text variant={isCompact ? 'badge' : 'label'} tone="secondary" numberOfLines={2}>
        {isCompact ? t(`shortStates.${kind}`) : title}
      </Text>
    </Touchable>
  );
}

/** For a phone, whose drawer is closed: it shows only while offline or when something is wrong. */
export function HeaderSyncIndicator({ onPress }: Pick<SyncIndicatorProps, 'onPress'>) {
  const { kind, accessibilityLabel } = useSyncPresentation();
  if (kind === 'up_to_date' || kind === 'syncing') return null;
  return (
    <Touchable accessibilityLabel={accessibilityLabel} onPress={onPress} style={styles.header}>
      <SyncIcon />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  expanded: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.borderSubtle,
  },
  compact: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
  header: { width: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  badge: {
    position: 'absolute',
    top: -spacing.sm,
    right: -10,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
  },
});
