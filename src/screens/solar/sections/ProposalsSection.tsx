import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, ListRow, Section } from '@/components';
import type { Study } from '@/domain/solar';
import {
  useGenerateProposal,
  type ProposalVersion,
} from '@/screens/proposal/hooks/useProposalVersions';
import { VersionCard } from '@/screens/proposal/sections/VersionList';
import { spacing } from '@/theme';

interface ProposalsSectionProps {
  projectId: string;
  study: Study | null;
  versions: readonly ProposalVersion[];
}

export function ProposalsSection({ projectId, study, versions }: ProposalsSectionProps) {
  const { t } = useTranslation(['solar', 'proposal']);
  const navigation = useNavigation();
  const openVersion = (proposalId: string) =>
    navigation.navigate('Proposal', { projectId, proposalId });
  const { generate, isGenerating } = useGenerateProposal(study, openVersion);

  return (
    <Section
      title={t('proposals')}
      action={
        generate && (
          <Button
            variant="secondary"
            icon="file-pdf-box"
            label={t('proposal:generate')}
            onPress={generate}
            isLoading={isGenerating}
          />
        )
      }
    >
      {versions.length === 0 ? (
        <Card hasPadding={false}>
          <ListRow
            icon="file-document-outline"
            title={t('proposal:empty.title')}
            subtitle={t(generate ? 'proposal:empty.readyMessage' : 'proposal:empty.message')}
          />
        </Card>
      ) : (
        <View style={styles.versions}>
          {versions.map((proposal) => (
            <View key={proposal.id} style={styles.version}>
              <VersionCard proposal={proposal} onPress={() => openVersion(proposal.id)} />
            </View>
          ))}
        </View>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  versions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  version: { flexGrow: 1, flexShrink: 1, flexBasis: 300 },
});
