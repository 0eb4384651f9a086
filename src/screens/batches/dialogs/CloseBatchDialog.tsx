import { useTranslation } from 'react-i18next';

import type { Batch } from '@/api/generated/schema';
import type { OperationSummary } from '@/api/records';
import { Banner, BottomSheet, Button, Text } from '@/components';

import { useBatchLabels } from '../hooks/useBatchLabels';
import { useCloseBatch } from '../hooks/useCloseBatch';
import { CloseBlockers } from '../sections/CloseBlockers';
import { CloseSummary } from '../sections/CloseSummary';

interface CloseBatchDialogProps {
  batch: Batch;
  operations: readonly OperationSummary[];
  onClose(): void;
}

export function CloseBatchDialog({ batch, operations, onClose }: CloseBatchDialogProps) {
  const { t } = useTranslation(['batches', 'common']);
  const { title } = useBatchLabels(batch);
  const { blockers, errorMessage, isClosing, closeBatch, removeBlockers } = useCloseBatch(
    batch,
    operations,
    onClose,
  );
  const isBlocked = blockers.length > 0 || operations.length === 0;

  return (
    <BottomSheet
      title={isBlocked ? t('close.blockedTitle') : t('close.title', { name: title })}
      onClose={onClose}
      actions={
        <>
          <Button variant="secondary" label={t('common:actions.cancel')} onPress={onClose} />
          {blockers.length > 0 && (
            <Button
              variant="danger"
              label={t('close.removeBlocking', { count: blockers.length })}
              onPress={removeBlockers}
            />
          )}
          {!isBlocked && (
            <Button
              label={t('close.action')}
              icon="lock-outline"
              isLoading={isClosing}
              onPress={closeBatch}
            />
          )}
        </>
      }
    >
      {!!errorMessage && <Banner tone="error" message={errorMessage} />}
      {operations.length === 0 && <Text tone="secondary">{t('detail.emptyMessage')}</Text>}
      {blockers.length > 0 && <CloseBlockers blockers={blockers} onLeave={onClose} />}
      {!isBlocked && <CloseSummary batch={batch} operations={operations} />}
    </BottomSheet>
  );
}
