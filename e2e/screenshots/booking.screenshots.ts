import { confirmDialog, fillField, getText, openTab, pressButton } from '../support/app';
import {
  chooseTime,
  getBookingPath,
  getTimes,
  sendRequest,
  takeSlotBeforeNextRequest,
} from '../support/booking';
import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { pushRows } from '../support/push-rows';

test('the public booking pages', async ({ page, request, createAccount }) => {
  const account = await createAccount({ has_demo_data: true, plan: 'paid' });
  const path = await getBookingPath(request, account);
  await page.goto(path);
  await page.getByRole('checkbox', { name: 'Haircut' }).check();
  await captureScreen(page, 'booking-page-services');
  await page.route('**/slots?*', (route) => route.abort(), { times: 1 });
  await pressButton(page, 'Continue');
  await captureScreen(page, 'booking-page-offline');
  await pressButton(page, 'Try again');
  await getTimes(page).last().check();
  await captureScreen(page, 'booking-page-time');
  await page.setViewportSize({ width: 1280, height: 800 });
  await captureScreen(page, 'booking-page-desktop');
  await page.setViewportSize({ width: 320, height: 640 });
  await captureScreen(page, 'booking-page-narrow');
  await page.setViewportSize({ width: 390, height: 844 });
  await chooseTime(page);
  await sendRequest(page, 'Mia Wong', '555 01');
  await expect(getText(page, 'full phone number')).toBeVisible();
  await captureScreen(page, 'booking-page-invalid-phone');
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

test('booking settings and requests', async ({ page, openDemoApp }) => {
  await openDemoApp();
  await pressButton(page, '1 booking request');
  await expect(getText(page, 'Approve')).toBeVisible();
  await captureScreen(page, 'booking-requests');
  await pressButton(page, /^Today · /);
  await captureScreen(page, 'booking-request-detail');
  await pressButton(page, 'Back');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete as spam');
  await confirmDialog(page, 'Delete');
  await expect(getText(page, 'No requests waiting')).toBeVisible();
  await captureScreen(page, 'booking-requests-empty');
  await pressButton(page, 'Back');
  await openTab(page, 'More');
  await pressButton(page, 'Online booking, On');
  await expect(getText(page, 'Request deleted')).toBeHidden();
  await captureScreen(page, 'booking-settings');
  await pressButton(page, 'Show QR code');
  await captureScreen(page, 'booking-qr-code');
  await pressButton(page, 'Dismiss');
  await pressButton(page, 'Logo, None');
  await pressButton(page, 'Choose picture');
  await expect(getText(page, 'Remove logo')).toBeVisible();
  await captureScreen(page, 'booking-logo');
  await pressButton(page, 'Dismiss');
  await pressButton(page, 'Services, All');
  await page.getByRole('switch', { name: 'Color' }).click();
  await captureScreen(page, 'booking-services');
  await pressButton(page, 'Back');
  await getText(page, 'Gap between appointments').scrollIntoViewIfNeeded();
  await captureScreen(page, 'booking-rules');
  await pressButton(page, /^Link name/);
  await fillField(page, 'Link name', 'Juniper Hair');
  await captureScreen(page, 'booking-link-name');
});
