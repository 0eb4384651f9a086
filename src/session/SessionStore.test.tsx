import { getAccountKeyPrefix } from '@/sync/storage/AccountStorage';

import { createInMemoryTokens } from '../../dev/inMemory/inMemoryTokens';
import { createSignedInServices } from '../../dev/testing/createSignedInServices';
import { SessionStore } from './SessionStore';

/** An admin's session expires, then a colleague signs in and out on the same device. */
async function shareDeviceAfterExpiry() {
  const { server, account, services } = await createSignedInServices({});
  const session = new SessionStore(services);
  await session.restore();
  await session.signOut('expired');
  await session.signIn(createInMemoryTokens(server.addMember('editor')), 'code');
  await session.signOut('requested');

  async function hasAccountData(): Promise<boolean> {
    const keys = await services.keyValueStorage.listKeys();
    return keys.some((key) => key.startsWith(getAccountKeyPrefix(account)));
  }
  return { account, session, hasAccountData };
}

describe('the data of an expired session on a shared device', () => {
  it('is kept when its user returns', async () => {
    const { account, session, hasAccountData } = await shareDeviceAfterExpiry();

    await session.signIn(createInMemoryTokens(account), 'code');

    expect(await hasAccountData()).toBe(true);
  });

  it('is erased when its user returns without the organisation', async () => {
    const { account, session, hasAccountData } = await shareDeviceAfterExpiry();

    await session.signIn(
      createInMemoryTokens({ userId: account.userId, email: account.email }),
      'code',
    );

    expect(await hasAccountData()).toBe(false);
  });
});
