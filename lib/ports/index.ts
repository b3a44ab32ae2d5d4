import type { AppLifecycle, BackgroundTask, Network } from './background';
import type { DeviceLocale } from './device-locale';
import type { FileSharing } from './file-sharing';
import type { ImagePicker } from './image-picker';
import type { KeyValueStorage } from './key-value-storage';
import type { PersonalCalendars } from './personal-calendars';
import type { DatabaseFiles } from './sqlite';
import type { SystemActions } from './system-actions';

/** The device capabilities that an entry point passes to the app. */
export interface Ports {
  apiUrl: string;
  appLifecycle: AppLifecycle;
  backgroundTask: BackgroundTask;
  databaseFiles: DatabaseFiles;
  fileSharing: FileSharing;
  generateId: () => string;
  getDeviceLocale: () => DeviceLocale;
  imagePicker: ImagePicker;
  network: Network;
  personalCalendars: PersonalCalendars;
  reportError: (error: unknown) => void;
  secureStorage: KeyValueStorage;
  settingsStorage: KeyValueStorage;
  systemActions: SystemActions;
}
