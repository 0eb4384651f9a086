import { useTranslation } from 'react-i18next';

import { Button, Form, Stack, TextField } from '@/components';
import { ORGANISATION_CREATION_RULES } from '@/domain/accounts';
import { useConfirmSiren } from '@/hooks/useConfirmSiren';
import { useForm } from '@/hooks/useForm';
import { useServices } from '@/platform/services';

import { useJoinOrganisation } from '../hooks/useJoinOrganisation';

export function OrganisationCreationForm({ isMainAction }: { isMainAction: boolean }) {
  const { t } = useTranslation(['signIn', 'settings']);
  const { accounts } = useServices().apiClient;
  const confirmSiren = useConfirmSiren();
  const joinOrganisation = useJoinOrganisation();
  const form = useForm({
    rules: ORGANISATION_CREATION_RULES,
    async onSubmit(values) {
      if (await confirmSiren(values.siren))
        await joinOrganisation(accounts.createOrganisation(values));
    },
  });

  return (
    <Stack>
      <Form form={form}>
        <TextField
          name="name"
          label={t('settings:organisation.name')}
          autoCapitalize="words"
          hasNextInput
        />
        <TextField
          name="siren"
          label={t('settings:organisation.siren')}
          hint={t('settings:organisation.sirenHint')}
          inputMode="numeric"
          onSubmitEditing={form.submit}
        />
      </Form>
      <Button
        variant={isMainAction ? 'primary' : 'secondary'}
        label={t('setup.create')}
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </Stack>
  );
}
