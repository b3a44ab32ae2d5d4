import type { Page } from '@playwright/test';

import { fillField } from './app';

/** Makes the appointment in the open editor repeat weekly. */
export async function enableRepeat(page: Page, visitCount: number) {
  await page.getByRole('switch', { name: 'Repeat' }).click();
  await fillField(page, 'Number of visits', String(visitCount));
}
