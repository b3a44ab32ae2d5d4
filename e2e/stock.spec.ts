import {
  confirmDialog,
  fillField,
  getButton,
  getField,
  getText,
  openMoreRow,
  openTab,
  pressButton,
  saveEditor,
  selectOption,
} from './support/app';
import { createClient, pickClient } from './support/clients';
import { openReport } from './support/finance';
import { expect, test } from './support/fixtures';
import {
  addLine,
  createProduct,
  getFigure,
  openCatalog,
  recordPurchase,
  refuseDocumentsAsOverLimit,
} from './support/stock';

const SHAMPOO = { Name: 'Shampoo', 'Sale price': '20.00', 'Opening stock': '10', 'Unit cost': '8' };

test('acceptance 6: a sale is costed at the moving average', async ({ page, openApp }) => {
  await openApp();
  await createProduct(page, { Name: 'Shampoo', 'Sale price': '6.00' });
  await recordPurchase(page, 'Shampoo', { Quantity: '10', 'Unit price': '2.00' });
  await recordPurchase(page, 'Shampoo', { Quantity: '10', 'Unit price': '4.00' });

  await pressButton(page, 'New sale');
  await addLine(page, 'Shampoo', { Quantity: '5' });
  await saveEditor(page);

  await expect(getButton(page, /^Shampoo, 15 pieces in stock/)).toBeVisible();
  await openCatalog(page, 'Sales & purchases');
  await pressButton(page, /^Walk-in sale/);
  await expect(getFigure(page, 'Cost of goods: $15.00')).toBeVisible();
  await expect(getFigure(page, 'Profit: $15.00')).toBeVisible();
});

test('a sale beyond the counted stock warns and is saved', async ({ page, openApp }) => {
  await openApp();
  await createProduct(page, SHAMPOO);
  await pressButton(page, /^Shampoo/);
  await pressButton(page, 'Adjust');
  await fillField(page, 'Counted quantity', '2');
  await saveEditor(page);

  await pressButton(page, 'Sell');
  await fillField(page, 'Quantity', '3');
  await expect(getText(page, 'That’s more than you have in stock')).toBeVisible();
  await saveEditor(page);

  await expect(getFigure(page, '−1 piece in stock')).toBeVisible();
});

test('an archived product leaves the picker', async ({ page, openApp }) => {
  await openApp();
  await createProduct(page, SHAMPOO);
  await createProduct(page, { Name: 'Mask' });
  await pressButton(page, /^Shampoo/);

  await pressButton(page, 'Archive');

  await pressButton(page, 'Back');
  await pressButton(page, 'New sale');
  await pressButton(page, 'Add product');
  await expect(getButton(page, /^(Mask|Shampoo)/)).toHaveText([/Mask/]);
});

test.describe('a 20.00 sale to a client', () => {
  test.beforeEach(async ({ page, openApp }) => {
    await openApp();
    await createClient(page, 'Ana');
    await createProduct(page, SHAMPOO);
    await openCatalog(page, 'Sales & purchases');
    await pressButton(page, 'New sale');
    await pickClient(page, 'Ana');
    await addLine(page, 'Shampoo');
  });

  test('is 20.00 of income when it is paid later through Settle', async ({ page }) => {
    await pressButton(page, 'Pay later');
    await saveEditor(page);
    await openTab(page, 'Clients');
    await page.getByRole('checkbox', { name: 'Owes 1' }).click();
    await pressButton(page, /^Ana.*\$20\.00, Owes/);

    await pressButton(page, 'Settle');
    await saveEditor(page);

    await expect(getFigure(page, 'Balance · all settled: $0.00')).toBeVisible();
    await pressButton(page, 'Back');
    await openReport(page, 'By category');
    await expect(getButton(page, 'Product sales, $20.00, 100.0%')).toBeVisible();
  });

  test('leaves its edited payment as credit when it is deleted', async ({ page }) => {
    await saveEditor(page);
    await pressButton(page, /^Ana/);
    await pressButton(page, 'Edit sale');
    await fillField(page, 'Quantity', '2');
    await saveEditor(page);

    await pressButton(page, 'Delete');
    await confirmDialog(page, 'Keep payment as credit');

    await openTab(page, 'Clients');
    await expect(getButton(page, /^Ana.*\$40\.00, Credit/)).toBeVisible();
  });

  test('acceptance 11: an archived client leaves the picker and stays in reports', async ({
    page,
  }) => {
    await saveEditor(page);
    await openTab(page, 'Clients');
    await pressButton(page, /^Ana/);

    await pressButton(page, 'More actions');
    await pressButton(page, 'Archive');

    await pressButton(page, 'Back');
    await openTab(page, 'Catalog');
    await pressButton(page, 'New sale');
    await pressButton(page, /^Client:/);
    await page.getByRole('dialog').getByRole('textbox').fill('Ana');
    await expect(getText(page, 'No results for “Ana”')).toBeVisible();
    await pressButton(page, 'Dismiss');
    await pressButton(page, 'Close');
    await openReport(page, 'Client settlements');
    await pressButton(page, /^Ana/);
    await expect(getButton(page, /^Sale, Today · Shampoo, \$20\.00/)).toBeVisible();
  });
});

test('part of a debt is settled into an account in euros', async ({ page, openDemoApp }) => {
  await openDemoApp();
  await openTab(page, 'Clients');
  await pressButton(page, /^Ben Okafor/);
  await pressButton(page, 'Settle');

  await fillField(page, 'Amount', '10');
  await selectOption(page, 'Account', 'Travel card');
  await expect(getField(page, 'Amount in EUR')).toHaveValue(/^9\.\d\d$/);
  await saveEditor(page);

  await expect(getFigure(page, 'Balance · owes you: $30.00')).toBeVisible();
});

test('discarding an over-limit purchase deletes its expense', async ({ page, openApp }) => {
  await openApp();
  await createProduct(page, { Name: 'Shampoo' });
  await refuseDocumentsAsOverLimit(page);
  await recordPurchase(page, 'Shampoo', { Quantity: '10', 'Unit price': '2.00' });
  await openTab(page, 'Calendar');
  await pressButton(page, 'Sync: Needs attention');

  await pressButton(page, 'Discard');
  await confirmDialog(page, 'Discard');

  await pressButton(page, 'Back');
  await openMoreRow(page, 'Accounts and currency');
  await expect(getButton(page, 'Cash, USD, $0.00')).toBeVisible();
});
