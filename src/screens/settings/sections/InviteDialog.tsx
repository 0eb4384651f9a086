import { useTranslation } from 'react-i18next';

import { FormDialog, showToast, TextField } from '@/components';
import { INVITATION_LIFETIME_DAYS, INVITATION_RULES } from '@/domain/accounts';
import { useForm } from '@/hooks/useForm';
import { createId, useSubmitMutations } from '@/sync';

import { useInvitationSavedMessage } from '../hooks/useTeamActions';
import { RoleField } from './RoleField';

export function InviteDialog({ onClose }: { onClose(): void }) {
  const { t } = useTranslation('settings', { keyPrefix: 'invitations' });
  const submitMutations = useSubmitMutations();
  const savedMessage = useInvitationSavedMessage();
  const form = useForm({
    rules: INVITATION_RULES,
    initialValues: { role: 'editor' },
    async onSubmit(fields) {
      await submitMutations([{ action: 'create', entity: 'invitation', id: createId(), fields }]);
      showToast(savedMessage, 'success');
      onClose();
    },
  });

  return (
    <FormDialog form={form} title={t('dialogTitle')} submitLabel={t('send')} onClose={onClose}>
      <TextField
        name="email"
        label={t('email')}
        hint={t('emailHint', { dayCount: INVITATION_LIFETIME_DAYS })}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
      />
      <RoleField selectedRole={form.parsed.role} />
    </FormDialog>
  );
}
