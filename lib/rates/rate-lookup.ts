import { sql } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import sortedLastIndexBy from 'es-toolkit/compat/sortedLastIndexBy';

import type { Db } from '@/lib/db/database';
import { type ExchangeRate, exchangeRates, typedRates } from '@/lib/db/schema/rates';
import { selectDistinctValues } from '@/lib/db/sql';
import type { Period } from '@/lib/finance/period';
import type { PlainDate } from '@/lib/time/plain-date';

/** Every rate is quoted against this currency. */
export const REFERENCE_CURRENCY = 'USD';

/** Returns the rate on `date`, else the latest earlier one, else null. */
export type RateLookup = (currency: string, date: PlainDate) => ExchangeRate | null;

/** Reads one range of each currency's rates, from the rate in effect on `startDate`. */
async function loadDownloadedRates(db: Db, { startDate, endDate }: Period): Promise<RateLookup> {
  const rows = await db.values<[string, PlainDate, string]>(sql`
    select currency, date, per_usd
    from (${selectDistinctValues(exchangeRates.currency)}) as code cross join ${exchangeRates}
    where currency = code.value and date <= ${endDate} and date >= (
      select coalesce(max(date), ${startDate}) from ${exchangeRates}
      where currency = code.value and date <= ${startDate}
    )
    order by date
  `);
  return createRateLookup(rows.map(([currency, date, per_usd]) => ({ currency, date, per_usd })));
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
