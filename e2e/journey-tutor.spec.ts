import type { Page } from '@playwright/test';

import {
  confirmDialog,
  fillField,
  getButton,
  openMoreRow,
  openTab,
  pickDateOrTime,
  pressButton,
  saveEditor,
} from './support/app';
import { fillAppointment } from './support/appointments';
import { createClient, openClientCard } from './support/clients';
import { openReport, startTransaction } from './support/finance';
import { expect, test } from './support/fixtures';
import {
  advanceToDate,
  expectRow,
  fillReschedule,
  openSetupStep,
  openVisit,
  setUpJourney,
} from './support/journey';
import { checkOutWithAmount, recordPayment, refundCredit, submitSheet } from './support/payments';
import { enableRepeat } from './support/recurrence';
import { addLine, createProduct, getFigure } from './support/stock';

async function completePrepaidLesson(page: Page, clientName: string, dateText: string) {
  await openVisit(page, clientName, dateText);
  await pressButton(page, 'Complete');
  await submitSheet(page, 'Complete and use credit');
}

async function followChecklist(page: Page) {
  await openSetupStep(page, 'Add your first service');
  await fillField(page, 'Name', 'Lesson');
  await fillField(page, 'Price', '40');
  await fillField(page, 'Duration', '60');
  await saveEditor(page);
  await openSetupStep(page, 'Add your clients');
  for (const name of ['Mia', 'Noah', 'Zoe']) await createClient(page, name);
  await createProduct(page, {
    Name: 'Workbook',
    'Sale price': '15',
    'Opening stock': '5',
    'Unit cost': '9',
  });
}

async function bookWeeklyLessonsBeyondFreeLimit(page: Page) {
  for (const [name, time] of Object.entries({ Mia: '14:00', Noah: '15:00', Zoe: '16:00' })) {
    await fillAppointment(page, name, time, 'Lesson');
    await enableRepeat(page, 8);
    await saveEditor(page);
  }
  await pressButton(page, 'Subscribe');
  await pressButton(page, 'Back to your draft');
  await saveEditor(page);
}

async function takePrepaymentsWithMistypedAmount(page: Page) {
  await recordPayment(page, 'Mia', '160');
  await recordPayment(page, 'Noah', '1000');
  await recordPayment(page, 'Zoe', '120');
}

async function teachTwoWeeks(page: Page) {
  for (const name of ['Mia', 'Noah', 'Zoe']) await completePrepaidLesson(page, name, 'Feb 2');
  await advanceToDate(page, '2026-02-09');
  for (const name of ['Mia', 'Noah']) await completePrepaidLesson(page, name, 'Feb 9');
}

async function cancelSeriesAndRefund(page: Page) {
  await openVisit(page, 'Zoe', 'Feb 9');
  await pressButton(page, 'Cancel appointment');
  await confirmDialog(page, 'This and following');
  await refundCredit(page, 'Zoe');
}

async function correctPrepayment(page: Page) {
  await openClientCard(page, 'Noah');
  await pressButton(page, 'Statement');
  await pressButton(page, /^Payment/);
  await fillField(page, 'Amount', '100');
  await saveEditor(page);
}

async function spendCreditOnWorkbookAndFee(page: Page) {
  await advanceToDate(page, '2026-02-16');
  await completePrepaidLesson(page, 'Mia', 'Feb 16');
  await pressButton(page, 'Add sale');
  await addLine(page, 'Workbook');
  await saveEditor(page);
  await openVisit(page, 'Noah', 'Feb 16');
  await pressButton(page, 'No-show');
  await pressButton(page, 'Charge a fee');
  await page.getByRole('checkbox', { name: '25%' }).click();
  await submitSheet(page, 'Charge £10.00');
}

async function moveOneLesson(page: Page) {
  await openVisit(page, 'Mia', 'Feb 23');
  await fillReschedule(page, '2026-02-27');
  await pressButton(page, 'Save');
  await confirmDialog(page, 'Only this one');
}

async function checkOutLate(page: Page) {
  await advanceToDate(page, '2026-02-27');
  await openVisit(page, 'Noah', 'Feb 23');
  await pressButton(page, 'Complete');
  await pickDateOrTime(page, 'Paid on', '2026-02-23');
  await submitSheet(page, 'Complete and record £30.00');
}

async function takeTipAndNextPrepayment(page: Page) {
  await openVisit(page, 'Mia', 'Feb 27');
  await checkOutWithAmount(page, '20', 'Tip');
  await recordPayment(page, 'Mia', '160');
}

async function recordBusinessAndPersonalExpenses(page: Page) {
  for (const [scope, amount] of Object.entries({ Business: '12.99', Personal: '60' })) {
    await startTransaction(page, 'Expense', amount);
    await page.getByRole('checkbox', { name: 'Equipment' }).click();
    await pressButton(page, scope);
    await saveEditor(page);
  }
}

const journey = setUpJourney('GBP', [
  followChecklist,
  bookWeeklyLessonsBeyondFreeLimit,
  takePrepaymentsWithMistypedAmount,
  teachTwoWeeks,
  cancelSeriesAndRefund,
  correctPrepayment,
  spendCreditOnWorkbookAndFee,
  moveOneLesson,
  checkOutLate,
  takeTipAndNextPrepayment,
  recordBusinessAndPersonalExpenses,
]);

test('a prepayment is income when it is received, and a refund reduces it', async () => {
  const { page } = journey;
  await openReport(page, 'By category');

  await expectRow(page, 'Services', '£490.00'); // Mia 160 + 15 + 145, Noah 100 + 30, Zoe 120 − 80
  await expectRow(page, 'Product sales', '£15.00');
  await expectRow(page, 'Tips', '£5.00');
});

test('the expense report excludes the personal expense', async () => {
  const { page } = journey;
  await openReport(page, 'By category');
  await pressButton(page, 'Expense');

  await expectRow(page, 'Equipment', '£12.99');
});

test('the account balance includes the personal expense', async () => {
  const { page } = journey;
  await openMoreRow(page, 'Accounts and currency');

  await expectRow(page, 'Cash', '£437.01'); // 510 − 12.99 − 60
});

test('the product sales list includes the sale paid from credit', async () => {
  const { page } = journey;
  await openReport(page, 'Product sales list');

  await expectRow(page, 'Workbook', '1 piece', '£15.00', 'Profit £6.00');
});

test('client settlements show unused credit as a negative balance', async () => {
  const { page } = journey;
  await openReport(page, 'Client settlements');

  await expectRow(page, 'Mia', 'Charged £175.00', 'Paid £335.00', 'Closing −£160.00');
  await expectRow(page, 'Noah', 'Charged £130.00', 'Paid £130.00', 'Closing £0.00');
  await expectRow(page, 'Zoe', 'Charged £40.00', 'Paid £40.00', 'Closing £0.00');
});

test('a prepaid lesson shows the client’s current credit', async () => {
  const { page } = journey;
  await openVisit(page, 'Mia', 'Feb 9');

  await expect(getFigure(page, 'Balance · in credit: £160.00')).toBeVisible();
});

test('the statement lists the late checkout’s payment on the day it was made', async () => {
  const { page } = journey;
  await openClientCard(page, 'Noah');
  await pressButton(page, 'Statement');

  await expect(getButton(page, 'Payment, Mon, Feb 23 · Cash, −£30.00, Settled')).toBeVisible();
});

test('the server accepts every document after the upgrade', async () => {
  const { page } = journey;
  await openTab(page, 'Calendar');

  await expect(getButton(page, 'Sync: Up to date')).toBeVisible();
});

test.describe('Insights', () => {
  test.beforeEach(() => openMoreRow(journey.page, 'Insights'));

  test('revenue counts the lessons taught, not the prepayments', async () => {
    await expectRow(journey.page, 'Visits', '£320.00'); // (4 + 3 + 1) × 40
  });

  test('hours booked exclude the cancelled lessons', async () => {
    await expectRow(journey.page, 'Hours booked', '5.0%', '9 of 180 h');
  });

  test('the no-show rate excludes the cancelled lessons', async () => {
    await expectRow(journey.page, 'No-shows', '11.1%', '1 of 9');
  });

  test('upcoming bookings are the rest of the two remaining series', async () => {
    await expectRow(journey.page, 'Upcoming bookings', '£320.00', '8 appointments');
  });
});
