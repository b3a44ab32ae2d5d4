import type { UseQueryResult } from '@tanstack/react-query';

import { useLocalQuery } from '@/hooks/use-local-query';
import { type WorkSchedule, workSchedules } from '@/lib/db/schema/schedules';
import { listSchedules } from '@/lib/schedules/queries';

export function useSchedules(): UseQueryResult<WorkSchedule[]> {
  return useLocalQuery({ key: ['schedules'], tables: [workSchedules], read: listSchedules });
}

/** Returns the active schedules as picker options, and `selectedId` even when it is archived. */
export function useScheduleOptions(selectedId?: string | null): { value: string; label: string }[] {
  const { data: schedules = [] } = useSchedules();
  return schedules
    .filter(({ id, archived }) => !archived || id === selectedId)
    .map(({ id, name }) => ({ value: id, label: name }));
}
