import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Project } from '@/api/generated/schema';
import {
  Button,
  EmptyState,
  Row,
  ScrollContent,
  SkeletonList,
  Text,
  VirtualList,
} from '@/components';
import { useFormat } from '@/i18n';
import { usePermissions, useReferenceData, useSyncStatusField } from '@/sync';

import { useOperationEvaluator } from './hooks/useOperationEvaluator';
import { useProjectOperations } from './hooks/useProjectOperations';
import { OperationCard } from './sections/OperationCard';
import { OperationTotals } from './sections/OperationTotals';

export function OperationsTab({ project }: { project: Project }) {
  const { t } = useTranslation('operations');
  const format = useFormat();
  const navigation = useNavigation();
  const { canEdit } = usePermissions();
  const isDownloading = useSyncStatusField('isDownloading');
  const { checkedUntil } = useReferenceData();
  const operations = useProjectOperations(project.id);
  const evaluate = useOperationEvaluator(project.id);
  const addAction = {
    label: t('tab.add'),
    icon: 'plus' as const,
    onPress: () => navigation.navigate('OperationEditor', { projectId: project.id }),
  };

  if (operations.length === 0) {
    return (
      <ScrollContent>
        {isDownloading ? (
          <SkeletonList hasPadding={false} />
        ) : (
          <EmptyState
            illustration="documents"
            title={t('tab.emptyTitle')}
            message={t(canEdit ? 'tab.emptyMessage' : 'tab.emptyViewerMessage')}
            action={canEdit ? addAction : undefined}
          />
        )}
      </ScrollContent>
    );
  }

  return (
    <VirtualList
      data={[...operations].sort((a, b) => (a.createdAt + a.id < b.createdAt + b.id ? -1 : 1))}
      renderItem={(operation) => (
        <OperationCard operation={operation} evaluation={evaluate(operation)} />
      )}
      header={
        <>
          <OperationTotals operations={operations} />
          <Row justify="space-between" wrap>
            <Text variant="heading" role="heading">
              {t('tab.count', { count: operations.length })}
            </Text>
            {canEdit && <Button {...addAction} />}
          </Row>
        </>
      }
      footer={
        <Text variant="caption" tone="muted">
          {t('volume.checkedUntil', { date: format.date(checkedUntil) })}
        </Text>
      }
    />
  );
}
