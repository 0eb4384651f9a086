import type {
  Departement,
  IncomeBracket,
  IncomeCeilings,
  IncomeRow,
  ReferenceData,
} from '@/api/generated/schema';

/** The brackets that have a ceiling, from the lowest. */
export const CAPPED_BRACKETS = ['very_modest', 'modest', 'intermediate'] as const;
export const INCOME_BRACKETS = [...CAPPED_BRACKETS, 'high'] as const;

export interface Household {
  departement: Departement;
  householdSize: number;
  referenceIncome: string;
}

export interface BracketProposal {
  bracket: IncomeBracket;
  tableYear: number;
}

function getCeiling({ bySize, perExtraPerson }: IncomeCeilings, householdSize: number): number {
  const listedSize = Math.min(householdSize, bySize.length);
  return (bySize[listedSize - 1] ?? 0) + (householdSize - listedSize) * perExtraPerson;
}

function findLatestRow(rows: IncomeRow[], year: number): IncomeRow | undefined {
  return rows.filter((row) => row.year <= year).sort((a, b) => b.year - a.year)[0];
}

/** Proposes a bracket from the latest table published by `date`. Ceilings are inclusive. */
export function proposeIncomeBracket(
  referenceData: Pick<ReferenceData, 'income'>,
  { departement, householdSize, referenceIncome }: Household,
  date: string,
): BracketProposal | undefined {
  const row = findLatestRow(
    referenceData.income.filter(({ region }) => region === departement.incomeRegion),
    Number(date.slice(0, 4)),
  );
  if (!row) return undefined;
  const bracket = CAPPED_BRACKETS.find(
    (candidate) => Number(referenceIncome) <= getCeiling(row[candidate], householdSize),
  );
  return { bracket: bracket ?? 'high', tableYear: row.year };
}
