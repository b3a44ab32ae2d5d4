import { range } from 'es-toolkit';
import { z } from 'zod';

import type { WorkSchedule } from '@/lib/db/schema/schedules';
import { createIntegerField, nameField } from '@/lib/forms/fields';

import { dayHoursField, DEFAULT_HOURS } from './day-hours';

const NEW_SCHEDULE = {
  name: '',
  slot_step_min: 15,
  weekly_hours: range(1, 6).map((weekday) => ({ weekday, ...DEFAULT_HOURS })),
};

export const scheduleSchema = z
  .object({
    name: nameField,
    slot_step_min: createIntegerField(5, 720),
    hoursByWeekday: z.array(dayHoursField),
  })
  .transform(({ hoursByWeekday, ...values }) => ({
    ...values,
    weekly_hours: hoursByWeekday.flatMap((hours, weekday) =>
      hours.map((interval) => ({ weekday, ...interval })),
    ),
  }));

export type ScheduleFormValues = z.input<typeof scheduleSchema>;

export function buildScheduleFormValues(schedule: WorkSchedule | undefined): ScheduleFormValues {
  const { name, slot_step_min, weekly_hours } = schedule ?? NEW_SCHEDULE;
  return {
    name,
    slot_step_min: String(slot_step_min),
    hoursByWeekday: range(7).map((weekday) =>
      weekly_hours
        .filter((interval) => interval.weekday === weekday)
        .map(({ start, end }) => ({ start, end })),
    ),
  };
}
