import { getButton, getText, openTab, pressButton, saveEditor } from './support/app';
import { bookAppointment, fillAppointment } from './support/appointments';
import { createClient, pickClient } from './support/clients';
import { expect, FIXED_NOW, test } from './support/fixtures';
import { createService } from './support/services';

test.beforeEach(({ openApp }) => openApp({ now: FIXED_NOW }));

test('acceptance 1: an empty account shows the empty calendar and 0/20', async ({ page }) => {
  await expect(getText(page, 'No appointments — tap a time to add one.')).toBeVisible();
  await expect(getText(page, '0/20')).toBeVisible();
});

test('acceptance 2: a booked service appears from 10:00 to 10:30 in its color', async ({
  page,
}) => {
  await createService(page, { name: 'Haircut', duration: '30', price: '25.00', color: 'Pink' });
  await createClient(page, 'Ana');
  await openTab(page, 'Calendar');

  await pressButton(page, /^Add at 10:00\sAM/);
  await pickClient(page, 'Ana');
  await page.getByRole('checkbox', { name: 'Haircut' }).click();
  await saveEditor(page);

  const block = getButton(page, /^Ana, 10:00 – 10:30\sAM, Haircut/);
  await expect(block).toHaveCSS('border-left-color', 'rgb(208, 100, 140)');
});

test('acceptance 3: an overlapping booking is blocked until it is overridden', async ({ page }) => {
  await createClient(page, 'Ana');
  await createClient(page, 'Ben');
  await bookAppointment(page, 'Ana', '10:00');

  await fillAppointment(page, 'Ben', '10:15');
  await expect(getText(page, 'Overlaps Ana')).toBeVisible();
  await pressButton(page, 'Save');
  await expect(getText(page, 'This time is taken by Ana.')).toBeVisible();

  await pressButton(page, 'Book anyway');
  await expect(getButton(page, /^Ben, 10:15 – 10:45/)).toBeVisible();
  await expect(getText(page, '2/20')).toBeVisible();
});

test('a returning client is booked in four taps with their last services', async ({ page }) => {
  await createService(page, { name: 'Color', duration: '90' });
  await createClient(page, 'Ana');
  await bookAppointment(page, 'Ana', '09:00', 'Color');

  await pressButton(page, /^Add at 1:00\sPM/);
  await pressButton(page, /^Client:/);
  await page.getByRole('dialog').getByRole('button', { name: 'Ana' }).first().click();
  await expect(page.getByRole('checkbox', { name: 'Color' })).toBeChecked();
  await pressButton(page, 'Save');

  await expect(getButton(page, /^Ana, 1:00 – 2:30\sPM, Color/)).toBeVisible();
});

test('a new client is created without leaving the editor', async ({ page }) => {
  await pressButton(page, /^Add at 1:00\sPM/);
  await pressButton(page, /^Client:/);
  await page.getByRole('dialog').getByRole('textbox').fill('Ben');
  await pressButton(page, 'New client');
  await pressButton(page, 'Add client');
  await saveEditor(page);

  await expect(getButton(page, /^Ben, 1:00 – 1:30\sPM/)).toBeVisible();
});
