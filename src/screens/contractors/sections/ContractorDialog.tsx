import { useTranslation } from 'react-i18next';

import type { Contractor, Qualification } from '@/api/generated/schema';
import { Field, FormDialog, Grid, showToast, TextField } from '@/components';
import { isSiretOfAnotherFirm } from '@/domain/cee/qualifications';
import { pickRules } from '@/domain/input';
import { useConfirmSiren } from '@/hooks/useConfirmSiren';
import { useForm } from '@/hooks/useForm';
import { useSaveRecord } from '@/hooks/useSaveRecord';

import { QualificationList } from './QualificationList';

const RULES = pickRules('contractor', ['name', 'siren', 'siret', 'qualifications']);

interface ContractorDialogProps {
  /** Undefined for a new contractor. */
  contractor: Contractor | undefined;
  onSaved?(id: string): void;
  onClose(): void;
}

export function ContractorDialog({ contractor, onSaved, onClose }: ContractorDialogProps) {
  const { t } = useTranslation('contractors');
  const confirmSiren = useConfirmSiren();
  const saveContractor = useSaveRecord('contractor');
  const form = useForm({
    rules: RULES,
    initialValues: contractor,
    validate: (values) => ({
      siret: isSiretOfAnotherFirm(values) ? t('siretMismatch') : undefined,
    }),
    async onSubmit(values, changes) {
      if (!(await confirmSiren(changes.siren))) return;
      const id = await saveContractor(contractor?.id, values, changes);
      showToast(t('saved'), 'success');
      onSaved?.(id);
      onClose();
    },
  });

  return (
    <FormDialog form={form} title={t(contractor ? 'edit' : 'add')} onClose={onClose}>
      <TextField name="name" label={t('name')} autoCapitalize="words" />
      <Grid minColumnWidth={200}>
        <TextField name="siren" label={t('siren')} inputMode="numeric" />
        <TextField name="siret" label={t('siret')} hint={t('siretHint')} inputMode="numeric" />
      </Grid>
      <Field<Qualification[]> name="qualifications">
        {({ value, onChange }) => <QualificationList value={value} onChange={onChange} />}
      </Field>
    </FormDialog>
  );
}
