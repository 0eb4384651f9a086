import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSyncStatus } from '@/sync';
import { spacing } from '@/theme';

import { Banner } from '../surfaces/Banner';
import { DownloadProgressBar } from './DownloadProgressBar';

/** Warns that lists and totals are incomplete. It renders nothing once the download has ended. */
export function DownloadBanner() {
  const { t } = useTranslation('sync');
  const { downloadProgress } = useSyncStatus();
  if (!downloadProgress) return null;
  return (
    <Banner
      icon="cloud-download-outline"
      title={t('download.backgroundTitle')}
      message={t('download.backgroundMessage')}
    >
      <View style={styles.progress}>
        <DownloadProgressBar progress={downloadProgress} />
      </View>
    </Banner>
  );
}

const styles = StyleSheet.create({
  progress: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
