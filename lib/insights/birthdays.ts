import { isLeapYear } from 'date-fns/isLeapYear';
import { parseISO } from 'date-fns/parseISO';
import { and, eq, inArray, sql } from 'drizzle-orm';

import type { Db } from '@/lib/db/database';
import { type Client, clients } from '@/lib/db/schema/clients';
import { listDates, type PlainDate } from '@/lib/time/plain-date';

export interface BirthdayClient extends Pick<Client, 'id' | 'name'> {
  /** The birthday's date in the requested week. */
  date: PlainDate;
}

/** Returns the `MM-DD` birthdays of `date`. February 28 includes the 29th in a common year. */
function listMonthDays(date: PlainDate): string[] {
  const monthDay = date.slice(-5);
  return monthDay === '02-28' && !isLeapYear(parseISO(date)) ? [monthDay, '02-29'] : [monthDay];
}

export async function listWeekBirthdays(db: Db, weekStart: PlainDate): Promise<BirthdayClient[]> {
  const dates = listDates(weekStart, 7);
  const monthDay = sql<string>`substr(${clients.birthday}, -5)`;
  const rows = await db
    .select({ id: clients.id, name: clients.name, monthDay })
    .from(clients)
    .where(and(eq(clients.archived, false), inArray(monthDay, dates.flatMap(listMonthDays))))
    // The unary plus keeps SQLite from scanning the name index to avoid a sort.
    .orderBy(sql`+${clients.normalized_name}`);
  return dates.flatMap((date) =>
    rows
      .filter((row) => listMonthDays(date).includes(row.monthDay))
      .map(({ id, name }) => ({ id, name, date })),
  );
}
