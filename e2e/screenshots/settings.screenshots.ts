import { fillField, getButton, getText, openTab, pressButton } from '../support/app';
import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { lockApp, openProfile } from '../support/settings';
import { openSubscription } from '../support/subscription';

test('settings', async ({ page, context, request, openDemoApp }) => {
  const { email, code } = await openDemoApp({ plan: 'free', now: undefined });
  await request.post('/auth/code', { data: { email } });
  await request.post('/auth/verify', {
    data: { email, code, time_zone: 'UTC', device_name: 'iPad Air' },
  });
  await openTab(page, 'More');
  await captureScreen(page, 'more-free');
  await openSubscription(page);
  await pressButton(page, 'Subscribe');
  await expect(getText(page, 'Manage subscription')).toBeVisible();
  await pressButton(page, 'Back');
  await captureScreen(page, 'more');
  await captureScreen(page, 'more-app-section', { scrollTarget: getButton(page, /^Profile/) });
  await pressButton(page, /^Theme/);
  await captureScreen(page, 'settings-theme');
  await pressButton(page, 'Dismiss');

  await openProfile(page);
  await captureScreen(page, 'settings-profile');
  await pressButton(page, 'Business profile');
  await captureScreen(page, 'settings-business');
  await pressButton(page, /^Time zone:/);
  await captureScreen(page, 'settings-time-zone');
  await pressButton(page, 'Dismiss');
  await pressButton(page, 'Close');

  await context.setOffline(true);
  await pressButton(page, 'Signed-in devices');
  await captureScreen(page, 'settings-devices-offline');
  await context.setOffline(false);
  await pressButton(page, 'Retry');
  await expect(getText(page, 'iPad Air')).toBeVisible();
  await captureScreen(page, 'settings-devices');
  await pressButton(page, 'Back');

  await pressButton(page, 'Delete account');
  await captureScreen(page, 'settings-delete-account');
  await pressButton(page, 'Email me a code to confirm');
  await fillField(page, 'Six-digit code', '000000');
  await pressButton(page, 'Delete my account forever');
  await expect(getText(page, 'That code isn’t right')).toBeVisible();
  await captureScreen(page, 'settings-deletion-code');
  await pressButton(page, 'Dismiss');
  await pressButton(page, 'Back');

  await lockApp(page);
  await captureScreen(page, 'settings-locked');
});
