import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { OperationSummary } from '@/api/records';
import { StatusChip, Tag, VirtualList } from '@/components';
import { getPipelineColumn } from '@/domain/pipeline/columns';
import { useOperationActions } from '@/screens/batches/hooks/useOperationActions';
import { OperationCard } from '@/screens/batches/sections/OperationCard';
import { useOperationPrices } from '@/screens/operations/hooks/useOperationPrices';
import { useRecord, useSyncEngine } from '@/sync';

interface OperationListProps {
  operations: readonly OperationSummary[];
  /** For a list that mixes statuses. */
  showsStatus?: boolean;
  header?: ReactNode;
  empty: ReactNode;
}

function DestinationTag({ operation }: { operation: OperationSummary }) {
  const { party } = useOperationPrices(operation);
  const batch = useRecord('batch', operation.batchId);
  if (!party) return null;
  return <Tag label={[party.name, batch?.reference].filter(Boolean).join(' · ')} />;
}

export function OperationList({
  operations,
  showsStatus = false,
  header,
  empty,
}: OperationListProps) {
  const navigation = useNavigation();
  const engine = useSyncEngine();
  const { listActions, dialog } = useOperationActions();

  return (
    <>
      <VirtualList
        data={operations}
        gap="sm"
        header={header}
        empty={empty}
        onRefresh={() => engine.synchronise()}
        renderItem={(operation) => (
          <OperationCard
            operation={operation}
            actions={listActions(operation)}
            tags={
              <>
                {showsStatus && (
                  <StatusChip kind="operation" status={getPipelineColumn(operation)} />
                )}
                <DestinationTag operation={operation} />
              </>
            }
            onPress={() =>
              navigation.navigate('OperationEditor', {
                projectId: operation.projectId,
                operationId: operation.id,
              })
            }
          />
        )}
      />
      {dialog}
    </>
  );
}
