import type { UseQueryResult } from '@tanstack/react-query';

import { useLocalQuery } from '@/hooks/use-local-query';
import { type WorkSchedule, workSchedules } from '@/lib/db/schema/schedules';
import { listSchedules } from '@/lib/schedules/queries';

export function useSchedules(): UseQueryResult<WorkSchedule[]> {
  return useLocalQuery({ key: ['schedules'], tables: [workSchedules], read: listSchedules });
}
