import { useTranslation } from 'react-i18next';

import { Banner, Button, Row, showToast, Skeleton, Stack, Text } from '@/components';
import { useErrorMessage } from '@/i18n';
import { useDeleteAccount } from '@/screens/settings/hooks/useDeleteAccount';
import { useAccountQuery, useSession } from '@/session';

import { OrDivider } from './sections/OrDivider';
import { OrganisationCreationForm } from './sections/OrganisationCreationForm';
import { ReceivedInvitationCard } from './sections/ReceivedInvitationCard';
import { SignInLayout } from './sections/SignInLayout';

/** A user without an organisation accepts an invitation or creates their own. */
export function OrganisationSetupScreen({ email }: { email: string }) {
  const { t } = useTranslation(['signIn', 'settings', 'common']);
  const session = useSession();
  const describeError = useErrorMessage();
  const { data, error, isPending, isFetched, isFetching, refetch } = useAccountQuery();
  const deletion = useDeleteAccount(t('setup.deleteMessage'));
  const invitations = data?.invitations ?? [];
  const isInvited = invitations.length > 0;

  async function checkInvitations() {
    const result = await refetch();
    if (result.isSuccess && result.data.invitations.length === 0)
      showToast(t('setup.noInvitation', { email }), 'info');
  }

  if (isPending && !isFetched) {
    return (
      <SignInLayout title={t('setup.welcome')} description={t('setup.checking')}>
        <Skeleton height={220} />
      </SignInLayout>
    );
  }
  return (
    <SignInLayout
      title={t(isInvited ? 'setup.invitedTitle' : 'setup.title')}
      description={t(isInvited ? 'setup.invitedDescription' : 'setup.description')}
    >
      {error && (
        <Banner
          tone="warning"
          title={t('setup.checkFailed')}
          message={describeError(error)}
          action={{ label: t('common:actions.retry'), onPress: checkInvitations }}
        />
      )}
      {invitations.map((invitation) => (
        <ReceivedInvitationCard key={invitation.id} invitation={invitation} onRefused={refetch} />
      ))}
      {isInvited && <OrDivider />}
      <OrganisationCreationForm isMainAction={!isInvited} />
      <Stack gap="xs">
        <Text variant="detail" tone="muted" align="center">
          {t(isInvited ? 'setup.signedInAs' : 'setup.askForInvitation', { email })}
        </Text>
        {!isInvited && (
          <Button
            variant="text"
            label={t('setup.check')}
            isLoading={isFetching}
            onPress={checkInvitations}
          />
        )}
        <Row justify="center" gap="none" wrap>
          <Button
            variant="text"
            label={t('settings:signOut.action')}
            onPress={() => session.signOut('requested')}
          />
          <Button
            variant="text"
            label={t('settings:deletion.action')}
            isLoading={deletion.isPending}
            onPress={deletion.start}
          />
        </Row>
      </Stack>
    </SignInLayout>
  );
}
