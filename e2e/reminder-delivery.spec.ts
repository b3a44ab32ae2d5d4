/** These tests run on the real clock, against a server with a real Celery worker and beat. */
import path from 'node:path';

import type { Locator, Page } from '@playwright/test';

import { PROJECT_DIRECTORY } from '@/dev/scripts/server-environment';
import { startTestServer } from '@/dev/testing/test-server';
import { addMinutes, getCurrentInstant } from '@/lib/time/instant';
import { toWallClock } from '@/lib/time/zoned-time';

import { getButton, getText, openTab, pressButton, triggerSync } from './support/app';
import { bookAppointment } from './support/appointments';
import { expect, test as appTest } from './support/fixtures';
import { pushRows } from './support/push-rows';
import {
  buildBookingRows,
  chooseLeadTime,
  openClientMessages,
  openReminderSettings,
} from './support/reminders';

/** One minute until the lead time, plus the two that a reminder may take. */
const DELIVERY_TIMEOUT_MS = 180_000;

const test = appTest.extend<object, { workerServerUrl: string }>({
  workerServerUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring
    async ({}, provide) => {
      const previewDirectory = path.join(PROJECT_DIRECTORY, 'dev', 'dist');
      const server = await startTestServer([
        '--with-worker',
        '--preview-directory',
        previewDirectory,
      ]);
      await provide(server.url);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ workerServerUrl }, provide) => provide(workerServerUrl),
});

test.describe.configure({ mode: 'default', timeout: 360_000 });

/** Returns a zone where the next two hours are on today's date. */
function chooseTimeZone() {
  return new Date().getUTCHours() < 20 ? 'UTC' : 'America/New_York';
}

async function syncUntilVisible(page: Page, locator: Locator) {
  await expect(async () => {
    await triggerSync(page);
    await expect(locator).toBeVisible({ timeout: 3_000 });
  }).toPass({ timeout: DELIVERY_TIMEOUT_MS });
}

/** Invites Ana, presses Start for her in the dev inbox, and returns the inbox's page. */
async function linkTelegram(page: Page) {
  await openClientMessages(page, 'Ana');
  await pressButton(page, 'Invite');
  await expect(getButton(page, 'Copy link')).toBeVisible();

  const inbox = await page.context().newPage();
  await inbox.goto('/dev/inbox');
  await pressButton(inbox, 'Press Start');
  await page.bringToFront();
  await syncUntilVisible(page, getText(page, 'Linked for reminders'));
  await pressButton(page, 'Back');
  return inbox;
}

test('acceptance 9: a Telegram reminder is logged as sent and the owner is notified', async ({
  page,
  request,
  openApp,
}) => {
  const timeZone = chooseTimeZone();
  const account = await openApp({ time_zone: timeZone });
  await pushRows(request, account, { clients: [{ name: 'Ana' }] });
  await triggerSync(page);
  await linkTelegram(page);
  await openReminderSettings(page);
  await chooseLeadTime(page, 'Reminder', '1 hour before');
  await pressButton(page, 'Allow notifications');
  await pressButton(page, 'Back');

  await bookAppointment(
    page,
    'Ana',
    toWallClock(addMinutes(getCurrentInstant(), 61), timeZone).time,
  );

  await openReminderSettings(page);
  await pressButton(page, 'Message log');
  await expect(getButton(page, /^Ana, Telegram, .*, Sent, Hi Ana/)).toBeVisible({
    timeout: DELIVERY_TIMEOUT_MS,
  });
  await expect
    .poll(() => page.evaluate(() => window.fakePorts.pushGateway.sentAlerts))
    .toMatchObject([{ userId: account.id, title: 'Reminder sent' }]);
});

test('the calendar marks a confirmation until the appointment moves', async ({
  page,
  request,
  openApp,
}) => {
  const account = await openApp({ time_zone: chooseTimeZone() });
  const { client, appointment } = buildBookingRows(addMinutes(getCurrentInstant(), 60));
  await pushRows(request, account, { clients: [client], appointments: [appointment] });
  await triggerSync(page);
  const inbox = await linkTelegram(page);
  // The newest article is the reply to Start until the reminder arrives.
  const newestMessage = inbox.getByRole('article').first();

  await newestMessage
    .getByRole('button', { name: 'Confirm' })
    .click({ timeout: DELIVERY_TIMEOUT_MS });
  await openTab(page, 'Calendar');
  await syncUntilVisible(page, getButton(page, /^Ana, .*Confirmed$/));

  const movedAppointment = { ...appointment, start_at: addMinutes(appointment.start_at, -15) };
  await pushRows(request, account, { appointments: [movedAppointment] });
  await inbox
    .getByRole('article')
    .filter({ hasText: 'you’re confirmed' })
    .locator('+ article')
    .getByRole('button', { name: 'Confirm' })
    .click();
  await expect(inbox.getByText(/out of date: the appointment has moved/)).toBeVisible();
  await syncUntilVisible(page, getButton(page, /^Ana, .*Booked$/));
});
