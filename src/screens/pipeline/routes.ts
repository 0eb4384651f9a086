import type { RouteTable } from '@/navigation/types';

export type PipelineParamList = {
  Pipeline: undefined;
};

export const pipelineRoutes: RouteTable<PipelineParamList> = {};
