import { useTranslation } from 'react-i18next';

import type { Batch } from '@/api/generated/schema';
import type { UpdateFields } from '@/api/records';
import { DateField, FormDialog, showToast, TextField } from '@/components';
import { getToday } from '@/domain/dates';
import { pickRules, required } from '@/domain/input';
import { useForm } from '@/hooks/useForm';
import { useSubmitMutations } from '@/sync';

import { useFutureDateError } from '../hooks/useFutureDateError';

interface BatchDialogProps {
  batch: Batch;
  onClose(): void;
}

const { name, validatedAt, registryReference } = pickRules('batch', [
  'name',
  'validatedAt',
  'registryReference',
]);
const NAME_RULES = { name };
const VALIDATION_RULES = { validatedAt: required(validatedAt), registryReference };

function useSaveBatch({ batch, onClose }: BatchDialogProps, successMessage: string) {
  const submitMutations = useSubmitMutations();
  return async (fields: UpdateFields<'batch'>) => {
    await submitMutations([{ action: 'update', entity: 'batch', id: batch.id, fields }]);
    showToast(successMessage);
    onClose();
  };
}

export function RenameBatchDialog(props: BatchDialogProps) {
  const { t } = useTranslation(['batches', 'common']);
  const saveBatch = useSaveBatch(props, t('common:saved'));
  const form = useForm({ rules: NAME_RULES, initialValues: props.batch, onSubmit: saveBatch });
  return (
    <FormDialog form={form} title={t('detail.rename')} onClose={props.onClose}>
      <TextField name="name" label={t('name')} placeholder={t('namePlaceholder')} />
    </FormDialog>
  );
}

export function ValidateBatchDialog(props: BatchDialogProps) {
  const { t } = useTranslation('batches');
  const { batch, onClose } = props;
  const saveBatch = useSaveBatch(props, t('validation.done'));
  const getFutureDateError = useFutureDateError();
  const form = useForm({
    rules: VALIDATION_RULES,
    initialValues: { ...batch, validatedAt: batch.validatedAt ?? getToday() },
    validate: (parsed) => ({ validatedAt: getFutureDateError(parsed.validatedAt) }),
    onSubmit: saveBatch,
  });
  return (
    <FormDialog
      form={form}
      title={t(batch.validatedAt ? 'validation.edit' : 'validation.action')}
      onClose={onClose}
    >
      <DateField name="validatedAt" label={t('validation.date')} />
      <TextField
        name="registryReference"
        label={t('validation.reference')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </FormDialog>
  );
}
