import { useTranslation } from 'react-i18next';

import type { Batch } from '@/api/generated/schema';
import { Button, MissingRecordScreen, Screen } from '@/components';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import type { ScreenProps } from '@/navigation/types';
import { usePermissions, useRecord } from '@/sync';

import { useBatchLabels } from './hooks/useBatchLabels';
import { useOperationPicker } from './hooks/useOperationPicker';
import { useSubmitWithToast } from './hooks/useSubmitWithToast';
import { OperationPicker } from './sections/OperationPicker';
import { UnavailableScreen } from './sections/UnavailableScreen';

function AddOperations({ batch, onCancel }: { batch: Batch; onCancel(): void }) {
  const { t } = useTranslation(['batches', 'common']);
  const submitWithToast = useSubmitWithToast();
  const { title, subtitle } = useBatchLabels(batch);
  const party = useRecord('obligatedParty', batch.obligatedPartyId);
  const picker = useOperationPicker(party, batch.operationCount);
  const count = picker.operationIds.length;
  const leave = useUnsavedChangesGuard(count > 0);

  async function addOperations() {
    const fields = { addOperationIds: picker.operationIds };
    const isSaved = await submitWithToast(
      [{ action: 'update', entity: 'batch', id: batch.id, fields }],
      t('picker.added', { count }),
    );
    if (isSaved) leave();
  }

  return (
    <Screen
      title={t('detail.addOperations')}
      subtitle={`${title} · ${subtitle}`}
      footer={
        <>
          <Button variant="secondary" label={t('common:actions.cancel')} onPress={onCancel} />
          <Button
            label={t('picker.add')}
            disabled={count === 0 || picker.excessCount > 0}
            onPress={addOperations}
          />
        </>
      }
    >
      <OperationPicker picker={picker} />
    </Screen>
  );
}

export function AddBatchOperationsScreen({ navigation, route }: ScreenProps<'AddBatchOperations'>) {
  const { t } = useTranslation('batches');
  const { canEdit } = usePermissions();
  const batch = useRecord('batch', route.params.batchId);
  const title = t('detail.addOperations');

  if (!batch) return <MissingRecordScreen title={title} />;
  if (!canEdit) return <UnavailableScreen title={title} reason="readOnly" />;
  if (batch.status !== 'open') return <UnavailableScreen title={title} reason="closed" />;
  return <AddOperations batch={batch} onCancel={navigation.goBack} />;
}
