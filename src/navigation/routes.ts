import { auditRoutes } from '@/screens/audit/routes';
import { batchesRoutes } from '@/screens/batches/routes';
import { contractorsRoutes } from '@/screens/contractors/routes';
import { obligatedPartiesRoutes } from '@/screens/obligatedParties/routes';
import { operationsRoutes } from '@/screens/operations/routes';
import { pipelineRoutes } from '@/screens/pipeline/routes';
import { projectsRoutes } from '@/screens/projects/routes';
import { proposalRoutes } from '@/screens/proposal/routes';
import { roofDesignerRoutes } from '@/screens/roofDesigner/routes';
import { settingsRoutes } from '@/screens/settings/routes';
import { sheetLibraryRoutes } from '@/screens/sheetLibrary/routes';
import { simulationRoutes } from '@/screens/simulation/routes';
import { syncRoutes } from '@/screens/sync/routes';

import type { RouteTable, StackParamList } from './types';

export const routes: RouteTable<StackParamList> = {
  ...auditRoutes,
  ...batchesRoutes,
  ...contractorsRoutes,
  ...obligatedPartiesRoutes,
  ...operationsRoutes,
  ...pipelineRoutes,
  ...projectsRoutes,
  ...proposalRoutes,
  ...roofDesignerRoutes,
  ...settingsRoutes,
  ...sheetLibraryRoutes,
  ...simulationRoutes,
  ...syncRoutes,
};
