import type { Page } from '@playwright/test';

import {
  confirmDialog,
  fillField,
  getField,
  openMoreRow,
  openTab,
  pressButton,
  saveEditor,
  selectOption,
} from './support/app';
import { createClient, openClientCard, pickClient } from './support/clients';
import {
  addAccount,
  addLabel,
  openReport,
  selectCurrency,
  startTransaction,
} from './support/finance';
import { expect, test } from './support/fixtures';
import {
  advanceToDate,
  bookVisit,
  expectRow,
  openSetupStep,
  openVisit,
  setUpJourney,
} from './support/journey';
import { checkOutWithAmount, openSettle, submitSheet } from './support/payments';
import { createService } from './support/services';
import { addLine, createProduct, openCatalog } from './support/stock';

/** The server's rates are shared by all tests, and no other test uses CAD. */
const RATES = [
  { date: '2026-02-02', base: 'USD', quote: 'CAD', rate: 1.4 },
  { date: '2026-02-16', base: 'USD', quote: 'CAD', rate: 1.35 },
];

async function publishRates(page: Page) {
  await page.request.post('/dev/rates', { data: RATES, failOnStatusCode: true });
}

async function followChecklist(page: Page) {
  await openSetupStep(page, 'Add your first service');
  await fillField(page, 'Name', 'Online');
  await fillField(page, 'Price', '95.55');
  await selectCurrency(page, /^Currency:/, 'USD');
  await fillField(page, 'Duration', '50');
  await saveEditor(page);
  await createService(page, { name: 'In person', price: '140', duration: '50' });
  await openSetupStep(page, 'Add your clients');
  for (const name of ['Eva', 'Sam']) await createClient(page, name);
  await addAccount(page, 'US bank', 'USD');
}

async function bookSessions(page: Page) {
  for (const date of ['2026-02-03', '2026-02-17']) {
    await bookVisit(page, 'Eva', 'In person', date, '10:00');
  }
  for (const date of ['2026-02-03', '2026-02-10', '2026-02-24']) {
    await bookVisit(page, 'Sam', 'Online', date, '14:00');
  }
}

async function takePaymentInEachCurrency(page: Page) {
  await advanceToDate(page, '2026-02-03');
  await openVisit(page, 'Eva', 'Feb 3');
  await checkOutWithAmount(page, '140');
  await openVisit(page, 'Sam', 'Feb 3');
  await checkOutWithAmount(page, '95.55');
}

async function buyJournalsInUsd(page: Page) {
  await createProduct(page, { Name: 'Journal', 'Sale price': '28' });
  await pressButton(page, 'New purchase');
  await addLine(page, 'Journal', { Quantity: '10', 'Unit price': '7.15' });
  await selectCurrency(page, /^Currency:/, 'USD');
  await saveEditor(page);
}

async function settleUsdDebtInCad(page: Page) {
  await advanceToDate(page, '2026-02-10');
  await openVisit(page, 'Sam', 'Feb 10');
  await pressButton(page, 'Complete');
  await pressButton(page, 'Pay later');
  await submitSheet(page, 'Complete without payment');
  await advanceToDate(page, '2026-02-17');
  await openSettle(page, 'Sam');
  await selectOption(page, 'Account', 'Cash');
  await expect(getField(page, 'Amount in CAD')).toHaveValue('128.99');
  await fillField(page, 'Amount in CAD', '128.40');
  await saveEditor(page);
}

async function sellJournalInUsd(page: Page) {
  await openCatalog(page, 'Goods');
  await pressButton(page, 'New sale');
  await pickClient(page, 'Sam');
  await addLine(page, 'Journal');
  await selectCurrency(page, /^Currency:/, 'USD');
  await expect(getField(page, 'Unit price')).toBeEmpty();
  await fillField(page, 'Unit price', '20');
  await saveEditor(page);
}

async function chargeAndWaiveCancellationFee(page: Page) {
  await openVisit(page, 'Eva', 'Feb 17');
  await pressButton(page, 'Cancel appointment');
  await pressButton(page, 'Charge a fee');
  await submitSheet(page, 'Charge CA$70.00');
  await pressButton(page, 'Waive fee');
  await confirmDialog(page, 'Delete');
}

async function correctCheckoutToPartialPayment(page: Page) {
  await advanceToDate(page, '2026-02-24');
  await openVisit(page, 'Sam', 'Feb 24');
  await checkOutWithAmount(page, '95.55');
  await advanceToDate(page, '2026-02-27');
  await pressButton(page, 'Edit checkout');
  await fillField(page, 'Amount', '50');
  await submitSheet(page, 'Save');
}

async function transferUsdToCad(page: Page) {
  await startTransaction(page, 'Transfer', '60');
  await selectOption(page, 'From', 'US bank');
  await selectOption(page, 'To', 'Cash');
  await fillField(page, 'Amount received', '80.40');
  await saveEditor(page);
}

async function payCourseFeeInUsd(page: Page) {
  await startTransaction(page, 'Expense', '30.01');
  await selectOption(page, 'Account', 'US bank');
  await addLabel(page, 'Project', 'Certification');
  await addLabel(page, 'Place', 'Boston');
  await saveEditor(page);
}

const journey = setUpJourney('CAD', [
  publishRates,
  followChecklist,
  bookSessions,
  takePaymentInEachCurrency,
  buyJournalsInUsd,
  settleUsdDebtInCad,
  sellJournalInUsd,
  chargeAndWaiveCancellationFee,
  correctCheckoutToPartialPayment,
  transferUsdToCad,
  payCourseFeeInUsd,
]);

test('income uses each date’s rate, or what the CAD account received', async () => {
  const { page } = journey;
  await openReport(page, 'By category');

  await expectRow(page, 'Services', 'CA$469.67'); // 140 + 95.55 × 1.4 + 128.40 + 50 × 1.35
  await expectRow(page, 'Product sales', 'CA$27.00');
});

test('a report in USD converts only the CAD payment', async () => {
  const { page } = journey;
  await openReport(page, 'By category');
  await selectCurrency(page, /^Currency:/, 'USD');

  await expectRow(page, 'Services', '$341.10'); // 140 ÷ 1.4 + 2 × 95.55 + 50
});

test('expenses by project exclude the transfer', async () => {
  const { page } = journey;
  await openReport(page, 'By project');
  await pressButton(page, 'Expense');

  await expectRow(page, 'Certification', 'CA$40.51'); // 30.01 × 1.35
  await expectRow(page, 'No project', 'CA$100.10'); // 71.50 × 1.4
});

test('expenses by place have the same converted amounts', async () => {
  const { page } = journey;
  await openReport(page, 'By place');
  await pressButton(page, 'Expense');

  await expectRow(page, 'Boston', 'CA$40.51');
  await expectRow(page, 'No place', 'CA$100.10');
});

test('each account’s balance is in its own currency', async () => {
  const { page } = journey;
  await openMoreRow(page, 'Accounts and currency');

  await expectRow(page, 'Cash', 'CA$348.80'); // 140 + 128.40 + 80.40
  await expectRow(page, 'US bank', '$4.04'); // 95.55 − 71.50 + 20 + 50 − 60 − 30.01
});

test('profit on sales converts revenue at the sale’s date and cost at the purchase’s', async () => {
  const { page } = journey;
  await openReport(page, 'Profit on sales');

  await expectRow(page, 'Tue, Feb 17', 'Sales CA$27.00 · Cost CA$10.01', 'CA$16.99');
});

test('warehouse turnover values the USD purchase in CAD', async () => {
  const { page } = journey;
  await openReport(page, 'Warehouse turnover');

  await expectRow(page, 'Journal', 'In CA$100.10 10 pieces', 'Closing CA$90.09 9 pieces');
});

test('client settlements convert at the rate of the last day', async () => {
  const { page } = journey;
  await openReport(page, 'Client settlements');

  // 306.65, 261.10 and 45.55, each × 1.35
  await expectRow(page, 'Sam (USD)', 'Charged CA$413.98', 'Paid CA$352.49', 'Closing CA$61.49');
});

test('client settlements exclude the waived fee', async () => {
  const { page } = journey;
  await openReport(page, 'Client settlements');

  await expectRow(page, 'Eva', 'Charged CA$140.00', 'Paid CA$140.00', 'Closing CA$0.00');
});

test('a debt stays in the currency of its charge', async () => {
  const { page } = journey;
  await openTab(page, 'Clients');

  await expectRow(page, 'Sam', '$45.55', 'Owes');
});

test('the corrected payment keeps its date', async () => {
  const { page } = journey;
  await openClientCard(page, 'Sam');
  await pressButton(page, 'Statement');

  await expectRow(page, 'Payment, Tue, Feb 24 · US bank', '−$50.00', 'Owes $45.55');
});

test.describe('Insights', () => {
  test.beforeEach(() => openMoreRow(journey.page, 'Insights'));

  test('revenue converts each visit at the rate of its date', async () => {
    await expectRow(journey.page, 'Visits', 'CA$536.53'); // 140 + 2 × 133.77 + 128.99
  });

  test('profit per hour compares both services in CAD', async () => {
    await expectRow(journey.page, 'In person', 'CA$168.00 per hour');
    await expectRow(journey.page, 'Online', 'CA$158.61 per hour'); // 396.53 ÷ 2.5
  });
});
