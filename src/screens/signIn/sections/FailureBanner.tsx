import { useTranslation } from 'react-i18next';

import { toApiError } from '@/api/ApiError';
import { Banner } from '@/components';
import { formatCountdown } from '@/domain/accounts';
import { useErrorMessage } from '@/i18n';

import type { SignInFailure } from '../hooks/useSignInAction';

interface FailureBannerProps {
  failure: SignInFailure;
  /** What the user can do instead of waiting. */
  waitAction?: { label: string; onPress(): void };
}

export function FailureBanner({
  failure: { error, waitSeconds, retry },
  waitAction,
}: FailureBannerProps) {
  const { t } = useTranslation(['signIn', 'common']);
  const describeError = useErrorMessage();
  if (waitSeconds > 0) {
    return (
      <Banner
        tone="warning"
        icon="timer-sand"
        title={t('failure.rateLimited')}
        message={t('failure.wait', { duration: formatCountdown(waitSeconds) })}
        action={waitAction}
      />
    );
  }

  const { isTransient, status, code } = toApiError(error);
  const action = isTransient ? { label: t('common:actions.retry'), onPress: retry } : undefined;
  if (!isTransient || status !== null)
    return <Banner tone="error" message={describeError(error)} action={action} />;
  return (
    <Banner
      tone="error"
      icon="cloud-off-outline"
      title={describeError('network_unreachable')}
      message={t(code === 'timeout' ? 'failure.timeout' : 'failure.unreachable')}
      action={action}
    />
  );
}
