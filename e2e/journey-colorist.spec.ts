import type { Page } from '@playwright/test';

import {
  confirmDialog,
  fillField,
  getButton,
  getText,
  openMoreRow,
  pressButton,
  saveEditor,
} from './support/app';
import { fillAppointment } from './support/appointments';
import { createClient, openClientCard } from './support/clients';
import { openReport, startTransaction } from './support/finance';
import { expect, test } from './support/fixtures';
import {
  advanceToDate,
  bookVisit,
  expectRow,
  fillReschedule,
  openSetupStep,
  openVisit,
  returnToTabs,
  setUpJourney,
} from './support/journey';
import { checkOutWithAmount, refundCredit, submitSheet } from './support/payments';
import { createService } from './support/services';
import { addLine, createProduct, openCatalog, pickProduct, recordPurchase } from './support/stock';

async function buyStockWithMistypedTotal(page: Page) {
  await createProduct(page, { Name: 'Tint', Unit: 'ml' });
  await createProduct(page, { Name: 'Mask', 'Sale price': '25' });
  await createProduct(page, {
    Name: 'Shampoo',
    'Sale price': '18',
    'Opening stock': '4',
    'Unit cost': '7',
  });
  await recordPurchase(page, 'Tint', { Quantity: '1,000', 'Line total': '450' });
  await recordPurchase(page, 'Mask', { Quantity: '3', 'Unit price': '11' });
  await recordPurchase(page, 'Shampoo', { Quantity: '6', 'Unit price': '8.25' });
}

async function followChecklist(page: Page) {
  await openSetupStep(page, 'Set your hours');
  await saveEditor(page);
  await openSetupStep(page, 'Add your first service');
  await fillField(page, 'Name', 'Color');
  await fillField(page, 'Price', '90');
  await fillField(page, 'Duration', '90');
  await pressButton(page, 'Add material');
  await pickProduct(page, 'Tint');
  await fillField(page, 'Quantity of Tint', '60');
  await saveEditor(page);
  await openCatalog(page, 'Services');
  await createService(page, { name: 'Cut', price: '45', duration: '45' });
  await openSetupStep(page, 'Add your clients');
  for (const name of ['Ana', 'Ben', 'Cleo']) await createClient(page, name);
}

async function bookAndMoveVisits(page: Page) {
  await bookVisit(page, 'Ana', 'Color', '2026-02-03', '10:00');
  await bookVisit(page, 'Ben', 'Color', '2026-02-09', '10:00');
  await bookVisit(page, 'Cleo', 'Cut', '2026-02-10', '14:00');
  await openVisit(page, 'Ben', 'Feb 9');
  await fillReschedule(page, '2026-02-10');
  await saveEditor(page);
}

async function takeTipAndSellShampoo(page: Page) {
  await advanceToDate(page, '2026-02-03');
  await openVisit(page, 'Ana', 'Feb 3');
  await checkOutWithAmount(page, '100', 'Tip');
  await pressButton(page, 'Add sale');
  await addLine(page, 'Shampoo');
  await saveEditor(page);
}

async function takePartialPaymentAndSellOnCredit(page: Page) {
  await advanceToDate(page, '2026-02-10');
  await openVisit(page, 'Ben', 'Feb 10');
  await pressButton(page, 'Complete');
  await fillField(page, 'Quantity of Tint', '75');
  await fillField(page, 'Amount', '50');
  await submitSheet(page, 'Complete and record $50.00');
  await pressButton(page, 'Add sale');
  await addLine(page, 'Shampoo', { Quantity: '2' });
  await pressButton(page, 'Pay later');
  await saveEditor(page);
  await pressButton(page, 'Book again in 2 weeks');
  await saveEditor(page);
}

async function chargeNoShowFee(page: Page) {
  await openVisit(page, 'Cleo', 'Feb 10');
  await pressButton(page, 'No-show');
  await pressButton(page, 'Charge a fee');
  await submitSheet(page, 'Charge $22.50');
}

async function sellBeyondStockAndRestock(page: Page) {
  await advanceToDate(page, '2026-02-17');
  await openCatalog(page, 'Sales & purchases');
  await pressButton(page, 'New sale');
  await addLine(page, 'Mask', { Quantity: '4' });
  await saveEditor(page);
  await recordPurchase(page, 'Mask', { Quantity: '4', 'Unit price': '12.50' });
}

async function refundReturnedShampoo(page: Page) {
  await pressButton(page, /^Ana/);
  await pressButton(page, 'Delete');
  await confirmDialog(page, 'Keep payment as credit');
  await expect(getButton(page, 'New sale')).toBeVisible();
  await refundCredit(page, 'Ana');
}

async function collectDebtAtCheckout(page: Page) {
  await advanceToDate(page, '2026-02-24');
  await openVisit(page, 'Ben', 'Feb 24');
  await checkOutWithAmount(page, '145', 'Toward balance');
}

async function discountTwoServices(page: Page) {
  await fillAppointment(page, 'Ana', '14:00');
  await expect(page.getByRole('checkbox', { name: 'Color' })).toBeChecked();
  await page.getByRole('checkbox', { name: 'Cut' }).check();
  await saveEditor(page);
  await openVisit(page, 'Ana', 'Feb 24');
  await pressButton(page, 'Complete');
  await pressButton(page, 'Change price');
  await fillField(page, 'Price', '120');
  await submitSheet(page, 'Complete and record $120.00');
  await pressButton(page, 'Book again in 4 weeks');
  await saveEditor(page);
}

async function correctPurchase(page: Page) {
  await advanceToDate(page, '2026-02-27');
  await openCatalog(page, 'Sales & purchases');
  await pressButton(page, /^Purchase.*Tint/);
  await pressButton(page, 'Edit purchase');
  await fillField(page, 'Line total', '45');
  await saveEditor(page);
}

async function adjustStock(page: Page) {
  await openCatalog(page, 'Goods');
  await pressButton(page, /^Tint/);
  await pressButton(page, 'Adjust');
  await fillField(page, 'Counted quantity', '740');
  await saveEditor(page);
  await returnToTabs(page);
  await pressButton(page, /^Shampoo/);
  await pressButton(page, 'Adjust');
  await pressButton(page, 'Write off');
  await fillField(page, 'Quantity', '1');
  await saveEditor(page);
}

async function payRent(page: Page) {
  await startTransaction(page, 'Expense', '260');
  await page.getByRole('checkbox', { name: 'Rent' }).click();
  await saveEditor(page);
}

const journey = setUpJourney('USD', [
  buyStockWithMistypedTotal,
  followChecklist,
  bookAndMoveVisits,
  takeTipAndSellShampoo,
  takePartialPaymentAndSellOnCredit,
  chargeNoShowFee,
  sellBeyondStockAndRestock,
  refundReturnedShampoo,
  collectDebtAtCheckout,
  discountTwoServices,
  correctPurchase,
  adjustStock,
  payRent,
]);

test('income puts the debt collected at checkout under the unpaid sale first', async () => {
  const { page } = journey;
  await openReport(page, 'By category');

  await expectRow(page, 'Services', '$369.00'); // 90 + 50 + (145 − 36) + 120
  await expectRow(page, 'Product sales', '$136.00'); // 18 + 100 − 18 + 36
  await expectRow(page, 'Tips', '$10.00');
});

test('expenses follow the corrected purchase', async () => {
  const { page } = journey;
  await openReport(page, 'By category');
  await pressButton(page, 'Expense');

  await expectRow(page, 'Goods and materials', '$177.50'); // 45 + 33 + 49.50 + 50
});

test('the account holds every payment and tip, less the refund and the expenses', async () => {
  const { page } = journey;
  await openMoreRow(page, 'Accounts and currency');

  await expectRow(page, 'Cash', '$77.50'); // 515 − 177.50 − 260
});

test('profit on sales costs the mask sold beyond stock at the next purchase price', async () => {
  const { page } = journey;
  await openReport(page, 'Profit on sales');

  await expectRow(page, 'Tue, Feb 17', 'Sales $100.00 · Cost $45.50', '$54.50'); // 33 + 12.50
});

test('the product sales list excludes the returned and the written-off shampoo', async () => {
  const { page } = journey;
  await openReport(page, 'Product sales list');

  await expectRow(page, 'Shampoo', '2 pieces', '$36.00', 'Profit $20.50'); // 36 − 2 × 7.75
});

test('warehouse turnover includes materials, the count and the write-off', async () => {
  const { page } = journey;
  await openReport(page, 'Warehouse turnover');

  await expectRow(page, 'Tint', 'Out $11.70 260 ml', 'Closing $33.30 740 ml'); // 0.045 per ml
  await expectRow(page, 'Shampoo', 'Out $23.25 3 pieces', 'Closing $54.25 7 pieces');
  await expectRow(page, 'Mask', 'Out $45.50 4 pieces', 'Closing $37.50 3 pieces');
});

test('the catalog shows the remaining stock', async () => {
  const { page } = journey;
  await openCatalog(page, 'Goods');

  await expectRow(page, 'Tint', '740 ml in stock');
  await expectRow(page, 'Shampoo', '7 pieces in stock');
  await expectRow(page, 'Mask', '3 pieces in stock');
});

test('client settlements exclude the tip, the returned product and the walk-in sale', async () => {
  const { page } = journey;
  await openReport(page, 'Client settlements');

  await expectRow(page, 'Ana', 'Charged $210.00', 'Paid $210.00', 'Closing $0.00');
  await expectRow(page, 'Ben', 'Charged $216.00', 'Paid $195.00', 'Closing $21.00');
  await expectRow(page, 'Cleo', 'Charged $22.50', 'Paid $0.00', 'Closing $22.50');
});

test('the client’s history lists a no-show at its fee', async () => {
  const { page } = journey;
  await openClientCard(page, 'Cleo');

  await expectRow(page, 'Cut', 'No-show', '$22.50');
});

test.describe('Insights', () => {
  test.beforeEach(() => openMoreRow(journey.page, 'Insights'));

  test('revenue is every charge, paid or not', async () => {
    const { page } = journey;
    await expect(getText(page, /^\$548\.50$/)).toBeVisible();
    await expectRow(page, 'Visits', '$390.00');
    await expectRow(page, 'Goods', '$136.00');
    await expectRow(page, 'Fees', '$22.50');
  });

  test('hours booked include the no-show', async () => {
    await expectRow(journey.page, 'Hours booked', '4.2%', '7.5 of 180 h'); // 4 × 1.5 + 2 × 0.75
  });

  test('a client who never came is not a new client', async () => {
    await expectRow(journey.page, 'New clients', '2');
  });

  test('the visit booked after a discount has the full price', async () => {
    await expectRow(journey.page, 'Upcoming bookings', '$135.00', '1 appointment');
  });

  test('profit per hour shares the discount and uses the corrected material cost', async () => {
    await expectRow(journey.page, 'Color', '$56.42 per hour'); // (270 + 80 − 11.48) ÷ 6
    await expectRow(journey.page, 'Cut', '$53.33 per hour'); // 40 ÷ 0.75
  });
});
