import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Contractor, GrantApplication } from '@/api/generated/schema';
import { Card, getStatusColor, Row, Stack, StatusChip, Tag, Text } from '@/components';
import type { ExpiringQualification } from '@/domain/pipeline/actionItems';
import { getClientFullName } from '@/domain/projects';
import { useFormat } from '@/i18n';
import { useRecord } from '@/sync';
import { textColors } from '@/theme';

export function QualificationRow({ contractor, qualification }: ExpiringQualification<Contractor>) {
  const { t } = useTranslation('pipeline');
  const format = useFormat();
  const navigation = useNavigation();
  return (
    <Card stripColor={textColors.warning} onPress={() => navigation.navigate('Contractors')}>
      <Text variant="strong">{contractor.name}</Text>
      <Row gap="sm" justify="space-between" wrap>
        <Text variant="detail" tone="muted">
          {qualification.number}
        </Text>
        <Tag
          tone="warning"
          icon="clock-outline"
          label={t('actions.expiresOn', { date: format.date(qualification.validTo) })}
        />
      </Row>
    </Card>
  );
}

export function GrantRow({ grant }: { grant: GrantApplication }) {
  const { t } = useTranslation('pipeline');
  const format = useFormat();
  const navigation = useNavigation();
  const { projectId, applicationNumber, submittedAt } = grant;
  const project = useRecord('project', projectId);
  const operation = useRecord('operation', grant.operationId);
  const submissionText =
    submittedAt && t('actions.submittedOn', { date: format.date(submittedAt) });

  return (
    <Card
      stripColor={getStatusColor('grant', grant.status)}
      onPress={() => navigation.navigate('ProjectDetail', { projectId, tab: 'payments' })}
    >
      <Row align="flex-start">
        <Stack gap="none" fill>
          <Text variant="strong" numberOfLines={1}>
            {project && getClientFullName(project)}
          </Text>
          <Text variant="detail" tone="muted">
            {[operation?.sheetCode, applicationNumber, submissionText].filter(Boolean).join(' · ')}
          </Text>
        </Stack>
        <Stack gap="xs" align="flex-end">
          <Text variant="strong">{format.money(grant.amount)}</Text>
          <StatusChip kind="grant" status={grant.status} />
        </Stack>
      </Row>
    </Card>
  );
}
