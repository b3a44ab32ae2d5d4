import type { Page } from '@playwright/test';

import { getButton, openMoreRow, openTab, pressButton } from '../support/app';
import { captureScreen } from '../support/capture-screen';
import { test } from '../support/fixtures';

/** Prints the HTML that the app exported last to screenshots/pdf/<name>.pdf. */
async function capturePdf(page: Page, name: string) {
  const html = await page.waitForFunction(() => window.fakePorts.pdfPrinter.printedHtml.pop());
  const printPage = await page.context().newPage();
  await printPage.setContent(String(await html.jsonValue()));
  await printPage.pdf({ path: `screenshots/pdf/${name}.pdf` });
  await printPage.close();
}

async function captureReport(page: Page, name: string) {
  await getButton(page, 'Export').waitFor();
  await captureScreen(page, name);
  await pressButton(page, 'Export');
  await pressButton(page, 'PDF');
  await capturePdf(page, name);
}

test('reports and PDFs of the demo business', async ({ page, openDemoApp }) => {
  test.slow();
  await openDemoApp();
  await openTab(page, 'Catalog');
  await pressButton(page, 'Share price list');
  await capturePdf(page, 'price-list');
  await openMoreRow(page, 'Reports');
  await captureScreen(page, 'reports-list');

  await pressButton(page, 'By category');
  await pressButton(page, 'Expense');
  await pressButton(page, 'Expand Supplies');
  await captureReport(page, 'report-category');
  await pressButton(page, 'Export');
  await captureScreen(page, 'report-export');
  await pressButton(page, 'Dismiss');
  await pressButton(page, /^Hair dye/);
  await captureScreen(page, 'report-transactions');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await pressButton(page, 'Product sales list');
  await captureReport(page, 'report-product-sales');
  await pressButton(page, 'Back');
  await pressButton(page, 'Warehouse turnover');
  await captureReport(page, 'report-turnover');
  await pressButton(page, 'Back');

  await pressButton(page, 'Client settlements');
  await captureReport(page, 'report-settlements');
  await getButton(page, /, Opening/)
    .first()
    .click();
  await pressButton(page, 'Share statement');
  await capturePdf(page, 'statement');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await pressButton(page, 'Profit on sales');
  await captureReport(page, 'report-profit');
  await getButton(page, /· Cost/)
    .first()
    .click();
  await captureScreen(page, 'report-documents');
  await getButton(page, /\$/).first().click();
  await pressButton(page, 'Share receipt');
  await capturePdf(page, 'receipt');
});
