import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Stack, Text } from '@/components';
import { formatCountdown, SIGN_IN_CODE_LENGTH } from '@/domain/accounts';
import { useErrorMessage } from '@/i18n';
import { CONTROL_HEIGHT } from '@/theme';

import { useCodeSignIn } from './hooks/useCodeSignIn';
import { CodeInput } from './sections/CodeInput';
import { FailureBanner } from './sections/FailureBanner';
import { SignInLayout } from './sections/SignInLayout';
import type { SignInScreenProps } from './types';

export function CodeScreen({ navigation, route }: SignInScreenProps<'Code'>) {
  const { email } = route.params;
  const { t } = useTranslation('signIn');
  const describeError = useErrorMessage();
  const { code, changeCode, verification, resending, resendDelay, refusal, failure } =
    useCodeSignIn(email);

  return (
    <SignInLayout title={t('code.title')} description={t('code.description', { email })}>
      <Stack>
        <CodeInput
          label={t('code.label')}
          value={code}
          onChange={changeCode}
          error={refusal && describeError(refusal)}
        />
        {failure && <FailureBanner failure={failure} />}
        <Button
          label={t('code.submit')}
          isLoading={verification.isPending}
          disabled={code.length < SIGN_IN_CODE_LENGTH || verification.isWaiting}
          onPress={() => verification.run(code)}
        />
        <Stack gap="none">
          {resendDelay.isRunning ? (
            <Stack justify="center" style={styles.countdown}>
              <Text tone="muted" align="center">
                {t('code.resendIn', { duration: formatCountdown(resendDelay.remainingSeconds) })}
              </Text>
            </Stack>
          ) : (
            <Button
              variant="text"
              label={t('code.resend')}
              isLoading={resending.isPending}
              disabled={resending.isWaiting}
              onPress={resending.run}
            />
          )}
          <Button variant="text" label={t('code.changeEmail')} onPress={navigation.goBack} />
        </Stack>
      </Stack>
    </SignInLayout>
  );
}

const styles = StyleSheet.create({ countdown: { minHeight: CONTROL_HEIGHT } });
