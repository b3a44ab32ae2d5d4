const { cp } = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

const SOURCE_PATH = path.join(__dirname, '../assets/notification-icon.xml');
const DRAWABLE_PATH = 'app/src/main/res/drawable/notification_icon.xml';

/**
 * Adds the status bar icon. Android draws only an icon's alpha channel, so the launcher icon would
 * show as a blank shape.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withNotificationIcon(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      await cp(SOURCE_PATH, path.join(modConfig.modRequest.platformProjectRoot, DRAWABLE_PATH));
      return modConfig;
    },
  ]);
};
