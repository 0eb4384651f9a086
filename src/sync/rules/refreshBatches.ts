import { getOperationStatus } from '@/domain/batch/status';
import { deriveBatchFields } from '@/domain/batch/totals';

import type { RecordDraft } from '../store/RecordDraft';

const FIELDS_IN_TOTALS = ['batchId', 'finalCumac', 'certificateClass', 'isRejected'] as const;

function listAffectedBatchIds(records: RecordDraft): Set<string> {
  const batchIds = new Set(records.listChanges('batch').map(({ id }) => id));
  for (const { before, after } of records.listChanges('operation')) {
    if (FIELDS_IN_TOTALS.every((field) => before?.[field] === after?.[field])) continue;
    if (before?.batchId) batchIds.add(before.batchId);
    if (after?.batchId) batchIds.add(after.batchId);
  }
  for (const { after } of records.listChanges('settlement')) {
    if (after) batchIds.add(after.batchId);
  }
  for (const { id } of records.listChanges('obligatedParty')) {
    const openBatches = records.list('batch', { obligatedPartyId: id, status: 'open' });
    for (const batch of openBatches) batchIds.add(batch.id);
  }
  return batchIds;
}

function refreshOperationStatus(records: RecordDraft, operationId: string): void {
  const operation = records.get('operation', operationId);
  if (!operation) return;
  const batch = operation.batchId === null ? undefined : records.get('batch', operation.batchId);
  const status = getOperationStatus(operation, batch?.status ?? null);
  records.patch('operation', operationId, { status });
}

function refreshBatch(records: RecordDraft, batchId: string): void {
  const batch = records.get('batch', batchId);
  const party = batch && records.get('obligatedParty', batch.obligatedPartyId);
  if (!batch || !party) return;

  const operations = records.list('operation', { batchId });
  const settlements = records.list('settlement', { batchId });
  const fields = deriveBatchFields(batch, { operations, settlements, partyPrices: party });
  records.patch('batch', batchId, fields);
  if (fields.status === batch.status) return;
  for (const { id } of operations) refreshOperationStatus(records, id);
}

/** Recomputes the totals and statuses that the writes in `records` affect. */
export function refreshBatches(records: RecordDraft): void {
  for (const batchId of listAffectedBatchIds(records)) refreshBatch(records, batchId);
  for (const { id } of records.listChanges('operation')) refreshOperationStatus(records, id);
}
