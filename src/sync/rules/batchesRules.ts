import { ApiError, type ApiErrorCode } from '@/api/ApiError';
import type { OperationSummary } from '@/api/records';
import { canFileOperation, listUnacknowledgedWarnings } from '@/domain/batch/filing';
import { canJoinBatch, MAX_BATCH_OPERATION_COUNT } from '@/domain/batch/membership';
import { isDeepEqual } from '@/domain/isDeepEqual';

import { refreshBatches } from './refreshBatches';
import type { AreaRules, RecordWrite, RuleContext } from './types';

const FIELDS_EDITABLE_AFTER_CLOSURE = {
  operation: ['isRejected', 'rejectionReason'],
  batch: ['validatedAt', 'registryReference'],
};

function createConflict(code: ApiErrorCode, message: string): ApiError {
  return new ApiError({ code, status: 409, message });
}

function createClosedError(batchId: string | null): ApiError {
  return new ApiError({ code: 'batch_closed', status: 403, message: `Batch ${batchId} is closed` });
}

function isInClosedBatch({ batchId }: OperationSummary, { records }: RuleContext): boolean {
  return batchId !== null && Boolean(records.get('batch', batchId)?.closedAt);
}

/** Whether `write` deletes the record or changes a field that closure freezes. */
function changesFrozenData<E extends 'operation' | 'batch'>(entity: E, write: RecordWrite<E>) {
  const before: Record<string, unknown> = { ...write.before };
  const isFrozenFieldChanged = Object.entries(write.fields).some(
    ([field, value]) =>
      !FIELDS_EDITABLE_AFTER_CLOSURE[entity].includes(field) && !isDeepEqual(before[field], value),
  );
  return write.action === 'delete' || isFrozenFieldChanged;
}

function checkOperationWrite(write: RecordWrite<'operation'>, context: RuleContext): void {
  const { id, before, after, fields } = write;
  if (before && isInClosedBatch(before, context) && changesFrozenData('operation', write)) {
    throw createClosedError(before.batchId);
  }
  if (!before || !after || after.obligatedPartyId === before.obligatedPartyId) return;

  const batch = after.batchId === null ? undefined : context.records.get('batch', after.batchId);
  if (batch && after.obligatedPartyId && after.obligatedPartyId !== batch.obligatedPartyId) {
    throw createConflict('party_mismatch', `Operation ${id} is in a batch of another party`);
  }
  if (after.filedAt !== null && !('filedAt' in fields)) {
    throw createConflict('operation_filed', `Operation ${id} is filed, so its party cannot change`);
  }
}

function checkBatchWrite(write: RecordWrite<'batch'>): void {
  const { id, before, fields } = write;
  if (before?.closedAt && changesFrozenData('batch', write)) throw createClosedError(id);
  if ((fields.validatedAt ?? fields.registryReference) && !before?.exportedAt) {
    throw createConflict('batch_not_exported', `Batch ${id} must be exported before validation`);
  }
}

function checkSettlementWrite(
  { id, before, after }: RecordWrite<'settlement'>,
  { records }: RuleContext,
): void {
  if (after && !records.get('batch', after.batchId)?.closedAt) {
    throw createConflict('batch_not_closed', `Batch ${after.batchId} is still open`);
  }
  if (before?.voidReason && before.voidReason !== after?.voidReason) {
    throw createConflict('settlement_voided', `Settlement ${id} is already void`);
  }
}

function checkPartyWrite({ id, action }: RecordWrite<'obligatedParty'>, { records }: RuleContext) {
  if (action !== 'delete') return;
  const filter = { obligatedPartyId: id };
  if (records.list('batch', filter).length + records.list('operation', filter).length > 0) {
    throw createConflict('record_in_use', `Obligated party ${id} has batches or operations`);
  }
}

function checkProjectWrite({ id, action }: RecordWrite<'project'>, context: RuleContext): void {
  if (action !== 'delete') return;
  const lockedOperation = context.records
    .list('operation', { projectId: id })
    .find((operation) => isInClosedBatch(operation, context));
  if (lockedOperation) throw createClosedError(lockedOperation.batchId);
}

function applyMembership({ id, after, fields }: RecordWrite<'batch'>, { records }: RuleContext) {
  const removedIds = new Set(fields.removeOperationIds);
  const members = records.list('operation', { batchId: id });
  for (const member of members) {
    if (!after || removedIds.has(member.id)) {
      records.patch('operation', member.id, { batchId: null });
    }
  }
  if (!after || !fields.addOperationIds) return;

  for (const operationId of fields.addOperationIds) {
    const operation = records.get('operation', operationId);
    if (operation?.batchId === id) continue;
    if (!operation || !canJoinBatch(operation, after.obligatedPartyId)) {
      throw createConflict('operation_not_batchable', `Operation ${operationId} cannot join ${id}`);
    }
    records.patch('operation', operationId, { batchId: id });
  }
  if (records.list('operation', { batchId: id }).length > MAX_BATCH_OPERATION_COUNT) {
    const message = `Batch ${id} would exceed ${MAX_BATCH_OPERATION_COUNT} operations`;
    throw new ApiError({ code: 'limit_exceeded', status: 422, message });
  }
}

function releaseRejectedOperation({ id, after }: RecordWrite<'operation'>, context: RuleContext) {
  if (after?.isRejected && !isInClosedBatch(after, context)) {
    context.records.patch('operation', id, { batchId: null });
  }
}

function stampVoiding({ id, after }: RecordWrite<'settlement'>, { records, now }: RuleContext) {
  if (after?.voidReason && after.voidedAt === null) {
    records.patch('settlement', id, { voidedAt: now });
  }
}

/** Runs after evaluation, since the mutation that files an operation can also make it eligible. */
function checkFilings({ records }: RuleContext): void {
  for (const { id, before, after } of records.listChanges('operation')) {
    if (!after?.filedAt || after.filedAt === before?.filedAt) continue;
    const hasUnacknowledgedWarning = listUnacknowledgedWarnings(after).length > 0;
    if (!canFileOperation(after) || after.obligatedPartyId === null || hasUnacknowledgedWarning) {
      throw createConflict('operation_not_fileable', `Operation ${id} cannot be filed`);
    }
  }
}

export const batchesRules: AreaRules = {
  beforeWrite: {
    batch: checkBatchWrite,
    obligatedParty: checkPartyWrite,
    operation: checkOperationWrite,
    project: checkProjectWrite,
    settlement: checkSettlementWrite,
  },
  afterWrite: {
    batch: applyMembership,
    operation: releaseRejectedOperation,
    settlement: stampVoiding,
  },
  afterMutation(context) {
    checkFilings(context);
    refreshBatches(context.records);
  },
};
