import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import { HasRailContext } from '@/hooks/useBreakpoint';

import { routes } from './routes';
import { isSectionName } from './sections';
import type { RouteName, StackParamList } from './types';

const Stack = createNativeStackNavigator<StackParamList>();

export function ScreenStack() {
  return (
    <Stack.Navigator initialRouteName="Projects" screenOptions={{ headerShown: false }}>
      {Object.entries(routes).map(([name, { component, isFullWindow }]) => (
        <Stack.Screen
          key={name}
          name={name as RouteName}
          component={component as ComponentType}
          options={{
            animation: isSectionName(name) ? 'none' : 'default',
            // On a section's first screen, the edge swipe opens the drawer.
            gestureEnabled: !isFullWindow && !isSectionName(name),
          }}
          layout={({ children }) => (
            <HasRailContext.Provider value={!isFullWindow}>{children}</HasRailContext.Provider>
          )}
        />
      ))}
    </Stack.Navigator>
  );
}
