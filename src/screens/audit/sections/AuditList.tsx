import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Banner,
  EmptyState,
  ErrorState,
  SkeletonList,
  Spinner,
  Text,
  VirtualList,
} from '@/components';
import { groupAuditEntries, indexDeletedRecords, insertDayHeadings } from '@/domain/audit/events';
import { addDays, toLocalDate } from '@/domain/dates';
import { useErrorMessage, useFormat } from '@/i18n';
import { useAuditEntries, useSyncEngine, useSyncStatusField } from '@/sync';
import { spacing } from '@/theme';

import { useChangeDescriber } from '../hooks/useChangeDescriber';
import { AuditEventCard } from './AuditEventCard';

export interface AuditFilter {
  projectId?: string;
  batchId?: string;
}

const MAX_WIDTH = 960;

function DayHeading({ day }: { day: string }) {
  const { t } = useTranslation('audit');
  const format = useFormat();
  const today = toLocalDate(new Date());
  const relativeNames = { [today]: t('today'), [addDays(today, -1)]: t('yesterday') };
  return (
    <Text variant="overline" tone="secondary" role="heading" style={styles.day}>
      {[relativeNames[day], format.longDate(day)].filter(Boolean).join(' · ')}
    </Text>
  );
}

/** The log is written by the server, so it lacks what has not been exchanged with it. */
function OfflineNotice() {
  const { t } = useTranslation('audit');
  const isOnline = useSyncStatusField('isOnline');
  const count = useSyncStatusField('pendingCount');
  if (isOnline) return null;
  return (
    <Banner
      icon="cloud-off-outline"
      message={count > 0 ? `${t('offline')} ${t('pending', { count })}` : t('offline')}
    />
  );
}

export function AuditList({ filter, header }: { filter: AuditFilter; header?: ReactNode }) {
  const { t } = useTranslation(['audit', 'common']);
  const engine = useSyncEngine();
  const describeError = useErrorMessage();
  const { entries, isLoading, error, hasMore, isLoadingMore, loadMore, refetch } =
    useAuditEntries(filter);
  const [expandedIds, setExpandedIds] = useState<readonly string[]>([]);
  const events = useMemo(() => groupAuditEntries(entries), [entries]);
  const items = useMemo(() => insertDayHeadings(events), [events]);
  const describer = useChangeDescriber(useMemo(() => indexDeletedRecords(events), [events]));

  function toggleEvent(id: string) {
    setExpandedIds((ids) =>
      ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id],
    );
  }

  function renderEmpty() {
    if (isLoading) return <SkeletonList hasPadding={false} />;
    if (error) return <ErrorState title={t('loadFailed')} error={error} onRetry={refetch} />;
    return (
      <EmptyState illustration="history" title={t('emptyTitle')} message={t('emptyMessage')} />
    );
  }

  function renderFooter() {
    if (isLoadingMore) return <Spinner />;
    if (!error || entries.length === 0) return null;
    const action = { label: t('common:actions.retry'), onPress: loadMore };
    return (
      <Banner
        tone="error"
        title={t('olderFailed')}
        message={describeError(error)}
        action={action}
      />
    );
  }

  return (
    <VirtualList
      data={items}
      getItemType={(item) => ('day' in item ? 'day' : 'event')}
      renderItem={(item) =>
        'day' in item ? (
          <DayHeading day={item.day} />
        ) : (
          <AuditEventCard
            event={item}
            describer={describer}
            isExpanded={expandedIds.includes(item.id)}
            onToggle={() => toggleEvent(item.id)}
          />
        )
      }
      gap="sm"
      maxWidth={MAX_WIDTH}
      header={
        <>
          {header}
          <OfflineNotice />
        </>
      }
      empty={renderEmpty()}
      footer={renderFooter()}
      onRefresh={() => engine.synchronise()}
      onEndReached={() => {
        if (hasMore && !error) loadMore();
      }}
    />
  );
}

const styles = StyleSheet.create({
  day: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
