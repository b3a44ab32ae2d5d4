import {
  confirmDialog,
  fillField,
  getButton,
  getField,
  getText,
  openMoreRow,
  openTab,
  pickDateOrTime,
  pressButton,
  saveEditor,
  selectOption,
} from './support/app';
import {
  addAccount,
  addLabel,
  dragTreeRow,
  openReport,
  selectCurrency,
  startTransaction,
} from './support/finance';
import { expect, test } from './support/fixtures';

test('acceptance 7: a split is refused until its lines total the amount', async ({
  page,
  openApp,
}) => {
  await openApp();
  await startTransaction(page, 'Expense', '100');
  await pressButton(page, 'Split into lines');
  await fillField(page, 'Line 1 amount', '60');
  await fillField(page, 'Line 2 amount', '30');
  await pressButton(page, 'Save');

  const sumError = getText(page, 'The lines add up to $90.00, but the total is $100.00.');
  await expect(sumError).toBeVisible();
  await expect(getText(page, '$10.00 left')).toBeVisible();

  await fillField(page, 'Line 1 amount', '70');
  await expect(sumError).toBeHidden();
  await saveEditor(page);
  await expect(getButton(page, 'Expense, Cash, −$100.00')).toBeVisible();
});

test('acceptance 8: 100 USD of income at 0.9 is 90.00 EUR in the category report', async ({
  page,
  request,
  openApp,
}) => {
  const data = [{ date: '2020-06-10', base: 'USD', quote: 'EUR', rate: 0.9 }];
  await request.post('/dev/rates', { data, failOnStatusCode: true });
  await openApp();
  await startTransaction(page, 'Income', '100');
  await pickDateOrTime(page, 'Date', '2020-06-10');
  await selectOption(page, 'Category', 'Other income');
  await saveEditor(page);
  await openMoreRow(page, 'Accounts and currency');
  await selectCurrency(page, /^Base currency/, 'EUR');
  await pressButton(page, 'Back');

  await openReport(page, 'By category');
  await selectOption(page, 'Period', 'All time');

  await pressButton(page, 'Other income, €90.00, 100.0%');
  await expect(getButton(page, 'Other income, Cash, +$100.00')).toBeVisible();
});

test('the editor starts with the account used last', async ({ page, openApp }) => {
  await openApp();
  await addAccount(page, 'Bank', 'USD');
  await startTransaction(page, 'Expense', '5');
  await selectOption(page, 'Account', 'Bank');
  await saveEditor(page);

  await startTransaction(page, 'Expense', '12,50');
  await page.getByRole('checkbox', { name: 'Rent' }).click();
  await saveEditor(page);

  await expect(getButton(page, 'Rent, Bank, −$12.50')).toBeVisible();
});

test('a transfer between currencies moves both amounts', async ({ page, openApp }) => {
  await openApp();
  await addAccount(page, 'Travel card', 'EUR');
  await startTransaction(page, 'Transfer', '100');
  await selectOption(page, 'To', 'Cash');
  await pressButton(page, 'Save');
  await expect(getText(page, 'Choose a different account.')).toBeVisible();
  await selectOption(page, 'To', 'Travel card');
  await fillField(page, 'Amount received', '91.50');
  await expect(getText(page, '1 USD = 0.915 EUR')).toBeVisible();
  await saveEditor(page);

  await openMoreRow(page, 'Accounts and currency');

  await expect(getButton(page, 'Cash, USD, −$100.00')).toBeVisible();
  await expect(getButton(page, /^Travel card, EUR, €91.50/)).toBeVisible();
});

test('offline, an amount stays unconverted until the owner types a rate', async ({
  page,
  context,
  openApp,
}) => {
  await openApp();
  await context.setOffline(true);
  await addAccount(page, 'Kyiv cash', 'UAH');
  await startTransaction(page, 'Expense', '400');
  await selectOption(page, 'Account', 'Kyiv cash');
  await saveEditor(page);
  await expect(getText(page, /Not converted: −UAH\s400.00/)).toBeVisible();

  await pressButton(page, /^Expense, Kyiv cash/);
  await fillField(page, 'Rate', '40');
  await saveEditor(page);

  await expect(getText(page, '−$10.00').first()).toBeVisible();
  await expect(getText(page, /Not converted/)).toBeHidden();
});

test('Enter a rate converts an amount from an earlier date', async ({ page, openApp }) => {
  await openApp();
  await startTransaction(page, 'Income', '10');
  await pickDateOrTime(page, 'Date', '2020-06-10');
  await saveEditor(page);
  await openReport(page, 'By category');
  await selectOption(page, 'Period', 'All time');
  await selectCurrency(page, /^Currency:/, 'UAH');

  await pressButton(page, 'Enter a rate');
  await pressButton(page, /^UAH per USD/);
  await fillField(page, 'UAH per USD', '40');
  await pressButton(page, 'Save rate');
  await pressButton(page, 'Back');

  await expect(getButton(page, /^No category, UAH\s400.00/)).toBeVisible();
});

test('deleting a transaction removes it from the list', async ({ page, openApp }) => {
  await openApp();
  await startTransaction(page, 'Expense', '20');
  await saveEditor(page);
  await pressButton(page, /^Expense, Cash/);
  await expect(getField(page, 'Amount')).toHaveValue('20.00');

  await pressButton(page, 'Delete');
  await confirmDialog(page, 'Delete');

  await expect(getText(page, 'Nothing in this period yet')).toBeVisible();
});

test('categories nest by dragging and by Move to', async ({ page, openApp }) => {
  await openApp();
  await openMoreRow(page, 'Categories, projects, places');
  await dragTreeRow(page, 'Marketing', { x: 36, y: -52 });
  await page.mouse.up();
  await pressButton(page, 'Transport');
  await pressButton(page, 'Move to…');
  await page.getByRole('radio', { name: 'Marketing' }).click();
  await expect(getButton(page, 'Collapse Marketing')).toBeVisible();

  await pressButton(page, 'Collapse Rent');

  await expect(getButton(page, 'Marketing')).toBeHidden();
  await expect(getButton(page, 'Transport')).toBeHidden();
  await expect(getButton(page, 'Equipment')).toBeVisible();
});

test('a project added in the editor reaches the CSV export as text', async ({ page, openApp }) => {
  await openApp();
  await startTransaction(page, 'Expense', '5');
  await addLabel(page, 'Project', '=1+1');
  await saveEditor(page);
  await openReport(page, 'By project');

  await pressButton(page, 'Export');
  await pressButton(page, 'CSV');

  await expect
    .poll(() => page.evaluate(() => window.fakePorts.fileSharing.sharedFiles[0]?.content ?? ''))
    .toContain(`"'=1+1",5.00,5.00,USD`);
});

test('a payment opens the appointment that it belongs to', async ({ page, openDemoApp }) => {
  await openDemoApp();
  await openTab(page, 'Finance');
  await pressButton(page, 'Search');
  await fillField(page, 'Name, note, category or amount', 'haircut');

  await getButton(page, /Haircut/)
    .first()
    .click();

  await expect(page.getByRole('heading', { name: 'Appointment', exact: true })).toBeVisible();
});

test.describe('a starter category of a new account', () => {
  test.beforeEach(async ({ page, openApp }) => {
    await openApp();
    await openMoreRow(page, 'Categories, projects, places');
    await pressButton(page, 'Rent');
  });

  test('can be renamed', async ({ page }) => {
    await pressButton(page, 'Rename');
    await fillField(page, 'Name', 'Chair rent');
    await saveEditor(page);

    await expect(getButton(page, 'Chair rent')).toBeVisible();
  });

  test('leaves the picker once it is archived', async ({ page }) => {
    await pressButton(page, 'Archive');
    await expect(getText(page, 'Rent archived')).toBeVisible();
    await pressButton(page, 'Back');
    await startTransaction(page, 'Expense', '5');
    await pressButton(page, /^Category:/);

    await expect(page.getByRole('radio', { name: 'Equipment' })).toBeVisible();
    await expect(page.getByRole('radio', { name: 'Rent' })).toBeHidden();
  });
});
