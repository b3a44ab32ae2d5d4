import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import {
  confirmDialog,
  fillField,
  getButton,
  getText,
  openTab,
  pressButton,
  saveEditor,
  submitEmail,
  triggerSync,
} from './support/app';
import { createClient } from './support/clients';
import { expect, test } from './support/fixtures';
import { pressSignOut } from './support/settings';

const EMPTY_CALENDAR_TEXT = 'No appointments — tap a time to add one.';

test.describe('the sign-in screen', () => {
  let email: string;

  test.beforeEach(async ({ page }) => {
    email = `${randomUUID()}@tallyday.example`;
    await page.clock.install();
    await page.goto('/');
  });

  test('signs a new owner in with the emailed code', async ({ page, request }) => {
    const recipient = `${randomUUID()}@example.com`;
    await submitEmail(page, ` ${recipient.toUpperCase()} `);
    await expect(getText(page, 'Check your email')).toBeVisible();
    const inbox = await request.get('/dev/inbox/messages', { params: { recipient } });

    await fillField(page, 'Six-digit code', (await inbox.json())[0].subject);

    await expect(getText(page, EMPTY_CALENDAR_TEXT)).toBeVisible();
  });

  test('explains an invalid email', async ({ page }) => {
    await submitEmail(page, 'maya@');

    await expect(getText(page, 'Enter an email address')).toBeVisible();
  });

  test('asks for a new code after five wrong attempts', async ({ page }) => {
    await submitEmail(page, email);
    for (let attempt = 0; attempt < 5; attempt += 1) {
      const response = page.waitForResponse('**/auth/verify');
      await fillField(page, 'Six-digit code', '000000');
      await response;
      await expect(getText(page, 'That code isn’t right.')).toBeVisible();
    }

    await fillField(page, 'Six-digit code', '123456');

    await expect(getText(page, 'Too many wrong tries.')).toBeVisible();
  });

  test('explains a code that is no longer valid', async ({ page, request }) => {
    await submitEmail(page, email);
    await expect(getText(page, 'Check your email')).toBeVisible();
    await request.post('/auth/verify', { data: { email, code: '123456', time_zone: 'UTC' } });

    await fillField(page, 'Six-digit code', '123456');

    await expect(getText(page, 'That code has expired.')).toBeVisible();
  });

  test('sends a new code after the resend timer', async ({ page, request }) => {
    await submitEmail(page, email);
    await expect(getText(page, /Resend in 0:\d\d/)).toBeVisible();
    await page.clock.fastForward(30_000);

    await pressButton(page, 'Send a new code');

    await expect(getText(page, /Resend in 0:\d\d/)).toBeVisible();
    const inbox = await request.get('/dev/inbox/messages', { params: { recipient: email } });
    expect(await inbox.json()).toHaveLength(2);
  });

  test('offers a retry when the server takes over 15 seconds', async ({ page }) => {
    await page.route('**/auth/code', () => {});

    await submitEmail(page, email);

    await expect(getText(page, 'This is taking longer than usual.')).toBeVisible({
      timeout: 40_000,
    });
    await expect(getButton(page, 'Retry')).toBeEnabled();
  });

  test('continues after an offline attempt is retried', async ({ page, context }) => {
    await fillField(page, 'Email', email);
    await context.setOffline(true);
    await pressButton(page, 'Send code');
    await expect(getText(page, 'You’re offline.')).toBeVisible();
    await context.setOffline(false);

    await pressButton(page, 'Retry');

    await expect(getText(page, 'Check your email')).toBeVisible();
  });
});

test('a signed-in owner opens the calendar without the server', async ({ page, openApp }) => {
  await openApp();
  await page.route(/\/(auth|sync|account)\b/, (route) => route.abort());

  await page.reload();

  await expect(getText(page, EMPTY_CALENDAR_TEXT)).toBeVisible();
});

async function endSessionAndSignIn(page: Page, code: string) {
  await page.route(/\/(sync\/|auth\/refresh)/, (route) =>
    route.fulfill({ status: 401, json: { error: 'unauthorized' } }),
  );
  await triggerSync(page);
  await expect(getText(page, 'Please sign in again.')).toBeVisible();
  await page.unrouteAll();
  await pressButton(page, 'Send code');
  await fillField(page, 'Six-digit code', code);
}

test('unsynced changes survive an ended session', async ({ page, openApp }) => {
  const account = await openApp();
  await page.route('**/sync/*', (route) => route.abort());
  await createClient(page, 'Ana');

  await endSessionAndSignIn(page, account.code);

  await openTab(page, 'Clients');
  await expect(getButton(page, /^Ana/)).toBeVisible();
});

test('a draft survives an ended session', async ({ page, openApp }) => {
  const account = await openApp();
  await openTab(page, 'Clients');
  await pressButton(page, 'New client');
  await fillField(page, 'Name', 'Ana');

  await endSessionAndSignIn(page, account.code);

  await saveEditor(page);
  await expect(getButton(page, /^Ana/)).toBeVisible();
});

test('sign-out warns of unsynced changes', async ({ page, context, openApp }) => {
  await openApp();
  await context.setOffline(true);
  await createClient(page, 'Ana');

  await pressSignOut(page);

  await expect(getText(page, '1 change hasn’t synced yet.')).toBeVisible();
});

test('sign-out returns to the sign-in screen', async ({ page, openApp }) => {
  await openApp();

  await pressSignOut(page);
  await confirmDialog(page, 'Sign out');

  await expect(getButton(page, 'Send code')).toBeVisible();
});
