import type { Page } from '@playwright/test';

import { fillField, pressButton, saveEditor } from './app';
import { openClientCard } from './clients';
import { expect } from './fixtures';
import { returnToTabs } from './journey';

/** Presses the checkout or fee sheet's button, and waits until the sheet has saved. */
export async function submitSheet(page: Page, buttonName: string | RegExp) {
  await pressButton(page, buttonName);
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Completes the open appointment. `excess` names what an amount above the total is for. */
export async function checkOutWithAmount(
  page: Page,
  amount: string,
  excess?: 'Tip' | 'Toward balance',
) {
  await pressButton(page, 'Complete');
  await fillField(page, 'Amount', amount);
  if (excess) await page.getByRole('checkbox', { name: excess }).click();
  await submitSheet(page, /^Complete and record/);
}

export async function openSettle(page: Page, clientName: string) {
  await returnToTabs(page);
  await openClientCard(page, clientName);
  await pressButton(page, 'Settle');
}

export async function recordPayment(page: Page, clientName: string, amount: string) {
  await openSettle(page, clientName);
  await fillField(page, 'Amount', amount);
  await saveEditor(page);
}

export async function refundCredit(page: Page, clientName: string) {
  await openSettle(page, clientName);
  await pressButton(page, 'Refund');
  await saveEditor(page);
}
