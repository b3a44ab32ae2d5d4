import { expect, type Page } from '@playwright/test';

import type { TestAccount } from '@/dev/testing/test-server';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Screens under the focused one stay in the DOM, so their text must be excluded. */
export function getText(page: Page, text: string | RegExp) {
  const exposedElements = page.locator(':not([aria-hidden="true"] *)');
  return page.getByText(text).and(exposedElements).filter({ visible: true });
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export async function pressButton(page: Page, name: string | RegExp) {
  await getButton(page, name).click();
}

export async function fillField(page: Page, name: string, text: string) {
  await getField(page, name).fill(text);
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name, exact: true }).click();
}

export async function openMoreRow(page: Page, title: string) {
  await openTab(page, 'More');
  await pressButton(page, new RegExp(`^${title}`));
}

export async function confirmDialog(page: Page, buttonName: string) {
  await page.getByRole('alertdialog').getByRole('button', { name: buttonName }).click();
}

export async function selectOption(page: Page, fieldLabel: string, optionName: string) {
  await pressButton(page, new RegExp(`^${fieldLabel}:`));
  await page.getByRole('radio', { name: optionName, exact: true }).click();
}

/** `value` is `YYYY-MM-DD` or `HH:MM`. */
export async function pickDateOrTime(page: Page, fieldLabel: string, value: string) {
  await pressButton(page, new RegExp(`^${fieldLabel}:`));
  await page.getByLabel('Picker value').fill(value);
  await pressButton(page, 'Done');
}

export async function submitEmail(page: Page, email: string) {
  await fillField(page, 'Email', email);
  await pressButton(page, 'Send code');
}

export async function signIn(page: Page, account: TestAccount) {
  await page.goto('/');
  await submitEmail(page, account.email);
  await fillField(page, 'Six-digit code', account.code);
  await expect(page.getByRole('tab', { name: 'Calendar' })).toBeVisible({ timeout: 60_000 });
}

export async function saveEditor(page: Page) {
  await pressButton(page, 'Save');
  await expect(getButton(page, 'Save')).toBeHidden();
}

/** Starts a sync, as a regained connection does. */
export async function triggerSync(page: Page) {
  await page.evaluate(() => window.dispatchEvent(new Event('online')));
}
