import { useTranslation } from 'react-i18next';

import { recordSchemas } from '@/api/generated/recordSchemas';
import type { GrantApplication } from '@/api/generated/schema';
import {
  Button,
  DateField,
  FormDialog,
  Grid,
  NumberField,
  PillField,
  showToast,
  TextField,
} from '@/components';
import {
  isPaidBeforeSubmission,
  REQUIRED_FIELDS,
  type ApplicationField,
} from '@/domain/grant/applications';
import { pickRules } from '@/domain/input';
import { useForm } from '@/hooks/useForm';
import { useSaveRecord } from '@/hooks/useSaveRecord';
import { useFormat } from '@/i18n';
import { useDeleteRecord } from '@/screens/operations/hooks/useDeleteRecord';

const RULES = pickRules('grantApplication', [
  'status',
  'applicationNumber',
  'submittedAt',
  'amount',
  'paidAt',
]);
const STATUSES = recordSchemas.grantApplication.properties.status.enum;

interface GrantApplicationDialogProps {
  operationId: string;
  application: GrantApplication | undefined;
  estimatedAmount: string | undefined;
  onClose(): void;
}

export function GrantApplicationDialog(props: GrantApplicationDialogProps) {
  const { operationId, application, estimatedAmount, onClose } = props;
  const { t } = useTranslation(['grants', 'common']);
  const format = useFormat();
  const saveApplication = useSaveRecord('grantApplication');
  const deleteApplication = useDeleteRecord('grantApplication');
  const form = useForm({
    rules: RULES,
    initialValues: application,
    validate(values) {
      const emptyFields = REQUIRED_FIELDS[values.status ?? 'draft'].filter((name) => !values[name]);
      const requiredErrors = emptyFields.map((name) => [name, t('common:validation.required')]);
      return {
        paidAt: isPaidBeforeSubmission(values) ? t('application.paidBeforeSubmission') : undefined,
        ...Object.fromEntries(requiredErrors),
      };
    },
    async onSubmit(values, changes) {
      await saveApplication(application?.id, { ...values, operationId }, changes);
      showToast(t('application.saved'), 'success');
      onClose();
    },
  });
  const requiredFields = REQUIRED_FIELDS[form.parsed.status ?? 'draft'];
  const getFieldProps = (name: ApplicationField) => ({
    name,
    label: t(`application.${name}`),
    isOptional: !requiredFields.includes(name),
  });

  async function confirmDeletion(id: string) {
    const texts = {
      title: t('application.deleteTitle'),
      message: t('application.deleteMessage'),
      toast: t('application.deleted'),
    };
    if (await deleteApplication(id, texts)) onClose();
  }

  return (
    <FormDialog form={form} title={t('application.title')} onClose={onClose}>
      <PillField
        name="status"
        label={t('application.status')}
        options={STATUSES.map((value) => ({ value, label: t(`common:status.grant.${value}`) }))}
      />
      <Grid minColumnWidth={200}>
        <TextField
          name="applicationNumber"
          label={t('application.number')}
          autoCapitalize="characters"
        />
        <DateField {...getFieldProps('submittedAt')} hint={t('application.submittedAtHint')} />
        <NumberField
          {...getFieldProps('amount')}
          unit="€"
          hint={
            estimatedAmount &&
            t('application.amountHint', { amount: format.money(estimatedAmount) })
          }
        />
        <DateField {...getFieldProps('paidAt')} />
      </Grid>
      {application && (
        <Button
          variant="text"
          icon="trash-can-outline"
          label={t('application.delete')}
          onPress={() => confirmDeletion(application.id)}
        />
      )}
    </FormDialog>
  );
}
