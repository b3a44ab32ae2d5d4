import { noop } from 'es-toolkit';

import type { Ports } from '@/lib/ports';

import { FakeAuthBrowser } from './fake-auth-browser';
import { FakeAppLifecycle, FakeBackgroundTask, FakeNetwork } from './fake-background';
import { EXAMPLE_LEGAL_URLS, FakeBilling } from './fake-billing';
import { FakeDeviceAuthentication } from './fake-device-authentication';
import { FakeFileSharing } from './fake-file-sharing';
import { FakeHomeWidget } from './fake-home-widget';
import { FakeImageFiles } from './fake-image-files';
import { FakeImagePicker } from './fake-image-picker';
import { FakePdfPrinter } from './fake-pdf-printer';
import { FakePersonalCalendars } from './fake-personal-calendars';
import { FakePhoneCalls } from './fake-phone-calls';
import { FakePhoneContacts } from './fake-phone-contacts';
import { FakePushGateway } from './fake-push-gateway';
import { FakeSmsComposer } from './fake-sms-composer';
import { FakeSpreadsheetPicker } from './fake-spreadsheet-picker';
import { FakeSystemActions } from './fake-system-actions';
import { MemoryStorage } from './memory-storage';

/** In-memory ports without platform imports, shared by the browser preview and Jest. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- inferred as FakePorts
export function createFakePorts() {
  return {
    appearance: { setThemePreference: noop },
    appLifecycle: new FakeAppLifecycle(),
    authBrowser: new FakeAuthBrowser(),
    backgroundTask: new FakeBackgroundTask(),
    billing: new FakeBilling(),
    deviceAuthentication: new FakeDeviceAuthentication(),
    deviceName: 'Pixel 9',
    fileSharing: new FakeFileSharing(),
    generateId: (): string => crypto.randomUUID(),
    getDeviceLocale: () => ({
      locale: 'en-US',
      region: 'US',
      currency: 'USD',
      timeZone: 'America/New_York',
      uses24HourClock: false,
      firstWeekday: 0,
    }),
    googlePeopleUrl: 'https://people.google.example',
    homeWidget: new FakeHomeWidget(),
    imageFiles: new FakeImageFiles(),
    imagePicker: new FakeImagePicker(),
    legalUrls: EXAMPLE_LEGAL_URLS,
    network: new FakeNetwork(),
    pdfPrinter: new FakePdfPrinter(),
    personalCalendars: new FakePersonalCalendars(),
    phoneCalls: new FakePhoneCalls(),
    phoneContacts: new FakePhoneContacts(),
    pushGateway: new FakePushGateway(),
    reportError: console.error,
    secureStorage: new MemoryStorage(),
    settingsStorage: new MemoryStorage(),
    smsComposer: new FakeSmsComposer(),
    spreadsheetPicker: new FakeSpreadsheetPicker(),
    systemActions: new FakeSystemActions(),
  } satisfies Omit<Ports, 'apiUrl' | 'databaseFiles' | 'googleDriveUrl'>;
}

export type FakePorts = ReturnType<typeof createFakePorts>;

declare global {
  interface Window {
    fakePorts: FakePorts;
    configureFakePorts?: (ports: FakePorts) => void;
  }
}
