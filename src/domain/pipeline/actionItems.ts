import Big from 'big.js';

import type { Batch, Contractor, GrantApplication, Operation } from '@/api/generated/schema';
import { getBalance } from '@/domain/batch/amounts';
import { getActiveFilingDeadline, getNoticeLimit } from '@/domain/batch/filingDeadline';
import { compareDates } from '@/domain/batch/ordering';

type Qualification = Contractor['qualifications'][number];

/** Returns the operations that must be filed within 60 days, the most urgent first. */
export function listOperationsNearDeadline<
  Member extends Pick<Operation, 'completedAt' | 'isRejected' | 'batchId'>,
>(
  operations: readonly Member[],
  batchesById: ReadonlyMap<string, Pick<Batch, 'status'>>,
  today: string,
): Member[] {
  const limit = getNoticeLimit(today);
  return operations
    .filter((operation) => {
      const { batchId } = operation;
      const batch = batchId === null ? undefined : batchesById.get(batchId);
      const deadline = getActiveFilingDeadline(operation, batch?.status ?? null);
      return deadline !== null && deadline >= today && deadline <= limit;
    })
    .sort((left, right) => compareDates(left.completedAt, right.completedAt));
}

export interface ExpiringQualification<Holder> {
  contractor: Holder;
  qualification: Qualification;
}

function isRenewed(expiring: Qualification, qualifications: readonly Qualification[]): boolean {
  return expiring.categories.every((category) =>
    qualifications.some(
      ({ categories, validTo }) => validTo > expiring.validTo && categories.includes(category),
    ),
  );
}

/** Returns the RGE qualifications that end within 60 days and have no successor. */
export function listExpiringQualifications<Holder extends Pick<Contractor, 'qualifications'>>(
  contractors: readonly Holder[],
  today: string,
): ExpiringQualification<Holder>[] {
  const limit = getNoticeLimit(today);
  return contractors
    .flatMap((contractor) =>
      contractor.qualifications
        .filter(({ validTo }) => validTo >= today && validTo <= limit)
        .filter((qualification) => !isRenewed(qualification, contractor.qualifications))
        .map((qualification) => ({ contractor, qualification })),
    )
    .sort((left, right) => compareDates(left.qualification.validTo, right.qualification.validTo));
}

/** Returns the closed batches that are not fully settled, the oldest first. */
export function listBatchesWithBalanceDue<
  Member extends Pick<Batch, 'closedAt' | 'expectedAmount' | 'settledAmount'>,
>(batches: readonly Member[]): Member[] {
  return batches
    .filter((batch) => batch.closedAt !== null && getBalance(batch).state === 'due')
    .sort((left, right) => compareDates(left.closedAt, right.closedAt));
}

/**
 * Returns the applications that await ANAH's decision or payment, the oldest first. The application
 * of a resubmitted operation is replaced by that of the copy.
 */
export function listPendingGrants<
  Member extends Pick<GrantApplication, 'operationId' | 'status' | 'submittedAt'>,
>(
  grants: readonly Member[],
  operations: readonly Pick<Operation, 'id' | 'resubmittedFromId'>[],
): Member[] {
  const applicantIds = new Set(grants.map(({ operationId }) => operationId));
  const replacedIds = new Set(
    operations
      .filter(({ id }) => applicantIds.has(id))
      .map(({ resubmittedFromId }) => resubmittedFromId),
  );
  return grants
    .filter(({ operationId }) => !replacedIds.has(operationId))
    .filter(({ status }) => status === 'submitted' || status === 'granted')
    .sort((left, right) => compareDates(left.submittedAt, right.submittedAt));
}

export function sumBalances(
  batches: readonly Pick<Batch, 'expectedAmount' | 'settledAmount'>[],
): Big {
  return batches.reduce(
    (sum, batch) => sum.plus(batch.expectedAmount).minus(batch.settledAmount),
    Big(0),
  );
}
