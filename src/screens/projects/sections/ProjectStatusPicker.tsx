import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Project, ProjectStatus } from '@/api/generated/schema';
import { Icon, OptionSheet, showToast, StatusChip, Touchable } from '@/components';
import { PROJECT_STATUSES } from '@/domain/projects';
import { useErrorMessage } from '@/i18n';
import { usePermissions, useSubmitMutations } from '@/sync';

/** The status chip, which an editor taps to change the status. */
export function ProjectStatusPicker({ project }: { project: Project }) {
  const { t } = useTranslation(['projects', 'common']);
  const { canEdit } = usePermissions();
  const submitMutations = useSubmitMutations();
  const describeError = useErrorMessage();
  const [isOpen, setIsOpen] = useState(false);
  const chip = <StatusChip kind="project" status={project.status} />;

  function changeStatus(status: ProjectStatus) {
    if (status === project.status) return;
    submitMutations([
      { action: 'update', entity: 'project', id: project.id, fields: { status } },
    ]).catch((error: unknown) => showToast(describeError(error), 'error'));
  }

  if (!canEdit) return chip;
  return (
    <>
      <Touchable
        accessibilityLabel={t('detail.changeStatus')}
        aria-valuetext={t(`common:status.project.${project.status}`)}
        onPress={() => setIsOpen(true)}
        style={styles.picker}
      >
        {chip}
        <Icon name="chevron-down" size={20} />
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={t('detail.changeStatus')}
          options={PROJECT_STATUSES.map((value) => ({
            value,
            label: t(`common:status.project.${value}`),
          }))}
          value={project.status}
          isSearchable={false}
          onChange={changeStatus}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picker: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 2 },
});
