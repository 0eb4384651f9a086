export interface BackoffPolicy {
  initialDelayMs: number;
  maxDelayMs: number;
}

export const DEFAULT_BACKOFF: BackoffPolicy = { initialDelayMs: 1000, maxDelayMs: 60_000 };

/** Doubles with each failure. The jitter, up to half the delay, spreads clients after an outage. */
export function getBackoffDelayMs(policy: BackoffPolicy, failureCount: number): number {
  const delayMs = Math.min(policy.maxDelayMs, policy.initialDelayMs * 2 ** (failureCount - 1));
  return delayMs * (1 - Math.random() / 2);
}
