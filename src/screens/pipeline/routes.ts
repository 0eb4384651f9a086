import type { RouteTable } from '@/navigation/types';

import type { ActionKind } from './hooks/useActionItems';
import { PipelineActionsScreen } from './PipelineActionsScreen';
import { PipelineScreen } from './PipelineScreen';

export type PipelineParamList = {
  Pipeline: undefined;
  PipelineActions: { kind: ActionKind };
};

export const pipelineRoutes: RouteTable<PipelineParamList> = {
  Pipeline: { component: PipelineScreen, path: 'pipeline', section: 'Pipeline' },
  PipelineActions: {
    component: PipelineActionsScreen,
    path: 'pipeline/:kind(deadlines|qualifications|balances|grants)',
    section: 'Pipeline',
  },
};
