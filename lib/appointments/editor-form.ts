import { z } from 'zod';

import type { FormatSettings } from '@/lib/format/formatter';
import {
  createRecurrenceSchema,
  type RecurrenceFormValues,
} from '@/lib/recurrence/recurrence-form';
import type { SeriesPlan } from '@/lib/recurrence/rule';
import { toWallClock } from '@/lib/time/zoned-time';

import { type AppointmentFormValues, createAppointmentSchema } from './appointment-form';
import type { AppointmentInput } from './save-appointment';

export type EditorValues = AppointmentFormValues & { recurrence: RecurrenceFormValues };

export type EditorOutput = AppointmentInput & { recurrence: SeriesPlan | null };

export function createEditorSchema(
  values: EditorValues,
  { locale, timeZone, firstWeekday }: FormatSettings,
): z.ZodType<EditorOutput, EditorValues> {
  const startDate = toWallClock(values.start_at, timeZone).date;
  return z.intersection(
    createAppointmentSchema(values.currency, locale),
    z.object({ recurrence: createRecurrenceSchema({ startDate, firstWeekday }) }),
  );
}
