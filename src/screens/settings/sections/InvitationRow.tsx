import { useTranslation } from 'react-i18next';

import type { Invitation } from '@/api/generated/schema';
import { ActionMenu, IconBadge, Row, Text, type MenuAction } from '@/components';
import { PendingMark } from '@/components/sync/PendingMark';
import { isInvitationExpired } from '@/domain/accounts';
import { toParisDate } from '@/domain/dates';
import { useFormat } from '@/i18n';
import { usePermissions } from '@/sync';

import { useTeamActions } from '../hooks/useTeamActions';
import { DetailRow } from './DetailRow';
import { RoleTag } from './RoleTag';

export function InvitationRow({ invitation }: { invitation: Invitation }) {
  const { id, email, role, sentAt, expiresAt } = invitation;
  const { t } = useTranslation('settings');
  const format = useFormat();
  const { isAdmin } = usePermissions();
  const { resendInvitation, cancelInvitation } = useTeamActions();
  const isExpired = isInvitationExpired(invitation, new Date());

  function describeState(): string {
    const expiryDate = format.date(toParisDate(expiresAt));
    if (isExpired) return t('invitations.expired', { expiryDate });
    if (!sentAt) return t('invitations.unsent');
    return t('invitations.sent', { sentDate: format.date(toParisDate(sentAt)), expiryDate });
  }

  const actions: MenuAction[] = [
    {
      label: t('invitations.resend'),
      icon: 'email-sync-outline',
      onPress: () => resendInvitation(invitation),
    },
    {
      label: t('invitations.cancel'),
      icon: 'email-remove-outline',
      isDestructive: true,
      onPress: () => cancelInvitation(invitation),
    },
  ];

  return (
    <DetailRow
      testID="invitation-row"
      leading={
        <IconBadge
          name={isExpired ? 'email-alert-outline' : 'email-outline'}
          tone={isExpired ? 'warning' : 'secondary'}
        />
      }
      title={email}
      control={
        isAdmin && (
          <ActionMenu label={t('members.actions', { email })} title={email} actions={actions} />
        )
      }
    >
      <Row gap="sm" wrap>
        <RoleTag role={role} />
        <Text variant="detail" tone={isExpired ? 'warning' : 'muted'}>
          {describeState()}
        </Text>
        <PendingMark entity="invitation" id={id} />
      </Row>
    </DetailRow>
  );
}
