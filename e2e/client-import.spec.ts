import { getButton, openTab, pressButton } from './support/app';
import { openImportSource } from './support/clients';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ page, openApp }) => {
  await openApp();
  await openTab(page, 'Clients');
});

test('acceptance 12: a denied contacts permission shows a banner that opens the settings', async ({
  page,
}) => {
  await page.evaluate(() => {
    window.fakePorts.phoneContacts.permission.promptAnswer = 'denied';
  });

  await openImportSource(page, 'Phone contacts');

  const banner = page.getByRole('dialog').getByRole('alert');
  await expect(banner).toContainText('Contacts access is off');
  await banner.getByRole('button', { name: 'Open settings' }).click();
  expect(await page.evaluate(() => window.fakePorts.systemActions.settingsOpenCount)).toBe(1);
});

test('a chosen phone contact becomes a client that follows it', async ({ page }) => {
  await openImportSource(page, 'Phone contacts');
  await pressButton(page, 'Deselect all');
  await page.getByRole('checkbox', { name: 'Dev Patel' }).click();
  await pressButton(page, 'Import 1 client');
  await expect(getButton(page, /^Dev Patel/)).toBeVisible();

  await page.evaluate(() => {
    window.fakePorts.phoneContacts.contacts.forEach((contact) => (contact.name += '-Shah'));
  });
  await openImportSource(page, 'Contact sync');
  await pressButton(page, 'Sync now');
  await pressButton(page, 'Back');

  await expect(getButton(page, /^Dev Patel-Shah/)).toBeVisible();
});

test('Google contacts are imported after authorization', async ({ page }) => {
  await openImportSource(page, 'Google contacts');

  await pressButton(page, 'Import 4 clients');

  await expect(getButton(page, 'Maya Lindgren, +44 20 7946 0173')).toBeVisible();
});

test('importing the same file twice selects nothing', async ({ page }) => {
  await openImportSource(page, 'Spreadsheet');
  await pressButton(page, 'Choose a file');
  await pressButton(page, 'Import 4 clients');

  await openImportSource(page, 'Spreadsheet');
  await pressButton(page, 'Choose a file');

  await expect(page.getByRole('checkbox', { name: /Duplicate$/ })).toHaveCount(4);
  await expect(getButton(page, 'Select clients to import')).toBeDisabled();
});
