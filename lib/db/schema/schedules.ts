import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ApiSchemas } from '@/lib/api/types';
import { archivableColumns, syncedColumns } from '@/lib/db/synced-columns';

export type WorkingInterval = ApiSchemas['PullResponse.WorkingInterval'];
export type WeeklyInterval = ApiSchemas['PullResponse.WeeklyInterval'];

export const workSchedules = sqliteTable('work_schedules', {
  ...archivableColumns,
  name: text().notNull(),
  weekly_hours: text({ mode: 'json' }).$type<WeeklyInterval[]>().notNull(),
  slot_step_min: integer().notNull(),
});

export const scheduleOverrides = sqliteTable(
  'schedule_overrides',
  {
    ...syncedColumns,
    schedule_id: text().notNull(),
    start_date: text().notNull(),
    /** Inclusive. */
    end_date: text().notNull(),
    /** Empty for time off. */
    working_intervals: text({ mode: 'json' }).$type<WorkingInterval[]>().notNull(),
  },
  (table) => [index('schedule_overrides_end_date').on(table.end_date)],
);

export type WorkSchedule = typeof workSchedules.$inferSelect;
export type ScheduleOverride = typeof scheduleOverrides.$inferSelect;
