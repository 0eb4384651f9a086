import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Project } from '@/api/generated/schema';
import { Card, getStatusColor, Row, Stack, StatusChip, Text } from '@/components';
import { RoofThumbnail } from '@/components/roof/RoofThumbnail';
import { PendingMark } from '@/components/sync/PendingMark';
import { getClientFullName, getProjectLocality } from '@/domain/projects';
import { useFormat } from '@/i18n';
import { spacing } from '@/theme';

import { useProjectFigures } from '../hooks/useProjectFigures';
import { ProjectFigure } from './ProjectFigure';

export const ProjectCard = memo(function ProjectCard({ project }: { project: Project }) {
  const { t } = useTranslation('projects');
  const navigation = useNavigation();
  const format = useFormat();
  const figures = useProjectFigures(project.id);
  const power = figures.cumac && figures.kWp && format.quantity(figures.kWp, t('powerUnit'), 2);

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
        <Text variant="detail" tone="muted" numberOfLines={1}>
          {[getProjectLocality(project), power].filter(Boolean).join(' · ')}
        </Text>
        <Row gap="sm" align="flex-end" justify="space-between" wrap style={styles.lastRow}>
          <StatusChip kind="project" status={project.status} />
          <ProjectFigure {...figures} />
        </Row>
      </Stack>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  lastRow: { rowGap: 0 },
});
