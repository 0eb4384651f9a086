import { createHash } from 'node:crypto';

import { ApiError } from '@/api/ApiError';
import type { Mutation, MutationResult, PullPage, PushRequest } from '@/api/generated/schema';
import type { AuditPage, AuditQuery, PullQuery, SyncService } from '@/api/services/syncService';
import type { Account } from '@/sync/types';

import type { InMemoryServer } from './InMemoryServer';

const DEFAULT_PAGE_SIZE = 1000;

function pullChanges({ database }: InMemoryServer, query: PullQuery): PullPage {
  const { epoch, state } = database;
  const { entities, limit = DEFAULT_PAGE_SIZE } = query;
  const since = query.epoch && query.epoch !== epoch ? 0 : (query.since ?? 0);
  const changes = [...state.recordVersions.values()].filter(
    ({ entity, version }) => version > since && (!entities || entities.includes(entity)),
  );
  const pageChanges = changes.slice(0, limit);
  const hasMore = changes.length > limit;

  const records: Record<string, object[]> = {};
  for (const { entity, record } of pageChanges) if (record) (records[entity] ??= []).push(record);
  return {
    epoch,
    version: hasMore ? (pageChanges.at(-1)?.version ?? since) : state.version,
    hasMore,
    remainingCount: hasMore && since === 0 ? changes.length - limit : undefined,
    records,
    tombstones: pageChanges
      .filter(({ record }) => !record)
      .map(({ entity, id }) => ({ entity, id })),
  };
}

function getMutationResult(
  server: InMemoryServer,
  account: Account,
  { deviceId, sentAt }: PushRequest,
  mutation: Mutation,
): MutationResult {
  const now = server.getNow().getTime();
  const time = Math.min(now, Date.parse(mutation.editedAt) + now - Date.parse(sentAt));
  try {
    const names = server.applyMutation(mutation, account, { time, deviceId });
    return { id: mutation.id, status: 200, supersededFields: names.length > 0 ? names : undefined };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    const { code, message, fieldErrors } = error;
    const result = { id: mutation.id, status: error.status ?? 422 };
    return { ...result, error: { code, message, fieldErrors } } as MutationResult;
  }
}

function pushMutations(server: InMemoryServer, account: Account, request: PushRequest) {
  if (request.orgId !== server.orgId) {
    const message = `The push names the organisation ${request.orgId}`;
    throw new ApiError({ code: 'organisation_mismatch', status: 403, message });
  }
  const { resultsByMutationId } = server.database.state;
  const results = request.mutations.map((mutation) => {
    const result =
      resultsByMutationId.get(mutation.id) ?? getMutationResult(server, account, request, mutation);
    resultsByMutationId.set(mutation.id, result);
    return result;
  });
  return { epoch: server.database.epoch, version: server.database.state.version, results };
}

function listAuditEntries({ database }: InMemoryServer, query: AuditQuery): AuditPage {
  const { after, before = Infinity, projectId, batchId, limit = DEFAULT_PAGE_SIZE } = query;
  const entries = database.state.auditEntries
    .filter(({ sequence }) => sequence > (after ?? 0) && sequence < before)
    .filter((entry) => !projectId || entry.projectId === projectId)
    .filter((entry) => !batchId || entry.batchId === batchId);
  if (after === undefined) entries.reverse();
  return { entries: entries.slice(0, limit), hasMore: entries.length > limit };
}

function getReferenceData({ referenceData }: InMemoryServer, knownEtag: string | null) {
  const etag = createHash('sha256').update(JSON.stringify(referenceData)).digest('hex');
  return etag === knownEtag ? null : { etag, data: referenceData };
}

export function createSyncInMemoryService(
  server: InMemoryServer,
  authenticate: () => Promise<Account>,
): SyncService {
  /** The response goes through JSON, so the caller shares no object with the server. */
  async function handleRequest<Response>(handle: (account: Account) => Response) {
    if (server.requestError) throw server.requestError;
    return JSON.parse(JSON.stringify(handle(await authenticate()))) as Response;
  }
  return {
    pullChanges: (query) => handleRequest(() => pullChanges(server, query)),
    pushMutations: (request) => handleRequest((account) => pushMutations(server, account, request)),
    listKnownMutationIds: (ids) =>
      handleRequest(() => ids.filter((id) => server.database.state.resultsByMutationId.has(id))),
    listAuditEntries: (query) => handleRequest(() => listAuditEntries(server, query)),
    getReferenceData: (etag) => handleRequest(() => getReferenceData(server, etag)),
    watchChanges(listener) {
      listener.onSyncRequired();
      return server.database.commits.subscribe(() => listener.onSyncRequired());
    },
  };
}
