import { screen } from '@testing-library/react-native';

import type { Role } from '@/api/generated/schema';

import { InMemoryServer } from '../../../dev/inMemory/InMemoryServer';
import { ATTIC_FIELDS, HEAT_PUMP_PARAMS } from '../../../dev/testing/operationFixtures';
import { fillField, pressButton } from '../../../dev/testing/pressControls';
import { renderApp } from '../../../dev/testing/renderApp';
import { PROJECT_FIELDS } from '../../../dev/testing/sampleFields';

let server: InMemoryServer;
let projectId: string;

const openTab = (role?: Role) =>
  renderApp({ server, role, path: `/projects/${projectId}/operations` });

beforeEach(() => {
  server = new InMemoryServer();
  projectId = server.createRecord('project', PROJECT_FIELDS);
});

test('a new operation appears in the list after its save', async () => {
  await openTab();

  await pressButton('Add an operation');
  await pressButton(/^BAR-TH-148/);
  await fillField('Signature date', '01/12/2026');
  await pressButton('Save');

  expect(await screen.findByTestId('operation-card')).toHaveTextContent(
    /BAR-TH-148.*14,700.*Draft/,
  );
});

test('a draft that lacks only its completion date awaits works', async () => {
  server.createRecord('operation', { projectId, ...ATTIC_FIELDS, completedAt: null });
  await openTab();

  expect(await screen.findByTestId('operation-card')).toHaveTextContent(/Awaiting works/);
});

test('an unsigned draft shows the estimate of today, not the stored one', async () => {
  // The factor of a modest household went from 5 to 3 on 2026-11-16.
  server = new InMemoryServer(() => new Date('2026-11-10T12:00:00Z'));
  projectId = server.createRecord('project', { ...PROJECT_FIELDS, incomeBracket: 'modest' });
  const fields = { projectId, sheetCode: 'BAR-TH-171', params: HEAT_PUMP_PARAMS };
  const id = server.createRecord('operation', fields);
  await openTab();

  expect(server.getRecord('operation', id)?.finalCumac).toBe('545400');
  expect(await screen.findByTestId('operation-card')).toHaveTextContent(/327,240/);
});

test('a viewer cannot add an operation', async () => {
  await openTab('viewer');

  expect(await screen.findByText('No operations yet')).toBeTruthy();
  expect(screen.queryByRole('button', { name: 'Add an operation' })).toBeNull();
});
