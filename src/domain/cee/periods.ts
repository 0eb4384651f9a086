/** An inclusive range of YYYY-MM-DD dates. A null `validTo` has no end. */
export interface Period {
  validFrom: string;
  validTo: string | null;
}

export function isInPeriod(date: string, { validFrom, validTo }: Period): boolean {
  return validFrom <= date && (validTo === null || date <= validTo);
}

export function arePeriodsOverlapping(first: Period, second: Period): boolean {
  return isInPeriod(first.validFrom, second) || isInPeriod(second.validFrom, first);
}
