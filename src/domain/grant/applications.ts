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

type ApplicationProgress = Pick<GrantApplication, 'status' | 'submittedAt' | 'amount' | 'paidAt'>;
export type ApplicationField = Exclude<keyof ApplicationProgress, 'status'>;

/** The fields that an application must have at each status. */
export const REQUIRED_FIELDS: Record<GrantApplication['status'], readonly ApplicationField[]> = {
  draft: [],
  submitted: ['submittedAt'],
  granted: ['submittedAt', 'amount'],
  paid: ['submittedAt', 'amount', 'paidAt'],
  refused: ['submittedAt'],
  withdrawn: [],
};

export function isPaidBeforeSubmission({
  submittedAt,
  paidAt,
}: Partial<ApplicationProgress>): boolean {
  return !!submittedAt && !!paidAt && paidAt < submittedAt;
}
