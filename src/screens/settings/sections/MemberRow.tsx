import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member } from '@/api/generated/schema';
import { ActionMenu, Row, Tag, Text, type MenuAction } from '@/components';
import { PendingMark } from '@/components/sync/PendingMark';
import { toParisDate } from '@/domain/dates';
import { useFormat } from '@/i18n';
import { usePermissions, useSyncEngine } from '@/sync';

import { useTeamActions } from '../hooks/useTeamActions';
import { DetailRow } from './DetailRow';
import { MemberAvatar } from './MemberAvatar';
import { RoleDialog } from './RoleDialog';
import { RoleTag } from './RoleTag';

interface MemberRowProps {
  member: Member;
  isLastAdmin: boolean;
}

export function MemberRow({ member, isLastAdmin }: MemberRowProps) {
  const { id, email, role, createdAt } = member;
  const { t } = useTranslation('settings', { keyPrefix: 'members' });
  const format = useFormat();
  const { removeMember } = useTeamActions();
  const canManage = usePermissions().isAdmin && !isLastAdmin;
  const isCurrentUser = useSyncEngine().account.userId === member.userId;
  const [isRoleDialogOpen, setIsRoleDialogOpen] = useState(false);

  const actions: MenuAction[] = [
    {
      label: t('changeRole'),
      icon: 'account-edit-outline',
      onPress: () => setIsRoleDialogOpen(true),
    },
  ];
  if (!isCurrentUser) {
    actions.push({
      label: t('remove'),
      icon: 'account-remove-outline',
      isDestructive: true,
      onPress: () => removeMember(member),
    });
  }

  return (
    <DetailRow
      testID="member-row"
      leading={<MemberAvatar email={email} />}
      title={email}
      control={
        canManage && <ActionMenu label={t('actions', { email })} title={email} actions={actions} />
      }
    >
      <Row gap="sm" wrap>
        <RoleTag role={role} />
        {isCurrentUser && <Tag label={t('you')} />}
        <Text variant="detail" tone="muted">
          {isLastAdmin ? t('lastAdmin') : t('since', { date: format.date(toParisDate(createdAt)) })}
        </Text>
        <PendingMark entity="member" id={id} />
      </Row>
      {canManage && isRoleDialogOpen && (
        <RoleDialog
          member={member}
          isCurrentUser={isCurrentUser}
          onClose={() => setIsRoleDialogOpen(false)}
        />
      )}
    </DetailRow>
  );
}
