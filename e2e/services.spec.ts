import {
  confirmDialog,
  fillField,
  getButton,
  getField,
  getText,
  openTab,
  pressButton,
} from './support/app';
import { bookAppointment } from './support/appointments';
import { createClient } from './support/clients';
import { expect, test } from './support/fixtures';
import { createService } from './support/services';

test.beforeEach(async ({ page, openApp }) => {
  await openApp();
  await createService(page, { name: 'Haircut', price: '7,50' });
});

test('a price typed with a decimal comma is listed', async ({ page }) => {
  await expect(getButton(page, 'Haircut, 30 min, $7.50')).toBeVisible();
});

test('a duration over 720 minutes is refused and kept', async ({ page }) => {
  await pressButton(page, /^Haircut/);
  await fillField(page, 'Duration', '721');

  await pressButton(page, 'Save');

  await expect(getText(page, 'Enter a whole number from 5 to 720.')).toBeVisible();
  await expect(getField(page, 'Duration')).toHaveValue('721');
});

test('closing an editor with edits asks before discarding them', async ({ page }) => {
  await pressButton(page, /^Haircut/);
  await fillField(page, 'Name', 'Trim');

  await pressButton(page, 'Close');
  await confirmDialog(page, 'Discard');

  await expect(getButton(page, /^Haircut/)).toBeVisible();
});

test('an archived service is listed only under the archive toggle', async ({ page }) => {
  await pressButton(page, /^Haircut/);
  await pressButton(page, 'Archive');
  await expect(getText(page, 'No services yet')).toBeVisible();

  await pressButton(page, 'Show archived');

  await expect(getButton(page, /^Haircut/)).toBeVisible();
});

test('archiving can be undone', async ({ page }) => {
  await pressButton(page, /^Haircut/);
  await pressButton(page, 'Archive');

  await pressButton(page, 'Undo');

  await expect(getButton(page, /^Haircut/)).toBeVisible();
});

test('a service without history can be deleted', async ({ page }) => {
  await pressButton(page, /^Haircut/);

  await pressButton(page, 'Delete');
  await confirmDialog(page, 'Delete');

  await expect(getText(page, 'No services yet')).toBeVisible();
});

test('a service with history is offered archiving instead of deletion', async ({ page }) => {
  await createClient(page, 'Ana');
  await bookAppointment(page, 'Ana', '10:00', 'Haircut');
  await openTab(page, 'Catalog');
  await pressButton(page, /^Haircut/);

  await pressButton(page, 'Delete');

  await expect(getText(page, 'Haircut can’t be deleted')).toBeVisible();
});
