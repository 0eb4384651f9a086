import { StyleSheet } from 'react-native';

import type { OperationSummary } from '@/api/records';
import { Card, CheckMark, StatusChip, Touchable } from '@/components';
import type { PartyPrices } from '@/domain/batch/types';
import { spacing } from '@/theme';

import { useOperationClient } from '../hooks/useOperationClient';
import { OperationSummaryRow } from './OperationSummaryRow';

interface PickerRowProps {
  operation: OperationSummary;
  prices: PartyPrices | undefined;
  isSelected: boolean;
  onChange(isSelected: boolean): void;
}

export function PickerRow({ operation, prices, isSelected, onChange }: PickerRowProps) {
  const client = useOperationClient(operation);
  return (
    <Card hasPadding={false} isSelected={isSelected} style={styles.card}>
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        onPress={() => onChange(!isSelected)}
        style={styles.row}
      >
        <CheckMark isChecked={isSelected} />
        <OperationSummaryRow
          operation={operation}
          client={client}
          prices={prices}
          tags={operation.filedAt !== null && <StatusChip kind="operation" status="filed" />}
        />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
});
