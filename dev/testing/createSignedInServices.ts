import type { Role } from '@/api/generated/schema';
import { SyncEngine } from '@/sync/engine/SyncEngine';
import type { Account } from '@/sync/types';

import { InMemoryApiClient } from '../inMemory/InMemoryApiClient';
import { InMemoryServer } from '../inMemory/InMemoryServer';
import { createInMemoryTokens } from '../inMemory/inMemoryTokens';
import { createTestPlatformServices } from './createTestPlatformServices';

export interface SignedInOptions {
  server?: InMemoryServer;
  /** The founding admin by default. Another role adds a member. */
  role?: Role;
  /** True by default. Offline, the app starts from the cache. */
  isOnline?: boolean;
  /** True by default. False leaves the device as it is before its first download. */
  hasCache?: boolean;
}

export function createInMemoryServices(server: InMemoryServer) {
  const platformServices = createTestPlatformServices();
  const apiClient = new InMemoryApiClient(server, platformServices.tokenStorage);
  return { ...platformServices, apiClient };
}

type InMemoryServices = ReturnType<typeof createInMemoryServices>;

async function fillCache(account: Account, services: InMemoryServices): Promise<void> {
  const engine = new SyncEngine({ ...services, account, storage: services.keyValueStorage });
  await engine.start();
  await engine.synchronise();
  await engine.synchroniseAuditLog();
  await engine.stop();
}

/** The services of a device on which a member of `server` is signed in. */
export async function createSignedInServices({
  server = new InMemoryServer(),
  role = 'admin',
  isOnline = true,
  hasCache = true,
}: SignedInOptions) {
  const account = role === 'admin' ? server.admin : server.addMember(role);
  const services = createInMemoryServices(server);
  await services.tokenStorage.writeTokens(createInMemoryTokens(account));
  if (hasCache) await fillCache(account, services);
  services.connectivity.setOnline(isOnline);
  return { server, account, services };
}
