import type { UseQueryResult } from '@tanstack/react-query';

import { useDeviceSetting } from '@/hooks/use-device-setting';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useRefetchOnForeground } from '@/hooks/use-refetch-on-foreground';
import { useWorkspace } from '@/hooks/use-workspace';
import { APPOINTMENT_SUMMARY_TABLES } from '@/lib/appointments/queries';
import { profiles } from '@/lib/db/schema/profiles';
import { scheduleOverrides, workSchedules } from '@/lib/db/schema/schedules';
import { PERSONAL_CALENDARS_SETTING } from '@/lib/personal-calendars/personal-events';
import type { Workspace } from '@/lib/workspace/types';

/**
 * A query over appointments, working hours and personal events. Personal events change in other
 * apps, so it also runs again whenever this app returns to the foreground.
 */
export function useCalendarQuery<Data>(
  key: unknown[],
  read: (workspace: Workspace) => Promise<Data>,
  { enabled = true } = {},
): UseQueryResult<Data> {
  const workspace = useWorkspace();
  const [selection] = useDeviceSetting(PERSONAL_CALENDARS_SETTING);
  const query = useLocalQuery({
    key: ['calendar', ...key, selection],
    tables: [...APPOINTMENT_SUMMARY_TABLES, workSchedules, scheduleOverrides, profiles],
    read: () => read(workspace),
    enabled,
    keepsPreviousData: true,
  });
  useRefetchOnForeground(query.refetch);
  return query;
}
