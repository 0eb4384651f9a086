import type { Page } from '@playwright/test';

import { getButton, getField } from '../pages/controls';
import { generateEmail, readLastMail } from '../pages/signIn';
import { expect, test } from '../support/fixtures';
import { captureScreen } from './captureScreen';

async function requestCode(page: Page, email: string) {
  await getField(page, 'Adresse e-mail').fill(email);
  await getButton(page, 'Recevoir un code').click();
}

async function enterCode(page: Page, email: string) {
  await expect(getField(page, 'Code de connexion')).toBeVisible();
  await getField(page, 'Code de connexion').fill((await readLastMail(email)).code);
}

test('first sign-in', async ({ page }) => {
  const email = generateEmail();
  await page.goto('/');
  await expect(getButton(page, 'Recevoir un code')).toBeVisible();
  await captureScreen(page, 'signIn-email');

  await requestCode(page, email);
  await getField(page, 'Code de connexion').fill('482');
  await captureScreen(page, 'signIn-code');
  const { code } = await readLastMail(email);
  await getField(page, 'Code de connexion').fill(code === '000000' ? '000001' : '000000');
  await expect(page.getByText('Ce code est incorrect')).toBeVisible();
  await captureScreen(page, 'signIn-code-wrong');

  await enterCode(page, email);
  await expect(getButton(page, 'Plus tard')).toBeVisible();
  await captureScreen(page, 'signIn-passkey-offer');

  await getButton(page, 'Plus tard').click();
  await getField(page, 'Nom de l’organisation').fill('Toits du Forez');
  await getField(page, 'SIREN').fill('123 456 789');
  await captureScreen(page, 'signIn-organisation');
  await getButton(page, 'Créer l’organisation').click();
  await captureScreen(page, 'signIn-organisation-siren');
});

test('invitation', async ({ page, account }) => {
  const email = generateEmail();
  await account.createRecord('invitation', { email, role: 'editor' });
  await page.goto('/');
  await requestCode(page, email);
  await enterCode(page, email);
  await getButton(page, 'Plus tard').click();
  await expect(page.getByText('Une invitation vous attend')).toBeVisible();
  await captureScreen(page, 'signIn-invitation');
});

test('failures', async ({ page }) => {
  await page.goto('/');
  await page.route('**/auth/code/request', (route) => route.abort());
  await requestCode(page, 'claire.martin@adret.test');
  await expect(page.getByText('Impossible de joindre le serveur')).toBeVisible();
  await captureScreen(page, 'signIn-unreachable');

  await page.unrouteAll();
  const email = generateEmail();
  for (let requestCount = 0; requestCount < 5; requestCount++) {
    await requestCode(page, email);
    await getButton(page, 'Changer d’adresse').click();
  }
  await requestCode(page, email);
  await expect(page.getByText('Trop de tentatives')).toBeVisible();
  await captureScreen(page, 'signIn-rate-limited');
});

test('code mail', async ({ page }) => {
  const email = generateEmail();
  await page.goto('/');
  await requestCode(page, email);
  const { html } = await readLastMail(email);
  await page.goto('/blank.html');
  await page.setContent(html);
  await captureScreen(page, 'signIn-code-mail');
});
