import { Card } from '@/components';
import type { QueuedMutation } from '@/sync';
import { textColors } from '@/theme';

import type { ChangeDescriber } from '../../audit/hooks/useChangeDescriber';
import { FieldChangeList } from '../../audit/sections/FieldChangeList';
import { useEditDescription } from '../hooks/useEditDescription';
import { useOpenRecord } from '../hooks/useOpenRecord';
import { EditHeading } from './EditHeading';

interface PendingEditCardProps {
  pending: QueuedMutation;
  describer: ChangeDescriber;
}

/** A creation lists no values, since the record itself shows them. */
export function PendingEditCard({ pending, describer }: PendingEditCardProps) {
  const { title, subject, changes } = useEditDescription(pending, describer);
  const openRecord = useOpenRecord(pending);
  const { action, editedAt } = pending.mutation;
  return (
    <Card testID="pending-edit" stripColor={textColors.warning} onPress={openRecord ?? undefined}>
      <EditHeading title={title} subject={subject} editedAt={editedAt} />
      {action === 'update' && changes.length > 0 && <FieldChangeList changes={changes} />}
    </Card>
  );
}
