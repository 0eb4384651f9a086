import { ApiError, type ApiErrorCode } from '@/api/ApiError';
import type {
  Batch,
  CloseBatchRequest,
  ExportFormat,
  FieldError,
  MutationAction,
} from '@/api/generated/schema';
import type { BatchesService } from '@/api/services/batchesService';
import { createCloseRequest, getCloseObstacle } from '@/domain/batch/closeChecks';
import { getRole, requirePermission } from '@/sync/rules/permissions';
import type { AreaRules, RuleContext } from '@/sync/rules/types';

import { freezeBatch } from './freezeBatch';
import type { Authenticate } from './InMemoryApiClient';
import type { InMemoryServer } from './InMemoryServer';

function createConflict(code: ApiErrorCode, batchId: string): ApiError {
  return new ApiError({ code, status: 409, message: `Batch ${batchId}: ${code}` });
}

function getBatch({ records }: RuleContext, batchId: string): Batch {
  const batch = records.get('batch', batchId);
  if (batch) return batch;
  throw new ApiError({ code: 'not_found', status: 404, message: `No batch has the id ${batchId}` });
}

function getWritableBatch(context: RuleContext, batchId: string): Batch {
  requirePermission(getRole(context.records, context.account), 'batch', 'update');
  return getBatch(context, batchId);
}

function listObstacles({ records, today }: RuleContext, batchId: string): FieldError[] {
  const operations = records.list('operation', { batchId });
  if (operations.length === 0) return [{ field: 'operationIds', code: 'empty_batch', message: '' }];
  return operations.flatMap((operation) => {
    const code = getCloseObstacle(operation, today);
    return code ? { field: `operations.${operation.id}`, code, message: '' } : [];
  });
}

function isConfirmed(actual: CloseBatchRequest, confirmed: CloseBatchRequest): boolean {
  return (
    actual.obligatedPartyId === confirmed.obligatedPartyId &&
    Number(actual.totalCumac) === Number(confirmed.totalCumac) &&
    [...actual.operationIds].sort().join() === [...confirmed.operationIds].sort().join() &&
    actual.acknowledgedWarnings.every((code) => confirmed.acknowledgedWarnings.includes(code))
  );
}

function closeBatch(context: RuleContext, batchId: string, request: CloseBatchRequest): void {
  const batch = getWritableBatch(context, batchId);
  const fieldErrors = batch.closedAt ? [] : listObstacles(context, batchId);
  if (fieldErrors.length > 0) {
    const message = `Batch ${batchId} cannot be closed`;
    throw new ApiError({ code: 'batch_not_closable', status: 422, message, fieldErrors });
  }
  const operations = context.records.list('operation', { batchId });
  if (!isConfirmed(createCloseRequest(batch, operations), request)) {
    throw createConflict('batch_changed', batchId);
  }
  if (!batch.closedAt) freezeBatch(context, batchId);
}

/** Only the Go server renders real files. This content identifies the request for screen tests. */
function createFileContent(batch: Batch, kind: ExportFormat | 'history') {
  return new TextEncoder().encode(`${kind} of ${batch.reference}`);
}

function assignReference(entity: 'batch' | 'operation', prefix: string, digitCount: number) {
  return ({ id, action }: { id: string; action: MutationAction }, { records }: RuleContext) => {
    if (action !== 'create') return;
    const numbers = records
      .list(entity)
      .map(({ reference }) => Number(reference?.slice(prefix.length) ?? 0));
    const digits = String(Math.max(...numbers) + 1).padStart(digitCount, '0');
    records.patch(entity, id, { reference: prefix + digits });
  };
}

export const batchesServerRules: AreaRules = {
  afterWrite: {
    batch: assignReference('batch', 'LOT-', 4),
    operation: assignReference('operation', 'OP-', 6),
  },
};

export function createBatchesInMemoryService(
  server: InMemoryServer,
  authenticate: Authenticate,
): BatchesService {
  async function runAsMember<Result>(action: (context: RuleContext) => Result): Promise<Result> {
    return server.writeRecords(action, await authenticate());
  }

  return {
    async closeBatch(batchId, request) {
      await runAsMember((context) => closeBatch(context, batchId, request));
      return runAsMember((context) => getBatch(context, batchId));
    },
    exportBatch: (batchId, format) =>
      runAsMember((context) => {
        const batch = getWritableBatch(context, batchId);
        if (!batch.closedAt) throw createConflict('batch_not_closed', batchId);
        context.records.patch('batch', batchId, {
          exportedAt: batch.exportedAt ?? context.now,
          xmlFileUri: format === 'xml' ? `/batches/${batchId}/export` : batch.xmlFileUri,
        });
        return createFileContent(batch, format);
      }),
    downloadExport: (batchId, format) =>
      runAsMember((context) => {
        const batch = getBatch(context, batchId);
        if (!batch.exportedAt) throw createConflict('batch_not_exported', batchId);
        return createFileContent(batch, format);
      }),
    downloadHistory: (batchId) =>
      runAsMember((context) => createFileContent(getBatch(context, batchId), 'history')),
  };
}
