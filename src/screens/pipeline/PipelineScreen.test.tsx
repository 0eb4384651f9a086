import { screen, waitFor } from '@testing-library/react-native';

import {
  createServerWithBatch,
  createServerWithOperations,
} from '../../../dev/testing/batchFixtures';
import { pressButton, pressControl } from '../../../dev/testing/pressControls';
import { renderApp } from '../../../dev/testing/renderApp';

const path = '/pipeline';

async function openFilingDialog() {
  await renderApp({ server: createServerWithOperations().server, path });
  await pressButton(/^Actions for.*Dupont/);
  await pressControl('menuitem', 'File with the obligated party');
}

it('shows the count, volume and value of a column', async () => {
  await renderApp({ server: createServerWithBatch('closed').server, path });

  expect(await screen.findByTestId('pipeline-column-batched')).toHaveTextContent(
    /2\s*1,091\sMWhc.*9,272/,
  );
});

it('does not file an operation before its warnings are confirmed', async () => {
  await openFilingDialog();

  await pressButton('File');

  expect(await screen.findByText('Confirm these points to file the operation')).toBeOnTheScreen();
});

it('moves a filed operation to the filed column', async () => {
  await openFilingDialog();
  await pressControl('checkbox', 'I have checked these points');

  await pressButton('File');

  await waitFor(() =>
    expect(screen.getByTestId('pipeline-column-filed')).toHaveTextContent(/^Filed1/),
  );
});

it('lists the batches that have a balance due', async () => {
  await renderApp({ server: createServerWithBatch('closed').server, path });

  await pressButton(/Balances due/);

  expect(await screen.findByTestId('batch-card')).toHaveTextContent(
    /LOT-0001.*Balance due.*9,271\.80/,
  );
});

it('gives a viewer no action on an operation', async () => {
  await renderApp({ server: createServerWithOperations().server, path, role: 'viewer' });

  expect(await screen.findByText('Dupont')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Actions for/ })).toBeNull();
});
