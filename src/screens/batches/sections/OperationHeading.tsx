import type { OperationSummary } from '@/api/records';
import { Text } from '@/components';

import { useOperationClient } from '../hooks/useOperationClient';

/** Names the operation that a dialog acts on. */
export function OperationHeading({ operation }: { operation: OperationSummary }) {
  const client = useOperationClient(operation);
  return (
    <Text tone="secondary">
      {[client?.name, operation.reference, operation.sheetCode].filter(Boolean).join(' · ')}
    </Text>
  );
}
