import Big from 'big.js';

import type { Settlement } from '@/api/generated/schema';

type Payment = Pick<Settlement, 'amount' | 'paidAt' | 'reference'>;

function normalizeReference(reference: string): string {
  return reference.replace(/\s/g, '').toUpperCase();
}

/** True when a settlement that is not voided has the same reference, date and amount. */
export function isDuplicateSettlement(
  payment: Payment,
  settlements: readonly (Payment & Pick<Settlement, 'voidReason'>)[],
): boolean {
  return settlements.some(
    (settlement) =>
      settlement.voidReason === null &&
      settlement.paidAt === payment.paidAt &&
      Big(settlement.amount).eq(payment.amount) &&
      normalizeReference(settlement.reference) === normalizeReference(payment.reference),
  );
}
