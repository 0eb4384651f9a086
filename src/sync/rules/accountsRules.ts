import { ApiError, type ApiErrorCode } from '@/api/ApiError';
import { getInvitationExpiry, isLastAdmin } from '@/domain/accounts';

import type { AreaRules } from './types';

function createConflict(code: ApiErrorCode, message: string): ApiError {
  return new ApiError({ code, status: 409, message });
}

export const accountsRules: AreaRules = {
  beforeWrite: {
    member({ before, after }, { records }) {
      if (before && after?.role !== 'admin' && isLastAdmin(records.list('member'), before.userId)) {
        throw createConflict('last_admin', 'The organisation needs another admin first');
      }
    },
    invitation({ before, after }, { records }) {
      if (before || !after) return;
      const { email } = after;
      if (records.list('member', { email }).length > 0) {
        throw createConflict('already_member', 'email is that of a member');
      }
      if (records.list('invitation', { email }).length > 0) {
        throw createConflict('already_invited', 'email already has an invitation');
      }
    },
  },
  afterWrite: {
    member({ before, after }, { records }) {
      if (!before || after?.role === 'admin') return;
      for (const { id } of records.list('invitation', { invitedBy: before.userId })) {
        records.remove('invitation', id);
      }
    },
    invitation({ action, id, fields }, { records, account, now }) {
      if (action !== 'create' && !fields.resend) return;
      records.patch('invitation', id, {
        invitedBy: account.userId,
        expiresAt: getInvitationExpiry(now),
        sentAt: null,
      });
    },
  },
};
