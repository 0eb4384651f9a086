import { useTranslation } from 'react-i18next';

import { Button, IconBadge, Row, showToast, Stack, Text } from '@/components';
import { useServices } from '@/platform/services';
import { registerPasskey, useSession } from '@/session';

import { useSignInAction } from './hooks/useSignInAction';
import { FailureBanner } from './sections/FailureBanner';
import { SignInLayout } from './sections/SignInLayout';

const BENEFITS = [
  { key: 'unlock', icon: 'fingerprint' },
  { key: 'noCode', icon: 'email-off-outline' },
  { key: 'private', icon: 'shield-check-outline' },
] as const;

export function PasskeyOfferScreen() {
  const { t } = useTranslation(['signIn', 'settings']);
  const services = useServices();
  const session = useSession();
  const registration = useSignInAction(async () => {
    if (!(await registerPasskey(services))) return;
    showToast(t('settings:passkeys.created'), 'success');
    session.dismissPasskeyOffer();
  });

  return (
    <SignInLayout title={t('passkeyOffer.title')} description={t('passkeyOffer.description')}>
      <Stack>
        {BENEFITS.map(({ key, icon }) => (
          <Row key={key}>
            <IconBadge name={icon} />
            <Stack fill>
              <Text>{t(`passkeyOffer.${key}`)}</Text>
            </Stack>
          </Row>
        ))}
      </Stack>
      {registration.failure && <FailureBanner failure={registration.failure} />}
      <Stack gap="sm">
        <Button
          label={t('settings:passkeys.create')}
          isLoading={registration.isPending}
          onPress={registration.run}
        />
        <Button
          variant="text"
          label={t('passkeyOffer.skip')}
          onPress={() => session.dismissPasskeyOffer()}
        />
      </Stack>
    </SignInLayout>
  );
}
