import { toApiError } from '@/api/ApiError';
import type { Membership } from '@/api/generated/schema';
import { useSession } from '@/session';

/** Returns a function that awaits a new membership, then opens its organisation. */
export function useJoinOrganisation(): (request: Promise<Membership>) => Promise<void> {
  const session = useSession();
  return async (request) => {
    try {
      await request;
    } catch (error) {
      // An earlier attempt whose response was lost, or another device, may have succeeded.
      const { code } = toApiError(error);
      if (code === 'already_member' || code === 'invitation_expired') await session.reloadUser();
      throw error;
    }
    await session.reloadUser();
  };
}
