import { NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { InterfaceProvider } from '@/components/InterfaceProvider';
import { ServicesContext } from '@/platform/services';
import { SyncProvider, useSyncStatusField } from '@/sync';

import type { SignedInOptions } from './createSignedInServices';
import { renderSignedIn } from './renderSignedIn';

function WhenReady({ children }: { children: ReactNode }) {
  return useSyncStatusField('isReady') ? children : null;
}

/** Renders one component under the app's providers, without its screens. */
export function renderWithSync(element: ReactNode, options: SignedInOptions = {}) {
  return renderSignedIn(
    (services, account) => (
      <ServicesContext.Provider value={services}>
        <InterfaceProvider>
          <SyncProvider account={account}>
            <NavigationContainer>
              <WhenReady>{element}</WhenReady>
            </NavigationContainer>
          </SyncProvider>
        </InterfaceProvider>
      </ServicesContext.Provider>
    ),
    options,
  );
}
