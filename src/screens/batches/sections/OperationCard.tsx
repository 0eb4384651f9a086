import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { OperationSummary } from '@/api/records';
import { ActionMenu, Card, getStatusColor, Touchable, type MenuAction } from '@/components';
import { getPipelineColumn } from '@/domain/pipeline/columns';
import { useOperationPrices } from '@/screens/operations/hooks/useOperationPrices';
import { spacing } from '@/theme';

import { useOperationClient } from '../hooks/useOperationClient';
import { OperationSummaryRow } from './OperationSummaryRow';

interface OperationCardProps {
  operation: OperationSummary;
  onPress(): void;
  actions: readonly MenuAction[];
  readsSnapshot?: boolean;
  hasAside?: boolean;
  tags?: ReactNode;
}

export function OperationCard({
  operation,
  onPress,
  actions,
  readsSnapshot,
  ...rowProps
}: OperationCardProps) {
  const { t } = useTranslation('batches');
  const client = useOperationClient(operation, readsSnapshot);
  const { prices } = useOperationPrices(operation);
  const name = [operation.reference, client?.name].filter(Boolean).join(' · ');

  return (
    <Card
      stripColor={getStatusColor('operation', getPipelineColumn(operation))}
      hasPadding={false}
      style={styles.card}
      testID="operation-row"
    >
      <Touchable onPress={onPress} style={[styles.body, actions.length === 0 && styles.bodyAlone]}>
        <OperationSummaryRow operation={operation} client={client} prices={prices} {...rowProps} />
      </Touchable>
      {actions.length > 0 && (
        // The key closes the menu when the list recycles this row for another operation.
        <ActionMenu
          key={operation.id}
          label={t('operation.actions', { name })}
          title={name}
          actions={actions}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  body: { flex: 1, flexDirection: 'row', paddingVertical: spacing.md, paddingLeft: spacing.md },
  bodyAlone: { paddingRight: spacing.lg },
});
