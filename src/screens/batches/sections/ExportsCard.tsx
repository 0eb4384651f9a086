import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Batch } from '@/api/generated/schema';
import { Button, Card, KeyValueRow, Stack, Text } from '@/components';
import { useFormat } from '@/i18n';

import type { BatchFiles } from '../hooks/useBatchFiles';
import { useBatchLabels } from '../hooks/useBatchLabels';

interface ExportsCardProps {
  batch: Batch;
  files: BatchFiles;
}

export function ExportsCard({ batch, files }: ExportsCardProps) {
  const { t } = useTranslation('batches');
  const format = useFormat();
  const { partyDetails } = useBatchLabels(batch);
  const unavailabilityText = t(
    batch.status === 'open' ? 'exports.needsClosing' : 'exports.needsEditor',
  );

  return (
    <Card style={styles.card}>
      <Text variant="overline" tone="muted" role="heading">
        {t('exports.title')}
      </Text>
      {partyDetails && (
        <Stack gap="xs">
          <KeyValueRow label={t('party')} value={partyDetails.name} />
          <KeyValueRow label="SIREN" value={format.siren(partyDetails.siren)} />
          <KeyValueRow label={t('detail.account')} value={partyDetails.registryAccountId} />
        </Stack>
      )}
      <Button
        variant="secondary"
        icon="file-table-outline"
        label={t('exports.xlsx')}
        disabled={!files.canExport}
        isLoading={files.pendingFormat === 'xlsx'}
        onPress={() => files.saveExport('xlsx')}
      />
      <Text variant="caption" tone="muted">
        {files.canExport ? t('exports.schemaNotice') : unavailabilityText}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});
