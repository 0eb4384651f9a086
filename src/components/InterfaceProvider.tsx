import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { LanguageProvider } from '@/i18n';
import { colors } from '@/theme';
import { paperTheme } from '@/theme/libraryThemes';

import { ConfirmProvider } from './overlays/Confirm';
import { ToastHost } from './overlays/Toast';

/** Everything that the shared components need above them, apart from the services. */
export function InterfaceProvider({ children }: { children: ReactNode }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <LanguageProvider>
            <PaperProvider theme={paperTheme}>
              <ConfirmProvider>{children}</ConfirmProvider>
              <ToastHost />
            </PaperProvider>
          </LanguageProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.page },
});
