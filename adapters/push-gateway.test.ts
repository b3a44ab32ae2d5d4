import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import axios from 'axios';
import { Platform } from 'react-native';

import { createPushGateway } from './push-gateway';

jest.mock('@notifee/react-native', () => ({
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  __esModule: true,
  default: {
    createChannel: jest.fn(async ({ id }) => id),
    displayNotification: jest.fn(
      jest.requireActual('@notifee/react-native/dist/validators/validateNotification').default,
    ),
    getInitialNotification: jest.fn(async () => null),
    getNotificationSettings: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
    requestPermission: jest.fn(),
  },
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const PRESS = { userId: 'user-1', appointmentId: 'appointment-1' };
const mockedNotifee = jest.mocked(notifee);

beforeEach(() => {
  Platform.OS = 'android';
});

test('register posts the token and returns the time of registration', async () => {
  const api = axios.create();
  const registered_at = '2027-02-01T08:00:00.000Z';
  const post = jest.spyOn(api, 'post').mockResolvedValue({ data: { registered_at } });

  await expect(createPushGateway().register('token-1', api)).resolves.toBe(registered_at);
  expect(post).toHaveBeenCalledWith('/push/register', { token: 'token-1' });
});

test('markup in the body stays text on Android', async () => {
  await createPushGateway().send(PRESS.userId, 'Title', '<b>Ana</b>', PRESS.appointmentId);

  expect(notifee.displayNotification).toHaveBeenLastCalledWith(
    expect.objectContaining({ body: '&lt;b&gt;Ana&lt;/b&gt;', data: PRESS }),
  );
});

test('a press made before any subscription is delivered once', async () => {
  const gateway = createPushGateway();
  const handleEvent = mockedNotifee.onBackgroundEvent.mock.lastCall?.[0];
  await handleEvent?.({ type: EventType.PRESS, detail: { notification: { data: PRESS } } });
  const listener = jest.fn();

  const unsubscribe = gateway.subscribeToPresses(listener);
  unsubscribe();
  gateway.subscribeToPresses(listener);

  expect(listener.mock.calls).toEqual([[PRESS]]);
});

test('the press that launched the Android app is delivered', async () => {
  mockedNotifee.getInitialNotification.mockResolvedValueOnce({
    notification: { data: PRESS },
    pressAction: { id: 'default' },
  });

  const press = await new Promise((resolve) => createPushGateway().subscribeToPresses(resolve));

  expect(press).toEqual(PRESS);
});

test('a denied permission is undetermined until it has been requested', async () => {
  const settings = { authorizationStatus: AuthorizationStatus.DENIED };
  mockedNotifee.getNotificationSettings.mockResolvedValue(settings as never);
  const { permission } = createPushGateway();

  expect(await permission.getStatus()).toBe('undetermined');
  expect(await permission.request()).toBe('denied');
});
