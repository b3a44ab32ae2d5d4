import type { UseQueryResult } from '@tanstack/react-query';

import { useLocalQuery } from '@/hooks/use-local-query';
import { accounts, transactions } from '@/lib/db/schema/finance';
import { type AccountWithBalance, listAccounts } from '@/lib/finance/accounts';

/** Includes archived accounts. */
export function useAccounts(): UseQueryResult<AccountWithBalance[]> {
  return useLocalQuery({ key: ['accounts'], tables: [accounts, transactions], read: listAccounts });
}
