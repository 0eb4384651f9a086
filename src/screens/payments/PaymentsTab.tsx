import { useTranslation } from 'react-i18next';

import type { Project } from '@/api/generated/schema';
import { EmptyState, ScrollContent, SkeletonList } from '@/components';
import { useSyncStatusField } from '@/sync';

import { useProjectPayments } from './hooks/useProjectPayments';
import { PaymentCard } from './sections/PaymentCard';
import { PaymentTotals } from './sections/PaymentTotals';

export function PaymentsTab({ project }: { project: Project }) {
  const { t } = useTranslation('payments');
  const isDownloading = useSyncStatusField('isDownloading');
  const entries = useProjectPayments(project.id);

  if (entries.length === 0 && isDownloading) return <SkeletonList />;
  return (
    <ScrollContent>
      {entries.length === 0 ? (
        <EmptyState illustration="coins" title={t('emptyTitle')} message={t('emptyMessage')} />
      ) : (
        <PaymentTotals entries={entries} />
      )}
      {entries.map((entry) => (
        <PaymentCard key={entry.operation.id} entry={entry} />
      ))}
    </ScrollContent>
  );
}
