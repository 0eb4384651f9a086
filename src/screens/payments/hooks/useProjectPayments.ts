import { sortByReference } from '@/domain/batch/ordering';
import { computeOperationPayments } from '@/domain/batch/payments';
import { getOperationPrices } from '@/domain/pipeline/columns';
import { useRecordsById } from '@/screens/batches/hooks/useRecordsById';
import { useProjectOperations } from '@/screens/operations/hooks/useProjectOperations';
import { useRecords } from '@/sync';

export type PaymentEntry = ReturnType<typeof useProjectPayments>[number];

/** Each operation of the project, with its batch, its grant and the amounts that follow. */
export function useProjectPayments(projectId: string) {
  const operations = useProjectOperations(projectId);
  const grants = useRecords('grantApplication', { projectId });
  const batchesById = useRecordsById('batch');
  const partiesById = useRecordsById('obligatedParty');

  return sortByReference(operations).map((operation) => {
    const sources = {
      operation,
      batch: batchesById.get(operation.batchId ?? ''),
      grant: grants.find(({ operationId }) => operationId === operation.id),
      prices: getOperationPrices(operation, { batchesById, partiesById }),
    };
    return { ...sources, amounts: computeOperationPayments(sources) };
  });
}
