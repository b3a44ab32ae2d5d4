import type { PhoneContacts } from './address-book';
import type { Appearance } from './appearance';
import type { AuthBrowser } from './auth-browser';
import type { AppLifecycle, BackgroundTask, Network } from './background';
import type { Billing } from './billing';
import type { DeviceAuthentication } from './device-authentication';
import type { DeviceLocale } from './device-locale';
import type { FileSharing } from './file-sharing';
import type { HomeWidget } from './home-widget';
import type { ImageFiles } from './image-files';
import type { ImagePicker } from './image-picker';
import type { KeyValueStorage } from './key-value-storage';
import type { PdfPrinter } from './pdf-printer';
import type { PersonalCalendars } from './personal-calendars';
import type { PhoneCalls } from './phone-calls';
import type { PushGateway } from './push-gateway';
import type { SmsComposer } from './sms-composer';
import type { SpreadsheetPicker } from './spreadsheet-picker';
import type { DatabaseFiles } from './sqlite';
import type { SystemActions } from './system-actions';

/** The device capabilities that an entry point passes to the app. */
export interface Ports {
  apiUrl: string;
  appearance: Appearance;
  appLifecycle: AppLifecycle;
  authBrowser: AuthBrowser;
  backgroundTask: BackgroundTask;
  billing: Billing;
  databaseFiles: DatabaseFiles;
  deviceAuthentication: DeviceAuthentication;
  /** The model's name, for the list of signed-in devices. */
  deviceName: string | null;
  fileSharing: FileSharing;
  generateId: () => string;
  getDeviceLocale: () => DeviceLocale;
  googleDriveUrl: string;
  googlePeopleUrl: string;
  homeWidget: HomeWidget;
  imageFiles: ImageFiles;
  imagePicker: ImagePicker;
  legalUrls: { terms?: string; privacy?: string };
  network: Network;
  pdfPrinter: PdfPrinter;
  personalCalendars: PersonalCalendars;
  /** Null on iOS, and in a build without the call features. */
  phoneCalls: PhoneCalls | null;
  phoneContacts: PhoneContacts;
  pushGateway: PushGateway;
  reportError: (error: unknown) => void;
  secureStorage: KeyValueStorage;
  settingsStorage: KeyValueStorage;
  smsComposer: SmsComposer;
  spreadsheetPicker: SpreadsheetPicker;
  systemActions: SystemActions;
}
