import { defineConfig } from '@playwright/test';

import { LAUNCH_OPTIONS, PHONE_OPTIONS } from './e2e/support/browser';

export default defineConfig({
  globalSetup: './e2e/support/global-setup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    ...PHONE_OPTIONS,
    actionTimeout: 20_000,
    launchOptions: LAUNCH_OPTIONS,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.screenshots.ts',
      use: { deviceScaleFactor: 2 },
    },
  ],
});
