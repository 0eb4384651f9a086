import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { AuditParamList } from '@/screens/audit/routes';
import type { BatchesParamList } from '@/screens/batches/routes';
import type { ContractorsParamList } from '@/screens/contractors/routes';
import type { ObligatedPartiesParamList } from '@/screens/obligatedParties/routes';
import type { OperationsParamList } from '@/screens/operations/routes';
import type { PipelineParamList } from '@/screens/pipeline/routes';
import type { ProjectsParamList } from '@/screens/projects/routes';
import type { ProposalParamList } from '@/screens/proposal/routes';
import type { RoofDesignerParamList } from '@/screens/roofDesigner/routes';
import type { SettingsParamList } from '@/screens/settings/routes';
import type { SheetLibraryParamList } from '@/screens/sheetLibrary/routes';
import type { SimulationParamList } from '@/screens/simulation/routes';
import type { SyncParamList } from '@/screens/sync/routes';

import type { SectionName } from './sections';

export type StackParamList = AuditParamList &
  BatchesParamList &
  ContractorsParamList &
  ObligatedPartiesParamList &
  OperationsParamList &
  PipelineParamList &
  ProjectsParamList &
  ProposalParamList &
  RoofDesignerParamList &
  SettingsParamList &
  SheetLibraryParamList &
  SimulationParamList &
  SyncParamList;

export type RouteName = keyof StackParamList;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<StackParamList, Name>;

interface RouteDefinition<Name extends RouteName> {
  component: ComponentType<ScreenProps<Name>>;
  /** The path of its `adret://` link, such as `projects/:projectId`. */
  path: string;
  /** For a screen with tabs: the path of each, relative to `path`. */
  tabPaths?: Record<string, string>;
  /** The rail entry that is highlighted when the screen is opened by a link. */
  section: SectionName;
  /** Hides the rail and turns off the back swipe, for a canvas that is dragged from its edges. */
  isFullWindow?: boolean;
}

export type RouteTable<ParamList> = {
  [Name in keyof ParamList & RouteName]?: RouteDefinition<Name>;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends StackParamList {}
  }
}
