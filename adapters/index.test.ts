import notifee from '@notifee/react-native';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { registerWidgetTaskHandler } from 'react-native-android-widget';

jest.mock('@notifee/react-native', () => ({
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
}));
jest.mock('expo-constants', () => ({
  expoConfig: { extra: { apiUrl: 'https://api.tallyday.example' } },
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('react-native-android-widget', () => ({ registerWidgetTaskHandler: jest.fn() }));
// A background launch calls none of these.
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@sentry/react-native', () => ({}));
jest.mock('expo-calendar', () => ({}));
jest.mock('expo-contacts', () => ({ ContactField: {} }));
jest.mock('expo-sqlite', () => ({}));
jest.mock('expo-widgets', () => ({}));
jest.mock('@/app/root', () => ({}));
jest.mock('@/modules/billing');
jest.mock('@/widgets/ios-agenda', () => ({}));

describe.each(['@/index', '@/dev/phone-entry'])('a background launch of %s on Android', (entry) => {
  beforeAll(() => {
    jest.clearAllMocks();
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.requireActual(entry);
  });

  test.each([
    ['the background sync task', defineTask],
    ['the widget update handler', registerWidgetTaskHandler],
    ['the notification handler', notifee.onBackgroundEvent],
  ])('registers %s', (_name, register) => {
    expect(register).toHaveBeenCalledTimes(1);
  });
});
