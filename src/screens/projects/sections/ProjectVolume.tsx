import { useTranslation } from 'react-i18next';

import { Stack, Text } from '@/components';
import { sumProjectCumac } from '@/domain/projects';
import { useFormat } from '@/i18n';
import { useRecords } from '@/sync';

/** The total kWh cumac of a project, right-aligned. */
export function ProjectVolume({ projectId }: { projectId: string }) {
  const { t } = useTranslation('projects');
  const format = useFormat();
  const total = sumProjectCumac(useRecords('operation', { projectId }));

  return (
    <Stack gap="none" align="flex-end">
      <Text variant="heading" tone={total ? 'primary' : 'muted'}>
        {format.number(total)}
      </Text>
      <Text variant="caption" tone="muted">
        {t('cumacUnit')}
      </Text>
    </Stack>
  );
}
