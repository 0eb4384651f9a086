import { v4 as createUuid } from 'uuid';

/** Returns a random UUID for a new record or mutation. */
export function createId(): string {
  return createUuid();
}
