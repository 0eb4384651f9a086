import type { RouteTable } from '@/navigation/types';

export type SheetLibraryParamList = {
  SheetLibrary: undefined;
  SheetVersion: { code: string; version: string };
  SheetFactors: { code: string; version: string };
};

export const sheetLibraryRoutes: RouteTable<SheetLibraryParamList> = {};
