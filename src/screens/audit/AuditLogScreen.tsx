import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterSelect, Row, Screen } from '@/components';
import { getClientFullName, getProjectLocality, sortNewestFirst } from '@/domain/projects';
import { useRecords } from '@/sync';

import { useHistoryExport } from './hooks/useHistoryExport';
import { AuditList, type AuditFilter } from './sections/AuditList';

function AuditFilters({
  filter,
  onChange,
}: {
  filter: AuditFilter;
  onChange(filter: AuditFilter): void;
}) {
  const { t } = useTranslation('audit');
  const projects = useRecords('project');
  const batches = useRecords('batch');
  const parties = useRecords('obligatedParty');

  const projectOptions = useMemo(
    () =>
      sortNewestFirst(projects).map((project) => ({
        value: project.id,
        label: getClientFullName(project),
        description: getProjectLocality(project),
      })),
    [projects],
  );
  const batchOptions = sortNewestFirst(batches).map(
    ({ id, reference, name, obligatedPartyId }) => ({
      value: id,
      label: [reference, name].filter(Boolean).join(' · ') || t('filters.batch'),
      description: parties.find((party) => party.id === obligatedPartyId)?.name,
    }),
  );

  // Choosing one filter clears the other.
  return (
    <Row gap="sm" wrap>
      <FilterSelect
        label={t('filters.project')}
        allLabel={t('filters.allProjects')}
        icon="home-city-outline"
        options={projectOptions}
        value={filter.projectId ?? null}
        onChange={(projectId) => onChange(projectId ? { projectId } : { batchId: filter.batchId })}
      />
      <FilterSelect
        label={t('filters.batch')}
        allLabel={t('filters.allBatches')}
        icon="package-variant-closed"
        options={batchOptions}
        value={filter.batchId ?? null}
        onChange={(batchId) => onChange(batchId ? { batchId } : { projectId: filter.projectId })}
      />
    </Row>
  );
}

export function AuditLogScreen() {
  const { t } = useTranslation('audit');
  const [filter, setFilter] = useState<AuditFilter>({});
  const actions = useHistoryExport(filter.batchId);
  return (
    <Screen title={t('title')} actions={actions}>
      <AuditList filter={filter} header={<AuditFilters filter={filter} onChange={setFilter} />} />
    </Screen>
  );
}
