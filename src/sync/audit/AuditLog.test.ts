import { InMemoryServer } from '../../../dev/inMemory/InMemoryServer';
import { createSyncInMemoryService } from '../../../dev/inMemory/syncInMemory';
import { createMemoryStorage } from '../../../dev/standIns/createMemoryStorage';
import { PROJECT_FIELDS } from '../../../dev/testing/sampleFields';
import { insertProjects } from '../../../dev/testing/syncTestContext';
import { AccountStorage } from '../storage/AccountStorage';
import { AuditLog, type AuditFilter } from './AuditLog';

const MAX_CACHED_COUNT = 1000;

function createAuditLog() {
  const server = new InMemoryServer();
  const keyValueStorage = createMemoryStorage();
  const network = { isOnline: true };
  const auditLog = new AuditLog(
    new AccountStorage(keyValueStorage, server.admin),
    createSyncInMemoryService(server, async () => server.admin),
    () => network.isOnline,
    MAX_CACHED_COUNT,
  );
  const download = () => auditLog.download(server.database.epoch);
  const listServerSequences = () =>
    server.database.state.auditEntries.map(({ sequence }) => sequence).reverse();

  /** Reads until the end of the log, or until a page cannot be read. */
  async function readSequences(filter: AuditFilter = {}): Promise<number[]> {
    const sequences: number[] = [];
    for (let hasMore = true; hasMore;) {
      const page = await auditLog.readPage(filter, sequences.at(-1)).catch(() => null);
      sequences.push(...(page?.entries ?? []).map(({ sequence }) => sequence));
      hasMore = page?.hasMore ?? false;
    }
    return sequences;
  }
  return {
    server,
    keyValueStorage,
    network,
    auditLog,
    download,
    listServerSequences,
    readSequences,
  };
}

describe('AuditLog', () => {
  it('reads every entry once and newest first offline, across several downloads', async () => {
    const { server, network, download, listServerSequences, readSequences } = createAuditLog();
    for (const count of [10, 1, 600, 30]) {
      insertProjects(server, count);
      await download();
    }

    network.isOnline = false;

    expect(await readSequences()).toEqual(listServerSequences());
  });

  it('filters by project without reading the chunks of other projects', async () => {
    const { server, keyValueStorage, download, readSequences } = createAuditLog();
    const projectId = server.createRecord('project', PROJECT_FIELDS);
    insertProjects(server, 900);
    await download();
    const readSpy = jest.spyOn(keyValueStorage, 'getItems');

    expect(await readSequences({ projectId })).toHaveLength(1);

    const readKeys = readSpy.mock.calls.flatMap(([keys]) => keys);
    expect(readKeys.filter((key) => /entries\/\d+$/.test(key))).toHaveLength(1);
  });

  it('keeps only the newest entries on the device', async () => {
    const { server, network, download, readSequences } = createAuditLog();
    await download();
    insertProjects(server, 1600);
    await download();

    network.isOnline = false;

    const { length } = await readSequences();
    expect(length).toBeGreaterThanOrEqual(MAX_CACHED_COUNT);
    expect(length).toBeLessThan(MAX_CACHED_COUNT + 250);
  });

  it('pages older entries from the server', async () => {
    const { server, download, listServerSequences, readSequences } = createAuditLog();
    insertProjects(server, 1300);

    await download();

    expect(await readSequences()).toEqual(listServerSequences());
  });

  it('rejects instead of looking empty when it is offline before any download', async () => {
    const { network, auditLog } = createAuditLog();
    network.isOnline = false;

    await expect(auditLog.readPage({})).rejects.toMatchObject({ code: 'offline' });
  });

  it('drops the entries that a restore lost', async () => {
    const { server, download, listServerSequences, readSequences } = createAuditLog();
    const backup = server.database.createBackup();
    insertProjects(server, 5);
    await download();

    server.database.restoreBackup(backup);
    await download();

    expect(await readSequences()).toEqual(listServerSequences());
  });
});
