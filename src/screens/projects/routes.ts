import type { RouteTable } from '@/navigation/types';

export type ProjectsParamList = {
  Projects: undefined;
  ProjectDetail: { projectId: string; tab?: 'solar' | 'operations' | 'payments' };
  ProjectForm: { projectId?: string };
};

export const projectsRoutes: RouteTable<ProjectsParamList> = {};
