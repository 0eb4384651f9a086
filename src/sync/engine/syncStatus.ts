import type { ApiError } from '@/api/ApiError';

import type { Cursor } from '../cache/cursor';
import type { QueueState } from '../queue/types';

type SyncState = 'up_to_date' | 'syncing' | 'offline' | 'needs_attention';

export interface DownloadProgress {
  stage: 'essential' | 'remaining';
  receivedCount: number;
  /** Null until the first page has arrived. */
  totalCount: number | null;
}

export interface SyncStatus {
  /** `offline` also covers a device that is online but cannot reach the server. */
  state: SyncState;
  isOnline: boolean;
  /** The stored cache and queue have been read. */
  isLoaded: boolean;
  /** The reference data, the organisation and its projects are available. */
  isReady: boolean;
  /** Some records have yet to arrive, so an empty list does not mean that there are none. */
  isDownloading: boolean;
  downloadProgress: DownloadProgress | null;
  pendingCount: number;
  failedCount: number;
  lastSyncedAt: string | null;
  lastError: ApiError | null;
}

interface SyncStatusInputs extends Pick<
  SyncStatus,
  'isOnline' | 'isLoaded' | 'lastSyncedAt' | 'lastError'
> {
  cursor: Cursor;
  queue: QueueState;
  hasReferenceData: boolean;
  /** No synchronisation has ended since the start, or since the connection came back. */
  isCatchingUp: boolean;
}

function getSyncState(inputs: SyncStatusInputs): SyncState {
  const { queue, lastError, cursor } = inputs;
  if (queue.failed.length > 0 || (lastError && !lastError.isTransient)) return 'needs_attention';
  if (!inputs.isOnline || (lastError && !inputs.isCatchingUp)) return 'offline';
  const isBusy = inputs.isCatchingUp || queue.pending.length > 0 || cursor.stage !== 'incremental';
  return isBusy ? 'syncing' : 'up_to_date';
}

export function createSyncStatus(inputs: SyncStatusInputs): SyncStatus {
  const { isOnline, isLoaded, lastSyncedAt, lastError, cursor, queue } = inputs;
  const { stage, receivedCount, totalCount } = cursor;
  return {
    state: getSyncState(inputs),
    isOnline,
    isLoaded,
    isReady: isLoaded && cursor.hasEssentials && inputs.hasReferenceData,
    isDownloading: stage !== 'incremental',
    downloadProgress: stage === 'incremental' ? null : { stage, receivedCount, totalCount },
    pendingCount: queue.pending.length,
    failedCount: queue.failed.length,
    lastSyncedAt,
    lastError,
  };
}
