import type { RouteTable } from '@/navigation/types';

export type AuditParamList = {
  AuditLog: undefined;
  History: { projectId?: string; batchId?: string };
};

export const auditRoutes: RouteTable<AuditParamList> = {};
