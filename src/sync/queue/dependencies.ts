import type { Mutation } from '@/api/generated/schema';

import type { QueuedMutation } from './types';

function needsRecordOf(mutation: Mutation, create: Mutation): boolean {
  if (mutation.entity === create.entity && mutation.entityId === create.entityId) return true;
  // A simulation shares its project's id, which must not be taken for a reference to it.
  if (create.entity === 'simulation') return mutation.fields.simulationId === create.entityId;
  return Object.values(mutation.fields).flat().includes(create.entityId);
}

/** Lists the `candidates` that need, directly or not, a record that one of `roots` creates. */
export function listDependents<Candidate extends QueuedMutation>(
  roots: readonly QueuedMutation[],
  candidates: readonly Candidate[],
): Candidate[] {
  const creates = roots.map(({ mutation }) => mutation).filter(({ action }) => action === 'create');
  const dependents: Candidate[] = [];
  for (const candidate of candidates) {
    const { mutation } = candidate;
    if (!creates.some((create) => needsRecordOf(mutation, create))) continue;
    dependents.push(candidate);
    if (mutation.action === 'create') creates.push(mutation);
  }
  return dependents;
}
