import type { ReactNode } from 'react';

import { useSignOut } from '@/screens/settings/hooks/useSignOut';
import { FirstDownloadGate } from '@/screens/sync/FirstDownloadGate';
import { useSessionState } from '@/session';
import { SyncProvider } from '@/sync';

import { OrganisationSetupScreen } from './OrganisationSetupScreen';
import { PasskeyOfferScreen } from './PasskeyOfferScreen';
import { SignInNavigator } from './SignInNavigator';

/** Renders `children` once a member is signed in and their data is on the device. */
export function SessionGate({ children }: { children: ReactNode }) {
  const state = useSessionState();
  if (state.status === 'loading') return null;
  if (state.status === 'signedOut') return <SignInNavigator />;
  if (state.hasPasskeyOffer) return <PasskeyOfferScreen />;

  const { userId, email, orgId, role } = state.user;
  if (!orgId || !role) return <OrganisationSetupScreen email={email} />;
  return (
    <SyncProvider account={{ userId, email, orgId, role }}>
      <MemberDataGate>{children}</MemberDataGate>
    </SyncProvider>
  );
}

function MemberDataGate({ children }: { children: ReactNode }) {
  const signOut = useSignOut();
  return <FirstDownloadGate onSignOut={signOut}>{children}</FirstDownloadGate>;
}
