import { fireEvent, screen } from '@testing-library/react-native';

import { InMemoryServer } from '../../../dev/inMemory/InMemoryServer';
import { renderApp } from '../../../dev/testing/renderApp';
import { settle } from '../../../dev/testing/renderSignedIn';
import { PROJECT_FIELDS } from '../../../dev/testing/sampleFields';
import { TIMEOUT_ERROR } from '../../../dev/testing/syncTestContext';

function createServer(): InMemoryServer {
  const server = new InMemoryServer();
  server.createRecord('project', PROJECT_FIELDS);
  return server;
}

describe('FirstDownloadGate', () => {
  it('waits for a connection, then opens the projects by itself', async () => {
    const options = { server: createServer(), hasCache: false, isOnline: false };
    const { setOnline } = await renderApp(options);
    expect(await screen.findByText('Download paused')).toBeOnTheScreen();

    await setOnline(true);

    expect(await screen.findByText('Martin')).toBeOnTheScreen();
  });

  it('retries on demand', async () => {
    const server = createServer();
    server.requestError = TIMEOUT_ERROR;
    await renderApp({ server, hasCache: false });
    const retryButton = await screen.findByRole('button', { name: 'Retry' });

    server.requestError = null;
    await settle(() => fireEvent.press(retryButton));

    expect(screen.queryByText('Download paused')).toBeNull();
  });

  it('opens from the cache without a network', async () => {
    await renderApp({ server: createServer(), isOnline: false });

    expect(await screen.findByText('Martin')).toBeOnTheScreen();
  });
});
