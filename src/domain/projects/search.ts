import type { Project, ProjectStatus } from '@/api/generated/schema';

import { createSearchMatcher, normalizeSearchText, removeSpaces } from '../input';

export interface ProjectSearchEntry {
  project: Project;
  text: string;
}

export const PROJECT_STATUSES = ['lead', 'study', 'signed', 'works_done', 'closed'] as const;

// A record is replaced when it changes, so an entry never goes stale.
const entriesByProject = new WeakMap<Project, ProjectSearchEntry>();

function getSearchEntry(project: Project): ProjectSearchEntry {
  let entry = entriesByProject.get(project);
  if (!entry) {
    const { clientName, clientFirstName, address, postcode, city, email, phone } = project;
    const phoneDigits = removeSpaces(phone ?? '').replace(/[.-]/g, '');
    const texts = [clientName, clientFirstName, address, postcode, city, email, phoneDigits];
    entry = { project, text: normalizeSearchText(texts.join(' ')) };
    entriesByProject.set(project, entry);
  }
  return entry;
}

export function buildSearchIndex(projects: readonly Project[]): ProjectSearchEntry[] {
  return projects.map(getSearchEntry);
}

/** Finds the projects that hold every word of `query`, in the order of `index`. */
export function searchProjects(index: readonly ProjectSearchEntry[], query: string): Project[] {
  const matchesQuery = createSearchMatcher(query);
  return index.filter(({ text }) => matchesQuery(text)).map(({ project }) => project);
}

export function sortNewestFirst<Item extends { id: string; createdAt: string }>(
  records: readonly Item[],
): Item[] {
  return [...records].sort((first, second) => {
    if (first.createdAt === second.createdAt) return first.id < second.id ? -1 : 1;
    return first.createdAt < second.createdAt ? 1 : -1;
  });
}

export function countByStatus(projects: readonly Project[]): Record<ProjectStatus, number> {
  const counts = { lead: 0, study: 0, signed: 0, works_done: 0, closed: 0 };
  for (const project of projects) counts[project.status] += 1;
  return counts;
}
