import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen, SearchBar, SkeletonList, VirtualList } from '@/components';
import { matchesSearch } from '@/domain/input';
import { usePermissions, useRecord, useRecords, useSyncStatusField } from '@/sync';

import { ContractorCard } from './sections/ContractorCard';
import { ContractorDialog } from './sections/ContractorDialog';

export function ContractorsScreen() {
  const { t } = useTranslation(['contractors', 'common']);
  const { canEdit } = usePermissions();
  const isDownloading = useSyncStatusField('isDownloading');
  const contractors = useRecords('contractor');
  const [query, setQuery] = useState('');
  const [dialog, setDialog] = useState<{ contractorId?: string } | null>(null);
  const editedContractor = useRecord('contractor', dialog?.contractorId);
  const matches = contractors
    .filter(({ name, siren, siret }) => matchesSearch(query, name, siret ?? siren))
    .sort((a, b) => a.name.localeCompare(b.name));
  const addAction = { label: t('add'), icon: 'plus' as const, onPress: () => setDialog({}) };

  function renderEmptyState() {
    if (isDownloading) return <SkeletonList />;
    if (contractors.length > 0) {
      return <EmptyState illustration="search" title={t('common:noResults')} />;
    }
    return (
      <EmptyState
        illustration="people"
        title={t('emptyTitle')}
        message={t('emptyMessage')}
        action={canEdit ? addAction : undefined}
      />
    );
  }

  return (
    <Screen title={t('title')} actions={canEdit ? [{ ...addAction, isPrimary: true }] : []}>
      <VirtualList
        data={matches}
        maxColumnCount={2}
        header={
          contractors.length > 0 && (
            <SearchBar value={query} onChangeText={setQuery} placeholder={t('search')} />
          )
        }
        empty={renderEmptyState()}
        renderItem={(contractor) => (
          <ContractorCard
            contractor={contractor}
            onEdit={() => setDialog({ contractorId: contractor.id })}
          />
        )}
      />
      {dialog && <ContractorDialog contractor={editedContractor} onClose={() => setDialog(null)} />}
    </Screen>
  );
}
