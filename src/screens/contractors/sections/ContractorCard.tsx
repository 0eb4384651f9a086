import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Contractor } from '@/api/generated/schema';
import { ActionMenu, Card, Divider, IconBadge, Row, Stack, Tag, Text } from '@/components';
import { PendingMark } from '@/components/sync/PendingMark';
import { useFormat } from '@/i18n';
import { useOrganisation } from '@/sync';

import { useContractorActions } from '../hooks/useContractorActions';
import { QualificationSummary } from './QualificationSummary';

interface ContractorCardProps {
  contractor: Contractor;
  onEdit(): void;
}

export function ContractorCard({ contractor, onEdit }: ContractorCardProps) {
  const { id, name, siren, siret, qualifications } = contractor;
  const { t } = useTranslation('contractors');
  const format = useFormat();
  const isDefault = useOrganisation().defaultContractorId === id;
  const actions = useContractorActions(contractor, onEdit);

  return (
    <Card style={styles.card} testID="contractor-card">
      <Row align="flex-start">
        <IconBadge name="account-hard-hat-outline" />
        <Stack gap="xs" fill>
          <Row gap="sm" wrap>
            <Text variant="strong">{name}</Text>
            {isDefault && <Tag tone="accent" label={t('default')} />}
            <PendingMark entity="contractor" id={id} />
          </Row>
          <Text variant="detail" tone="muted">
            {`${t(siret ? 'siret' : 'siren')} ${format.siren(siret ?? siren)}`}
          </Text>
        </Stack>
        {actions.length > 0 && <ActionMenu label={t('actions', { name })} actions={actions} />}
      </Row>
      <Divider />
      {qualifications.length === 0 && (
        <Tag tone="warning" icon="alert-outline" label={t('qualifications.none')} />
      )}
      {qualifications.map((qualification, index) => (
        <QualificationSummary key={index} qualification={qualification} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});
