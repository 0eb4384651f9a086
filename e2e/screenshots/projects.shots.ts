import type { DevAccount } from '../../dev/stack/DevAccount';
import { chooseMenuAction, fillFields, getButton, getVisibleText } from '../pages/controls';
import { createAtticOperation, createHeatPumpOperation } from '../records/operations';
import { createProject } from '../records/projects';
import { createRoof } from '../records/roofs';
import { expect, openApp, setOffline, test } from '../support/fixtures';
import { captureScreen } from './captureScreen';

const CLIENTS = [
  ['Le Goff', 'Yann', '29200', 'Brest', 'closed'],
  ['Benali', 'Samira', '13008', 'Marseille', 'works_done'],
  ['de La Rochefoucauld-Montmorency', 'Anne-Charlotte', '78100', 'Saint-Germain-en-Laye', 'study'],
  ['Nguyen', 'Thomas', '33000', 'Bordeaux', 'lead'],
  ['Müller', 'Élise', '67000', 'Strasbourg', 'signed'],
  ['Santoni', 'Ange', '20000', 'Ajaccio', 'study'],
] as const;

/** Returns the newest project, which has a roof and two operations. */
async function createPortfolio(account: DevAccount) {
  for (const [index, [clientName, clientFirstName, postcode, city, status]] of CLIENTS.entries()) {
    const { id } = await createProject(account, {
      clientName,
      clientFirstName,
      postcode,
      city,
      status,
    });
    if (status === 'lead') continue;
    await createRoof(account, id, { panelCount: 6 + index * 2 });
    if (city === 'Ajaccio') continue;
    await (index % 2 === 0 ? createHeatPumpOperation : createAtticOperation)(account, id);
  }
  const project = await createProject(account, {
    clientFirstName: 'Marie',
    phone: '06 39 98 12 34',
    email: 'marie.dupont@example.fr',
    incomeBracket: 'very_modest',
    status: 'signed',
  });
  await createRoof(account, project.id);
  await createHeatPumpOperation(account, project.id);
  await createAtticOperation(account, project.id);
  return project;
}

function isPhoneProject(): boolean {
  return ['phone', 'large-text'].includes(test.info().project.name);
}

test('list', async ({ page, account }) => {
  await createPortfolio(account);
  await openApp(page, account, '/projects');
  await expect(page.getByTestId('project-card').first()).toBeVisible();
  await captureScreen(page, 'projects-list');

  await page.getByRole('searchbox').fill('introuvable');
  await setOffline(page, true);
  await captureScreen(page, 'projects-no-match-offline');
});

test('empty list and drawer', async ({ page, account }) => {
  await openApp(page, account, '/projects');
  await expect(getVisibleText(page, 'Créez votre premier chantier')).toBeVisible();
  await captureScreen(page, 'projects-empty');

  if (!isPhoneProject()) return;
  await getButton(page, 'Ouvrir le menu').click();
  await captureScreen(page, 'shell-drawer');
});

test('viewer', async ({ page, account }) => {
  const project = await createProject(account);
  await openApp(page, await account.createColleague('viewer'), `/projects/${project.id}`);
  await expect(page.getByRole('tab', { name: 'Solaire' })).toBeVisible();
  await captureScreen(page, 'projects-detail-viewer');

  await account.deleteRecord('project', project.id);
  await expect(getVisibleText(page, 'Cet élément n’existe plus')).toBeVisible();
  await captureScreen(page, 'projects-detail-deleted');
});

test('form', async ({ page, account }) => {
  await openApp(page, account, '/project-form');
  await getButton(page, 'Créer le chantier').click();
  await captureScreen(page, 'projects-form-errors');

  await fillFields(page, {
    'Nom du client': 'Arnaud',
    Adresse: '4 chemin des Adrets',
    'Code postal': '05110',
  });
  await page.getByRole('radio', { name: /\(04\)/ }).click();
  await fillFields(page, {
    'Personnes dans le foyer': '3',
    'Revenu fiscal de référence': '32 500',
  });
  await getVisibleText(page, /Proposée d’après/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'projects-form');

  if (isPhoneProject()) {
    await getButton(page, 'Zone climatique et plafonds de revenus').click();
    await captureScreen(page, 'projects-form-summary');
  }

  await getButton(page, 'Annuler').click();
  await captureScreen(page, 'projects-form-discard');
});

test('detail', async ({ page, account }) => {
  const project = await createPortfolio(account);
  await openApp(page, account, `/projects/${project.id}/operations`);
  await expect(page.getByRole('tab', { name: 'Solaire' })).toBeVisible();
  await captureScreen(page, 'projects-detail');

  await getButton(page, 'Changer le statut').click();
  await captureScreen(page, 'projects-detail-status');
  await getButton(page, 'Fermer').click();

  await getButton(page, 'Autres actions').click();
  await captureScreen(page, 'projects-detail-menu');
  await page.keyboard.press('Escape');

  await chooseMenuAction(page, 'Supprimer le chantier');
  await captureScreen(page, 'projects-delete');
});

test.describe('in English', () => {
  test.use({ locale: 'en-GB' });

  test('list', async ({ page, account }) => {
    await createPortfolio(account);
    await openApp(page, account, '/projects');
    await expect(page.getByTestId('project-card').first()).toBeVisible();
    await captureScreen(page, 'projects-list-english');
  });
});
