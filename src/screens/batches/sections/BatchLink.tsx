import { useNavigation } from '@react-navigation/native';

import type { Batch } from '@/api/generated/schema';
import { ListRow, StatusChip } from '@/components';

import { useBatchLabels } from '../hooks/useBatchLabels';

/** A row for a `Card` without padding. */
export function BatchLink({ batch }: { batch: Batch }) {
  const navigation = useNavigation();
  const { title, subtitle } = useBatchLabels(batch);
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={<StatusChip kind="batch" status={batch.status} />}
      onPress={() => navigation.navigate('BatchDetail', { batchId: batch.id })}
    />
  );
}
