import { getButton, getText, openMoreRow, openTab, pressButton } from '../support/app';
import { captureScreen } from '../support/capture-screen';
import { test } from '../support/fixtures';
import { LONG_CONTENT_ACCOUNT, openLongContentApp } from '../support/long-content';
import { openCatalog } from '../support/stock';

test.beforeEach(async ({ page, request, createAccount }) => {
  await openLongContentApp(page, request, await createAccount(LONG_CONTENT_ACCOUNT));
});

test('long names and amounts of a client', async ({ page }) => {
  await openTab(page, 'Clients');
  await captureScreen(page, 'long-clients');
  await pressButton(page, /^Alexandria/);
  await captureScreen(page, 'long-client-card');
  const bookedVisit = getButton(page, /^Full balayage.*Booked/);
  await captureScreen(page, 'long-client-history', { scrollTarget: bookedVisit });
  await pressButton(page, 'Statement');
  await captureScreen(page, 'long-statement');
  await pressButton(page, 'Settle');
  await captureScreen(page, 'long-settle');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await bookedVisit.click();
  await pressButton(page, 'Complete');
  await captureScreen(page, 'long-checkout');
});

test('long names and amounts in the catalog', async ({ page }) => {
  await openCatalog(page, 'Services');
  await captureScreen(page, 'long-services');
  await openCatalog(page, 'Goods');
  await captureScreen(page, 'long-goods');
  await pressButton(page, /^Intensive/);
  await captureScreen(page, 'long-product');
  await pressButton(page, 'Back');
  await openCatalog(page, 'Sales & purchases');
  await captureScreen(page, 'long-documents');
  await pressButton(page, /^Alexandria/);
  await captureScreen(page, 'long-sale');
  await pressButton(page, 'Edit sale');
  await captureScreen(page, 'long-sale-editor', { scrollTarget: getText(page, 'Line total') });
});

test('long names and amounts in finance', async ({ page }) => {
  await openTab(page, 'Finance');
  await captureScreen(page, 'long-finance');
  await pressButton(page, 'Reports');
  await pressButton(page, 'Client settlements');
  await captureScreen(page, 'long-report-settlements');
  await pressButton(page, 'Back');
  await pressButton(page, 'By category');
  await pressButton(page, 'Expense');
  await captureScreen(page, 'long-report-category');
  await pressButton(page, /^Professional/);
  await captureScreen(page, 'long-report-transactions');
  await pressButton(page, /^Annual/);
  await captureScreen(page, 'long-transaction-editor');
});

test('long names and amounts in insights and settings', async ({ page }) => {
  await openMoreRow(page, 'Accounts and currency');
  await captureScreen(page, 'long-accounts');
  await pressButton(page, 'Back');
  await openMoreRow(page, 'Categories, projects, places');
  await captureScreen(page, 'long-trees');
  await pressButton(page, 'Back');
  await openMoreRow(page, 'Profile');
  await captureScreen(page, 'long-profile');
  await pressButton(page, 'Back');
  await openMoreRow(page, 'Insights');
  await captureScreen(page, 'long-insights');
  const serviceRow = getButton(page, /^Full balayage/);
  await captureScreen(page, 'long-insights-services', { scrollTarget: serviceRow });
  await serviceRow.click();
  await captureScreen(page, 'long-insights-service');
});
