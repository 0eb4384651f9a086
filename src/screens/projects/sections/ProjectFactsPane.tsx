import { useTranslation } from 'react-i18next';

import type { Departement } from '@/api/generated/schema';
import { IconBadge, Row, Stack, Text } from '@/components';

export function ClimateZoneSummary({ departement }: { departement?: Departement }) {
  const { t } = useTranslation('projects');
  return (
    <Row testID="climate-zone">
      <IconBadge name="thermometer" tone={departement ? 'accent' : 'muted'} />
      <Stack gap="none" fill>
        <Text variant="heading">
          {departement ? t('zone', { zone: departement.climateZone }) : t('fields.climateZone')}
        </Text>
        <Text variant="detail" tone="muted">
          {departement ? `${departement.name} (${departement.code})` : t('form.zoneHint')}
        </Text>
      </Stack>
    </Row>
  );
}
