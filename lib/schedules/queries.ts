import { and, eq, gte, lte } from 'drizzle-orm';

import type { Db } from '@/lib/db/database';
import { hasRow } from '@/lib/db/has-row';
import { appointments } from '@/lib/db/schema/appointments';
import {
  type ScheduleOverride,
  scheduleOverrides,
  type WorkSchedule,
  workSchedules,
} from '@/lib/db/schema/schedules';
import type { PlainDate } from '@/lib/time/plain-date';

/** Includes archived schedules, oldest first. */
export function listSchedules(db: Db): Promise<WorkSchedule[]> {
  return db.select().from(workSchedules).orderBy(workSchedules.created_at, workSchedules.id);
}

/** Lists every schedule's overrides that cover a date from `startDate` to `endDate`, inclusive. */
export function listOverrides(
  db: Db,
  startDate: PlainDate,
  endDate?: PlainDate,
): Promise<ScheduleOverride[]> {
  const { start_date, end_date } = scheduleOverrides;
  return db
    .select()
    .from(scheduleOverrides)
    .where(and(gte(end_date, startDate), endDate ? lte(start_date, endDate) : undefined));
}

export function hasScheduleHistory(db: Db, scheduleId: string): Promise<boolean> {
  return hasRow(db, appointments, eq(appointments.schedule_id, scheduleId));
}
