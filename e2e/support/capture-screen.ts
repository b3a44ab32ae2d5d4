import { expect, type Page } from '@playwright/test';

const ANIMATION_DURATION_MS = 400;

/** Writes screenshots/<color scheme>/<name>.png for both color schemes, once the screen has loaded. */
export async function captureScreen(page: Page, name: string) {
  await expect(page.getByTestId('skeleton').filter({ visible: true })).toHaveCount(0);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({ path: `screenshots/${colorScheme}/${name}.png` });
  }
}
