import type { RouteTable } from '@/navigation/types';

import { ContractorsScreen } from './ContractorsScreen';

export type ContractorsParamList = {
  Contractors: undefined;
};

export const contractorsRoutes: RouteTable<ContractorsParamList> = {
  Contractors: { component: ContractorsScreen, path: 'settings/contractors', section: 'Settings' },
};
