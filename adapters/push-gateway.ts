import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { escape } from 'es-toolkit';
import { Platform } from 'react-native';

import { BRAND_COLORS } from '@/constants/theme';
import type { ApiSchemas } from '@/lib/api/types';
import { t } from '@/lib/i18n';
import type { Permission } from '@/lib/ports/permission';
import type { AlertPress, PushGateway } from '@/lib/ports/push-gateway';

const PERMISSION_REQUESTED_KEY = 'notifications.permissionRequested';
/** The drawable that plugins/with-notification-icon.js adds. */
const SMALL_ICON_NAME = 'notification_icon';

const permission: Permission = {
  async getStatus() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) return 'granted';
    // Android reports DENIED before the first request too.
    return (await AsyncStorage.getItem(PERMISSION_REQUESTED_KEY)) ? 'denied' : 'undetermined';
  },
  async request() {
    await notifee.requestPermission();
    await AsyncStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
    return permission.getStatus();
  },
};

const register: PushGateway['register'] = async (token, api) => {
  type Registration = ApiSchemas['PushRegistrationResponse'];
  return (await api.post<Registration>('/push/register', { token })).data.registered_at;
};

const send: PushGateway['send'] = async (userId, title, body, appointmentId) => {
  const channelId = await notifee.createChannel({
    id: 'appointments',
    name: t('notifications.channelName'),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.displayNotification({
    title,
    // Android renders the body as HTML, and it holds names that clients type.
    body: Platform.OS === 'android' ? escape(body) : body,
    data: appointmentId ? { userId, appointmentId } : { userId },
    android: {
      channelId,
      color: BRAND_COLORS.main,
      pressAction: { id: 'default' },
      showTimestamp: true,
      smallIcon: SMALL_ICON_NAME,
    },
    ios: { sound: 'default' },
  });
};

/** Must be called while the entry module loads: a background press mounts no component. */
export function createPushGateway(): PushGateway {
  let listener: ((press: AlertPress) => void) | null = null;
  let pendingNotification: Notification | undefined;

  function deliverPress(notification: Notification | undefined): void {
    if (!notification?.data) return;
    const { userId, appointmentId } = notification.data;
    pendingNotification = listener ? undefined : notification;
    listener?.({ userId: String(userId), appointmentId: appointmentId?.toString() });
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) deliverPress(detail.notification);
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);

  return {
    permission,
    register,
    send,
    subscribeToPresses(newListener) {
      listener = newListener;
      deliverPress(pendingNotification);
      // iOS reports the press that launched the app as an event.
      if (Platform.OS === 'android') {
        void notifee.getInitialNotification().then((press) => deliverPress(press?.notification));
      }
      return () => {
        listener = null;
      };
    },
    dismissAlerts: () => notifee.cancelDisplayedNotifications(),
  };
}
