import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const ANIMATION_DURATION_MS = 400;
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
/** The code field's input is invisible by design: the cells behind it show the digits. */
const CODE_INPUT_SELECTOR = 'input[autocomplete="one-time-code"]';

async function findAccessibilityViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_TAGS)
    .exclude(CODE_INPUT_SELECTOR)
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
  );
}

/** Writes screenshots/<color scheme>/<name>.png for both color schemes, once the screen has loaded. */
export async function writeScreenshots(page: Page, name: string) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await expect(page.getByTestId('skeleton').filter({ visible: true })).toHaveCount(0);
    await page.screenshot({ path: `screenshots/${colorScheme}/${name}.png` });
  }
}

/** Writes the screenshots and checks the screen, in the light scheme, against WCAG 2.1 A and AA. */
export async function captureScreen(page: Page, name: string) {
  await writeScreenshots(page, name);
  // Polls, because a snackbar lacks contrast while it fades.
  await expect
    .configure({ soft: true })
    .poll(() => findAccessibilityViolations(page), `Accessibility violations in ${name}`)
    .toEqual([]);
}
