import type { ReactNode } from 'react';

import { useSyncStatusField } from '@/sync';

import { FirstDownloadScreen } from './FirstDownloadScreen';

interface FirstDownloadGateProps {
  onSignOut(): void;
  children: ReactNode;
}

/** Holds back the screens until the device has the reference data and the projects. */
export function FirstDownloadGate({ onSignOut, children }: FirstDownloadGateProps) {
  const isReady = useSyncStatusField('isReady');
  return isReady ? children : <FirstDownloadScreen onSignOut={onSignOut} />;
}
