import { readArchive } from '@/dev/testing/read-archive';

import {
  confirmDialog,
  fillField,
  getButton,
  getText,
  openMoreRow,
  openTab,
  pressButton,
  saveEditor,
  signIn,
  triggerSync,
} from './support/app';
import { createClient } from './support/clients';
import { expect, test } from './support/fixtures';
import { lockApp, openProfile, searchAndSelectOption, setUnlockResult } from './support/settings';

test('the business profile saves and syncs', async ({ page, openApp }) => {
  await openApp();
  await openProfile(page);
  await pressButton(page, 'Business profile');
  await fillField(page, 'Business name', ' Studio Nord ');
  await searchAndSelectOption(page, 'Time zone', 'Berlin');
  await searchAndSelectOption(page, 'Region', 'Germany');
  const pushResponse = page.waitForResponse('**/sync/push');

  await saveEditor(page);

  const response = await pushResponse;
  expect(response.request().postDataJSON().ops).toMatchObject([
    { payload: { business_name: 'Studio Nord', time_zone: 'Europe/Berlin', region: 'DE' } },
  ]);
  expect((await response.json()).rejected_ops).toEqual([]);
});

test('the chosen theme survives a restart', async ({ page, openApp }) => {
  await openApp();
  await openMoreRow(page, 'Theme');
  await page.getByRole('radio', { name: 'Dark' }).click();

  await page.reload();
  await openTab(page, 'More');

  await expect(page.getByRole('heading', { name: 'More' })).toHaveCSS(
    'color',
    'rgb(238, 242, 240)',
  );
});

test('the app lock hides the screen until the owner unlocks it', async ({ page, openApp }) => {
  await openApp();
  await openProfile(page);

  await lockApp(page);
  await pressButton(page, 'Unlock');
  await expect(getButton(page, 'Business profile')).toBeHidden();

  await setUnlockResult(page, true);
  await pressButton(page, 'Unlock');
  await expect(getButton(page, 'Business profile')).toBeVisible();
});

test('another device can be signed out', async ({ page, openApp, openSecondDevice }) => {
  const secondPage = await openSecondDevice(await openApp());
  await openProfile(page);
  await pressButton(page, 'Signed-in devices');

  await pressButton(page, 'Sign out Pixel 9');
  await confirmDialog(page, 'Sign out');
  await expect(getText(page, /^Pixel 9$/)).toHaveCount(1);
  await triggerSync(secondPage);

  await expect(getButton(secondPage, 'Send code')).toBeVisible();
});

test('the export works offline and includes unsynced rows', async ({ page, context, openApp }) => {
  await openApp();
  await context.setOffline(true);
  await createClient(page, 'Zoë');
  await openProfile(page);

  await pressButton(page, 'Export all data');

  await page.waitForFunction(() => window.fakePorts.fileSharing.sharedFiles.length > 0);
  const bytes = await page.evaluate(() =>
    Array.from(window.fakePorts.fileSharing.sharedFiles[0]!.content as Uint8Array),
  );
  expect(readArchive(Uint8Array.from(bytes))['clients.csv']).toMatchObject([{ Name: 'Zoë' }]);
});

test('a deleted account starts empty at the next sign-in', async ({ page, openApp }) => {
  const account = await openApp();
  const pushResponse = page.waitForResponse('**/sync/push');
  await createClient(page, 'Ana');
  await pushResponse;
  await openProfile(page);
  await pressButton(page, 'Delete account');
  await pressButton(page, 'Email me a code to confirm');

  await fillField(page, 'Six-digit code', account.code);
  await pressButton(page, 'Delete my account forever');

  await expect(getButton(page, 'Send code')).toBeVisible();
  await signIn(page, account);
  await openTab(page, 'Clients');
  await expect(getText(page, /^No clients/)).toBeVisible();
});
