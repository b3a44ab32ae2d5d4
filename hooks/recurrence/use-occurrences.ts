import type { UseQueryResult } from '@tanstack/react-query';

import { useCalendarQuery } from '@/hooks/calendar/use-calendar-query';
import { useFormatter } from '@/hooks/use-formatter';
import type { Slot } from '@/lib/appointments/conflicts';
import { checkSlots, type SlotCheck } from '@/lib/appointments/slot-warnings';
import { copyToDates } from '@/lib/recurrence/create-series';
import type { PlainDate } from '@/lib/time/plain-date';

/**
 * Checks `slot` on each of `dates`. `isFrozen` keeps the last result, because a series that is
 * being saved would overlap its own rows.
 */
export function useOccurrences(
  slot: Slot,
  dates: PlainDate[],
  { isFrozen }: { isFrozen: boolean },
): UseQueryResult<SlotCheck[]> {
  const { timeZone } = useFormatter();
  return useCalendarQuery(
    ['occurrences', slot, dates],
    (workspace) => checkSlots(workspace, copyToDates(slot, dates, timeZone)),
    { enabled: !isFrozen },
  );
}
