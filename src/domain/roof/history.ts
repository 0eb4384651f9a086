import { isDeepEqual } from '@/domain/isDeepEqual';

import { rebaseDraft, type RoofDraft } from './draft';
import type { Roof } from './types';
import { findEditError, type RoofError } from './validation';

const MAX_UNDO_COUNT = 100;

export type RoofEdit = (roof: Roof) => Roof;

export interface RoofHistory {
  past: readonly RoofDraft[];
  present: RoofDraft;
  future: readonly RoofDraft[];
  /** The gesture or typing session that produced `present`. */
  groupId: string | null;
  /** Why the latest edit was refused. */
  error: RoofError | null;
}

export function createHistory(present: RoofDraft): RoofHistory {
  return { past: [], present, future: [], groupId: null, error: null };
}

export function undoEdit({ past, present, future }: RoofHistory): RoofHistory {
  const previous = past.at(-1);
  if (!previous) return { ...createHistory(present), future };
  return { ...createHistory(previous), past: past.slice(0, -1), future: [present, ...future] };
}

export function redoEdit({ past, present, future }: RoofHistory): RoofHistory {
  const [next, ...rest] = future;
  if (!next) return { ...createHistory(present), past };
  return { ...createHistory(next), past: [...past, present], future: rest };
}

/**
 * Applies `edit` as one undo step, unless its result is invalid. An edit with the `groupId` of the
 * previous one replaces it, so each step of a drag applies to the roof as it was before the drag.
 */
export function applyEdit(
  history: RoofHistory,
  storedRoof: Roof,
  edit: RoofEdit,
  groupId: string | null = null,
): RoofHistory {
  const isReplacement = groupId !== null && groupId === history.groupId;
  const start = isReplacement ? { ...undoEdit(history), future: [] } : history;
  const before = rebaseDraft(start.present, storedRoof);
  const roof = edit(before);
  const error = findEditError(before, roof);
  if (error || isDeepEqual(before, roof)) return { ...start, groupId: null, error };
  return {
    ...createHistory({ base: storedRoof, roof }),
    past: [...start.past, start.present].slice(-MAX_UNDO_COUNT),
    groupId,
  };
}
