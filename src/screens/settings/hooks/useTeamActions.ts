import { useTranslation } from 'react-i18next';

import type { Invitation, Member } from '@/api/generated/schema';
import { showToast, useConfirm } from '@/components';
import { useErrorMessage } from '@/i18n';
import { useSubmitMutations, useSyncStatusField, type MutationInput } from '@/sync';

/** The message after an invitation is queued, which says when its mail will leave. */
export function useInvitationSavedMessage(): string {
  const { t } = useTranslation('settings');
  return t(useSyncStatusField('isOnline') ? 'invitations.saved' : 'invitations.savedOffline');
}

export function useTeamActions() {
  const { t } = useTranslation(['settings', 'common']);
  const confirm = useConfirm();
  const describeError = useErrorMessage();
  const submitMutations = useSubmitMutations();
  const invitationSavedMessage = useInvitationSavedMessage();

  async function submit(mutation: MutationInput, successMessage: string) {
    try {
      await submitMutations([mutation]);
      showToast(successMessage, 'success');
    } catch (error) {
      showToast(describeError(error), 'error');
    }
  }

  return {
    async removeMember({ id, email }: Member) {
      const isConfirmed = await confirm({
        title: t('members.removeTitle'),
        message: t('members.removeMessage', { email }),
        confirmLabel: t('common:actions.remove'),
        isDestructive: true,
      });
      if (isConfirmed)
        await submit({ action: 'delete', entity: 'member', id }, t('members.removed'));
    },

    resendInvitation({ id }: Invitation) {
      return submit(
        { action: 'update', entity: 'invitation', id, fields: { resend: true } },
        invitationSavedMessage,
      );
    },

    async cancelInvitation({ id, email }: Invitation) {
      const isConfirmed = await confirm({
        title: t('invitations.cancelTitle'),
        message: t('invitations.cancelMessage', { email }),
        confirmLabel: t('invitations.cancel'),
        cancelLabel: t('invitations.keep'),
        isDestructive: true,
      });
      if (isConfirmed)
        await submit({ action: 'delete', entity: 'invitation', id }, t('invitations.cancelled'));
    },
  };
}
