import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import type { TestAccount } from '@/dev/testing/test-server';

import { getField, pressButton } from './support/app';
import {
  chooseServices,
  chooseTime,
  enableBooking,
  getTimes,
  sendRequest,
  takeSlotBeforeNextRequest,
} from './support/booking';
import { expect, test } from './support/fixtures';
import { pushRows } from './support/push-rows';

// The business is in New York, so these tests also show that the visitor's zone has no effect.
test.use({ timezoneId: 'Asia/Tokyo', viewport: { width: 320, height: 720 } });

let account: TestAccount;

test.beforeEach(async ({ page, request, createAccount }) => {
  account = await createAccount();
  await page.goto(await enableBooking(request, account));
});

async function expectHeading(page: Page, name: string) {
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

async function expectAccessibleStep(page: Page, heading: string) {
  await expectHeading(page, heading);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    expect((await new AxeBuilder({ page }).setLegacyMode().analyze()).violations).toEqual([]);
  }
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
}

test('no step has an axe violation or overflows 320 px', async ({ page }) => {
  await expectAccessibleStep(page, 'Choose one or more services');
  await chooseServices(page, 'Haircut');
  await expectAccessibleStep(page, 'free time');
  await chooseTime(page);
  await pressButton(page, 'Send request');
  await expectAccessibleStep(page, 'Your details');
  await sendRequest(page);
  await expectAccessibleStep(page, 'Request sent');
  await page.getByRole('link', { name: 'Reschedule' }).click();
  await expectAccessibleStep(page, 'free time');
  await page.getByRole('link', { name: 'Keep it' }).click();
  await page.getByRole('link', { name: 'Cancel booking' }).click();
  await expectAccessibleStep(page, 'Cancel this booking?');
  await pressButton(page, 'Yes, cancel it');
  await expectAccessibleStep(page, 'Booking cancelled');
});

test('no closed page has an axe violation or overflows 320 px', async ({ page, request }) => {
  await pushRows(request, account, { booking_settings: [{ id: account.id, service_ids: [] }] });
  await page.reload();
  await expectAccessibleStep(page, 'No slots available');
  await pushRows(request, account, { booking_settings: [{ id: account.id, enabled: false }] });
  await page.reload();
  await expectAccessibleStep(page, 'Online booking is off');
  await page.goto('/book/unknown');
  await expectAccessibleStep(page, 'This link doesn’t work');
});

test('the empty time picker has no axe violation', async ({ page, request }) => {
  const settings = { id: account.id, max_advance_days: 1, notice_period_min: 3 * 24 * 60 };
  await pushRows(request, account, { booking_settings: [settings] });
  await chooseServices(page, 'Haircut');

  await expectAccessibleStep(page, 'No slots available');
});

test('no failure state has an axe violation or overflows 320 px', async ({ page }) => {
  await page.route('**/slots?*', (route) => route.abort(), { times: 1 });
  await chooseServices(page, 'Haircut');
  await expectAccessibleStep(page, 'Free times didn’t load');
  await pressButton(page, 'Try again');
  await chooseTime(page);
  await page.route('**/requests', (route) => route.abort(), { times: 1 });
  await sendRequest(page);
  await expect(page.getByText('That didn’t go through')).toBeVisible();
  await expectAccessibleStep(page, 'Your details');
  await takeSlotBeforeNextRequest(page);
  await pressButton(page, 'Send request');
  await expect(page.getByText('that time was just taken')).toBeVisible();
  await expectAccessibleStep(page, 'free time');
});

test('a visitor books with the keyboard alone', async ({ page }) => {
  const pressKeys = async (...keys: string[]) => {
    for (const key of keys) await page.keyboard.press(key);
  };
  await pressKeys('Tab', 'Space', 'Enter');
  await expectHeading(page, 'free time');
  await pressKeys(
    'Tab',
    'Tab',
    'Tab',
    'Enter',
    'Tab',
    'ArrowRight',
    'Tab',
    'Space',
    'Enter',
    'Tab',
  );
  await page.keyboard.type('Mia Wong');
  await pressKeys('Tab');
  await page.keyboard.type('202 555 0199');
  await pressKeys('Enter');

  await expectHeading(page, 'Request sent');
});

test('a taken slot gives fresh slots and keeps the form', async ({ page }) => {
  await chooseServices(page, 'Haircut');
  await chooseTime(page);
  await takeSlotBeforeNextRequest(page);
  await sendRequest(page);

  await expect(page.getByText('that time was just taken')).toBeVisible();
  await expect(getTimes(page).first()).toHaveAccessibleName(/9:30\sAM/);
  await chooseTime(page);
  await expect(getField(page, 'Name')).toHaveValue('Mia Wong');
});

test('an incomplete phone number gets its error and the focus', async ({ page }) => {
  await chooseServices(page, 'Haircut');
  await chooseTime(page);
  await sendRequest(page, 'Mia Wong', '555 01');

  await expect(getField(page, 'Phone')).toHaveAccessibleDescription(/full phone number/);
  await expect(getField(page, 'Phone')).toBeFocused();
});

test('a retry after a lost response shows the first booking', async ({ page }) => {
  await chooseServices(page, 'Haircut');
  await chooseTime(page);
  await page.route('**/requests', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await sendRequest(page);
  await expect(page.getByText('That didn’t go through')).toBeVisible();
  await pressButton(page, 'Send request');

  await expectHeading(page, 'Request sent');
});

test('a client moves a booking of two services', async ({ page }) => {
  await chooseServices(page, 'Haircut', 'Color');
  await chooseTime(page);
  await sendRequest(page);
  await page.getByRole('link', { name: 'Reschedule' }).click();
  await pressButton(page, 'Next week');
  await getTimes(page).last().check();
  await pressButton(page, 'Move appointment');

  await expect(page.getByRole('list')).toContainText(/at 5:00\sPM.*Color \+ Haircut.*\$105\.00/s);
});

test('the first load transfers under 60 KB', async ({ page }) => {
  const transferredBytes = await page.evaluate(async () => {
    await document.fonts.ready;
    const entries = performance
      .getEntries()
      .filter((entry) => entry instanceof PerformanceResourceTiming);
    return entries.reduce((sum, entry) => sum + entry.transferSize, 0);
  });

  expect(transferredBytes).toBeLessThan(60_000);
});
