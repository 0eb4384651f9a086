import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ProposalSummary } from '@/api/records';
import { Card, Icon, Illustration, ProgressBar, Row, Spinner, Stack, Text } from '@/components';
import { useSyncStatus } from '@/sync';

const STEPS = ['saving', 'numbering', 'printing'] as const;

export function GenerationProgress({ proposal }: { proposal: ProposalSummary }) {
  const { t } = useTranslation('proposal');
  const { isOnline, lastError } = useSyncStatus();

  if (proposal.fileUri) {
    return (
      <Stack align="center" justify="center" fill>
        <Spinner size={36} />
        <Text tone="muted">{t('progress.opening')}</Text>
      </Stack>
    );
  }

  const currentIndex = STEPS.indexOf(proposal.version === null ? 'numbering' : 'printing');
  const isWaiting = proposal.version === null && (!isOnline || !!lastError);
  const title = t(isWaiting ? 'progress.waitingTitle' : 'progress.title');

  function renderMark(stepIndex: number) {
    if (stepIndex < currentIndex) return <Icon name="check-circle" tone="success" size={24} />;
    if (stepIndex > currentIndex) return <Icon name="circle-outline" tone="muted" size={24} />;
    return isWaiting ? <Icon name="cloud-off-outline" tone="warning" size={24} /> : <Spinner />;
  }

  return (
    <View style={styles.centre}>
      <Card style={styles.card}>
        <Stack gap="lg" aria-live="polite">
          <Stack gap="sm" align="center">
            <Illustration name="documents" width={150} />
            <Text variant="title" role="heading" align="center">
              {title}
            </Text>
            {isWaiting && (
              <Text variant="detail" tone="muted" align="center">
                {t('progress.waitingMessage')}
              </Text>
            )}
          </Stack>
          <ProgressBar progress={currentIndex / STEPS.length} label={title} />
          {STEPS.map((step, index) => (
            <Row key={step}>
              {renderMark(index)}
              <Text tone={index > currentIndex ? 'muted' : 'primary'}>{t(`progress.${step}`)}</Text>
            </Row>
          ))}
        </Stack>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  card: { width: '100%', maxWidth: 420 },
});
