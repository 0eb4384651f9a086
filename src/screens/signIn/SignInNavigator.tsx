import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useBreakpoint } from '@/hooks/useBreakpoint';
import { navigationTheme } from '@/theme/libraryThemes';

import { CodeScreen } from './CodeScreen';
import { EmailScreen } from './EmailScreen';
import type { SignInParamList } from './types';

const Stack = createNativeStackNavigator<SignInParamList>();

export function SignInNavigator() {
  const { isPhone } = useBreakpoint();
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      {/* On a tablet both screens show the same illustration, which should not slide. */}
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isPhone ? 'default' : 'fade' }}
      >
        <Stack.Screen name="Email" component={EmailScreen} />
        <Stack.Screen name="Code" component={CodeScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
