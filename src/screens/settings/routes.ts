import type { RouteTable } from '@/navigation/types';

import { AccountScreen } from './AccountScreen';
import { DataCreditsScreen } from './DataCreditsScreen';
import { DefaultsScreen } from './DefaultsScreen';
import { MembersScreen } from './MembersScreen';
import { OrganisationScreen } from './OrganisationScreen';
import { SettingsScreen } from './SettingsScreen';

export type SettingsParamList = {
  Settings: undefined;
  OrganisationSettings: undefined;
  Members: undefined;
  DefaultSettings: undefined;
  AccountSettings: undefined;
  DataCredits: undefined;
};

export const settingsRoutes: RouteTable<SettingsParamList> = {
  Settings: { component: SettingsScreen, path: 'settings', section: 'Settings' },
  OrganisationSettings: {
    component: OrganisationScreen,
    path: 'settings/organisation',
    section: 'Settings',
  },
  Members: { component: MembersScreen, path: 'settings/members', section: 'Settings' },
  DefaultSettings: { component: DefaultsScreen, path: 'settings/defaults', section: 'Settings' },
  AccountSettings: { component: AccountScreen, path: 'settings/account', section: 'Settings' },
  DataCredits: { component: DataCreditsScreen, path: 'settings/credits', section: 'Settings' },
};
