import {
  confirmDialog,
  fillField,
  getField,
  getText,
  pressButton,
  saveEditor,
} from './support/app';
import { bookAppointment } from './support/appointments';
import { createClient, openClientCard, runClientAction } from './support/clients';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ page, openApp }) => {
  await openApp();
  await createClient(page, 'Zoë Keller', '202 555 0101');
});

test('a client with history is archived instead of deleted, and can be restored', async ({
  page,
}) => {
  await bookAppointment(page, 'Zoë Keller', '10:00');
  await openClientCard(page, 'Zoë Keller');

  await runClientAction(page, 'Delete');
  await confirmDialog(page, 'Archive');
  await page.getByRole('checkbox', { name: 'Archived 1' }).click();
  await pressButton(page, /^Zoë Keller/);
  await runClientAction(page, 'Restore');

  await expect(getText(page, 'Zoë Keller restored')).toBeVisible();
});

test('merging a duplicate leaves one client', async ({ page }) => {
  await createClient(page, 'zoe keller', '+1 202 555 0101');
  await openClientCard(page, 'Zoë Keller');

  await pressButton(page, 'Merge');
  await confirmDialog(page, 'Merge');
  await pressButton(page, 'Back');

  await expect(page.getByRole('checkbox', { name: 'All 1' })).toBeVisible();
});

test('a template sent from an appointment opens WhatsApp and is logged', async ({ page }) => {
  await bookAppointment(page, 'Zoë Keller', '10:00');
  await pressButton(page, /Zoë Keller/);
  await pressButton(page, 'Message');

  await page.getByRole('dialog').getByRole('checkbox').first().click();
  await expect(getField(page, 'Message')).toHaveValue(/Zoë Keller.*10:00/);
  await pressButton(page, 'WhatsApp');

  await expect(page.getByRole('dialog')).toBeHidden();
  const [url] = await page.evaluate(() => window.fakePorts.systemActions.openedUrls);
  expect(url).toContain('whatsapp://send?phone=12025550101&text=');
  await pressButton(page, 'Back');
  await openClientCard(page, 'Zoë Keller');
  await expect(page.getByRole('tab', { name: 'Messages 1' })).toBeVisible();
});

test('a missing address is explained and the text is kept', async ({ page }) => {
  await openClientCard(page, 'Zoë Keller');
  await pressButton(page, 'Message');
  await fillField(page, 'Message', 'See you soon');

  await pressButton(page, 'Email');

  await expect(getText(page, 'Add an email address for Zoë Keller')).toBeVisible();
  await expect(getField(page, 'Message')).toHaveValue('See you soon');
});

test('Call offers each number of a client who has several', async ({ page }) => {
  await pressButton(page, 'New client');
  await fillField(page, 'Name', 'Ben Ito');
  await fillField(page, 'Phone', '202 555 0102');
  await pressButton(page, 'Add another phone');
  await fillField(page, 'Phone 2', '202 555 0103');
  await saveEditor(page);
  await openClientCard(page, 'Ben Ito');

  await pressButton(page, 'Call');
  await page.getByRole('dialog').getByText('(202) 555-0103').click();

  await expect
    .poll(() => page.evaluate(() => window.fakePorts.systemActions.openedUrls))
    .toEqual(['tel:+12025550103']);
});
