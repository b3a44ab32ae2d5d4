import { count, sql } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';

import type { Db } from '@/lib/db/database';
import { appointments } from '@/lib/db/schema/appointments';
import type { Profile } from '@/lib/db/schema/profiles';
import type { Money } from '@/lib/money/money';
import { loadConverter } from '@/lib/rates/converter';
import type { PlainDate } from '@/lib/time/plain-date';

import { matchUpcoming } from './appointment-filters';

export interface UpcomingBookings {
  appointmentCount: number;
  valueMinor: number;
  unconvertedAmounts: Money[];
}

/** Totals every booking from `today` on, at the rates of `today`. */
export async function getUpcomingBookings(
  db: Db,
  { base_currency, time_zone }: Profile,
  today: PlainDate,
): Promise<UpcomingBookings> {
  const convert = await loadConverter(db, base_currency, { startDate: today, endDate: today });
  const { currency, price_minor } = appointments;
  const totals = await db
    .select({ currency, amountMinor: sql<number>`sum(${price_minor})`, appointmentCount: count() })
    .from(appointments)
    .where(matchUpcoming(today, time_zone))
    .groupBy(currency);
  const convertTotal = (total: Money): number | null =>
    convert(total.amountMinor, total.currency, today);
  return {
    appointmentCount: sumBy(totals, (total) => total.appointmentCount),
    valueMinor: sumBy(totals, (total) => convertTotal(total) ?? 0),
    unconvertedAmounts: totals.filter((total) => convertTotal(total) === null),
  };
}
