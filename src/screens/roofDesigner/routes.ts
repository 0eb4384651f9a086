import type { RouteTable } from '@/navigation/types';

export type RoofDesignerParamList = {
  RoofDesigner: { projectId: string };
};

export const roofDesignerRoutes: RouteTable<RoofDesignerParamList> = {};
