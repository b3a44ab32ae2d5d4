import {
  confirmDialog,
  fillField,
  getText,
  openMoreRow,
  openTab,
  pressButton,
} from '../support/app';
import { captureLoadingAndError, captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';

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
  await captureScreen(page, 'booking-request-spam');
  await confirmDialog(page, 'Delete');
  await expect(getText(page, 'No requests waiting')).toBeVisible();
  await captureScreen(page, 'booking-requests-empty');
  await pressButton(page, 'Back');
  await openTab(page, 'More');
  await pressButton(page, 'Online booking, On');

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
  await captureScreen(page, 'booking-rules', {
    scrollTarget: getText(page, 'Gap between appointments'),
  });
  await pressButton(page, /^Link name/);
  await fillField(page, 'Link name', 'Juniper Hair');
  await captureScreen(page, 'booking-link-name');
  await fillField(page, 'Link name', '-');
  await pressButton(page, 'Save');
  await captureScreen(page, 'booking-link-name-invalid');
});

test('booking settings of a new account', async ({ page, context, openApp }) => {
  await openApp();
  await openMoreRow(page, 'Online booking');
  await captureScreen(page, 'booking-settings-off');
  await context.setOffline(true);
  await page.getByRole('switch', { name: 'Let clients book online' }).click();
  await captureScreen(page, 'booking-settings-offline', {
    scrollTarget: getText(page, 'Your page updates once'),
  });
  await pressButton(page, /^Services/);
  await captureScreen(page, 'booking-services-empty');
});

test(
  'loading and error states of booking requests',
  { tag: '@screenshots-only' },
  async ({ page, openApp }) => {
    await openApp();
    await openMoreRow(page, 'Online booking');
    await captureLoadingAndError(page, 'booking-requests', () =>
      pressButton(page, /^Booking requests/),
    );
  },
);
