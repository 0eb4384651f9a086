import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';

import { TOKENS_KEY } from '../../dev/preview/services/browserTokenStorage';
import { DevAccount } from '../../dev/stack/DevAccount';
import { getStackAddresses } from './stackAddresses';

export { expect };

// Chromium itself logs these, for a refused or cut request and for its software renderer.
const BROWSER_MESSAGE_PATTERN =
  /^Failed to load resource|^WebSocket connection to|GPU stall due to ReadPixels/;

interface Fixtures {
  /** The admin of a new, empty organisation. */
  account: DevAccount;
  /** Opens another device, signed in as `account`. */
  openDevice: (account: DevAccount, path?: string) => Promise<Page>;
  consoleProblems: string[];
}

async function prepareContext(context: BrowserContext, consoleProblems: string[]): Promise<void> {
  const { apiUrl, printerUrl } = getStackAddresses();
  await context.addInitScript((previewAddresses) => Object.assign(window, { previewAddresses }), {
    apiUrl,
    printerUrl,
  });
  context.on('weberror', (webError) => consoleProblems.push(String(webError.error().stack)));
  context.on('console', (message) => {
    const isProblem = message.type() === 'error' || message.type() === 'warning';
    if (isProblem && !BROWSER_MESSAGE_PATTERN.test(message.text())) {
      consoleProblems.push(message.text());
    }
  });
}

/** Opens the app at `path` on a device where `account` has already signed in. */
export async function openApp(page: Page, account: DevAccount, path = '/'): Promise<void> {
  // Each device has its own refresh token, as after a real sign-in.
  const { tokens } = await DevAccount.create(account.apiUrl, { email: account.email });
  await page.goto('/blank.html');
  await page.evaluate(({ key, value }) => localStorage.setItem(key, value), {
    key: TOKENS_KEY,
    value: JSON.stringify(tokens),
  });
  await page.goto(path);
}

/** Cuts or restores the network. The app's own files and the printer are on the device, and stay. */
export async function setOffline(page: Page, isOffline: boolean): Promise<void> {
  const { previewUrl, printerUrl } = getStackAddresses();
  const context = page.context();
  await context.unrouteAll({ behavior: 'wait' });
  if (isOffline) {
    // A document reloaded through the route below no longer counts as coming from loopback.
    await context.grantPermissions(['local-network-access'], { origin: previewUrl });
    await context.route(
      ({ origin }) => origin === previewUrl || origin === printerUrl,
      async (route) => route.fulfill({ response: await route.fetch() }),
    );
  }
  await context.setOffline(isOffline);
}

export const test = baseTest.extend<Fixtures>({
  baseURL: ({}, provide) => provide(getStackAddresses().previewUrl),
  account: async ({}, provide) => provide(await DevAccount.create(getStackAddresses().apiUrl)),
  consoleProblems: async ({}, provide) => {
    const consoleProblems: string[] = [];
    await provide(consoleProblems);
    expect(consoleProblems, 'warnings and errors in the console').toEqual([]);
  },
  context: async ({ context, consoleProblems }, provide) => {
    await prepareContext(context, consoleProblems);
    await provide(context);
  },
  openDevice: async ({ browser, consoleProblems }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (account, path) => {
      const context = await browser.newContext();
      contexts.push(context);
      await prepareContext(context, consoleProblems);
      const page = await context.newPage();
      await openApp(page, account, path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
