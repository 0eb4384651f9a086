import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  ListRow,
  Screen,
  ScrollContent,
  Section,
  Text,
  type HeaderAction,
} from '@/components';
import { isLastAdmin, ROLES, sortPeople } from '@/domain/accounts';
import { usePermissions, useRecords } from '@/sync';

import { InvitationRow } from './sections/InvitationRow';
import { InviteDialog } from './sections/InviteDialog';
import { MemberRow } from './sections/MemberRow';
import { ROLE_STYLES } from './sections/RoleTag';
import { RowGroup } from './sections/RowGroup';

export function MembersScreen() {
  const { t } = useTranslation(['settings', 'common']);
  const { isAdmin } = usePermissions();
  const members = sortPeople(useRecords('member'));
  const invitations = sortPeople(useRecords('invitation'));
  const [isInviting, setIsInviting] = useState(false);
  const inviteAction: HeaderAction = {
    label: t('invitations.invite'),
    icon: 'account-plus-outline',
    isPrimary: true,
    onPress: () => setIsInviting(true),
  };

  return (
    <Screen
      title={t('members.title')}
      subtitle={t('hub.memberCount', { count: members.length })}
      actions={isAdmin ? [inviteAction] : []}
    >
      <ScrollContent width="medium">
        {!isAdmin && <Banner icon="lock-outline" message={t('adminOnly')} />}
        <Section title={t('members.team')}>
          <RowGroup>
            {members.map((member) => (
              <MemberRow
                key={member.id}
                member={member}
                isLastAdmin={isLastAdmin(members, member.userId)}
              />
            ))}
          </RowGroup>
        </Section>
        {(isAdmin || invitations.length > 0) && (
          <Section title={t('invitations.title')}>
            {invitations.length === 0 ? (
              <Text tone="muted">{t('invitations.empty')}</Text>
            ) : (
              <RowGroup>
                {invitations.map((invitation) => (
                  <InvitationRow key={invitation.id} invitation={invitation} />
                ))}
              </RowGroup>
            )}
          </Section>
        )}
        <Section title={t('members.roles')}>
          <RowGroup>
            {ROLES.map((role) => (
              <ListRow
                key={role}
                icon={ROLE_STYLES[role].icon}
                iconTone={ROLE_STYLES[role].tone}
                title={t(`common:role.${role}`)}
                subtitle={t(`roleDescriptions.${role}`)}
              />
            ))}
          </RowGroup>
        </Section>
      </ScrollContent>
      {isAdmin && isInviting && <InviteDialog onClose={() => setIsInviting(false)} />}
    </Screen>
  );
}
