import { useTranslation } from 'react-i18next';

import { EmptyState, Screen, ScrollContent } from '@/components';

interface UnavailableScreenProps {
  title: string;
  reason: 'readOnly' | 'closed';
}

/** Replaces an operation picker that a viewer opened by a link, or whose batch has been closed. */
export function UnavailableScreen({ title, reason }: UnavailableScreenProps) {
  const { t } = useTranslation('batches');
  return (
    <Screen title={title}>
      <ScrollContent>
        <EmptyState
          illustration="documents"
          title={t(`picker.${reason}Title`)}
          message={t(`picker.${reason}Message`)}
        />
      </ScrollContent>
    </Screen>
  );
}
