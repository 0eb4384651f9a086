import type { RouteTable } from '@/navigation/types';

export type SimulationParamList = {
  Simulation: { projectId: string };
};

export const simulationRoutes: RouteTable<SimulationParamList> = {};
