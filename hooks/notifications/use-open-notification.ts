import { useNavigation } from '@react-navigation/native';

import { useRunAction } from '@/hooks/use-run-action';
import { useWorkspace } from '@/hooks/use-workspace';
import { markNotificationsAsRead } from '@/lib/notifications/mark-as-read';

/** Returns a function that opens an appointment and marks its notifications as read. */
export function useOpenNotification(): (appointmentId: string) => void {
  const navigation = useNavigation();
  const { store } = useWorkspace();
  const runAction = useRunAction();
  return (appointmentId) => {
    navigation.navigate('AppointmentDetail', { appointmentId });
    void runAction(() => markNotificationsAsRead(store, appointmentId));
  };
}
