import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import type { Project } from '@/api/generated/schema';
import { MissingRecordScreen, Screen, showToast, type MenuAction } from '@/components';
import { getClientFullName, getProjectLocality } from '@/domain/projects';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import type { ScreenProps } from '@/navigation/types';
import { usePermissions, useRecord } from '@/sync';

import { useDeleteProject } from './hooks/useDeleteProject';
import type { ProjectTabName } from './routes';
import { ClientHeader } from './sections/ClientHeader';
import { ProjectTabs } from './sections/ProjectTabs';

function useContactActions({ phone, email }: Project): MenuAction[] {
  const { t } = useTranslation('projects');
  const openUrl = (url: string) =>
    Linking.openURL(url).catch(() => showToast(t('detail.noApp'), 'error'));

  const actions: MenuAction[] = [];
  if (phone) {
    const url = `tel:${phone.replace(/[^\d+]/g, '')}`;
    actions.push({
      label: t('detail.call', { phone }),
      icon: 'phone-outline',
      onPress: () => openUrl(url),
    });
  }
  if (email) {
    const url = `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
    actions.push({
      label: t('detail.sendEmail', { email }),
      icon: 'email-outline',
      onPress: () => openUrl(url),
    });
  }
  return actions;
}

function ProjectDetail({ project, tab }: { project: Project; tab?: ProjectTabName }) {
  const { t } = useTranslation(['projects', 'common']);
  const navigation = useNavigation();
  const { canEdit } = usePermissions();
  const { isPhone } = useBreakpoint();
  const contactActions = useContactActions(project);
  const deleteProject = useDeleteProject(project);
  const projectId = project.id;

  const editAction: MenuAction = {
    label: t('detail.edit'),
    icon: 'pencil-outline',
    onPress: () => navigation.navigate('ProjectForm', { projectId }),
  };
  const historyAction: MenuAction = {
    label: t('common:actions.history'),
    icon: 'history',
    onPress: () => navigation.navigate('History', { projectId }),
  };
  const deleteAction: MenuAction = {
    label: t('delete.action'),
    icon: 'trash-can-outline',
    isDestructive: true,
    onPress: deleteProject,
  };

  return (
    <Screen
      title={getClientFullName(project)}
      subtitle={`${project.address}, ${getProjectLocality(project)}`}
      actions={[...(isPhone ? [] : contactActions), ...(canEdit ? [editAction] : [])]}
      menuActions={[
        ...(isPhone ? contactActions : []),
        historyAction,
        ...(canEdit ? [deleteAction] : []),
      ]}
      hasBottomBar
    >
      <ClientHeader project={project} />
      <ProjectTabs project={project} initialTab={tab} />
    </Screen>
  );
}

export function ProjectDetailScreen({ route }: ScreenProps<'ProjectDetail'>) {
  const { t } = useTranslation('projects');
  const project = useRecord('project', route.params.projectId);
  if (!project) return <MissingRecordScreen title={t('detail.title')} />;
  return <ProjectDetail project={project} tab={route.params.tab} />;
}
