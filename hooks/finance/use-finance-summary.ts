import type { UseQueryResult } from '@tanstack/react-query';

import { useLocalQuery } from '@/hooks/use-local-query';
import { useProfile } from '@/hooks/use-profile';
import { TOTALS_TABLES, type TotalsFilter } from '@/lib/finance/split-totals';
import { type FinanceSummary, getFinanceSummary } from '@/lib/finance/summary';

export function useFinanceSummary(filter: TotalsFilter): UseQueryResult<FinanceSummary> {
  const baseCurrency = useProfile().base_currency;
  return useLocalQuery({
    key: ['transactions', 'summary', filter, baseCurrency],
    tables: TOTALS_TABLES,
    read: (db) => getFinanceSummary(db, filter, baseCurrency),
    keepsPreviousData: true,
  });
}
