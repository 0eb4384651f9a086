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
    path: 'obligated-parties',
    section: 'Settings',
  },
  ObligatedPartyForm: {
    component: ObligatedPartyFormScreen,
    path: 'obligated-party/:obligatedPartyId?',
    section: 'Settings',
  },
};
