import type { Page } from '@playwright/test';

import { fillField, openTab, pressButton, saveEditor } from './app';

/** Finds a labelled figure, such as `Profit: $15.00` or `15 pieces in stock`. */
export function getFigure(page: Page, name: string) {
  return page.getByRole('group', { name, exact: true });
}

export async function openCatalog(page: Page, section: 'Services' | 'Goods' | 'Sales & purchases') {
  await openTab(page, 'Catalog');
  await pressButton(page, section);
}

/** Ends on the list of goods. */
export async function createProduct(page: Page, fields: Record<string, string>) {
  await openCatalog(page, 'Goods');
  await pressButton(page, 'New product');
  for (const [label, text] of Object.entries(fields)) await fillField(page, label, text);
  await saveEditor(page);
}

export async function pickProduct(page: Page, name: string) {
  await page
    .getByRole('dialog', { name: 'Choose a product' })
    .getByRole('button', { name })
    .click();
}

/** Adds the first line of the open sale or purchase. */
export async function addLine(
  page: Page,
  productName: string,
  fields: Record<string, string> = {},
) {
  await pressButton(page, 'Add product');
  await pickProduct(page, productName);
  for (const [label, text] of Object.entries(fields)) await fillField(page, label, text);
}

export async function recordPurchase(
  page: Page,
  productName: string,
  fields: Record<string, string>,
) {
  await pressButton(page, 'New purchase');
  await addLine(page, productName, fields);
  await saveEditor(page);
}

/** Answers every push as a server that accepts all ops except those of documents. */
export async function refuseDocumentsAsOverLimit(page: Page) {
  await page.route('**/sync/push', (route) => {
    const ops: { id: number; table: string }[] = route.request().postDataJSON().ops;
    const rejected_ops = ops
      .filter((op) => op.table === 'documents')
      .map((op) => ({ op_id: op.id, error: 'over_limit' }));
    return route.fulfill({ json: { rejected_ops, server_time: new Date().toISOString() } });
  });
}
