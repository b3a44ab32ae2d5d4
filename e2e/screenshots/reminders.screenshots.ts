import { fillField, getButton, getText, pressButton } from '../support/app';
import { captureLoadingAndError, captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { openClientMessages, openReminderSettings } from '../support/reminders';

test('reminders of a new account', async ({ page, openApp }) => {
  await page.addInitScript(() => {
    window.configureFakePorts = ({ pushGateway }) => {
      pushGateway.permission.status = 'denied';
    };
  });
  await openApp();
  await pressButton(page, 'Notifications');
  await expect(getText(page, 'Notifications are off')).toBeVisible();
  await captureScreen(page, 'notifications-empty-denied');
  await pressButton(page, 'Back');

  await openReminderSettings(page);
  await pressButton(page, 'Message log');
  await captureScreen(page, 'reminders-log-empty');
  await pressButton(page, 'Back');
  await pressButton(page, 'Remind by hand');
  await captureScreen(page, 'reminders-by-hand-empty');
  await pressButton(page, 'Back');
  await pressButton(page, /^Second reminder/);
  await captureScreen(page, 'reminders-lead-time');
  await pressButton(page, 'Dismiss');

  await pressButton(page, /^Reminder text/);
  await captureScreen(page, 'reminders-text-editor');
  await pressButton(page, 'Close');
  await pressButton(page, /^Message templates/);
  await captureScreen(page, 'reminders-templates');
  await pressButton(page, /^Booked/);
  await captureScreen(page, 'reminders-template-editor');
  await fillField(page, 'Message', 'Hi {name} — see you on {date} at {time}. Change it: {link}');
  await pressButton(page, 'Save');
  await captureScreen(page, 'reminders-template-invalid');
});

test('reminders of the demo business', async ({ page, context, openDemoApp }) => {
  await openDemoApp({ now: '2027-01-13T14:10:00.000Z' });
  await pressButton(page, /^Leo Park/);
  await captureScreen(page, 'reminders-appointment-failed', {
    scrollTarget: getButton(page, 'Send by hand'),
  });
  await pressButton(page, 'Send by hand');
  await captureScreen(page, 'reminders-hand-message');
  await pressButton(page, 'Dismiss');
  await pressButton(page, 'Back');

  await pressButton(page, /^Notifications/);
  await captureScreen(page, 'notifications');
  await pressButton(page, /^Client confirmed/);
  await captureScreen(page, 'reminders-appointment-confirmed', {
    scrollTarget: getText(page, 'The client said'),
  });
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await openReminderSettings(page);
  await captureScreen(page, 'reminders-settings');
  await captureScreen(page, 'reminders-settings-alerts', {
    scrollTarget: getButton(page, 'Allow notifications'),
  });
  await pressButton(page, /^Remind by hand/);
  await captureScreen(page, 'reminders-by-hand');
  await pressButton(page, 'Back');
  await pressButton(page, 'Message log');
  await captureScreen(page, 'reminders-log');
  await page.getByRole('checkbox', { name: 'Queued' }).click();
  await captureScreen(page, 'reminders-log-no-results');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await openClientMessages(page, 'Ana Torres');
  await captureScreen(page, 'reminders-client', { scrollTarget: getButton(page, 'Invite') });
  await context.setOffline(true);
  await pressButton(page, 'Invite');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'reminders-invite-offline');
  await pressButton(page, 'Dismiss');
  await context.setOffline(false);
  await pressButton(page, 'Invite');
  await expect(getButton(page, 'Copy link')).toBeVisible();
  await captureScreen(page, 'reminders-invite');
});

test(
  'loading and error states of reminders',
  { tag: '@screenshots-only' },
  async ({ page, openApp }) => {
    await openApp();
    await captureLoadingAndError(page, 'notifications', () => pressButton(page, 'Notifications'));
    await pressButton(page, 'Back');
    await openReminderSettings(page);
    await captureLoadingAndError(page, 'reminders-log', () => pressButton(page, 'Message log'));
  },
);
