import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

/** For a list that has items, none of which passes the search and the filters. */
export function NoMatchState({ title, onClearFilters }: { title: string; onClearFilters(): void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="search"
      title={title}
      message={t('noMatchHint')}
      action={{ label: t('actions.clearFilters'), variant: 'secondary', onPress: onClearFilters }}
    />
  );
}
