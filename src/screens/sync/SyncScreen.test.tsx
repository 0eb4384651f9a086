import { fireEvent, screen, within } from '@testing-library/react-native';

import { InMemoryServer } from '../../../dev/inMemory/InMemoryServer';
import { renderApp } from '../../../dev/testing/renderApp';
import { settle } from '../../../dev/testing/renderSignedIn';
import { createRoofFaceFields, PROJECT_FIELDS } from '../../../dev/testing/sampleFields';
import { TIMEOUT_ERROR } from '../../../dev/testing/syncTestContext';

async function renderOfflineEdit(fields: object = { clientName: 'Durand' }) {
  const server = new InMemoryServer();
  const id = server.createRecord('project', PROJECT_FIELDS);
  const app = await renderApp({ server, path: '/sync', isOnline: false });
  await settle(() =>
    app.engine.submitMutations([{ action: 'update', entity: 'project', id, fields }]),
  );
  return { ...app, id };
}

async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await settle(() => fireEvent.press(button));
}

describe('SyncScreen', () => {
  it('says that the device is up to date', async () => {
    await renderApp({ path: '/sync' });

    expect(await screen.findByTestId('sync-status')).toHaveTextContent(/Up to date/);
  });

  it('lists a pending edit with its old and new values', async () => {
    await renderOfflineEdit();

    expect(await screen.findByTestId('pending-edit')).toHaveTextContent(/Martin.*Durand/);
    expect(screen.getByTestId('sync-status')).toHaveTextContent(/Offline.*1 pending edit/);
  });

  it('tells an unreachable server from a missing network', async () => {
    const { server, setOnline } = await renderOfflineEdit();
    server.requestError = TIMEOUT_ERROR;

    await setOnline(true);

    expect(await screen.findByTestId('sync-status')).toHaveTextContent(/Server unreachable/);
  });

  it('shows what was typed and why it was refused', async () => {
    const { server, id, setOnline } = await renderOfflineEdit();
    server.deleteRecord('project', id);

    await setOnline(true);

    const card = await screen.findByTestId('failed-edit');
    expect(card).toHaveTextContent(/A colleague deleted this item.*Durand/);
    expect(within(card).queryByRole('button', { name: /^Open/ })).toBeNull();
  });

  it('names the field that the server refused', async () => {
    const { setOnline } = await renderOfflineEdit({ city: 'Lyon', householdSize: 99 });

    await setOnline(true);

    expect(await screen.findByText(/Check: Household size$/)).toBeOnTheScreen();
  });

  it('discards a refused edit after a confirmation', async () => {
    const { engine, setOnline } = await renderOfflineEdit({ householdSize: 99 });
    await setOnline(true);

    await pressButton('Discard the edit of Martin');
    expect(engine.getFailedMutations()).toHaveLength(1);
    const confirmButton = screen.getByLabelText('Discard');
    await settle(() => fireEvent.press(confirmButton));

    expect(screen.getByTestId('sync-status')).toHaveTextContent(/Up to date/);
  });

  it('retries a refused edit', async () => {
    const { server, engine, id, setOnline } = await renderOfflineEdit();
    await settle(() => engine.submitMutations([{ action: 'delete', entity: 'project', id }]));
    server.createRecord('roofFace', createRoofFaceFields(id));
    await setOnline(true);

    await pressButton('Retry the edit of Durand');

    expect(server.getRecord('project', id)).toBeUndefined();
  });

  it('opens the record of a refused edit', async () => {
    const { setOnline } = await renderOfflineEdit({ householdSize: 99 });
    await setOnline(true);

    await pressButton('Open Martin');

    expect(await screen.findByRole('button', { name: 'Edit project' })).toBeOnTheScreen();
  });
});
