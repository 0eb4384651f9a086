import { useTranslation } from 'react-i18next';

import type { ReceivedInvitation } from '@/api/generated/schema';
import { Button, Card, IconBadge, Row, showToast, Stack, Text } from '@/components';
import { useErrorMessage } from '@/i18n';
import { useServices } from '@/platform/services';
import { useAccountAction } from '@/session';

import { useJoinOrganisation } from '../hooks/useJoinOrganisation';

interface ReceivedInvitationCardProps {
  invitation: ReceivedInvitation;
  onRefused(): void;
}

export function ReceivedInvitationCard({ invitation, onRefused }: ReceivedInvitationCardProps) {
  const { id, organisationName, invitedByEmail, role } = invitation;
  const { t } = useTranslation(['signIn', 'common']);
  const { accounts } = useServices().apiClient;
  const describeError = useErrorMessage();
  const joinOrganisation = useJoinOrganisation();
  const acceptance = useAccountAction(() => joinOrganisation(accounts.acceptInvitation(id)), {
    onError(error) {
      showToast(describeError(error), 'error');
      onRefused();
    },
  });

  return (
    <Card>
      <Stack>
        <Row align="flex-start">
          <IconBadge name="office-building-outline" />
          <Stack gap="xs" fill>
            <Text variant="heading">{organisationName}</Text>
            <Text variant="detail" tone="secondary">
              {t('setup.role', { role: t(`common:role.${role}`) })}
            </Text>
            <Text variant="detail" tone="muted">
              {t('setup.invitedBy', { email: invitedByEmail })}
            </Text>
          </Stack>
        </Row>
        <Button
          label={t('setup.join')}
          accessibilityLabel={t('setup.joinNamed', { name: organisationName })}
          isLoading={acceptance.isPending}
          onPress={acceptance.mutate}
        />
      </Stack>
    </Card>
  );
}
