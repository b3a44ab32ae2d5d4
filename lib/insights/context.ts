import type { Db } from '@/lib/db/database';
import type { Period } from '@/lib/finance/period';
import { getProfile } from '@/lib/profile/profile';
import { type Converter, loadConverter } from '@/lib/rates/converter';
import type { Interval } from '@/lib/time/instant';
import { getDateInterval } from '@/lib/time/zoned-time';

/** The inputs that every figure of one period shares. */
export interface PeriodContext {
  db: Db;
  period: Period;
  /** `period` in the business's time zone. */
  interval: Interval;
  timeZone: string;
  baseCurrency: string;
  convert: Converter;
}

export async function loadPeriodContext(db: Db, period: Period): Promise<PeriodContext> {
  const { time_zone, base_currency } = await getProfile(db);
  return {
    db,
    period,
    interval: getDateInterval(period.startDate, period.endDate, time_zone),
    timeZone: time_zone,
    baseCurrency: base_currency,
    convert: await loadConverter(db, base_currency, period),
  };
}
