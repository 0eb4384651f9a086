import { screen, waitFor } from '@testing-library/react-native';

import { createServerWithBatch } from '../../../dev/testing/batchFixtures';
import { fillField, pressButton, pressControl } from '../../../dev/testing/pressControls';
import { renderApp } from '../../../dev/testing/renderApp';

const path = '/settings/obligated-party';

it('saves a SIREN and a price as French users type them', async () => {
  const { server } = await renderApp({ path });
  await fillField('Name', 'Énergies du Sud');
  await fillField('SIREN', '552 081 317');
  await fillField('Registry account ID', '0042OB');
  await fillField('Standard price', '7,85');

  await pressButton('Save');

  await waitFor(() =>
    expect(server.listRecords('obligatedParty')).toMatchObject([
      { siren: '552081317', pricePerMWhc: '7.85', precarityPricePerMWhc: null },
    ]),
  );
});

it('explains why a party in use cannot be deleted', async () => {
  const { server, partyId } = createServerWithBatch('open');
  await renderApp({ server, path: `${path}/${partyId}` });

  await pressButton('More actions');
  await pressControl('menuitem', 'Delete obligated party');

  expect(await screen.findByText(/has batches or operations/)).toBeOnTheScreen();
});

it('is read-only for an editor', async () => {
  const { server, partyId } = createServerWithBatch('open');

  await renderApp({ server, path: `${path}/${partyId}`, role: 'editor' });

  expect(await screen.findByLabelText('Name')).toBeDisabled();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});
