import { useTranslation } from 'react-i18next';

import { Card, Row, Stack, Tag, Text } from '@/components';
import { getToday } from '@/domain/dates';
import { useFormat } from '@/i18n';

import type { ProposalVersion } from '../hooks/useProposalVersions';

export function VersionTitle({ proposal }: { proposal: ProposalVersion }) {
  const { t } = useTranslation('proposal');
  const { version, validUntil, isOutdated } = proposal;
  const isExpired = validUntil !== null && validUntil < getToday();
  return (
    <Row gap="sm" wrap>
      <Text variant="strong">{version === null ? t('newVersion') : t('version', { version })}</Text>
      {version === null && <Tag label={t('status.pending')} tone="info" icon="clock-outline" />}
      {isOutdated && <Tag label={t('status.outdated')} tone="warning" icon="history" />}
      {isExpired && <Tag label={t('status.expired')} icon="calendar-remove-outline" />}
    </Row>
  );
}

interface VersionCardProps {
  proposal: ProposalVersion;
  isSelected?: boolean;
  onPress(): void;
}

export function VersionCard({ proposal, isSelected, onPress }: VersionCardProps) {
  const { t } = useTranslation(['proposal', 'simulation']);
  const format = useFormat();
  const figures = [
    format.quantity(proposal.kWp, t('simulation:units.kWp'), 2, 1),
    format.quantity(proposal.annualKWh, 'kWh'),
    format.money(proposal.systemCost),
  ];
  return (
    <Card onPress={onPress} isSelected={isSelected} testID="proposal-version">
      <Stack gap="xs">
        <VersionTitle proposal={proposal} />
        <Text variant="detail" tone="secondary">
          {figures.join(' · ')}
        </Text>
        <Text variant="caption" tone="muted">
          {format.dateTime(proposal.createdAt)}
          {proposal.validUntil &&
            `\n${t('validUntil', { date: format.date(proposal.validUntil) })}`}
        </Text>
      </Stack>
    </Card>
  );
}

export interface VersionListProps {
  versions: readonly ProposalVersion[];
  selectedId: string | undefined;
  onSelect(proposalId: string): void;
}

export function VersionList({ versions, selectedId, onSelect }: VersionListProps) {
  return (
    <Stack gap="md">
      {versions.map((proposal) => (
        <VersionCard
          key={proposal.id}
          proposal={proposal}
          isSelected={proposal.id === selectedId}
          onPress={() => onSelect(proposal.id)}
        />
      ))}
    </Stack>
  );
}
