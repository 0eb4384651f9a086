import { useTranslation } from 'react-i18next';

import { Button, Form, Grid, Screen, SelectField, showToast, TextField } from '@/components';
import { pickRules } from '@/domain/input';
import { useForm } from '@/hooks/useForm';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import type { ScreenProps } from '@/navigation/types';
import { NoParties } from '@/screens/obligatedParties/sections/NoParties';
import { createId, usePermissions, useRecord, useSubmitMutations } from '@/sync';

import { useNamedOptions } from './hooks/useFilterOptions';
import { useOperationPicker } from './hooks/useOperationPicker';
import { OperationPicker } from './sections/OperationPicker';
import { UnavailableScreen } from './sections/UnavailableScreen';

const RULES = pickRules('batch', ['obligatedPartyId', 'name']);

export function NewBatchScreen({ navigation }: ScreenProps<'NewBatch'>) {
  const { t } = useTranslation(['batches', 'common']);
  const { canEdit } = usePermissions();
  const submitMutations = useSubmitMutations();
  const partyOptions = useNamedOptions('obligatedParty');

  const form = useForm({
    rules: RULES,
    initialValues: { obligatedPartyId: partyOptions.length === 1 ? partyOptions[0]?.value : null },
    async onSubmit(values): Promise<void> {
      const batchId = createId();
      const fields = { ...values, addOperationIds: picker.operationIds };
      await submitMutations([{ action: 'create', entity: 'batch', id: batchId, fields }]);
      showToast(t('picker.created'));
      leave(() => navigation.replace('BatchDetail', { batchId }));
    },
  });
  const picker = useOperationPicker(useRecord('obligatedParty', form.parsed.obligatedPartyId));
  const leave = useUnsavedChangesGuard(picker.operationIds.length > 0 || !!form.parsed.name);

  if (!canEdit) return <UnavailableScreen title={t('list.create')} reason="readOnly" />;
  if (partyOptions.length === 0) {
    return (
      <Screen title={t('list.create')}>
        <NoParties />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('list.create')}
      footer={
        <>
          <Button
            variant="secondary"
            label={t('common:actions.cancel')}
            onPress={navigation.goBack}
          />
          <Button
            label={t('picker.create')}
            disabled={picker.excessCount > 0}
            isLoading={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }
    >
      <OperationPicker picker={picker}>
        <Form form={form}>
          <Grid>
            <SelectField name="obligatedPartyId" label={t('party')} options={partyOptions} />
            <TextField name="name" label={t('name')} placeholder={t('namePlaceholder')} />
          </Grid>
        </Form>
      </OperationPicker>
    </Screen>
  );
}
