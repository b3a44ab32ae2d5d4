import { openTab, pressButton } from '../support/app';
import { captureLoadingAndError } from '../support/capture-screen';
import { test } from '../support/fixtures';

test.beforeEach(async ({ openDemoApp }) => {
  test.slow();
  await openDemoApp();
});

test('loading and error states of clients', { tag: '@screenshots-only' }, async ({ page }) => {
  await captureLoadingAndError(page, 'clients', () => openTab(page, 'Clients'));
  await captureLoadingAndError(page, 'clients-card', () => pressButton(page, /^Ben Okafor/));
  await captureLoadingAndError(page, 'balances-statement', () => pressButton(page, 'Statement'));
  await captureLoadingAndError(page, 'balances-settle', () => pressButton(page, 'Settle'));
});

test('loading and error states of the catalog', { tag: '@screenshots-only' }, async ({ page }) => {
  await openTab(page, 'Catalog');
  await captureLoadingAndError(page, 'stock-documents', () =>
    pressButton(page, 'Sales & purchases'),
  );
  await captureLoadingAndError(page, 'stock-sale', () =>
    pressButton(page, /^Mia Rossi.*Daily shampoo, Silk/),
  );
  await captureLoadingAndError(page, 'stock-product', () => pressButton(page, /^Daily shampoo/));
});

test('loading and error states of finance', { tag: '@screenshots-only' }, async ({ page }) => {
  await captureLoadingAndError(page, 'finance', () => openTab(page, 'Finance'));
  await pressButton(page, 'Reports');
  await captureLoadingAndError(page, 'report', () => pressButton(page, 'By category'));
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await openTab(page, 'More');
  await captureLoadingAndError(page, 'insights', () => pressButton(page, 'Insights'));
  await pressButton(page, 'Back');
  await captureLoadingAndError(page, 'trees', () => pressButton(page, /^Categories/));
});
