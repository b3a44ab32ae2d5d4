import {
  confirmDialog,
  fillField,
  getButton,
  getField,
  getText,
  pressButton,
  saveEditor,
  triggerSync,
} from './support/app';
import { expect, FIXED_NOW, test } from './support/fixtures';
import { pushRows } from './support/push-rows';
import {
  buildBookingRows,
  chooseLeadTime,
  openClientMessages,
  openReminderSettings,
} from './support/reminders';

/** Thursday, 15:00 in New York. */
const TOMORROW_AFTERNOON = '2027-01-14T20:00:00.000Z';

test('the reminder text is previewed, and an unknown placeholder is refused', async ({
  page,
  openApp,
}) => {
  await openApp();
  await openReminderSettings(page);
  await pressButton(page, /^Reminder text/);

  await fillField(page, 'Message', 'Hi {name}');
  await pressButton(page, 'Save');
  await expect(getText(page, '{name} can’t be filled in')).toBeVisible();

  await getField(page, 'Message').clear();
  await getField(page, 'Message').pressSequentially('See you at');
  await pressButton(page, '{time}');
  await pressButton(page, '{client}');
  await expect(getText(page, 'Fits 1 SMS')).toBeVisible();
  await saveEditor(page);
  await expect(getText(page, 'See you at 10:30 AM Alex Morgan')).toBeVisible();
});

test('a message template is added and deleted', async ({ page, openApp }) => {
  await openApp();
  await openReminderSettings(page);
  await pressButton(page, /^Message templates/);

  await pressButton(page, 'New template');
  await fillField(page, 'Name', 'Directions');
  await fillField(page, 'Message', 'Ring twice.');
  await saveEditor(page);
  await pressButton(page, 'Directions, Ring twice.');
  await pressButton(page, 'Delete');
  await confirmDialog(page, 'Delete');

  await expect(getButton(page, /^Thank you/)).toBeVisible();
  await expect(getButton(page, /^Directions/)).toBeHidden();
});

test('one tap opens a hand reminder with the client’s link', async ({ page, request, openApp }) => {
  const account = await openApp({ now: FIXED_NOW });
  const { client, appointment } = buildBookingRows(TOMORROW_AFTERNOON);
  await pushRows(request, account, { clients: [client], appointments: [appointment] });
  await openReminderSettings(page);
  await pressButton(page, /^Reminder text/);
  await fillField(page, 'Message', '{client}, {date}: {link}');
  await saveEditor(page);

  await pressButton(page, 'Remind by hand, 1 tomorrow');
  await pressButton(page, 'Remind Ana');

  await expect
    .poll(() => page.evaluate(() => window.fakePorts.smsComposer.drafts))
    .toEqual([
      {
        phone: '+12025550101',
        text: expect.stringMatching(/^Ana, Thu, Jan 14: http.+\/manage\/.+/),
      },
    ]);
});

test('a second lead time is kept beside the first', async ({ page, openApp }) => {
  await openApp();
  await openReminderSettings(page);

  await chooseLeadTime(page, 'Second reminder', '2 hours before');

  await expect(getButton(page, 'Reminder, 1 day before')).toBeVisible();
  await expect(getButton(page, 'Second reminder, 2 hours before')).toBeVisible();
});

test('an alert that launches the app opens its appointment, which says when reminders go', async ({
  page,
  request,
  openApp,
}) => {
  const account = await openApp({ now: FIXED_NOW });
  const { client, appointment } = buildBookingRows(TOMORROW_AFTERNOON);
  await pushRows(request, account, { clients: [client], appointments: [appointment] });
  await triggerSync(page);
  await openReminderSettings(page);
  await page.getByRole('switch', { name: 'SMS' }).click();
  await chooseLeadTime(page, 'Reminder', '2 hours before');
  await expect(getButton(page, 'Reminder, 2 hours before')).toBeVisible();

  await page.addInitScript(
    (press) => {
      window.configureFakePorts = ({ pushGateway }) => {
        pushGateway.launchPress = press;
      };
    },
    { userId: account.id, appointmentId: appointment.id },
  );
  await page.reload();

  await expect(getText(page, 'SMS reminder')).toBeVisible();
  await expect(getText(page, /Tomorrow at 1:00\sPM/)).toBeVisible();
});

test('a notification opens its appointment and leaves the unread badge', async ({
  page,
  openDemoApp,
}) => {
  await openDemoApp();
  await pressButton(page, /^Notifications, \d+ unread$/);

  await pressButton(page, /^Client confirmed, Farah Nasser.*unread$/);
  await expect(getText(page, 'The client said that they’re coming')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getButton(page, /^Client confirmed, Farah Nasser.*PM$/)).toBeVisible();

  await pressButton(page, 'Mark all read');
  await pressButton(page, 'Back');
  await expect(getButton(page, 'Notifications')).toBeVisible();
});

test('a failed reminder shows its reason and can be sent by hand', async ({
  page,
  openDemoApp,
}) => {
  // Before the 9:45 appointment of the demo client who blocked the bot.
  await openDemoApp({ now: '2027-01-13T13:00:00.000Z' });
  await openReminderSettings(page);
  await pressButton(page, 'Message log');

  await page.getByRole('checkbox', { name: 'Failed' }).click();
  await expect(getText(page, 'The client blocked the bot').first()).toBeVisible();
  await pressButton(page, 'Send by hand');

  await expect(getField(page, 'Message')).toHaveValue(/^Hi Leo Park, .* at 9:45 AM\.$/);
});

test('a Telegram invite can be sent in a message', async ({ page, request, openApp }) => {
  await pushRows(request, await openApp(), { clients: [{ name: 'Ana' }] });
  await triggerSync(page);
  await openClientMessages(page, 'Ana');

  await pressButton(page, 'Invite');
  await pressButton(page, 'Send in a message');

  await expect(getField(page, 'Message')).toHaveValue(/https:\/\/t\.me\/\w+\?start=[\w-]{22}$/);
});
