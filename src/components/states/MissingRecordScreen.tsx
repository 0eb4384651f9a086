import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Screen } from '../layout/Screen';
import { ScrollContent } from '../layout/ScrollContent';
import { EmptyState } from './EmptyState';

/** Replaces a screen whose record was deleted while it was open. */
export function MissingRecordScreen({ title }: { title: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={title}>
      <ScrollContent>
        <EmptyState
          illustration="search"
          title={t('errors.missingTitle')}
          message={t('errors.missingMessage')}
          action={{ label: t('actions.close'), variant: 'secondary', onPress: navigation.goBack }}
        />
      </ScrollContent>
    </Screen>
  );
}
