import { randomUUID } from 'node:crypto';

import type { APIRequestContext, Page } from '@playwright/test';

import { buildService } from '@/dev/testing/factories';
import type { TestAccount } from '@/dev/testing/test-server';

import { fillField, pressButton } from './app';
import { getAuthHeaders, pushRows } from './push-rows';

export async function getBookingPath(request: APIRequestContext, account: TestAccount) {
  const response = await request.get('/account', {
    headers: await getAuthHeaders(request, account),
  });
  return `/book/${(await response.json()).booking_slug}`;
}

/** Turns booking on with two services, and returns the page's path. */
export async function enableBooking(request: APIRequestContext, account: TestAccount) {
  await pushRows(request, account, {
    booking_settings: [{ id: account.id, enabled: true }],
    services: [buildService(), buildService({ name: 'Color', price_minor: 8000 })],
  });
  return getBookingPath(request, account);
}

export function getTimes(page: Page) {
  return page.getByRole('radiogroup', { name: 'Time' }).getByRole('radio');
}

export async function chooseServices(page: Page, ...names: string[]) {
  for (const name of names) await page.getByRole('checkbox', { name }).check();
  await pressButton(page, 'Continue');
}

/** Chooses a time in the following week, which is outside the notice period on any date. */
export async function chooseTime(page: Page) {
  await pressButton(page, 'Next week');
  await getTimes(page).first().check();
  await pressButton(page, 'Continue');
}

export async function sendRequest(page: Page, name = 'Mia Wong', phone = '(202) 555-0199') {
  await fillField(page, 'Name', name);
  await fillField(page, 'Phone', phone);
  await pressButton(page, 'Send request');
}

/** Lets another visitor book the same time just before the page's next request arrives. */
export async function takeSlotBeforeNextRequest(page: Page) {
  await page.route(
    '**/requests',
    async (route) => {
      const data = { ...route.request().postDataJSON(), request_id: randomUUID(), name: 'Ben' };
      await page.request.post(route.request().url(), { data, failOnStatusCode: true });
      await route.continue();
    },
    { times: 1 },
  );
}
