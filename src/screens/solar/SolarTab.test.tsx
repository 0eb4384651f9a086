import { fireEvent, screen } from '@testing-library/react-native';

import type { SignedInOptions } from '../../../dev/testing/createSignedInServices';
import { createSolarProject } from '../../../dev/testing/createSolarProject';
import { renderApp } from '../../../dev/testing/renderApp';
import { settle } from '../../../dev/testing/renderSignedIn';

async function openSolarTab(
  { server, projectId }: ReturnType<typeof createSolarProject>,
  options: SignedInOptions = {},
) {
  await renderApp({ ...options, server, path: `/projects/${projectId}` });
  await settle();
}

test('a project without a roof offers to draw it', async () => {
  await openSolarTab(createSolarProject('project'));

  expect(screen.getByRole('button', { name: 'Draw the roof' })).toBeOnTheScreen();
});

test('the simulation is disabled, with the reason, while no face has panels', async () => {
  const project = createSolarProject('roof');
  project.server.updateRecord('roofFace', project.faceId, { panelCount: 0 });

  await openSolarTab(project);

  expect(screen.getByRole('button', { name: 'Open simulation' })).toBeDisabled();
  expect(screen.getByText('At least one roof face needs panels.')).toBeOnTheScreen();
});

test('the figures follow the current roof, not the saved results', async () => {
  const project = createSolarProject('simulation');
  project.server.updateRecord('roofFace', project.faceId, { panelCount: 5 });

  await openSolarTab(project);

  expect(screen.getByTestId('simulation-production')).toHaveTextContent(/2,562 kWh/);
});

test('a yield that the organisation overrides is used', async () => {
  const project = createSolarProject('roof');
  const override = { tableName: 'yield', rowKey: '69', value: { values: [1000] } } as const;
  project.server.createRecord('referenceOverride', override);

  await openSolarTab(project);

  expect(screen.getByTestId('simulation-production')).toHaveTextContent(/3,440 kWh/);
});

test('a version opens its preview', async () => {
  await openSolarTab(createSolarProject('proposal'));

  await settle(() => fireEvent.press(screen.getByTestId('proposal-version')));

  expect(await screen.findByLabelText('Preview of version 1')).toBeOnTheScreen();
});

test('a viewer has no edit control', async () => {
  await openSolarTab(createSolarProject('proposal'), { role: 'viewer' });

  expect(screen.getByRole('button', { name: 'View in 3D' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Edit roof|Generate PDF/ })).toBeNull();
});
