import { and, gt, lte, max, sql } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import sortedLastIndexBy from 'es-toolkit/compat/sortedLastIndexBy';

import type { Db } from '@/lib/db/database';
import { type ExchangeRate, exchangeRates } from '@/lib/db/schema/rates';
import type { Period } from '@/lib/finance/period';
import type { PlainDate } from '@/lib/time/plain-date';

/** Every rate is quoted against this currency. */
export const REFERENCE_CURRENCY = 'USD';

/** Returns the rate on `date`, else the latest earlier one, else null. */
export type RateLookup = (currency: string, date: PlainDate) => ExchangeRate | null;

/** Reads the stored rates once, for lookups on any date in `period`. */
export async function loadRateLookup(db: Db, { startDate, endDate }: Period): Promise<RateLookup> {
  const { currency, date, per_usd } = exchangeRates;
  // Beside max(), SQLite takes the other columns from the row that holds the maximum.
  const openingRates = await db
    .select({ currency, date: sql<PlainDate>`${max(date)}`, per_usd })
    .from(exchangeRates)
    .where(lte(date, startDate))
    .groupBy(currency);
  const laterRates = await db
    .select()
    .from(exchangeRates)
    .where(and(gt(date, startDate), lte(date, endDate)))
    .orderBy(currency, date);
  return createRateLookup([...openingRates, ...laterRates]);
}

/** Each currency's `rates` must be in date order. */
function createRateLookup(rates: ExchangeRate[]): RateLookup {
  const ratesByCurrency = groupBy(rates, (rate) => rate.currency);
  return (currency, date) => {
    if (currency === REFERENCE_CURRENCY) return { currency, date, per_usd: '1' };
    const history = ratesByCurrency[currency] ?? [];
    const laterIndex = sortedLastIndexBy<{ date: PlainDate }>(history, { date }, 'date');
    return history[laterIndex - 1] ?? null;
  };
}
