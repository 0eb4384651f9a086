import type { RouteTable } from '@/navigation/types';

import { ProposalScreen } from './ProposalScreen';

export type ProposalParamList = {
  /** Without `proposalId`, the newest version is shown. */
  Proposal: { projectId: string; proposalId?: string };
};

export const proposalRoutes: RouteTable<ProposalParamList> = {
  Proposal: {
    component: ProposalScreen,
    path: 'projects/:projectId/proposal',
    section: 'Projects',
  },
};
