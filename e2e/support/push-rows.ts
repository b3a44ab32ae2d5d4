import { randomUUID } from 'node:crypto';

import type { APIRequestContext } from '@playwright/test';

import type { TestAccount } from '@/dev/testing/test-server';

import { expect } from './fixtures';

export async function getAuthHeaders(request: APIRequestContext, { email, code }: TestAccount) {
  await request.post('/auth/code', { data: { email } });
  const response = await request.post('/auth/verify', { data: { email, code, time_zone: 'UTC' } });
  return { Authorization: `Bearer ${(await response.json()).access_token}` };
}

/** Stores rows on the server as another device of `account` would. */
export async function pushRows(
  request: APIRequestContext,
  account: TestAccount,
  rowsByTable: Record<string, object[]>,
) {
  const now = new Date().toISOString();
  const ops = Object.entries(rowsByTable)
    .flatMap(([table, rows]) => rows.map((row) => ({ table, row })))
    .map(({ table, row }, index) => {
      const payload = { id: randomUUID(), created_at: now, updated_at: now, ...row };
      return { id: index, table, row_id: payload.id, op: 'upsert', payload, created_at: now };
    });
  const headers = await getAuthHeaders(request, account);
  const response = await request.post('/sync/push', { data: { ops }, headers });
  expect((await response.json()).rejected_ops).toEqual([]);
}
