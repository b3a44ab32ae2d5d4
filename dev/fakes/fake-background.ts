import type { AppLifecycle, BackgroundTask, Network } from '@/lib/ports/background';

import { FakeEventSource } from './event-source';

export class FakeAppLifecycle implements AppLifecycle {
  isActive = true;
  readonly foregroundEvents = new FakeEventSource();
  readonly subscribeToForeground = this.foregroundEvents.subscribe;

  isForeground(): boolean {
    return this.isActive;
  }
}

export class FakeNetwork implements Network {
  hasWifi = true;
  readonly reconnectEvents = new FakeEventSource();
  readonly subscribeToReconnect = this.reconnectEvents.subscribe;

  async isOnWifi(): Promise<boolean> {
    return this.hasWifi;
  }
}

export class FakeBackgroundTask implements BackgroundTask {
  isRegistered = false;
  runTask?: () => Promise<void>;

  define(run: () => Promise<void>): void {
    this.runTask = run;
  }

  async register(): Promise<void> {
    this.isRegistered = true;
  }

  async unregister(): Promise<void> {
    this.isRegistered = false;
  }
}
