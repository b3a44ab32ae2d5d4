import type { Page } from '@playwright/test';

import { fillField, openTab, pressButton, saveEditor } from './app';

export async function createService(
  page: Page,
  { name = 'Haircut', price = '25.00', duration = '30', color = 'Green' } = {},
) {
  await openTab(page, 'Catalog');
  await pressButton(page, 'New service');
  await fillField(page, 'Name', name);
  await fillField(page, 'Price', price);
  await fillField(page, 'Duration', duration);
  await page.getByRole('radio', { name: color }).click();
  await saveEditor(page);
}
