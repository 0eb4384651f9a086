import type { RouteTable } from '@/navigation/types';

export type ProposalParamList = {
  Proposal: { projectId: string; proposalId?: string };
};

export const proposalRoutes: RouteTable<ProposalParamList> = {};
