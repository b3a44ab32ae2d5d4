import { expect, type Page } from '@playwright/test';

import { fillField, getButton, openMoreRow, openTab, pressButton, saveEditor } from './app';

export async function startTransaction(page: Page, type: string, amount: string) {
  await openTab(page, 'Finance');
  await pressButton(page, 'New transaction');
  await pressButton(page, type);
  await fillField(page, 'Amount', amount);
}

export async function selectCurrency(page: Page, buttonName: RegExp, currency: string) {
  await pressButton(page, buttonName);
  await fillField(page, 'Search', currency);
  await page.getByRole('radio', { name: currency, exact: true }).click();
}

/** Creates a project or a place from the open transaction's picker. */
export async function addLabel(page: Page, fieldLabel: 'Project' | 'Place', name: string) {
  await pressButton(page, new RegExp(`^${fieldLabel}:`));
  await fillField(page, 'Search or add', name);
  await pressButton(page, `Add “${name}”`);
  await expect(getButton(page, `${fieldLabel}: ${name}`)).toBeVisible();
}

export async function addAccount(page: Page, name: string, currency: string) {
  await openMoreRow(page, 'Accounts and currency');
  await pressButton(page, 'New account');
  await fillField(page, 'Name', name);
  await selectCurrency(page, /^Currency:/, currency);
  await saveEditor(page);
  await pressButton(page, 'Back');
}

export async function openReport(page: Page, title: string) {
  await openMoreRow(page, 'Reports');
  await pressButton(page, title);
}

/** Moves a tree row's handle by `x` and `y` pixels, and keeps holding it. */
export async function dragTreeRow(page: Page, name: string, { x = 0, y = 0 }) {
  const handle = page.getByTestId(`drag-handle-${name}`);
  await handle.hover({ position: { x: 4, y: 20 } });
  const bounds = (await handle.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(bounds.x + 4 + x, bounds.y + 20 + y, { steps: 20 });
}
