import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Grid, Icon, Row, Stack, Text, type IconName } from '@/components';
import { sumBalances } from '@/domain/pipeline/actionItems';
import { useFormat } from '@/i18n';
import { spacing } from '@/theme';

import { useActionItems, type ActionKind } from '../hooks/useActionItems';

interface ActionCardProps {
  kind: ActionKind;
  icon: IconName;
  count: number;
  /** Replaces the standard caption. */
  caption?: string;
  tone: 'warning' | 'info';
}

function ActionCard({ kind, icon, count, caption, tone }: ActionCardProps) {
  const { t } = useTranslation('pipeline');
  const format = useFormat();
  const navigation = useNavigation();
  const activeTone = count > 0 ? tone : 'muted';
  return (
    <Card
      onPress={() => navigation.navigate('PipelineActions', { kind })}
      style={styles.card}
      testID={`pipeline-action-${kind}`}
    >
      <Row gap="sm">
        <Icon name={icon} size={22} tone={activeTone} />
        <Stack fill>
          <Text variant="headline" tone={activeTone}>
            {format.number(count)}
          </Text>
        </Stack>
        <Icon name="chevron-right" size={20} tone="muted" />
      </Row>
      <Stack gap="none">
        <Text variant="label">{t(`actions.${kind}.title`)}</Text>
        <Text variant="caption" tone="muted">
          {caption ?? t(`actions.${kind}.caption`)}
        </Text>
      </Stack>
    </Card>
  );
}

export function ActionCards() {
  const format = useFormat();
  const { deadlines, qualifications, balances, grants } = useActionItems();
  return (
    <Grid minColumnWidth={150} gap="md">
      <ActionCard
        kind="deadlines"
        icon="clock-alert-outline"
        tone="warning"
        count={deadlines.length}
      />
      <ActionCard
        kind="qualifications"
        icon="certificate-outline"
        tone="warning"
        count={qualifications.length}
      />
      <ActionCard
        kind="balances"
        icon="cash-clock"
        tone="info"
        count={balances.length}
        caption={balances.length > 0 ? format.money(sumBalances(balances)) : undefined}
      />
      <ActionCard kind="grants" icon="home-city-outline" tone="info" count={grants.length} />
    </Grid>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.xs, padding: spacing.md },
});
