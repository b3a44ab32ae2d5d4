import type { Page } from '@playwright/test';
import { escapeRegExp } from 'es-toolkit';

import {
  getButton,
  openTab,
  pickDateOrTime,
  pressButton,
  saveEditor,
  signIn,
  triggerSync,
} from './app';
import { fillAppointment } from './appointments';
import { expect, test } from './fixtures';

/** Monday, 08:00 in New York. Through Friday the 27th, the starter schedule has 180 hours. */
const MONTH_START = '2026-02-02T13:00:00.000Z';
const JOURNEY_TIMEOUT_MS = 600_000;

export async function returnToTabs(page: Page) {
  await expect(async () => {
    const backButton = getButton(page, 'Back');
    if (await backButton.isVisible()) await backButton.click();
    expect(await page.getByRole('tab', { name: 'Calendar' }).isVisible()).toBe(true);
  }).toPass({ intervals: [50], timeout: 20_000 });
}

/**
 * Runs `steps` once in an empty account, for all tests of the file. The tests share the returned
 * page and must only read. Each step and each test starts on a tab.
 */
export function setUpJourney(currency: string, steps: ((page: Page) => Promise<void>)[]) {
  const journey = {} as { page: Page };
  const errors: Error[] = [];
  test.describe.configure({ mode: 'serial' });

  test.beforeAll(async ({ browser, createAccount }) => {
    test.setTimeout(JOURNEY_TIMEOUT_MS);
    const page = await browser.newPage();
    journey.page = page;
    page.on('pageerror', (error) => errors.push(error));
    await page.clock.setSystemTime(MONTH_START);
    await signIn(page, await createAccount({ currency }));
    for (const runStep of steps) {
      await returnToTabs(page);
      await test.step(runStep.name, () => runStep(page));
    }
  });
  test.beforeEach(() => returnToTabs(journey.page));
  test.afterEach(() => expect(errors).toEqual([]));
  test.afterAll(() => journey.page.close());
  return journey;
}

/** Returns to the app at 17:00 on `date`, and syncs so that it corrects its clock offset. */
export async function advanceToDate(page: Page, date: string) {
  await page.clock.setSystemTime(`${date}T22:00:00.000Z`);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await Promise.all([page.waitForResponse('**/sync/pull*'), triggerSync(page)]);
}

export async function openSetupStep(page: Page, title: string) {
  await openTab(page, 'Calendar');
  await pressButton(page, /^Get set up/);
  await pressButton(page, title);
}

export async function bookVisit(
  page: Page,
  clientName: string,
  serviceName: string,
  date: string,
  time: string,
) {
  await fillAppointment(page, clientName, time, serviceName);
  await pickDateOrTime(page, 'Date', date);
  await saveEditor(page);
}

/** `dateText` is as the search lists it, such as `Feb 3`. */
export async function openVisit(page: Page, clientName: string, dateText: string) {
  await returnToTabs(page);
  await openTab(page, 'Calendar');
  await pressButton(page, 'Search appointments');
  await page.getByRole('textbox').fill(clientName);
  await pressButton(page, new RegExp(`^${clientName}, ${dateText},`));
}

/** Starts on an appointment, and ends before Save. */
export async function fillReschedule(page: Page, date: string) {
  await pressButton(page, 'More actions');
  await pressButton(page, 'Reschedule');
  await pickDateOrTime(page, 'Date', date);
}

/** Checks that the row titled `title` contains `cells`, in that order. */
export async function expectRow(page: Page, title: string, ...cells: string[]) {
  const row = getButton(page, new RegExp(`^${escapeRegExp(title)}, `));
  await expect(row).toHaveAccessibleName(
    new RegExp(`, ${cells.map(escapeRegExp).join(', (.*, )?')}(,|$)`),
  );
}
