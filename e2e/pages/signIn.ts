import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { getStackAddresses } from '../support/stackAddresses';

interface Mail {
  code: string;
  subject: string;
  text: string;
  html: string;
}

export function generateEmail(): string {
  return `claire.${randomUUID().slice(0, 8)}@adret.test`;
}

/** Waits for the development server to have sent a mail to `email`, and returns the last one. */
export async function readLastMail(email: string): Promise<Mail> {
  const url = `${getStackAddresses().apiUrl}/dev/mail?email=${encodeURIComponent(email)}`;
  await expect.poll(async () => (await fetch(url)).status).toBe(200);
  return (await (await fetch(url)).json()) as Mail;
}

export class SignInPage {
  readonly heading;
  readonly codeInput;

  constructor(private readonly page: Page) {
    this.heading = page.getByRole('heading', { name: 'Sign in', exact: true });
    this.codeInput = page.getByLabel('One-time code');
  }

  /** Returns the code that was mailed. */
  async requestCode(email: string): Promise<string> {
    await this.page.getByLabel('Email', { exact: true }).fill(email);
    await this.page.getByRole('button', { name: 'Send me a code' }).click();
    await expect(this.codeInput).toBeVisible();
    return (await readLastMail(email)).code;
  }

  /** Opens the app and signs in for the first time on this device, declining the passkey. */
  async signInWithCode(email: string): Promise<void> {
    await this.page.goto('/');
    await this.codeInput.fill(await this.requestCode(email));
    await this.page.getByRole('button', { name: 'Not now' }).click();
  }

  async createOrganisation(name: string, siren: string): Promise<void> {
    await this.page.getByLabel('Organisation name').fill(name);
    await this.page.getByLabel('SIREN').fill(siren);
    await this.page.getByRole('button', { name: 'Create organisation' }).click();
  }
}

/** Gives the page a platform authenticator that verifies the user without a prompt. */
export async function addVirtualAuthenticator(page: Page): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('WebAuthn.enable');
  await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}
