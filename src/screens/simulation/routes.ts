import type { RouteTable } from '@/navigation/types';

import { SimulationScreen } from './SimulationScreen';

export type SimulationParamList = {
  Simulation: { projectId: string };
};

export const simulationRoutes: RouteTable<SimulationParamList> = {
  Simulation: {
    component: SimulationScreen,
    path: 'projects/:projectId/simulation',
    section: 'Projects',
  },
};
