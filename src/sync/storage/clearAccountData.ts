import type { KeyValueStorage } from '@/platform/types';

import type { Account } from '../types';
import { getAccountKeyPrefix, removeKeysByPrefix } from './AccountStorage';

/** Erases the cache and queue of an account whose engine is not running. */
export function clearAccountData(
  storage: KeyValueStorage,
  account: Pick<Account, 'userId' | 'orgId'>,
): Promise<void> {
  return removeKeysByPrefix(storage, getAccountKeyPrefix(account));
}
