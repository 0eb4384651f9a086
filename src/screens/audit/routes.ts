import type { RouteTable } from '@/navigation/types';

import { AuditLogScreen } from './AuditLogScreen';
import { HistoryScreen } from './HistoryScreen';

export type AuditParamList = {
  AuditLog: undefined;
  History: { projectId?: string; batchId?: string };
};

export const auditRoutes: RouteTable<AuditParamList> = {
  AuditLog: { component: AuditLogScreen, path: 'audit', section: 'AuditLog' },
  History: { component: HistoryScreen, path: 'history', section: 'AuditLog' },
};
