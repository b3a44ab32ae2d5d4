import type { APIRequestContext, Page } from '@playwright/test';

import type { FakeBilling } from '@/dev/fakes/fake-billing';
import { buildAppointment } from '@/dev/testing/factories';
import type { TestAccount } from '@/dev/testing/test-server';

import { openTab, pressButton } from './app';
import { pushRows } from './push-rows';

/** Stores this month's 20 free documents on the server, as another device would. */
export function fillDocumentLimit(request: APIRequestContext, account: TestAccount) {
  const interval = { start_at: '2020-01-06T10:00:00.000Z', end_at: '2020-01-06T10:30:00.000Z' };
  const appointments = Array.from({ length: 20 }, () =>
    buildAppointment({ ...interval, status: 'cancelled' }),
  );
  return pushRows(request, account, { appointments });
}

export async function openSubscription(page: Page) {
  await openTab(page, 'More');
  await pressButton(page, /^(See plans|View plan)$/);
}

export function configureBilling(
  page: Page,
  options: Partial<Pick<FakeBilling, 'isReachable' | 'nextOutcome'>>,
) {
  return page.evaluate((values) => void Object.assign(window.fakePorts.billing, values), options);
}

export function failPurchaseVerification(page: Page) {
  return page.route('**/billing/purchases', (route) =>
    route.fulfill({ status: 503, json: { error: 'store_unavailable' } }),
  );
}
