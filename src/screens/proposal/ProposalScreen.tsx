import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Project } from '@/api/generated/schema';
import {
  Button,
  EmptyState,
  MissingRecordScreen,
  Screen,
  ScrollContent,
  Section,
} from '@/components';
import { RefusedEditBanner } from '@/components/sync/RefusedEditBanner';
import { getClientFullName } from '@/domain/projects';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import type { ScreenProps } from '@/navigation/types';
import { useSavedStudy } from '@/screens/simulation/hooks/useStudy';
import { useRecord } from '@/sync';
import { colors } from '@/theme';

import { useGenerateProposal, useProposalVersions } from './hooks/useProposalVersions';
import { ProposalPreview } from './sections/ProposalPreview';
import { VersionList } from './sections/VersionList';
import { VersionPicker } from './sections/VersionPicker';

/** Below this width, a pane would leave an A4 page too small to read. */
const MIN_WIDTH_FOR_VERSION_PANE = 900;

export function ProposalScreen({ route, navigation }: ScreenProps<'Proposal'>) {
  const { t } = useTranslation('proposal');
  const project = useRecord('project', route.params.projectId);
  if (!project) return <MissingRecordScreen title={t('title')} />;
  return (
    <ProjectProposal
      project={project}
      selectedId={route.params.proposalId}
      onSelect={(proposalId) => navigation.setParams({ proposalId })}
    />
  );
}

interface ProjectProposalProps {
  project: Project;
  selectedId: string | undefined;
  onSelect(proposalId: string): void;
}

function ProjectProposal({ project, selectedId, onSelect }: ProjectProposalProps) {
  const { t } = useTranslation(['proposal', 'solar']);
  const navigation = useNavigation();
  const isWide = useBreakpoint().contentWidth >= MIN_WIDTH_FOR_VERSION_PANE;
  const study = useSavedStudy(project);
  const versions = useProposalVersions(project.id, study);
  const { generate, isGenerating } = useGenerateProposal(study, onSelect);
  const selected = selectedId ? versions.find(({ id }) => id === selectedId) : versions[0];

  const listProps = { versions, selectedId: selected?.id, onSelect };
  const generateButton = generate && (
    <Button
      label={t('generate')}
      icon="file-pdf-box"
      variant="secondary"
      onPress={generate}
      isLoading={isGenerating}
    />
  );
  const openSimulation = {
    label: t('solar:openSimulation'),
    onPress: () => navigation.navigate('Simulation', { projectId: project.id }, { pop: true }),
  };

  return (
    <Screen title={t('title')} subtitle={getClientFullName(project)}>
      {!isWide && versions.length > 0 && (
        <VersionPicker {...listProps} onGenerate={generate} isGenerating={isGenerating} />
      )}
      <View style={styles.panes}>
        {selected ? (
          <ProposalPreview key={selected.id} proposal={selected} clientName={project.clientName} />
        ) : (
          <ScrollContent>
            {selectedId && <RefusedEditBanner entity="proposal" id={selectedId} />}
            <EmptyState
              illustration="documents"
              title={t(selectedId ? 'missing.title' : 'empty.title')}
              message={t('empty.message')}
              action={openSimulation}
            />
          </ScrollContent>
        )}
        {isWide && versions.length > 0 && (
          <View style={styles.versionPane}>
            <ScrollContent>
              <Section title={t('versions')}>
                {generateButton}
                <VersionList {...listProps} />
              </Section>
            </ScrollContent>
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  versionPane: {
    width: '32%',
    minWidth: 280,
    maxWidth: 380,
    borderLeftWidth: 1,
    borderLeftColor: colors.borderSubtle,
    backgroundColor: colors.panel,
  },
});
