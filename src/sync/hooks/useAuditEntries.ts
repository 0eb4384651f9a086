import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { AuditEntry } from '@/api/generated/schema';

import type { AuditFilter } from '../audit/AuditLog';
import { useSyncEngine } from '../SyncContext';
import { queryKeys } from './queryKeys';

interface AuditEntriesResult {
  /** Newest first. */
  entries: AuditEntry[];
  isLoading: boolean;
  /** With `entries`, this is the failure of `loadMore`. */
  error: Error | null;
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore(): void;
  refetch(): void;
}

export function useAuditEntries(filter: AuditFilter = {}): AuditEntriesResult {
  const { auditLog } = useSyncEngine();
  const query = useInfiniteQuery({
    queryKey: queryKeys.auditEntries(filter),
    queryFn: ({ pageParam }) => auditLog.readPage(filter, pageParam),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: ({ entries, hasMore }) =>
      hasMore ? entries[entries.length - 1]?.sequence : undefined,
  });
  const pages = query.data?.pages;
  const entries = useMemo(() => pages?.flatMap((page) => page.entries) ?? [], [pages]);
  return {
    entries,
    isLoading: query.isPending,
    error: query.error,
    hasMore: query.hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
    loadMore: () => void query.fetchNextPage({ cancelRefetch: false }),
    refetch: () => void query.refetch(),
  };
}
