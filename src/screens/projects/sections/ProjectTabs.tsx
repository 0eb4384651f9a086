import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Project } from '@/api/generated/schema';
import { Icon, Text, Touchable } from '@/components';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { colors, radii, spacing } from '@/theme';

import { OperationsTab } from '../../operations/OperationsTab';
import { PaymentsTab } from '../../payments/PaymentsTab';
import { SolarTab } from '../../solar/SolarTab';
import type { ProjectTabName } from '../routes';

const Tabs = createBottomTabNavigator<Record<ProjectTabName, undefined>>();

const TAB_ICONS = {
  solar: 'solar-power-variant-outline',
  operations: 'clipboard-check-outline',
  payments: 'currency-eur',
} as const;

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation('projects');
  const { isPhone } = useBreakpoint();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom + spacing.sm }]}>
      {state.routes.map((route, index) => {
        const name = route.name as ProjectTabName;
        const isActive = index === state.index;
        return (
          <Touchable
            key={route.key}
            role="tab"
            accessibilityLabel={t(`detail.tabs.${name}`)}
            aria-selected={isActive}
            onPress={() => navigation.navigate(name)}
            style={[styles.tab, !isPhone && [styles.wideTab, isActive && styles.active]]}
          >
            <View style={isPhone && [styles.icon, isActive && styles.active]}>
              <Icon name={TAB_ICONS[name]} tone={isActive ? 'accent' : 'muted'} />
            </View>
            <Text variant={isPhone ? 'badge' : 'strong'} tone={isActive ? 'primary' : 'muted'}>
              {t(`detail.tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export function ProjectTabs({
  project,
  initialTab,
}: {
  project: Project;
  initialTab?: ProjectTabName;
}) {
  return (
    <Tabs.Navigator
      initialRouteName={initialTab && initialTab in TAB_ICONS ? initialTab : 'solar'}
      backBehavior="none"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="solar">{() => <SolarTab project={project} />}</Tabs.Screen>
      <Tabs.Screen name="operations">{() => <OperationsTab project={project} />}</Tabs.Screen>
      <Tabs.Screen name="payments">{() => <PaymentsTab project={project} />}</Tabs.Screen>
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.borderSubtle,
    backgroundColor: colors.panel,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  wideTab: { maxWidth: 220, flexDirection: 'row', gap: spacing.sm, borderRadius: radii.pill },
  icon: { paddingHorizontal: spacing.xl, paddingVertical: spacing.xs, borderRadius: radii.pill },
  active: { backgroundColor: colors.elevated },
});
