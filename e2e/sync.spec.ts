import { confirmDialog, getButton, getText, openTab, pressButton } from './support/app';
import { bookAppointment } from './support/appointments';
import { createClient } from './support/clients';
import { expect, test } from './support/fixtures';
import { rejectPushes } from './support/sync';

test('acceptance 5: offline changes reach a second device after reconnecting', async ({
  page,
  context,
  openApp,
  openSecondDevice,
}) => {
  const secondDevice = await openSecondDevice(await openApp());
  await context.setOffline(true);
  await createClient(page, 'Ana');
  await bookAppointment(page, 'Ana', '10:00');
  await expect(getButton(page, 'Sync: 2 changes waiting')).toBeVisible();

  await context.setOffline(false);

  await expect(getButton(page, 'Sync: Up to date')).toBeVisible();
  await expect(getButton(secondDevice, /^Ana, 10:00 – 10:30/)).toBeVisible({ timeout: 45_000 });
  await openTab(secondDevice, 'Clients');
  await expect(getButton(secondDevice, /^Ana/)).toBeVisible();
});

test.describe('a rejected change', () => {
  test.beforeEach(async ({ page, openApp }) => {
    await openApp();
    await rejectPushes(page);
    await createClient(page, 'Ana');
    await openTab(page, 'Calendar');
    await pressButton(page, 'Sync: Needs attention');
    await expect(getText(page, 'Client · Ana')).toBeVisible();
    await page.unrouteAll();
  });

  test('syncs after Retry', async ({ page }) => {
    await pressButton(page, 'Retry');

    await expect(getText(page, /^Up to date$/)).toBeVisible();
  });

  test('is removed by Discard', async ({ page }) => {
    await pressButton(page, 'Discard');
    await confirmDialog(page, 'Discard');

    await pressButton(page, 'Back');
    await openTab(page, 'Clients');
    await expect(getText(page, 'No clients yet')).toBeVisible();
  });
});
