import { eq, getTableColumns, sql } from 'drizzle-orm';

import type { Db } from '@/lib/db/database';
import { type Account, accounts, accountTotals } from '@/lib/db/schema/finance';
import type { DeviceSetting } from '@/lib/settings/device-settings';

export interface AccountWithBalance extends Account {
  balanceMinor: number;
}

export const LAST_ACCOUNT_ID: DeviceSetting<string | null> = {
  key: 'finance.lastAccountId',
  defaultValue: null,
};

/** Returns every account, archived ones included, oldest first. */
export function listAccounts(db: Db): Promise<AccountWithBalance[]> {
  const movedMinor = sql`coalesce(${accountTotals.total_minor}, 0)`;
  return db
    .select({
      ...getTableColumns(accounts),
      balanceMinor: sql<number>`${accounts.opening_balance_minor} + ${movedMinor}`,
    })
    .from(accounts)
    .leftJoin(accountTotals, eq(accountTotals.account_id, accounts.id))
    .orderBy(accounts.created_at, accounts.name);
}

/** Prefers the active accounts in `currency`, and among those the one used last. */
export function findDefaultAccount(
  allAccounts: Account[],
  lastAccountId: string | null,
  currency?: string,
): Account | undefined {
  const activeAccounts = allAccounts.filter((account) => !account.archived);
  const matchingAccounts = activeAccounts.filter((account) => account.currency === currency);
  const candidates = matchingAccounts.length > 0 ? matchingAccounts : activeAccounts;
  return candidates.find((account) => account.id === lastAccountId) ?? candidates[0];
}
