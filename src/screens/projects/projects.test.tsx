import { fireEvent, screen } from '@testing-library/react-native';

import { InMemoryServer } from '../../../dev/inMemory/InMemoryServer';
import { renderApp } from '../../../dev/testing/renderApp';
import { settle } from '../../../dev/testing/renderSignedIn';
import {
  createHeatPumpFields,
  createRoofFaceFields,
  PROJECT_FIELDS,
} from '../../../dev/testing/sampleFields';

const typeText = (label: string, text: string) =>
  fireEvent.changeText(screen.getByLabelText(label), text);
const press = (role: string, name: string) =>
  settle(() => fireEvent.press(screen.getByRole(role, { name })));

function createServerWithProject() {
  const server = new InMemoryServer();
  return { server, id: server.createRecord('project', PROJECT_FIELDS) };
}

describe('Projects', () => {
  it('invites an editor to create the first project', async () => {
    await renderApp();
    expect(await screen.findByText('Create your first project')).toBeOnTheScreen();
  });

  it('shows a viewer no way to create one', async () => {
    await renderApp({ role: 'viewer' });
    await screen.findByText('No projects yet');
    expect(screen.queryByRole('button', { name: /project/ })).toBeNull();
  });

  it('shows the postcode, status and total volume of a project', async () => {
    const { server, id } = createServerWithProject();
    server.createRecord('operation', createHeatPumpFields(id));
    await renderApp({ server });
    expect(await screen.findByTestId('project-card')).toHaveTextContent(
      /Martin69003Lead545,400kWh cumac/,
    );
  });

  it('shows the power of a project that is solar only', async () => {
    const { server, id } = createServerWithProject();
    server.createRecord('roofFace', { ...createRoofFaceFields(id), panelCount: 9 });
    await renderApp({ server });
    expect(await screen.findByTestId('project-card')).toHaveTextContent(/3\.6kWp/);
  });

  it('reports the screens that open, without their parameters', async () => {
    const { server } = createServerWithProject();
    const { services } = await renderApp({ server });
    const recordSpy = jest.spyOn(services.crashReporter, 'recordNavigation');
    const card = await screen.findByTestId('project-card');
    await settle(() => fireEvent.press(card));
    expect(recordSpy).toHaveBeenLastCalledWith('ProjectDetail');
  });
});

describe('the project form', () => {
  async function renderForm() {
    await renderApp({ path: '/project-form' });
    await screen.findByLabelText('Postcode');
  }

  it.each([
    ['75011', '35 000', 'Intermediate'],
    ['69003', '35 000', 'High'],
    ['69003', '17363', 'Very modest'],
    ['69003', '17364', 'Modest'],
    ['69003', '0', 'Very modest'],
  ])(
    'proposes a bracket for one person in %s with an income of %s',
    async (postcode, income, bracket) => {
      await renderForm();
      typeText('Postcode', postcode);
      typeText('Household size', '1');
      typeText('Reference tax income', income);
      expect(screen.getByRole('radio', { name: bracket })).toBeChecked();
    },
  );

  it('keeps a bracket that the user chose, and points out the difference', async () => {
    await renderForm();
    await press('radio', 'Modest');
    typeText('Postcode', '69003');
    typeText('Household size', '1');
    typeText('Reference tax income', '90000');
    expect(screen.getByRole('radio', { name: 'Modest' })).toBeChecked();
    expect(screen.getByText(/falls in the “High” bracket/)).toBeOnTheScreen();
  });

  it('refuses a postcode outside the scheme', async () => {
    await renderForm();
    typeText('Postcode', '98000');
    await press('button', 'Create project');
    expect(
      screen.getByText('This postcode is unknown or outside the CEE scheme'),
    ).toBeOnTheScreen();
  });

  it('keeps typed text and sends only that when a colleague edits the project', async () => {
    const { server, id } = createServerWithProject();
    const { engine, setOnline } = await renderApp({ server, path: `/project-form/${id}` });
    await screen.findByLabelText('Client name');
    typeText('Client name', 'Martin-Roux');

    server.updateRecord('project', id, { clientName: 'Durand', city: 'Lyon' });
    await settle(() => engine.synchronise());
    expect(screen.getByLabelText('City')).toHaveDisplayValue('Lyon');

    await setOnline(false);
    await press('button', 'Save');
    expect(engine.getPendingMutations().map(({ mutation }) => mutation.fields)).toEqual([
      { clientName: 'Martin-Roux' },
    ]);
  });
});

describe('Project Detail', () => {
  it('opens the confirmation once the menu has closed', async () => {
    const { server, id } = createServerWithProject();
    await renderApp({ server, path: `/projects/${id}` });
    await screen.findByRole('tab', { name: 'Solar' });
    await press('button', 'More actions');
    await press('menuitem', 'Delete project');
    expect(await screen.findByText('Delete the project of Martin?')).toBeOnTheScreen();
  });

  it('says so when a colleague deletes the open project', async () => {
    const { server, id } = createServerWithProject();
    const { engine } = await renderApp({ server, path: `/projects/${id}` });
    await screen.findByRole('tab', { name: 'Solar' });
    server.deleteRecord('project', id);
    await settle(() => engine.synchronise());
    expect(screen.getByText('This item no longer exists')).toBeOnTheScreen();
  });
});
