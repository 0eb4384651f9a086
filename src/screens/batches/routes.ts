import type { RouteTable } from '@/navigation/types';

export type BatchesParamList = {
  Batches: undefined;
  NewBatch: undefined;
  BatchDetail: { batchId: string };
  AddBatchOperations: { batchId: string };
};

export const batchesRoutes: RouteTable<BatchesParamList> = {};
