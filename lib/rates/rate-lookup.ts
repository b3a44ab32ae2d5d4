import { and, gt, lte, max, sql } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import sortedLastIndexBy from 'es-toolkit/compat/sortedLastIndexBy';

import type { Db } from '@/lib/db/database';
import { type ExchangeRate, exchangeRates, typedRates } from '@/lib/db/schema/rates';
import type { Period } from '@/lib/finance/period';
import type { PlainDate } from '@/lib/time/plain-date';

/** Every rate is quoted against this currency. */
export const REFERENCE_CURRENCY = 'USD';

/** Returns the rate on `date`, else the latest earlier one, else null. */
export type RateLookup = (currency: string, date: PlainDate) => ExchangeRate | null;

async function loadDownloadedRates(db: Db, { startDate, endDate }: Period): Promise<RateLookup> {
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

/** Two offline devices can type a rate for the same date. The later edit applies on both. */
async function loadTypedRates(db: Db): Promise<RateLookup> {
  const { id, currency, date, usd_rate, updated_at } = typedRates;
  return createRateLookup(
    await db
      .select({ currency, date, per_usd: usd_rate })
      .from(typedRates)
      .orderBy(date, updated_at, id),
  );
}

/**
 * Reads the stored rates once, for lookups on any date in `period`. A typed rate overrides a
 * downloaded one of the same date.
 */
export async function loadRateLookup(db: Db, period: Period): Promise<RateLookup> {
  const findDownloadedRate = await loadDownloadedRates(db, period);
  const findTypedRate = await loadTypedRates(db);
  return (currency, date) => {
    const downloadedRate = findDownloadedRate(currency, date);
    const typedRate = findTypedRate(currency, date);
    if (!downloadedRate || !typedRate) return downloadedRate ?? typedRate;
    return downloadedRate.date > typedRate.date ? downloadedRate : typedRate;
  };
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
