import { defineConfig } from '@playwright/test';

import { LAUNCH_OPTIONS, PHONE_OPTIONS } from './e2e/support/browser';
import type { PreviewOptions } from './e2e/support/fixtures';

/** Each of these tests visits many screens. See `captureScreen` for what a project does on each. */
const SCREEN_TESTS = {
  testDir: 'e2e/screenshots',
  testMatch: '*.screenshots.ts',
  timeout: 600_000,
};

export default defineConfig<PreviewOptions>({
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
      ...SCREEN_TESTS,
      name: 'accessibility',
      grepInvert: /@screenshots-only/,
      use: { emulatesFontScaling: true },
    },
    {
      name: 'route-coverage',
      testDir: 'e2e/screenshots',
      testMatch: 'route-coverage.ts',
      dependencies: ['accessibility'],
    },
    {
      ...SCREEN_TESTS,
      name: 'screenshots',
      use: {
        emulatesFontScaling: true,
        deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 2),
      },
    },
  ],
});
