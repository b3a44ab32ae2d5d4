import { useSchedules } from '@/hooks/schedules/use-schedules';
import { useDeviceSetting } from '@/hooks/use-device-setting';
import type { WorkSchedule } from '@/lib/db/schema/schedules';
import type { DeviceSetting } from '@/lib/settings/device-settings';

const SCHEDULE_FILTER_SETTING: DeviceSetting<string | null> = {
  key: 'calendarScheduleId',
  defaultValue: null,
};

interface ScheduleFilter {
  activeSchedules: WorkSchedule[];
  /** Undefined for all schedules, also after the chosen one is archived or deleted. */
  selectedSchedule: WorkSchedule | undefined;
  selectSchedule: (scheduleId: string | null) => void;
}

export function useScheduleFilter(): ScheduleFilter {
  const [scheduleId, selectSchedule] = useDeviceSetting(SCHEDULE_FILTER_SETTING);
  const activeSchedules = useSchedules().data?.filter((schedule) => !schedule.archived) ?? [];
  const selectedSchedule = activeSchedules.find(({ id }) => id === scheduleId);
  return { activeSchedules, selectedSchedule, selectSchedule };
}
