import type { Operation, Project } from '@/api/generated/schema';
import { createSearchMatcher, normalizeSearchText } from '@/domain/input';
import { buildSearchIndex } from '@/domain/projects';

/** Finds the operations whose reference, sheet code and project hold every word of `query`. */
export function searchOperations<
  Member extends Pick<Operation, 'projectId' | 'reference' | 'sheetCode'>,
>(operations: readonly Member[], projects: readonly Project[], query: string): readonly Member[] {
  if (query.trim() === '') return operations;
  const matchesQuery = createSearchMatcher(query);
  const projectTexts = new Map(
    buildSearchIndex(projects).map(({ project, text }) => [project.id, text]),
  );
  return operations.filter(({ projectId, reference, sheetCode }) => {
    const codes = normalizeSearchText(`${reference ?? ''} ${sheetCode}`);
    return matchesQuery(`${projectTexts.get(projectId) ?? ''} ${codes}`);
  });
}
