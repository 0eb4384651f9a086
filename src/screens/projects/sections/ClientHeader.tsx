import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Project } from '@/api/generated/schema';
import { Row, Stack, Tag } from '@/components';
import { PendingMark } from '@/components/sync/PendingMark';
import { RefusedEditBanner } from '@/components/sync/RefusedEditBanner';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { colors, spacing } from '@/theme';

import { ProjectStatusPicker } from './ProjectStatusPicker';
import { ProjectVolume } from './ProjectVolume';

/** The facts that every tab depends on. */
export function ClientHeader({ project }: { project: Project }) {
  const { t } = useTranslation(['projects', 'common']);
  const { isWide, gutter } = useBreakpoint();
  const tags = (
    <Row gap="sm" wrap fill={isWide}>
      <Tag icon="thermometer" label={t('zone', { zone: project.climateZone })} />
      <Tag icon="wallet-outline" label={t(`common:incomeBracket.${project.incomeBracket}`)} />
      <Tag
        icon="account-multiple-outline"
        label={t('personCount', { count: project.householdSize })}
      />
      {isWide && <Tag icon="home-outline" label={t(`common:housingType.${project.housingType}`)} />}
    </Row>
  );

  return (
    <Stack
      gap="sm"
      style={[styles.header, !isWide && styles.stacked, { paddingHorizontal: gutter }]}
    >
      <Row>
        <ProjectStatusPicker project={project} />
        {isWide ? tags : <View style={styles.spacer} />}
        <PendingMark entity="project" id={project.id} />
        <ProjectVolume projectId={project.id} />
      </Row>
      {!isWide && tags}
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
  stacked: { paddingBottom: spacing.md },
  spacer: { flex: 1 },
});
