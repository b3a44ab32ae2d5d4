import { EDITOR_OPTIONS } from '@/app/navigation/route-options';

import { BusinessProfileScreen } from './business-profile-screen';
import { DeleteAccountScreen } from './delete-account-screen';
import { DevicesScreen } from './devices-screen';
import { ProfileScreen } from './profile-screen';

export const settingsRoutes = {
  BusinessProfile: { screen: BusinessProfileScreen, options: EDITOR_OPTIONS },
  DeleteAccount: DeleteAccountScreen,
  Devices: DevicesScreen,
  Profile: ProfileScreen,
};
