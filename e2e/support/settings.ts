import type { Page } from '@playwright/test';

import { openTab, pressButton } from './app';

export async function pressSignOut(page: Page) {
  await openTab(page, 'More');
  await pressButton(page, /^Sign out/);
}
