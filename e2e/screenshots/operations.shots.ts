import type { Page } from '@playwright/test';

import { addDays, getToday } from '@/domain/dates';

import type { DevAccount } from '../../dev/stack/DevAccount';
import { HEAT_PUMP_PARAMS } from '../../dev/testing/operationFixtures';
import { fillFields, getButton, getVisibleText } from '../pages/controls';
import { getOperationPath } from '../pages/operations';
import { createClosedBatch, createObligatedParty } from '../records/batches';
import {
  createAtticOperation,
  createContractor,
  createHeatPumpOperation,
} from '../records/operations';
import { createProject } from '../records/projects';
import { expect, openApp, test } from '../support/fixtures';
import { captureScreen } from './captureScreen';

async function createCase(account: DevAccount) {
  const project = await createProject(account, {
    clientName: 'Lefèvre-Müller',
    clientFirstName: 'Éric',
    incomeBracket: 'very_modest',
  });
  const contractor = await createContractor(account);
  const party = await createObligatedParty(account, {
    precarityPricePerMWhc: '12',
    incentivePricePerMWhc: '9',
  });
  const heatPump = await createHeatPumpOperation(account, project.id, {
    contractorId: contractor.id,
    obligatedPartyId: party.id,
    costAmount: '14000',
    incentiveAmount: '6500',
  });
  return { project, heatPump };
}

async function scrollToText(page: Page, text: string | RegExp) {
  const target = getVisibleText(page, text).first();
  await target.evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

/** On a narrow screen, the panel is behind its summary. */
async function capturePanel(page: Page, name: string) {
  const summary = getButton(page, 'Volume et éligibilité');
  if (!(await summary.isVisible())) return;
  await summary.click();
  await captureScreen(page, name);
  await summary.click();
}

test('the first operation of a project', async ({ page, account }) => {
  const project = await createProject(account);
  await openApp(page, account, `/projects/${project.id}/operations`);
  await expect(getVisibleText(page, 'Aucune opération')).toBeVisible();
  await captureScreen(page, 'operations-tab-empty');
  await getButton(page, 'Ajouter une opération').click();
  await captureScreen(page, 'operations-editor-new');
  await getButton(page, 'BAR-TH-171 · Pompe à chaleur air/eau').click();
  await captureScreen(page, 'operations-editor-blank');
});

test('the Operations tab', async ({ page, account }) => {
  const { project, heatPump } = await createCase(account);
  await createAtticOperation(account, project.id, { completedAt: null });
  await account.createRecord('operation', { projectId: project.id, sheetCode: 'BAR-TH-125' });
  await account.createRecord('grantApplication', { operationId: heatPump.id });
  await openApp(page, account, `/projects/${project.id}/operations`);
  await expect(page.getByTestId('operation-card').first()).toBeVisible();
  await captureScreen(page, 'operations-tab');
});

test('an eligible operation and its grant', async ({ page, account }) => {
  const { heatPump } = await createCase(account);
  await openApp(page, account, getOperationPath(heatPump));
  await expect(getVisibleText(page, 'Version A82-5')).toBeVisible();
  await captureScreen(page, 'operations-editor-eligible');
  await capturePanel(page, 'operations-editor-eligible-panel');
  await scrollToText(page, 'Bonification et aides');
  await captureScreen(page, 'operations-editor-dates');
  await getButton(page, 'Suivre une demande').click();
  await page.getByRole('radio', { name: 'Accordée' }).click();
  await fillFields(page, { 'Date de dépôt': '01/10/2026', 'Montant de l’aide': '4 300' });
  await captureScreen(page, 'operations-grant-dialog');
  await getButton(page.getByRole('dialog').last(), 'Enregistrer').click();
  await scrollToText(page, /^Montants$/);
  await captureScreen(page, 'operations-editor-grant');
});

test('an operation that fails', async ({ page, account }) => {
  const project = await createProject(account, { constructionYear: null });
  const params = { ...HEAT_PUMP_PARAMS, emitterType: 'low_temperature', etasPct: 120 };
  const heatPump = await createHeatPumpOperation(account, project.id, {
    params: { ...params, controllerClass: 'II', isApprovedModel: false },
    worksStartedAt: addDays(getToday(), -31),
  });
  await openApp(page, account, getOperationPath(heatPump));
  await expect(getVisibleText(page, 'Version A82-5')).toBeVisible();
  await captureScreen(page, 'operations-editor-failing');
  await capturePanel(page, 'operations-editor-failing-panel');
  await fillFields(page, { 'Date de signature': '01/06/2025' });
  await captureScreen(page, 'operations-editor-no-version');
});

test('an operation as a viewer', async ({ page, account }) => {
  const { heatPump } = await createCase(account);
  await openApp(page, await account.createColleague('viewer'), getOperationPath(heatPump));
  await expect(getVisibleText(page, 'Version A82-5')).toBeVisible();
  await captureScreen(page, 'operations-editor-viewer');
});

test('an operation in a closed batch', async ({ page, account }) => {
  const { operations } = await createClosedBatch(account, ['Dupont']);
  await openApp(page, account, getOperationPath(operations[0]!));
  await expect(getVisibleText(page, 'Cette opération est dans un lot clôturé')).toBeVisible();
  await captureScreen(page, 'operations-editor-locked');
  await scrollToText(page, /^MaPrimeRénov’$/);
  await captureScreen(page, 'operations-editor-case');
});

test('contractors', async ({ page, account }) => {
  const today = getToday();
  await createContractor(account);
  await createContractor(account, {
    name: 'Isolation et Menuiseries des Monts du Lyonnais',
    qualifications: [
      {
        number: 'E-104233',
        categories: [9, 10],
        validFrom: '2024-01-01',
        validTo: addDays(today, 20),
      },
      {
        number: 'E-098120',
        categories: [11, 14],
        validFrom: '2022-01-01',
        validTo: addDays(today, -90),
      },
    ],
  });
  await openApp(page, account, '/settings/contractors');
  await expect(page.getByTestId('contractor-card').first()).toBeVisible();
  await captureScreen(page, 'contractors-list');
  await getButton(page, 'Actions pour Isolation et Menuiseries des Monts du Lyonnais').click();
  await page.getByRole('menuitem', { name: 'Modifier' }).click();
  await captureScreen(page, 'contractors-dialog');
  await getButton(page, 'Modifier la qualification E-104233').click();
  await captureScreen(page, 'contractors-qualification-dialog');
});
