import type { Operation, OperationSnapshot, Project } from '@/api/generated/schema';
import { createSearchMatcher, normalizeSearchText } from '@/domain/input';
import { buildSearchIndex, getClientFullName, getProjectLocality } from '@/domain/projects';

export type SnapshotsById = ReadonlyMap<string, OperationSnapshot>;

function getSnapshotText(snapshot: OperationSnapshot): string {
  const parts = [getClientFullName(snapshot), snapshot.address, getProjectLocality(snapshot)];
  return normalizeSearchText(parts.join(' '));
}

/**
 * Finds the operations whose reference, sheet code and client hold every word of `query`. The
 * client is that of the operation's snapshot if `snapshots` has one, and else that of its project.
 */
export function searchOperations<
  Member extends Pick<Operation, 'id' | 'projectId' | 'reference' | 'sheetCode'>,
>(
  operations: readonly Member[],
  projects: readonly Project[],
  query: string,
  snapshots?: SnapshotsById,
): readonly Member[] {
  if (query.trim() === '') return operations;
  const matchesQuery = createSearchMatcher(query);
  const projectTexts = new Map(
    buildSearchIndex(projects).map(({ project, text }) => [project.id, text]),
  );
  return operations.filter(({ id, projectId, reference, sheetCode }) => {
    const snapshot = snapshots?.get(id);
    const clientText = snapshot ? getSnapshotText(snapshot) : projectTexts.get(projectId);
    const codes = normalizeSearchText(`${reference ?? ''} ${sheetCode}`);
    return matchesQuery(`${clientText ?? ''} ${codes}`);
  });
}
