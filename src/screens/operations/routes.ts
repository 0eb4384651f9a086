import type { RouteTable } from '@/navigation/types';

import { OperationEditorScreen } from './OperationEditorScreen';

export type OperationsParamList = {
  OperationEditor: { projectId: string; operationId?: string };
};

export const operationsRoutes: RouteTable<OperationsParamList> = {
  OperationEditor: {
    component: OperationEditorScreen,
    path: 'projects/:projectId/operation/:operationId?',
    section: 'Projects',
  },
};
