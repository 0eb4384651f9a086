import type { Batch } from '@/api/generated/schema';
import { createCloseRequest } from '@/domain/batch/closeChecks';

import type { DevAccount } from './DevAccount';

/** Closes a batch as it is, acknowledging its warnings. */
export async function closeBatch(account: DevAccount, batchId: string): Promise<Batch> {
  const batch = await account.getRecord('batch', batchId);
  const operations = await account.listRecords('operation');
  const members = operations.filter((operation) => operation.batchId === batchId);
  return account.requestJson(
    'POST',
    `/batches/${batchId}/close`,
    createCloseRequest(batch, members),
  );
}
