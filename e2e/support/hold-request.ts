import { expect, type Page, type Route } from '@playwright/test';

/** Runs `action` and returns its request to `url`, which waits until it is continued or aborted. */
export async function holdNextRequest(page: Page, url: string, action: () => Promise<unknown>) {
  let heldRoute: Route | undefined;
  await page.route(url, (route) => {
    if (heldRoute) return route.fallback();
    heldRoute = route;
  });
  await action();
  await expect.poll(() => heldRoute, `A request to ${url}`).toBeDefined();
  return heldRoute!;
}
