import { fireEvent, screen } from '@testing-library/react-native';

import { addClientOperation, createServerWithOperations } from '../../../dev/testing/batchFixtures';
import { pressButton, pressControl } from '../../../dev/testing/pressControls';
import { renderApp } from '../../../dev/testing/renderApp';
import { settle } from '../../../dev/testing/renderSignedIn';

const path = '/batches/new';

it('offers only eligible operations', async () => {
  const { server } = createServerWithOperations();
  addClientOperation(server, 'Roux', { completedAt: null });

  await renderApp({ server, path });

  expect(await screen.findByRole('checkbox', { name: 'Select all (2)' })).toBeOnTheScreen();
});

it('selects all that the search shows, and totals it', async () => {
  await renderApp({ server: createServerWithOperations().server, path });
  const searchBar = await screen.findByPlaceholderText('Client, town, reference or sheet');
  await settle(() => fireEvent.changeText(searchBar, 'MARTIN'));

  await pressControl('checkbox', 'Select all (1)');

  expect(screen.getByTestId('running-total')).toHaveTextContent(
    /1 operation selected.*545,400.*4,635\.90/,
  );
});

it('drops from the selection an operation that a colleague batches', async () => {
  const { server, partyId, dupont } = createServerWithOperations();
  const { engine } = await renderApp({ server, path });
  await pressControl('checkbox', 'Select all (2)');

  server.createRecord('batch', {
    obligatedPartyId: partyId,
    addOperationIds: [dupont.operationId],
  });
  await settle(() => engine.synchronise());

  expect(await screen.findByText('1 operation selected')).toBeOnTheScreen();
});

it('creates a batch offline', async () => {
  await renderApp({ server: createServerWithOperations().server, path, isOnline: false });
  await pressControl('checkbox', 'Select all (2)');

  await pressButton('Create batch');

  expect(await screen.findByTestId('batch-total')).toHaveTextContent(/1,090,800/);
});

it('tells an editor that an admin must add the first party', async () => {
  await renderApp({ path, role: 'editor' });

  expect(
    await screen.findByText('Only an admin can add or change obligated parties.'),
  ).toBeOnTheScreen();
});
