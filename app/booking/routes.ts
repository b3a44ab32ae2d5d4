import { EDITOR_OPTIONS } from '@/app/navigation/route-options';

import { BookingRequestsScreen } from './booking-requests-screen';
import { BookingServicesScreen } from './booking-services-screen';
import { BookingSettingsScreen } from './booking-settings-screen';
import { BookingSlugEditorScreen } from './booking-slug-editor-screen';

export const bookingRoutes = {
  BookingSettings: BookingSettingsScreen,
  BookingRequests: BookingRequestsScreen,
  BookingServices: BookingServicesScreen,
  BookingSlugEditor: { screen: BookingSlugEditorScreen, options: EDITOR_OPTIONS },
};
