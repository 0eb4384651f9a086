import { test as baseTest } from '@playwright/test';

import { createHttpApiClient } from '@/api/createHttpApiClient';
import type { Role } from '@/api/generated/schema';

import { InMemoryApiClient } from '../../dev/inMemory/InMemoryApiClient';
import { InMemoryServer } from '../../dev/inMemory/InMemoryServer';
import { createInMemoryTokens } from '../../dev/inMemory/inMemoryTokens';
import { createNodeSocket } from '../../dev/stack/createNodeSocket';
import { DevAccount } from '../../dev/stack/DevAccount';
import { createMemoryTokenStorage } from '../../dev/standIns/createMemoryTokenStorage';
import { getStackAddresses } from '../support/stackAddresses';
import { ContractClient } from './ContractClient';

/** Adds a member to the organisation of the test. */
type AddMember = (role: Role) => Promise<ContractClient>;

async function createInMemoryOrganisation(): Promise<AddMember> {
  const server = new InMemoryServer();
  return async (role) => {
    const account = server.addMember(role);
    const tokenStorage = createMemoryTokenStorage(createInMemoryTokens(account));
    const apiClient = new InMemoryApiClient(server, tokenStorage);
    return new ContractClient(apiClient, account.orgId, account.userId);
  };
}

async function createGoOrganisation(): Promise<AddMember> {
  const founder = await DevAccount.create(getStackAddresses().apiUrl);
  return async (role) => {
    const { apiUrl, tokens, orgId, userId } = await founder.createColleague(role);
    const apiClient = createHttpApiClient({
      baseUrl: apiUrl,
      tokenStorage: createMemoryTokenStorage(tokens),
      createSocket: createNodeSocket,
    });
    return new ContractClient(apiClient, orgId, userId);
  };
}

const BACKENDS = {
  'in-memory server': createInMemoryOrganisation,
  'Go server': createGoOrganisation,
};

interface Fixtures {
  backend: keyof typeof BACKENDS;
  addMember: AddMember;
  /** An admin. */
  client: ContractClient;
  /** An editor of the same organisation. */
  colleague: ContractClient;
}

export const test = baseTest.extend<Fixtures>({
  backend: ['Go server', { option: true }],
  addMember: async ({ backend }, provide) => provide(await BACKENDS[backend]()),
  client: async ({ addMember }, provide) => provide(await addMember('admin')),
  colleague: async ({ addMember }, provide) => provide(await addMember('editor')),
});

/** Declares the same tests for each implementation of `ApiClient`. */
export function describeContract(declareTests: () => void): void {
  for (const backend of Object.keys(BACKENDS) as Fixtures['backend'][]) {
    test.describe(backend, () => {
      test.use({ backend });
      declareTests();
    });
  }
}
