import { useTranslation } from 'react-i18next';

import { Screen, ScrollContent } from '@/components';
import { useSyncEngine } from '@/sync';

import { DeletionSection } from './sections/DeletionSection';
import { PasskeysSection } from './sections/PasskeysSection';

export function AccountScreen() {
  const { t } = useTranslation('settings');
  const { email } = useSyncEngine().account;
  return (
    <Screen title={t('account.title')} subtitle={email}>
      <ScrollContent width="narrow">
        <PasskeysSection />
        <DeletionSection />
      </ScrollContent>
    </Screen>
  );
}
