import { expect, openApp, test } from '../support/fixtures';
import { captureScreen } from './captureScreen';

test('hub', async ({ page, account }) => {
  await openApp(page, account, '/settings');
  await expect(page.getByText('Votre compte')).toBeVisible();
  await captureScreen(page, 'settings-hub');
});
