import { expect, type Locator, type Page, test } from '@playwright/test';

import { getButton } from './app';
import { findAccessibilityViolations, findColorViolations } from './capture/accessibility';
import { recordCheckedRoute } from './capture/checked-routes';
import { findHorizontalOverflows } from './capture/overflow';
import { applyVariant, getSelectedVariantNames, type Variant, VARIANTS } from './capture/variants';
import { waitUntilIdle } from './capture/wait-until-idle';
import { failDatabase, holdDatabase, restoreDatabase } from './database-faults';

interface CaptureOptions {
  /** Captures the skeletons instead of waiting for them to disappear. */
  isLoading?: boolean;
  /** An element to center in each variant. */
  scrollTarget?: Locator;
}

type ShowVariant = (variant: Variant) => Promise<void>;

/** Returns a function that restores the scroll offsets, which a resize may clamp. */
async function saveScrollOffsets(page: Page) {
  const offsets = await page.evaluateHandle(() =>
    [...document.querySelectorAll('*')]
      .filter((element) => element.scrollTop > 0)
      .map((element) => ({ element, top: element.scrollTop })),
  );
  return () =>
    offsets.evaluate((entries) => {
      for (const { element, top } of entries) element.scrollTop = top;
    });
}

/** Polls, because a snackbar lacks contrast while it fades. */
function expectNoFindings(message: string, findProblems: () => Promise<unknown[]>) {
  return expect.configure({ soft: true }).poll(findProblems, message).toEqual([]);
}

async function checkScreen(page: Page, name: string, showVariant: ShowVariant) {
  await recordCheckedRoute(page);
  await expectNoFindings(`WCAG violations in light/${name}`, () =>
    findAccessibilityViolations(page),
  );
  await showVariant({ ...VARIANTS['narrow-large-text'], colorScheme: 'dark' });
  await expectNoFindings(`WCAG violations in dark/${name}`, () => findColorViolations(page));
  await expectNoFindings(`Overflows in narrow-large-text/${name}`, () =>
    findHorizontalOverflows(page),
  );
}

async function writeScreenshots(page: Page, name: string, showVariant: ShowVariant) {
  for (const variantName of getSelectedVariantNames()) {
    await showVariant(VARIANTS[variantName]);
    await page.screenshot({ path: `screenshots/${variantName}/${name}.png` });
  }
}

/**
 * In the `screenshots` project, writes screenshots/<variant>/<name>.png for each variant. In the
 * `accessibility` project, checks the screen for WCAG violations and horizontal overflow.
 */
export async function captureScreen(page: Page, name: string, options: CaptureOptions = {}) {
  await options.scrollTarget?.scrollIntoViewIfNeeded();
  await waitUntilIdle(page);
  if (!options.isLoading) {
    await expect(page.getByTestId('skeleton').filter({ visible: true })).toHaveCount(0);
  }
  const viewport = page.viewportSize()!;
  const restoreScrollOffsets = await saveScrollOffsets(page);

  async function showVariant(variant: Variant) {
    await applyVariant(page, variant);
    await waitUntilIdle(page);
    await restoreScrollOffsets();
    await options.scrollTarget?.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await waitUntilIdle(page);
  }

  if (test.info().project.name === 'screenshots') await writeScreenshots(page, name, showVariant);
  else await checkScreen(page, name, showVariant);
  await showVariant({ viewport });
}

/** Captures <name>-loading and <name>-error of the screen that `openScreen` opens, then retries. */
export async function captureLoadingAndError(
  page: Page,
  name: string,
  openScreen: () => Promise<unknown>,
) {
  const retryButtons = getButton(page, 'Retry');
  await waitUntilIdle(page);
  await holdDatabase(page);
  await openScreen();
  await captureScreen(page, `${name}-loading`, { isLoading: true });
  await failDatabase(page);
  await expect(retryButtons.first()).toBeVisible();
  await captureScreen(page, `${name}-error`);
  await restoreDatabase(page);
  await retryButtons.first().click();
  await expect(retryButtons).toHaveCount(0);
}
