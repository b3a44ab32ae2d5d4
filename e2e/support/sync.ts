import type { Page } from '@playwright/test';

/** Answers every push as a server that refuses each op. */
export async function rejectPushes(page: Page) {
  await page.route('**/sync/push', (route) => {
    const rejected_ops = route
      .request()
      .postDataJSON()
      .ops.map((op: { id: number }) => ({ op_id: op.id, error: 'invalid', detail: 'name' }));
    return route.fulfill({ json: { rejected_ops, server_time: new Date().toISOString() } });
  });
}
