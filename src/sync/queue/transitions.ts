import { isTransientStatus } from '@/api/ApiError';
import type { Mutation, MutationResult } from '@/api/generated/schema';

import { listDependents } from './dependencies';
import type {
  AcknowledgedMutation,
  FailedMutation,
  MutationFailure,
  QueuedMutation,
  QueueState,
} from './types';

const ACKNOWLEDGED_RETENTION_MS = 24 * 60 * 60 * 1000;

function createFailed(
  { mutation, identity, previousFields }: QueuedMutation,
  { code, fieldErrors = [] }: Pick<MutationFailure, 'code'> & Partial<MutationFailure>,
): FailedMutation {
  return { mutation, identity, previousFields, failure: { code, fieldErrors } };
}

/** The mutations whose effects the cache does not hold yet, in the order of submission. */
export function listUnconfirmedMutations({ acknowledged, pending }: QueueState): Mutation[] {
  const notPulled = acknowledged.filter(({ isPulled }) => !isPulled);
  return [...notPulled, ...pending].map(({ mutation }) => mutation);
}

/** Moves refused mutations, and the unsent ones that depend on them, to the failed list. */
export function failMutations(
  state: QueueState,
  failuresById: ReadonlyMap<string, MutationFailure>,
): QueueState {
  const pending: QueuedMutation[] = [];
  const newlyFailed: FailedMutation[] = [];
  for (const queued of state.pending) {
    const failure = failuresById.get(queued.mutation.id);
    const isDependent = listDependents(newlyFailed, [queued]).length > 0;
    if (isDependent) newlyFailed.push(createFailed(queued, { code: 'dependency_failed' }));
    else if (failure) newlyFailed.push(createFailed(queued, failure));
    else pending.push(queued);
  }
  return { ...state, pending, failed: [...state.failed, ...newlyFailed] };
}

/** A mutation without a result, or with a transient one, stays pending. */
export function applyPushResults(
  state: QueueState,
  { epoch, results }: { epoch: string; results: readonly MutationResult[] },
  now: Date,
): QueueState {
  const acceptedIds = new Set<string>();
  const failuresById = new Map<string, MutationFailure>();
  for (const { id, status, error } of results) {
    if (status < 300) acceptedIds.add(id);
    else if (!isTransientStatus(status)) {
      failuresById.set(id, error ?? { code: 'internal_error', fieldErrors: [] });
    }
  }
  const accepted = state.pending
    .filter(({ mutation }) => acceptedIds.has(mutation.id))
    .map((queued) => ({ ...queued, epoch, acknowledgedAt: now.toISOString(), isPulled: false }));
  const pending = state.pending.filter(({ mutation }) => !acceptedIds.has(mutation.id));
  const acknowledged = [...state.acknowledged, ...accepted];
  return failMutations({ ...state, pending, acknowledged }, failuresById);
}

/**
 * Records a complete pull of `epoch`. A mutation acknowledged in another epoch survived the restore
 * if it is among `survivorIds`. Otherwise it moves to the failed list.
 */
export function confirmPull(
  state: QueueState,
  { epoch, survivorIds, now }: { epoch: string; survivorIds: ReadonlySet<string>; now: Date },
): QueueState {
  const lost: FailedMutation[] = [];
  const acknowledged: AcknowledgedMutation[] = [];
  for (const entry of state.acknowledged) {
    const ageMs = now.getTime() - Date.parse(entry.acknowledgedAt);
    if (entry.epoch !== epoch && !survivorIds.has(entry.mutation.id)) {
      lost.push(createFailed(entry, { code: 'lost_in_restore' }));
    } else if (ageMs <= ACKNOWLEDGED_RETENTION_MS) {
      const isUpToDate = entry.isPulled && entry.epoch === epoch;
      acknowledged.push(isUpToDate ? entry : { ...entry, epoch, isPulled: true });
    }
  }
  return { ...state, acknowledged, failed: [...lost, ...state.failed] };
}

/** Queues the failed `mutationIds` again, with the failed mutations that depend on them. */
export function retryFailed(
  state: QueueState,
  mutationIds: readonly string[],
  renewMutation: (mutation: Mutation) => Mutation,
): QueueState {
  const roots = state.failed.filter(({ mutation }) => mutationIds.includes(mutation.id));
  const selected = new Set([...roots, ...listDependents(roots, state.failed)]);
  const retried = state.failed
    .filter((failed) => selected.has(failed))
    .map(({ mutation, identity, previousFields }) => ({
      mutation: renewMutation(mutation),
      identity,
      previousFields,
    }));
  const failed = state.failed.filter((entry) => !selected.has(entry));
  return { ...state, failed, pending: [...state.pending, ...retried] };
}

export function discardFailed(state: QueueState, mutationIds: readonly string[]): QueueState {
  const failed = state.failed.filter(({ mutation }) => !mutationIds.includes(mutation.id));
  return { ...state, failed };
}
