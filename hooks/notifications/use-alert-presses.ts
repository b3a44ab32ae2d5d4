import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useWorkspace } from '@/hooks/use-workspace';
import type { AlertPress } from '@/lib/ports/push-gateway';

import { useOpenNotification } from './use-open-notification';

/** Opens the appointment of a pressed alert, or the inbox for a grouped one. */
export function useAlertPresses(): void {
  const navigation = useNavigation();
  const { ports, store } = useWorkspace();
  const openNotification = useOpenNotification();

  const handlePress = useEffectEvent(({ userId, appointmentId }: AlertPress) => {
    if (userId !== store.userId) return;
    if (appointmentId) openNotification(appointmentId);
    else navigation.navigate('Notifications');
  });

  useEffect(() => ports.pushGateway.subscribeToPresses((press) => handlePress(press)), [ports]);
}
