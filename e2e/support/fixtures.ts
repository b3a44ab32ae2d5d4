import { type BrowserContext, expect, type Page, test as baseTest } from '@playwright/test';

import type { AccountOptions, TestAccount } from '@/dev/testing/test-server';

import { signIn } from './app';
import { PHONE_OPTIONS } from './browser';

/** Wednesday, 11:20 in New York. */
export const FIXED_NOW = '2027-01-13T16:20:00.000Z';

export interface PreviewOptions {
  /** Lets a capture enlarge the app's text, as a phone's text size setting does. */
  emulatesFontScaling: boolean;
}

interface Fixtures {
  createAccount: (options?: AccountOptions) => Promise<TestAccount>;
  /** Signs `page` in to a new account. With `now`, the page's clock starts at that instant. */
  openApp: (options?: AccountOptions) => Promise<TestAccount>;
  /** Signs `page` in to a new, paid demo business at FIXED_NOW. */
  openDemoApp: (options?: AccountOptions) => Promise<TestAccount>;
  /** Signs in to `account` in a second browser context. */
  openSecondDevice: (account: TestAccount) => Promise<Page>;
}

export const test = baseTest.extend<PreviewOptions & Fixtures>({
  emulatesFontScaling: [false, { option: true }],

  // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring
  baseURL: ({}, provide) => provide(process.env.TEST_SERVER_URL),

  async page({ page, emulatesFontScaling }, provide) {
    await page.addInitScript((value) => {
      window.emulatesFontScaling = value;
    }, emulatesFontScaling);
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    await provide(page);
    expect(errors).toEqual([]);
  },

  createAccount: ({ request }, provide) =>
    provide(async (options) => {
      const data = { time_zone: PHONE_OPTIONS.timezoneId, ...options };
      const requestOptions = { data, failOnStatusCode: true, timeout: 60_000 };
      return (await request.post('/dev/accounts', requestOptions)).json();
    }),

  openApp: ({ page, createAccount }, provide) =>
    provide(async (options) => {
      const account = await createAccount(options);
      if (options?.now) await page.clock.setSystemTime(options.now);
      await signIn(page, account);
      return account;
    }),

  openDemoApp: ({ openApp }, provide) =>
    provide((options) =>
      openApp({ has_demo_data: true, plan: 'paid', now: FIXED_NOW, ...options }),
    ),

  async openSecondDevice({ browser }, provide) {
    const contexts: BrowserContext[] = [];
    await provide(async (account) => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      await signIn(page, account);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
