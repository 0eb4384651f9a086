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

interface BracketProposal {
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

/** Returns the household's ceilings in the latest table published by `date`. */
export function listIncomeCeilings(
  referenceData: Pick<ReferenceData, 'income'>,
  departement: Departement,
  householdSize: number,
  date: string,
) {
  const row = findLatestRow(
    referenceData.income.filter(({ region }) => region === departement.incomeRegion),
    Number(date.slice(0, 4)),
  );
  if (!row) return undefined;
  const ceilings = {
    very_modest: getCeiling(row.very_modest, householdSize),
    modest: getCeiling(row.modest, householdSize),
    intermediate: getCeiling(row.intermediate, householdSize),
  };
  return { tableYear: row.year, ceilings };
}

/** Ceilings are inclusive. */
export function proposeIncomeBracket(
  referenceData: Pick<ReferenceData, 'income'>,
  { departement, householdSize, referenceIncome }: Household,
  date: string,
): BracketProposal | undefined {
  const table = listIncomeCeilings(referenceData, departement, householdSize, date);
  if (!table) return undefined;
  const bracket = CAPPED_BRACKETS.find((name) => Number(referenceIncome) <= table.ceilings[name]);
  return { bracket: bracket ?? 'high', tableYear: table.tableYear };
}
