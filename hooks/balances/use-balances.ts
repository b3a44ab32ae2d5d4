import type { UseQueryResult } from '@tanstack/react-query';

import { useLocalQuery } from '@/hooks/use-local-query';
import {
  BALANCE_TABLES,
  type BalancesByClient,
  getBalancesByClient,
} from '@/lib/balances/balances';

export function useBalances(): UseQueryResult<BalancesByClient> {
  return useLocalQuery({ key: ['balances'], tables: BALANCE_TABLES, read: getBalancesByClient });
}
