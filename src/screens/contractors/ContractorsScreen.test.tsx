import { screen } from '@testing-library/react-native';

import type { Role } from '@/api/generated/schema';
import { addDays, getToday } from '@/domain/dates';

import { InMemoryServer } from '../../../dev/inMemory/InMemoryServer';
import { fillField, pressButton } from '../../../dev/testing/pressControls';
import { renderApp } from '../../../dev/testing/renderApp';

let server: InMemoryServer;

const openContractors = (role?: Role) => renderApp({ server, role, path: '/settings/contractors' });

function addContractor(remainingDayCount: number) {
  const validTo = addDays(getToday(), remainingDayCount);
  server.createRecord('contractor', {
    name: 'Isolation du Rhône',
    siren: '123456782',
    qualifications: [{ number: 'E-1', categories: [14], validFrom: '2020-01-01', validTo }],
  });
}

beforeEach(() => {
  server = new InMemoryServer();
});

test.each([
  [61, /^Valid until/],
  [60, /^Expires/],
  [0, /^Expires/],
  [-1, /^Expired/],
])('a qualification that ends in %i days shows %s', async (dayCount, expected) => {
  addContractor(dayCount);
  await openContractors();

  expect(await screen.findByText(expected)).toBeTruthy();
});

test('a new contractor appears in the list', async () => {
  await openContractors();

  await pressButton('New contractor');
  await fillField('Company name', 'Toits de Savoie');
  await fillField('SIREN', '552 081 317');
  await pressButton('Save');

  expect(await screen.findByText(/SIREN 552\s081\s317/)).toBeTruthy();
});

test('the SIRET of another firm is refused beside its field', async () => {
  await openContractors();

  await pressButton('New contractor');
  await fillField('SIREN', '552081317');
  await fillField('SIRET', '123 456 782 00010');
  await pressButton('Save');

  expect(screen.getByText('A SIRET starts with the 9 digits of the SIREN')).toBeTruthy();
});

test('a viewer has no edit control', async () => {
  addContractor(100);
  await openContractors('viewer');

  expect(await screen.findByText('Isolation du Rhône')).toBeTruthy();
  expect(screen.queryByRole('button', { name: /New contractor|Actions for/ })).toBeNull();
});
