import type { FactorRule, SheetDefinition } from '@/api/generated/schema';

/** An unconditional rule of factor 1 over the version's dates, for an admin to fill in. */
export function createFactorRule({ validFrom, validTo }: SheetDefinition): FactorRule {
  return {
    label: { fr: 'Facteur de votre organisation', en: 'Your organisation’s factor' },
    validFrom,
    validTo,
    factors: { very_modest: '1', modest: '1', intermediate: '1', high: '1' },
  };
}
