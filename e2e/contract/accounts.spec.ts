import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { createMutation, type ContractClient } from './ContractClient';
import { describeContract, test } from './contractTest';

const INVITATION_FIELDS = { email: 'claire@adret.test', role: 'editor' } as const;
const FOURTEEN_DAYS_MS = 14 * 24 * 60 * 60 * 1000;

function pushInvitation(client: ContractClient, email: string) {
  return client.pushOne(
    createMutation('create', 'invitation', randomUUID(), { ...INVITATION_FIELDS, email }),
  );
}

/** Makes every admin a viewer, `client` last, and returns the result for `client`. */
async function demoteAllAdmins(client: ContractClient) {
  const admins = (await client.listRecords('member')).filter(({ role }) => role === 'admin');
  admins.sort((a, b) => Number(a.userId === client.userId) - Number(b.userId === client.userId));
  const results = await client.pushAll(
    admins.map(({ id }) => createMutation('update', 'member', id, { role: 'viewer' })),
  );
  return results.at(-1);
}

describeContract(() => {
  test('an invitation gets its author and 14 days', async ({ client }) => {
    const id = await client.createRecord('invitation', INVITATION_FIELDS);

    const { invitedBy, expiresAt } = (await client.getRecord('invitation', id))!;

    expect(invitedBy).toBe(client.userId);
    expect(Math.abs(Date.parse(expiresAt) - Date.now() - FOURTEEN_DAYS_MS)).toBeLessThan(60_000);
  });

  test('an invited address cannot be invited again', async ({ client }) => {
    await client.createRecord('invitation', INVITATION_FIELDS);

    const result = await pushInvitation(client, INVITATION_FIELDS.email);

    expect(result).toMatchObject({ status: 409, error: { code: 'already_invited' } });
  });

  test('a member cannot be invited', async ({ client, colleague }) => {
    const { email } = await colleague.apiClient.accounts.getAccount();

    expect(await pushInvitation(client, email)).toMatchObject({
      status: 409,
      error: { code: 'already_member' },
    });
  });

  test('a demotion cancels the invitations of its admin', async ({ client, addMember }) => {
    await (await addMember('admin')).createRecord('invitation', INVITATION_FIELDS);

    await demoteAllAdmins(client);

    expect(await client.listRecords('invitation')).toEqual([]);
  });

  test('the last admin cannot be demoted', async ({ client }) => {
    expect(await demoteAllAdmins(client)).toMatchObject({
      status: 409,
      error: { code: 'last_admin' },
    });
  });

  test('the last admin of a team cannot delete their account', async ({ client }) => {
    await demoteAllAdmins(client);

    await expect(client.apiClient.accounts.deleteAccount()).rejects.toMatchObject({
      status: 409,
      code: 'last_admin',
    });
  });
});
