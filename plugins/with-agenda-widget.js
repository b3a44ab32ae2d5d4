const { withPlugins } = require('expo/config-plugins');

const { name: label, description } = require('../locales/en/widget.json');

/** Equals the name in adapters/home-widget.ts. */
const WIDGET_NAME = 'Agenda';
/** The shortest period that Android allows. */
const UPDATE_PERIOD_MS = 30 * 60 * 1000;

const ANDROID_WIDGET = {
  name: WIDGET_NAME,
  label,
  description,
  minWidth: '180dp',
  minHeight: '110dp',
  targetCellWidth: 4,
  targetCellHeight: 3,
  resizeMode: 'horizontal|vertical',
  updatePeriodMillis: UPDATE_PERIOD_MS,
};

const IOS_WIDGET = {
  name: WIDGET_NAME,
  displayName: label,
  description,
  ios: { supportedFamilies: ['systemMedium', 'systemLarge'] },
};

/** @type {import('expo/config-plugins').ConfigPlugin<{ previewImage: string }>} */
module.exports = function withAgendaWidget(config, { previewImage }) {
  return withPlugins(config, [
    ['react-native-android-widget', { widgets: [{ ...ANDROID_WIDGET, previewImage }] }],
    ['expo-widgets', { widgets: [IOS_WIDGET] }],
  ]);
};
