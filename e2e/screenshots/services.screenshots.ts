import { confirmDialog, fillField, getButton, getText, openTab, pressButton } from '../support/app';
import { captureScreen } from '../support/capture-screen';
import { holdDatabase, restoreDatabase } from '../support/database-faults';
import { expect, test } from '../support/fixtures';

test('services of a new account', async ({ page, openApp }) => {
  await openApp();
  await openTab(page, 'Catalog');
  await expect(getText(page, 'No services yet')).toBeVisible();
  await captureScreen(page, 'services-empty');
  await pressButton(page, 'Add service');
  await fillField(page, 'Duration', '2');
  await pressButton(page, 'Save');
  await captureScreen(page, 'services-editor-invalid');
  await pressButton(page, 'Close');
  await captureScreen(page, 'services-editor-discard');
  await confirmDialog(page, 'Keep editing');
  await fillField(page, 'Name', 'Haircut');
  await fillField(page, 'Price', '40');
  await fillField(page, 'Duration', '30');
  await holdDatabase(page);
  await pressButton(page, 'Save');
  await expect(getButton(page, 'Save')).toBeDisabled();
  await captureScreen(page, 'services-editor-saving');
  await restoreDatabase(page);
  await pressButton(page, /^Haircut/);
  await pressButton(page, 'Delete');
  await captureScreen(page, 'services-delete');
  await confirmDialog(page, 'Cancel');
  await pressButton(page, 'Archive');
  await pressButton(page, 'Show archived');
  await captureScreen(page, 'services-archived');
});

test('services of the demo business', async ({ page, openDemoApp }) => {
  await openDemoApp();
  await openTab(page, 'Catalog');
  await expect(getText(page, 'Haircut')).toBeVisible();
  await captureScreen(page, 'services-list');
  await pressButton(page, /^Color/);
  await captureScreen(page, 'services-editor');
  await pressButton(page, /^Currency:/);
  await captureScreen(page, 'services-editor-currency');
});
