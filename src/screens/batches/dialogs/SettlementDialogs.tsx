import { useTranslation } from 'react-i18next';

import type { Batch, Settlement } from '@/api/generated/schema';
import {
  DateField,
  FormDialog,
  Grid,
  NumberField,
  showToast,
  Text,
  TextField,
  useConfirm,
} from '@/components';
import { getBalance } from '@/domain/batch/amounts';
import { isDuplicateSettlement } from '@/domain/batch/settlements';
import { getToday } from '@/domain/dates';
import { pickRules, required } from '@/domain/input';
import { useForm } from '@/hooks/useForm';
import { useFormat } from '@/i18n';
import { createId, useRecords, useSubmitMutations } from '@/sync';

import { useFutureDateError } from '../hooks/useFutureDateError';

const RECORD_RULES = pickRules('settlement', ['amount', 'paidAt', 'reference']);
const VOID_RULES = { voidReason: required(pickRules('settlement', ['voidReason']).voidReason) };

export function RecordSettlementDialog({ batch, onClose }: { batch: Batch; onClose(): void }) {
  const { t } = useTranslation('batches');
  const format = useFormat();
  const confirm = useConfirm();
  const submitMutations = useSubmitMutations();
  const getFutureDateError = useFutureDateError();
  const settlements = useRecords('settlement');
  const balance = getBalance(batch);

  function confirmDuplicate({
    amount,
    paidAt,
    reference,
  }: Pick<Settlement, 'amount' | 'paidAt' | 'reference'>) {
    const details = { amount: format.money(amount), date: format.date(paidAt), reference };
    return confirm({
      title: t('settlements.duplicateTitle'),
      message: t('settlements.duplicateMessage', details),
      confirmLabel: t('settlements.duplicateConfirm'),
    });
  }

  const form = useForm({
    rules: RECORD_RULES,
    initialValues: { amount: balance.state === 'due' ? balance.amount : null, paidAt: getToday() },
    validate: ({ paidAt }) => ({ paidAt: getFutureDateError(paidAt) }),
    async onSubmit(payment) {
      if (isDuplicateSettlement(payment, settlements) && !(await confirmDuplicate(payment))) return;
      const fields = { ...payment, batchId: batch.id };
      await submitMutations([{ action: 'create', entity: 'settlement', id: createId(), fields }]);
      showToast(t('settlements.recorded'));
      onClose();
    },
  });

  return (
    <FormDialog form={form} title={t('settlements.record')} onClose={onClose}>
      <Grid minColumnWidth={200}>
        <NumberField
          name="amount"
          label={t('settlements.amount')}
          hint={`${t(`balance.${balance.state}`)} ${format.money(balance.amount)}`}
          unit="€"
        />
        <DateField name="paidAt" label={t('settlements.date')} />
      </Grid>
      <TextField
        name="reference"
        label={t('settlements.reference')}
        hint={t('settlements.referenceHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </FormDialog>
  );
}

interface VoidSettlementDialogProps {
  settlement: Settlement;
  onClose(): void;
}

export function VoidSettlementDialog({ settlement, onClose }: VoidSettlementDialogProps) {
  const { t } = useTranslation('batches');
  const format = useFormat();
  const submitMutations = useSubmitMutations();
  const { id, amount, reference } = settlement;
  const form = useForm({
    rules: VOID_RULES,
    async onSubmit(fields) {
      await submitMutations([{ action: 'update', entity: 'settlement', id, fields }]);
      showToast(t('settlements.voided'));
      onClose();
    },
  });

  return (
    <FormDialog
      form={form}
      title={t('settlements.void')}
      submitLabel={t('settlements.voidConfirm')}
      isDestructive
      onClose={onClose}
    >
      <Text tone="secondary">
        {t('settlements.voidMessage', { amount: format.money(amount), reference })}
      </Text>
      <TextField name="voidReason" label={t('settlements.voidReason')} />
    </FormDialog>
  );
}
