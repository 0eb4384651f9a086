import { screen, within } from '@testing-library/react-native';

import type { CreateFields } from '@/api/records';
import { getToday } from '@/domain/dates';

import { InMemoryServer } from '../../../dev/inMemory/InMemoryServer';
import {
  createServerWithBatch,
  createServerWithOperations,
} from '../../../dev/testing/batchFixtures';
import type { SignedInOptions } from '../../../dev/testing/createSignedInServices';
import { ATTIC_FIELDS, HEAT_PUMP_PARAMS } from '../../../dev/testing/operationFixtures';
import { fillField, pressButton, pressControl } from '../../../dev/testing/pressControls';
import { renderApp } from '../../../dev/testing/renderApp';
import { settle } from '../../../dev/testing/renderSignedIn';
import { PROJECT_FIELDS } from '../../../dev/testing/sampleFields';

const HEAT_PUMP_FIELDS = { ...ATTIC_FIELDS, sheetCode: 'BAR-TH-171', params: HEAT_PUMP_PARAMS };

async function openEditor(server: InMemoryServer, id: string, options: SignedInOptions = {}) {
  const path = `/projects/${server.getRecord('operation', id)?.projectId}/operation/${id}`;
  const { engine } = await renderApp({ ...options, server, path });
  // On a phone, the Eligibility panel is behind its summary.
  await pressButton('Volume and eligibility');
  const synchronise = () => settle(() => engine.synchronise());
  async function save() {
    await pressButton('Save');
    await synchronise();
    return server.getRecord('operation', id);
  }
  return { server, id, save, synchronise };
}

function openOperation(
  fields: Omit<CreateFields<'operation'>, 'projectId'>,
  projectFields: Partial<CreateFields<'project'>> = {},
  options: SignedInOptions = {},
) {
  const server = new InMemoryServer();
  const projectId = server.createRecord('project', { ...PROJECT_FIELDS, ...projectFields });
  return openEditor(server, server.createRecord('operation', { ...fields, projectId }), options);
}

const getFailure = () => screen.getByTestId('check-fail');

describe('the panel', () => {
  test('spells out base × factor = final, and the rule that applied', async () => {
    await openOperation(HEAT_PUMP_FIELDS);

    expect(screen.getByTestId('volume-card')).toHaveTextContent(
      /90,900.*× 1.*× 1\.2.*109,080.*× 5.*= 545,400.*Coup de pouce Chauffage · Very modest/,
    );
  });

  test('names the condition that a bonus lacks', async () => {
    await openOperation(HEAT_PUMP_FIELDS, { isMainResidence: false });

    expect(screen.getByTestId('factor-explanation')).toHaveTextContent(/Main residence: Yes/);
  });

  test('gives the entered and the required value of a failed criterion', async () => {
    await openOperation(ATTIC_FIELDS);

    await fillField('Thermal resistance R', '6,5');

    expect(getFailure()).toHaveTextContent(
      /Entered: 6\.5\sm²·K\/W\. Required: at least 7\sm²·K\/W/,
    );
  });

  test('lists the alternatives of a criterion that has several', async () => {
    const params = { windowAreaM2: 6, windowType: 'vertical', uw: 1.5, sw: 0.3 };
    const answers = { hadSingleGlazing: true, isFrameReplaced: true };
    await openOperation({
      ...ATTIC_FIELDS,
      sheetCode: 'BAR-EN-104',
      params: { ...params, ...answers },
    });

    expect(getFailure()).toHaveTextContent(
      /at most 1\.3.*at least 0\.3 or .*at most 1\.7.*at least 0\.36/,
    );
  });

  test('links to the project when its value fails', async () => {
    await openOperation(ATTIC_FIELDS, { constructionYear: 2026 });

    expect(getFailure()).toHaveTextContent(/Built in 2026/);
    expect(within(getFailure()).getByRole('button', { name: 'Edit the project' })).toBeTruthy();
  });

  test('labels the figures as an estimate before the signature', async () => {
    await openOperation({ ...HEAT_PUMP_FIELDS, signedAt: null });

    expect(screen.getByText('Estimate if signed today')).toBeTruthy();
  });
});

describe('the form', () => {
  test('shows only the fields that apply', async () => {
    await openOperation(HEAT_PUMP_FIELDS);

    await pressControl('radio', 'Heating and hot water');

    expect(screen.queryByLabelText('Emitters')).toBeNull();
    expect(screen.getByLabelText('Remote hot-water unit of another brand')).toBeTruthy();
  });

  test('does not save the value of a hidden field', async () => {
    const { save } = await openOperation(HEAT_PUMP_FIELDS);

    await pressControl('radio', 'Electric');

    expect((await save())?.params).not.toHaveProperty('isApprovedModel');
  });

  test('saves a failing operation as a draft', async () => {
    const { save } = await openOperation(ATTIC_FIELDS);

    await fillField('Completion date', '30/11/2026');

    expect(await save()).toMatchObject({ completedAt: '2026-11-30', status: 'draft' });
  });

  test('shows a value out of range beside its field', async () => {
    await openOperation(ATTIC_FIELDS);

    await fillField('Thermal resistance R', '70');

    expect(screen.getByText('Enter a number from 0.01 to 30')).toBeTruthy();
  });

  test('refuses to save text that is not a number', async () => {
    const { save } = await openOperation(ATTIC_FIELDS);

    await fillField('Insulated area', '7O');

    expect((await save())?.params.insulatedAreaM2).toBe(100);
    expect(screen.getByText('Enter a number')).toBeTruthy();
  });

  test("keeps a colleague's change to another parameter", async () => {
    const { server, id, save, synchronise } = await openOperation(ATTIC_FIELDS);
    await fillField('Insulated area', '80');

    server.updateRecord('operation', id, { params: { thermalResistance: 9 } });
    await synchronise();

    expect((await save())?.params).toMatchObject({ insulatedAreaM2: 80, thermalResistance: 9 });
  });
});

describe('states', () => {
  test('a viewer has no edit control', async () => {
    await openOperation(ATTIC_FIELDS, {}, { role: 'viewer' });

    expect(screen.getByLabelText('Insulated area')).toBeDisabled();
    expect(screen.queryByRole('button', { name: /Save|New contractor|Track/ })).toBeNull();
  });

  test('a closed batch disables the fields and is linked', async () => {
    const { server, dupont } = createServerWithBatch('closed');
    await openEditor(server, dupont.operationId);

    expect(screen.getByLabelText('Heated area')).toBeDisabled();
    expect(screen.getByRole('button', { name: /^Open batch/ })).toBeTruthy();
  });

  test('a closed batch keeps its figures after the project changes', async () => {
    const { server, dupont } = createServerWithBatch('closed');
    server.updateRecord('project', dupont.projectId, { postcode: '13001' });
    await openEditor(server, dupont.operationId);

    expect(screen.getByTestId('base-cumac')).toHaveTextContent(/109,080/);
  });

  test('a closed batch does not attribute its factor to a later income bracket', async () => {
    const { server, dupont } = createServerWithBatch('closed');
    server.updateRecord('project', dupont.projectId, { incomeBracket: 'high' });
    await openEditor(server, dupont.operationId);

    expect(screen.queryByTestId('factor-explanation')).toBeNull();
  });

  test('a filed operation keeps its obligated party', async () => {
    const { server, partyId, dupont } = createServerWithOperations();
    const { warnings } = server.getRecord('operation', dupont.operationId)!;
    server.updateRecord('operation', dupont.operationId, {
      obligatedPartyId: partyId,
      filedAt: getToday(),
      acknowledgedWarnings: warnings.map(({ code }) => code),
    });
    await openEditor(server, dupont.operationId);

    expect(screen.getByRole('combobox', { name: /^Obligated party/ })).toBeDisabled();
  });

  test('an operation deleted while open says so', async () => {
    const { server, id, synchronise } = await openOperation(ATTIC_FIELDS);

    server.deleteRecord('operation', id);
    await synchronise();

    expect(screen.getByText('This item no longer exists')).toBeTruthy();
  });
});

describe('MaPrimeRénov’', () => {
  test('gives the reason for no grant', async () => {
    await openOperation(HEAT_PUMP_FIELDS, { incomeBracket: 'high' });

    expect(screen.getByTestId('grant-estimate')).toHaveTextContent(/No grant.*income bracket/);
  });

  test('a submitted application needs its date', async () => {
    const { server, save } = await openOperation(HEAT_PUMP_FIELDS);
    await pressButton('Track an application');

    await pressControl('radio', 'Submitted');
    await save();

    expect(screen.getByText('This field is required')).toBeTruthy();
    expect(server.listRecords('grantApplication')).toEqual([]);
  });
});
