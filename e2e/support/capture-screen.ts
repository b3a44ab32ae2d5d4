import type { Page } from '@playwright/test';

const ANIMATION_DURATION_MS = 400;

/** Writes screenshots/<color scheme>/<name>.png for both color schemes. */
export async function captureScreen(page: Page, name: string) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({ path: `screenshots/${colorScheme}/${name}.png` });
  }
}
