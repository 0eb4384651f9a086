import type { Page } from '@playwright/test';

import { TOKENS_KEY } from '../dev/preview/services/browserTokenStorage';
import { confirmDialog, fillFields, getButton, getVisibleText } from './pages/controls';
import { SettingsPage } from './pages/settings';
import { addVirtualAuthenticator, generateEmail, readLastMail, SignInPage } from './pages/signIn';
import { createClosedBatch, createOpenBatch } from './records/batches';
import { createHeatPumpOperation } from './records/operations';
import { createProject } from './records/projects';
import { createRoof } from './records/roofs';
import { createSimulation } from './records/simulations';
import { expect, openApp, setOffline, test } from './support/fixtures';

const EMPTY_PROJECTS = 'Create your first project';
const EDIT_CONTROL_PATTERN =
  /^(Add|Actions for|Change|Choose an image|Close batch|Create|Delete|Edit|File |Generate|Import|Invite|Mark|New|Record|Reject|Remove|Save$|Void)/;

function readStoredTokens(page: Page) {
  return page.evaluate(
    (key) => JSON.parse(localStorage.getItem(key) ?? 'null') as { refreshToken: string } | null,
    TOKENS_KEY,
  );
}

/** Opens `path`, waits for `text`, and checks that nothing on the screen edits data. */
async function expectReadOnlyScreen(page: Page, path: string, text: string | RegExp) {
  await page.goto(path);
  await expect(getVisibleText(page, text).first(), path).toBeVisible();
  await expect.soft(page.getByRole('button', { name: EDIT_CONTROL_PATTERN }), path).toHaveCount(0);
  const editableFields = page
    .getByRole('textbox', { name: /^(?!Search)/ })
    .and(page.locator(':read-write'));
  await expect.soft(editableFields, path).toHaveCount(0);
}

test.describe('sign-in', () => {
  test('a new user signs in by code and creates an organisation', async ({ page }) => {
    const signIn = new SignInPage(page);

    await signIn.signInWithCode(generateEmail());
    await signIn.createOrganisation('Toits du Forez', '012 345 674');

    await expect(getVisibleText(page, EMPTY_PROJECTS)).toBeVisible();
    await expect(page.getByRole('navigation').getByText('Toits du Forez')).toBeVisible();
  });

  test('a wrong code gives its reason, and the right one still works', async ({
    page,
    account,
  }) => {
    const signIn = new SignInPage(page);
    await page.goto('/');
    const code = await signIn.requestCode(account.email);

    await signIn.codeInput.pressSequentially(code === '000000' ? '000001' : '000000');
    await expect(page.getByText('This code is incorrect')).toBeVisible();
    await signIn.codeInput.pressSequentially(code);

    await expect(getButton(page, 'Not now')).toBeVisible();
  });

  test('a request that gets no answer ends after 15 seconds with a retry', async ({ page }) => {
    await page.route('**/auth/code/request', () => undefined);
    await page.goto('/');
    await fillFields(page, { Email: generateEmail() });

    await getButton(page, 'Send me a code').click();

    await expect(getButton(page, 'Send me a code')).toHaveAttribute('aria-busy', 'true');
    await expect(page.getByText("Can't reach the server")).toBeVisible({ timeout: 25_000 });
    await expect(getButton(page, 'Retry')).toBeVisible();
  });

  test('a passkey created after the first sign-in signs the user in', async ({ page, account }) => {
    const signIn = new SignInPage(page);
    await addVirtualAuthenticator(page);
    await page.goto('/');
    await signIn.codeInput.fill(await signIn.requestCode(account.email));
    await getButton(page, 'Create a passkey').click();
    await new SettingsPage(page).signOut();

    await getButton(page, 'Sign in with a passkey').click();

    await new SettingsPage(page).openEntry('Passkeys and account');
    await expect(getVisibleText(page, /last used on/)).toBeVisible();
  });

  test('a removed passkey no longer signs in', async ({ page, account }) => {
    await addVirtualAuthenticator(page);
    await openApp(page, account, '/settings/account');
    await getButton(page, 'Create a passkey').click();
    await page.getByRole('button', { name: /^Remove the passkey/ }).click();
    await confirmDialog(page, 'Remove');
    await expect(getVisibleText(page, 'No passkey yet')).toBeVisible();
    await new SettingsPage(page).signOut();

    await getButton(page, 'Sign in with a passkey').click();

    await expect(page.getByText('This passkey was not accepted')).toBeVisible();
  });

  test('a signed-in user opens the app offline on their data', async ({ page, account }) => {
    await createProject(account, { clientName: 'Lefèvre' });
    await openApp(page, account);
    await expect(getVisibleText(page, 'Up to date')).toBeVisible();
    await setOffline(page, true);

    await page.reload();

    await expect(getVisibleText(page, 'Lefèvre')).toBeVisible();
  });

  test('signing out revokes the refresh token', async ({ page, account }) => {
    await openApp(page, account);
    const { refreshToken } = (await readStoredTokens(page))!;
    const revocation = page.waitForResponse('**/auth/sign-out');

    await new SettingsPage(page).signOut();

    await revocation;
    expect(await readStoredTokens(page)).toBeNull();
    expect((await account.sendRequest('POST', '/auth/refresh', { refreshToken })).status).toBe(401);
  });
});

test.describe('team', () => {
  test('an invited colleague gets a mail, joins, and sees the projects', async ({
    page,
    account,
    openDevice,
  }) => {
    const email = generateEmail();
    await createProject(account, { clientName: 'Lefèvre' });
    const adminPage = await openDevice(account, '/settings/members');
    await new SettingsPage(adminPage).invite(` ${email.toUpperCase()} `, 'Editor');
    expect((await readLastMail(email)).text).toContain(`${account.email} invites you`);
    await expect(adminPage.getByTestId('invitation-row')).toContainText('Sent on');

    await new SignInPage(page).signInWithCode(email);
    await page.getByRole('button', { name: /^Join / }).click();

    await expect(getVisibleText(page, 'Lefèvre')).toBeVisible();
    await expect(adminPage.getByTestId('member-row').filter({ hasText: email })).toContainText(
      'Editor',
    );
    await expect(adminPage.getByTestId('invitation-row')).toHaveCount(0);
  });

  test('a demotion reaches an open app', async ({ page, account, openDevice }) => {
    const editor = await account.createColleague('editor');
    const editorPage = await openDevice(editor);
    const newProjectButtons = editorPage.getByRole('button', { name: /New project/i });
    await expect(newProjectButtons.first()).toBeVisible();
    await openApp(page, account, '/settings/members');

    await new SettingsPage(page).changeRole(editor.email, 'Viewer');

    await expect(editorPage.getByRole('navigation').getByText('Viewer')).toBeVisible();
    await expect(newProjectButtons).toHaveCount(0);
  });

  test('a removal signs an open app out', async ({ page, account, openDevice }) => {
    const editor = await account.createColleague('editor');
    const editorPage = await openDevice(editor);
    await expect(getVisibleText(editorPage, 'Up to date')).toBeVisible();
    await openApp(page, account, '/settings/members');

    await new SettingsPage(page).chooseAction(editor.email, 'Remove from organisation');
    await confirmDialog(page, 'Remove');

    await expect(editorPage.getByText('You are no longer a member')).toBeVisible();
    expect(await readStoredTokens(editorPage)).toBeNull();
  });

  test('the last admin hands over, then deletes their account', async ({ page, account }) => {
    const editor = await account.createColleague('editor');
    const settings = new SettingsPage(page);
    await openApp(page, account, '/settings/account');
    await expect(getButton(page, 'Delete my account')).toBeDisabled();
    await getButton(page, 'Open Members').click();
    await settings.changeRole(editor.email, 'Admin');
    await settings.openEntry('Passkeys and account');

    await getButton(page, 'Delete my account').click();
    await confirmDialog(page, 'Delete for good');

    await expect(page.getByText('Your account has been deleted.')).toBeVisible();
    expect(await editor.listRecords('member')).toMatchObject([
      { email: editor.email, role: 'admin' },
    ]);
  });
});

test.describe('settings', () => {
  test('an admin saves the details and the logo', async ({ page, account }) => {
    await openApp(page, account, '/settings/organisation');

    await new SettingsPage(page).chooseLogo();
    await expect(page.getByRole('img', { name: /^Logo of/ }).first()).toBeVisible();
    await fillFields(page, { 'RGE number': 'QPV/12345', Postcode: '01 000' });
    await getButton(page, 'Save').click();

    await expect
      .poll(() => account.getRecord('organisation', account.orgId))
      .toMatchObject({
        rgeNumber: 'QPV/12345',
        postcode: '01000',
        logo: expect.stringMatching(/^data:image\//),
      });
  });

  test('a viewer has no edit control on any screen', async ({ page, account }) => {
    test.slow();
    const { id } = await createProject(account, { clientName: 'Lefèvre' });
    await createRoof(account, id);
    await createSimulation(account, id);
    const operation = await createHeatPumpOperation(account, id);
    const { batch: openBatch, party } = await createOpenBatch(account);
    const { batch: closedBatch } = await createClosedBatch(account);
    await account.createRecord('invitation', { email: generateEmail(), role: 'editor' });
    await openApp(page, await account.createColleague('viewer'));

    const screens: [path: string, text: string | RegExp][] = [
      ['/projects', 'Lefèvre'],
      [`/projects/${id}`, 'kWp'],
      [`/project-form/${id}`, /Lefèvre|role|viewer/i],
      [`/projects/${id}/operations`, 'BAR-TH-171'],
      [`/projects/${id}/payments`, 'BAR-TH-171'],
      [`/projects/${id}/roof`, 'kWp'],
      [`/projects/${id}/simulation`, 'Payback'],
      [`/projects/${id}/proposal`, 'Proposal'],
      [`/projects/${id}/operation/${operation.id}`, 'Eligibility'],
      ['/pipeline', 'Eligible'],
      ['/batches', party.name],
      [`/batches/${openBatch.id}`, 'Dupont'],
      [`/batches/${closedBatch.id}`, 'Dupont'],
      ['/settings/organisation', 'RGE number'],
      ['/settings/members', 'Pending invitations'],
      ['/settings/defaults', 'Purchase price'],
      ['/settings/obligated-parties', party.name],
      [`/settings/obligated-party/${party.id}`, 'SIREN'],
      ['/settings/contractors', 'SIREN'],
    ];
    for (const [path, text] of screens) await expectReadOnlyScreen(page, path, text);
  });

  test('an editor has no edit control for admin data', async ({ page, account }) => {
    const { party } = await createOpenBatch(account);
    await openApp(page, await account.createColleague('editor'));

    await expectReadOnlyScreen(page, '/settings/organisation', 'RGE number');
    await expectReadOnlyScreen(page, '/settings/members', account.email);
    await expectReadOnlyScreen(page, '/settings/defaults', 'Purchase price');
    await expectReadOnlyScreen(page, '/settings/obligated-parties', party.name);
    await expectReadOnlyScreen(page, `/settings/obligated-party/${party.id}`, 'SIREN');
    await expectReadOnlyScreen(page, '/sheets', /Sheet Library/);
  });
});
