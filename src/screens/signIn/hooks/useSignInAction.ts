import { toApiError } from '@/api/ApiError';
import { useAccountAction } from '@/session';

import { useCountdown } from './useCountdown';

/** What a screen shows of a failed action. */
export interface SignInFailure {
  error: Error;
  /** The wait that a 429 asked for, counting down. Zero for other errors. */
  waitSeconds: number;
  retry(): void;
}

/** A sign-in request with its progress, its failure and the wait after a rate limit. */
export function useSignInAction<Input = void>(action: (input: Input) => Promise<void>) {
  const wait = useCountdown();
  const { mutate, reset, error, isPending, variables } = useAccountAction(action, {
    onError: (cause) => wait.start(toApiError(cause).retryAfterSeconds ?? 0),
  });
  const hasWaited = !!error && toApiError(error).retryAfterSeconds !== null && !wait.isRunning;
  const failure: SignInFailure | null =
    error && !hasWaited
      ? { error, waitSeconds: wait.remainingSeconds, retry: () => mutate(variables as Input) }
      : null;
  const isWaiting = !!failure && wait.isRunning;

  return {
    isPending,
    isWaiting,
    failure,
    run(input: Input) {
      if (!isPending && !isWaiting) mutate(input);
    },
    clearFailure() {
      if (error) reset();
    },
  };
}
