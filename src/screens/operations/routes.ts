import type { RouteTable } from '@/navigation/types';

export type OperationsParamList = {
  OperationEditor: { projectId: string; operationId?: string };
};

export const operationsRoutes: RouteTable<OperationsParamList> = {};
