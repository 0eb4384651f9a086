import { useMemo } from 'react';

import type { OperationSummary } from '@/api/records';
import type { Option } from '@/components';
import { sortByName } from '@/domain/batch/ordering';
import { listSignatureMonths } from '@/domain/pipeline/columns';
import { useFormat } from '@/i18n';
import { useRecords } from '@/sync';

export function useNamedOptions(entity: 'obligatedParty' | 'contractor'): Option<string>[] {
  const records = useRecords(entity);
  return useMemo(
    () => sortByName(records).map(({ id, name }) => ({ value: id, label: name })),
    [records],
  );
}

export function useMonthOptions(operations: readonly OperationSummary[]): Option<string>[] {
  const format = useFormat();
  return useMemo(
    () =>
      listSignatureMonths(operations).map((month) => ({
        value: month,
        label: format.month(month),
      })),
    [operations, format],
  );
}
