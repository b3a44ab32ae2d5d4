import { fillField, getText, pressButton, submitEmail } from '../support/app';
import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';

test('sign-in', async ({ page, context }) => {
  await page.goto('/');
  await expect(getText(page, 'Welcome')).toBeVisible();
  await captureScreen(page, 'sign-in-email');
  await submitEmail(page, 'maya@');
  await captureScreen(page, 'sign-in-email-invalid');
  await context.setOffline(true);
  await submitEmail(page, 'maya@tallyday.example');
  await captureScreen(page, 'sign-in-offline');
  await context.setOffline(false);
  await pressButton(page, 'Retry');
  await fillField(page, 'Six-digit code', '4827');
  await captureScreen(page, 'sign-in-code');
  await fillField(page, 'Six-digit code', '482700');
  await captureScreen(page, 'sign-in-code-wrong');
  await page.route('**/sync/pull*', (route) => route.abort());
  await fillField(page, 'Six-digit code', '123456');
  await expect(getText(page, 'Connect to the internet')).toBeVisible();
  await captureScreen(page, 'sign-in-first-sync-offline');
});
