import type { AxiosInstance } from 'axios';

import type { Instant } from '@/lib/time/instant';

import type { Unsubscribe } from './background';
import type { Permission } from './permission';

export interface AlertPress {
  userId: string;
  /** Absent for an alert that groups several notifications. */
  appointmentId?: string;
}

export interface PushGateway {
  permission: Permission;
  /** Records this installation on the server, and resolves to the time of registration. */
  register(token: string, api: AxiosInstance): Promise<Instant>;
  /** Shows an alert on this device. */
  send(userId: string, title: string, body: string, appointmentId?: string): Promise<void>;
  /** `listener` also gets a press made before it subscribed, such as one that launched the app. */
  subscribeToPresses(listener: (press: AlertPress) => void): Unsubscribe;
  dismissAlerts(): Promise<void>;
}
