import { toApiError } from '@/api/ApiError';

/** A device can also report a connection that does not reach the server. */
export function isDisconnectionError(error: unknown): boolean {
  const { code } = toApiError(error);
  return code === 'offline' || code === 'network_unreachable';
}
