import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { openMoreRow, pressButton } from './app';
import { openClientCard } from './clients';

export async function openReminderSettings(page: Page) {
  await openMoreRow(page, 'Reminders');
}

export async function chooseLeadTime(page: Page, rowTitle: string, optionName: string) {
  await pressButton(page, new RegExp(`^${rowTitle},`));
  await page.getByRole('radio', { name: optionName, exact: true }).click();
}

export async function openClientMessages(page: Page, clientName: string) {
  await openClientCard(page, clientName);
  await page.getByRole('tab', { name: /^Messages/ }).click();
}

/** Rows for `pushRows`: the client Ana and her 30-minute appointment at `start_at`. */
export function buildBookingRows(start_at: string) {
  const client = { id: randomUUID(), name: 'Ana', phones: ['+12025550101'] };
  const appointment = {
    id: randomUUID(),
    client_id: client.id,
    schedule_id: randomUUID(),
    start_at,
    end_at: new Date(Date.parse(start_at) + 30 * 60_000).toISOString(),
    service_ids: [],
    price_minor: 2500,
    currency: 'USD',
  };
  return { client, appointment };
}
