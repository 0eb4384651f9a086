import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, Button, ButtonBar, ErrorState, ScrollContent, Stack } from '@/components';
import { getProposalFileName } from '@/domain/solar';
import { useSaveFile } from '@/hooks/useSaveFile';
import { useServices } from '@/platform/services';
import type { FileContent } from '@/platform/types';
import { colors, spacing } from '@/theme';

import { PDF_MIME_TYPE, useProposalPdf } from '../hooks/useProposalPdf';
import type { ProposalVersion } from '../hooks/useProposalVersions';
import { GenerationProgress } from './GenerationProgress';

interface ProposalPreviewProps {
  proposal: ProposalVersion;
  clientName: string;
}

export function ProposalPreview({ proposal, clientName }: ProposalPreviewProps) {
  const { t } = useTranslation('proposal');
  const { PdfViewer } = useServices();
  const { file, hasFailed, retry, retryUpload } = useProposalPdf(proposal);
  const [hasViewerFailed, setHasViewerFailed] = useState(false);
  const { version, isOutdated } = proposal;

  if (!file || version === null) {
    return (
      <ScrollContent>
        {hasFailed ? (
          <ErrorState
            title={t('printFailed.title')}
            message={t('printFailed.message')}
            onRetry={retry}
          />
        ) : (
          <GenerationProgress proposal={proposal} />
        )}
      </ScrollContent>
    );
  }

  return (
    <View style={styles.fill}>
      {(isOutdated || retryUpload) && (
        <Stack gap="sm" style={styles.banners}>
          {isOutdated && <Banner tone="warning" icon="history" message={t('outdated')} />}
          {retryUpload && (
            <Banner
              tone="warning"
              message={t('uploadFailed.message')}
              action={{ label: t('uploadFailed.retry'), onPress: retryUpload }}
            />
          )}
        </Stack>
      )}
      {hasViewerFailed ? (
        <ScrollContent>
          <ErrorState
            title={t('previewFailed.title')}
            message={t('previewFailed.message')}
            onRetry={() => setHasViewerFailed(false)}
          />
        </ScrollContent>
      ) : (
        <PdfViewer
          uri={file.uri}
          accessibilityLabel={t('preview', { version })}
          onError={() => setHasViewerFailed(true)}
        />
      )}
      <FileActions
        file={{
          name: getProposalFileName(clientName, version),
          mimeType: PDF_MIME_TYPE,
          bytes: file.bytes,
        }}
      />
    </View>
  );
}

function FileActions({ file }: { file: FileContent }) {
  const { t } = useTranslation(['proposal', 'common']);
  const { saveFile, shareFile } = useSaveFile();
  return (
    <View style={styles.actions}>
      <ButtonBar>
        <Button
          label={t('saveToFiles')}
          icon="tray-arrow-down"
          variant="secondary"
          onPress={() => void saveFile(file)}
        />
        <Button
          label={t('common:actions.share')}
          icon="share-variant-outline"
          onPress={() => void shareFile(file)}
        />
      </ButtonBar>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  banners: { padding: spacing.md },
  actions: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.borderSubtle,
    backgroundColor: colors.panel,
  },
});
