import type { EntityName, PullPage } from '@/api/generated/schema';
import { ENTITY_NAMES } from '@/api/records';
import type { PullQuery } from '@/api/services/syncService';

/** What the user needs to start working. A download fetches these before the other entities. */
const ESSENTIAL_ENTITIES: EntityName[] = [
  'organisation',
  'member',
  'invitation',
  'obligatedParty',
  'contractor',
  'sheet',
  'referenceOverride',
  'project',
];
const REMAINING_ENTITIES = ENTITY_NAMES.filter((entity) => !ESSENTIAL_ENTITIES.includes(entity));

/** How far the cache has followed the server. */
export interface Cursor {
  /** A download has two stages. After them, pulls cover every entity. */
  stage: 'essential' | 'remaining' | 'incremental';
  epoch: string | null;
  /** The version that the current stage has reached. */
  version: number;
  /** The version at which the essential stage ended. Incremental pulls start from it. */
  essentialVersion: number;
  /** Stays true when a new epoch restarts the download, as the old records remain on screen. */
  hasEssentials: boolean;
  /** The records received in the current stage, and their expected total once it is known. */
  receivedCount: number;
  totalCount: number | null;
}

export const INITIAL_CURSOR: Cursor = {
  stage: 'essential',
  epoch: null,
  version: 0,
  essentialVersion: 0,
  hasEssentials: false,
  receivedCount: 0,
  totalCount: null,
};

const STAGE_ENTITIES = {
  essential: ESSENTIAL_ENTITIES,
  remaining: REMAINING_ENTITIES,
  incremental: undefined,
};

export function createPullQuery({ stage, epoch, version }: Cursor, limit: number): PullQuery {
  return {
    epoch: epoch ?? undefined,
    since: version > 0 ? version : undefined,
    entities: STAGE_ENTITIES[stage],
    limit,
  };
}

export function advanceCursor(cursor: Cursor, page: PullPage, recordCount: number): Cursor {
  const { epoch, version, hasMore, remainingCount } = page;
  if (cursor.stage === 'incremental') return { ...cursor, version };
  if (hasMore) {
    const receivedCount = cursor.receivedCount + recordCount;
    const totalCount =
      remainingCount === undefined ? cursor.totalCount : receivedCount + remainingCount;
    return { ...cursor, epoch, version, receivedCount, totalCount };
  }
  const nextStage = { ...INITIAL_CURSOR, epoch, hasEssentials: true };
  return cursor.stage === 'essential'
    ? { ...nextStage, stage: 'remaining', essentialVersion: version }
    : { ...nextStage, stage: 'incremental', version: cursor.essentialVersion };
}

/** The version up to which the cache has the changes of every entity. */
export function getCompleteVersion({ stage, version, essentialVersion }: Cursor): number {
  return stage === 'incremental' ? version : Math.min(version, essentialVersion);
}
