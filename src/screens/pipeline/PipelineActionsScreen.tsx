import { useTranslation } from 'react-i18next';

import { EmptyState, Screen, VirtualList } from '@/components';
import type { ScreenProps } from '@/navigation/types';
import { BatchCard } from '@/screens/batches/sections/BatchCard';

import { useActionItems, type ActionKind } from './hooks/useActionItems';
import { GrantRow, QualificationRow } from './sections/ActionRows';
import { OperationList } from './sections/OperationList';

function ActionList({ kind }: { kind: ActionKind }) {
  const { t } = useTranslation('pipeline');
  const items = useActionItems();
  const empty = (
    <EmptyState
      illustration="documents"
      title={t('actions.emptyTitle')}
      message={t(`actions.${kind}.empty`)}
    />
  );
  const listProps = { empty, maxColumnCount: 2 };

  switch (kind) {
    case 'deadlines':
      return <OperationList operations={items.deadlines} showsStatus empty={empty} />;
    case 'qualifications':
      return (
        <VirtualList
          {...listProps}
          data={items.qualifications}
          getKey={({ contractor, qualification }) =>
            `${contractor.id}/${contractor.qualifications.indexOf(qualification)}`
          }
          renderItem={(item) => <QualificationRow {...item} />}
        />
      );
    case 'balances':
      return (
        <VirtualList
          {...listProps}
          data={items.balances}
          renderItem={(batch) => <BatchCard batch={batch} />}
        />
      );
    case 'grants':
      return (
        <VirtualList
          {...listProps}
          data={items.grants}
          renderItem={(grant) => <GrantRow grant={grant} />}
        />
      );
  }
}

/** The records behind one of the pipeline's action cards. */
export function PipelineActionsScreen({ route }: ScreenProps<'PipelineActions'>) {
  const { t } = useTranslation('pipeline');
  const { kind } = route.params;
  return (
    <Screen title={t(`actions.${kind}.title`)} subtitle={t(`actions.${kind}.caption`)}>
      <ActionList key={kind} kind={kind} />
    </Screen>
  );
}
