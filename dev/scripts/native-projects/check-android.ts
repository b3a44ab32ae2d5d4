/** Checks the Android project that `expo prebuild` generated under the given project root. */
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { difference } from 'es-toolkit';

import { DARK_THEME, LIGHT_THEME, type Theme } from '@/constants/theme';

import { listMergedPermissions, readManifests } from './android-permissions';
import { listAndroidLibraries } from './autolinking';

const REQUIRED_LIBRARIES = ['billing', 'expo-sqlite', 'phone-calls', 'react-native-android-widget'];

/** docs/phone-builds.md gives the use of each permission. */
const BASE_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'READ_CALENDAR',
  'READ_CONTACTS',
  'RECEIVE_BOOT_COMPLETED',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
  'WAKE_LOCK',
  'WRITE_CALENDAR',
  'WRITE_CONTACTS',
  'WRITE_EXTERNAL_STORAGE',
  'com.android.vending.BILLING',
];
const CALL_PERMISSIONS = ['READ_CALL_LOG', 'READ_PHONE_STATE', 'SYSTEM_ALERT_WINDOW'];

const WIDGET_RECEIVER = { '.widget.Agenda': 'android.appwidget.action.APPWIDGET_UPDATE' };
const CALL_RECEIVER = {
  'app.tallyday.phonecalls.PhoneStateReceiver': 'android.intent.action.PHONE_STATE',
};

async function getActionsByReceiver(appDirectory: string): Promise<Record<string, unknown>> {
  const [appManifest] = await readManifests(appDirectory);
  const receivers = appManifest?.manifest.application?.[0]?.receiver ?? [];
  return Object.fromEntries(
    receivers.map((receiver) => [
      receiver.$['android:name'],
      receiver['intent-filter']?.[0]?.action?.[0]?.$['android:name'],
    ]),
  );
}

function checkResources(appDirectory: string): void {
  const readResource = (file: string): string =>
    readFileSync(path.join(appDirectory, 'src/main/res', file), 'utf8');
  const buildAccentPattern = ({ colors }: Theme): RegExp =>
    new RegExp(`"colorAccent">${colors.primary}<`);
  assert.match(readResource('values/styles.xml'), /"colorAccent">@color\/colorAccent</);
  assert.match(readResource('values/colors.xml'), buildAccentPattern(LIGHT_THEME));
  assert.match(readResource('values-night/colors.xml'), buildAccentPattern(DARK_THEME));
  assert.match(readResource('values/strings.xml'), /"ExpoLocalization_supportsRTL".*>false</);
}

async function checkAndroidProject(projectRoot: string): Promise<void> {
  const hasCallFeatures = process.env.CALL_FEATURES !== 'off';
  const appDirectory = path.join(projectRoot, 'android/app');
  const libraries = listAndroidLibraries(projectRoot);
  const libraryNames = libraries.map(({ name }) => name);
  assert.deepEqual(difference(REQUIRED_LIBRARIES, libraryNames), []);
  checkResources(appDirectory);

  assert.deepEqual(await getActionsByReceiver(appDirectory), {
    ...WIDGET_RECEIVER,
    ...(hasCallFeatures && CALL_RECEIVER),
  });

  const libraryDirectories = libraries.map(({ sourceDir }) => sourceDir);
  const permissions = await listMergedPermissions([appDirectory, ...libraryDirectories]);
  assert.deepEqual(
    permissions.map((name) => name.replace('android.permission.', '')).sort(),
    [...BASE_PERMISSIONS, ...(hasCallFeatures ? CALL_PERMISSIONS : [])].sort(),
  );
  console.log(
    `${appDirectory}: the modules, resources, receivers and ${permissions.length} permissions match`,
  );
}

void checkAndroidProject(process.argv[2] ?? '.');
