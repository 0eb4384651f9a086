import { useMemo } from 'react';

import {
  useFailedMutations,
  usePendingMutations,
  type FailedMutation,
  type QueuedMutation,
} from '@/sync';

export type QueueRow = { id: string } & (
  | { type: 'failedHeading' | 'pendingHeading' }
  | { type: 'failed'; failed: FailedMutation }
  | { type: 'pending'; pending: QueuedMutation }
);

/** The refused edits, then the pending ones, each under its heading. */
export function useQueueRows() {
  const failedMutations = useFailedMutations();
  const pendingMutations = usePendingMutations();

  return useMemo(() => {
    const rows: QueueRow[] = [];
    if (failedMutations.length > 0) rows.push({ id: 'failedHeading', type: 'failedHeading' });
    for (const failed of failedMutations) {
      rows.push({ id: failed.mutation.id, type: 'failed', failed });
    }
    if (pendingMutations.length > 0) rows.push({ id: 'pendingHeading', type: 'pendingHeading' });
    for (const pending of pendingMutations) {
      rows.push({ id: pending.mutation.id, type: 'pending', pending });
    }

    // These name the records that are not in the cache. A simulation has its project's id.
    const identitiesById = new Map(
      [...failedMutations, ...pendingMutations]
        .filter(({ mutation }) => mutation.entity !== 'simulation')
        .map(({ mutation, identity }) => [mutation.entityId, identity]),
    );
    return { rows, identitiesById };
  }, [failedMutations, pendingMutations]);
}
