import type { ApiClient } from '@/api/ApiClient';
import { ApiError, createOfflineError } from '@/api/ApiError';
import { Emitter } from '@/api/Emitter';
import type { EntityName, ReferenceData } from '@/api/generated/schema';
import type { FullRecord } from '@/api/records';
import type { Connectivity, KeyValueStorage } from '@/platform/types';

import { AuditLog } from '../audit/AuditLog';
import { createId as createRandomId } from '../createId';
import { discardFailed } from '../queue/transitions';
import type { FailedMutation, QueuedMutation } from '../queue/types';
import type { ResolvedReferenceData } from '../rules/resolveReferenceData';
import { AccountStorage } from '../storage/AccountStorage';
import { clearAccountData } from '../storage/clearAccountData';
import { DraftStorage } from '../storage/DraftStorage';
import type { RecordView } from '../store/RecordView';
import type { Account, MutationInput } from '../types';
import { DEFAULT_BACKOFF, type BackoffPolicy } from './backoff';
import { ChangePuller } from './ChangePuller';
import { LiveUpdates } from './LiveUpdates';
import { LocalReplica } from './LocalReplica';
import { MutationPusher } from './MutationPusher';
import { RetryingJob } from './RetryingJob';
import { createSyncStatus, type SyncStatus } from './syncStatus';

interface SyncEngineOptions {
  account: Account;
  apiClient: ApiClient;
  storage: KeyValueStorage;
  connectivity: Connectivity;
  getNow?(): Date;
  createId?(): string;
  backoff?: BackoffPolicy;
  /** Receives the failures that come from a defect, not from the network, server or disk. */
  reportError?(error: unknown): void;
}

/** Keeps one account's local replica in step with the server. It has no React dependency. */
export class SyncEngine {
  readonly account: Account;
  readonly records: RecordView;
  readonly auditLog: AuditLog;
  readonly drafts: DraftStorage;
  /** Emits when the status, the queue or the bundled reference data may have changed. */
  readonly stateChanges = new Emitter();
  private readonly storage: AccountStorage;
  private readonly replica: LocalReplica;
  private readonly pusher: MutationPusher;
  private readonly puller: ChangePuller;
  private readonly syncJob: RetryingJob;
  private readonly auditJob: RetryingJob;
  private readonly liveUpdates: LiveUpdates;
  private unsubscribers: (() => void)[] = [];
  private loading: Promise<void> | null = null;
  private isLoaded = false;
  private isOnline = false;
  private isForeground = false;
  private isCatchingUp = true;

  constructor(private readonly options: SyncEngineOptions) {
    const { account, apiClient, backoff = DEFAULT_BACKOFF, createId = createRandomId } = options;
    const { getNow = () => new Date(), reportError = () => undefined } = options;
    const service = apiClient.sync;
    const storage = new AccountStorage(options.storage, account);
    this.account = account;
    this.storage = storage;
    this.replica = new LocalReplica({ account, storage, service, getNow, createId, reportError });
    this.records = this.replica.view;

    const { cache, queue } = this.replica;
    this.pusher = new MutationPusher(queue, service, account.orgId, getNow);
    this.puller = new ChangePuller(cache, queue, service, getNow);
    this.auditLog = new AuditLog(storage, service, () => this.isOnline);
    this.drafts = new DraftStorage(storage);
    this.syncJob = new RetryingJob(() => this.exchangeChanges(), backoff, reportError);
    this.auditJob = new RetryingJob(() => this.downloadAuditEntries(), backoff, reportError);
    this.liveUpdates = new LiveUpdates(service, backoff, {
      onSyncRequired: () => this.syncJob.schedule(),
      onReconnect: () => this.replica.referenceData.markStale(),
    });

    queue.changes.subscribe(() => this.stateChanges.emit());
    this.syncJob.completions.subscribe(() => {
      this.records.replayIfStale();
      this.isCatchingUp = false;
      this.stateChanges.emit();
    });
  }

  /** Resolves once the stored data is readable. Synchronisation continues in the background. */
  start(): Promise<void> {
    const { connectivity, apiClient, reportError } = this.options;
    this.unsubscribers = [
      connectivity.subscribe((isOnline) => this.setOnline(isOnline)),
      apiClient.onSessionEnded((reason) => {
        if (reason === 'membership_revoked') this.clearLocalData().catch(reportError);
      }),
    ];
    this.syncJob.startNow();
    return this.load();
  }

  /** Ends the engine for good. Once this resolves, it writes nothing more to storage. */
  stop(): Promise<void> {
    this.unsubscribers.forEach((unsubscribe) => unsubscribe());
    this.isOnline = false;
    this.liveUpdates.setEnabled(false);
    this.syncJob.stop();
    this.auditJob.stop();
    return this.storage.close();
  }

  /** Stops the engine, then erases the account's cache and queue, unsent edits included. */
  async clearLocalData(): Promise<void> {
    await this.stop();
    await clearAccountData(this.options.storage, this.account);
  }

  /** The socket is open only in the foreground, and a return to it starts a pull. */
  setForeground(isForeground: boolean): void {
    if (isForeground === this.isForeground) return;
    this.isForeground = isForeground;
    this.liveUpdates.setEnabled(isForeground && this.isOnline);
    if (!isForeground) return;
    this.replica.referenceData.markStale();
    this.syncJob.startNow();
  }

  /** Sends every pending mutation and pulls every change, or rejects. */
  synchronise(): Promise<void> {
    return this.syncJob.runNow();
  }

  /** The audit log downloads in the background after each pull. This waits for it. */
  synchroniseAuditLog(): Promise<void> {
    return this.auditJob.runNow();
  }

  /** Runs a request that needs the server to have the pending edits, then pulls its effects. */
  async runOnlineAction<Result>(action: (apiClient: ApiClient) => Promise<Result>) {
    await this.synchronise();
    try {
      return await action(this.options.apiClient);
    } finally {
      // The outcome of the action stands even if this pull fails. The job retries it.
      await this.synchronise().catch(() => undefined);
    }
  }

  /** Resolves once all of `inputs` are on disk and visible in `records`. */
  async submitMutations(inputs: readonly MutationInput[]): Promise<void> {
    await this.load();
    await this.replica.enqueueMutations(inputs);
    this.syncJob.schedule();
  }

  async retryFailedMutations(mutationIds: readonly string[]): Promise<void> {
    await this.replica.retryFailedMutations(mutationIds);
    this.syncJob.startNow();
  }

  discardFailedMutations(mutationIds: readonly string[]): Promise<void> {
    return this.replica.queue.update((state) => discardFailed(state, mutationIds));
  }

  getPendingMutations(): readonly QueuedMutation[] {
    return this.replica.queue.state.pending;
  }

  getFailedMutations(): readonly FailedMutation[] {
    return this.replica.queue.state.failed;
  }

  getReferenceData(): ResolvedReferenceData {
    return this.replica.getReferenceData();
  }

  getBundledReferenceData(): ReferenceData {
    return this.replica.referenceData.getData();
  }

  readFullRecord<E extends EntityName>(entity: E, id: string): Promise<FullRecord<E> | undefined> {
    return this.replica.readFullRecord(entity, id);
  }

  getStatus(): SyncStatus {
    return createSyncStatus({
      isOnline: this.isOnline,
      isLoaded: this.isLoaded,
      isCatchingUp: this.isCatchingUp,
      lastSyncedAt: this.replica.cache.lastSyncedAt,
      lastError: this.syncJob.lastError,
      cursor: this.replica.cache.cursor,
      queue: this.replica.queue.state,
      hasReferenceData: this.replica.referenceData.hasData,
    });
  }

  /** Reads the stored data once. After a failure, the next call tries again. */
  private load(): Promise<void> {
    this.loading ??= this.replica.load().then(
      () => {
        this.isLoaded = true;
        this.stateChanges.emit();
      },
      (cause: unknown) => {
        this.loading = null;
        throw new ApiError({ code: 'storage_failed', message: String(cause), cause });
      },
    );
    return this.loading;
  }

  private setOnline(isOnline: boolean): void {
    if (isOnline === this.isOnline) return;
    this.isOnline = isOnline;
    this.isCatchingUp = isOnline;
    this.liveUpdates.setEnabled(isOnline && this.isForeground);
    if (isOnline) this.syncJob.startNow();
    this.stateChanges.emit();
  }

  /** Pushes before every page, so that a long download does not hold back the user's edits. */
  private async exchangeChanges(): Promise<void> {
    await this.load();
    let isUpToDate = false;
    while (!isUpToDate) {
      if (!this.isOnline) throw createOfflineError();
      await this.pusher.pushPending();
      await this.replica.referenceData.refreshIfStale();
      isUpToDate = await this.puller.pullPage();
      this.stateChanges.emit();
    }
    this.auditJob.schedule();
  }

  private async downloadAuditEntries(): Promise<void> {
    const { epoch } = this.replica.cache.cursor;
    if (this.isOnline && epoch !== null) await this.auditLog.download(epoch);
  }
}
