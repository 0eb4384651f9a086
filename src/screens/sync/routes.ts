import type { RouteTable } from '@/navigation/types';

import { SyncScreen } from './SyncScreen';

export type SyncParamList = {
  Sync: undefined;
};

export const syncRoutes: RouteTable<SyncParamList> = {
  Sync: { component: SyncScreen, path: 'sync', section: 'Settings' },
};
