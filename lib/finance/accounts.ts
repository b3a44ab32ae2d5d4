import { eq, getTableColumns, sql } from 'drizzle-orm';

import type { Db } from '@/lib/db/database';
import { type Account, accounts, accountTotals } from '@/lib/db/schema/finance';
import { UserFacingError } from '@/lib/errors/user-facing-error';
import { t } from '@/lib/i18n';
import type { DeviceSetting } from '@/lib/settings/device-settings';
import type { Writer } from '@/lib/sync/writer';

export type AccountInput = Pick<Account, 'name' | 'currency' | 'opening_balance_minor'>;

export interface AccountWithBalance extends Account {
  balanceMinor: number;
  /** Whether a transaction uses the account, which fixes its currency. */
  hasHistory: boolean;
}

export const LAST_ACCOUNT_ID_SETTING: DeviceSetting<string | null> = {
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
      hasHistory: sql`coalesce(${accountTotals.movement_count}, 0) > 0`.mapWith(Boolean),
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

export async function saveAccount(
  writer: Writer,
  input: AccountInput,
  accountId?: string,
): Promise<Account> {
  const previous = (await listAccounts(writer.db)).find(({ id }) => id === accountId);
  if (previous?.hasHistory && previous.currency !== input.currency) {
    throw new UserFacingError(t('finance.accounts.currencyFixed'));
  }
  return writer.saveRow(accounts, accountId, input);
}
