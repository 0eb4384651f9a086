import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Project } from '@/api/generated/schema';
import { EmptyState, ScrollContent, SkeletonList } from '@/components';
import { useRoof } from '@/components/roof/useRoof';
import { useProposalVersions } from '@/screens/proposal/hooks/useProposalVersions';
import { useSavedStudy } from '@/screens/simulation/hooks/useStudy';
import { usePermissions, useSyncStatusField } from '@/sync';
import { spacing } from '@/theme';

import { ProposalsSection } from './sections/ProposalsSection';
import { RoofSection } from './sections/RoofSection';
import { SimulationSection } from './sections/SimulationSection';

export function SolarTab({ project }: { project: Project }) {
  const { t } = useTranslation('solar');
  const navigation = useNavigation();
  const { canEdit } = usePermissions();
  const isDownloading = useSyncStatusField('isDownloading');
  const { models } = useRoof(project.id);
  const study = useSavedStudy(project);
  const versions = useProposalVersions(project.id, study);
  const openDesigner = () => navigation.navigate('RoofDesigner', { projectId: project.id });

  function renderStudy() {
    if (models.length > 0) {
      return (
        <View style={styles.columns}>
          <View style={styles.roofColumn}>
            <RoofSection models={models} onOpenDesigner={openDesigner} />
          </View>
          <View style={styles.simulationColumn}>
            <SimulationSection projectId={project.id} study={study} />
          </View>
        </View>
      );
    }
    if (isDownloading) return <SkeletonList hasPadding={false} />;
    return (
      <EmptyState
        illustration="roof"
        title={t('noRoof.title')}
        message={t(canEdit ? 'noRoof.message' : 'noRoof.viewerMessage')}
        action={
          canEdit ? { label: t('drawRoof'), icon: 'home-roof', onPress: openDesigner } : undefined
        }
      />
    );
  }

  return (
    <ScrollContent>
      {renderStudy()}
      {(study?.status === 'ready' || versions.length > 0) && (
        <ProposalsSection projectId={project.id} study={study} versions={versions} />
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xxl },
  roofColumn: { flexGrow: 1, flexShrink: 1, flexBasis: 340 },
  simulationColumn: { flexGrow: 1, flexShrink: 1, flexBasis: 560 },
});
