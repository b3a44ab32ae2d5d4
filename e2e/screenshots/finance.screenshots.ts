import {
  confirmDialog,
  fillField,
  getButton,
  getText,
  openMoreRow,
  openTab,
  pressButton,
  saveEditor,
  selectOption,
} from '../support/app';
import { captureScreen } from '../support/capture-screen';
import { dragTreeRow, selectCurrency, startTransaction } from '../support/finance';
import { expect, FIXED_NOW, test } from '../support/fixtures';

test('finance of a new account', async ({ page, openApp }) => {
  await openApp({ now: FIXED_NOW });
  await openTab(page, 'Finance');
  await expect(getText(page, 'Nothing in this period yet')).toBeVisible();
  await captureScreen(page, 'finance-empty');
  await startTransaction(page, 'Expense', '12.345');
  await selectCurrency(page, /^Currency:/, 'UAH');
  await fillField(page, 'Rate', '0');
  await pressButton(page, 'Save');
  await captureScreen(page, 'finance-editor-invalid');
  await fillField(page, 'Amount', '1200');
  await fillField(page, 'Rate', '');
  await fillField(page, 'Taken from the account', '29');
  await saveEditor(page);
  await pressButton(page, 'Reports');
  await pressButton(page, 'By category');
  await expect(getButton(page, 'Export')).toBeVisible();
  await captureScreen(page, 'report-empty');
  await pressButton(page, 'Expense');
  await selectCurrency(page, /^Currency:/, 'KZT');
  await expect(getButton(page, 'Enter a rate')).toBeVisible();
  await captureScreen(page, 'report-unconverted');
  await pressButton(page, 'Enter a rate');
  await pressButton(page, /^KZT per USD/);
  await captureScreen(page, 'rates-editor');
  await fillField(page, 'KZT per USD', '512.5');
  await pressButton(page, 'Save rate');
  await pressButton(page, /^1 USD = 512.5 KZT/);
  await captureScreen(page, 'rates-typed');
  await pressButton(page, 'Delete');
  await captureScreen(page, 'rates-delete');
  await confirmDialog(page, 'Delete');
  await expect(getText(page, 'Rates you entered')).toBeHidden();
});

test('finance of the demo business', async ({ page, openDemoApp }) => {
  test.slow();
  await openDemoApp();
  await openTab(page, 'Finance');
  await expect(getText(page, /^Net$/)).toBeVisible();
  await captureScreen(page, 'finance-list');
  await pressButton(page, /^Jan 8:/);
  await captureScreen(page, 'finance-chart-value');
  await pressButton(page, /^Period:/);
  await page.getByRole('radio', { name: 'Choose dates' }).click();
  await captureScreen(page, 'finance-custom-period');
  await pressButton(page, 'Dismiss');
  await pressButton(page, 'Search');
  await fillField(page, 'Name, note, category or amount', 'yacht');
  await expect(getButton(page, 'Search all time')).toBeVisible();
  await captureScreen(page, 'finance-no-results');
  await fillField(page, 'Name, note, category or amount', 'towels');
  await expect(getButton(page, /^Jan 8:/)).toBeHidden();
  await expect(getButton(page, /^Salon Supply Co.*Hair dye/)).toBeVisible();
  await captureScreen(page, 'finance-search');
  await pressButton(page, /^Salon Supply Co.*Hair dye/);
  await fillField(page, 'Line 2 amount', '15');
  await expect(getButton(page, 'Category: Towels')).toBeVisible();
  await captureScreen(page, 'finance-editor-split');
  await pressButton(page, 'Transfer');
  await selectOption(page, 'To', 'Travel card');
  await fillField(page, 'Amount received', '75');
  await captureScreen(page, 'finance-editor-transfer');
  await pressButton(page, 'Close');
  await confirmDialog(page, 'Discard');
  await startTransaction(page, 'Expense', '24');
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  await captureScreen(page, 'finance-editor');
  await pressButton(page, /^Category:/);
  await expect(page.getByRole('radio', { name: 'Towels' })).toBeVisible();
  await captureScreen(page, 'finance-category-picker');
});

test('accounts, rates and categories of the demo business', async ({ page, openDemoApp }) => {
  await openDemoApp();
  await openMoreRow(page, 'Accounts and currency');
  await expect(getButton(page, /^Travel card/)).toBeVisible();
  await captureScreen(page, 'accounts-list');
  await pressButton(page, /^Travel card/);
  await captureScreen(page, 'accounts-editor');
  await pressButton(page, 'Close');
  await pressButton(page, 'Exchange rates');
  await expect(getText(page, /^As of/)).toBeVisible();
  await captureScreen(page, 'rates-list');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await openMoreRow(page, 'Categories, projects, places');
  await expect(getButton(page, 'Training')).toBeVisible();
  await captureScreen(page, 'trees-list');
  await dragTreeRow(page, 'Training', { x: 32, y: -150 });
  await captureScreen(page, 'trees-drag');
  await page.mouse.up();
  await pressButton(page, 'Hair dye');
  await captureScreen(page, 'trees-menu');
  await pressButton(page, 'Rename');
  await fillField(page, 'Name', '');
  await pressButton(page, 'Save');
  await captureScreen(page, 'trees-rename-invalid');
});

test('projects of a new account', async ({ page, openApp }) => {
  await openApp();
  await openMoreRow(page, 'Categories, projects, places');
  await pressButton(page, 'Projects');
  await captureScreen(page, 'trees-empty');
});
