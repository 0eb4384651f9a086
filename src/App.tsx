import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { InterfaceProvider } from '@/components/InterfaceProvider';
import { RootNavigator } from '@/navigation/RootNavigator';
import { ServicesContext, type Services } from '@/platform/services';
import { SessionGate } from '@/screens/signIn/SessionGate';
import { SessionProvider } from '@/session';
import { fontAssets } from '@/theme/fontAssets';

export function App({ services }: { services: Services }) {
  // If a font fails to load, the system font stands in.
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  if (!areFontsLoaded && !fontError) return null;

  return (
    <ServicesContext.Provider value={services}>
      <StatusBar style="light" />
      <InterfaceProvider>
        <ErrorBoundary onError={(error) => services.crashReporter.reportError(error)}>
          <SessionProvider>
            <SessionGate>
              <RootNavigator />
            </SessionGate>
          </SessionProvider>
        </ErrorBoundary>
      </InterfaceProvider>
    </ServicesContext.Provider>
  );
}
