import { randomUUID } from 'node:crypto';

import type { APIRequestContext, Page } from '@playwright/test';

import { buildAppointment, buildService } from '@/dev/testing/factories';
import type { AccountOptions, TestAccount } from '@/dev/testing/test-server';

import { signIn } from './app';
import { FIXED_NOW } from './fixtures';
import { pushRows } from './push-rows';

/** A three-letter symbol makes the widest amounts. */
const currency = 'UAH';
/** Twelve digits before the decimal separator, also when two are summed. */
const AMOUNT_MINOR = 44_888_888_888_800;
/** The date of FIXED_NOW. */
const date = '2027-01-13';

export const LONG_CONTENT_ACCOUNT: AccountOptions = { currency, plan: 'paid' };

function buildNamedRow(name: string) {
  return { id: randomUUID(), name };
}

function buildRows(userId: string) {
  const client = buildNamedRow('Alexandria Wolfeschlegelsteinhausen-Featherstonehaugh Junior');
  const service = buildNamedRow('Full balayage with root shadow, gloss and a bond-repair mask');
  const product = buildNamedRow('Intensive overnight repair mask for color-treated hair 250 ml');
  const account = buildNamedRow('International business savings account at the Northern Bank');
  const category = buildNamedRow('Professional development, conferences and related travel fees');
  const schedule = buildNamedRow('Studio');
  const visit = {
    client_id: client.id,
    schedule_id: schedule.id,
    service_ids: [service.id],
    service_prices_minor: { [service.id]: AMOUNT_MINOR },
    price_minor: AMOUNT_MINOR,
    currency,
  };
  const line = {
    product_id: product.id,
    qty: '1',
    price_minor: AMOUNT_MINOR,
    total_minor: AMOUNT_MINOR,
  };
  const transaction = {
    date,
    currency,
    amount_minor: AMOUNT_MINOR,
    account_id: account.id,
    account_amount_minor: AMOUNT_MINOR,
  };
  return {
    profiles: [
      {
        id: userId,
        business_name: 'The Juniper and Rosemary Hair, Color and Bridal Beauty Studio',
      },
    ],
    work_schedules: [{ ...schedule, weekly_hours: [], slot_step_min: 15 }],
    clients: [
      {
        ...client,
        phones: ['+12025550110'],
        email: 'alexandria.wolfeschlegelsteinhausen@example.com',
      },
    ],
    services: [buildService({ ...service, price_minor: AMOUNT_MINOR, currency })],
    products: [{ ...product, unit: 'bottle', sale_price_minor: AMOUNT_MINOR, currency }],
    accounts: [{ ...account, currency }],
    categories: [{ ...category, kind: 'expense' }],
    appointments: [
      buildAppointment({
        ...visit,
        status: 'completed',
        start_at: `${date}T14:00:00.000Z`,
        end_at: `${date}T15:00:00.000Z`,
      }),
      buildAppointment({
        ...visit,
        start_at: `${date}T16:00:00.000Z`,
        end_at: `${date}T17:00:00.000Z`,
      }),
    ],
    documents: [{ kind: 'sale', client_id: client.id, date, currency, lines: [line] }],
    transactions: [
      {
        ...transaction,
        type: 'expense',
        note: 'Annual international hairdressing conference, flights and hotel',
        splits: [{ category_id: category.id, amount_minor: AMOUNT_MINOR }],
      },
    ],
  };
}

/**
 * Fills `account`, created with LONG_CONTENT_ACCOUNT, with 60-character names and 12-digit amounts,
 * and signs in to it at FIXED_NOW.
 */
export async function openLongContentApp(
  page: Page,
  request: APIRequestContext,
  account: TestAccount,
) {
  await pushRows(request, account, buildRows(account.id));
  await page.clock.setSystemTime(FIXED_NOW);
  await signIn(page, account);
}
