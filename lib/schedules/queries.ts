import type { Db } from '@/lib/db/database';
import { type WorkSchedule, workSchedules } from '@/lib/db/schema/schedules';

/** Includes archived schedules, oldest first. */
export function listSchedules(db: Db): Promise<WorkSchedule[]> {
  return db.select().from(workSchedules).orderBy(workSchedules.created_at, workSchedules.id);
}
