import type { Contractor, Qualification } from '@/api/generated/schema';
import { countDaysBetween } from '@/domain/dates';

/** The categories of décret 2014-812, article 1, that the bundled sheets cite. */
export const RGE_CATEGORIES = [2, 3, 4, 5, 6, 8, 9, 10, 11, 12, 13, 14, 15] as const;

type RgeCategory = (typeof RGE_CATEGORIES)[number];
type QualificationState = 'upcoming' | 'valid' | 'expiring' | 'expired';

const EXPIRY_NOTICE_DAYS = 60;

export function isRgeCategory(category: number): category is RgeCategory {
  return RGE_CATEGORIES.some((known) => known === category);
}

export function getQualificationState(
  { validFrom, validTo }: Qualification,
  today: string,
): QualificationState {
  if (today < validFrom) return 'upcoming';
  if (today > validTo) return 'expired';
  return countDaysBetween(today, validTo) <= EXPIRY_NOTICE_DAYS ? 'expiring' : 'valid';
}

/** A SIRET is the SIREN followed by five digits. */
export function isSiretOfAnotherFirm({ siren, siret }: Partial<Contractor>): boolean {
  return !!siren && !!siret && !siret.startsWith(siren);
}
