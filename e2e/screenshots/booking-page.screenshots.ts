import { getButton, getText, pressButton } from '../support/app';
import {
  chooseTime,
  getBookingPath,
  getTimes,
  sendRequest,
  takeSlotBeforeNextRequest,
} from '../support/booking';
import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { holdNextRequest } from '../support/hold-request';
import { pushRows } from '../support/push-rows';

test('the public booking pages', async ({ page, request, createAccount }) => {
  const account = await createAccount({ has_demo_data: true, plan: 'paid' });
  const path = await getBookingPath(request, account);
  await page.goto(path);
  await page.getByRole('checkbox', { name: 'Haircut' }).check();
  await captureScreen(page, 'booking-page-services');
  const slotsRoute = await holdNextRequest(page, '**/slots?*', () => pressButton(page, 'Continue'));
  await captureScreen(page, 'booking-page-loading');
  await slotsRoute.abort();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'booking-page-offline');
  await pressButton(page, 'Try again');
  await getTimes(page).last().check();
  await captureScreen(page, 'booking-page-time');
  await chooseTime(page);
  await sendRequest(page, 'Mia Wong', '555 01');
  await captureScreen(page, 'booking-page-invalid-phone', {
    scrollTarget: getText(page, 'full phone number'),
  });
  await takeSlotBeforeNextRequest(page);
  await sendRequest(page);
  await expect(getTimes(page).first()).toBeVisible();
  await captureScreen(page, 'booking-page-slot-taken');
  await chooseTime(page);
  await pressButton(page, 'Send request');
  await expect(getText(page, 'Request sent')).toBeVisible();
  await captureScreen(page, 'booking-page-status');
  await page.getByRole('link', { name: 'Reschedule' }).click();
  await getTimes(page).first().check();
  await captureScreen(page, 'booking-page-reschedule');
  await page.getByRole('link', { name: 'Keep it' }).click();
  await page.getByRole('link', { name: 'Cancel booking' }).click();
  await expect(getButton(page, 'Yes, cancel it')).toBeVisible();
  await captureScreen(page, 'booking-page-cancel');

  await pushRows(request, account, { booking_settings: [{ id: account.id, service_ids: [] }] });
  await page.goto(path);
  await captureScreen(page, 'booking-page-no-slots');
  await pushRows(request, account, { booking_settings: [{ id: account.id, enabled: false }] });
  await page.goto(path);
  await captureScreen(page, 'booking-page-off');
  await page.goto('/book/unknown');
  await captureScreen(page, 'booking-page-unknown');
});
