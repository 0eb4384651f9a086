import { useTranslation } from 'react-i18next';

import type { EntityName, ReferenceOverride } from '@/api/generated/schema';
import type { RecordSummary } from '@/api/records';
import type { Fields } from '@/domain/audit/events';
import { getClientFullName } from '@/domain/projects';
import { listSolarTableRows } from '@/domain/solar';
import { useLanguage } from '@/i18n';
import { useReferenceData, useSyncEngine } from '@/sync';

import { useTableText } from '../../sheetLibrary/hooks/useTableText';

type Namers = { [Entity in EntityName]: (record: Partial<RecordSummary<Entity>>) => unknown[] };

/** Names records for people. `deletedRecords` names those that are no longer in the cache. */
export function useRecordNames(deletedRecords?: ReadonlyMap<string, Fields>) {
  const { t } = useTranslation(['audit', 'sheetLibrary']);
  const language = useLanguage();
  const { records } = useSyncEngine();
  const { solar, income, grant } = useReferenceData();
  const { getSolarRowLabel, getIncomeRowLabel } = useTableText();

  function findRecord(entity: EntityName, id: string | null | undefined): Fields | undefined {
    return id ? (records.get(entity, id) ?? deletedRecords?.get(id)) : undefined;
  }

  function getTableRowName({ tableName, rowKey }: Partial<ReferenceOverride>) {
    if (tableName === 'grant') return grant.find(({ key }) => key === rowKey)?.label[language];
    if (tableName === 'income')
      return income.filter(({ key }) => key === rowKey).map(getIncomeRowLabel)[0];
    const row =
      tableName && listSolarTableRows(solar, tableName).find((other) => other.rowKey === rowKey);
    return row && getSolarRowLabel(row);
  }

  const namers: Namers = {
    organisation: ({ name }) => [name],
    member: ({ email }) => [email],
    invitation: ({ email }) => [email],
    obligatedParty: ({ name }) => [name],
    contractor: ({ name }) => [name],
    batch: ({ reference, name }) => [reference, name],
    settlement: ({ reference }) => [reference],
    sheet: ({ code, version }) => [code, version],
    referenceOverride: (row) => [
      row.tableName && t(`sheetLibrary:tables.names.${row.tableName}`),
      getTableRowName(row),
    ],
    project: ({ clientName = '', clientFirstName }) => [
      getClientFullName({ clientName, clientFirstName }),
    ],
    operation: ({ reference, sheetCode }) => [reference, sheetCode],
    grantApplication: ({ operationId }) => [getName('operation', operationId)],
    roofFace: ({ name, sortIndex = 0 }) => [
      name || t('values.faceName', { number: sortIndex + 1 }),
    ],
    shadeZone: ({ name, roofFaceId }) => [name, getName('roofFace', roofFaceId)],
    simulation: () => [],
    proposal: ({ version }) => [version && t('values.proposalVersion', { version })],
  };

  /** Returns an empty string for a record that is unknown or has no name. */
  function getName(entity: EntityName, id: string | null | undefined, fallback?: Fields): string {
    const record = findRecord(entity, id) ?? fallback;
    return record ? namers[entity](record).filter(Boolean).join(' · ') : '';
  }

  /** The name of a record, then that of the project or the batch that it belongs to. */
  function getSubject(entity: EntityName, id: string, fallback?: Fields): string {
    const record = findRecord(entity, id) ?? fallback;
    const parentName =
      entity === 'settlement'
        ? getName('batch', record?.batchId as string | undefined)
        : entity !== 'project' && getName('project', record?.projectId as string | undefined);
    return [getName(entity, id, fallback), parentName].filter(Boolean).join(' · ');
  }

  return { findRecord, getName, getSubject };
}

export type RecordNames = ReturnType<typeof useRecordNames>;
