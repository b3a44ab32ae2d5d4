import { useQuery } from '@tanstack/react-query';

import { useLocalQuery } from '@/hooks/use-local-query';
import { useWorkspace } from '@/hooks/use-workspace';
import { RATE_TABLES } from '@/lib/db/schema/rates';
import { downloadRates } from '@/lib/rates/download-rates';
import { loadRateLookup, type RateLookup } from '@/lib/rates/rate-lookup';
import type { PlainDate } from '@/lib/time/plain-date';

const findNoRate: RateLookup = () => null;

/** Downloads missing rates in the background. After a failure, the stored ones remain in use. */
export function useRateDownload(currencies: string[], date?: PlainDate): void {
  const workspace = useWorkspace();
  useQuery({
    queryKey: ['rates', 'download', currencies, date],
    queryFn: () => downloadRates(workspace, { currencies, date }).then(() => null),
  });
}

/** Returns a lookup of the stored rates for `date`, and downloads those of `currencies`. */
export function useRates(currencies: string[], date: PlainDate): RateLookup {
  useRateDownload(currencies, date);
  const { data } = useLocalQuery({
    key: ['rates', 'lookup', date],
    tables: RATE_TABLES,
    read: (db) => loadRateLookup(db, { startDate: date, endDate: date }),
  });
  return data ?? findNoRate;
}
