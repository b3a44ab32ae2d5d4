import type { Page } from '@playwright/test';

import {
  confirmDialog,
  fillField,
  getButton,
  getField,
  getText,
  openTab,
  pickDateOrTime,
  pressButton,
  saveEditor,
  triggerSync,
} from './support/app';
import { bookAppointment } from './support/appointments';
import { createClient } from './support/clients';
import { expect, test } from './support/fixtures';
import { createService } from './support/services';

/** Syncs until `text` is on any screen of `page`, including one under the open editor. */
async function syncUntilRendered(page: Page, text: string) {
  await expect(async () => {
    await triggerSync(page);
    await expect(page.getByText(text).first()).toBeAttached({ timeout: 1_000 });
  }).toPass();
}

test.describe('an appointment that another device moves during an edit', () => {
  test.beforeEach(async ({ page, openApp, openSecondDevice }) => {
    const account = await openApp();
    await createClient(page, 'Ana');
    await bookAppointment(page, 'Ana', '10:00');
    await expect(getButton(page, 'Sync: Up to date')).toBeVisible();
    const secondDevice = await openSecondDevice(account);
    for (const device of [page, secondDevice]) {
      await pressButton(device, /^Ana, 10:00/);
      await pressButton(device, 'Edit appointment');
    }
    await pickDateOrTime(secondDevice, 'Time', '11:05');
    await saveEditor(secondDevice);
    await syncUntilRendered(page, '11:05 – 11:35');
    await fillField(page, 'Note', 'Bring photos');
    await pressButton(page, 'Save');
  });

  test('keeps the input when the overwrite is declined', async ({ page }) => {
    await confirmDialog(page, 'Cancel');

    await expect(getField(page, 'Note')).toHaveValue('Bring photos');
  });

  test('is overwritten after a confirmation', async ({ page }) => {
    await confirmDialog(page, 'Save anyway');

    await expect(getButton(page, 'Save')).toBeHidden();
    await expect(getText(page, '10:00 – 10:30')).toBeVisible();
  });
});

test('saving a service that another device deleted shows the reason', async ({
  page,
  openApp,
  openSecondDevice,
}) => {
  const account = await openApp();
  await createService(page, { name: 'Haircut' });
  await pressButton(page, /^Haircut/);
  const secondDevice = await openSecondDevice(account);
  await openTab(secondDevice, 'Catalog');
  await syncUntilRendered(secondDevice, 'Haircut');
  await pressButton(secondDevice, /^Haircut/);
  await pressButton(secondDevice, 'Delete');
  await confirmDialog(secondDevice, 'Delete');
  await syncUntilRendered(page, 'No services yet');

  await pressButton(page, 'Save');

  await expect(getText(page, 'This was deleted on another device.')).toBeVisible();
});
