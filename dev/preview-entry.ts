import '@expo/metro-runtime';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { appLifecycle } from '@/adapters/app-lifecycle';
import { databaseFiles } from '@/adapters/sqlite';
import { navigationRef } from '@/app/navigation/navigation-ref';
import { registerApp } from '@/app/register-app';

import { buildDevApiUrl } from './api-url';
import { createFakePorts } from './fakes';
import { browserNetwork, getBrowserLocale } from './preview/browser-ports';
import { DatabaseFaults } from './preview/database-faults';
import { emulateFontScaling } from './preview/font-scaling';
import { emulateGrowingTextInputs } from './preview/growing-text-inputs';
import { PreviewDateTimePicker } from './preview/preview-date-time-picker';

declare global {
  interface Window {
    databaseFaults: DatabaseFaults;
    navigationRef: typeof navigationRef;
    emulatesFontScaling?: boolean;
  }
}

// The test server serves the exported preview and the API from one origin.
const apiUrl = __DEV__ ? buildDevApiUrl(location.hostname) : location.origin;
const fakePorts = createFakePorts();
fakePorts.imageFiles.base64ByPath = localStorage;

// End-to-end tests configure and inspect the app through these globals.
window.fakePorts = fakePorts;
window.configureFakePorts?.(fakePorts);
window.databaseFaults = new DatabaseFaults();
window.navigationRef = navigationRef;
if (window.emulatesFontScaling) emulateFontScaling();
emulateGrowingTextInputs();

registerApp({
  ...fakePorts,
  apiUrl,
  appLifecycle,
  databaseFiles: window.databaseFaults.wrapFiles(databaseFiles),
  DateTimePicker: PreviewDateTimePicker,
  deepLinks: { enabled: false, prefixes: [] },
  getDeviceLocale: getBrowserLocale,
  googleDriveUrl: `${apiUrl}/dev/google`,
  googlePeopleUrl: `${apiUrl}/dev/google/people`,
  network: browserNetwork,
  secureStorage: AsyncStorage,
  settingsStorage: AsyncStorage,
});
