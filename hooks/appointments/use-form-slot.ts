import { useFormContext, useWatch } from 'react-hook-form';

import {
  type AppointmentFormValues,
  DEFAULT_DURATION_MIN,
  durationField,
} from '@/lib/appointments/appointment-form';
import type { Slot } from '@/lib/appointments/conflicts';
import { addMinutes } from '@/lib/time/instant';

/** Returns the slot in the editor, with the default duration while the typed one is invalid. */
export function useFormSlot(): Slot {
  const { control } = useFormContext<AppointmentFormValues>();
  const [schedule_id, start_at, duration] = useWatch({
    control,
    name: ['schedule_id', 'start_at', 'duration'],
  });
  const durationMin = durationField.safeParse(duration).data ?? DEFAULT_DURATION_MIN;
  return { schedule_id, start_at, end_at: addMinutes(start_at, durationMin) };
}
