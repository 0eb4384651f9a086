import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';

import { useServices } from '@/platform/services';

import { SessionStore, type SessionState } from './SessionStore';

const SessionContext = createContext<SessionStore | null>(null);

export function SessionProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const [session] = useState(() => new SessionStore(services));
  // For the screens that come before `SyncProvider`, which has its own client.
  const [queryClient] = useState(() => new QueryClient());

  useEffect(() => {
    void session.restore();
    return session.watchServerRefusals();
  }, [session]);

  return (
    <SessionContext.Provider value={session}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </SessionContext.Provider>
  );
}

export function useSession(): SessionStore {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession was called outside SessionProvider');
  return session;
}

export function useSessionState(): SessionState {
  const session = useSession();
  return useSyncExternalStore(session.changes.subscribe, session.getState);
}
