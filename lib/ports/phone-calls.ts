import type { Instant } from '@/lib/time/instant';

import type { Permission } from './permission';

export type CallPermissionName = 'phoneState' | 'callLog' | 'overlay';

export interface LoggedCall {
  /** As the network or the owner gave it. Empty when the caller withheld it. */
  number: string;
  kind: 'incoming' | 'outgoing' | 'missed';
  startedAt: Instant;
}

export interface CallerDetail {
  text: string;
  expiresAtMs: number;
}

/** Everything that the overlay shows. CallerSnapshot.kt reads it while the app is closed. */
export interface CallerSnapshot {
  /** A key is an incoming number without any character but digits and `+`. */
  callerIndexesByKey: Record<string, number>;
  /** The card shows the first of `details` that has not expired, or else `defaultDetail`. */
  callers: { name: string; url: string; details: CallerDetail[] }[];
  defaultDetail: string;
  closeLabel: string;
}

export interface PhoneCalls {
  permissions: Record<CallPermissionName, Permission>;
  /** Null when no call is ringing or in progress. */
  getActiveCallNumber(): Promise<string | null>;
  /** Newest first. */
  listRecentCalls(limit: number): Promise<LoggedCall[]>;
  writeCallerSnapshot(snapshot: CallerSnapshot): Promise<void>;
  /** Without a snapshot, the overlay never shows. */
  deleteCallerSnapshot(): Promise<void>;
}
