import { ApiError, createOfflineError, toApiError } from '@/api/ApiError';
import { Emitter } from '@/api/Emitter';

import { TaskQueue } from '../storage/TaskQueue';
import { getBackoffDelayMs, type BackoffPolicy } from './backoff';

/** Runs a task one run at a time, and repeats it with backoff until it succeeds. */
export class RetryingJob {
  /** Emits after each run. */
  readonly completions = new Emitter();
  /** The failure of the latest run, or null if it succeeded. */
  lastError: ApiError | null = null;
  private readonly runs = new TaskQueue();
  private nextRun: Promise<void> | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | null = null;
  private failureCount = 0;
  private isStopped = false;

  constructor(
    private readonly task: () => Promise<void>,
    private readonly backoff: BackoffPolicy,
    private readonly reportError: (error: unknown) => void,
  ) {}

  /** Resolves after a run that starts later than this call. It does not wait for the backoff. */
  runNow(): Promise<void> {
    this.nextRun ??= this.runs.run(() => {
      this.nextRun = null;
      return this.runTask();
    });
    return this.nextRun;
  }

  /** `runNow` for a caller that does not wait. A failure ends up in `lastError`. */
  startNow(): void {
    this.runNow().catch(() => undefined);
  }

  /** Asks for a run, which waits for the backoff if the previous one failed. */
  schedule(): void {
    void this.runs.waitUntilIdle().then(() => {
      if (this.retryTimer === null) this.startNow();
    });
  }

  stop(): void {
    this.isStopped = true;
    this.cancelRetry();
  }

  private async runTask(): Promise<void> {
    if (this.isStopped) throw createOfflineError();
    this.cancelRetry();
    try {
      await this.task();
      this.lastError = null;
      this.failureCount = 0;
    } catch (error) {
      if (!(error instanceof ApiError)) this.reportError(error);
      this.lastError = toApiError(error);
      // Saves made offline must not lengthen the first delay after the connection returns.
      this.failureCount = this.lastError.code === 'offline' ? 0 : this.failureCount + 1;
      this.scheduleRetry(this.lastError);
      throw this.lastError;
    } finally {
      if (!this.isStopped) this.completions.emit();
    }
  }

  /** An offline device needs no timer: the return of the connection starts a run. */
  private scheduleRetry({ code, retryAfterSeconds }: ApiError): void {
    if (this.isStopped || code === 'offline') return;
    const backoffMs = getBackoffDelayMs(this.backoff, this.failureCount);
    const delayMs = Math.max(backoffMs, (retryAfterSeconds ?? 0) * 1000);
    this.retryTimer = setTimeout(() => this.startNow(), delayMs);
  }

  private cancelRetry(): void {
    if (this.retryTimer !== null) clearTimeout(this.retryTimer);
    this.retryTimer = null;
  }
}
