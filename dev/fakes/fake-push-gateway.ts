import type { Unsubscribe } from '@/lib/ports/background';
import type { AlertPress, PushGateway } from '@/lib/ports/push-gateway';
import { getCurrentInstant, type Instant } from '@/lib/time/instant';

import { FakeEventSource } from './event-source';
import { FakePermission } from './fake-permission';

interface SentAlert extends AlertPress {
  title: string;
  body: string;
}

export class FakePushGateway implements PushGateway {
  readonly permission = new FakePermission();
  readonly presses = new FakeEventSource<AlertPress>();
  readonly registeredTokens: string[] = [];
  sentAlerts: SentAlert[] = [];
  /** The press that launched the app. */
  launchPress: AlertPress | null = null;

  async register(token: string): Promise<Instant> {
    this.registeredTokens.push(token);
    return getCurrentInstant();
  }

  async send(userId: string, title: string, body: string, appointmentId?: string): Promise<void> {
    this.sentAlerts.push({ userId, title, body, appointmentId });
  }

  subscribeToPresses(listener: (press: AlertPress) => void): Unsubscribe {
    if (this.launchPress) listener(this.launchPress);
    this.launchPress = null;
    return this.presses.subscribe(listener);
  }

  async dismissAlerts(): Promise<void> {
    this.sentAlerts = [];
  }
}
