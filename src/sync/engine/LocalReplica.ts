import { ApiError } from '@/api/ApiError';
import type { EntityName, Mutation } from '@/api/generated/schema';
import type { FullRecord } from '@/api/records';
import type { SyncService } from '@/api/services/syncService';
import { getToday } from '@/domain/dates';

import { getCompleteVersion } from '../cache/cursor';
import { RecordCache } from '../cache/RecordCache';
import { ReferenceDataCache } from '../cache/ReferenceDataCache';
import { describeMutation } from '../queue/describeMutation';
import { MutationQueue } from '../queue/MutationQueue';
import { listUnconfirmedMutations, retryFailed } from '../queue/transitions';
import { applyMutation, LOCAL_RULES } from '../rules/applyMutation';
import { createReferenceDataResolver } from '../rules/createReferenceDataResolver';
import type { ResolvedReferenceData } from '../rules/resolveReferenceData';
import type { AccountStorage } from '../storage/AccountStorage';
import { RecordDraft } from '../store/RecordDraft';
import { RecordView } from '../store/RecordView';
import type { RecordReader } from '../store/types';
import type { Account, Fields, MutationInput } from '../types';

interface LocalReplicaOptions {
  account: Account;
  storage: AccountStorage;
  service: SyncService;
  getNow(): Date;
  createId(): string;
  reportError(error: unknown): void;
}

/** The device's copy of the organisation: the cache, the queue, and the view that joins them. */
export class LocalReplica {
  readonly cache: RecordCache;
  readonly referenceData: ReferenceDataCache;
  readonly queue: MutationQueue;
  readonly view: RecordView;
  /** What checking a new mutation computed. The view reuses it unless a record changes first. */
  private readonly checkedEffects = new Map<Mutation, RecordDraft>();
  private readonly resolveReferenceData = createReferenceDataResolver(() =>
    this.referenceData.getData(),
  );

  constructor(private readonly options: LocalReplicaOptions) {
    const { storage, service, createId } = options;
    this.cache = new RecordCache(storage);
    this.referenceData = new ReferenceDataCache(storage, service);
    this.queue = new MutationQueue(storage, createId());
    this.view = new RecordView(this.cache.records, (mutation, records) =>
      this.replayMutation(mutation, records),
    );

    this.view.changes.subscribe(() => this.checkedEffects.clear());
    this.cache.changes.subscribe((changedIds) => this.view.markStale(changedIds));
    this.referenceData.changes.subscribe(() => this.view.markStale());
    this.queue.changes.subscribe(() =>
      this.view.setMutations(listUnconfirmedMutations(this.queue.state)),
    );
  }

  async load(): Promise<void> {
    await this.cache.load();
    await this.referenceData.load();
    await this.queue.load();
  }

  getReferenceData(): ResolvedReferenceData {
    return this.resolveReferenceData(this.view);
  }

  async readFullRecord<E extends EntityName>(entity: E, id: string) {
    const details = await this.cache.details.readDetails(entity, id);
    const summary = this.view.get(entity, id);
    // A summary has detail fields of its own when an unconfirmed mutation sets them.
    return summary && ({ ...details, ...summary } as FullRecord<E>);
  }

  /** Queues all of `inputs`, or none if a rule refuses one or the disk is full. */
  enqueueMutations(inputs: readonly MutationInput[]): Promise<void> {
    const mutations = inputs
      .map((input) => this.createMutation(input))
      .filter(({ action, fields }) => action !== 'update' || Object.keys(fields).length > 0);
    return this.queue.update((state) => {
      const records = new RecordDraft(this.view);
      const queued = mutations.map((mutation) => {
        const effects = this.applyMutation(mutation, records);
        const description = describeMutation(mutation, records, effects);
        this.checkedEffects.set(mutation, effects);
        records.merge(effects);
        return description;
      });
      return { ...state, pending: [...state.pending, ...queued] };
    });
  }

  /** A retry is a new edit: with its old id, the server would replay the refusal. */
  retryFailedMutations(mutationIds: readonly string[]): Promise<void> {
    return this.queue.update((state) =>
      retryFailed(state, mutationIds, (mutation) => this.stampMutation(mutation)),
    );
  }

  private createMutation(input: MutationInput): Mutation {
    const { entity, id: entityId, action } = input;
    // The copy drops undefined values, and equals what a restart would read back.
    const fields = action === 'delete' ? {} : (JSON.parse(JSON.stringify(input.fields)) as Fields);
    return this.stampMutation({ entity, entityId, action, fields });
  }

  private stampMutation(edit: Omit<Mutation, 'id' | 'editedAt'>): Mutation {
    const { createId, getNow } = this.options;
    const mutation: Mutation = { ...edit, id: createId(), editedAt: getNow().toISOString() };
    if (edit.action === 'delete') mutation.baseVersion = getCompleteVersion(this.cache.cursor);
    return mutation;
  }

  private applyMutation(mutation: Mutation, records: RecordReader): RecordDraft {
    return applyMutation(mutation, records, {
      account: this.options.account,
      today: getToday(this.options.getNow()),
      rules: LOCAL_RULES,
      resolveReferenceData: this.resolveReferenceData,
    });
  }

  /** A mutation that the rules now refuse shows no effect, and waits for the server's answer. */
  private replayMutation(mutation: Mutation, records: RecordReader): RecordDraft | null {
    try {
      return this.checkedEffects.get(mutation) ?? this.applyMutation(mutation, records);
    } catch (error) {
      if (!(error instanceof ApiError)) this.options.reportError(error);
      return null;
    }
  }
}
