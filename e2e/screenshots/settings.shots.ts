import { randomUUID } from 'node:crypto';

import type { DevAccount } from '../../dev/stack/DevAccount';
import { confirmDialog, getButton, getVisibleText, goBack } from '../pages/controls';
import { SettingsPage } from '../pages/settings';
import { addVirtualAuthenticator, readLastMail } from '../pages/signIn';
import { expect, openApp, setOffline, test } from '../support/fixtures';
import { captureScreen } from './captureScreen';

async function createTeam(account: DevAccount) {
  const domain = `${randomUUID().slice(0, 4)}.adret.test`;
  await account.updateRecord('organisation', account.orgId, {
    address: '12 rue des Tuiliers',
    postcode: '69003',
    city: 'Lyon',
    rgeNumber: 'QPV/48213',
  });
  const editor = await account.createColleague('editor', `claire.martin@${domain}`);
  const viewer = await account.createColleague(
    'viewer',
    `jean-baptiste.de-la-tour-du-pin.comptabilite@${domain}`,
  );
  const invitation = await account.createRecord('invitation', {
    email: `samir.benali@${domain}`,
    role: 'editor',
  });
  return { editor, viewer, invitation };
}

test('admin', async ({ page, account }) => {
  await createTeam(account);
  await openApp(page, account, '/settings');
  await expect(
    getVisibleText(page, 'Non configurée').or(getVisibleText(page, 'Dernier archivage')),
  ).toBeVisible();
  await captureScreen(page, 'settings-hub');

  await page.getByRole('button', { name: /^Fiche de l’organisation/ }).click();
  await new SettingsPage(page).chooseLogo('Choisir une image');
  await expect(getButton(page, 'Retirer le logo')).toBeVisible();
  await captureScreen(page, 'settings-organisation');
  await goBack(page);

  await page.getByRole('button', { name: /^Tarifs/ }).click();
  await captureScreen(page, 'settings-defaults');
  await goBack(page);

  await page.getByRole('button', { name: /^Sources des données/ }).click();
  await captureScreen(page, 'settings-credits');
  await goBack(page);
  await captureScreen(page, 'settings-hub-end');
});

test('members', async ({ page, account }) => {
  const { editor, invitation } = await createTeam(account);
  await openApp(page, account, '/settings/members');
  await expect(getVisibleText(page, 'Envoyée le')).toBeVisible();
  await captureScreen(page, 'settings-members');

  await getButton(page, 'Inviter').click();
  await captureScreen(page, 'settings-invite');
  await confirmDialog(page, 'Annuler');

  await getButton(page, `Actions pour ${editor.email}`).click();
  await captureScreen(page, 'settings-member-actions');
  await page.getByRole('menuitem', { name: 'Changer de rôle' }).click();
  await captureScreen(page, 'settings-role');
  await confirmDialog(page, 'Annuler');

  await getButton(page, `Actions pour ${editor.email}`).click();
  await page.getByRole('menuitem', { name: 'Retirer' }).click();
  await captureScreen(page, 'settings-member-removal');

  await page.goto('/blank.html');
  await page.setContent((await readLastMail(invitation.email)).html);
  await captureScreen(page, 'settings-invitation-mail');
});

test('account', async ({ page, account }) => {
  await addVirtualAuthenticator(page);
  await openApp(page, account, '/settings/account');
  await expect(getVisibleText(page, 'Aucune clé d’accès')).toBeVisible();
  await captureScreen(page, 'settings-account-empty');

  await getButton(page, 'Créer une clé d’accès').click();
  await expect(getVisibleText(page, 'jamais utilisée')).toBeVisible();
  await getButton(page, 'Supprimer mon compte').click();
  await captureScreen(page, 'settings-account-deletion');
  await confirmDialog(page, 'Annuler');

  await account.createColleague('editor');
  await expect(getButton(page, 'Ouvrir les membres')).toBeVisible();
  await captureScreen(page, 'settings-account');
  await setOffline(page, true);
  await captureScreen(page, 'settings-account-offline');
});

test('viewer', async ({ page, account }) => {
  const { viewer } = await createTeam(account);
  await openApp(page, viewer, '/settings');
  await expect(getVisibleText(page, 'Votre compte')).toBeVisible();
  await captureScreen(page, 'settings-hub-viewer');
  for (const [name, entry] of Object.entries({
    organisation: /^Fiche de/,
    defaults: /^Tarifs/,
    members: /^Membres/,
  })) {
    await page.getByRole('button', { name: entry }).click();
    await captureScreen(page, `settings-${name}-viewer`);
    await goBack(page);
  }
  await getButton(page, 'Se déconnecter').click();
  await captureScreen(page, 'settings-sign-out');
});
