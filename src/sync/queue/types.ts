import type { ApiErrorCode } from '@/api/ApiError';
import type { FieldError, Mutation } from '@/api/generated/schema';

import type { Fields } from '../types';

export interface QueuedMutation {
  mutation: Mutation;
  /** The fields that name the record and its parents. They outlive its deletion. */
  identity: Fields;
  /** The values that the mutation replaces. */
  previousFields: Fields;
}

export interface MutationFailure {
  /** `lost_in_restore`: the server had accepted the edit, then was restored from a backup. */
  code: ApiErrorCode | 'lost_in_restore';
  fieldErrors: FieldError[];
}

export interface FailedMutation extends QueuedMutation {
  failure: MutationFailure;
}

export interface AcknowledgedMutation extends QueuedMutation {
  /** The epoch in which the server accepted it. */
  epoch: string;
  acknowledgedAt: string;
  /** False until a pull has brought its effects into the cache. */
  isPulled: boolean;
}

/** Each list is in the order of submission. */
export interface QueueState {
  pending: readonly QueuedMutation[];
  failed: readonly FailedMutation[];
  acknowledged: readonly AcknowledgedMutation[];
}
