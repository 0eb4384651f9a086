import type { RouteTable } from '@/navigation/types';

import { AddBatchOperationsScreen } from './AddBatchOperationsScreen';
import { BatchDetailScreen } from './BatchDetailScreen';
import { BatchesScreen } from './BatchesScreen';
import { NewBatchScreen } from './NewBatchScreen';

export type BatchesParamList = {
  Batches: undefined;
  NewBatch: undefined;
  BatchDetail: { batchId: string };
  AddBatchOperations: { batchId: string };
};

export const batchesRoutes: RouteTable<BatchesParamList> = {
  Batches: { component: BatchesScreen, path: 'batches', section: 'Batches' },
  NewBatch: { component: NewBatchScreen, path: 'batches/new', section: 'Batches' },
  BatchDetail: { component: BatchDetailScreen, path: 'batches/:batchId', section: 'Batches' },
  AddBatchOperations: {
    component: AddBatchOperationsScreen,
    path: 'batches/:batchId/add',
    section: 'Batches',
  },
};
