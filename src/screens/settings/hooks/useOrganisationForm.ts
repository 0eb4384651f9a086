import { useTranslation } from 'react-i18next';

import type { UpdateFields } from '@/api/records';
import { showToast } from '@/components';
import type { FieldRules } from '@/domain/input';
import { useConfirmSiren } from '@/hooks/useConfirmSiren';
import { useForm } from '@/hooks/useForm';
import { useSaveRecord } from '@/hooks/useSaveRecord';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { useOrganisation, usePermissions } from '@/sync';

/** A form over some fields of the organisation. Saving closes the screen. */
export function useOrganisationForm(rules: FieldRules) {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  const { isAdmin } = usePermissions();
  const confirmSiren = useConfirmSiren();
  const saveOrganisation = useSaveRecord('organisation');
  const form = useForm({
    rules,
    initialValues: { ...organisation },
    async onSubmit(_values, changes: UpdateFields<'organisation'>) {
      if (!(await confirmSiren(changes.siren))) return;
      await saveOrganisation(organisation.id, organisation, changes);
      showToast(t('saved'), 'success');
      leave();
    },
  });
  // An admin who is demoted while typing no longer has a form to come back to.
  const leave = useUnsavedChangesGuard(isAdmin && form.isDirty);
  return form;
}
