import { createContext, useContext } from 'react';

import type { ApiClient } from '@/api/ApiClient';

import type { PlatformServices } from './types';

/** Everything that an entry point hands to `<App>`. */
export interface Services extends PlatformServices {
  apiClient: ApiClient;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}
