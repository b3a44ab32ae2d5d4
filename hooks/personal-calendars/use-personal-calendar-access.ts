import { useDependencies } from '@/hooks/use-dependencies';
import { useDeviceSetting } from '@/hooks/use-device-setting';
import { usePermission } from '@/hooks/use-permission';
import { useRunAction } from '@/hooks/use-run-action';
import { PERSONAL_CALENDARS_SETTING } from '@/lib/personal-calendars/personal-events';

interface PersonalCalendarAccess {
  /** Whether the owner turned personal events on, and the permission is granted. */
  isEnabled: boolean;
  isDenied: boolean;
  /** Enabling requests the permission, and chooses every calendar when none is chosen. */
  setEnabled: (isEnabled: boolean) => void;
}

export function usePersonalCalendarAccess(): PersonalCalendarAccess {
  const { personalCalendars } = useDependencies();
  const permission = usePermission('calendar', personalCalendars.permission);
  const [selection, setSelection] = useDeviceSetting(PERSONAL_CALENDARS_SETTING);
  const runAction = useRunAction();

  async function enableCalendars(): Promise<void> {
    if (!(await permission.request())) return;
    const allIds = (await personalCalendars.listCalendars()).map((calendar) => calendar.id);
    const calendarIds = selection.calendarIds.length > 0 ? selection.calendarIds : allIds;
    setSelection({ isEnabled: true, calendarIds });
  }

  return {
    isEnabled: selection.isEnabled && permission.status === 'granted',
    isDenied: permission.status === 'denied',
    setEnabled(isEnabled) {
      if (isEnabled) void runAction(enableCalendars);
      else setSelection({ ...selection, isEnabled });
    },
  };
}
