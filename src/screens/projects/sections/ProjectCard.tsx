import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import type { Project } from '@/api/generated/schema';
import { Card, getStatusColor, Row, Stack, StatusChip, Text } from '@/components';
import { RoofThumbnail } from '@/components/roof/RoofThumbnail';
import { PendingMark } from '@/components/sync/PendingMark';
import { getClientFullName, getProjectLocality } from '@/domain/projects';
import { spacing } from '@/theme';

import { ProjectVolume } from './ProjectVolume';

export const ProjectCard = memo(function ProjectCard({ project }: { project: Project }) {
  const navigation = useNavigation();
  return (
    <Card
      stripColor={getStatusColor('project', project.status)}
      onPress={() => navigation.navigate('ProjectDetail', { projectId: project.id })}
      style={styles.card}
      testID="project-card"
    >
      <RoofThumbnail projectId={project.id} size={76} />
      <Stack gap="none" fill>
        <Row gap="sm" justify="space-between">
          <Text variant="heading" numberOfLines={1}>
            {getClientFullName(project)}
          </Text>
          <PendingMark entity="project" id={project.id} />
        </Row>
        <Row gap="sm" align="flex-end">
          <Stack gap="sm" fill>
            <Text variant="detail" tone="muted" numberOfLines={1}>
              {getProjectLocality(project)}
            </Text>
            <StatusChip kind="project" status={project.status} />
          </Stack>
          <ProjectVolume projectId={project.id} />
        </Row>
      </Stack>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
});
