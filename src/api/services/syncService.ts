import { ApiError } from '../ApiError';
import type {
  AuditEntry,
  operations,
  PullPage,
  PushRequest,
  PushResponse,
  ReferenceData,
} from '../generated/schema';
import type { HttpClient } from '../http/createHttpClient';
import { openChangeSocket, type ChangeListener } from '../http/openChangeSocket';

export type PullQuery = NonNullable<operations['pullChanges']['parameters']['query']>;
export type AuditQuery = NonNullable<operations['listAuditEntries']['parameters']['query']>;

export interface AuditPage {
  entries: AuditEntry[];
  hasMore: boolean;
}

export interface TaggedReferenceData {
  etag: string | null;
  data: ReferenceData;
}

export interface SyncService {
  pullChanges(query: PullQuery): Promise<PullPage>;
  pushMutations(request: PushRequest): Promise<PushResponse>;
  /** Returns those of `mutationIds` for which the server has a stored result. */
  listKnownMutationIds(mutationIds: string[]): Promise<string[]>;
  listAuditEntries(query: AuditQuery): Promise<AuditPage>;
  /** Resolves to null when the server's data still has `etag`. */
  getReferenceData(etag: string | null): Promise<TaggedReferenceData | null>;
  /** Returns a function that closes the connection. */
  watchChanges(listener: ChangeListener): () => void;
}

const NOT_MODIFIED = 304;
/** One edit to a sheet can make the server re-evaluate every open operation. */
const PUSH_TIMEOUT_MS = 60_000;

/** A captive portal answers 200 with its own page, which must not reach the cache. */
function requireJsonObject<Body>({ data }: { data: Body }): Body {
  if (typeof data === 'object' && data !== null) return data;
  throw new ApiError({ code: 'network_unreachable', message: 'The response is not a JSON object' });
}

export function createSyncService(http: HttpClient): SyncService {
  const { authenticated } = http;
  return {
    pullChanges: (params) =>
      authenticated.get<PullPage>('/sync', { params }).then(requireJsonObject),

    pushMutations: (request) =>
      authenticated
        .post<PushResponse>('/sync', request, { timeout: PUSH_TIMEOUT_MS })
        .then(requireJsonObject),

    async listKnownMutationIds(mutationIds) {
      const response = await authenticated.post<{ knownIds: string[] }>('/sync/receipts', {
        mutationIds,
      });
      return requireJsonObject(response).knownIds;
    },

    listAuditEntries: (params) =>
      authenticated.get<AuditPage>('/audit-entries', { params }).then(requireJsonObject),

    async getReferenceData(etag) {
      const response = await authenticated.get<ReferenceData>('/reference-data', {
        headers: etag === null ? {} : { 'If-None-Match': etag },
        validateStatus: (status) => status === 200 || status === NOT_MODIFIED,
      });
      if (response.status === NOT_MODIFIED) return null;
      const newEtag = response.headers.etag as string | undefined;
      return { etag: newEtag ?? null, data: requireJsonObject(response) };
    },

    watchChanges: (listener) => openChangeSocket(http, listener),
  };
}
