import { useTranslation } from 'react-i18next';

import { Banner, Button, Form, Stack, Text, TextField } from '@/components';
import { SIGN_IN_RULES } from '@/domain/accounts';
import { useForm } from '@/hooks/useForm';
import { useLanguage } from '@/i18n';
import { useServices } from '@/platform/services';
import { assertPasskey, useSession, useSessionState } from '@/session';

import { useSignInAction } from './hooks/useSignInAction';
import { FailureBanner } from './sections/FailureBanner';
import { OrDivider } from './sections/OrDivider';
import { SignInLayout } from './sections/SignInLayout';
import type { SignInScreenProps } from './types';

export function EmailScreen({ navigation }: SignInScreenProps<'Email'>) {
  const { t } = useTranslation('signIn');
  const services = useServices();
  const session = useSession();
  const state = useSessionState();
  const language = useLanguage();
  const { reason = 'requested', email: previousEmail } = state.status === 'signedOut' ? state : {};

  const passkeySignIn = useSignInAction(async () => {
    const tokens = await assertPasskey(services);
    if (tokens) await session.signIn(tokens, 'passkey');
  });
  const codeRequest = useSignInAction(async (email: string) => {
    passkeySignIn.clearFailure();
    await services.apiClient.accounts.requestCode({ email, language });
    navigation.navigate('Code', { email });
  });
  const form = useForm({
    rules: SIGN_IN_RULES,
    initialValues: { email: previousEmail },
    onSubmit: ({ email }) => codeRequest.run(email),
  });
  const { email } = form.parsed;
  const enterCodeAction = email
    ? { label: t('email.hasCode'), onPress: () => navigation.navigate('Code', { email }) }
    : undefined;

  return (
    <SignInLayout title={t('email.title')} description={t('email.description')} hasPhoneScene>
      {reason !== 'requested' && <Banner message={t(`signedOut.${reason}`)} />}
      <Stack>
        <Form form={form}>
          <TextField
            name="email"
            label={t('email.label')}
            placeholder={t('email.placeholder')}
            inputMode="email"
            autoCapitalize="none"
            autoComplete="email"
            enterKeyHint="send"
            onChange={codeRequest.clearFailure}
            onSubmitEditing={form.submit}
          />
        </Form>
        {codeRequest.failure && (
          <FailureBanner failure={codeRequest.failure} waitAction={enterCodeAction} />
        )}
        <Button
          label={t('email.submit')}
          isLoading={codeRequest.isPending}
          disabled={codeRequest.isWaiting}
          onPress={form.submit}
        />
        {services.passkeys.isSupported() && (
          <>
            <OrDivider />
            {passkeySignIn.failure && <FailureBanner failure={passkeySignIn.failure} />}
            <Button
              variant="secondary"
              icon="fingerprint"
              label={t('email.usePasskey')}
              isLoading={passkeySignIn.isPending}
              disabled={passkeySignIn.isWaiting}
              onPress={passkeySignIn.run}
            />
          </>
        )}
      </Stack>
      <Text variant="detail" tone="muted" align="center">
        {t('email.firstTime')}
      </Text>
    </SignInLayout>
  );
}
