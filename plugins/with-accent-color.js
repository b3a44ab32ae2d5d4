const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
} = require('expo/config-plugins');

const COLOR_NAME = 'colorAccent';
/** The `primary` colors in constants/theme.ts. */
const LIGHT_COLOR = '#417351';
const DARK_COLOR = '#6AAF80';

function createColorMod(value) {
  return (config) => {
    const color = { name: COLOR_NAME, value };
    config.modResults = AndroidConfig.Colors.assignColorValue(config.modResults, color);
    return config;
  };
}

function addThemeItem(config) {
  config.modResults = AndroidConfig.Styles.assignStylesValue(config.modResults, {
    add: true,
    parent: AndroidConfig.Styles.getAppThemeGroup(),
    name: COLOR_NAME,
    value: `@color/${COLOR_NAME}`,
  });
  return config;
}

/**
 * Colors Android's date and time dialogs and its text selection, which are teal by default.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withAccentColor(config) {
  return withPlugins(config, [
    [withAndroidColors, createColorMod(LIGHT_COLOR)],
    [withAndroidColorsNight, createColorMod(DARK_COLOR)],
    [withAndroidStyles, addThemeItem],
  ]);
};
