import type { Contractor, Operation, Project } from '@/api/generated/schema';

interface ExportSource {
  operation: Pick<Operation, 'costAmount' | 'incentiveAmount'>;
  project: Pick<Project, 'clientFirstName' | 'city' | 'phone' | 'email'> | undefined;
  contractor: Pick<Contractor, 'siret'> | undefined;
}

/** The columns of the annex 6 table that come from optional fields. */
const OPTIONAL_COLUMNS = {
  clientFirstName: ({ project }: ExportSource) => project?.clientFirstName,
  city: ({ project }: ExportSource) => project?.city,
  phone: ({ project }: ExportSource) => project?.phone,
  email: ({ project }: ExportSource) => project?.email,
  contractor: ({ contractor }: ExportSource) => contractor,
  contractorSiret: ({ contractor }: ExportSource) => contractor?.siret,
  incentiveAmount: ({ operation }: ExportSource) => operation.incentiveAmount,
  costAmount: ({ operation }: ExportSource) => operation.costAmount,
};

type OptionalExportColumn = keyof typeof OPTIONAL_COLUMNS;

interface EmptyColumn {
  column: OptionalExportColumn;
  operationCount: number;
}

/** Returns the export columns that at least one operation leaves empty, in table order. */
export function listEmptyColumns(sources: readonly ExportSource[]): EmptyColumn[] {
  return (Object.keys(OPTIONAL_COLUMNS) as OptionalExportColumn[])
    .map((column) => ({
      column,
      operationCount: sources.filter((source) => !OPTIONAL_COLUMNS[column](source)).length,
    }))
    .filter(({ operationCount }) => operationCount > 0);
}
