import { ApiError } from '@/api/ApiError';
import type { EntityName, MutationAction, Role } from '@/api/generated/schema';
import { getRecordSchema } from '@/api/records';

import type { RecordReader } from '../store/types';
import type { Account } from '../types';

/** The member record follows a promotion or demotion at once, unlike the access token. */
export function getRole(records: RecordReader, account: Account): Role {
  return records.list('member', { userId: account.userId })[0]?.role ?? account.role;
}

export function requirePermission(role: Role, entity: EntityName, action: MutationAction): void {
  const { writeRole, actions } = getRecordSchema(entity);
  if (actions.includes(action) && (role === 'admin' || role === writeRole)) return;
  const message = `The role ${role} cannot ${action} a record of the entity ${entity}`;
  throw new ApiError({ code: 'forbidden', status: 403, message });
}
