import { openTestDrive } from '@/dev/testing/test-drive';

import {
  confirmDialog,
  fillField,
  getButton,
  getText,
  openMoreRow,
  openTab,
  pressButton,
  saveEditor,
  triggerSync,
} from './support/app';
import { fillAppointment } from './support/appointments';
import { createClient } from './support/clients';
import { expect, FIXED_NOW, test } from './support/fixtures';
import {
  addLibraryPhotos,
  connectDrive,
  countImageFiles,
  openClientPhotos,
  revokeDriveAccess,
} from './support/phone';
import { createService } from './support/services';
import { pressSignOut } from './support/settings';
import { openCatalog } from './support/stock';

test('a photo reaches a second device after a dropped response and a rate limit', async ({
  page,
  baseURL,
  openApp,
  openSecondDevice,
}) => {
  const account = await openApp();
  await createClient(page, 'Ana');
  await openClientPhotos(page, 'Ana');
  await addLibraryPhotos(page, 1);
  const originalUri = await page.getByAltText('Photo 1 of 1').getAttribute('src');
  await pressButton(page, 'Back');
  const tablet = await openSecondDevice(account);
  await connectDrive(tablet);
  await openClientPhotos(tablet, 'Ana');
  await expect(getButton(tablet, 'Photo 1 of 1, Not uploaded')).toBeVisible();

  await openTestDrive(baseURL!, account.id).queueFaults('droppedResponse', 'userRateLimitExceeded');
  await connectDrive(page);

  const tabletImage = tablet.getByAltText('Photo 1 of 1');
  await expect(async () => {
    await triggerSync(page);
    await triggerSync(tablet);
    await expect(tabletImage).toBeVisible({ timeout: 1000 });
  }).toPass();
  expect(await tabletImage.getAttribute('src')).toBe(originalUri);
});

test('a transaction is saved with its photos', async ({ page, openApp }) => {
  await openApp();
  await openTab(page, 'Finance');
  await getButton(page, 'New transaction').first().click();
  await fillField(page, 'Amount', '12.34');
  await addLibraryPhotos(page, 2);

  await saveEditor(page);

  await getButton(page, /12\.34/)
    .last()
    .click();
  await expect(getButton(page, 'Photo 2 of 2, Only on this device')).toBeVisible();
  expect(await countImageFiles(page)).toBe(2);
});

test('a product is saved with its photos', async ({ page, openApp }) => {
  await openApp();
  await openCatalog(page, 'Goods');
  await pressButton(page, 'New product');
  await fillField(page, 'Name', 'Shampoo');
  await fillField(page, 'Sale price', '6.00');
  await addLibraryPhotos(page, 2);

  await saveEditor(page);

  await pressButton(page, /^Shampoo/);
  await expect(getButton(page, 'Photo 2 of 2, Only on this device')).toBeVisible();
});

test('an appointment is saved with its photos', async ({ page, openApp }) => {
  await openApp({ now: FIXED_NOW });
  await createService(page);
  await createClient(page, 'Ana');
  await fillAppointment(page, 'Ana', '10:00', 'Haircut');
  await addLibraryPhotos(page, 2);

  await saveEditor(page);

  await pressButton(page, /^Ana, 10:00/);
  await expect(getButton(page, 'Photo 2 of 2, Only on this device')).toBeVisible();
});

test('a photo is uploaded once revoked access is granted again', async ({
  page,
  baseURL,
  openApp,
}) => {
  const account = await openApp();
  await connectDrive(page);
  await revokeDriveAccess(page, openTestDrive(baseURL!, account.id));
  await createClient(page, 'Ana');
  await openClientPhotos(page, 'Ana');
  await addLibraryPhotos(page, 1);
  await pressButton(page, 'Back');
  await openMoreRow(page, 'Photo sync');

  await pressButton(page, 'Connect again');

  await expect(getText(page, '1 photo in Google Drive')).toBeVisible();
});

test('a cancelled editor leaves no file behind', async ({ page, openApp }) => {
  await openApp();
  await pressButton(page, 'New appointment');
  await addLibraryPhotos(page, 2);

  await pressButton(page, 'Close');
  await confirmDialog(page, 'Discard');

  await expect.poll(() => countImageFiles(page)).toBe(0);
});

test.describe('with two photos on a client', () => {
  test.beforeEach(async ({ page, openApp }) => {
    await openApp();
    await createClient(page, 'Ana');
    await openClientPhotos(page, 'Ana');
    await addLibraryPhotos(page, 2);
  });

  test('the viewer shares the photo that a swipe moved to', async ({ page }) => {
    const secondUri = await page.getByAltText('Photo 2 of 2').getAttribute('src');
    await pressButton(page, /^Photo 1 of 2/);

    await page.mouse.move(300, 400);
    await page.mouse.down();
    await page.mouse.move(100, 400, { steps: 10 });
    await page.mouse.up();
    await expect(page.getByRole('heading', { name: 'Photo 2 of 2' })).toBeVisible();
    await pressButton(page, 'Share photo');

    expect(await page.evaluate(() => window.fakePorts.imageFiles.sharedUris)).toEqual([secondUri]);
  });

  test('deleting a photo removes its file', async ({ page }) => {
    await pressButton(page, /^Photo 1 of 2/);

    await pressButton(page, 'Delete photo');
    await confirmDialog(page, 'Delete');

    await expect(page.getByRole('heading', { name: 'Photo 1 of 1' })).toBeVisible();
    await expect.poll(() => countImageFiles(page)).toBe(1);
  });

  test('sign-out warns that they exist only on this device', async ({ page }) => {
    await pressButton(page, 'Back');

    await pressSignOut(page);

    await expect(getText(page, /2 photos exist only on this device/)).toBeVisible();
  });
});
