import { useMemo, useState } from 'react';

import type { ProjectStatus } from '@/api/generated/schema';
import {
  buildSearchIndex,
  countByStatus,
  searchProjects,
  sortNewestFirst,
} from '@/domain/projects';
import { useRecords } from '@/sync';

export function useProjectList() {
  const records = useRecords('project');
  const [query, setQuery] = useState('');
  const [status, setStatus] = useState<ProjectStatus | null>(null);
  // The index is built when the search bar takes the focus, to delay neither start-up nor typing.
  const [isSearchPrepared, setIsSearchPrepared] = useState(false);
  const isIndexNeeded = isSearchPrepared || query !== '';

  const allProjects = useMemo(() => sortNewestFirst(records), [records]);
  const index = useMemo(
    () => (isIndexNeeded ? buildSearchIndex(allProjects) : []),
    [isIndexNeeded, allProjects],
  );
  const matches = useMemo(
    () => (query ? searchProjects(index, query) : allProjects),
    [index, query, allProjects],
  );
  const statusCounts = useMemo(() => countByStatus(matches), [matches]);
  const projects = useMemo(
    () => (status ? matches.filter((project) => project.status === status) : matches),
    [matches, status],
  );

  return {
    projects,
    totalCount: allProjects.length,
    statusCounts,
    query,
    setQuery,
    prepareSearch: () => setIsSearchPrepared(true),
    status,
    setStatus,
    clearFilters() {
      setQuery('');
      setStatus(null);
    },
  };
}
