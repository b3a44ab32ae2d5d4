import {
  confirmDialog,
  fillField,
  getButton,
  getText,
  openTab,
  pressButton,
  selectOption,
} from '../support/app';
import { captureScreen } from '../support/capture-screen';
import { pickClient } from '../support/clients';
import { test } from '../support/fixtures';
import { addLine, createProduct, openCatalog } from '../support/stock';

test('goods of a new account', async ({ page, openApp }) => {
  await openApp();
  await openCatalog(page, 'Sales & purchases');
  await captureScreen(page, 'stock-documents-empty');
  await pressButton(page, 'New purchase');
  await pressButton(page, 'Save');
  await captureScreen(page, 'stock-purchase-invalid');
  await pressButton(page, 'Close');
  await openCatalog(page, 'Goods');
  await captureScreen(page, 'stock-goods-empty');
  await createProduct(page, { Name: 'Shampoo', 'Sale price': '18' });
  await pressButton(page, /^Shampoo/);
  await captureScreen(page, 'stock-product-no-history');
  await pressButton(page, 'Back');
  await fillField(page, 'Search goods', 'Wax');
  await captureScreen(page, 'stock-goods-no-results');
});

test('goods and sales of the demo business', async ({ page, openDemoApp }) => {
  await openDemoApp();
  await openCatalog(page, 'Goods');
  await captureScreen(page, 'stock-goods');
  await pressButton(page, 'New product');
  await captureScreen(page, 'stock-product-editor');
  await pressButton(page, 'Close');
  await pressButton(page, /^Beard balm/);
  await getText(page, 'Average cost').waitFor();
  await captureScreen(page, 'stock-product');
  await pressButton(page, 'Adjust');
  await captureScreen(page, 'stock-adjustment');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await openCatalog(page, 'Sales & purchases');
  await captureScreen(page, 'stock-documents');
  await pressButton(page, /^Mia Rossi.*Daily shampoo, Silk/);
  await getText(page, /^Paid ·/).waitFor();
  await captureScreen(page, 'stock-sale');
  await pressButton(page, 'Delete');
  await captureScreen(page, 'stock-sale-delete');
  await confirmDialog(page, 'Cancel');
  await pressButton(page, 'Back');
  await pressButton(page, 'New sale');
  await pickClient(page, 'Dana Ruiz');
  await addLine(page, 'Beard balm', { Quantity: '3' });
  await captureScreen(page, 'stock-sale-editor');
  await pressButton(page, 'Add product');
  await captureScreen(page, 'stock-product-picker');
});

test('checkout and balances of the demo business', async ({ page, openDemoApp }) => {
  await openDemoApp();
  await pressButton(page, /Nora Whitfield/);
  await pressButton(page, 'Complete');
  await getButton(page, 'Account: Cash').waitFor();
  await captureScreen(page, 'balances-checkout');
  await pressButton(page, 'Dismiss');
  await pressButton(page, 'No-show');
  await pressButton(page, 'Charge a fee');
  await getButton(page, 'Pay later').waitFor();
  await captureScreen(page, 'balances-fee');
  await pressButton(page, /^Charge \$/);
  await captureScreen(page, 'balances-fee-charged', {
    scrollTarget: getText(page, 'Charged to the balance'),
  });
  await pressButton(page, 'Back');
  await pressButton(page, /Farah Nasser/);
  await pressButton(page, 'Complete');
  await fillField(page, 'Amount', '130');
  await page.getByRole('checkbox', { name: 'Tip' }).click();
  await captureScreen(page, 'balances-checkout-tip');
  await pressButton(page, /^Complete and record/);
  await captureScreen(page, 'balances-completed', { scrollTarget: getText(page, 'Tip · Cash') });
  await pressButton(page, 'Back');
  await openTab(page, 'Clients');
  await getButton(page, /^Ben Okafor.*Owes/).waitFor();
  await captureScreen(page, 'balances-client-list');
  await pressButton(page, /^Farah Nasser/);
  await page.getByRole('tab', { name: 'Sales' }).click();
  await captureScreen(page, 'balances-client-sales', {
    scrollTarget: getButton(page, /^Argan oil, 50 ml, Yesterday/),
  });
  await pressButton(page, 'Statement');
  await getText(page, 'Charges and payments').waitFor();
  await captureScreen(page, 'balances-statement');
  await pressButton(page, 'Settle');
  await selectOption(page, 'Account', 'Travel card');
  await captureScreen(page, 'balances-settle');
});
