import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/platform/services';

import { SyncEngine } from './engine/SyncEngine';
import { createSyncQueryClient } from './hooks/createSyncQueryClient';
import { SyncContext } from './SyncContext';
import type { Account } from './types';

interface SyncProviderProps {
  account: Account;
  children: ReactNode;
}

interface SyncSession {
  engine: SyncEngine;
  queryClient: QueryClient;
}

/** Runs the sync engine of `account` for as long as it is mounted. */
export function SyncProvider({ account, children }: SyncProviderProps) {
  const { apiClient, keyValueStorage, connectivity, crashReporter } = useServices();
  const [session, setSession] = useState<SyncSession | null>(null);

  // A new role or email must not restart the engine, so only the ids are dependencies.
  const startSession = useEffectEvent((): SyncSession => {
    const engine = new SyncEngine({
      account,
      apiClient,
      connectivity,
      storage: keyValueStorage,
      reportError: (error) => crashReporter.reportError(error),
    });
    const newSession = { engine, queryClient: createSyncQueryClient(engine) };
    // The status carries the failure, and the engine retries.
    engine.start().catch(() => undefined);
    setSession(newSession);
    return newSession;
  });

  useEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect -- A stopped engine cannot restart, so each run of the effect creates its own.
    const { engine, queryClient } = startSession();
    engine.setForeground(AppState.currentState !== 'background');
    const subscription = AppState.addEventListener('change', (appState) =>
      engine.setForeground(appState !== 'background'),
    );
    return () => {
      subscription.remove();
      void engine.stop();
      queryClient.clear();
    };
  }, [account.userId, account.orgId]);

  const sessionAccount = session?.engine.account;
  const isCurrent =
    sessionAccount?.userId === account.userId && sessionAccount.orgId === account.orgId;
  if (!session || !isCurrent) return null;
  return (
    <SyncContext.Provider value={session.engine}>
      <QueryClientProvider client={session.queryClient}>{children}</QueryClientProvider>
    </SyncContext.Provider>
  );
}
