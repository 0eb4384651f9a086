import { screen, waitFor } from '@testing-library/react-native';

import { ApiError } from '@/api/ApiError';

import { InMemoryServer } from '../../../dev/inMemory/InMemoryServer';
import { getInMemoryUsers } from '../../../dev/inMemory/InMemoryUsers';
import { fillField, pressButton } from '../../../dev/testing/pressControls';
import { renderApp } from '../../../dev/testing/renderApp';
import { settle } from '../../../dev/testing/renderSignedIn';
import { renderSignedOutApp } from '../../../dev/testing/renderSignedOutApp';

const NEW_EMAIL = 'claire@example.fr';
const EMPTY_PROJECTS = 'Create your first project';

async function requestCode(email: string) {
  await fillField('Email', email);
  await pressButton('Send me a code');
}

async function signInWithCode(server: InMemoryServer, email: string) {
  await requestCode(email);
  await fillField('One-time code', getInMemoryUsers(server).readCode(email));
}

function getWrongCode(server: InMemoryServer): string {
  return getInMemoryUsers(server).readCode(NEW_EMAIL) === '000000' ? '000001' : '000000';
}

describe('sign-in by code', () => {
  it('takes a member to their projects and stores the tokens', async () => {
    const { server, services } = await renderSignedOutApp();

    await signInWithCode(server, server.admin.email);

    expect(await screen.findByText(EMPTY_PROJECTS)).toBeOnTheScreen();
    expect(await services.tokenStorage.readTokens()).not.toBeNull();
  });

  it('sends the email in lower case, without spaces', async () => {
    await renderSignedOutApp();

    await requestCode(' Claire@Example.FR ');

    expect(screen.getByText(/sent to claire@example\.fr\./)).toBeOnTheScreen();
  });

  it('says that a code is wrong, and empties the cells', async () => {
    const { server } = await renderSignedOutApp();
    await requestCode(NEW_EMAIL);

    await fillField('One-time code', getWrongCode(server));

    expect(await screen.findByText(/This code is incorrect/)).toBeOnTheScreen();
    expect(screen.getByLabelText('One-time code')).toHaveDisplayValue('');
  });

  it('offers a new code at once when the code has expired', async () => {
    let now = new Date();
    const { server } = await renderSignedOutApp({ server: new InMemoryServer(() => now) });
    await requestCode(NEW_EMAIL);
    expect(screen.getByText(/New code in 0:/)).toBeOnTheScreen();
    now = new Date(now.getTime() + 10 * 60 * 1000);

    await fillField('One-time code', getInMemoryUsers(server).readCode(NEW_EMAIL));

    expect(await screen.findByText(/This code has expired/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
  });

  it('shows progress while the request is pending', async () => {
    const { services } = await renderSignedOutApp();
    let respond = () => {};
    jest
      .spyOn(services.apiClient.accounts, 'requestCode')
      .mockReturnValue(new Promise((resolve) => (respond = resolve)));

    await requestCode(NEW_EMAIL);

    await waitFor(() => expect(screen.getByRole('button', { name: 'Send me a code' })).toBeBusy());
    await settle(respond);
  });

  it.each(['network_unreachable', 'timeout'] as const)('offers a retry after %s', async (code) => {
    const { services } = await renderSignedOutApp();
    jest
      .spyOn(services.apiClient.accounts, 'requestCode')
      .mockRejectedValueOnce(new ApiError({ code, message: code }));
    await requestCode(NEW_EMAIL);
    expect(await screen.findByText("Can't reach the server")).toBeOnTheScreen();

    await pressButton('Retry');

    expect(await screen.findByLabelText('One-time code')).toBeOnTheScreen();
  });

  it('keeps the typed code when the server is unreachable', async () => {
    const { server, services } = await renderSignedOutApp();
    const error = new ApiError({ code: 'network_unreachable', message: 'Network Error' });
    jest.spyOn(services.apiClient.accounts, 'verifyCode').mockRejectedValueOnce(error);
    await signInWithCode(server, server.admin.email);

    await pressButton('Retry');

    expect(await screen.findByText(EMPTY_PROJECTS)).toBeOnTheScreen();
  });

  it('waits out the Retry-After of a 429', async () => {
    const { services } = await renderSignedOutApp();
    const error = new ApiError({
      code: 'rate_limited',
      status: 429,
      message: '',
      retryAfterSeconds: 600,
    });
    jest.spyOn(services.apiClient.accounts, 'requestCode').mockRejectedValueOnce(error);
    await requestCode(NEW_EMAIL);
    expect(await screen.findByText(/You can try again in (10:00|9:5\d)/)).toBeOnTheScreen();
    const button = screen.getByRole('button', { name: 'Send me a code' });
    expect(button).toBeDisabled();

    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 600_000);

    await waitFor(() => expect(button).toBeEnabled(), { timeout: 5000 });
    clock.mockRestore();
  });
});

describe('passkeys', () => {
  it('are offered after the first code sign-in, and then sign the user in', async () => {
    const { server, services } = await renderSignedOutApp({ supportsPasskeys: true });
    services.passkeys.createCredential.mockResolvedValue({ id: 'credential' });
    services.passkeys.getAssertion.mockResolvedValue({ id: 'credential' });
    await signInWithCode(server, server.admin.email);
    await pressButton('Create a passkey');
    await screen.findByText(EMPTY_PROJECTS);
    await settle(() => services.apiClient.sessionEnds.emit('expired'));

    await pressButton('Sign in with a passkey');

    expect(await screen.findByText(EMPTY_PROJECTS)).toBeOnTheScreen();
  });

  it('are not offered again after "Not now"', async () => {
    const { server, services } = await renderSignedOutApp({ supportsPasskeys: true });
    await signInWithCode(server, server.admin.email);
    await pressButton('Not now');
    await settle(() => services.apiClient.sessionEnds.emit('expired'));

    await signInWithCode(server, server.admin.email);

    expect(await screen.findByText(EMPTY_PROJECTS)).toBeOnTheScreen();
  });

  it('show no error when the user cancels the system dialog', async () => {
    const { services } = await renderSignedOutApp({ supportsPasskeys: true });

    await pressButton('Sign in with a passkey');

    expect(services.passkeys.getAssertion).toHaveBeenCalledTimes(1);
    expect(screen.queryByText(/Sign in with a code|could not/)).toBeNull();
  });

  it('point to the code when the device has none', async () => {
    const { services } = await renderSignedOutApp({ supportsPasskeys: true });
    services.passkeys.getAssertion.mockRejectedValue(new Error('NoCredentials'));

    await pressButton('Sign in with a passkey');

    expect(await screen.findByText(/No passkey could be used/)).toBeOnTheScreen();
  });
});

describe('a user without an organisation', () => {
  async function submitOrganisation(siren: string) {
    await fillField('Organisation name', 'Toits du Forez');
    await fillField('SIREN', siren);
    await pressButton('Create organisation');
  }

  it('creates one and lands on the empty Projects screen', async () => {
    const { server } = await renderSignedOutApp();
    await signInWithCode(server, NEW_EMAIL);

    await submitOrganisation('012 345 674');

    expect(await screen.findByText(EMPTY_PROJECTS)).toBeOnTheScreen();
    expect(server.listRecords('organisation')).toMatchObject([
      { name: 'Toits du Forez', siren: '012345674' },
    ]);
  });

  it('can keep a SIREN whose check digit is wrong', async () => {
    const { server } = await renderSignedOutApp();
    await signInWithCode(server, NEW_EMAIL);
    await submitOrganisation('123456789');

    await pressButton('Yes, keep it');

    expect(await screen.findByText(EMPTY_PROJECTS)).toBeOnTheScreen();
  });

  it('gets in by retrying after the response was lost', async () => {
    const { server, services } = await renderSignedOutApp();
    await signInWithCode(server, NEW_EMAIL);
    await services.apiClient.accounts.createOrganisation({
      name: 'Toits du Forez',
      siren: '012345674',
    });

    await submitOrganisation('012345674');

    expect(await screen.findByText(EMPTY_PROJECTS)).toBeOnTheScreen();
  });

  it('joins only by accepting the invitation', async () => {
    const { server } = await renderSignedOutApp();
    server.createRecord('invitation', { email: NEW_EMAIL, role: 'editor' });
    await signInWithCode(server, NEW_EMAIL);
    expect(server.listRecords('member', { email: NEW_EMAIL })).toEqual([]);

    await pressButton('Join Soleil du Rhône');

    expect(await screen.findByText(EMPTY_PROJECTS)).toBeOnTheScreen();
    expect(server.listRecords('member', { email: NEW_EMAIL })).toMatchObject([{ role: 'editor' }]);
  });
});

describe('a stored session', () => {
  it('opens on the data while offline', async () => {
    await renderApp({ isOnline: false });

    expect(await screen.findByText(EMPTY_PROJECTS)).toBeOnTheScreen();
  });

  it('keeps the queue when it expires, and sends it after the next sign-in', async () => {
    const { server, services, engine, setOnline } = await renderApp({ isOnline: false });
    await settle(() =>
      engine.submitMutations([
        { action: 'update', entity: 'organisation', id: server.orgId, fields: { city: 'Lyon' } },
      ]),
    );
    await settle(() => services.apiClient.sessionEnds.emit('expired'));
    expect(await screen.findByText(/Your session has expired/)).toBeOnTheScreen();
    await setOnline(true);

    await signInWithCode(server, server.admin.email);

    await waitFor(() =>
      expect(server.listRecords('organisation')).toMatchObject([{ city: 'Lyon' }]),
    );
  });

  it('erases what it left when its user returns without the organisation', async () => {
    const { server, services, account } = await renderApp({ role: 'editor', isOnline: false });
    await settle(() => services.apiClient.sessionEnds.emit('expired'));
    server.deleteRecord('member', server.listRecords('member', { userId: account.userId })[0]!.id);

    await signInWithCode(server, account.email);

    await screen.findByText('Create your organisation');
    expect(
      (await services.keyValueStorage.listKeys()).filter((key) => key.includes(server.orgId)),
    ).toEqual([]);
  });

  it('ends without a question when the member is removed', async () => {
    const { server, services, account, engine } = await renderApp({ role: 'editor' });
    server.deleteRecord('member', server.listRecords('member', { userId: account.userId })[0]!.id);

    await settle(() => engine.synchronise().catch(() => undefined));

    expect(await screen.findByText(/You are no longer a member/)).toBeOnTheScreen();
    expect(await services.tokenStorage.readTokens()).toBeNull();
    expect(await services.keyValueStorage.listKeys()).toEqual([]);
  });
});
