import type { RouteTable } from '@/navigation/types';

export type SyncParamList = {
  Sync: undefined;
};

export const syncRoutes: RouteTable<SyncParamList> = {};
