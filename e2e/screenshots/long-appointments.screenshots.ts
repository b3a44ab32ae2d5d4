import type { TestAccount } from '@/dev/testing/test-server';

import {
  confirmDialog,
  getButton,
  getField,
  getText,
  pickDateOrTime,
  pressButton,
} from '../support/app';
import { chooseTime, enableBooking, sendRequest } from '../support/booking';
import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { LONG_CONTENT_ACCOUNT, openLongContentApp } from '../support/long-content';
import { openReminderSettings } from '../support/reminders';

const VISITOR_NAME = 'Maximiliana Konstantinopolous-Montgomery de la Cruz y Borbón';

let account: TestAccount;

test.beforeEach(async ({ page, request, createAccount }) => {
  account = await createAccount(LONG_CONTENT_ACCOUNT);
  await openLongContentApp(page, request, account);
});

test('long names and amounts of an appointment', async ({ page }) => {
  await captureScreen(page, 'long-calendar-day');
  await pressButton(page, 'Month');
  const bookedVisit = getButton(page, /^Alexandria.*Booked/);
  await captureScreen(page, 'long-calendar-month', { scrollTarget: bookedVisit });
  await bookedVisit.click();
  await captureScreen(page, 'long-appointment');
  await captureScreen(page, 'long-appointment-total', { scrollTarget: getText(page, /^Total$/) });
  await pressButton(page, 'Edit appointment');
  await captureScreen(page, 'long-appointment-editor');
  await pickDateOrTime(page, 'Time', '09:30');
  await captureScreen(page, 'long-appointment-price', { scrollTarget: getField(page, 'Duration') });
  await pressButton(page, 'Close');
  await confirmDialog(page, 'Discard');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete');
  await captureScreen(page, 'long-appointment-delete');
  await confirmDialog(page, 'Cancel');

  await pressButton(page, 'Message');
  await getText(page, /^Time to rebook$/).click();
  await captureScreen(page, 'long-hand-message');
  await pressButton(page, 'SMS');
  await pressButton(page, 'Back');
  await openReminderSettings(page);
  await pressButton(page, 'Message log');
  await captureScreen(page, 'long-message-log');
});

test('long names and amounts in online booking', async ({ page, request }) => {
  await page.goto(await enableBooking(request, account));
  await page.getByRole('checkbox', { name: 'Full balayage' }).check();
  await captureScreen(page, 'long-booking-page-services');
  await pressButton(page, 'Continue');
  await chooseTime(page);
  await captureScreen(page, 'long-booking-page-details');
  await sendRequest(page, VISITOR_NAME);
  await expect(getText(page, 'Request sent')).toBeVisible();
  await captureScreen(page, 'long-booking-page-status', { scrollTarget: page.getByRole('list') });

  await page.goto('/');
  await pressButton(page, '1 booking request');
  await captureScreen(page, 'long-booking-request');
  await pressButton(page, 'Back');
  await pressButton(page, /^Notifications/);
  await captureScreen(page, 'long-notifications');
});
