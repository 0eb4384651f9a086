import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen, ScrollContent } from '@/components';
import { usePermissions } from '@/sync';

export function AdminGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation('sheetLibrary');
  if (usePermissions().isAdmin) return children;
  return (
    <Screen title={t('title')}>
      <ScrollContent>
        <EmptyState
          illustration="people"
          title={t('adminOnlyTitle')}
          message={t('adminOnlyMessage')}
        />
      </ScrollContent>
    </Screen>
  );
}
