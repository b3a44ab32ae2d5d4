import { and, eq } from 'drizzle-orm';
import { z } from 'zod';

import { IS_OPEN, matchInterval } from '@/lib/appointments/queries';
import type { Db } from '@/lib/db/database';
import { appointments } from '@/lib/db/schema/appointments';
import { type ScheduleOverride, scheduleOverrides } from '@/lib/db/schema/schedules';
import { dateField } from '@/lib/finance/date-field';
import { t } from '@/lib/i18n';
import type { Writer } from '@/lib/sync/writer';
import type { Interval } from '@/lib/time/instant';
import type { PlainDate } from '@/lib/time/plain-date';

import { dayHoursField } from './day-hours';
import { listSchedules } from './queries';

export const overrideSchema = z
  .object({
    /** Null for every active schedule. */
    schedule_id: z.string().nullable(),
    start_date: dateField,
    end_date: dateField,
    /** Empty for time off. */
    working_intervals: dayHoursField,
  })
  .refine(({ start_date, end_date }) => start_date <= end_date, {
    path: ['end_date'],
    message: t('schedules.overrides.endBeforeStart'),
  });

export type OverrideValues = z.input<typeof overrideSchema>;

export function buildOverrideValues(
  override: ScheduleOverride | null,
  today: PlainDate,
): OverrideValues {
  return {
    schedule_id: override?.schedule_id ?? null,
    start_date: override?.start_date ?? today,
    end_date: override?.end_date ?? today,
    working_intervals: override?.working_intervals ?? [],
  };
}

/** An edit replaces the row, so that it becomes the newest override and takes effect. */
export async function saveOverride(
  writer: Writer,
  values: OverrideValues,
  replacedId?: string,
): Promise<void> {
  const activeSchedules = (await listSchedules(writer.db)).filter(({ archived }) => !archived);
  const scheduleIds = values.schedule_id
    ? [values.schedule_id]
    : activeSchedules.map(({ id }) => id);
  if (replacedId) await writer.deleteRows(scheduleOverrides, [replacedId]);
  await writer.insertRows(
    scheduleOverrides,
    scheduleIds.map((schedule_id) => ({ ...values, schedule_id })),
  );
}

export async function countOpenAppointments(
  db: Db,
  interval: Interval,
  scheduleId: string | null,
): Promise<number> {
  return db.$count(
    appointments,
    and(
      matchInterval(interval),
      IS_OPEN,
      scheduleId ? eq(appointments.schedule_id, scheduleId) : undefined,
    ),
  );
}
