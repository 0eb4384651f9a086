import { useTranslation } from 'react-i18next';

import { Screen } from '@/components';
import type { ScreenProps } from '@/navigation/types';

import { useHistoryExport } from './hooks/useHistoryExport';
import { useRecordNames } from './hooks/useRecordNames';
import { AuditList } from './sections/AuditList';

/** The audit log of one project or one batch. */
export function HistoryScreen({ route }: ScreenProps<'History'>) {
  const { t } = useTranslation('audit');
  const { projectId, batchId } = route.params ?? {};
  const { getName } = useRecordNames();
  const actions = useHistoryExport(batchId);
  return (
    <Screen
      title={t('historyTitle')}
      subtitle={getName('project', projectId) || getName('batch', batchId)}
      actions={actions}
    >
      <AuditList filter={{ projectId, batchId }} />
    </Screen>
  );
}
