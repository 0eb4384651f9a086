import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toApiError, type ApiErrorCode } from '@/api/ApiError';
import { showToast } from '@/components';
import { SIGN_IN_CODE_LENGTH } from '@/domain/accounts';
import { useLanguage } from '@/i18n';
import { useServices } from '@/platform/services';
import { useSession } from '@/session';

import { useCountdown } from './useCountdown';
import { useSignInAction } from './useSignInAction';

const RESEND_DELAY_SECONDS = 30;
const SPENT_CODE_ERRORS: readonly ApiErrorCode[] = ['code_expired', 'code_attempts_exceeded'];

/** Verifies a code as soon as it is complete, and sends a new one on request. */
export function useCodeSignIn(email: string) {
  const { t } = useTranslation('signIn');
  const { accounts } = useServices().apiClient;
  const session = useSession();
  const language = useLanguage();
  const [code, setCode] = useState('');
  const resendDelay = useCountdown(RESEND_DELAY_SECONDS);

  const verification = useSignInAction(async (completeCode: string) => {
    try {
      await session.signIn(await accounts.verifyCode({ email, code: completeCode }), 'code');
    } catch (error) {
      const { status, code: errorCode } = toApiError(error);
      if (status === 401) setCode('');
      if (SPENT_CODE_ERRORS.includes(errorCode)) resendDelay.start(0);
      throw error;
    }
  });

  const resending = useSignInAction(async () => {
    verification.clearFailure();
    await accounts.requestCode({ email, language });
    setCode('');
    resendDelay.start(RESEND_DELAY_SECONDS);
    showToast(t('code.resent'), 'success');
  });

  const verificationError = verification.failure?.error;
  const isRefused = !!verificationError && toApiError(verificationError).status === 401;

  function changeCode(newCode: string) {
    if (verification.isPending || newCode === code) return;
    setCode(newCode);
    if (newCode.length === SIGN_IN_CODE_LENGTH) verification.run(newCode);
    else if (!verification.isWaiting) verification.clearFailure();
  }

  return {
    code,
    changeCode,
    verification,
    resending,
    resendDelay,
    /** Why the server refused the code. */
    refusal: isRefused ? verificationError : undefined,
    /** Any other failure. */
    failure: (isRefused ? null : verification.failure) ?? resending.failure,
  };
}
