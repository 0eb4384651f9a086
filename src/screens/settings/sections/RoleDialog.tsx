import { useTranslation } from 'react-i18next';

import type { Member } from '@/api/generated/schema';
import { FormDialog, showToast, Text, useConfirm } from '@/components';
import { MEMBER_RULES } from '@/domain/accounts';
import { useForm } from '@/hooks/useForm';
import { useSubmitMutations } from '@/sync';

import { RoleField } from './RoleField';

interface RoleDialogProps {
  member: Member;
  isCurrentUser: boolean;
  onClose(): void;
}

export function RoleDialog({ member, isCurrentUser, onClose }: RoleDialogProps) {
  const { t } = useTranslation('settings', { keyPrefix: 'members' });
  const confirm = useConfirm();
  const submitMutations = useSubmitMutations();
  const confirmStepDown = () =>
    confirm({
      title: t('stepDownTitle'),
      message: t('stepDownMessage'),
      confirmLabel: t('changeRole'),
      isDestructive: true,
    });
  const form = useForm({
    rules: MEMBER_RULES,
    initialValues: member,
    async onSubmit(_values, { role }) {
      if (!role) return onClose();
      if (isCurrentUser && !(await confirmStepDown())) return;
      await submitMutations([
        { action: 'update', entity: 'member', id: member.id, fields: { role } },
      ]);
      showToast(t('roleChanged'), 'success');
      onClose();
    },
  });

  return (
    <FormDialog form={form} title={t('changeRole')} onClose={onClose}>
      <Text tone="secondary">{member.email}</Text>
      <RoleField selectedRole={form.parsed.role} />
    </FormDialog>
  );
}
