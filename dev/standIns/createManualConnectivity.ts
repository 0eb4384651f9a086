import type { Connectivity } from '@/platform/types';

export interface ManualConnectivity extends Connectivity {
  setOnline(isOnline: boolean): void;
}

export function createManualConnectivity(isInitiallyOnline = true): ManualConnectivity {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isCurrentlyOnline = isInitiallyOnline;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isCurrentlyOnline);
      return () => listeners.delete(listener);
    },
    setOnline(isOnline) {
      isCurrentlyOnline = isOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}
