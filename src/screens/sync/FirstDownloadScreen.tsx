import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Banner, Button, Illustration, Logo, Row, Spinner, Stack, Text } from '@/components';
import { DownloadProgressBar } from '@/components/sync/DownloadProgressBar';
import { useErrorMessage } from '@/i18n';
import { useSyncEngine, useSyncStatus } from '@/sync';
import { colors, spacing } from '@/theme';

interface FirstDownloadScreenProps {
  onSignOut(): void;
}

export function FirstDownloadScreen({ onSignOut }: FirstDownloadScreenProps) {
  const { t } = useTranslation(['sync', 'common']);
  const describeError = useErrorMessage();
  const engine = useSyncEngine();
  const { isLoaded, downloadProgress, lastError } = useSyncStatus();
  const retry = useMutation({ mutationFn: () => engine.synchronise() });

  // Reading the cache takes under a second, and usually leads straight to the projects.
  if (!isLoaded && !lastError) {
    return (
      <View style={[styles.screen, styles.centred]}>
        <Logo size={72} />
      </View>
    );
  }

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={[styles.centred, styles.scroll]}>
        <Stack gap="xxl" style={styles.content}>
          <Stack gap="sm" align="center">
            <Illustration name="roof" width={240} />
            <Text variant="headline" role="heading" align="center">
              {t('download.title')}
            </Text>
            <Text tone="muted" align="center">
              {t('download.message')}
            </Text>
          </Stack>
          {downloadProgress && downloadProgress.totalCount !== null ? (
            <DownloadProgressBar progress={downloadProgress} />
          ) : (
            !lastError && <Spinner />
          )}
          {lastError?.isTransient && (
            <Banner
              tone="warning"
              icon="cloud-off-outline"
              title={t('download.pausedTitle')}
              message={t('download.pausedMessage')}
            />
          )}
          {lastError && !lastError.isTransient && (
            <Banner
              tone="error"
              title={t(isLoaded ? 'download.failedTitle' : 'download.unreadableTitle')}
              message={describeError(lastError)}
            />
          )}
          <Row justify="center" wrap>
            <Button variant="text" label={t('download.signOut')} onPress={onSignOut} />
            {lastError && (
              <Button
                icon="refresh"
                label={t('common:actions.retry')}
                isLoading={retry.isPending}
                onPress={() => retry.mutate()}
              />
            )}
          </Row>
        </Stack>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  centred: { alignItems: 'center', justifyContent: 'center' },
  scroll: { flexGrow: 1, padding: spacing.xxl },
  content: { width: '100%', maxWidth: 440 },
});
