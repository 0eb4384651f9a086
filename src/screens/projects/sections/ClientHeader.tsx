import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Project } from '@/api/generated/schema';
import { Row, Stack, Tag, Text } from '@/components';
import { PendingMark } from '@/components/sync/PendingMark';
import { RefusedEditBanner } from '@/components/sync/RefusedEditBanner';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { colors, spacing } from '@/theme';

import { useProjectFigures } from '../hooks/useProjectFigures';
import { ProjectFigure } from './ProjectFigure';
import { ProjectStatusPicker } from './ProjectStatusPicker';

function ProjectFacts({ project }: { project: Project }) {
  const { t } = useTranslation(['projects', 'common']);
  const { isWide } = useBreakpoint();
  const zone = t('zone', { zone: project.climateZone });
  const bracket = t(`common:incomeBracket.${project.incomeBracket}`);

  if (!isWide) {
    return (
      <Stack gap="none" fill>
        <Text variant="label">{zone}</Text>
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {bracket}
        </Text>
      </Stack>
    );
  }
  return (
    <Row gap="sm" wrap fill>
      <Tag icon="thermometer" label={zone} />
      <Tag icon="wallet-outline" label={bracket} />
      <Tag
        icon="account-multiple-outline"
        label={t('personCount', { count: project.householdSize })}
      />
      <Tag icon="home-outline" label={t(`common:housingType.${project.housingType}`)} />
    </Row>
  );
}

/** The facts that every tab depends on. */
export function ClientHeader({ project }: { project: Project }) {
  const { gutter } = useBreakpoint();
  const figures = useProjectFigures(project.id);

  return (
    <Stack gap="sm" style={[styles.header, { paddingHorizontal: gutter }]}>
      <Row>
        <ProjectStatusPicker project={project} />
        <ProjectFacts project={project} />
        <PendingMark entity="project" id={project.id} />
        <ProjectFigure {...figures} />
      </Row>
      <RefusedEditBanner entity="project" id={project.id} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.borderSubtle,
    backgroundColor: colors.surface,
  },
});
