import { DrawerActions, useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBreakpoint } from '@/hooks/useBreakpoint';
import { isSectionName } from '@/navigation/sections';
import { HEADER_HEIGHT, spacing } from '@/theme';

import { Button } from '../basics/Button';
import { AccentRule, Gradient } from '../basics/Gradient';
import type { IconName } from '../basics/Icon';
import { IconButton } from '../basics/IconButton';
import { Text } from '../basics/Text';
import { ActionMenu, type MenuAction } from '../overlays/ActionMenu';
import { HeaderSyncIndicator } from '../sync/SyncIndicator';

export interface HeaderAction {
  label: string;
  icon: IconName;
  onPress(): void;
  /** A filled button, which also shows its label on a tablet. */
  isPrimary?: boolean;
  isLoading?: boolean;
  disabled?: boolean;
}

export interface HeaderProps {
  title: string;
  subtitle?: string;
  actions?: readonly HeaderAction[];
  menuActions?: readonly MenuAction[];
}

export function Header({ title, subtitle, actions = [], menuActions = [] }: HeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name } = useRoute();
  const isSectionRoot = isSectionName(name);
  const { isPhone, isRailVisible } = useBreakpoint();
  const insets = useSafeAreaInsets();

  return (
    <Gradient name="header" style={{ paddingTop: insets.top }}>
      <View style={[styles.bar, !isPhone && styles.tabletBar, { marginRight: insets.right }]}>
        {!isSectionRoot && (
          <IconButton icon="arrow-left" label={t('actions.back')} onPress={navigation.goBack} />
        )}
        {isSectionRoot && isPhone && (
          <IconButton
            icon="menu"
            label={t('actions.openMenu')}
            onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
          />
        )}
        <View style={[styles.titles, isSectionRoot && !isPhone && styles.leadingTitles]}>
          <Text variant="title" role="heading" numberOfLines={1}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="detail" tone="secondary" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </View>
        {!isRailVisible && name !== 'Sync' && (
          <HeaderSyncIndicator onPress={() => navigation.navigate('Sync')} />
        )}
        {actions.map(({ isLoading, ...action }) =>
          action.isPrimary && !isPhone ? (
            <Button
              key={action.label}
              label={action.label}
              icon={action.icon}
              onPress={action.onPress}
              disabled={action.disabled}
              isLoading={isLoading}
              style={styles.primaryAction}
            />
          ) : (
            <IconButton key={action.label} {...action} disabled={action.disabled || isLoading} />
          ),
        )}
        {menuActions.length > 0 && (
          <ActionMenu label={t('actions.more')} title={title} actions={menuActions} isInHeader />
        )}
      </View>
      <AccentRule />
    </Gradient>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
  tabletBar: { gap: spacing.sm, paddingLeft: spacing.md, paddingRight: spacing.lg },
  titles: { flex: 1 },
  leadingTitles: { paddingLeft: spacing.md },
  primaryAction: { marginHorizontal: spacing.sm },
});
