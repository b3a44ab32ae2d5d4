const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const RECEIVER_NAME = 'app.tallyday.phonecalls.PhoneStateReceiver';
const PERMISSIONS = [
  'android.permission.READ_CALL_LOG',
  'android.permission.READ_PHONE_STATE',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

function addReceiver(manifest) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  const receivers = application.receiver ?? [];
  application.receiver = [
    ...receivers.filter((receiver) => receiver.$['android:name'] !== RECEIVER_NAME),
    {
      // PHONE_STATE is a protected broadcast: only the system can send it.
      $: { 'android:name': RECEIVER_NAME, 'android:exported': 'true' },
      'intent-filter': [
        { action: [{ $: { 'android:name': 'android.intent.action.PHONE_STATE' } }] },
      ],
    },
  ];
}

/**
 * Declares the receiver and the permissions of modules/phone-calls.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withPhoneCalls(config) {
  const configWithPermissions = AndroidConfig.Permissions.withPermissions(config, PERMISSIONS);
  return withAndroidManifest(configWithPermissions, (manifestConfig) => {
    addReceiver(manifestConfig.modResults);
    return manifestConfig;
  });
};
