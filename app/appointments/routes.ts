import { EDITOR_OPTIONS } from '@/app/navigation/route-options';

import { AppointmentDetailScreen } from './appointment-detail-screen';
import { AppointmentEditorScreen } from './appointment-editor-screen';
import { AppointmentSearchScreen } from './appointment-search-screen';

export const appointmentRoutes = {
  AppointmentDetail: { screen: AppointmentDetailScreen, linking: 'appointments/:appointmentId' },
  AppointmentEditor: { screen: AppointmentEditorScreen, options: EDITOR_OPTIONS },
  AppointmentSearch: { screen: AppointmentSearchScreen },
};
