import { createDrawerNavigator } from '@react-navigation/drawer';
import {
  CommonActions,
  DrawerActions,
  NavigationContainer,
  useNavigationContainerRef,
  type NavigationState,
  type PartialState,
} from '@react-navigation/native';
import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useServices } from '@/platform/services';
import { colors, railWidths } from '@/theme';
import { navigationTheme } from '@/theme/libraryThemes';

import { linking, type DrawerParamList } from './linking';
import { Rail } from './Rail';
import { routes } from './routes';
import { ScreenStack } from './ScreenStack';
import { isSectionName, type SectionName } from './sections';
import type { RouteName } from './types';

const Drawer = createDrawerNavigator<DrawerParamList>();

export function RootNavigator() {
  const { crashReporter } = useServices();
  const { isPhone, isRailCompact } = useBreakpoint();
  const insets = useSafeAreaInsets();
  const navigation = useNavigationContainerRef<DrawerParamList>();
  const [routeNames, setRouteNames] = useState<RouteName[]>([]);

  // Projects is always the first route of the stack, so the second one tells the section.
  const activeSection = routes[routeNames[1] ?? 'Projects']?.section ?? 'Projects';
  const currentName = routeNames.at(-1) ?? 'Projects';
  const isRailVisible = !isPhone && !routes[currentName]?.isFullWindow;
  const railWidth = isRailCompact ? railWidths.compact : railWidths.expanded;

  function getStackState() {
    return navigation.getRootState()?.routes[0]?.state as NavigationState | undefined;
  }

  function trackRoutes() {
    const names = getStackState()?.routes.map((route) => route.name as RouteName) ?? [];
    const name = names.at(-1);
    if (name && name !== routeNames.at(-1)) crashReporter.recordNavigation(name);
    setRouteNames(names);
  }

  /** Keeps Projects underneath, with its search and scroll position, for Android's back button. */
  function openSection(section: SectionName) {
    const stack = getStackState();
    const [projects, secondRoute] = stack?.routes.map(({ key, name }) => ({ key, name })) ?? [];
    if (!stack || !projects) return;
    const sectionRoute = secondRoute?.name === section ? secondRoute : { name: section };
    const nextRoutes: PartialState<NavigationState>['routes'] =
      section === 'Projects' ? [projects] : [projects, sectionRoute];
    navigation.dispatch(DrawerActions.closeDrawer());
    navigation.dispatch({
      ...CommonActions.reset({ index: nextRoutes.length - 1, routes: nextRoutes }),
      target: stack.key,
    });
  }

  function openSync() {
    navigation.dispatch(DrawerActions.closeDrawer());
    navigation.dispatch(CommonActions.navigate('Sync'));
  }

  return (
    <NavigationContainer
      ref={navigation}
      theme={navigationTheme}
      linking={linking}
      documentTitle={{ enabled: false }}
      onReady={trackRoutes}
      onStateChange={trackRoutes}
    >
      <Drawer.Navigator
        drawerContent={() => (
          <Rail activeSection={activeSection} onOpenSection={openSection} onOpenSync={openSync} />
        )}
        screenOptions={{
          headerShown: false,
          drawerType: isRailVisible ? 'permanent' : 'front',
          swipeEnabled: isSectionName(currentName),
          overlayColor: colors.scrim,
          drawerStyle: { width: (isPhone ? railWidths.drawer : railWidth) + insets.left },
        }}
      >
        <Drawer.Screen name="Stack" component={ScreenStack} />
      </Drawer.Navigator>
    </NavigationContainer>
  );
}
