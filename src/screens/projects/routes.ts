import type { RouteTable } from '@/navigation/types';

import { ProjectDetailScreen } from './ProjectDetailScreen';
import { ProjectFormScreen } from './ProjectFormScreen';
import { ProjectsScreen } from './ProjectsScreen';

export type ProjectTabName = 'solar' | 'operations' | 'payments';

export type ProjectsParamList = {
  Projects: undefined;
  ProjectDetail: { projectId: string; tab?: ProjectTabName };
  ProjectForm: { projectId?: string };
};

export const projectsRoutes: RouteTable<ProjectsParamList> = {
  Projects: { component: ProjectsScreen, path: 'projects', section: 'Projects' },
  ProjectDetail: {
    component: ProjectDetailScreen,
    path: 'projects/:projectId',
    tabPaths: { solar: 'solar', operations: 'operations', payments: 'payments' },
    section: 'Projects',
  },
  ProjectForm: {
    component: ProjectFormScreen,
    path: 'project-form/:projectId?',
    section: 'Projects',
  },
};
