import type { RouteTable } from '@/navigation/types';

export type SettingsParamList = {
  Settings: undefined;
};

export const settingsRoutes: RouteTable<SettingsParamList> = {};
