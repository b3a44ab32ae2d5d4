import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { modelName } from 'expo-device';

import type { Dependencies } from '@/hooks/use-dependencies';

import { appLifecycle } from './app-lifecycle';
import { appearance } from './appearance';
import { authBrowser } from './auth-browser';
import { backgroundTask } from './background-task';
import { createBilling } from './billing';
import { startCrashReporter } from './crash-reporter';
import { DateTimePicker } from './date-time-picker';
import { deepLinks } from './deep-links';
import { deviceAuthentication } from './device-authentication';
import { getDeviceLocale } from './device-locale';
import { fileSharing } from './file-sharing';
import { createHomeWidget } from './home-widget';
import { imageFiles } from './image-files';
import { imagePicker } from './image-picker';
import { network } from './network';
import { pdfPrinter } from './pdf-printer';
import { personalCalendars } from './personal-calendars';
import { phoneCalls } from './phone-calls';
import { phoneContacts } from './phone-contacts';
import { createPushGateway } from './push-gateway';
import { secureStorage } from './secure-storage';
import { smsComposer } from './sms-composer';
import { spreadsheetPicker } from './spreadsheet-picker';
import { databaseFiles } from './sqlite';
import { systemActions } from './system-actions';

/** Must be called while the entry module loads, because it registers the background handlers. */
export function createDeviceDependencies(apiUrl: string): Dependencies {
  // First, so that a failure to load a native module is reported.
  const reportError = startCrashReporter(Constants.expoConfig?.extra?.sentryDsn);
  return {
    apiUrl,
    appearance,
    appLifecycle,
    authBrowser,
    backgroundTask,
    billing: createBilling(),
    databaseFiles,
    DateTimePicker,
    deepLinks,
    deviceAuthentication,
    deviceName: modelName,
    fileSharing,
    generateId: randomUUID,
    getDeviceLocale,
    googleDriveUrl: 'https://www.googleapis.com',
    googlePeopleUrl: 'https://people.googleapis.com',
    homeWidget: createHomeWidget(),
    imageFiles,
    imagePicker,
    legalUrls: Constants.expoConfig?.extra?.legalUrls ?? {},
    network,
    pdfPrinter,
    personalCalendars,
    phoneCalls,
    phoneContacts,
    pushGateway: createPushGateway(),
    reportError,
    secureStorage,
    settingsStorage: AsyncStorage,
    smsComposer,
    spreadsheetPicker,
    systemActions,
  };
}
