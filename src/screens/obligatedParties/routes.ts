import type { RouteTable } from '@/navigation/types';

import { ObligatedPartiesScreen } from './ObligatedPartiesScreen';
import { ObligatedPartyFormScreen } from './ObligatedPartyFormScreen';

export type ObligatedPartiesParamList = {
  ObligatedParties: undefined;
  ObligatedPartyForm: { obligatedPartyId?: string };
};

export const obligatedPartiesRoutes: RouteTable<ObligatedPartiesParamList> = {
  ObligatedParties: {
    component: ObligatedPartiesScreen,
    path: 'settings/obligated-parties',
    section: 'Settings',
  },
  ObligatedPartyForm: {
    component: ObligatedPartyFormScreen,
    path: 'settings/obligated-party/:obligatedPartyId?',
    section: 'Settings',
  },
};
