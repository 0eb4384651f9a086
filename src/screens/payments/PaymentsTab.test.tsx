import { screen } from '@testing-library/react-native';

import { getToday } from '@/domain/dates';

import { addClientOperation, createServerWithBatch } from '../../../dev/testing/batchFixtures';
import { renderApp } from '../../../dev/testing/renderApp';

it("shows an operation's share of its batch's settlements", async () => {
  const { server, batchId, dupont } = createServerWithBatch('closed');
  server.createRecord('settlement', {
    batchId,
    amount: '1000',
    paidAt: getToday(),
    reference: 'VIR',
  });

  await renderApp({ server, path: `/projects/${dupont.projectId}/payments` });

  expect(await screen.findByTestId('settled-share')).toHaveTextContent(/500\.00/);
});

it('shows what is left for the household after the premium and the grant', async () => {
  const { server } = createServerWithBatch('open');
  const { projectId, operationId } = addClientOperation(server, 'Roux', {
    costAmount: '14500',
    incentiveAmount: '3800',
  });
  server.createRecord('grantApplication', { operationId, status: 'granted', amount: '5000' });

  await renderApp({ server, path: `/projects/${projectId}/payments` });

  expect(await screen.findByTestId('household-remainder')).toHaveTextContent(/5,700\.00/);
});
