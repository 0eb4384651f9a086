import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  globalSetup: require.resolve('./startDemoStack'),
  testMatch: '*.shots.ts',
  timeout: 300_000,
  use: { ...baseConfig.use, locale: 'fr-FR' },
  projects: [
    { name: 'tablet', use: { viewport: { width: 1280, height: 800 } } },
    { name: 'portrait', use: { viewport: { width: 820, height: 1180 } } },
    { name: 'phone', use: { viewport: { width: 390, height: 844 } } },
    {
      name: 'large-text',
      metadata: { fontScale: 1.3 },
      use: { viewport: { width: 390, height: 844 } },
    },
  ],
});
