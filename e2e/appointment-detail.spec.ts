import { confirmDialog, getText, pressButton, saveEditor } from './support/app';
import { bookAppointment } from './support/appointments';
import { createClient } from './support/clients';
import { expect, FIXED_NOW, test } from './support/fixtures';
import { createService } from './support/services';

test.beforeEach(async ({ page, openApp }) => {
  await openApp({ now: FIXED_NOW });
  await createService(page);
  await createClient(page, 'Ana', '202 555 0124');
  await bookAppointment(page, 'Ana', '10:00', 'Haircut');
  await pressButton(page, /^Ana, 10:00/);
});

test('each outcome can be reversed', async ({ page }) => {
  await pressButton(page, 'No-show');
  await pressButton(page, 'Undo');
  await expect(getText(page, /^Booked$/)).toBeVisible();

  await pressButton(page, 'Cancel appointment');
  await expect(getText(page, /^Cancelled$/)).toBeVisible();
  await pressButton(page, 'Mark as booked again');

  await pressButton(page, 'Complete');
  await pressButton(page, 'Pay later');
  await pressButton(page, 'Complete without payment');
  await expect(getText(page, /^Completed$/)).toBeVisible();
  await pressButton(page, 'Mark as booked again');
  await expect(getText(page, /^Booked$/)).toBeVisible();
});

test('reschedules to a free time', async ({ page }) => {
  await pressButton(page, 'More actions');
  await pressButton(page, 'Reschedule');
  await page.getByRole('checkbox', { name: /^12:15/ }).click();
  await saveEditor(page);

  await expect(getText(page, /^12:15 – 12:45/)).toBeVisible();
});

test('books the same service again in four weeks', async ({ page }) => {
  await pressButton(page, 'Book again in 4 weeks');
  await expect(page.getByRole('checkbox', { name: 'Haircut' })).toBeChecked();
  await saveEditor(page);

  await expect(getText(page, /^Booked for Wed, Feb 10, 10:00/)).toBeVisible();
});

test('calls the client', async ({ page }) => {
  await pressButton(page, 'Call');

  const openedUrls = await page.evaluate(() => window.fakePorts.systemActions.openedUrls);
  expect(openedUrls).toEqual(['tel:+12025550124']);
});

test('deletes after a confirmation that names the client', async ({ page }) => {
  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete');
  await expect(getText(page, 'Delete the appointment with Ana?')).toBeVisible();
  await confirmDialog(page, 'Delete');

  await expect(getText(page, 'No appointments — tap a time to add one.')).toBeVisible();
});
