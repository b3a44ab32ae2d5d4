export type Unsubscribe = () => void;

export interface AppLifecycle {
  isForeground(): boolean;
  subscribeToForeground(listener: () => void): Unsubscribe;
}

export interface Network {
  isOnWifi(): Promise<boolean>;
  subscribeToReconnect(listener: () => void): Unsubscribe;
}

export interface BackgroundTask {
  /** Must be called while the entry module loads: a background launch mounts no component. */
  define(run: () => Promise<void>): void;
  register(): Promise<void>;
  unregister(): Promise<void>;
}
