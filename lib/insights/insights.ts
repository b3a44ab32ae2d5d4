import { min } from 'drizzle-orm';
import { compact } from 'es-toolkit';

import type { Db } from '@/lib/db/database';
import { appointments } from '@/lib/db/schema/appointments';
import { clients } from '@/lib/db/schema/clients';
import { profiles } from '@/lib/db/schema/profiles';
import { RATE_TABLES } from '@/lib/db/schema/rates';
import { scheduleOverrides, workSchedules } from '@/lib/db/schema/schedules';
import { services } from '@/lib/db/schema/services';
import { documents } from '@/lib/db/schema/stock';
import type { Period } from '@/lib/finance/period';
import { type Money, sumByCurrency } from '@/lib/money/money';
import { getProfile } from '@/lib/profile/profile';
import { STOCK_TABLES } from '@/lib/stock/products';
import type { PlainDate } from '@/lib/time/plain-date';
import { toWallClock } from '@/lib/time/zoned-time';

import { getComparedPeriods } from './compared-periods';
import { loadPeriodContext } from './context';
import { getRevenue, type Revenue } from './revenue';
import { getServiceProfitReport, type ServiceProfit } from './service-profit';
import { getUpcomingBookings, type UpcomingBookings } from './upcoming-bookings';
import { countVisitors, type VisitorFigure } from './visitors';
import { getWorkload, type Workload } from './workload';

export const INSIGHT_TABLES = [
  ...RATE_TABLES,
  ...STOCK_TABLES,
  clients,
  profiles,
  scheduleOverrides,
  services,
  workSchedules,
];

export interface PeriodFigures extends Workload {
  period: Period;
  revenue: Revenue;
  visitorCounts: Record<VisitorFigure, number>;
  serviceProfits: ServiceProfit[];
  unconvertedAmounts: Money[];
}

export interface Insights {
  currency: string;
  current: PeriodFigures;
  previous: PeriodFigures | null;
  upcoming: UpcomingBookings;
  /** What the figures exclude because a rate is missing, one amount per currency. */
  unconvertedAmounts: Money[];
}

async function findFirstRecordDate(db: Db, timeZone: string): Promise<PlainDate | undefined> {
  const [appointment] = await db.select({ start: min(appointments.start_at) }).from(appointments);
  const [document] = await db.select({ date: min(documents.date) }).from(documents);
  const appointmentDate = appointment?.start && toWallClock(appointment.start, timeZone).date;
  return compact([appointmentDate, document?.date]).sort()[0];
}

async function getPeriodFigures(
  db: Db,
  period: Period,
  firstRecordDate: PlainDate,
): Promise<PeriodFigures> {
  const context = await loadPeriodContext(db, period);
  const revenue = await getRevenue(context);
  const { rows, unconvertedCosts } = await getServiceProfitReport(context);
  return {
    ...(await getWorkload(context, firstRecordDate)),
    period,
    revenue,
    visitorCounts: await countVisitors(db, period),
    serviceProfits: rows,
    unconvertedAmounts: [...revenue.unconvertedAmounts, ...unconvertedCosts],
  };
}

/** Returns null while the business has no appointment and no document. */
export async function getInsights(
  db: Db,
  period: Period,
  today: PlainDate,
): Promise<Insights | null> {
  const profile = await getProfile(db);
  const firstRecordDate = await findFirstRecordDate(db, profile.time_zone);
  if (!firstRecordDate) return null;

  const periods = getComparedPeriods(period, today, firstRecordDate);
  const current = await getPeriodFigures(db, periods.current, firstRecordDate);
  const previous =
    periods.previous && (await getPeriodFigures(db, periods.previous, firstRecordDate));
  const upcoming = await getUpcomingBookings(db, profile, today);
  const unconvertedAmounts = sumByCurrency(
    [current, previous, upcoming].flatMap((figures) => figures?.unconvertedAmounts ?? []),
  );
  return { currency: profile.base_currency, current, previous, upcoming, unconvertedAmounts };
}
