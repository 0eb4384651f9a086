import { useTranslation } from 'react-i18next';

import { Stack, Text } from '@/components';
import { useFormat } from '@/i18n';

import type { ProjectFigures } from '../hooks/useProjectFigures';

/** The total kWh cumac of a project, or the power of one that is solar only. */
export function ProjectFigure({ cumac, kWp }: ProjectFigures) {
  const { t } = useTranslation('projects');
  const format = useFormat();
  const isSolarOnly = cumac === null && kWp !== null;

  return (
    <Stack gap="none" align="flex-end">
      <Text variant="heading" tone={cumac || isSolarOnly ? 'primary' : 'muted'}>
        {isSolarOnly ? format.number(kWp, 2) : format.number(cumac)}
      </Text>
      <Text variant="caption" tone="muted">
        {t(isSolarOnly ? 'powerUnit' : 'cumacUnit')}
      </Text>
    </Stack>
  );
}
