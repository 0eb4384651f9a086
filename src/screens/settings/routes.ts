import type { RouteTable } from '@/navigation/types';

import { SettingsScreen } from './SettingsScreen';

export type SettingsParamList = {
  Settings: undefined;
};

export const settingsRoutes: RouteTable<SettingsParamList> = {
  Settings: { component: SettingsScreen, path: 'settings', section: 'Settings' },
};
