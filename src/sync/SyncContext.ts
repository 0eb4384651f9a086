import { createContext, useContext } from 'react';

import type { SyncEngine } from './engine/SyncEngine';

export const SyncContext = createContext<SyncEngine | null>(null);

export function useSyncEngine(): SyncEngine {
  const engine = useContext(SyncContext);
  if (!engine) throw new Error('useSyncEngine was called outside SyncProvider');
  return engine;
}
