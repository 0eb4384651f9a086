import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Batch, Settlement } from '@/api/generated/schema';
import { Button, Grid, MissingRecordScreen, Screen, showToast } from '@/components';
import { RefusedEditBanner } from '@/components/sync/RefusedEditBanner';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import type { ScreenProps } from '@/navigation/types';
import { usePermissions, useRecord, useRecords, useSyncStatusField } from '@/sync';
import { colors, spacing } from '@/theme';

import { BatchDialog, type BatchDialogName } from './dialogs/BatchDialog';
import { VoidSettlementDialog } from './dialogs/SettlementDialogs';
import { useBatchFiles } from './hooks/useBatchFiles';
import { useBatchLabels } from './hooks/useBatchLabels';
import { useBatchMenu } from './hooks/useBatchMenu';
import { BatchFigures } from './sections/BatchFigures';
import { BatchOperations } from './sections/BatchOperations';
import { BatchTimeline } from './sections/BatchTimeline';
import { ExportsCard } from './sections/ExportsCard';
import { SettlementsCard } from './sections/SettlementsCard';

const MIN_ASIDE_LAYOUT_WIDTH = 900;

function BatchDetail({ batch }: { batch: Batch }) {
  const { t } = useTranslation(['batches', 'common']);
  const navigation = useNavigation();
  const { canEdit } = usePermissions();
  const isOnline = useSyncStatusField('isOnline');
  const hasAside = useBreakpoint().contentWidth >= MIN_ASIDE_LAYOUT_WIDTH;
  const operations = useRecords('operation', { batchId: batch.id });
  const [dialogName, setDialogName] = useState<BatchDialogName | null>(null);
  const [settlementToVoid, setSettlementToVoid] = useState<Settlement | null>(null);
  const { title, subtitle } = useBatchLabels(batch);
  const menuActions = useBatchMenu(batch, setDialogName);
  const files = useBatchFiles(batch);
  const isOpen = batch.status === 'open';
  const awaitsExport = !isOpen && batch.exportedAt === null;

  function requestClosing() {
    if (isOnline) setDialogName('close');
    else showToast(t('offline'), 'error');
  }

  const cards = (
    <Grid minColumnWidth={300} gap="md">
      <BatchFigures batch={batch} />
      <BatchTimeline batch={batch} onValidate={() => setDialogName('validate')} />
      {!isOpen && <SettlementsCard batchId={batch.id} onVoid={setSettlementToVoid} />}
      {(!isOpen || hasAside) && <ExportsCard batch={batch} files={files} />}
    </Grid>
  );
  const buttons = (
    <>
      <Button
        variant={awaitsExport ? 'primary' : 'secondary'}
        label={t('exports.xml')}
        disabled={!files.canExport}
        isLoading={files.pendingFormat === 'xml'}
        onPress={() => files.saveExport('xml')}
      />
      {canEdit && isOpen && <Button label={t('close.action')} onPress={requestClosing} />}
      {canEdit && !isOpen && (
        <Button
          variant={awaitsExport || batch.status === 'paid' ? 'secondary' : 'primary'}
          label={t('settlements.record')}
          onPress={() => setDialogName('settle')}
        />
      )}
    </>
  );
  const openHistory = () => navigation.navigate('History', { batchId: batch.id });

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      actions={[{ label: t('common:actions.history'), icon: 'history', onPress: openHistory }]}
      menuActions={menuActions}
      footer={(canEdit || files.canExport) && buttons}
    >
      <View style={styles.panes}>
        <View style={styles.main}>
          <BatchOperations
            batch={batch}
            operations={operations}
            hasAside={hasAside}
            header={
              <>
                <RefusedEditBanner entity="batch" id={batch.id} />
                {!hasAside && cards}
              </>
            }
          />
        </View>
        {hasAside && (
          <ScrollView style={styles.aside} contentContainerStyle={styles.asideContent}>
            {cards}
          </ScrollView>
        )}
      </View>
      {dialogName && (
        <BatchDialog
          name={dialogName}
          batch={batch}
          operations={operations}
          onClose={() => setDialogName(null)}
        />
      )}
      {settlementToVoid && (
        <VoidSettlementDialog
          settlement={settlementToVoid}
          onClose={() => setSettlementToVoid(null)}
        />
      )}
    </Screen>
  );
}

export function BatchDetailScreen({ route }: ScreenProps<'BatchDetail'>) {
  const { t } = useTranslation('batches');
  const batch = useRecord('batch', route.params.batchId);
  return batch ? <BatchDetail batch={batch} /> : <MissingRecordScreen title={t('batch')} />;
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  main: { flex: 1 },
  aside: {
    flexGrow: 0,
    width: 390,
    borderLeftWidth: 1,
    borderLeftColor: colors.borderSubtle,
    backgroundColor: colors.panel,
  },
  asideContent: { padding: spacing.lg },
});
