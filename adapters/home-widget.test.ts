import AsyncStorage from '@react-native-async-storage/async-storage';
import { createWidget } from 'expo-widgets';
import { Platform } from 'react-native';
import { registerWidgetTaskHandler } from 'react-native-android-widget';

import { createHomeWidget } from './home-widget';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-widgets', () => ({ createWidget: jest.fn() }));
jest.mock('react-native-android-widget', () => ({
  registerWidgetTaskHandler: jest.fn(),
  requestWidgetUpdate: jest.fn(),
}));
jest.mock('@/widgets/android-agenda', () => ({ renderAndroidAgenda: (rows) => rows }));
jest.mock('@/widgets/ios-agenda', () => ({ buildIosAgendaProps: (rows) => rows }));

const SIGNED_OUT_ROWS = expect.arrayContaining([
  { kind: 'note', title: 'Sign in to see your appointments.' },
]);

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    return AsyncStorage.clear();
  });

  async function runPeriodicUpdate() {
    const renderWidget = jest.fn();
    await registerWidgetTaskHandler.mock.lastCall[0]({ renderWidget });
    return renderWidget.mock.lastCall[0];
  }

  test('a periodic update in a new process renders the entry that is current', async () => {
    await createHomeWidget().setTimeline([
      { startsAtMs: 0, rows: ['past'] },
      { startsAtMs: 1, rows: ['current'] },
      { startsAtMs: Number.MAX_SAFE_INTEGER, rows: ['future'] },
    ]);
    createHomeWidget();

    expect(await runPeriodicUpdate()).toEqual(['current']);
  });

  test('the widget asks to sign in before any timeline exists', async () => {
    createHomeWidget();

    expect(await runPeriodicUpdate()).toEqual(SIGNED_OUT_ROWS);
  });
});

describe('on iOS', () => {
  async function launchApp(storedEntries) {
    jest.replaceProperty(Platform, 'OS', 'ios');
    const widget = { getTimeline: async () => storedEntries, updateSnapshot: jest.fn() };
    createWidget.mockReturnValue(widget);
    createHomeWidget();
    await new Promise(setImmediate);
    return widget;
  }

  test('the widget asks to sign in before any timeline exists', async () => {
    expect((await launchApp([])).updateSnapshot).toHaveBeenCalledWith(SIGNED_OUT_ROWS);
  });

  test('a launch keeps the stored timeline', async () => {
    expect((await launchApp([{ props: {} }])).updateSnapshot).not.toHaveBeenCalled();
  });
});
