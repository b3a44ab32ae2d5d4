import type { Page } from '@playwright/test';

import { fillField, openTab, pressButton, saveEditor } from './app';

/** Ends on the Clients tab. */
export async function createClient(page: Page, name: string, phone = '') {
  await openTab(page, 'Clients');
  await pressButton(page, 'New client');
  await fillField(page, 'Name', name);
  await fillField(page, 'Phone', phone);
  await saveEditor(page);
}

export async function pickClient(page: Page, name: string) {
  await pressButton(page, /^Client:/);
  await page.getByRole('dialog').getByRole('textbox').fill(name);
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

export async function openClientCard(page: Page, name: string) {
  await openTab(page, 'Clients');
  await fillField(page, 'Search name or phone', name);
  await pressButton(page, new RegExp(`^${name}`));
}

/** Starts on a client's card. */
export async function runClientAction(page: Page, actionName: string) {
  await pressButton(page, 'More actions');
  await pressButton(page, actionName);
}

/** Starts on the Clients tab. */
export async function openImportSource(page: Page, sourceName: string) {
  await pressButton(page, 'Import clients');
  await pressButton(page, sourceName);
}
