const assert = require('node:assert/strict');
const path = require('node:path');

const { version } = require('./package.json');

const BRAND_COLOR = '#2B5138';
const APPLICATION_ID = 'app.tallyday';
const UNUSED_LIBRARY_PERMISSIONS = [
  'android.permission.ACCESS_NOTIFICATION_POLICY',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.BROADCAST_CLOSE_SYSTEM_DIALOGS',
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SCHEDULE_EXACT_ALARM',
];
const NOTIFEE_REPOSITORY = 'node_modules/@notifee/react-native/android/libs';

/**
 * @param {import('expo/config').ConfigContext} context
 * @returns {import('expo/config').ExpoConfig}
 */
module.exports = function createAppConfig({ projectRoot }) {
  // Expo resolves paths from projectRoot, which is dev/ for a development build.
  const resolvePath = (file) => `./${path.relative(projectRoot, path.join(__dirname, file))}`;
  const hasCallFeatures = process.env.CALL_FEATURES !== 'off';
  const buildNumber = process.env.BUILD_NUMBER ?? '1';
  assert.match(buildNumber, /^[1-9]\d*$/, 'BUILD_NUMBER must be a positive integer');

  return {
    name: 'Tallyday',
    slug: 'tallyday',
    scheme: 'tallyday',
    version,
    platforms: ['android', 'ios'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: resolvePath('assets/icon.png'),
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APPLICATION_ID,
      versionCode: Number(buildNumber),
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: resolvePath('assets/adaptive-icon.png'),
        backgroundColor: BRAND_COLOR,
      },
      blockedPermissions: [
        ...UNUSED_LIBRARY_PERMISSIONS,
        // Expo's template requests this permission for every app.
        ...(hasCallFeatures ? [] : ['android.permission.SYSTEM_ALERT_WINDOW']),
      ],
    },
    plugins: [
      'expo-background-task',
      [
        'expo-build-properties',
        {
          // Gradle resolves the repository's path from android/app.
          android: { extraMavenRepos: [path.join('../..', resolvePath(NOTIFEE_REPOSITORY))] },
          // An app built with Xcode 27 stops at launch without the scene life cycle.
          ios: { enableSceneSupport: true },
        },
      ],
      [
        'expo-calendar',
        {
          calendarPermission:
            'Tallyday shows your personal events beside your appointments. With online booking on, it sends their times, but not their titles, to its server so that clients cannot book them.',
          remindersPermission: false,
        },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission:
            'Tallyday uses the camera to add photos to clients, appointments, goods and transactions.',
          photosPermission: 'Tallyday adds the photos that you choose to your records.',
          microphonePermission: false,
        },
      ],
      [
        'expo-local-authentication',
        { faceIDPermission: 'Tallyday uses Face ID to unlock your records.' },
      ],
      [
        'expo-contacts',
        {
          contactsPermission:
            'Tallyday saves the contacts you choose to your account as clients, keeps them up to date, and can add new clients to your contacts.',
        },
      ],
      // A right-to-left system language would mirror the English screens and invert their drags.
      ['expo-localization', { supportsRTL: false }],
      'expo-sqlite',
      ['expo-secure-store', { configureAndroidBackup: false }],
      [
        'expo-splash-screen',
        { image: resolvePath('assets/splash.png'), imageWidth: 200, backgroundColor: BRAND_COLOR },
      ],
      '@react-native-community/datetimepicker',
      resolvePath('plugins/with-accent-color.js'),
      resolvePath('plugins/with-notification-icon.js'),
      [
        resolvePath('plugins/with-agenda-widget.js'),
        { previewImage: resolvePath('assets/widget-preview.png') },
      ],
      ...(hasCallFeatures ? [resolvePath('plugins/with-phone-calls.js')] : []),
      // The plugin uploads source maps, and fails a release build that has no credentials.
      ...(process.env.SENTRY_AUTH_TOKEN ? ['@sentry/react-native/expo'] : []),
    ],
    experiments: { reactCompiler: true },
    extra: {
      apiUrl: process.env.API_URL,
      legalUrls: { terms: process.env.TERMS_URL, privacy: process.env.PRIVACY_URL },
      hasCallFeatures,
      sentryDsn: process.env.SENTRY_DSN,
    },
  };
};
