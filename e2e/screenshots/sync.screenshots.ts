import { confirmDialog, getText, openTab, pressButton } from '../support/app';
import { captureScreen } from '../support/capture-screen';
import { createClient } from '../support/clients';
import { expect, test } from '../support/fixtures';
import { rejectPushes } from '../support/sync';

test('sync', async ({ page, context, openApp }) => {
  await openApp();
  await context.setOffline(true);
  await createClient(page, 'Ana Torres');
  await openTab(page, 'Calendar');
  await pressButton(page, 'Sync: 1 change waiting');
  await captureScreen(page, 'sync-offline');
  await rejectPushes(page);
  await context.setOffline(false);
  await expect(getText(page, 'Not accepted')).toBeVisible();
  await captureScreen(page, 'sync-rejected');
  await pressButton(page, 'Discard');
  await captureScreen(page, 'sync-discard');
  await confirmDialog(page, 'Cancel');
  await page.unrouteAll();
  await pressButton(page, 'Retry');
  await expect(getText(page, /^Up to date$/)).toBeVisible();
  await captureScreen(page, 'sync-up-to-date');
  await page.route('**/sync/*', (route) => route.fulfill({ status: 500 }));
  await pressButton(page, 'Sync now');
  await expect(getText(page, 'Can’t sync right now')).toBeVisible();
  await captureScreen(page, 'sync-error');
});
