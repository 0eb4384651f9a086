import { screen, waitFor } from '@testing-library/react-native';

import { ApiError } from '@/api/ApiError';
import { getToday } from '@/domain/dates';

import { InMemoryServer } from '../../../dev/inMemory/InMemoryServer';
import { fillField, pressButton, pressControl } from '../../../dev/testing/pressControls';
import { renderApp } from '../../../dev/testing/renderApp';
import { settle } from '../../../dev/testing/renderSignedIn';

const COLLEAGUE_EMAIL = 'claire@example.fr';
const NETWORK_ERROR = new ApiError({ code: 'network_unreachable', message: 'Network Error' });

async function chooseAction(email: string, action: string) {
  await pressButton(`Actions for ${email}`);
  await pressControl('menuitem', action);
}

function waitForOrganisation(server: InMemoryServer, expected: object) {
  return waitFor(() =>
    expect(server.getRecord('organisation', server.orgId)).toMatchObject(expected),
  );
}

describe('Settings', () => {
  it('hides the Sheet Library and the backup from an editor', async () => {
    await renderApp({ path: '/settings', role: 'editor' });

    expect(await screen.findByText('Obligated parties')).toBeOnTheScreen();
    expect(screen.queryByText('Sheet Library')).toBeNull();
    expect(screen.queryByText('Server backup')).toBeNull();
  });

  it('tells an admin that the backup is failing', async () => {
    const { services } = await renderApp({ path: '/settings' });
    await screen.findByText('Not configured');
    jest.spyOn(services.apiClient.accounts, 'getBackupStatus').mockResolvedValue({
      state: 'archive_failing',
      lastArchivedAt: '2027-01-04T10:00:00Z',
      lastBackupAt: null,
    });

    await pressButton('Check the backup again');

    expect(await screen.findByText('Failing')).toBeOnTheScreen();
    expect(screen.getByText(/Last archive: 4 Jan 2027/)).toBeOnTheScreen();
  });

  it('switches the language', async () => {
    await renderApp({ path: '/settings' });

    await pressControl('radio', 'Français');

    expect(await screen.findByText('Votre compte')).toBeOnTheScreen();
    await pressControl('radio', 'English');
  });

  it('credits the solar data', async () => {
    await renderApp({ path: '/settings/credits' });

    expect(await screen.findByText(/PVGIS © Union européenne/)).toBeOnTheScreen();
  });
});

describe('signing out', () => {
  async function startSignOutWithUnsentEdit() {
    const view = await renderApp({ path: '/settings', isOnline: false });
    await settle(() =>
      view.engine.submitMutations([
        {
          action: 'update',
          entity: 'organisation',
          id: view.server.orgId,
          fields: { city: 'Lyon' },
        },
      ]),
    );
    await pressButton(/Sign out/);
    return view;
  }

  it('warns of an unsent edit, and keeps it on Cancel', async () => {
    const { engine } = await startSignOutWithUnsentEdit();
    expect(screen.getByText(/1 change has not reached the server/)).toBeOnTheScreen();

    await pressButton('Cancel');

    expect(engine.getStatus().pendingCount).toBe(1);
  });

  it('clears the cache, the tokens and the files', async () => {
    const { services } = await startSignOutWithUnsentEdit();
    await services.fileCache.writeFile({
      name: 'proposal.pdf',
      mimeType: 'application/pdf',
      bytes: new Uint8Array(1),
    });

    await pressButton('Sign out anyway');

    await screen.findByText('Send me a code');
    expect(await services.keyValueStorage.listKeys()).toEqual([]);
    expect(await services.tokenStorage.readTokens()).toBeNull();
    expect(await services.fileCache.readFile('proposal.pdf')).toBeNull();
  });
});

describe('organisation settings', () => {
  it('date a new price today, and keep a zero', async () => {
    const { server } = await renderApp({ path: '/settings/defaults' });
    await fillField('Feed-in price', '0,04');
    await fillField('System loss', '0');

    await pressButton('Save');

    await waitForOrganisation(server, {
      sellPrice: '0.04',
      sellPriceDate: getToday(),
      buyPriceDate: '2026-08-01',
      systemLossPct: 0,
    });
  });

  it('ask before saving a SIREN whose check digit is wrong', async () => {
    const { server } = await renderApp({ path: '/settings/organisation' });
    await fillField('SIREN', '123 456 789');
    await pressButton('Save');

    await pressButton('Yes, keep it');

    await waitForOrganisation(server, { siren: '123456789' });
  });

  it('refuse a logo over 10 MB without uploading it', async () => {
    const { server, services } = await renderApp({ path: '/settings/organisation' });
    services.filePicker.pickFiles.mockResolvedValue([
      { name: 'logo.png', byteCount: 10 * 1024 * 1024 + 1, formPart: new Blob() },
    ]);

    await pressButton('Choose an image');

    expect(await screen.findByText(/This image is over 10 MB/)).toBeOnTheScreen();
    await waitForOrganisation(server, { logo: null });
  });

  it('become read-only when their admin is demoted', async () => {
    const { server, engine, account } = await renderApp({ path: '/settings/organisation' });
    await screen.findByRole('button', { name: 'Save' });
    server.addMember('admin');
    server.updateRecord('member', server.listRecords('member', { userId: account.userId })[0]!.id, {
      role: 'editor',
    });

    await settle(() => engine.synchronise());

    expect(await screen.findByText('Only an admin can change these settings.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });
});

describe('Members', () => {
  async function invite(email: string) {
    await pressButton('Invite');
    await fillField('Email', email);
    await pressButton('Send invitation');
  }

  it('queues an invitation offline and sends it on reconnection', async () => {
    const { setOnline } = await renderApp({ path: '/settings/members', isOnline: false });
    await invite(COLLEAGUE_EMAIL);
    expect(await screen.findByText('Email not sent yet')).toBeOnTheScreen();

    await setOnline(true);

    expect(await screen.findByText(/^Sent on/)).toBeOnTheScreen();
  });

  it('refuses to invite a member', async () => {
    const { server } = await renderApp({ path: '/settings/members' });

    await invite(server.admin.email.toUpperCase());

    expect(await screen.findByText('This person is already a member.')).toBeOnTheScreen();
  });

  it('renews an expired invitation on Resend', async () => {
    const server = new InMemoryServer();
    server.insertRecord('invitation', {
      email: COLLEAGUE_EMAIL,
      role: 'viewer',
      invitedBy: server.admin.userId,
      expiresAt: '2020-01-01T00:00:00Z',
    });
    await renderApp({ server, path: '/settings/members' });
    await screen.findByText(/^Expired on/);

    await chooseAction(COLLEAGUE_EMAIL, 'Resend');

    expect(await screen.findByText(/^Sent on/)).toBeOnTheScreen();
  });

  it('cancels an invitation after a confirmation', async () => {
    const server = new InMemoryServer();
    server.createRecord('invitation', { email: COLLEAGUE_EMAIL, role: 'viewer' });
    await renderApp({ server, path: '/settings/members' });
    await chooseAction(COLLEAGUE_EMAIL, 'Cancel invitation');

    await pressButton('Cancel invitation');

    await waitFor(() => expect(server.listRecords('invitation')).toEqual([]));
  });

  it('has no action for the only admin', async () => {
    const { server } = await renderApp({ path: '/settings/members' });

    expect(await screen.findByText('Only admin')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: `Actions for ${server.admin.email}` })).toBeNull();
  });

  it('asks an admin before they step down', async () => {
    const server = new InMemoryServer();
    server.addMember('admin');
    await renderApp({ server, path: '/settings/members' });
    await chooseAction(server.admin.email, 'Change role');
    await pressControl('radio', 'Viewer');
    await pressButton('Save');

    await pressButton('Change role');

    await waitFor(() =>
      expect(server.listRecords('member', { role: 'viewer' })).toMatchObject([
        { email: server.admin.email },
      ]),
    );
  });
});

describe('the account screen', () => {
  it('explains that passkeys and deletion need a connection', async () => {
    await renderApp({ path: '/settings/account', isOnline: false });

    expect(await screen.findByText('Connect to see and manage your passkeys.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  it('shows a failed passkey list as an error, not as empty', async () => {
    const { services, setOnline } = await renderApp({ path: '/settings/account', isOnline: false });
    jest.spyOn(services.apiClient.accounts, 'getAccount').mockRejectedValueOnce(NETWORK_ERROR);
    await setOnline(true);
    await screen.findByText("Can't reach the server");
    expect(screen.queryByText('No passkey yet')).toBeNull();

    await pressButton('Retry');

    expect(await screen.findByText('No passkey yet')).toBeOnTheScreen();
  });

  it('lets a sole member delete their account after a warning', async () => {
    const { services } = await renderApp({ path: '/settings/account' });
    await pressButton('Delete my account');
    expect(screen.getByText(/You are the only member of Soleil du Rhône/)).toBeOnTheScreen();

    await pressButton('Delete for good');

    expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
    expect(await services.keyValueStorage.listKeys()).toEqual([]);
  });

  it('stays signed in when the deletion fails', async () => {
    const { services } = await renderApp({ path: '/settings/account' });
    jest.spyOn(services.apiClient.accounts, 'deleteAccount').mockRejectedValue(NETWORK_ERROR);
    await pressButton('Delete my account');

    await pressButton('Delete for good');

    expect(await screen.findByText("Can't reach the server")).toBeOnTheScreen();
    expect(await services.tokenStorage.readTokens()).not.toBeNull();
  });
});
