import { randomUUID } from 'node:crypto';

import { ApiError } from '@/api/ApiError';
import type { Project, Role } from '@/api/generated/schema';
import { createEmptyRecord } from '@/sync/rules/applyMutation';

import { InMemoryServer } from '../inMemory/InMemoryServer';
import { PROJECT_FIELDS } from './sampleFields';
import { TestDevice } from './TestDevice';

export const TIMEOUT_ERROR = new ApiError({ code: 'timeout', message: 'Injected timeout' });

/** Starts fake timers, a server with one project, and a device that has downloaded it. */
export async function createSyncTestContext() {
  jest.useFakeTimers();
  const server = new InMemoryServer();
  const projectId = server.createRecord('project', PROJECT_FIELDS);
  const device = await TestDevice.start(server);
  return { server, device, projectId };
}

export function insertProjects(server: InMemoryServer, count: number): void {
  server.writeRecords((context) => {
    for (let i = 0; i < count; i++) {
      const project = { ...createEmptyRecord('project', randomUUID(), context), ...PROJECT_FIELDS };
      context.records.put('project', project as Project);
    }
  });
}

/** Marks the batch as closed without the checks of the close request. */
export function markBatchClosed(server: InMemoryServer, batchId: string): void {
  server.writeRecords(({ records, now }) =>
    records.patch('batch', batchId, { status: 'closed', closedAt: now }),
  );
}

/** Starts the device of a new editor, whose membership the test can change on the server. */
export async function startEditorDevice(server: InMemoryServer) {
  const account = server.addMember('editor');
  const memberId = server.listRecords('member', { userId: account.userId })[0]?.id ?? '';
  return {
    device: await TestDevice.start(server, account),
    setRole: (role: Role) => server.updateRecord('member', memberId, { role }),
    removeMember: () => server.deleteRecord('member', memberId),
  };
}
