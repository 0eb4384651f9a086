import { screen } from '@testing-library/react-native';

import type { Role } from '@/api/generated/schema';

import { InMemoryServer } from '../../../dev/inMemory/InMemoryServer';
import { ATTIC_FIELDS } from '../../../dev/testing/operationFixtures';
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

test('a viewer cannot add an operation', async () => {
  await openTab('viewer');

  expect(await screen.findByText('No operations yet')).toBeTruthy();
  expect(screen.queryByRole('button', { name: 'Add an operation' })).toBeNull();
});
