import type { UseQueryResult } from '@tanstack/react-query';

import { useLocalQuery } from '@/hooks/use-local-query';
import { CURRENCY_TABLES, listUsedCurrencies } from '@/lib/finance/currencies';

export function useUsedCurrencies(): UseQueryResult<string[]> {
  return useLocalQuery({ key: ['currencies'], tables: CURRENCY_TABLES, read: listUsedCurrencies });
}
