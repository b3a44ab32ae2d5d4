import { fillField, getButton, getField, getText, openMoreRow, pressButton } from './support/app';
import { createClient } from './support/clients';
import { expect, test } from './support/fixtures';
import { openEditorWithCallLog, toggleSwitch } from './support/phone';

test('the call in progress selects its client', async ({ page, openApp }) => {
  await openApp();
  await createClient(page, 'Ana', '+1 202 555 0147');
  await page.evaluate(() => (window.fakePorts.phoneCalls.activeCallNumber = '2025550147'));
  await openEditorWithCallLog(page);

  await pressButton(page, 'Pick from recent calls');
  await pressButton(page, 'Ana, On the phone now');

  await expect(getButton(page, /^Client: Ana/)).toBeVisible();
});

test('an unknown number starts a new client', async ({ page, openApp }) => {
  await openApp();
  await openEditorWithCallLog(page);

  await pressButton(page, 'Pick from recent calls');
  await pressButton(page, /^\(301\) 555-0188, Missed/);
  await expect(getField(page, 'Phone')).toHaveValue('(301) 555-0188');
  await fillField(page, 'Name', 'Noor');
  await pressButton(page, 'Add client');

  await expect(getButton(page, /^Client: Noor/)).toBeVisible();
});

test('a refused permission hides the picker and says why', async ({ page, openApp }) => {
  await openApp();
  await page.evaluate(() => {
    window.fakePorts.phoneCalls.permissions.callLog.promptAnswer = 'denied';
  });

  await openEditorWithCallLog(page);

  await expect(getText(page, /needs the “Call logs” permission/)).toBeVisible();
  await expect(getButton(page, 'Pick from recent calls')).toBeHidden();
});

test('permissions are requested only when the caller card is turned on', async ({
  page,
  openApp,
}) => {
  await openApp();
  await openMoreRow(page, 'Caller card');
  await expect(getText(page, /^Not allowed$/)).toHaveCount(3);

  await toggleSwitch(page, 'Caller card');

  await expect(getText(page, /^Allowed$/)).toHaveCount(3);
});
