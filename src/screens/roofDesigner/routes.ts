import type { RouteTable } from '@/navigation/types';

import { RoofDesignerScreen } from './RoofDesignerScreen';

export type RoofDesignerParamList = {
  RoofDesigner: { projectId: string };
};

export const roofDesignerRoutes: RouteTable<RoofDesignerParamList> = {
  RoofDesigner: {
    component: RoofDesignerScreen,
    path: 'projects/:projectId/roof',
    section: 'Projects',
    isFullWindow: true,
  },
};
