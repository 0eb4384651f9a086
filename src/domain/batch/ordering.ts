import type { Operation } from '@/api/generated/schema';

/** Orders ISO dates and instants, with null first. */
export function compareDates(left: string | null, right: string | null): number {
  if (left === right) return 0;
  return (left ?? '') < (right ?? '') ? -1 : 1;
}

/** The order of creation, which is also that of references and of the exports. */
export function sortByReference<Member extends Pick<Operation, 'reference' | 'createdAt'>>(
  operations: readonly Member[],
): Member[] {
  return [...operations].sort((left, right) => {
    if (left.reference === null || right.reference === null) {
      return compareDates(left.createdAt, right.createdAt);
    }
    return left.reference < right.reference ? -1 : 1;
  });
}

export function sortByName<Named extends { name: string }>(records: readonly Named[]): Named[] {
  return [...records].sort((left, right) => left.name.localeCompare(right.name, 'fr'));
}
