import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ApiError } from '@/api/ApiError';
import type { LoadCurveSummary } from '@/api/generated/schema';

import { createSolarProject } from '../../../dev/testing/createSolarProject';
import type { SignedInOptions } from '../../../dev/testing/createSignedInServices';
import { renderApp } from '../../../dev/testing/renderApp';
import { settle } from '../../../dev/testing/renderSignedIn';
import { createLoadCurve } from '../../../dev/testing/solarFixtures';

type SolarProject = ReturnType<typeof createSolarProject>;

async function openSimulation(project: SolarProject, options: SignedInOptions = {}) {
  const path = `/projects/${project.projectId}/simulation`;
  const app = await renderApp({ ...options, server: project.server, path });
  await settle();
  return { ...app, getSaved: () => project.server.getRecord('simulation', project.projectId) };
}

const getFigure = (name: string) => screen.getByTestId(`simulation-${name}`);
const getShareInput = () => screen.getByLabelText('Daytime share');
const pressButton = (name: string | RegExp) =>
  settle(() => fireEvent.press(screen.getByRole('button', { name })));
const typeText = (label: string, text: string) =>
  settle(() => fireEvent.changeText(screen.getByLabelText(label), text));

describe('results', () => {
  test('production shows before any financial input', async () => {
    await openSimulation(createSolarProject('roof'));

    expect(getFigure('power')).toHaveTextContent(/4\.0 kWp/);
    expect(getFigure('production')).toHaveTextContent(/5,123 kWh/);
    expect(getFigure('savings')).toHaveTextContent(/—Consumption needed/);
  });

  test('the figures follow the inputs as they are typed', async () => {
    await openSimulation(createSolarProject('roof'));

    await typeText('Annual consumption', '4 500');
    await typeText('Daytime share', '40');
    await typeText('System cost', '12 500,50');

    expect(getFigure('savings')).toHaveTextContent(/€396\.74/);
    expect(getFigure('payback')).toHaveTextContent(/31\.5 years/);
    expect(getFigure('roi')).toHaveTextContent(/−37%/);
  });

  test('payback is a dash without savings', async () => {
    await openSimulation(createSolarProject('simulation'));

    await typeText('Annual consumption', '0');
    await typeText('Feed-in price', '0');

    expect(getFigure('payback')).toHaveTextContent(/—No savings/);
  });

  test('tapping a month shows its values', async () => {
    await openSimulation(createSolarProject('simulation'));

    await pressButton(/^July/);

    expect(screen.getByTestId('monthly-values')).toHaveTextContent(/July: 606\skWh.*Surplus/);
  });

  test('a change of the roof by a colleague shows at once', async () => {
    const project = createSolarProject('simulation');
    await openSimulation(project);

    await settle(() => project.server.updateRecord('roofFace', project.faceId, { panelCount: 5 }));

    await waitFor(() => expect(getFigure('power')).toHaveTextContent(/2\.0 kWp/));
  });

  test('panels that no longer fit are reported', async () => {
    const project = createSolarProject('simulation');
    project.server.updateRecord('roofFace', project.faceId, { panelCount: 13 });

    await openSimulation(project);

    expect(screen.getByText(/1 panel does not fit/)).toBeOnTheScreen();
  });
});

describe('inputs', () => {
  test('they start from the defaults of the organisation', async () => {
    const project = createSolarProject('roof');
    const { server } = project;
    server.updateRecord('organisation', server.admin.orgId, { buyPrice: '0.25', panelWp: 425 });

    await openSimulation(project);

    expect(screen.getByLabelText('Purchase price')).toHaveDisplayValue('0.25');
    expect(screen.getByLabelText('Panel power')).toHaveDisplayValue('425');
  });

  test('a typed share of 0 is saved as manual', async () => {
    const { getSaved } = await openSimulation(createSolarProject('simulation'));

    await typeText('Daytime share', '0');
    await pressButton('Save');

    await waitFor(() =>
      expect(getSaved()).toMatchObject({ daytimeSharePct: 0, daytimeShareSource: 'manual' }),
    );
  });

  test('the computed share can be restored', async () => {
    await openSimulation(createSolarProject('simulation'));
    const computedShare = getShareInput().props.value as string;
    await typeText('Daytime share', '80');

    await pressButton(/^Use the computed/);

    expect(getShareInput()).toHaveDisplayValue(computedShare);
  });

  test('a share above 100 is not saved', async () => {
    const { getSaved } = await openSimulation(createSolarProject('roof'));

    await typeText('Daytime share', '120');
    await pressButton('Save');

    expect(await screen.findByText('Must be at most 100')).toBeOnTheScreen();
    expect(getSaved()).toBeUndefined();
  });

  test('an offline save keeps the input that a colleague changed meanwhile', async () => {
    const project = createSolarProject('simulation');
    const { getSaved, setOnline } = await openSimulation(project, { isOnline: false });
    project.server.updateRecord('simulation', project.projectId, { systemLossPct: 10 });

    await typeText('System cost', '8000');
    await pressButton('Save');
    await setOnline(true);

    await waitFor(() =>
      expect(getSaved()).toMatchObject({ systemCost: '8000', systemLossPct: 10 }),
    );
  });

  test('Generate PDF asks for the missing consumption and cost', async () => {
    const { server } = await openSimulation(createSolarProject('roof'));

    await pressButton('Generate PDF');

    expect(await screen.findAllByText('Needed to generate the proposal')).toHaveLength(2);
    expect(server.listRecords('proposal')).toEqual([]);
  });

  test('Generate PDF saves the typed inputs and opens the first version', async () => {
    const { getSaved } = await openSimulation(createSolarProject('simulation'));

    await typeText('System cost', '8000');
    await pressButton('Generate PDF');

    expect(await screen.findByLabelText('Preview of version 1')).toBeOnTheScreen();
    expect(getSaved()?.systemCost).toBe('8000');
  });
});

describe('Linky import', () => {
  const wholeYear = createLoadCurve(() => 500);
  const partOfYear = { ...wholeYear, filledMonths: [11, 12] };

  async function importFile(result: LoadCurveSummary | ApiError, byteCount = 1000) {
    const { services } = await openSimulation(createSolarProject('simulation'));
    services.filePicker.pickFiles.mockResolvedValue([{ name: 'conso.csv', byteCount }]);
    const summarise = jest
      .spyOn(services.apiClient.solar, 'summariseLoadCurve')
      .mockImplementation(() =>
        result instanceof ApiError ? Promise.reject(result) : Promise.resolve(result),
      );
    await pressButton('Import Linky files');
    await settle();
    return summarise;
  }

  test('it shows the period, the energy and the filled months', async () => {
    await importFile(partOfYear);

    expect(await screen.findByTestId('load-curve')).toHaveTextContent(
      /1 Jan 2025 to 31 Dec 2025.*4,380\skWh.*national profile: Nov, Dec/,
    );
  });

  test('a measured year replaces the annual consumption', async () => {
    await importFile(wholeYear);

    expect(screen.getByLabelText('Annual consumption')).toHaveDisplayValue('4380');
  });

  test('a part of a year keeps the typed consumption', async () => {
    await importFile(partOfYear);

    expect(screen.getByLabelText('Annual consumption')).toHaveDisplayValue('4500');
  });

  test('a refusal names the file, the line and the export to download', async () => {
    const code = 'load_curve_invalid_row';
    const fieldErrors = [{ field: 'files[0].lines[17]', code, message: '' }];

    await importFile(new ApiError({ code, status: 422, message: '', fieldErrors }));

    expect(await screen.findByText('conso.csv, line 17')).toBeOnTheScreen();
    expect(screen.getByText(/download the hourly consumption/)).toBeOnTheScreen();
  });

  test('more than 10 MB is refused without an upload', async () => {
    const summarise = await importFile(wholeYear, 11_000_000);

    expect(await screen.findByText(/at most 60 files and 10 MB/)).toBeOnTheScreen();
    expect(summarise).not.toHaveBeenCalled();
  });

  test('it needs a connection', async () => {
    await openSimulation(createSolarProject('simulation'), { isOnline: false });

    expect(screen.getByRole('button', { name: 'Import Linky files' })).toBeDisabled();
  });
});

describe('states', () => {
  test('without panels it links to the designer', async () => {
    await openSimulation(createSolarProject('project'));

    expect(screen.getByText('No panels to simulate')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open the Roof Designer' })).toBeOnTheScreen();
  });

  test('overseas it says that there is no data', async () => {
    await openSimulation(createSolarProject('roof', { postcode: '97400' }));

    expect(screen.getByText('No solar data for this département')).toBeOnTheScreen();
  });

  test('a viewer has no edit control', async () => {
    await openSimulation(createSolarProject('simulation'), { role: 'viewer' });

    expect(screen.getByLabelText('System cost')).toBeDisabled();
    expect(screen.queryByRole('button', { name: /Save|Generate PDF|Import/ })).toBeNull();
  });

  test('it says so when the project is deleted', async () => {
    const project = createSolarProject('simulation');
    await openSimulation(project);

    await settle(() => project.server.deleteRecord('project', project.projectId));

    expect(await screen.findByText('This item no longer exists')).toBeOnTheScreen();
  });
});
