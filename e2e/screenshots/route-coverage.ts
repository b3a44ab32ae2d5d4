import { difference } from 'es-toolkit';

import { listCheckedRoutes } from '../support/capture/checked-routes';
import { expect, test } from '../support/fixtures';

test('every navigation route has a checked screen', async ({ page, openApp }) => {
  await openApp();

  const stack = await page.evaluate(() => window.navigationRef.getRootState()!);
  const tabNames = stack.routes[0]!.state!.routeNames!;

  expect(
    difference([...stack.routeNames, ...tabNames], ['Tabs', ...listCheckedRoutes()]),
    'Routes without a captureScreen call in e2e/screenshots/',
  ).toEqual([]);
});
