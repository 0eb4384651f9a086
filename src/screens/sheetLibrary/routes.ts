import type { ReferenceTableName } from '@/api/generated/schema';
import type { RouteTable } from '@/navigation/types';

import { ReferenceTableScreen } from './ReferenceTableScreen';
import { SheetFactorsScreen } from './SheetFactorsScreen';
import { SheetLibraryScreen } from './SheetLibraryScreen';
import { SheetCopyScreen, SheetVersionScreen } from './SheetVersionScreen';

export type SheetLibraryParamList = {
  SheetLibrary: undefined;
  SheetVersion: { code: string; version: string };
  SheetFactors: { code: string; version: string };
  /** `version` is the source of the copy. */
  SheetCopy: { code: string; version: string; newVersion: string; validFrom: string };
  ReferenceTable: { tableName: ReferenceTableName };
};

export const sheetLibraryRoutes: RouteTable<SheetLibraryParamList> = {
  SheetLibrary: { component: SheetLibraryScreen, path: 'sheets', section: 'Settings' },
  SheetVersion: {
    component: SheetVersionScreen,
    path: 'sheets/:code/:version',
    section: 'Settings',
  },
  SheetFactors: {
    component: SheetFactorsScreen,
    path: 'sheets/:code/:version/factors',
    section: 'Settings',
  },
  SheetCopy: {
    component: SheetCopyScreen,
    path: 'sheets/:code/:version/copy/:newVersion/:validFrom',
    section: 'Settings',
  },
  ReferenceTable: {
    component: ReferenceTableScreen,
    path: 'tables/:tableName',
    section: 'Settings',
  },
};
