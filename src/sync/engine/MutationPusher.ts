import { ApiError, toApiError } from '@/api/ApiError';
import type { Mutation } from '@/api/generated/schema';
import type { SyncService } from '@/api/services/syncService';

import type { MutationQueue } from '../queue/MutationQueue';
import { applyPushResults, failMutations } from '../queue/transitions';

const MAX_MUTATION_COUNT = 200;
/** At most 3 bytes per UTF-16 unit keeps a request under the server's limit of 1 MB. */
const MAX_JSON_LENGTH = 300_000;
/** Statuses with which the server, or a proxy, refuses the content of a whole request. */
const INVALID_REQUEST_STATUSES = [400, 413, 422];

/** Sends the pending mutations, in order. */
export class MutationPusher {
  /** Shrinks after a timeout until the queue is empty, so that it also drains on a slow network. */
  private maxCount = MAX_MUTATION_COUNT;

  constructor(
    private readonly queue: MutationQueue,
    private readonly service: SyncService,
    private readonly orgId: string,
    private readonly getNow: () => Date,
  ) {}

  async pushPending(): Promise<void> {
    while (this.queue.state.pending.length > 0) {
      const mutations = this.takeMutations();
      try {
        await this.pushMutations(mutations);
      } catch (caught) {
        const error = toApiError(caught);
        if (error.code === 'timeout') this.maxCount = Math.ceil(mutations.length / 4);
        if (!INVALID_REQUEST_STATUSES.includes(error.status ?? 0)) throw error;
        // Halving isolates the mutation at fault, which must not block those behind it.
        if (mutations.length > 1) {
          this.maxCount = Math.ceil(mutations.length / 2);
        } else {
          const failures = new Map(mutations.map(({ id }) => [id, error]));
          await this.queue.update((state) => failMutations(state, failures));
          this.maxCount = MAX_MUTATION_COUNT;
        }
      }
    }
    this.maxCount = MAX_MUTATION_COUNT;
  }

  private takeMutations(): Mutation[] {
    const mutations: Mutation[] = [];
    let jsonLength = 0;
    for (const { mutation } of this.queue.state.pending.slice(0, this.maxCount)) {
      jsonLength += JSON.stringify(mutation).length;
      if (jsonLength > MAX_JSON_LENGTH && mutations.length > 0) break;
      mutations.push(mutation);
    }
    return mutations;
  }

  private async pushMutations(mutations: Mutation[]): Promise<void> {
    const response = await this.service.pushMutations({
      orgId: this.orgId,
      deviceId: this.queue.deviceId,
      sentAt: this.getNow().toISOString(),
      mutations,
    });
    await this.queue.update((state) => applyPushResults(state, response, this.getNow()));

    const firstPendingId = this.queue.state.pending[0]?.mutation.id;
    if (mutations.some(({ id }) => id === firstPendingId)) {
      const message = `The server gave no final result for the mutation ${firstPendingId}`;
      throw new ApiError({ code: 'service_unavailable', status: 503, message });
    }
  }
}
