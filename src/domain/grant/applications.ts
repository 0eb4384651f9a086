import type { GrantApplication } from '@/api/generated/schema';

/** The grantAmount of an operation. A refused or withdrawn application brings nothing. */
export function getMirroredGrantAmount(
  application: Pick<GrantApplication, 'status' | 'amount'> | undefined,
): string | null {
  if (!application || application.status === 'refused' || application.status === 'withdrawn') {
    return null;
  }
  return application.amount;
}
