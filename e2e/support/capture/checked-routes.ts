import { mkdirSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { type Page, test } from '@playwright/test';

/** Workers share this directory, which Playwright empties before each run. */
function getRecordDirectory() {
  return path.join(test.info().project.outputDir, 'checked-routes');
}

/** Records the focused route. Sign-in and the public pages have none. */
export async function recordCheckedRoute(page: Page) {
  const routeName = await page.evaluate(
    () => window.navigationRef?.current?.getCurrentRoute()?.name,
  );
  if (routeName) mkdirSync(path.join(getRecordDirectory(), routeName), { recursive: true });
}

export function listCheckedRoutes() {
  return readdirSync(getRecordDirectory());
}
