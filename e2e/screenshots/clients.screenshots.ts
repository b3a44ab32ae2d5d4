import { confirmDialog, fillField, getButton, getText, openTab, pressButton } from '../support/app';
import { captureScreen } from '../support/capture-screen';
import { openClientCard, openImportSource, runClientAction } from '../support/clients';
import { expect, test } from '../support/fixtures';

test('clients of the demo business', async ({ page, openDemoApp }) => {
  test.slow();
  await openDemoApp();
  await openTab(page, 'Clients');
  await expect(getText(page, 'Ana Torres')).toBeVisible();
  await captureScreen(page, 'clients-list');
  await fillField(page, 'Search name or phone', 'Wanda');
  await captureScreen(page, 'clients-no-results');
  await openClientCard(page, 'Farah Nasser');
  await expect(getText(page, 'Upcoming')).toBeVisible();
  await captureScreen(page, 'clients-card');
  await pressButton(page, 'Message');
  await page.getByRole('dialog').getByRole('checkbox').first().click();
  await captureScreen(page, 'clients-message');
  await pressButton(page, 'WhatsApp');
  await page.getByRole('tab', { name: /^Messages/ }).click();
  await captureScreen(page, 'clients-card-messages', { scrollTarget: getButton(page, /^Unlink/) });
  await pressButton(page, 'More actions');
  await captureScreen(page, 'clients-card-menu');
  await pressButton(page, 'Merge with another client');
  await captureScreen(page, 'clients-merge');
  await page.getByRole('dialog').getByRole('textbox').fill('Ana Torres');
  await page.getByRole('dialog').getByRole('button', { name: 'Ana Torres' }).click();
  await captureScreen(page, 'clients-merge-confirmation');
  await confirmDialog(page, 'Cancel');
  await runClientAction(page, 'Delete');
  await captureScreen(page, 'clients-delete-refused');
  await confirmDialog(page, 'Cancel');
  await pressButton(page, 'Edit client');
  await captureScreen(page, 'clients-editor');
  await fillField(page, 'Name', '');
  await fillField(page, 'Phone', '12');
  await fillField(page, 'Email', 'farah@');
  await pressButton(page, 'Save');
  await captureScreen(page, 'clients-editor-invalid');
});

test('importing clients into a new account', async ({ page, openApp }) => {
  await openApp();
  await openTab(page, 'Clients');
  await captureScreen(page, 'clients-empty');
  await pressButton(page, 'Import clients');
  await captureScreen(page, 'clients-import-sources');
  await pressButton(page, 'Spreadsheet');
  await captureScreen(page, 'clients-import-file');
  await pressButton(page, 'Choose a file');
  await expect(getText(page, '1 row skipped')).toBeVisible();
  await captureScreen(page, 'clients-import-preview');
  await pressButton(page, 'Import 4 clients');

  await page.evaluate(() => {
    const { phoneContacts, spreadsheetPicker } = window.fakePorts;
    phoneContacts.unsharedContacts = phoneContacts.contacts.splice(-1);
    spreadsheetPicker.content = 'Item,Price';
  });
  await openImportSource(page, 'Spreadsheet');
  await pressButton(page, 'Choose a file');
  await expect(getText(page, '4 clients imported')).toBeHidden({ timeout: 10_000 });
  await expect(getText(page, 'This file wasn’t read')).toBeVisible();
  await captureScreen(page, 'clients-import-refused');
  await pressButton(page, 'Back');
  await openImportSource(page, 'Phone contacts');
  await captureScreen(page, 'clients-import-contacts');
  await pressButton(page, 'Link');
  await pressButton(page, 'Back');
  await openImportSource(page, 'Contact sync');
  await captureScreen(page, 'clients-contact-sync');
});

test('clients without the contacts permission', async ({ page, openApp }) => {
  await openApp();
  await page.evaluate(() => {
    window.fakePorts.phoneContacts.permission.status = 'denied';
  });
  await openTab(page, 'Clients');
  await captureScreen(page, 'clients-empty-denied');
  await openImportSource(page, 'Contact sync');
  await captureScreen(page, 'clients-contact-sync-denied');
});

test('importing a spreadsheet offline', async ({ page, context, openApp }) => {
  await openApp();
  await openTab(page, 'Clients');
  await openImportSource(page, 'Spreadsheet');
  await context.setOffline(true);
  await pressButton(page, 'Choose a file');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'clients-import-offline');
});
