import { EDITOR_OPTIONS } from '@/app/navigation/route-options';

import { OverrideEditorScreen } from './override-editor-screen';
import { PersonalCalendarsScreen } from './personal-calendars-screen';
import { ScheduleEditorScreen } from './schedule-editor-screen';
import { SchedulesScreen } from './schedules-screen';

export const scheduleRoutes = {
  OverrideEditor: { screen: OverrideEditorScreen, options: EDITOR_OPTIONS },
  PersonalCalendars: { screen: PersonalCalendarsScreen },
  ScheduleEditor: { screen: ScheduleEditorScreen, options: EDITOR_OPTIONS },
  Schedules: { screen: SchedulesScreen },
};
