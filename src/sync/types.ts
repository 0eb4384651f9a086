import type { EntityName, Role } from '@/api/generated/schema';
import type { CreateFields, UpdateFields } from '@/api/records';

export interface Account {
  userId: string;
  orgId: string;
  email: string;
  /** The role in the access token. The user's member record takes precedence over it. */
  role: Role;
}

export type Fields = Record<string, unknown>;

type MutationInputs = {
  [E in EntityName]:
    | { action: 'create'; entity: E; id: string; fields: CreateFields<E> }
    | { action: 'update'; entity: E; id: string; fields: UpdateFields<E> }
    | { action: 'delete'; entity: E; id: string };
};

/** One edit of the record `id`, as a screen submits it. */
export type MutationInput<E extends EntityName = EntityName> = MutationInputs[E];
