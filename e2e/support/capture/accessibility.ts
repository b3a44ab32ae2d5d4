import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const EMPTY_SCRIPT = 'undefined';
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
/** The code field's input is invisible by design: the cells behind it show the digits. */
const CODE_INPUT_SELECTOR = 'input[autocomplete="one-time-code"]';

async function createAxeBuilder(page: Page) {
  // AxeBuilder evaluates `axeSource` before every check, though once per document is enough.
  const isLoaded = await page.evaluate(() => 'axe' in window);
  return new AxeBuilder({ page, axeSource: isLoaded ? EMPTY_SCRIPT : undefined })
    .options({ resultTypes: ['violations'] })
    .exclude(CODE_INPUT_SELECTOR)
    .setLegacyMode();
}

async function listViolations(builder: AxeBuilder) {
  const { violations } = await builder.analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
  );
}

/** Checks the page against WCAG 2.1 A and AA. */
export async function findAccessibilityViolations(page: Page) {
  return listViolations((await createAxeBuilder(page)).withTags(WCAG_TAGS));
}

/** Checks only the WCAG rules whose result depends on the color scheme. */
export async function findColorViolations(page: Page) {
  return listViolations(
    (await createAxeBuilder(page)).withRules(['color-contrast', 'link-in-text-block']),
  );
}
