import { expect, type Page } from '@playwright/test';

import { openMoreRow, pressButton } from './app';

export async function openProfile(page: Page) {
  await openMoreRow(page, 'Profile');
}

export async function pressSignOut(page: Page) {
  await openProfile(page);
  await pressButton(page, 'Sign out');
}

/** Picks `optionName` in a select field whose list is long enough to have a search. */
export async function searchAndSelectOption(page: Page, fieldLabel: string, optionName: string) {
  await pressButton(page, new RegExp(`^${fieldLabel}:`));
  await page.getByRole('dialog').getByPlaceholder('Search').fill(optionName);
  await page.getByRole('radio', { name: optionName, exact: true }).click();
}

function setVisibilityState(page: Page, visibilityState: DocumentVisibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

export function setUnlockResult(page: Page, passesPrompt: boolean) {
  return page.evaluate((value) => {
    window.fakePorts.deviceAuthentication.passesPrompt = value;
  }, passesPrompt);
}

/** Enables the lock on the Profile screen, leaves the app for two minutes, and fails the prompt. */
export async function lockApp(page: Page) {
  await page.getByRole('switch', { name: 'App lock' }).click();
  await expect(page.getByRole('switch', { name: 'App lock' })).toBeChecked();
  await setUnlockResult(page, false);
  await setVisibilityState(page, 'hidden');
  await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + 120_000);
  await setVisibilityState(page, 'visible');
}
