import type { EntityName } from '@/api/generated/schema';
import type { FullRecord, UpdateFields } from '@/api/records';

import { diffFields } from './rules/mergeFields';

/** Returns the fields of the update that turns `before` into `after`. */
export function listChangedFields<E extends EntityName>(
  entity: E,
  before: Partial<FullRecord<E>>,
  after: Partial<FullRecord<E>>,
): UpdateFields<E> {
  return diffFields(entity, before, after) as UpdateFields<E>;
}
