import {
  fillField,
  getButton,
  getText,
  pressButton,
  submitEmail,
  triggerSync,
} from '../support/app';
import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { holdNextRequest } from '../support/hold-request';

test('sign-in', async ({ page }) => {
  await page.goto('/');
  await expect(getText(page, 'Welcome')).toBeVisible();
  await captureScreen(page, 'sign-in-email');
  await submitEmail(page, 'maya@');
  await captureScreen(page, 'sign-in-email-invalid');
  const codeRoute = await holdNextRequest(page, '**/auth/code', () =>
    submitEmail(page, 'maya@tallyday.example'),
  );
  await captureScreen(page, 'sign-in-sending');
  await codeRoute.abort();
  await captureScreen(page, 'sign-in-offline', { scrollTarget: getButton(page, 'Retry') });
  await pressButton(page, 'Retry');

  await fillField(page, 'Six-digit code', '4827');
  await captureScreen(page, 'sign-in-code');
  await fillField(page, 'Six-digit code', '482700');
  await expect(getText(page, 'That code isn’t right')).toBeVisible();
  await captureScreen(page, 'sign-in-code-wrong');

  const pullRoute = await holdNextRequest(page, '**/sync/pull*', () =>
    fillField(page, 'Six-digit code', '123456'),
  );
  await captureScreen(page, 'sign-in-first-sync');
  await page.route('**/sync/pull*', (route) => route.abort());
  await pullRoute.abort();
  await expect(getText(page, 'Connect to the internet')).toBeVisible();
  await captureScreen(page, 'sign-in-first-sync-offline');
});

test('an expired session', async ({ page, openApp }) => {
  await openApp();
  await page.route(/\/(sync|auth)\//, (route) =>
    route.fulfill({ status: 401, json: { error: 'unauthorized', detail: 'Revoked token' } }),
  );
  await triggerSync(page);
  await expect(getText(page, 'Please sign in again')).toBeVisible();
  await captureScreen(page, 'sign-in-expired');
});
