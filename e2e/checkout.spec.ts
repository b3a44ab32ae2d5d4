import type { Page } from '@playwright/test';

import {
  confirmDialog,
  fillField,
  getButton,
  getText,
  openTab,
  pressButton,
  saveEditor,
} from './support/app';
import { bookAppointment } from './support/appointments';
import { createClient } from './support/clients';
import { expect, FIXED_NOW, test } from './support/fixtures';
import { checkOutWithAmount, openSettle } from './support/payments';
import { createService } from './support/services';
import {
  addLine,
  createProduct,
  getFigure,
  openCatalog,
  pickProduct,
  recordPurchase,
} from './support/stock';

async function openAppointment(page: Page) {
  await openTab(page, 'Calendar');
  await pressButton(page, /Ana/);
}

test.beforeEach(async ({ page, openApp }) => {
  await openApp({ now: FIXED_NOW });
  await createService(page, { name: 'Color', price: '90.00', duration: '90' });
  await createClient(page, 'Ana');
  await bookAppointment(page, 'Ana', '11:00', 'Color');
});

test('completing a service takes its materials from stock', async ({ page }) => {
  await createProduct(page, { Name: 'Tint', Unit: 'ml' });
  await recordPurchase(page, 'Tint', { Quantity: '1,000', 'Line total': '45.00' });
  await openCatalog(page, 'Services');
  await pressButton(page, /^Color/);
  await pressButton(page, 'Add material');
  await pickProduct(page, 'Tint');
  await fillField(page, 'Quantity of Tint', '60');
  await saveEditor(page);
  await openAppointment(page);

  await pressButton(page, 'Complete');
  await pressButton(page, 'Complete and record $90.00');

  await expect(getFigure(page, 'Material cost: $2.70')).toBeVisible();
  await pressButton(page, 'Back');
  await openCatalog(page, 'Goods');
  await expect(getButton(page, 'Tint, 940 ml in stock')).toBeVisible();
});

test('paying more than the total asks whether it is a tip', async ({ page }) => {
  await openAppointment(page);
  await pressButton(page, 'Complete');
  await fillField(page, 'Amount', '100');
  await pressButton(page, 'Complete and record $100.00');
  await expect(getText(page, 'Choose what the extra is.')).toBeVisible();

  await page.getByRole('checkbox', { name: 'Tip' }).click();
  await pressButton(page, 'Complete and record $100.00');

  await expect(getFigure(page, 'Tip · Cash: $10.00')).toBeVisible();
});

test('a payment kept after reopening covers the next checkout', async ({ page }) => {
  await openAppointment(page);
  await pressButton(page, 'Complete');
  await fillField(page, 'Amount', '30');
  await pressButton(page, 'Complete and record $30.00');

  await pressButton(page, 'Mark as booked again');
  await confirmDialog(page, 'Keep payment as credit');

  await pressButton(page, 'Complete');
  await expect(getButton(page, 'Complete and record $60.00')).toBeVisible();
});

test('reopening says that the tip goes with the payment', async ({ page }) => {
  await openAppointment(page);
  await checkOutWithAmount(page, '100', 'Tip');

  await pressButton(page, 'Mark as booked again');

  await expect(page.getByRole('alertdialog')).toContainText('The $10.00 tip is deleted or kept');
});

test('a refund of a paid visit warns that its charge remains', async ({ page }) => {
  await openAppointment(page);
  await checkOutWithAmount(page, '90');
  await openSettle(page, 'Ana');

  await pressButton(page, 'Refund');
  await fillField(page, 'Amount', '20');

  await expect(getText(page, 'A refund doesn’t remove the charge')).toBeVisible();
});

test('a no-show fee is charged to the client', async ({ page }) => {
  await openAppointment(page);
  await pressButton(page, 'No-show');

  await pressButton(page, 'Charge a fee');
  await pressButton(page, 'Charge $45.00');

  await pressButton(page, 'Back');
  await openTab(page, 'Clients');
  await expect(getButton(page, /^Ana.*\$45\.00, Owes/)).toBeVisible();
});

test('a sale added to an appointment is listed on it', async ({ page }) => {
  await createProduct(page, { Name: 'Shampoo', 'Sale price': '20.00' });
  await openAppointment(page);

  await pressButton(page, 'Add sale');
  await expect(getButton(page, /^Client: Ana/)).toBeVisible();
  await addLine(page, 'Shampoo');
  await saveEditor(page);

  await expect(getButton(page, /^Shampoo, Today, \$20\.00/)).toBeVisible();
});
