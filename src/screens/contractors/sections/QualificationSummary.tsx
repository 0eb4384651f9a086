import { useTranslation } from 'react-i18next';

import type { Qualification } from '@/api/generated/schema';
import { Row, Stack, Tag, Text } from '@/components';
import { getQualificationState } from '@/domain/cee/qualifications';
import { getToday } from '@/domain/dates';
import { useFormat } from '@/i18n';

import { useCategoryLabel } from '../hooks/useCategoryLabel';

const STATE_TAGS = {
  upcoming: { tone: 'info', icon: 'clock-outline' },
  valid: { tone: 'success', icon: 'check-circle-outline' },
  expiring: { tone: 'warning', icon: 'alert-outline' },
  expired: { tone: 'error', icon: 'close-circle-outline' },
} as const;

export function QualificationSummary({ qualification }: { qualification: Qualification }) {
  const { t } = useTranslation('contractors');
  const format = useFormat();
  const getCategoryLabel = useCategoryLabel();
  const state = getQualificationState(qualification, getToday());
  const label = t(`qualifications.state.${state}`, {
    validFrom: format.date(qualification.validFrom),
    validTo: format.date(qualification.validTo),
  });

  return (
    <Stack gap="xs">
      <Row gap="sm" wrap>
        <Text variant="label">{qualification.number}</Text>
        <Tag {...STATE_TAGS[state]} label={label} />
      </Row>
      <Text variant="detail" tone="muted">
        {qualification.categories.map(getCategoryLabel).join(' · ')}
      </Text>
    </Stack>
  );
}
