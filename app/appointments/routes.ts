import { EDITOR_OPTIONS } from '@/app/navigation/route-options';

import { AppointmentEditorScreen } from './appointment-editor-screen';

export const appointmentRoutes = {
  AppointmentEditor: { screen: AppointmentEditorScreen, options: EDITOR_OPTIONS },
};
