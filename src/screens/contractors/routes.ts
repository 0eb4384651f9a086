import type { RouteTable } from '@/navigation/types';

export type ContractorsParamList = {
  Contractors: undefined;
};

export const contractorsRoutes: RouteTable<ContractorsParamList> = {};
