import type { RouteTable } from '@/navigation/types';

export type ObligatedPartiesParamList = {
  ObligatedParties: undefined;
  ObligatedPartyForm: { obligatedPartyId?: string };
};

export const obligatedPartiesRoutes: RouteTable<ObligatedPartiesParamList> = {};
